from datetime import UTC, date, datetime, time, timedelta
from itertools import islice, takewhile
from zoneinfo import ZoneInfo

from hypothesis import given
from hypothesis import strategies as st

from tickwell.models.recurrence import Frequency
from tickwell.recurrence.occurrences import (
    INTERVAL_BY_FREQUENCY,
    RecurrencePattern,
    compute_deadline,
    find_next_date,
    iterate_dates,
)

BERLIN = ZoneInfo("Europe/Berlin")

dates = st.dates(date(2026, 1, 1), date(2029, 1, 1))
instants = st.builds(datetime.combine, dates, st.times(), st.just(UTC))
schedules = st.builds(
    RecurrencePattern,
    freq=st.sampled_from(list(INTERVAL_BY_FREQUENCY)),
    start_date=dates,
    due_time=st.times(),
    time_zone=st.timezones(),
)


def list_deadlines(pattern, deadline_count):
    days = islice(iterate_dates(pattern), deadline_count)
    return [f"{compute_deadline(pattern, day):%m-%d %H:%M}" for day in days]


def test_monthly_on_the_31st_returns_after_shorter_months():
    pattern = RecurrencePattern(Frequency.MONTHLY, date(2027, 1, 31), time(9), ZoneInfo("UTC"))

    assert list_deadlines(pattern, 4)[1:] == ["02-28 09:00", "03-31 09:00", "04-30 09:00"]


def test_wall_clock_time_is_kept_across_a_daylight_saving_change():
    pattern = RecurrencePattern(Frequency.DAILY, date(2027, 3, 27), time(9), BERLIN)

    assert list_deadlines(pattern, 2) == ["03-27 08:00", "03-28 07:00"]


def test_time_that_daylight_saving_skips_still_has_a_deadline():
    pattern = RecurrencePattern(Frequency.DAILY, date(2027, 3, 28), time(2, 30), BERLIN)

    assert list_deadlines(pattern, 2) == ["03-28 01:30", "03-29 00:30"]


@given(dates, st.sets(st.integers(1, 7), min_size=1))
def test_daily_schedule_falls_on_exactly_its_weekdays(start_date, weekdays):
    pattern = RecurrencePattern(Frequency.DAILY, start_date, time(9), BERLIN, list(weekdays))

    assert {day.isoweekday() for day in islice(iterate_dates(pattern), 14)} == weekdays


@given(schedules, instants)
def test_next_date_is_the_first_with_a_future_deadline(pattern, now):
    next_date = find_next_date(pattern, earliest_date=pattern.start_date, now=now)

    earlier_dates = takewhile(lambda day: day < next_date, iterate_dates(pattern))
    assert compute_deadline(pattern, next_date) > now
    assert all(compute_deadline(pattern, day) <= now for day in earlier_dates)


@given(dates)
def test_monthly_date_is_the_start_day_or_the_end_of_a_shorter_month(start_date):
    pattern = RecurrencePattern(Frequency.MONTHLY, start_date, time(9), BERLIN)

    for day in islice(iterate_dates(pattern), 24):
        is_month_end = (day + timedelta(days=1)).day == 1
        assert day.day == start_date.day or (is_month_end and day.day < start_date.day)
