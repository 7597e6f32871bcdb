"""Two phones work on one task, which is assigned at 08:00. Both send at 12:00."""

import pytest

from tests.support.api import assert_fields, generate_id
from tests.support.photos import post_photo
from tests.support.tasks import (
    assign_task,
    build_change,
    build_item,
    build_write,
    create_template,
    push_write,
    read_task,
    review_task,
    save_draft,
    submit_task,
)

EARLIER, LATER, RECEIVED_AT = (f"2027-01-08T{hour}:00:00Z" for hour in (10, 11, 12))


@pytest.fixture
def task(clock, manager, employee):
    items = [build_item(critical=True, evidenceOnFail="comment"), build_item(required=False)]
    task = assign_task(manager, create_template(manager, items=items), employee, dueAt=EARLIER)
    clock.set_time(RECEIVED_AT)
    return task


@pytest.fixture
def finding():
    return {"value": "no", "comment": "Seal is torn", "photoIds": [generate_id()]}


@pytest.fixture
def overruled_task(employee, second_phone, task, finding):
    """A later Yes has replaced an earlier No on the critical item."""
    submit_task(second_phone, task, at=LATER)
    return submit_task(employee, task, [finding, "yes"], at=EARLIER)


def read_snapshots(user, task):
    return read_task(user, task)["snapshots"]


def test_each_submission_is_an_entry_with_its_own_score(overruled_task):
    assert [entry["scorePct"] for entry in overruled_task["submissions"]] == ["100.0", "50.0"]


def test_overruled_answer_can_be_read_in_its_snapshot(manager, overruled_task, finding):
    assert_fields(read_snapshots(manager, overruled_task)[1]["answers"][0], **finding)


def test_snapshot_names_the_items_that_differ(manager, task, overruled_task):
    differing_ids = [entry["differingItemIds"] for entry in read_snapshots(manager, task)]

    assert differing_ids[1] == [task["items"][0]["id"]]


def test_lateness_is_that_of_the_first_submission(overruled_task):
    assert_fields(overruled_task, submittedAt=EARLIER, late=False)


def test_differing_answers_are_not_clean(manager, overruled_task):
    assert_fields(manager.get_json("/reviews/queue"), totalCount=1, cleanCount=0)


def test_equal_submissions_are_clean(manager, employee, second_phone, task):
    submit_task(employee, task, at=EARLIER)
    submit_task(second_phone, task, at=LATER)

    assert manager.get_json("/reviews/queue")["cleanCount"] == 1


def test_overruled_critical_failure_leads_the_queue(clock, manager, coworker, overruled_task):
    clock.reset_time()
    submit_task(coworker, assign_task(manager, create_template(manager), coworker), ["no"] * 4)

    assert manager.get_items("/reviews/queue")[0]["id"] == overruled_task["id"]


def test_later_draft_does_not_hide_a_submitted_finding(employee, second_phone, task, finding):
    save_draft(second_phone, task, LATER, value="yes")

    record = submit_task(employee, task, [finding, "yes"], at=EARLIER)

    assert_fields(record, answersDiffer=True, hasCriticalSnapshot=True)


def test_unanswered_item_of_a_submission_erases_nothing(employee, second_phone, task):
    submit_task(employee, task, ["yes", "no"], at=EARLIER)

    record = submit_task(second_phone, task, ["yes", {}], at=LATER)

    assert record["answers"][1]["value"] == "no"


def test_submission_stands_when_the_merge_is_invalid(employee, second_phone, task):
    save_draft(second_phone, task, LATER, value=None)

    assert submit_task(employee, task, at=EARLIER)["answers"][0]["value"] == "yes"


def test_draft_after_a_submission_changes_no_answer(employee, second_phone, task, finding):
    submit_task(employee, task, at=EARLIER)
    write = build_write(task, build_change(task["items"][0], LATER, **finding))

    result = push_write(second_phone, write)

    assert_fields(result, status=200, isHistoryOnly=True)
    assert_fields(result["record"], status="submitted", scorePct="100.0", answersDiffer=True)


def test_photo_of_a_late_draft_can_be_downloaded(manager, employee, second_phone, task, finding):
    [photo_id] = finding["photoIds"]
    submit_task(employee, task, at=EARLIER)
    save_draft(second_phone, task, LATER, **finding)

    post_photo(second_phone, id=photo_id, taskId=task["id"])

    assert manager.get(f"/photos/{photo_id}").status_code == 200


def test_submission_after_its_return_leaves_the_task_returned(
    manager, employee, second_phone, task
):
    submit_task(employee, task, at=EARLIER)
    review_task(manager, task, "return")

    record = submit_task(second_phone, task, at=LATER)

    assert record["status"] == "returned"
    assert read_snapshots(manager, task)[-1]["kind"] == "late_submission"


def test_resubmission_follows_a_return_of_two_submissions(manager, employee, task, overruled_task):
    review_task(manager, task, "return")

    assert submit_task(employee, task, number=2, at=RECEIVED_AT)["status"] == "returned"
    assert submit_task(employee, task, number=3, at=RECEIVED_AT)["status"] == "submitted"


def test_unchanged_resubmission_is_not_clean(manager, employee, task):
    submit_task(employee, task, at=EARLIER)
    review_task(manager, task, "return")
    submit_task(employee, task, number=2, at=RECEIVED_AT)

    assert_fields(manager.get_json("/reviews/queue"), totalCount=1, cleanCount=0)
