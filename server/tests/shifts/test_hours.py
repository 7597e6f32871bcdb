"""The clock is at 08:00Z on Friday 8 January. Times without a date are on the day before."""

from tests.support.api import assert_fields, get_ids
from tests.support.shifts import build_instant, build_shift_write, clock_in, read_worked_minutes
from tests.support.tasks import apply_write


def test_overnight_shift_belongs_whole_to_the_day_on_which_it_starts(employee):
    apply_write(
        employee, build_shift_write(start=build_instant("18:30"), end="2027-01-08T07:10:00Z")
    )

    assert read_worked_minutes(employee, period="day", date="2027-01-07") == 12 * 60 + 40


def test_shift_across_a_daylight_saving_change_counts_elapsed_time(employee):
    apply_write(
        employee,
        build_shift_write(start="2026-10-24T22:00:00+02:00", end="2026-10-25T06:00:00+01:00"),
    )

    assert read_worked_minutes(employee, date="2026-10-24") == 9 * 60


def test_hours_leave_out_seconds(employee):
    apply_write(
        employee, build_shift_write(start="2027-01-07T09:00:50Z", end="2027-01-07T17:00:10Z")
    )

    assert read_worked_minutes(employee) == 8 * 60


def test_start_date_is_the_organisations(employee):
    assert clock_in(employee, "23:30")["startDate"] == "2027-01-08"


def test_hours_count_open_and_flagged_shifts(employee, shift):
    assert_fields(
        employee.get_items("/shifts/hours", period="month")[0], openCount=1, flaggedCount=1
    )


def test_hours_are_filtered_by_department(admin, manager, employee, department):
    assert get_ids(admin.get_items("/shifts/hours", departmentId=department["id"])) == [
        employee.id,
        manager.id,
    ]
