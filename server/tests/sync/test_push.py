from concurrent.futures import ThreadPoolExecutor

from tests.support.api import assert_fields, generate_id, parse_field_errors
from tests.support.clock import START_TIME
from tests.support.tasks import (
    apply_write,
    assign_task,
    build_change,
    build_submission,
    build_write,
    parse_write_error,
    push_write,
    push_writes,
    read_task,
    review_task,
)
from tickwell.core.errors import ApiError, ErrorCode

EARLIER = "2027-01-08T07:00:00Z"


def edit_first_item(user, task, changed_at=START_TIME, **fields):
    write = build_write(task, build_change(task["items"][0], changed_at, **fields))
    return apply_write(user, write)["answers"][0]


def test_first_edit_makes_the_task_a_draft(employee, task):
    edit_first_item(employee, task, value="no")

    assert read_task(employee, task)["status"] == "draft"


def test_draft_can_hold_an_unparsed_value(employee, task):
    assert edit_first_item(employee, task, value="12,a")["value"] == "12,a"


def test_earlier_edit_loses_even_when_it_arrives_last(employee, task):
    edit_first_item(employee, task, value="no")

    assert edit_first_item(employee, task, EARLIER, value="yes")["value"] == "no"


def test_fields_of_one_answer_merge_separately(employee, task):
    edit_first_item(employee, task, value="no")

    answer = edit_first_item(employee, task, EARLIER, value="yes", comment="Torn seal")

    assert_fields(answer, value="no", comment="Torn seal")


def test_null_clears_a_value(employee, task):
    edit_first_item(employee, task, EARLIER, value="no")

    assert edit_first_item(employee, task, value=None)["value"] is None


def test_future_timestamp_is_capped_at_the_time_of_receipt(employee, task):
    answer = edit_first_item(employee, task, "2030-01-01T00:00:00Z", value="no")

    assert answer["changedAt"]["value"] == START_TIME


def test_nul_character_is_removed_from_pasted_text(employee, task):
    assert edit_first_item(employee, task, comment="a\x00b")["comment"] == "ab"


def test_concurrent_duplicates_make_one_submission(employee, task):
    write = build_submission(task)

    with ThreadPoolExecutor() as executor:
        results = list(executor.map(push_write, [employee] * 2, [write] * 2))

    assert [result["status"] for result in results] == [200, 200]
    assert len(read_task(employee, task)["submissions"]) == 1


def test_replay_after_a_review_changes_nothing(manager, employee, task):
    write = build_submission(task)
    apply_write(employee, write)
    review_task(manager, task, "return")

    assert apply_write(employee, write)["status"] == "returned"


def test_invalid_write_fails_without_its_batch(manager, employee, template):
    first, second, third = (assign_task(manager, template, employee) for _ in range(3))

    results = push_writes(
        employee, build_submission(first), build_submission(second, []), build_submission(third)
    )

    assert [result["status"] for result in results] == [200, 422, 200]


def test_malformed_write_fails_without_its_batch(employee, task):
    malformed = build_write(task, build_change(task["items"][0], comment="x" * 2001))

    results = push_writes(employee, malformed, build_submission(task))

    assert [result["status"] for result in results] == [422, 200]


def test_malformed_write_names_its_field(employee, task):
    result = push_write(employee, build_write(task, build_change(task["items"][0], comment=7)))

    assert result["error"]["fields"][0]["path"] == "changes.0.comment"


def test_unknown_field_does_not_fail_a_queued_write(employee, task):
    assert push_write(employee, build_submission(task, retiredField=1))["status"] == 200


def test_write_that_fails_after_changing_its_record_is_undone(monkeypatch, employee, task):
    def fail_scoring(*_, **__):
        raise ApiError(ErrorCode.FORBIDDEN, "Scoring failed")

    monkeypatch.setattr("tickwell.tasks.snapshots.score_form", fail_scoring)

    push_write(employee, build_submission(task))

    assert_fields(read_task(employee, task), status="assigned", answers=[], submissions=[])


def test_write_repeated_within_a_batch_is_applied_once(employee, task):
    write = build_submission(task)

    push_writes(employee, write, write)

    assert len(read_task(employee, task)["submissions"]) == 1


def test_failed_write_applies_none_of_its_changes(employee, task):
    push_write(employee, build_submission(task, ["yes"]))

    assert read_task(employee, task)["answers"] == []


def test_unknown_item_is_rejected(employee, task):
    result = push_write(employee, build_write(task, build_change({"id": generate_id()})))

    assert result["error"]["fields"][0]["code"] == "unknown_item"


def test_not_applicable_is_rejected_where_the_item_forbids_it(employee, task):
    write = build_write(task, build_change(task["items"][0], notApplicable=True))

    assert parse_write_error(push_write(employee, write)) == (422, "validation_failed")


def test_manager_cannot_fill_in_the_task_of_their_staff(manager, task):
    assert parse_write_error(push_write(manager, build_submission(task))) == (403, "forbidden")


def test_task_outside_the_scope_is_not_disclosed(coworker, task):
    result = push_write(coworker, build_submission(task))

    assert_fields(result, status=404, record=None)


def test_more_than_100_writes_are_rejected(employee, task):
    response = employee.post("/sync", writes=[build_write(task) for _ in range(101)])

    assert parse_field_errors(response) == {"writes": "too_long"}


def test_list_of_field_errors_is_capped(employee, task):
    result = push_write(employee, build_write(task, *[{}] * 5_000))

    assert 0 < len(result["error"]["fields"]) <= 20
