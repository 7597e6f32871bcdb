"""The clock is at 08:00Z on Friday 8 January. Times without a date are on the day before."""

import pytest
from sqlalchemy import update
from sqlalchemy.exc import IntegrityError

from tests.support.accounts import create_user
from tests.support.api import assert_fields, generate_id, get_ids, parse_error, parse_field_errors
from tests.support.clock import START_TIME
from tests.support.shifts import build_shift_write
from tests.support.tasks import apply_write, parse_write_error, push_write
from tickwell.models.shifts import Shift


def build_instant(time_of_day):
    return f"2027-01-07T{time_of_day}:00Z"


def clock_in(user, time_of_day):
    return apply_write(user, build_shift_write(start=build_instant(time_of_day)))


def clock_out(user, shift, time_of_day):
    return apply_write(user, build_shift_write(shift["id"], end=build_instant(time_of_day)))


def put_correction(manager, shift, **fields):
    body = {
        "start": shift["start"],
        "end": build_instant("16:00"),
        "reason": "Forgot",
        "baseRevision": shift["revision"],
    } | fields
    return manager.put(f"/shifts/{shift['id']}", **body)


def read_worked_minutes(user, **params):
    return user.get_items("/shifts/hours", **params)[0]["workedMinutes"]


def list_shift_ids(manager, state):
    return get_ids(manager.get_items("/shifts", state=state))


@pytest.fixture
def shift(employee):
    """A shift that has been open for 24 hours."""
    return clock_in(employee, "08:00")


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


def test_voiding_a_shift_makes_the_one_that_overlapped_it_count(manager, employee, shift):
    clock_out(employee, clock_in(employee, "09:00"), "11:00")

    manager.post(f"/shifts/{shift['id']}/void", reason="Duplicate")

    assert read_worked_minutes(employee) == 2 * 60


def test_database_allows_one_open_shift_per_user(engine, employee, shift):
    clock_in(employee, "08:05")

    with pytest.raises(IntegrityError, match="uq_shifts_open"), engine.begin() as connection:
        connection.execute(update(Shift).values(overlapping=False))


def test_shift_left_open_for_24_hours_is_flagged(manager, shift):
    assert list_shift_ids(manager, "flagged") == [shift["id"]]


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


def test_phone_cannot_change_a_closed_shift(employee, shift):
    clock_out(employee, shift, "16:00")

    result = push_write(employee, build_shift_write(shift["id"], end=build_instant("23:00")))

    assert parse_write_error(result) == (409, "shift_closed")


def test_phone_cannot_change_a_stored_start(employee, shift):
    write = build_shift_write(shift["id"], start=build_instant("05:00"))

    assert apply_write(employee, write)["start"] == shift["start"]


def test_stale_correction_does_not_erase_a_clock_out(manager, employee, shift):
    clock_out(employee, shift, "16:00")

    assert parse_error(put_correction(manager, shift, end=None)) == (409, "stale_revision")


def test_repeated_correction_is_recorded_once(manager, shift):
    put_correction(manager, shift)

    assert len(put_correction(manager, shift).json()["corrections"]) == 1


def test_earlier_break_from_the_phone_loses_to_a_correction(manager, employee, shift):
    put_correction(manager, shift, end=None, breakMinutes=60)

    write = build_shift_write(shift["id"], build_instant("09:00"), breakMinutes=5)

    assert apply_write(employee, write)["breakMinutes"] == 60


def test_clock_in_carries_its_time_of_receipt(employee):
    assert clock_in(employee, "20:00")["startReceivedAt"] == START_TIME


def test_shift_received_over_a_day_late_is_flagged_and_counted(manager, employee):
    shift = clock_out(employee, clock_in(employee, "07:00"), "09:00")

    assert list_shift_ids(manager, "flagged") == [shift["id"]]
    assert read_worked_minutes(employee) == 120


def test_confirmed_shift_is_no_longer_flagged(manager, employee):
    shift = clock_out(employee, clock_in(employee, "07:00"), "09:00")

    put_correction(manager, shift, end=shift["end"])

    assert list_shift_ids(manager, "flagged") == []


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


def test_hours_leave_out_seconds(employee):
    apply_write(
        employee, build_shift_write(start="2027-01-07T09:00:50Z", end="2027-01-07T17:00:10Z")
    )

    assert read_worked_minutes(employee) == 8 * 60


def test_start_date_is_the_organisations(employee):
    assert clock_in(employee, "23:30")["startDate"] == "2027-01-08"


def test_correction_of_a_shift_voided_meanwhile_is_stale(manager, employee, shift):
    closed_shift = clock_out(employee, shift, "16:00")
    manager.post(f"/shifts/{shift['id']}/void", reason="Duplicate")

    assert parse_error(put_correction(manager, closed_shift)) == (409, "stale_revision")


def test_deactivation_ends_the_shift_and_keeps_its_flag(manager, employee, shift):
    manager.patch(f"/users/{employee.id}", active=False)

    assert [entry["end"] for entry in manager.get_items("/shifts", state="flagged")] == [START_TIME]


def test_hours_count_open_and_flagged_shifts(employee, shift):
    assert_fields(
        employee.get_items("/shifts/hours", period="month")[0], openCount=1, flaggedCount=1
    )


def test_hours_are_filtered_by_department(admin, manager, employee, department):
    assert get_ids(admin.get_items("/shifts/hours", departmentId=department["id"])) == [
        employee.id,
        manager.id,
    ]


def test_break_that_arrives_after_another_phones_clock_out_keeps_its_length(
    employee, second_phone, shift
):
    clock_out(employee, shift, "16:00")

    start_break(second_phone, shift, "12:00")

    assert_fields(
        take_break(second_phone, shift, "12:00", "12:30", 30), breakMinutes=30, disputed=True
    )
