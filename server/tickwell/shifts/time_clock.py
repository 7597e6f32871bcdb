"""Applies a user's own clock-in, breaks and clock-out."""

from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from tickwell.access.revisions import WriteContext
from tickwell.core.changes import resolve_changes
from tickwell.core.database import assign_attributes
from tickwell.core.errors import ApiError, ErrorCode, InvalidFieldError, NotFoundError
from tickwell.models.shifts import Shift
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
        changed_at={},
        locked=False,
        corrections=[],
    )


def end_open_break(shift: Shift) -> None:
    if shift.end and shift.break_started_at:
        shift.break_minutes += max(
            0, round((shift.end - shift.break_started_at) / timedelta(minutes=1))
        )
        shift.break_started_at = None


def record_receipt(shift: Shift, values: dict[str, Any], now: datetime) -> None:
    for name in ("start", "end"):
        if reported_at := values.get(name):
            setattr(shift, f"{name}_received_at", now)
            if now - reported_at > MAX_UNCONFIRMED_DELAY:
                shift.needs_confirmation = True


def apply_shift_write(context: WriteContext, write: ShiftWrite) -> None:
    session, actor, now = context.session, context.actor, context.now
    shift = find_shift(session, write.record_id) or build_shift(
        shift_id=write.record_id, org_id=actor.org_id, user_id=actor.id
    )
    if shift.user_id != actor.id:
        raise NotFoundError("Shift", shift.id)
    if shift.locked:
        raise ApiError(ErrorCode.SHIFT_CORRECTED, f"A manager has corrected shift {shift.id}")
    if shift.end:
        raise ApiError(ErrorCode.SHIFT_CLOSED, f"Shift {shift.id} has already ended")

    values, timestamps = resolve_changes(shift.changed_at, write.changes, now)
    values |= {
        name: min(value, now) for name, value in values.items() if isinstance(value, datetime)
    }
    # Only a recorded correction changes a stored start or end.
    if shift.start:
        values.pop("start", None)
    # A second phone that has not seen a break would otherwise erase it.
    values["break_minutes"] = max(values.get("break_minutes", 0), shift.break_minutes)
    start, end = values.get("start", shift.start), values.get("end", shift.end)
    if start is None:
        raise InvalidFieldError("start", "required", "A shift needs a start")
    if end is not None and end < start:
        raise InvalidFieldError("end", "end_before_start", f"end {end} is before start {start}")

    assign_attributes(shift, values | {"changed_at": timestamps})
    record_receipt(shift, values, now)
    end_open_break(shift)
    save_shift(session, shift, revision=context.revision, now=now)
