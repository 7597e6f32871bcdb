"""The clock starts on 8 January at 08:00Z, and `rule` is due daily at 17:00Z."""

from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.accounts import create_department, create_user
from tests.support.api import get_ids, parse_error, parse_success
from tests.support.tasks import (
    assign_task,
    assign_tasks,
    post_assignment,
    put_template,
    submit_task,
)
from tickwell.recurrence.job import run_recurrence_job

FIRST_DEADLINE = "2027-01-08T17:00:00Z"
LOCAL_MIDNIGHT = "2027-01-08T23:00:00Z"
SECOND_DEADLINE = "2027-01-09T17:00:00Z"


@pytest.fixture
def run_job_at(engine, clock):
    def run_job(instant):
        clock.set_time(instant)
        run_recurrence_job(engine, clock.get_time())

    return run_job


@pytest.fixture
def rule(manager, template, employee):
    return create_rule(manager, template, employee, freq="daily")


def create_rule(manager, template, *assignees, **fields):
    parse_success(post_assignment(manager, template, *assignees, **fields))
    return manager.get_items("/recurrence-rules")[0]


def put_rule(manager, rule, **fields):
    names = ("assigneeIds", "departmentId", "freq", "weekdays", "completionMode", "label")
    body = {name: rule[name] for name in names} | {"dueAt": rule["nextDueAt"]} | fields
    return parse_success(manager.put(f"/recurrence-rules/{rule['id']}", **body))


def list_deadlines(user):
    return sorted(task["dueAt"] for task in user.get_items("/tasks"))


def test_job_creates_nothing_before_the_deadline(run_job_at, employee, rule):
    run_job_at("2027-01-08T16:59:00Z")

    assert list_deadlines(employee) == [FIRST_DEADLINE]


def test_job_creates_the_next_occurrence_at_the_deadline(run_job_at, employee, rule):
    run_job_at(FIRST_DEADLINE)

    assert list_deadlines(employee) == [FIRST_DEADLINE, SECOND_DEADLINE]


def test_concurrent_jobs_create_no_duplicate(run_job_at, employee, rule):
    with ThreadPoolExecutor() as executor:
        list(executor.map(run_job_at, [FIRST_DEADLINE] * 4))

    assert list_deadlines(employee) == [FIRST_DEADLINE, SECOND_DEADLINE]


def test_occurrences_missed_during_downtime_are_skipped(run_job_at, employee, rule):
    run_job_at("2027-01-12T08:00:00Z")

    assert list_deadlines(employee) == [FIRST_DEADLINE, "2027-01-12T17:00:00Z"]


def test_next_occurrence_uses_the_latest_version(run_job_at, manager, employee, template, rule):
    put_template(manager, template, name="Version 2")

    run_job_at(FIRST_DEADLINE)

    assert [task["templateVersion"] for task in employee.get_items("/tasks")] == [2, 1]


def test_new_department_member_is_assigned_at_midnight(run_job_at, manager, template, department):
    create_rule(
        manager, template, departmentId=department["id"], freq="weekly", dueAt=SECOND_DEADLINE
    )
    new_member = create_user(manager, departmentId=department["id"])

    run_job_at(LOCAL_MIDNIGHT)

    assert list_deadlines(new_member) == [SECOND_DEADLINE]


def test_new_member_gets_no_copy_of_an_occurrence_completed_in_any_mode(
    run_job_at, manager, employee, template, department
):
    fields = {"freq": "weekly", "dueAt": SECOND_DEADLINE, "completionMode": "any"}
    task = assign_task(manager, template, employee, departmentId=department["id"], **fields)
    submit_task(employee, task)
    new_member = create_user(manager, departmentId=department["id"])

    run_job_at(LOCAL_MIDNIGHT)

    assert list_deadlines(new_member) == []


def test_job_does_not_restore_a_task_that_a_manager_cancelled(run_job_at, manager, employee, rule):
    run_job_at(FIRST_DEADLINE)
    upcoming_task = employee.get_items("/tasks")[0]
    manager.post("/tasks/cancel", taskIds=[upcoming_task["id"]], reason="Day off")

    run_job_at(LOCAL_MIDNIGHT)

    assert list_deadlines(employee) == [FIRST_DEADLINE]


def test_paused_rule_has_no_upcoming_tasks(run_job_at, manager, employee, rule):
    manager.post(f"/recurrence-rules/{rule['id']}/pause")

    run_job_at(FIRST_DEADLINE)

    assert list_deadlines(employee) == []


def test_resume_restores_the_cancelled_occurrence(manager, employee, rule):
    manager.post(f"/recurrence-rules/{rule['id']}/pause")

    manager.post(f"/recurrence-rules/{rule['id']}/resume")

    assert list_deadlines(employee) == [FIRST_DEADLINE]


def test_ended_rule_is_not_listed(manager, rule):
    manager.delete(f"/recurrence-rules/{rule['id']}")

    assert manager.get_items("/recurrence-rules") == []


def test_ending_a_rule_cancels_its_upcoming_tasks(manager, employee, rule):
    manager.delete(f"/recurrence-rules/{rule['id']}")

    assert list_deadlines(employee) == []


