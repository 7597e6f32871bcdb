from datetime import date, time, timedelta
from itertools import islice
from zoneinfo import ZoneInfo

from hypothesis import given
from hypothesis import strategies as st

from tickwell.models.recurrence import RecurrencePattern
from tickwell.recurrence.slots import iterate_pattern_slots

dates = st.dates(date(2026, 1, 1), date(2029, 1, 1))


def list_slots(freq, start_date, slot_count, due_time=time(9), weekdays=()):
    pattern = RecurrencePattern(
        freq=freq,
        completion_mode="all",
        weekdays=weekdays,
        due_times=[due_time],
        start_date=start_date,
    )
    return list(
        islice(iterate_pattern_slots([pattern], ZoneInfo("Europe/Berlin"), start_date), slot_count)
    )


def format_deadlines(slots):
    return [f"{slot.due_at:%m-%d %H:%M}" for slot in slots]


def test_wall_clock_time_is_kept_across_a_daylight_saving_change():
    assert format_deadlines(list_slots("daily", date(2027, 3, 27), 2)) == [
        "03-27 08:00",
        "03-28 07:00",
    ]


def test_time_that_daylight_saving_skips_still_has_a_deadline():
    slots = list_slots("daily", date(2027, 3, 28), 2, time(2, 30))

    assert format_deadlines(slots) == ["03-28 01:30", "03-29 00:30"]


@given(dates, st.sets(st.integers(1, 7), min_size=1))
def test_daily_schedule_falls_on_exactly_its_weekdays(start_date, weekdays):
    slots = list_slots("daily", start_date, 14, weekdays=weekdays)

    assert {slot.due_at.isoweekday() for slot in slots} == weekdays


@given(dates)
def test_monthly_date_is_the_start_day_or_the_end_of_a_shorter_month(start_date):
    for slot in list_slots("monthly", start_date, 24):
        is_month_end = (slot.due_at + timedelta(days=1)).day == 1
        assert slot.due_at.day == start_date.day or (
            is_month_end and slot.due_at.day < start_date.day
        )
