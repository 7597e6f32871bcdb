import pytest

from tests.support.accounts import create_absence, create_department, create_user
from tests.support.api import assert_fields, get_ids, parse_error
from tests.support.recurrence import (
    create_rule,
    list_deadlines,
    put_rule,
    read_rule,
    set_rule_active,
)
from tests.support.tasks import assign_task, list_tasks, save_draft


def test_joiner_gets_todays_task_at_once(manager, template, department):
    create_rule(manager, template, departmentId=department["id"])

    assert list_deadlines(create_user(manager, departmentId=department["id"]))[0] == "08T17:00"


def test_leaver_keeps_only_started_tasks(manager, employee, template, department):
    create_rule(manager, template, departmentId=department["id"])
    save_draft(employee, list_tasks(employee, template)[0], value="no")

    manager.patch(f"/users/{employee.id}", departmentId=None)

    assert list_deadlines(employee) == ["08T17:00"]


def test_rule_drops_a_user_who_has_left_its_owners_scope(admin, employee, unrelated_manager, rule):
    admin.patch(f"/users/{employee.id}", managerId=unrelated_manager.id, departmentId=None)

    assert list_deadlines(employee) == read_rule(admin, rule["id"])["assignees"] == []


@pytest.mark.parametrize("freq", ["none", "weekly"])
def test_reactivation_restores_an_upcoming_task(manager, employee, template, freq):
    task = assign_task(manager, template, employee, freq=freq)
    manager.patch(f"/users/{employee.id}", active=False)

    manager.patch(f"/users/{employee.id}", active=True)

    assert get_ids(manager.get_items("/tasks")) == [task["id"]]


def test_edit_keeps_an_inactive_assignee(manager, employee, coworker, template):
    rule = create_rule(manager, template, employee, coworker)
    manager.patch(f"/users/{employee.id}", active=False)

    assert employee.id in put_rule(manager, rule, label="Van 2")["assigneeIds"]


def test_successor_takes_over_the_rules(admin, manager, unrelated_manager, rule):
    admin.patch(f"/users/{manager.id}", active=False, successorId=unrelated_manager.id)

    assert_fields(
        read_rule(unrelated_manager, rule["id"]), canEdit=True, assignees=rule["assignees"]
    )


def test_rule_keeps_assignees_whom_the_successor_cannot_see(
    admin, manager, unrelated_manager, template, department
):
    member = create_user(admin, departmentId=department["id"])
    create_rule(manager, template, departmentId=department["id"])

    admin.patch(f"/users/{manager.id}", active=False, successorId=unrelated_manager.id)

    assert len(list_deadlines(member)) == 3


def test_deleting_a_department_ends_its_rules(admin, template):
    department = create_department(admin, "Bar")
    member = create_user(admin, departmentId=department["id"])
    create_rule(admin, template, departmentId=department["id"])
    admin.patch(f"/users/{member.id}", departmentId=None)

    admin.delete(f"/departments/{department['id']}")

    assert admin.get_items("/recurrence-rules") == []


def test_department_manager_sees_but_cannot_change_an_admins_rule(
    admin, manager, template, department
):
    rule = create_rule(admin, template, departmentId=department["id"])

    assert read_rule(manager, rule["id"])["canEdit"] is False
    assert parse_error(set_rule_active(manager, rule, active=False)) == (403, "forbidden")


def test_absence_cancels_past_tasks_too(run_job_at, manager, employee, rule):
    run_job_at("2027-01-10T08:00:00Z")

    create_absence(manager, employee, "2027-01-08", "2027-01-10")

    assert list_deadlines(manager)[0] == "11T17:00"


def test_deleting_an_absence_restores_tasks_created_during_it(run_job_at, manager, employee, rule):
    absence = create_absence(manager, employee, "2027-01-11")
    run_job_at("2027-01-09T08:00:00Z")
    assert list_deadlines(manager, status="cancelled") == ["11T17:00"]

    manager.delete(f"/users/{employee.id}/absences/{absence['id']}")

    assert list_deadlines(manager, status="cancelled") == []
