import pytest

from tests.support.api import generate_id, parse_error, parse_field_errors
from tests.support.tasks import (
    assign_task,
    assign_tasks,
    post_assignment,
    read_task,
    review_task,
    submit_task,
)


def get_assignee_ids(response):
    return {task["assigneeId"] for task in response.json()["items"]}


def test_each_assignee_gets_one_task(manager, template, employee, coworker):
    response = post_assignment(manager, template, employee, coworker, employee)

    assert len(response.json()["items"]) == 2


def test_repeated_assignment_returns_the_existing_tasks(manager, template, employee):
    assignment_id = generate_id()

    first = post_assignment(manager, template, employee, id=assignment_id)
    second = post_assignment(manager, template, employee, id=assignment_id)

    assert second.json() == first.json()


def test_department_assignment_skips_inactive_members(
    manager, template, department, employee, coworker
):
    manager.patch(f"/users/{coworker.id}", active=False)

    response = post_assignment(manager, template, departmentId=department["id"])

    assert get_assignee_ids(response) == {manager.id, employee.id}


def test_department_outside_the_scope_has_no_assignees(
    unrelated_manager, template, department, employee
):
    response = post_assignment(unrelated_manager, template, departmentId=department["id"])

    assert parse_field_errors(response) == {"assigneeIds": "no_assignees"}


def test_assignee_outside_the_scope_is_not_found(unrelated_manager, template, employee):
    response = post_assignment(unrelated_manager, template, employee)

    assert parse_error(response) == (404, "not_found")


def test_first_submission_cancels_the_other_copies_in_any_mode(
    manager, template, employee, coworker
):
    own_task, other_task = assign_tasks(manager, template, employee, coworker, completionMode="any")

    submit_task(employee, own_task)

    causes = [read_task(manager, task)["cancellationCause"] for task in (own_task, other_task)]
    assert causes == [None, "completed_by_other"]


def test_submission_keeps_the_other_copies_by_default(manager, template, employee, coworker):
    own_task, other_task = assign_tasks(manager, template, employee, coworker)

    submit_task(employee, own_task)

    assert read_task(manager, other_task)["cancelledAt"] is None


def test_submission_restores_a_cancelled_copy(manager, template, employee, coworker):
    own_task, other_task = assign_tasks(manager, template, employee, coworker, completionMode="any")
    submit_task(employee, own_task)

    assert submit_task(coworker, other_task)["cancelledAt"] is None


def test_later_submission_keeps_a_returned_copy(manager, template, employee, coworker):
    own_task, other_task = assign_tasks(manager, template, employee, coworker, completionMode="any")
    review_task(manager, submit_task(employee, own_task), "return")

    submit_task(coworker, other_task)

    assert read_task(manager, own_task)["cancelledAt"] is None


@pytest.mark.parametrize("freq", ["none", "daily"])
def test_deadline_without_an_offset_is_in_the_organisations_zone(manager, employee, template, freq):
    task = assign_task(manager, template, employee, dueAt="2027-01-08T17:00:00", freq=freq)

    assert task["dueAt"] == "2027-01-08T16:00:00Z"
