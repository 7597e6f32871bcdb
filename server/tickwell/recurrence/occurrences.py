"""Calendar arithmetic of recurrence rules. Pure functions."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from itertools import count
from zoneinfo import ZoneInfo

from dateutil.relativedelta import relativedelta

from tickwell.core.calendar import combine_to_utc
from tickwell.models.recurrence import Frequency, RecurrenceRule

INTERVAL_BY_FREQUENCY = {
    Frequency.DAILY: relativedelta(days=1),
    Frequency.WEEKLY: relativedelta(weeks=1),
    Frequency.MONTHLY: relativedelta(months=1),
}


@dataclass(frozen=True)
class RecurrencePattern:
    freq: Frequency
    start_date: date
    due_time: time
    time_zone: ZoneInfo
    # ISO weekdays (1 is Monday) to which a daily pattern is limited; empty means every day.
    weekdays: Sequence[int] = ()


def get_pattern(rule: RecurrenceRule) -> RecurrencePattern:
    time_zone = ZoneInfo(rule.organisation.time_zone)
    return RecurrencePattern(rule.freq, rule.start_date, rule.due_time, time_zone, rule.weekdays)


def compute_deadline(pattern: RecurrencePattern, day: date) -> datetime:
    return combine_to_utc(day, pattern.due_time, pattern.time_zone)


def compute_next_midnight(now: datetime, time_zone: ZoneInfo) -> datetime:
    return combine_to_utc(now.astimezone(time_zone).date() + timedelta(days=1), time(), time_zone)


def iterate_dates(pattern: RecurrencePattern) -> Iterator[date]:
    # Each date is an offset from start_date, so the 31st returns after a shorter month.
    for index in count():
        day = pattern.start_date + INTERVAL_BY_FREQUENCY[pattern.freq] * index
        if not pattern.weekdays or day.isoweekday() in pattern.weekdays:
            yield day


def find_next_date(pattern: RecurrencePattern, *, earliest_date: date, now: datetime) -> date:
    """Return the first occurrence from `earliest_date` whose deadline is after `now`."""
    return next(
        day
        for day in iterate_dates(pattern)
        if day >= earliest_date and compute_deadline(pattern, day) > now
    )
