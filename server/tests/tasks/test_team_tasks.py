import pytest

from tests.support.api import get_ids, parse_error
from tests.support.tasks import (
    apply_write,
    assign_task,
    build_change,
    build_write,
    create_template,
    submit_task,
)

PAST = "2027-01-07T17:00:00Z"
FUTURE = "2027-01-20T17:00:00Z"


def cancel_tasks(manager, *tasks):
    return manager.post("/tasks/cancel", taskIds=get_ids(tasks), reason="Day off")


@pytest.mark.parametrize("status", ["open", "overdue", "done", "cancelled"])
def test_status_filter_selects_its_tasks(manager, employee, template, status):
    tasks = {
        "open": assign_task(manager, template, employee),
        "overdue": assign_task(manager, template, employee, dueAt=PAST),
        "done": submit_task(employee, assign_task(manager, template, employee)),
        "cancelled": assign_task(manager, template, employee),
    }
    cancel_tasks(manager, tasks["cancelled"])

    assert get_ids(manager.get_items("/tasks", status=status)) == [tasks[status]["id"]]


def test_assignee_filter_selects_their_tasks(manager, employee, coworker, template, task):
    assign_task(manager, template, coworker)

    assert get_ids(manager.get_items("/tasks", assigneeId=employee.id)) == [task["id"]]


def test_template_filter_selects_its_tasks(manager, employee, template, task):
    assign_task(manager, create_template(manager), employee)

    assert get_ids(manager.get_items("/tasks", templateId=template["id"])) == [task["id"]]


def test_pages_cover_tasks_with_equal_deadlines_once(manager, employee, template):
    tasks = [assign_task(manager, template, employee) for _ in range(3)]

    first = manager.get_json("/tasks", limit=2)
    second = manager.get_json("/tasks", limit=2, cursor=first["nextCursor"])

    assert sorted(get_ids(first["items"] + second["items"])) == sorted(get_ids(tasks))


def test_moved_deadline_reaches_the_assignee(manager, employee, task):
    cursor = employee.get_json("/sync")["cursor"]

    manager.patch(f"/tasks/{task['id']}", dueAt=FUTURE)

    assert employee.get_json("/sync", since=cursor)["tasks"][0]["dueAt"] == FUTURE


def test_cancellation_skips_a_submitted_task(manager, employee, template, task):
    submitted_task = submit_task(employee, assign_task(manager, template, employee))

    assert cancel_tasks(manager, task, submitted_task).json() == {"cancelledCount": 1}
    assert get_ids(manager.get_items("/tasks")) == [submitted_task["id"]]


def test_cancelled_task_still_takes_a_draft(manager, employee, task):
    cancel_tasks(manager, task)

    record = apply_write(employee, build_write(task, build_change(task["items"][0], value="no")))

    assert record["answers"][0]["value"] == "no"


def test_draft_does_not_restore_a_cancelled_task(manager, employee, task):
    cancel_tasks(manager, task)

    assert apply_write(employee, build_write(task))["cancellationReason"] == "Day off"


def test_manager_cannot_cancel_their_own_task_from_another_assigner(admin, manager, template):
    own_task = assign_task(admin, template, manager)

    assert parse_error(cancel_tasks(manager, own_task)) == (403, "forbidden")


def test_deadline_of_a_submitted_task_cannot_move(manager, employee, task):
    submit_task(employee, task)

    assert parse_error(manager.patch(f"/tasks/{task['id']}", dueAt=FUTURE)) == (
        409,
        "task_submitted",
    )
