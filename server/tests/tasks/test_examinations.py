"""Templates of type "test"."""

from uuid import UUID

import pytest
from sqlalchemy.orm import Session

from tests.support.api import assert_fields, get_ids, parse_error, parse_field_errors
from tests.support.clock import START_TIME
from tests.support.tasks import (
    apply_write,
    assign_task,
    assign_tasks,
    build_change,
    build_item,
    build_submission,
    build_template,
    build_write,
    create_template,
    post_review,
    push_write,
    read_task,
    review_task,
    submit_task,
)
from tickwell.forms.answers import Answer
from tickwell.models.tasks import Task
from tickwell.models.templates import TemplateVersion

SECRET_BOUND = "4242.4242"
CORRECT_ANSWERS = ["1", SECRET_BOUND]
EXPIRY = "2027-01-08T08:01:00Z"
AFTER_EXPIRY = "2027-01-08T08:01:10Z"


@pytest.fixture
def template(admin):
    items = [
        build_item(kind="choice", options=["A", "B"], correctOption=1),
        build_item(kind="number", min=SECRET_BOUND, max=SECRET_BOUND),
    ]
    return create_template(admin, type="test", timeLimitMin=1, items=items)


@pytest.fixture
def essay_task(manager, employee):
    template = create_template(manager, type="test", items=[build_item(), build_item(kind="text")])
    return assign_task(manager, template, employee)


@pytest.mark.parametrize("assignee_name", ["employee", "manager"])
def test_no_response_to_the_assignee_holds_the_key_or_earned_points(
    request, admin, template, assignee_name
):
    assignee = request.getfixturevalue(assignee_name)
    task = assign_task(admin, template, assignee)
    draft_write = build_write(task, build_change(task["items"][0], value="0"))
    paths = [
        "/sync",
        "/tasks",
        f"/tasks/{task['id']}",
        "/templates",
        f"/templates/{template['id']}",
        f"/reports/templates/{template['id']}",
    ]

    responses = [assignee.post("/sync", writes=[draft_write]), *map(assignee.get, paths)]

    text = "".join(response.text for response in responses)
    secrets = (SECRET_BOUND, '"correctOption":1', '"earned":"', '"failed":true')
    assert '"keyHidden":true' in text
    assert [secret for secret in secrets if secret in text] == []


def test_author_sees_the_key(admin, template):
    assert admin.get_json("/sync")["templates"][0]["items"][0]["correctOption"] == 1


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"kind": "choice", "options": ["A", "B"]}, "no_answer_key"),
        ({"kind": "number"}, "no_answer_key"),
        ({"kind": "score5"}, "kind_not_allowed"),
        ({"evidenceOnFail": "comment"}, "evidence_not_allowed"),
        ({"points": 0}, "no_points"),
    ],
)
def test_unscorable_test_cannot_be_published(manager, fields, expected_code):
    response = manager.post(
        "/templates", **build_template(type="test", items=[build_item(**fields)])
    )

    assert list(parse_field_errors(response).values()) == [expected_code]


def test_missing_and_unparsed_answers_earn_zero(employee, task):
    record = submit_task(employee, task, ["not an index"])

    assert [answer["earned"] for answer in record["answers"]] == ["0", "0"]


def test_first_start_time_is_final(clock, employee, task):
    apply_write(employee, build_write(task, startedAt=START_TIME))
    clock.set_time(AFTER_EXPIRY)

    assert (
        apply_write(employee, build_write(task, startedAt=AFTER_EXPIRY))["startedAt"] == START_TIME
    )


def test_answers_after_the_expiry_are_ignored(clock, employee, task):
    apply_write(
        employee, build_write(task, build_change(task["items"][0], value="1"), startedAt=START_TIME)
    )
    clock.set_time(AFTER_EXPIRY)

    record = submit_task(employee, task, CORRECT_ANSWERS, at=AFTER_EXPIRY)

    assert_fields(record, scorePct="50.0", submittedAt=EXPIRY)


def test_no_route_changes_restarts_or_returns_a_submitted_test(admin, employee, task):
    submitted_task = submit_task(employee, task, ["0"])
    expected = read_task(admin, task)

    push_write(employee, build_write(task, startedAt=START_TIME))
    push_write(employee, build_submission(task, CORRECT_ANSWERS))
    push_write(employee, build_submission(task, CORRECT_ANSWERS, number=2))
    push_write(employee, build_submission(task, CORRECT_ANSWERS, parentTaskId=task["id"]))
    post_review(admin, submitted_task, "return")
    admin.patch(f"/tasks/{task['id']}", dueAt=AFTER_EXPIRY)
    admin.post("/tasks/cancel", taskIds=[task["id"]], reason="Retake")

    assert read_task(admin, task) == expected


