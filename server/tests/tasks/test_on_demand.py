import pytest

from tests.support.api import assert_fields, generate_id, get_ids, parse_field_errors
from tests.support.tasks import (
    apply_write,
    build_submission,
    build_template,
    build_write,
    create_template,
    push_write,
    push_writes,
    put_template,
)


@pytest.fixture
def template(manager):
    return create_template(manager, onDemand="everyone")


def build_start(template, build=build_submission, **fields):
    task = {"id": generate_id(), "items": template["items"]}
    return build(task, templateId=template["id"], templateVersion=template["version"], **fields)


def test_write_creates_a_task_without_a_deadline(employee, template, department):
    record = apply_write(employee, build_start(template, label="Van 2"))

    assert_fields(
        record,
        origin="on_demand",
        dueAt=None,
        late=None,
        label="Van 2",
        departmentId=department["id"],
    )


def test_it_is_reviewed_and_reported_but_not_counted(manager, employee, template):
    apply_write(employee, build_start(template))

    assert manager.get_json("/reviews/queue")["totalCount"] == 1
    assert_fields(
        manager.get_json(f"/reports/templates/{template['id']}"), responseCount=1, taskCount=0
    )
    assert manager.get_json("/efficiency")["summary"]["taskCount"] == 0


@pytest.mark.parametrize("setting", ["off", "managers"])
def test_employee_cannot_start_another_template(manager, employee, setting):
    write = build_start(create_template(manager, onDemand=setting))

    assert push_write(employee, write)["status"] == 404


def test_other_organisation_cannot_start_it(foreign_admin, template):
    assert push_write(foreign_admin, build_start(template))["status"] == 404


def test_id_of_another_users_task_starts_nothing(coworker, template, task):
    assert push_write(coworker, build_start(template, recordId=task["id"]))["status"] == 404


def test_queued_work_is_stored_after_it_is_switched_off_and_archived(manager, employee, template):
    put_template(manager, template, onDemand="off")
    manager.post(f"/templates/{template['id']}/archive")

    assert apply_write(employee, build_start(template))["status"] == "submitted"


def test_employee_holds_the_template_until_it_is_switched_off(manager, employee, template):
    page = employee.get_json("/sync")

    put_template(manager, template, onDemand="off")

    assert (
        employee.get_json("/sync", since=page["cursor"])["removedIds"]
        == get_ids(page["templates"])
        == [template["id"]]
    )


@pytest.mark.parametrize(("cancelled", "expected_count"), [(False, 1), (True, 0)])
def test_draft_is_open_until_its_author_deletes_it(
    manager, employee, template, cancelled, expected_count
):
    draft = apply_write(employee, build_start(template, build_write))

    apply_write(employee, build_write(draft, cancelled=cancelled))

    assert len(manager.get_items("/tasks", status="open")) == expected_count


def test_assignee_cannot_delete_an_assigned_task(employee, task):
    assert apply_write(employee, build_write(task, cancelled=True))["cancelledAt"] is None


def test_survey_is_started_and_answered_twice_in_one_batch(manager, employee):
    template = create_template(manager, type="survey", onDemand="everyone")
    start = build_start(template)

    results = push_writes(employee, start, build_start(template, parentTaskId=start["recordId"]))

    assert [result["record"]["origin"] for result in results] == ["on_demand", "response"]


def test_examination_cannot_be_on_demand(manager):
    response = manager.post("/templates", **build_template(type="test", onDemand="everyone"))

    assert parse_field_errors(response) == {"onDemand": "test_on_demand"}