def test_edit_moves_the_untouched_task(manager, employee, rule):
    put_rule(manager, rule, dueAt="2027-01-08T12:00:00Z")

    assert list_deadlines(employee) == ["2027-01-08T12:00:00Z"]


def test_edit_cancels_the_task_of_a_removed_assignee(manager, employee, coworker, rule):
    put_rule(manager, rule, assigneeIds=[coworker.id])

    assert list_deadlines(employee) == []


def test_edit_gives_an_added_assignee_the_task(manager, coworker, rule):
    put_rule(manager, rule, assigneeIds=[coworker.id])

    assert list_deadlines(coworker) == [FIRST_DEADLINE]


def test_edit_in_february_keeps_a_monthly_rule_on_the_31st(run_job_at, manager, employee, template):
    create_rule(manager, template, employee, freq="monthly", dueAt="2027-01-31T12:00:00Z")
    run_job_at("2027-02-01T08:00:00Z")
    put_rule(manager, manager.get_items("/recurrence-rules")[0], label="Van 2")

    run_job_at("2027-03-01T08:00:00Z")

    assert list_deadlines(employee)[-1] == "2027-03-31T11:00:00Z"


def test_rule_of_an_archived_template_creates_no_further_task(run_job_at, manager, employee, rule):
    manager.post(f"/templates/{rule['templateId']}/archive")

    run_job_at(FIRST_DEADLINE)

    assert list_deadlines(employee) == [FIRST_DEADLINE]


def test_rule_of_an_archived_template_cannot_resume(manager, rule):
    manager.post(f"/templates/{rule['templateId']}/archive")

    response = manager.post(f"/recurrence-rules/{rule['id']}/resume")

    assert parse_error(response) == (409, "template_status_conflict")


def test_successor_takes_over_the_rules(admin, manager, unrelated_manager, rule):
    admin.patch(f"/users/{manager.id}", active=False, successorId=unrelated_manager.id)

    assert unrelated_manager.get_items("/recurrence-rules") == [rule]


def test_deleting_a_department_ends_its_rules(admin, template):
    department = create_department(admin, "Bar")
    member = create_user(admin, departmentId=department["id"])
    create_rule(admin, template, departmentId=department["id"], freq="daily")
    admin.patch(f"/users/{member.id}", departmentId=None)

    admin.delete(f"/departments/{department['id']}")

    assert admin.get_items("/recurrence-rules") == []


def test_rule_skips_a_user_who_has_left_its_owners_scope(
    run_job_at, admin, employee, unrelated_manager, rule
):
    admin.patch(f"/users/{employee.id}", managerId=unrelated_manager.id, departmentId=None)

    run_job_at(FIRST_DEADLINE)

    assert list_deadlines(employee) == [FIRST_DEADLINE]


def test_rule_keeps_assignees_whom_the_successor_cannot_see(
    run_job_at, admin, manager, unrelated_manager, template, department
):
    member = create_user(admin, departmentId=department["id"])
    create_rule(manager, template, departmentId=department["id"], freq="daily")
    admin.patch(f"/users/{manager.id}", active=False, successorId=unrelated_manager.id)

    run_job_at(FIRST_DEADLINE)

    assert list_deadlines(member) == [FIRST_DEADLINE, SECOND_DEADLINE]


def test_edit_keeps_a_deadline_that_was_moved(manager, employee, rule):
    manager.patch(f"/tasks/{employee.get_items('/tasks')[0]['id']}", dueAt=LOCAL_MIDNIGHT)

    put_rule(manager, rule, label="Van 2")

    assert list_deadlines(employee) == [LOCAL_MIDNIGHT]


def test_rule_does_not_list_a_user_whom_it_no_longer_assigns(
    admin, employee, unrelated_manager, rule
):
    admin.patch(f"/users/{employee.id}", managerId=unrelated_manager.id, departmentId=None)

    assert admin.get_items("/recurrence-rules")[0]["assignees"] == []


def test_each_rule_lists_its_own_assignees(manager, employee, template, rule):
    create_rule(manager, template, manager, freq="weekly")

    rules = manager.get_items("/recurrence-rules")

    assert sorted(get_ids(entry["assignees"]) for entry in rules) == sorted(
        [[employee.id], [manager.id]]
    )


@pytest.mark.parametrize("freq", ["none", "daily"])
def test_reactivation_restores_an_upcoming_task(run_job_at, manager, employee, template, freq):
    assign_task(manager, template, employee, freq=freq)
    manager.patch(f"/users/{employee.id}", active=False)

    manager.patch(f"/users/{employee.id}", active=True)
    run_job_at("2027-01-08T08:01:00Z")

    assert list_deadlines(manager) == [FIRST_DEADLINE]


def test_reactivation_does_not_restore_a_shared_task_that_is_done(manager, employee, template):
    own_task, _ = assign_tasks(manager, template, manager, employee, completionMode="any")
    manager.patch(f"/users/{employee.id}", active=False)
    submit_task(manager, own_task)

    manager.patch(f"/users/{employee.id}", active=True)

    assert manager.get_items("/tasks", status="open") == []
