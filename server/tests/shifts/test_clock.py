"""The clock is at 08:00Z on Friday 8 January. Times without a date are on the day before."""

import pytest
from sqlalchemy import update
from sqlalchemy.exc import IntegrityError

from tests.support.clock import START_TIME
from tests.support.shifts import (
    build_instant,
    build_shift_write,
    clock_in,
    clock_out,
    list_shift_ids,
    read_worked_minutes,
)
from tests.support.tasks import apply_write, parse_write_error, push_write
from tickwell.models.shifts import Shift


def test_clock_in_from_a_second_device_is_stored_as_overlapping(employee, shift):
    assert clock_in(employee, "08:05")["overlapping"] is True


def test_overlapping_shift_is_flagged(manager, employee, shift):
    second_shift = clock_out(employee, clock_in(employee, "08:05"), "17:00")
    clock_out(employee, shift, "16:00")

    assert list_shift_ids(manager, "flagged") == [second_shift["id"]]


def test_overlapping_shift_is_not_counted(employee, shift):
    clock_out(employee, clock_in(employee, "08:05"), "17:00")
    clock_out(employee, shift, "16:00")

    assert read_worked_minutes(employee) == 8 * 60


def test_clock_out_that_arrives_after_the_next_clock_in_resolves_the_overlap(
    manager, employee, shift
):
    next_shift = clock_in(employee, "22:00")

    clock_out(employee, shift, "16:00")

    assert list_shift_ids(manager, "open") == [next_shift["id"]]


def test_database_allows_one_open_shift_per_user(engine, employee, shift):
    clock_in(employee, "08:05")

    with pytest.raises(IntegrityError, match="uq_shifts_open"), engine.begin() as connection:
        connection.execute(update(Shift).values(overlapping=False))


def test_shift_left_open_for_24_hours_is_flagged(manager, shift):
    assert list_shift_ids(manager, "flagged") == [shift["id"]]


def test_phone_cannot_change_a_closed_shift(employee, shift):
    clock_out(employee, shift, "16:00")

    result = push_write(employee, build_shift_write(shift["id"], end=build_instant("23:00")))

    assert parse_write_error(result) == (409, "shift_closed")


def test_phone_cannot_change_a_stored_start(employee, shift):
    write = build_shift_write(shift["id"], start=build_instant("05:00"))

    assert apply_write(employee, write)["start"] == shift["start"]


def test_clock_in_carries_its_time_of_receipt(employee):
    assert clock_in(employee, "20:00")["startReceivedAt"] == START_TIME


def test_shift_received_over_a_day_late_is_flagged_and_counted(manager, employee):
    shift = clock_out(employee, clock_in(employee, "07:00"), "09:00")

    assert list_shift_ids(manager, "flagged") == [shift["id"]]
    assert read_worked_minutes(employee) == 120


def test_two_phones_clock_outs_are_both_kept_and_flagged(manager, employee, second_phone, shift):
    clock_out(employee, shift, "17:00")
    earlier = build_instant("16:00")

    apply_write(second_phone, build_shift_write(shift["id"], earlier, end=earlier))

    [flagged] = manager.get_items("/shifts", state="flagged")
    assert flagged["end"] == earlier
    assert [report["end"] for report in flagged["phoneReports"]] == [
        build_instant("17:00"),
        earlier,
    ]


def test_deactivation_ends_the_shift_and_keeps_its_flag(manager, employee, shift):
    manager.patch(f"/users/{employee.id}", active=False)

    assert [entry["end"] for entry in manager.get_items("/shifts", state="flagged")] == [START_TIME]
