"""Local time is an hour ahead of the UTC times here."""

import pytest

from tests.support.api import assert_fields, parse_error
from tests.support.recurrence import format_instant
from tests.support.tasks import (
    DUE_AT,
    assign_task,
    list_tasks,
    post_assignment,
    review_task,
    submit_task,
)


def get_window(task):
    return format_instant(task["opensAt"]), format_instant(task["closesAt"])


def move_deadline(manager, task, due_at):
    return manager.patch(f"/tasks/{task['id']}", dueAt=due_at)


@pytest.fixture
def task(manager, employee, template):
    """Open from 16:00 to 18:00."""
    return assign_task(manager, template, employee, opensBeforeMin=60, closesAfterMin=60)


@pytest.mark.parametrize(
    ("fields", "index", "expected_window"),
    [
        ({}, 0, (None, None)),
        ({"freq": "daily"}, 0, (None, "09T17:00")),
        ({"freq": "daily"}, 1, ("08T23:00", "10T17:00")),
        ({"freq": "daily", "weekdays": [1, 5]}, 0, (None, "11T17:00")),
        ({"freq": "daily", "dueTimes": ["02:00"]}, 1, ("09T21:00", "11T01:00")),
        ({"freq": "daily", "dueTimes": ["12:00", "13:00"]}, 1, ("08T11:00", "09T11:00")),
        ({"freq": "daily", "dueTimes": ["12:00", "13:00"]}, 2, ("09T09:00", "09T12:00")),
    ],
)
def test_default_window(manager, employee, template, fields, index, expected_window):
    post_assignment(manager, template, employee, **fields)

    assert get_window(list_tasks(manager, template)[index]) == expected_window


def test_weekly_window_runs_between_its_neighbours(run_job_at, manager, employee, template):
    post_assignment(manager, template, employee, freq="weekly")

    run_job_at(DUE_AT)

    assert get_window(list_tasks(manager, template)[1]) == ("08T17:00", "22T17:00")


@pytest.mark.parametrize(("hour", "expected_statuses"), [(17, ["overdue"]), (18, ["missed"])])
def test_task_is_overdue_until_it_closes(clock, manager, task, hour, expected_statuses):
    clock.set_time(f"2027-01-08T{hour}:30:00Z")

    assert [
        status for status in ("overdue", "missed") if manager.get_items("/tasks", status=status)
    ] == expected_statuses


def test_early_submission_is_stored_and_is_not_clean(manager, employee, task):
    assert_fields(submit_task(employee, task), status="submitted", outsideWindow=True)
    assert manager.get_json("/reviews/queue")["cleanCount"] == 0


def test_window_moves_with_its_deadline(manager, task):
    assert get_window(move_deadline(manager, task, "2027-01-09T17:00:00Z").json()) == (
        "09T16:00",
        "09T18:00",
    )


def test_later_deadline_reopens_a_missed_task_at_once(clock, manager, task):
    clock.set_time("2027-01-08T20:00:00Z")

    assert get_window(move_deadline(manager, task, "2027-01-09T17:00:00Z").json()) == (
        "08T16:00",
        "09T18:00",
    )


def test_cancelled_task_cannot_be_moved(manager, task):
    manager.post("/tasks/cancel", taskIds=[task["id"]], reason="Closed")

    assert parse_error(move_deadline(manager, task, DUE_AT)) == (409, "task_cancelled")


def test_returned_task_can_be_moved(manager, employee, task):
    review_task(manager, submit_task(employee, task), "return")

    assert move_deadline(manager, task, "2027-01-09T17:00:00Z").is_success


def test_returned_task_is_never_missed(clock, manager, employee, task):
    review_task(manager, submit_task(employee, task), "return")
    clock.advance_time(days=1)

    assert manager.get_items("/tasks", status="missed") == []


def test_missed_task_leaves_the_phone_after_30_days(clock, employee, task):
    clock.advance_time(days=31)

    assert employee.get_json("/sync")["tasks"] == []
