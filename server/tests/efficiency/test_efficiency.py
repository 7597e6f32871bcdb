"""The clock is at 08:00Z on Friday 8 January, in the week from Monday 4 January."""

import pytest

from tests.support.api import get_ids
from tests.support.clock import START_TIME
from tests.support.tasks import assign_task, build_item, create_template, submit_task

THURSDAY = "2027-01-07T17:00:00Z"
LAST_WEEK = "2026-12-30T17:00:00Z"


@pytest.fixture
def submit_score(clock, manager, employee):
    def submit_with_score(
        score, *, due_at=THURSDAY, is_late=False, user=employee, **template_fields
    ):
        items = [build_item(points=score), build_item(points=100 - score)]
        template = create_template(manager, items=items, **template_fields)
        clock.set_time(min(due_at, START_TIME))
        task = assign_task(manager, template, user, dueAt=due_at)
        clock.reset_time()
        return submit_task(user, task, ["yes", "no"], **({} if is_late else {"at": due_at}))

    return submit_with_score


def read_efficiency(user, **params):
    return user.get_json("/efficiency", **params)["summary"]["efficiency"]


def test_one_on_time_at_90_and_one_late_at_70_give_68(employee, submit_score):
    submit_score(90)
    submit_score(70, is_late=True)

    assert read_efficiency(employee) == "68.0"


def test_task_that_is_not_yet_due_does_not_count(employee, task):
    assert read_efficiency(employee) is None


def test_only_timeliness_counts_when_the_template_is_excluded_from_quality(employee, submit_score):
    submit_score(10, countsTowardsQuality=False)

    assert read_efficiency(employee) == "100.0"


def test_type_filter_selects_its_tasks(employee, submit_score):
    submit_score(50, type="audit")
    submit_score(100)

    assert read_efficiency(employee, type="audit") == "70.0"


def test_trend_is_the_running_figure_up_to_today(employee, submit_score):
    submit_score(50)
    submit_score(100, due_at="2027-01-10T17:00:00Z")

    trend = employee.get_json("/efficiency")["trend"]

    assert [point["efficiency"] for point in trend[2:]] == [None, "70.0", "85.0", None, None]


def test_previous_period_is_summarised_separately(employee, submit_score):
    submit_score(50, due_at=LAST_WEEK)

    assert employee.get_json("/efficiency")["previous"]["efficiency"] == "70.0"


def test_previous_period_stays_out_of_the_summary(employee, submit_score):
    submit_score(50, due_at=LAST_WEEK)

    assert employee.get_json("/efficiency")["summary"]["efficiency"] is None


def test_users_are_ranked_with_those_without_tasks_last(manager, employee, coworker, submit_score):
    submit_score(50)
    submit_score(90, user=manager)

    assert get_ids(manager.get_json("/efficiency")["users"]) == [
        manager.id,
        employee.id,
        coworker.id,
    ]


def test_employee_sees_only_their_own_figures(coworker, department, submit_score):
    submit_score(50)

    assert read_efficiency(coworker, departmentId=department["id"]) is None


def test_period_filter_lists_the_tasks_behind_the_figure(employee, task, submit_score):
    submit_score(50, due_at=LAST_WEEK)
    counted_task = submit_score(50)

    assert get_ids(employee.get_items("/tasks", period="week")) == [counted_task["id"]]
