from datetime import datetime, timedelta

from tickwell.models.shifts import Interval, Shift


def add_break(shift: Shift, start: datetime, end: datetime) -> None:
    """Count the part of a break that lies within the shift and is not yet accounted for."""
    start, end = max(start, shift.start), min(end, shift.end or end)
    if end <= start:
        return
    overlapping = [
        other for other in shift.settled_intervals if other.start < end and start < other.end
    ]
    known_duration = sum(
        (min(end, other.end) - max(start, other.start) for other in overlapping), timedelta()
    )
    shift.break_minutes += (end - start - known_duration + timedelta(seconds=30)) // timedelta(
        minutes=1
    )
    merged = Interval(
        start=min([start, *(other.start for other in overlapping)]),
        end=max([end, *(other.end for other in overlapping)]),
    )
    shift.settled_intervals = [
        *(other for other in shift.settled_intervals if other not in overlapping),
        merged,
    ]


def end_running_break(shift: Shift) -> None:
    if shift.end and shift.break_started_at:
        add_break(shift, shift.break_started_at, shift.end)
        shift.break_started_at = None


def override_breaks(shift: Shift, minute_count: int, now: datetime) -> None:
    """`minute_count` replaces every break until `now`, a running one included."""
    shift.break_minutes, shift.break_started_at = minute_count, None
    shift.settled_intervals = [Interval(start=shift.start, end=now)]
    shift.changed_at = shift.changed_at | {"breakMinutes": now, "breakStartedAt": now}
