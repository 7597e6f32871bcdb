"""The clock is at 08:00Z on Friday 8 January. Times without a date are on the day before."""

import pytest

from tests.support.accounts import create_user
from tests.support.api import assert_fields, generate_id, parse_error, parse_field_errors
from tests.support.shifts import (
    build_instant,
    build_shift_write,
    clock_in,
    clock_out,
    list_shift_ids,
    put_correction,
    read_worked_minutes,
)
from tests.support.tasks import parse_write_error, push_write


def test_voiding_a_shift_makes_the_one_that_overlapped_it_count(manager, employee, shift):
    clock_out(employee, clock_in(employee, "09:00"), "11:00")

    manager.post(f"/shifts/{shift['id']}/void", reason="Duplicate")

    assert read_worked_minutes(employee) == 2 * 60


def test_correction_clears_the_flag(manager, shift):
    put_correction(manager, shift)

    assert list_shift_ids(manager, "flagged") == []


def test_correction_records_who_why_and_the_previous_times(manager, employee, shift):
    put_correction(manager, shift, start=build_instant("07:00"))

    [correction] = employee.get_json("/sync")["shifts"][0]["corrections"]

    assert_fields(
        correction, correctorName="Mara Manager", reason="Forgot", previousStart=shift["start"]
    )


def test_phone_cannot_undo_a_correction(manager, employee, shift):
    put_correction(manager, shift)

    result = push_write(employee, build_shift_write(shift["id"], end=build_instant("23:00")))

    assert parse_write_error(result) == (409, "shift_corrected")


def test_shift_whose_start_was_corrected_can_still_be_clocked_out(manager, employee, shift):
    put_correction(manager, shift, start=build_instant("07:00"), end=None)

    clock_out(employee, shift, "16:00")

    assert read_worked_minutes(employee) == 9 * 60


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({"end": build_instant("07:00")}, {"end": "end_before_start"}),
        ({"end": "2027-01-09T08:00:00Z"}, {"end": "in_future"}),
        ({"breakMinutes": 481}, {"breakMinutes": "break_too_long"}),
    ],
)
def test_invalid_correction_names_its_field(manager, shift, fields, expected_errors):
    assert parse_field_errors(put_correction(manager, shift, **fields)) == expected_errors


def test_added_shift_cannot_overlap_another(manager, employee, shift):
    times = {"start": build_instant("09:00"), "end": build_instant("10:00")}

    response = manager.post(
        "/shifts", id=generate_id(), userId=employee.id, reason="Missed", **times
    )

    assert parse_field_errors(response) == {"start": "shift_overlap"}


def test_only_admin_corrects_their_own_shift(admin):
    assert put_correction(admin, clock_in(admin, "08:00")).status_code == 200


def test_one_of_two_admins_cannot_correct_their_own_shift(admin):
    create_user(admin, role="admin")

    assert parse_error(put_correction(admin, clock_in(admin, "08:00"))) == (403, "forbidden")


def test_stale_correction_does_not_erase_a_clock_out(manager, employee, shift):
    clock_out(employee, shift, "16:00")

    assert parse_error(put_correction(manager, shift, end=None)) == (409, "stale_revision")


def test_repeated_correction_is_recorded_once(manager, shift):
    put_correction(manager, shift)

    assert len(put_correction(manager, shift).json()["corrections"]) == 1


def test_confirmed_shift_is_no_longer_flagged(manager, employee):
    shift = clock_out(employee, clock_in(employee, "07:00"), "09:00")

    put_correction(manager, shift, end=shift["end"])

    assert list_shift_ids(manager, "flagged") == []


def test_correction_of_a_shift_voided_meanwhile_is_stale(manager, employee, shift):
    closed_shift = clock_out(employee, shift, "16:00")
    manager.post(f"/shifts/{shift['id']}/void", reason="Duplicate")

    assert parse_error(put_correction(manager, closed_shift)) == (409, "stale_revision")
