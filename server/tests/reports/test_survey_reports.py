import pytest

from tests.support.api import generate_id, get_ids
from tests.support.reports import list_records, read_report
from tests.support.tasks import (
    apply_write,
    assign_task,
    build_item,
    build_submission,
    create_template,
    push_writes,
    review_task,
    submit_task,
)


@pytest.fixture
def template(manager):
    items = [build_item(kind="score5", points=0), build_item(kind="text", points=0, required=False)]
    return create_template(manager, type="survey", items=items)


@pytest.fixture
def survey(manager, employee, template):
    """A survey due on Monday, whose first response came on the Friday before."""
    task = assign_task(manager, template, employee, dueAt="2027-01-11T12:00:00Z")
    submit_task(employee, task, ["5", "Lovely"])
    return task


def build_response(survey, rating, **fields):
    return build_submission(
        survey | {"id": generate_id()}, [rating], parentTaskId=survey["id"], **fields
    )


def test_each_response_is_a_record_at_its_own_time(manager, employee, template, survey):
    apply_write(employee, build_response(survey, "1", anonymous=False, respondentName="Kim"))

    assert {record["respondentName"] for record in list_records(manager, template)} == {None, "Kim"}


def test_later_negative_response_is_not_accepted_in_bulk(manager, employee, survey):
    apply_write(employee, build_response(survey, "5"))
    complaint = apply_write(employee, build_response(survey, "1"))

    manager.post("/reviews/accept-clean", queueRevision=complaint["revision"])

    assert get_ids(manager.get_items("/reviews/queue")) == [complaint["id"]]


def test_later_negative_response_can_be_accepted(manager, employee, survey):
    complaint = apply_write(employee, build_response(survey, "1"))

    assert review_task(manager, complaint, "accept")["status"] == "accepted"


def test_comment_is_listed_after_many_responses_without_one(
    clock, manager, employee, template, survey
):
    later = "2027-01-08T09:00:00Z"
    clock.set_time(later)
    for _ in range(2):
        push_writes(employee, *(build_response(survey, "5", at=later) for _ in range(50)))

    [answer] = read_report(manager, template)["items"][1]["recentAnswers"]

    assert answer["text"] == "Lovely"


def test_archiving_tells_the_phone_that_the_survey_has_ended(manager, employee, template, survey):
    cursor = employee.get_json("/sync")["cursor"]

    manager.post(f"/templates/{template['id']}/archive")

    assert employee.get_json("/sync", since=cursor)["tasks"][0]["surveyEnded"]
