import pytest

from tests.support.api import generate_id, get_ids, parse_error
from tests.support.tasks import (
    apply_write,
    assign_task,
    build_item,
    build_submission,
    create_template,
    parse_write_error,
    post_review,
    push_write,
    submit_task,
)


@pytest.fixture
def template(manager):
    return create_template(manager, type="survey", items=[build_item(kind="text", points=0)])


def build_response(task, text="Lovely", **fields):
    return build_submission(task | {"id": generate_id()}, [text], parentTaskId=task["id"], **fields)


def read_recent_answers(manager, task):
    report = manager.get_json(f"/reports/templates/{task['templateId']}")
    return {answer["text"]: answer["authorName"] for answer in report["items"][0]["recentAnswers"]}


def test_anonymous_response_keeps_no_name(manager, employee, task):
    submit_task(employee, task, ["First"], anonymous=True, respondentName="Kim")
    apply_write(employee, build_response(task, "Second", anonymous=False, respondentName="Lee"))

    assert read_recent_answers(manager, task) == {"First": None, "Second": "Lee"}


def test_first_responses_from_two_phones_are_both_kept(manager, employee, task):
    submit_task(employee, task, ["First phone"])
    submit_task(employee, task, ["Second phone"])

    assert set(read_recent_answers(manager, task)) == {"First phone", "Second phone"}


@pytest.mark.parametrize("path", ["/reviews/queue", "/tasks"])
def test_additional_response_stays_out_of_lists(manager, employee, task, path):
    submit_task(employee, task)
    apply_write(employee, build_response(task))

    assert get_ids(manager.get_items(path)) == [task["id"]]


def test_additional_response_stays_out_of_efficiency(employee, task):
    submit_task(employee, task)
    apply_write(employee, build_response(task))

    assert employee.get_json("/efficiency")["summary"]["taskCount"] == 1


def test_invalid_response_creates_no_task(employee, task):
    write = build_response(task, None)

    push_write(employee, write)

    assert employee.get(f"/tasks/{write['recordId']}").status_code == 404


def test_only_the_assignee_adds_responses(manager, task):
    assert parse_write_error(push_write(manager, build_response(task))) == (403, "forbidden")


def test_checklist_takes_no_responses(manager, employee):
    checklist_task = assign_task(manager, create_template(manager), employee)

    assert parse_write_error(push_write(employee, build_response(checklist_task))) == (
        422,
        "validation_failed",
    )


def test_survey_cannot_be_returned(manager, employee, task):
    assert parse_error(post_review(manager, submit_task(employee, task), "return")) == (
        409,
        "not_returnable",
    )
