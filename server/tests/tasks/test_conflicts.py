import pytest

from tests.support.api import generate_id
from tests.support.tasks import apply_write, save_draft
from tests.support.tech_requests import build_tech_request_write

EARLIER = "2027-01-08T07:00:00Z"


def list_conflicts(record, field):
    return [conflict[field] for conflict in record["answers"][0]["conflicts"]]


def test_answer_names_who_gave_it(employee, task):
    assert save_draft(employee, task, value="no")["answers"][0]["givenBy"]["name"] == "Eli Employee"


@pytest.mark.parametrize("field", ["value", "comment"])
def test_replaced_content_of_another_session_is_kept(employee, second_phone, task, field):
    save_draft(employee, task, EARLIER, **{field: "no"})

    assert list_conflicts(save_draft(second_phone, task, **{field: "yes"}), field) == ["no"]


@pytest.mark.parametrize("field", ["value", "comment"])
def test_content_that_loses_to_another_session_is_kept(employee, second_phone, task, field):
    save_draft(second_phone, task, **{field: "yes"})

    assert list_conflicts(save_draft(employee, task, EARLIER, **{field: "no"}), field) == ["no"]


def test_edit_within_one_session_is_no_conflict(employee, task):
    save_draft(employee, task, EARLIER, value="no")

    assert list_conflicts(save_draft(employee, task, value="yes"), "value") == []


def test_only_the_latest_five_conflicts_are_kept(employee, second_phone, task):
    for index, phone in enumerate([employee, second_phone] * 4):
        record = save_draft(phone, task, comment=str(index))

    assert list_conflicts(record, "comment") == ["2", "3", "4", "5", "6"]


def test_request_keeps_the_description_that_lost(employee, second_phone):
    request_id = generate_id()
    apply_write(
        employee, build_tech_request_write(request_id, {"title": "Leak", "description": "A"})
    )

    record = apply_write(second_phone, build_tech_request_write(request_id, {"description": "B"}))

    assert [conflict["comment"] for conflict in record["conflicts"]] == ["A"]


def test_request_keeps_the_photos_of_both_phones(employee, second_phone):
    request_id, photo_ids = generate_id(), [generate_id(), generate_id()]
    for phone, photo_id in zip([employee, second_phone], photo_ids, strict=True):
        change = {"title": "Leak", "photoIds": [photo_id]}
        record = apply_write(phone, build_tech_request_write(request_id, change))

    assert record["photoIds"] == photo_ids
