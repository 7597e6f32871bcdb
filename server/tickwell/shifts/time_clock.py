"""Applies a user's own clock-in, breaks and clock-out."""

from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from tickwell.access.revisions import WriteContext
from tickwell.core.changes import resolve_changes
from tickwell.core.errors import ApiError, ErrorCode, InvalidFieldError, NotFoundError
from tickwell.models.shifts import PhoneReport, Shift
from tickwell.shifts.breaks import add_break, end_running_break
from tickwell.shifts.overlaps import save_shift
from tickwell.shifts.queries import find_shift
from tickwell.shifts.schemas import ShiftWrite

MAX_UNCONFIRMED_DELAY = timedelta(hours=24)


def build_shift(*, shift_id: UUID, org_id: UUID, user_id: UUID) -> Shift:
    return Shift(
        id=shift_id,
        org_id=org_id,
        user_id=user_id,
        break_minutes=0,
        settled_intervals=[],
        phone_reports=[],
        changed_at={},
        locked=False,
        corrections=[],
    )


def record_receipt(shift: Shift, values: dict[str, Any], now: datetime) -> None:
    for name in ("start", "end"):
        reported_at = values.get(name)
        if reported_at and reported_at == getattr(shift, name):
            setattr(shift, f"{name}_received_at", now)
            if now - reported_at > MAX_UNCONFIRMED_DELAY:
                shift.needs_confirmation = True


def apply_end(shift: Shift, report: PhoneReport, end: datetime) -> None:
    """Of two phones' clock-outs, the earlier counts until a manager decides."""
    if end < shift.start:
        raise InvalidFieldError(
            "end", "end_before_start", f"end {end} is before start {shift.start}"
        )
    if shift.end and abs(shift.end - end) >= timedelta(minutes=1):
        shift.disputed = True
    shift.end, report.end = min(shift.end or end, end), end


def apply_breaks(shift: Shift, report: PhoneReport, write: ShiftWrite, total: int | None) -> None:
    """A phone's `total` counts by itself only if the write does not say when the breaks were."""
    for interval in write.breaks:
        add_break(shift, interval.start, interval.end)
    if not total:
        return
    other_totals = {shift.break_minutes}
    if not write.breaks:
        other_totals = {other.break_minutes or total for other in shift.phone_reports}
        shift.break_minutes = max(shift.break_minutes, total)
    if other_totals - {total}:
        shift.disputed = True
    report.break_minutes = total


def extract_report(shift: Shift, login_session_id: UUID | None) -> PhoneReport:
    """Remove the login session's report from the shift, and return a copy of it or a new one."""
    reports = {report.login_session_id: report for report in shift.phone_reports}
    own_report = reports.pop(login_session_id, PhoneReport(login_session_id=login_session_id))
    shift.phone_reports = list(reports.values())
    return own_report.model_copy()


def apply_shift_write(context: WriteContext, write: ShiftWrite) -> None:
    session, actor, now = context.session, context.actor, context.now
    shift = find_shift(session, write.record_id) or build_shift(
        shift_id=write.record_id, org_id=actor.org_id, user_id=actor.id
    )
    if shift.user_id != actor.id:
        raise NotFoundError("Shift", shift.id)
    if shift.locked:
        raise ApiError(ErrorCode.SHIFT_CORRECTED, f"A manager has corrected shift {shift.id}")
    report = extract_report(shift, actor.login_session_id)
    if shift.end and report.end:
        raise ApiError(
            ErrorCode.SHIFT_CLOSED, f"This login session has already ended shift {shift.id}"
        )

    values, timestamps = resolve_changes(shift.changed_at, write.changes, now)
    # Every clock-out is reported, even one that is older than another phone's.
    values["end"] = next((change.end for change in write.changes if change.end), None)
    values |= {
        name: min(value, now) for name, value in values.items() if isinstance(value, datetime)
    }
    # Only a recorded correction changes a stored start.
    if shift.start:
        values.pop("start", None)
    elif values.get("start"):
        shift.start = values["start"]
    else:
        raise InvalidFieldError("start", "required", "A shift needs a start")
    if values.get("end"):
        apply_end(shift, report, values["end"])
    apply_breaks(shift, report, write, values.get("break_minutes"))
    if shift.end and not values["end"]:
        # This phone has not seen the clock-out. A break that it starts counts once it has ended.
        shift.disputed |= "break_started_at" in values or bool(values.get("break_minutes"))
    else:
        shift.break_started_at = values.get("break_started_at", shift.break_started_at)
    shift.phone_reports = [*shift.phone_reports, report]
    shift.changed_at = timestamps
    record_receipt(shift, values, now)
    end_running_break(shift)
    save_shift(session, shift, revision=context.revision, now=now)
