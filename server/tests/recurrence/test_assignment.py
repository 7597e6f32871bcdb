import pytest

from tests.support.api import generate_id, parse_error, parse_field_errors
from tests.support.tasks import (
    assign_task,
    create_template,
    post_assignment,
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


def test_examination_cannot_be_shared(manager, employee):
    response = post_assignment(
        manager, create_template(manager, type="test"), employee, completionMode="any"
    )

    assert parse_field_errors(response) == {"completionMode": "test_shared"}


def test_several_times_need_a_daily_rule(manager, employee, template):
    response = post_assignment(
        manager, template, employee, freq="weekly", dueTimes=["08:00", "09:00"]
    )

    assert parse_field_errors(response) == {"dueTimes": "value_error"}


@pytest.mark.parametrize("freq", ["none", "daily"])
def test_deadline_without_an_offset_is_in_the_organisations_zone(manager, employee, template, freq):
    task = assign_task(manager, template, employee, dueAt="2027-01-08T17:00:00", freq=freq)

    assert task["dueAt"] == "2027-01-08T16:00:00Z"
