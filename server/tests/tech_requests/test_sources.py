import pytest

from tests.support.accounts import create_department, create_user
from tests.support.api import assert_fields, generate_id, get_ids
from tests.support.tasks import (
    apply_write,
    assign_task,
    build_item,
    build_write,
    create_template,
    save_draft,
)
from tests.support.tech_requests import build_tech_request_write, create_tech_request, patch_request


@pytest.fixture
def finding(manager, employee, template):
    """A request that `employee` raised from a failed item."""
    task = assign_task(manager, template, employee, label="Truck 2")
    save_draft(employee, task, value="no")
    return create_tech_request(employee, taskId=task["id"], itemId=task["items"][0]["id"])


def test_source_has_the_form_label_question_and_answer(finding):
    source = finding["source"]

    assert_fields(source, templateName="Opening", label="Truck 2")
    assert (source["item"]["text"], source["answer"]["value"]) == ("Floor is dry", "no")


@pytest.mark.parametrize(("reported_value", "expected_value"), [("no", "no"), ("maybe", "yes")])
def test_source_keeps_the_valid_value_that_its_author_saw(
    manager, employee, template, reported_value, expected_value
):
    task = assign_task(manager, template, employee)
    save_draft(employee, task, value="yes")
    change = {"title": "Leak", "taskId": task["id"], "itemId": task["items"][0]["id"]}

    request = apply_write(
        employee, build_tech_request_write(generate_id(), change, sourceValue=reported_value)
    )

    assert request["source"]["answer"]["value"] == expected_value


def test_source_has_the_value_of_a_drafts_sum(manager, employee):
    term = build_item(kind="number")
    total = build_item(kind="calculation", terms=[{"itemId": term["id"], "sign": -1}])
    task = assign_task(manager, create_template(manager, items=[term, total]), employee)
    save_draft(employee, task, value="20")

    request = create_tech_request(employee, taskId=task["id"], itemId=total["id"])

    assert request["source"]["answer"]["value"] == "-20"


def test_department_pulls_an_open_finding(coworker, finding):
    assert get_ids(coworker.get_json("/sync")["requests"]) == [finding["id"]]


def test_other_department_cannot_read_it(admin, finding):
    assert create_user(admin).get(f"/requests/{finding['id']}").status_code == 404


def test_department_cannot_finish_it(coworker, finding):
    assert patch_request(coworker, finding, status="done").status_code == 403


def test_closing_removes_it_from_the_departments_phones(manager, coworker, finding):
    cursor = coworker.get_json("/sync")["cursor"]

    patch_request(manager, finding, status="done")

    assert coworker.get_json("/sync", since=cursor)["removedIds"] == [finding["id"]]


def test_leaving_the_department_removes_it(admin, coworker, finding):
    cursor = coworker.get_json("/sync")["cursor"]

    admin.patch(f"/users/{coworker.id}", departmentId=None)

    assert coworker.get_json("/sync", since=cursor)["removedIds"] == [finding["id"]]


def test_joining_the_department_delivers_it(admin, department, finding):
    user = create_user(admin)
    cursor = user.get_json("/sync")["cursor"]

    admin.patch(f"/users/{user.id}", departmentId=department["id"])

    assert get_ids(user.get_json("/sync", since=cursor)["requests"]) == [finding["id"]]


def test_question_of_a_test_is_no_source(manager, employee):
    task = assign_task(manager, create_template(manager, type="test"), employee)

    request = create_tech_request(employee, taskId=task["id"], itemId=task["items"][0]["id"])

    assert request["source"] is None


def test_request_follows_its_form_to_another_department(admin, employee, coworker):
    template = create_template(admin, type="audit", onDemand="everyone")
    task = apply_write(employee, build_write({"id": generate_id()}, templateId=template["id"]))
    request = create_tech_request(employee, taskId=task["id"], itemId=template["items"][0]["id"])
    cursor = coworker.get_json("/sync")["cursor"]

    apply_write(
        employee, build_write(task, subjectDepartmentId=create_department(admin, "Bar")["id"])
    )

    assert coworker.get_json("/sync", since=cursor)["removedIds"] == [request["id"]]
