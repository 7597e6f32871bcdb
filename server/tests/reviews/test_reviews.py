import pytest

from tests.support.accounts import create_user
from tests.support.api import assert_fields, generate_id, get_ids, parse_error, parse_field_errors
from tests.support.tasks import (
    assign_task,
    build_item,
    create_template,
    post_review,
    review_task,
    submit_task,
)


@pytest.fixture
def submitted_task(employee, task):
    return submit_task(employee, task)


@pytest.fixture
def gradable_task(manager, employee):
    """A submitted task with a text item of 10 points and a correct yes/no item of 5."""
    template = create_template(manager, items=[build_item(kind="text", points=10), build_item()])
    task = assign_task(manager, template, employee)
    return task | submit_task(employee, task, ["Mopped twice", "yes"])


def build_grades(task, earned, index=0):
    return [{"itemId": task["items"][index]["id"], "earned": earned}]


def test_accept_closes_the_task(manager, submitted_task):
    assert review_task(manager, submitted_task, "accept")["status"] == "accepted"


def test_return_reaches_the_employee_with_its_comment(manager, employee, submitted_task):
    review_task(manager, submitted_task, "return", comment=" Check again ")

    [record] = employee.get_json("/sync")["tasks"]
    assert_fields(record["reviews"][0], decision="return", comment="Check again")


def test_return_reopens_the_task(manager, submitted_task):
    assert review_task(manager, submitted_task, "return")["status"] == "returned"


def test_return_requires_a_comment(manager, submitted_task):
    response = post_review(manager, submitted_task, "return", comment="  ")

    assert parse_field_errors(response) == {"comment": "required"}


def test_repeated_review_returns_the_existing_one(manager, submitted_task):
    review_id = generate_id()

    first = post_review(manager, submitted_task, "accept", id=review_id)
    second = post_review(manager, submitted_task, "accept", id=review_id)

    assert second.json() == first.json()


def test_review_of_a_changed_task_is_a_conflict(manager, employee, task, submitted_task):
    submit_task(employee, task, ["no"])

    assert parse_error(post_review(manager, submitted_task, "accept")) == (409, "stale_revision")


def test_unsubmitted_task_cannot_be_reviewed(manager, task):
    assert parse_error(post_review(manager, task, "accept")) == (409, "task_not_submitted")


def test_admin_cannot_review_their_own_task(admin, template):
    record = submit_task(admin, assign_task(admin, template, admin))

    assert parse_error(post_review(admin, record, "accept")) == (403, "forbidden")


def test_manager_cannot_review_a_department_employee_outside_their_staff(
    admin, manager, department, template
):
    colleague = create_user(admin, departmentId=department["id"])
    record = submit_task(colleague, assign_task(manager, template, colleague))

    assert parse_error(post_review(manager, record, "accept")) == (403, "forbidden")


def test_grade_changes_the_score(manager, gradable_task):
    record = review_task(manager, gradable_task, "accept", grades=build_grades(gradable_task, 4))

    assert record["scorePct"] == "60.0"


def test_ungraded_answer_stays_out_of_the_score(gradable_task):
    assert gradable_task["scorePct"] == "100.0"


def test_grade_cannot_exceed_the_items_points(manager, gradable_task):
    response = post_review(manager, gradable_task, "accept", grades=build_grades(gradable_task, 11))

    assert parse_field_errors(response) == {"grades.0.earned": "grade_too_high"}


def test_automatically_scored_item_cannot_be_graded(manager, gradable_task):
    grades = build_grades(gradable_task, 0, index=1)

    response = post_review(manager, gradable_task, "accept", grades=grades)

    assert parse_field_errors(response) == {"grades.0.itemId": "not_gradable"}


def test_editing_an_answer_discards_its_grade(manager, employee, gradable_task):
    review_task(manager, gradable_task, "return", grades=build_grades(gradable_task, 0))

    record = submit_task(employee, gradable_task, ["Mopped and dried"], number=2)

    assert record["ungradedCount"] == 1


def test_queue_holds_only_submissions_of_the_staff(manager, template, submitted_task):
    submit_task(manager, assign_task(manager, template, manager))

    assert get_ids(manager.get_items("/reviews/queue")) == [submitted_task["id"]]


def test_critical_failure_sorts_first_across_pages(manager, employee, task):
    submit_task(employee, task, at="2027-01-08T07:00:00Z")
    template = create_template(manager, items=[build_item(critical=True)])
    critical_task = submit_task(employee, assign_task(manager, template, employee), ["no"])

    first = manager.get_json("/reviews/queue", limit=1)
    second = manager.get_json("/reviews/queue", limit=1, cursor=first["nextCursor"])

    assert get_ids(first["items"] + second["items"]) == [critical_task["id"], task["id"]]
