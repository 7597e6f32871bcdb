"""Calendar arithmetic of recurrence rules. Pure functions."""

from collections.abc import Iterator, Sequence
from datetime import date, datetime, timedelta
from itertools import pairwise
from typing import NamedTuple
from zoneinfo import ZoneInfo

from dateutil.relativedelta import relativedelta

from tickwell.core.calendar import Period, PeriodUnit, combine_to_utc, find_first_date
from tickwell.models.recurrence import CompletionMode, Frequency, RecurrencePattern, RecurrenceRule

UNIT_BY_FREQUENCY = {
    Frequency.DAILY: PeriodUnit.DAY,
    Frequency.WEEKLY: PeriodUnit.WEEK,
    Frequency.MONTHLY: PeriodUnit.MONTH,
}
DAILY_LEAD_TIME = timedelta(hours=4)
INTRADAY_LEAD_TIME = timedelta(hours=2)


class Slot(NamedTuple):
    """One deadline of an assignment, with its window."""

    occurrence_date: date
    time_index: int
    freq: Frequency
    completion_mode: CompletionMode
    due_at: datetime
    opens_at: datetime | None = None
    closes_at: datetime | None = None


def get_due_date(pattern: RecurrencePattern, occurrence_date: date) -> date:
    match pattern.freq:
        case Frequency.WEEKLY:
            return occurrence_date + timedelta(days=pattern.start_date.weekday())
        case Frequency.MONTHLY:
            return occurrence_date + relativedelta(day=pattern.start_date.day)
        case _:
            return occurrence_date


def is_scheduled_weekday(pattern: RecurrencePattern, day: date) -> bool:
    return not pattern.weekdays or day.isoweekday() in pattern.weekdays


def compute_deadline(pattern: RecurrencePattern, period: Period, time_index: int) -> datetime:
    day = get_due_date(pattern, period.first_date)
    return combine_to_utc(day, pattern.due_times[time_index], period.time_zone)


def compute_default_opening(
    pattern: RecurrencePattern, period: Period, time_index: int
) -> datetime:
    if pattern.freq is not Frequency.DAILY:
        return compute_deadline(pattern, period.shift_by(-1), 0)
    due_at = compute_deadline(pattern, period, time_index)
    if len(pattern.due_times) == 1:
        return min(period.start, due_at - DAILY_LEAD_TIME)
    previous_period = period if time_index else period.shift_by(-1)
    if not is_scheduled_weekday(pattern, previous_period.first_date):
        return due_at - INTRADAY_LEAD_TIME
    return max(
        due_at - INTRADAY_LEAD_TIME, compute_deadline(pattern, previous_period, time_index - 1)
    )


def iterate_pattern_slots(
    patterns: Sequence[RecurrencePattern], time_zone: ZoneInfo, today: date
) -> Iterator[Slot]:
    """Yield the slots from the day, week or month of `today` on, without their closing times."""
    previous_end_date = date.min
    for pattern in patterns:
        unit, start_date = (
            UNIT_BY_FREQUENCY[pattern.freq],
            max(previous_end_date, pattern.start_date),
        )
        period = Period(unit, find_first_date(unit, max(today, start_date)), time_zone)
        while (day := get_due_date(pattern, period.first_date)) < pattern.end_date:
            if day >= start_date and is_scheduled_weekday(pattern, day):
                for index in range(len(pattern.due_times)):
                    yield Slot(
                        period.first_date,
                        index,
                        pattern.freq,
                        pattern.completion_mode,
                        due_at=compute_deadline(pattern, period, index),
                        opens_at=compute_default_opening(pattern, period, index),
                    )
            period = period.shift_by(1)
        previous_end_date = pattern.end_date


def override_window(slot: Slot, opens_before_min: int | None, closes_after_min: int | None) -> Slot:
    if opens_before_min is not None:
        slot = slot._replace(opens_at=slot.due_at - timedelta(minutes=opens_before_min))
    if closes_after_min is not None:
        slot = slot._replace(closes_at=slot.due_at + timedelta(minutes=closes_after_min))
    return slot


def get_rule_time_zone(rule: RecurrenceRule) -> ZoneInfo:
    return ZoneInfo(rule.organisation.time_zone)


def get_local_date(rule: RecurrenceRule, instant: datetime) -> date:
    return instant.astimezone(get_rule_time_zone(rule)).date()


def iterate_slots(rule: RecurrenceRule, now: datetime) -> Iterator[Slot]:
    """Yield the rule's slots from the current day, week or month on, without end."""
    patterns = [*rule.earlier_patterns, RecurrencePattern.from_record(rule)]
    slots = iterate_pattern_slots(patterns, get_rule_time_zone(rule), get_local_date(rule, now))
    for slot, next_slot in pairwise(slots):
        default_slot = slot._replace(
            opens_at=None if slot.due_at == rule.first_due_at else slot.opens_at,
            # A time that daylight saving skips can fall after the next one.
            closes_at=max(slot.due_at, next_slot.due_at),
        )
        yield override_window(default_slot, rule.opens_before_min, rule.closes_after_min)


def find_next_deadline(rule: RecurrenceRule, now: datetime) -> datetime:
    return next(slot.due_at for slot in iterate_slots(rule, now) if slot.due_at > now)


def find_next_date(rule: RecurrenceRule, now: datetime) -> date:
    """Return the date of the next deadline that follows the rule's latest settings."""
    effective_date = rule.earlier_patterns[-1].end_date if rule.earlier_patterns else date.min
    dates = (
        get_local_date(rule, slot.due_at) for slot in iterate_slots(rule, now) if slot.due_at > now
    )
    return next(day for day in dates if day >= effective_date)
