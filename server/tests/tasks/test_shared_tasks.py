import pytest

from tests.support.accounts import create_user
from tests.support.api import assert_fields, generate_id, get_ids, parse_error
from tests.support.photos import attach_photo_id, post_photo
from tests.support.tasks import (
    assign_shared_task,
    build_item,
    create_template,
    post_review,
    read_task,
    review_task,
    save_draft,
    submit_task,
)


@pytest.fixture
def task(admin, template, department, employee, coworker):
    return assign_shared_task(admin, template, departmentId=department["id"])


def leave_department(admin, user):
    admin.patch(f"/users/{user.id}", departmentId=None)


def test_colleague_pulls_the_draft(employee, coworker, task):
    save_draft(employee, task, value="no")

    [record] = coworker.get_json("/sync")["tasks"]

    assert (record["assigneeId"], record["answers"][0]["value"]) == (None, "no")


def test_first_submitter_by_time_becomes_the_assignee(clock, employee, coworker, task):
    clock.advance_time(hours=2)
    submit_task(coworker, task, at="2027-01-08T09:00:00Z")

    assert submit_task(employee, task)["assigneeId"] == employee.id


def test_two_submissions_of_an_amount_are_totalled_once(manager, employee, coworker):
    template = create_template(manager, type="financial", items=[build_item(kind="money")])
    task = assign_shared_task(manager, template, employee, coworker)
    for user in (employee, coworker):
        submit_task(user, task, ["500.00"])

    report = manager.get_json(f"/reports/templates/{template['id']}")

    assert report["items"][0]["statistics"]["total"] == "500.00"


def test_joiner_pulls_an_existing_task(admin, department, task):
    joiner = create_user(admin)
    cursor = joiner.get_json("/sync")["cursor"]

    admin.patch(f"/users/{joiner.id}", departmentId=department["id"])

    assert get_ids(joiner.get_json("/sync", since=cursor)["tasks"]) == [task["id"]]


def test_leavers_queued_submission_is_stored_and_not_returned(admin, employee, task):
    leave_department(admin, employee)

    assert submit_task(employee, task) is None
    assert read_task(admin, task)["status"] == "submitted"


def test_leaver_is_told_to_drop_the_task_even_after_a_push(admin, employee, task):
    cursor = employee.get_json("/sync")["cursor"]
    leave_department(admin, employee)
    save_draft(employee, task, value="no")

    assert employee.get_json("/sync", since=cursor, omitHeld=True)["removedIds"] == [task["id"]]


def test_leaver_uploads_a_queued_photo(admin, employee, task):
    leave_department(admin, employee)

    assert post_photo(employee, id=attach_photo_id(employee, task), taskId=task["id"]).is_success


def test_leaver_cannot_read_the_task(admin, employee, task):
    leave_department(admin, employee)

    assert employee.get(f"/tasks/{task['id']}").status_code == 404


def test_task_is_cancelled_while_it_has_no_members(admin, manager, employee, template):
    task = assign_shared_task(manager, template, employee)
    causes = []

    for active in (False, True):
        manager.patch(f"/users/{employee.id}", active=active)
        causes.append(read_task(admin, task)["cancellationCause"])

    assert causes == ["no_members", None]


def test_members_stay_when_the_assigner_is_deactivated(
    admin, manager, unrelated_manager, employee, template
):
    task = assign_shared_task(manager, template, employee)

    admin.patch(f"/users/{manager.id}", active=False, successorId=unrelated_manager.id)

    assert read_task(admin, task)["memberIds"] == [employee.id]


def test_returned_task_reopens_for_a_member_who_joined_meanwhile(
    manager, employee, department, task
):
    submit_task(employee, task)
    joiner = create_user(manager, departmentId=department["id"])

    review_task(manager, task, "return")

    assert_fields(submit_task(joiner, task, number=2), status="submitted", assigneeId=employee.id)


def test_latest_submitter_cannot_review(manager, employee, task):
    submit_task(employee, task)

    response = post_review(manager, submit_task(manager, task), "accept")

    assert parse_error(response) == (403, "forbidden")


def test_member_cannot_cancel_what_another_manager_assigned(manager, task):
    response = manager.post("/tasks/cancel", taskIds=[task["id"]], reason="Busy")

    assert parse_error(response) == (403, "forbidden")


def test_survey_response_is_under_its_own_collectors_name(manager, employee, coworker):
    task = assign_shared_task(manager, create_template(manager, type="survey"), employee, coworker)
    submit_task(employee, task)

    response = submit_task(coworker, task | {"id": generate_id()}, parentTaskId=task["id"])

    assert response["assigneeId"] == coworker.id
