"""Calendar arithmetic of recurrence rules. Pure functions."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from enum import StrEnum, auto
from itertools import count
from zoneinfo import ZoneInfo

from dateutil.relativedelta import relativedelta


class Frequency(StrEnum):
    NONE = auto()
    DAILY = auto()
    WEEKLY = auto()
    MONTHLY = auto()


INTERVAL_BY_FREQUENCY = {
    Frequency.DAILY: relativedelta(days=1),
    Frequency.WEEKLY: relativedelta(weeks=1),
    Frequency.MONTHLY: relativedelta(months=1),
}


@dataclass(frozen=True)
class Schedule:
    freq: Frequency
    start_date: date
    due_time: time
    time_zone: ZoneInfo
    # ISO weekdays (1 is Monday) to which a daily schedule is limited; empty means every day.
    weekdays: Sequence[int] = ()


def combine_to_utc(day: date, wall_time: time, time_zone: ZoneInfo) -> datetime:
    return datetime.combine(day, wall_time, time_zone).astimezone(UTC)


def compute_deadline(schedule: Schedule, day: date) -> datetime:
    return combine_to_utc(day, schedule.due_time, schedule.time_zone)


def compute_next_midnight(now: datetime, time_zone: ZoneInfo) -> datetime:
    return combine_to_utc(now.astimezone(time_zone).date() + timedelta(days=1), time(), time_zone)


def iterate_dates(schedule: Schedule) -> Iterator[date]:
    # Each date is an offset from start_date, so the 31st returns after a shorter month.
    for index in count():
        day = schedule.start_date + INTERVAL_BY_FREQUENCY[schedule.freq] * index
        if not schedule.weekdays or day.isoweekday() in schedule.weekdays:
            yield day


def find_next_date(schedule: Schedule, *, earliest_date: date, now: datetime) -> date:
    """Return the first occurrence from `earliest_date` whose deadline is after `now`."""
    return next(
        day
        for day in iterate_dates(schedule)
        if day >= earliest_date and compute_deadline(schedule, day) > now
    )
