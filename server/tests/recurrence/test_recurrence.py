from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.api import assert_fields, get_ids, parse_error
from tests.support.recurrence import create_rule, list_deadlines, set_rule_active
from tests.support.tasks import list_tasks, put_template, save_draft, submit_task

INITIAL_DEADLINES = ["08T17:00", "09T17:00", "10T17:00"]
FIRST_DEADLINE = "2027-01-08T17:00:00Z"


def test_rule_has_the_tasks_of_72_hours(run_job_at, employee, rule):
    run_job_at("2027-01-08T16:59:00Z")

    assert list_deadlines(employee) == INITIAL_DEADLINES


def test_concurrent_jobs_add_the_next_task_once(run_job_at, employee, rule):
    with ThreadPoolExecutor() as executor:
        list(executor.map(run_job_at, [FIRST_DEADLINE] * 4))

    assert list_deadlines(employee) == [*INITIAL_DEADLINES, "11T17:00"]


def test_weekly_rule_always_has_its_next_task(run_job_at, manager, employee, template):
    create_rule(manager, template, employee, freq="weekly")

    run_job_at(FIRST_DEADLINE)

    assert list_deadlines(employee) == ["08T17:00", "15T17:00"]


def test_occurrences_that_passed_during_downtime_are_skipped(run_job_at, employee, rule):
    run_job_at("2027-01-13T08:00:00Z")

    assert list_deadlines(employee)[2:4] == ["10T17:00", "13T17:00"]


def test_next_only_lists_one_task_beyond_today(employee, rule):
    assert list_deadlines(employee, nextOnly=True) == INITIAL_DEADLINES[:2]


def test_publishing_replaces_only_unopened_tasks_without_answers(manager, employee, template, rule):
    save_draft(employee, list_tasks(employee, template)[2], value="no")

    put_template(manager, template, name="Version 2")

    assert [task["templateVersion"] for task in list_tasks(employee, template)] == [1, 2, 1]


def test_submission_to_a_replaced_task_cancels_its_replacement(manager, employee, template, rule):
    replaced_task = list_tasks(employee, template)[1]
    put_template(manager, template, name="Version 2")

    submit_task(employee, replaced_task)

    assert [task["templateVersion"] for task in list_tasks(employee, template)] == [1, 1, 2]


def test_replaced_task_stays_cancelled_if_its_replacement_is_submitted(
    manager, employee, template, rule
):
    replaced_task = list_tasks(employee, template)[1]
    put_template(manager, template, name="Version 2")
    submit_task(employee, list_tasks(employee, template)[1])

    assert_fields(
        submit_task(employee, replaced_task), status="submitted", cancellationCause="replaced"
    )
    assert manager.get_json(f"/reports/templates/{template['id']}")["responseCount"] == 1


def test_job_does_not_restore_a_task_that_a_manager_cancelled(run_job_at, manager, template, rule):
    manager.post(
        "/tasks/cancel", taskIds=[list_tasks(manager, template)[1]["id"]], reason="Day off"
    )

    run_job_at(FIRST_DEADLINE)

    assert "09T17:00" not in list_deadlines(manager)


def test_paused_rule_has_no_upcoming_tasks(run_job_at, manager, rule):
    set_rule_active(manager, rule, active=False)

    run_job_at(FIRST_DEADLINE)

    assert list_deadlines(manager) == []


def test_resume_restores_the_same_tasks(manager, template, rule):
    expected_ids = get_ids(list_tasks(manager, template))
    set_rule_active(manager, rule, active=False)

    set_rule_active(manager, rule, active=True)

    assert get_ids(list_tasks(manager, template)) == expected_ids


@pytest.mark.parametrize("path", ["/recurrence-rules", "/tasks"])
def test_ending_a_rule_empties_the_list(manager, rule, path):
    manager.delete(f"/recurrence-rules/{rule['id']}")

    assert manager.get_items(path) == []


def test_archiving_keeps_only_the_task_that_has_opened(run_job_at, manager, rule):
    manager.post(f"/templates/{rule['templateId']}/archive")

    run_job_at(FIRST_DEADLINE)

    assert list_deadlines(manager) == ["08T17:00"]


def test_rule_of_an_archived_template_cannot_resume(manager, rule):
    manager.post(f"/templates/{rule['templateId']}/archive")

    assert parse_error(set_rule_active(manager, rule, active=True)) == (
        409,
        "template_status_conflict",
    )


def test_rules_of_a_template_are_ordered_by_time(manager, employee, template):
    for due_time in ("18:00", "10:00", "14:00"):
        create_rule(manager, template, employee, dueTimes=[due_time])

    assert [rule["dueTime"][:2] for rule in manager.get_items("/recurrence-rules")] == [
        "10",
        "14",
        "18",
    ]
