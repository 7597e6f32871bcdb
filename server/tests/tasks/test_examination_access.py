"""`manager` did not write the test, and so may not see its key."""

import pytest

from tests.support.api import assert_fields, parse_field_errors
from tests.support.clock import START_TIME
from tests.support.tasks import (
    apply_write,
    assign_task,
    build_item,
    build_write,
    create_template,
    post_assignment,
    read_task,
    submit_task,
)

QUESTION = "Name an allergen"


@pytest.fixture
def template(admin):
    items = [build_item(), build_item(kind="text", text=QUESTION, points=0)]
    return create_template(admin, type="test", timeLimitMin=1, items=items)


@pytest.fixture
def failed_task(employee, task):
    return submit_task(employee, task, ["no", "Celery"])


@pytest.mark.parametrize(
    "path",
    [
        "/sync",
        "/templates",
        "/templates/{templateId}",
        "/tasks/{id}",
        "/reports/templates/{templateId}",
    ],
)
def test_questions_are_hidden_from_a_manager(manager, task, path):
    assert QUESTION not in str(manager.get_json(path.format(**task)))


@pytest.mark.parametrize("suffix", ["", "/records"])
def test_open_attempt_hides_colleagues_answers_in_reports(
    admin, manager, template, failed_task, suffix
):
    assign_task(admin, template, manager)

    assert "Celery" not in str(manager.get_json(f"/reports/templates/{template['id']}{suffix}"))


def test_reviewer_sees_the_questions_of_a_submission(manager, failed_task):
    assert read_task(manager, failed_task)["template"]["items"][1]["text"] == QUESTION


def test_manager_cannot_assign_it_to_themselves(manager, template):
    assert parse_field_errors(post_assignment(manager, template, manager)) == {
        "assigneeIds": "own_test"
    }


@pytest.mark.parametrize("freq", ["none", "weekly"])
def test_assignment_to_their_department_leaves_them_out(
    manager, employee, department, template, freq
):
    response = post_assignment(manager, template, departmentId=department["id"], freq=freq)

    assert [task["assigneeId"] for task in response.json()["items"]] == [employee.id]


def test_second_open_retake_is_refused(manager, employee, template, failed_task):
    assign_task(manager, template, employee)

    assert parse_field_errors(post_assignment(manager, template, employee)) == {
        "assigneeIds": "retake_open"
    }


def test_failed_attempt_names_its_retake(manager, employee, template, failed_task):
    retake = assign_task(manager, template, employee)

    assert read_task(manager, failed_task)["retake"]["id"] == retake["id"]


def test_cancelled_attempt_stores_its_queued_answers_unscored(manager, employee, task):
    manager.post("/tasks/cancel", taskIds=[task["id"]], reason="Wrong test")

    record = submit_task(employee, task, ["no", "Celery"])

    assert_fields(record, cancellationCause="manager", passed=None, submittedAt=None)
    assert [answer["value"] for answer in record["answers"]] == ["no", "Celery"]


def test_started_attempt_says_when_its_time_runs_out(manager, employee, task):
    apply_write(employee, build_write(task, startedAt=START_TIME))

    assert manager.get_items("/tasks")[0]["attemptEndsAt"] == "2027-01-08T08:01:00Z"