def test_returning_an_examination_names_the_cause(manager, employee, task):
    response = post_review(manager, submit_task(employee, task), "return")

    assert parse_error(response) == (409, "not_returnable")


def test_examination_with_an_item_to_grade_has_no_verdict(employee, essay_task):
    assert submit_task(employee, essay_task, ["yes", "An essay"])["passed"] is None


def test_grading_gives_the_verdict(manager, employee, essay_task):
    submit_task(employee, essay_task, ["yes", "An essay"])
    grades = [{"itemId": essay_task["items"][1]["id"], "earned": 4}]

    assert review_task(manager, essay_task, "accept", grades=grades)["passed"] is True


def test_stored_not_applicable_answer_fails_a_critical_question(engine, manager, employee):
    template = create_template(
        manager, type="test", items=[build_item(critical=True), build_item()]
    )
    task = assign_task(manager, template, employee)
    with Session(engine) as session, session.begin():
        version = session.get_one(TemplateVersion, (UUID(template["id"]), 1))
        version.stored_items = [
            item.model_copy(update={"allow_not_applicable": True}) for item in version.stored_items
        ]
        session.get_one(Task, UUID(task["id"])).answers = [
            Answer(item_id=version.items[0].id, not_applicable=True)
        ]

    record = submit_task(employee, task, [{"notApplicable": True}, "yes"])

    assert_fields(record, scorePct="50.0", criticalFailure=True)


def test_unanswered_text_item_earns_zero_without_grading(employee, essay_task):
    record = submit_task(employee, essay_task, ["yes"])

    assert_fields(record, scorePct="50.0", passed=False)


def test_certificates_are_the_passed_tests(manager, employee, template, task):
    submit_task(employee, assign_task(manager, template, employee), ["0"])
    submit_task(employee, task, CORRECT_ANSWERS)

    assert get_ids(employee.get_items("/tasks", type="test", passed=True)) == [task["id"]]


def test_skipped_critical_question_fails_the_test(manager, employee):
    template = create_template(
        manager, type="test", items=[build_item(points=9), build_item(points=1, critical=True)]
    )

    assert (
        submit_task(employee, assign_task(manager, template, employee), ["yes"])["passed"] is False
    )


def test_disallowed_not_applicable_earns_zero(employee, task):
    assert submit_task(employee, task, ["1", {"notApplicable": True}])["scorePct"] == "50.0"


def test_examination_cannot_be_accepted_without_its_grades(manager, employee, essay_task):
    response = post_review(
        manager, submit_task(employee, essay_task, ["yes", "An essay"]), "accept"
    )

    assert parse_field_errors(response) == {"grades": "grades_required"}


@pytest.fixture
def attempts(admin, manager, employee):
    """The manager's open task and the employee's submitted task, of one test by the admin."""
    template = create_template(admin, type="test")
    manager_task, employee_task = assign_tasks(admin, template, manager, employee)
    return manager_task, submit_task(employee, employee_task)


def test_manager_with_an_open_attempt_cannot_read_another_submission(manager, attempts):
    _, employee_task = attempts

    assert parse_error(manager.get(f"/tasks/{employee_task['id']}")) == (403, "own_test_open")


def test_manager_reads_another_submission_after_submitting_their_own(manager, attempts):
    manager_task, employee_task = attempts

    submit_task(manager, manager_task)

    assert manager.get(f"/tasks/{employee_task['id']}").is_success


@pytest.mark.parametrize(("delay_minutes", "expected_count"), [(6, 1), (7, 0)])
def test_attempt_is_clean_until_five_minutes_after_its_limit(
    clock, manager, employee, task, delay_minutes, expected_count
):
    clock.advance_time(minutes=delay_minutes)
    submit_task(employee, task, CORRECT_ANSWERS, startedAt=START_TIME)

    assert manager.get_json("/reviews/queue")["cleanCount"] == expected_count


def test_attempt_never_ends_before_its_start(clock, employee, task):
    clock.set_time(AFTER_EXPIRY)

    assert submit_task(employee, task, CORRECT_ANSWERS, startedAt=EXPIRY)["submittedAt"] == EXPIRY
