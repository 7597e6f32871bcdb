import pytest

from tests.support.api import assert_fields
from tests.support.recurrence import (
    create_rule,
    format_instant,
    list_deadlines,
    put_rule,
    set_rule_active,
)
from tests.support.tasks import list_tasks, read_task, save_draft, submit_task


def test_edit_moves_a_started_task_with_its_answers(manager, employee, template, rule):
    task = save_draft(employee, list_tasks(employee, template)[0], value="no")

    put_rule(manager, rule, dueAt="2027-01-08T12:00:00Z")

    assert_fields(read_task(employee, task), dueAt="2027-01-08T12:00:00Z", answers=task["answers"])


@pytest.mark.parametrize(("old_mode", "new_mode"), [("any", "all"), ("all", "any")])
def test_change_of_mode_waits_for_the_started_day(
    manager, employee, coworker, template, old_mode, new_mode
):
    rule = create_rule(manager, template, employee, coworker, completionMode=old_mode)
    save_draft(employee, list_tasks(employee, template)[0], value="no")

    put_rule(manager, rule, completionMode=new_mode)

    assert [task["completionMode"] for task in list_tasks(coworker, template)] == [
        old_mode,
        new_mode,
        new_mode,
    ]


def test_daily_rule_finishes_its_started_week_before_turning_weekly(run_job_at, manager, rule):
    run_job_at("2027-01-11T08:00:00Z")
    run_job_at("2027-01-12T08:00:00Z")
    put_rule(manager, rule, freq="weekly", dueAt="2027-01-13T17:00:00Z")

    run_job_at("2027-01-15T08:00:00Z")
    run_job_at("2027-01-18T08:00:00Z")

    assert list_deadlines(manager)[-4:] == ["15T17:00", "16T17:00", "17T17:00", "20T17:00"]


def test_weekly_draft_moves_to_the_new_weekday(manager, employee, template):
    rule = create_rule(manager, template, employee, freq="weekly")
    save_draft(employee, list_tasks(employee, template)[0], value="no")

    put_rule(manager, rule, dueAt="2027-01-09T17:00:00Z")

    assert list_deadlines(employee) == ["09T17:00"]


def test_submitted_month_gets_no_second_task(run_job_at, manager, employee, template):
    rule = create_rule(manager, template, employee, freq="monthly")
    submit_task(employee, list_tasks(employee, template)[0])

    put_rule(manager, rule, dueAt="2027-01-25T17:00:00Z")
    run_job_at("2027-01-09T08:00:00Z")

    assert [task["dueAt"][5:10] for task in list_tasks(employee, template)] == ["01-08", "02-25"]


def test_moved_deadline_survives_an_edit_and_a_pause(run_job_at, manager, template, rule):
    manager.patch(f"/tasks/{list_tasks(manager, template)[0]['id']}", dueAt="2027-01-08T22:00:00Z")
    run_job_at("2027-01-08T18:00:00Z")

    put_rule(manager, rule, label="Van 2")
    set_rule_active(manager, rule, active=False)
    set_rule_active(manager, rule, active=True)

    assert list_deadlines(manager)[:2] == ["08T22:00", "09T17:00"]


def test_later_time_after_the_deadline_applies_from_tomorrow(run_job_at, manager, rule):
    run_job_at("2027-01-08T17:20:00Z")

    next_due_at = put_rule(manager, rule, dueAt="2027-01-08T20:00:00Z")["nextDueAt"]

    assert list_deadlines(manager)[:2] == ["08T17:00", "09T20:00"]
    assert format_instant(next_due_at) == "09T20:00"


def test_time_that_has_passed_leaves_todays_task(manager, rule):
    put_rule(manager, rule, dueAt="2027-01-08T06:00:00Z")

    assert list_deadlines(manager)[:2] == ["08T17:00", "09T06:00"]


def test_edit_while_archived_leaves_one_task(manager, employee, template):
    rule = create_rule(manager, template, employee, freq="weekly")
    manager.post(f"/templates/{template['id']}/archive")
    put_rule(manager, rule, dueAt="2027-01-09T17:00:00Z")
    manager.post(f"/templates/{template['id']}/restore")

    set_rule_active(manager, rule, active=True)

    assert list_deadlines(manager) == ["09T17:00"]


def test_edit_passes_the_tasks_to_a_new_assignee(manager, template, coworker, rule):
    put_rule(manager, rule, assigneeIds=[coworker.id])

    assert [task["assigneeId"] for task in list_tasks(manager, template)] == [coworker.id] * 3


def test_edit_in_february_keeps_a_monthly_rule_on_the_31st(run_job_at, manager, employee, template):
    rule = create_rule(manager, template, employee, freq="monthly", dueAt="2027-01-31T12:00:00Z")
    run_job_at("2027-02-01T08:00:00Z")

    put_rule(manager, rule, label="Van 2")
    run_job_at("2027-03-01T08:00:00Z")

    assert list_tasks(employee, template)[-1]["dueAt"] == "2027-03-31T11:00:00Z"
