"""A manager's changes to shifts. Each records who made it, why, and the previous times."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.orm import Session

from tickwell.access import scope
from tickwell.access.lookups import get_user
from tickwell.access.revisions import advance_revision
from tickwell.access.scope import Actor
from tickwell.core.errors import (
    ApiError,
    ErrorCode,
    IdConflictError,
    InvalidFieldError,
    NotFoundError,
    StaleRevisionError,
)
from tickwell.models.shifts import CorrectionAction, Shift, ShiftCorrection
from tickwell.shifts.overlaps import save_shift
from tickwell.shifts.queries import build_shift_scope_condition, find_shift, select_shifts
from tickwell.shifts.schemas import ShiftCreate, ShiftRead, ShiftTimes, ShiftUpdate
from tickwell.shifts.time_clock import build_shift


def require_correctable_user(session: Session, *, actor: Actor, user_id: UUID) -> None:
    if not scope.can_review(session, actor, user_id):
        raise ApiError(
            ErrorCode.FORBIDDEN, f"Only a manager above user {user_id} can correct their shifts"
        )


def get_correctable_shift(session: Session, *, actor: Actor, shift_id: UUID) -> Shift:
    scope.require_manager(actor)
    shift = session.scalar(
        select_shifts().where(Shift.id == shift_id, build_shift_scope_condition(actor))
    )
    if shift is None:
        raise NotFoundError("Shift", shift_id)
    require_correctable_user(session, actor=actor, user_id=shift.user_id)
    return shift


def validate_times(data: ShiftTimes, now: datetime) -> None:
    end = data.end or now
    for path, instant in (("start", data.start), ("end", end)):
        if instant > now:
            raise InvalidFieldError(path, "in_future", f"{path} {instant} is in the future")
    if end <= data.start:
        raise InvalidFieldError(
            "end", "end_before_start", f"end {end} is not after start {data.start}"
        )
    if timedelta(minutes=data.break_minutes) > end - data.start:
        raise InvalidFieldError(
            "breakMinutes", "break_too_long", "breakMinutes exceeds the shift's duration"
        )


def record_correction(
    shift: Shift,
    action: CorrectionAction,
    *,
    actor: Actor,
    reason: str,
    revision: int,
    now: datetime,
) -> None:
    shift.needs_confirmation = False
    shift.corrections.append(
        ShiftCorrection(
            revision=revision,
            action=action,
            corrector_id=actor.id,
            reason=reason,
            at=now,
            previous_start=shift.start,
            previous_end=shift.end,
            previous_break_minutes=shift.break_minutes,
        )
    )


def set_times(
    session: Session, shift: Shift, *, data: ShiftTimes, revision: int, now: datetime
) -> None:
    validate_times(data, now)
    if data.break_minutes != shift.break_minutes:
        shift.changed_at = shift.changed_at | {"breakMinutes": now}
    if data.start != shift.start:
        shift.start_received_at = None
    if data.end != shift.end:
        shift.end_received_at = None
    shift.start, shift.end, shift.break_minutes = data.start, data.end, data.break_minutes
    shift.voided_at = None
    shift.locked = data.end is not None
    if shift.locked:
        shift.break_started_at = None
    save_shift(session, shift, revision=revision, now=now)
    if shift.overlapping:
        raise InvalidFieldError(
            "start", "shift_overlap", "The shift overlaps another of the same user"
        )


def add_shift(session: Session, *, actor: Actor, data: ShiftCreate, now: datetime) -> ShiftRead:
    scope.require_manager(actor)
    revision = advance_revision(session, actor.org_id)
    user = get_user(session, actor=actor, user_id=data.user_id)
    require_correctable_user(session, actor=actor, user_id=user.id)
    shift = find_shift(session, data.id)
    if shift is None:
        shift = build_shift(shift_id=data.id, org_id=actor.org_id, user_id=user.id)
        record_correction(
            shift, CorrectionAction.ADD, actor=actor, reason=data.reason, revision=revision, now=now
        )
        set_times(session, shift, data=data, revision=revision, now=now)
    elif shift.user_id != user.id:
        raise IdConflictError(data.id)
    return ShiftRead.model_validate(find_shift(session, data.id))


def correct_shift(
    session: Session, *, actor: Actor, shift_id: UUID, data: ShiftUpdate, now: datetime
) -> ShiftRead:
    revision = advance_revision(session, actor.org_id)
    shift = get_correctable_shift(session, actor=actor, shift_id=shift_id)
    if data.base_revision != shift.revision:
        if (data.start, data.end, data.break_minutes) == (
            shift.start,
            shift.end,
            shift.break_minutes,
        ):
            return ShiftRead.model_validate(shift)
        raise StaleRevisionError("baseRevision", data.base_revision, shift.revision)
    record_correction(
        shift, CorrectionAction.CORRECT, actor=actor, reason=data.reason, revision=revision, now=now
    )
    set_times(session, shift, data=data, revision=revision, now=now)
    return ShiftRead.model_validate(find_shift(session, shift_id))


def void_shift(
    session: Session, *, actor: Actor, shift_id: UUID, reason: str, now: datetime
) -> ShiftRead:
    revision = advance_revision(session, actor.org_id)
    shift = get_correctable_shift(session, actor=actor, shift_id=shift_id)
    if shift.voided_at is None:
        record_correction(
            shift, CorrectionAction.VOID, actor=actor, reason=reason, revision=revision, now=now
        )
        shift.voided_at = now
        shift.locked = True
        save_shift(session, shift, revision=revision, now=now)
    return ShiftRead.model_validate(find_shift(session, shift_id))
