"""The clock is at 08:00Z on Friday 8 January. Times without a date are on the day before."""

import pytest

from tests.support.api import assert_fields
from tests.support.shifts import (
    build_instant,
    build_shift_write,
    clock_out,
    put_correction,
    read_worked_minutes,
)
from tests.support.tasks import apply_write


def test_second_phone_does_not_erase_a_recorded_break(employee, shift):
    apply_write(employee, build_shift_write(shift["id"], build_instant("12:30"), breakMinutes=30))

    record = apply_write(employee, build_shift_write(shift["id"], breakMinutes=0))

    assert record["breakMinutes"] == 30


def test_clocking_out_ends_an_open_break(employee, shift):
    apply_write(
        employee,
        build_shift_write(shift["id"], breakMinutes=15, breakStartedAt=build_instant("15:30")),
    )

    clock_out(employee, shift, "16:00")

    assert read_worked_minutes(employee) == 8 * 60 - 45


def test_earlier_break_from_the_phone_loses_to_a_correction(manager, employee, shift):
    put_correction(manager, shift, end=None, breakMinutes=60)

    write = build_shift_write(shift["id"], build_instant("09:00"), breakMinutes=5)

    assert apply_write(employee, write)["breakMinutes"] == 60


def take_break(user, shift, start, end, total):
    write = build_shift_write(shift["id"], breakMinutes=total, breakStartedAt=None)
    return apply_write(
        user, write | {"breaks": [{"start": build_instant(start), "end": build_instant(end)}]}
    )


def start_break(user, shift, time_of_day):
    return apply_write(
        user, build_shift_write(shift["id"], breakStartedAt=build_instant(time_of_day))
    )


def test_one_phones_breaks_add_up_without_a_dispute(employee, shift):
    take_break(employee, shift, "10:00", "10:20", 20)

    assert_fields(
        take_break(employee, shift, "12:00", "12:30", 50), breakMinutes=50, disputed=False
    )


@pytest.mark.parametrize(
    ("start", "end", "expected_total"), [("10:00", "10:20", 50), ("12:15", "12:35", 35)]
)
def test_two_phones_breaks_count_each_minute_once(
    employee, second_phone, shift, start, end, expected_total
):
    take_break(employee, shift, "12:00", "12:30", 30)

    assert_fields(
        take_break(second_phone, shift, start, end, 20), breakMinutes=expected_total, disputed=True
    )


def test_two_phones_differing_totals_are_disputed(employee, second_phone, shift):
    apply_write(employee, build_shift_write(shift["id"], breakMinutes=20))

    assert apply_write(second_phone, build_shift_write(shift["id"], breakMinutes=30))["disputed"]


def test_corrected_total_replaces_a_running_break(manager, employee, shift):
    put_correction(manager, start_break(employee, shift, "12:00"), end=None, breakMinutes=30)

    clock_out(employee, shift, "16:00")

    assert read_worked_minutes(employee) == 7 * 60 + 30


@pytest.mark.parametrize(("is_included", "expected_total"), [(False, 30), (True, 0)])
def test_finishing_counts_a_running_break_unless_it_is_included(
    manager, employee, shift, is_included, expected_total
):
    response = put_correction(
        manager, start_break(employee, shift, "15:30"), includesRunningBreak=is_included
    )

    assert response.json()["breakMinutes"] == expected_total


def test_break_that_arrives_after_another_phones_clock_out_keeps_its_length(
    employee, second_phone, shift
):
    clock_out(employee, shift, "16:00")

    start_break(second_phone, shift, "12:00")

    assert_fields(
        take_break(second_phone, shift, "12:00", "12:30", 30), breakMinutes=30, disputed=True
    )
