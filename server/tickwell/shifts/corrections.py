"""A manager's changes to shifts. Each records who made it, why, and the previous times."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.orm import Session

from tickwell.access import scope
from tickwell.access.lookups import get_user
from tickwell.access.revisions import WriteContext, begin_write
from tickwell.access.scope import Actor
from tickwell.core.errors import (
    ApiError,
    ErrorCode,
    IdConflictError,
    InvalidFieldError,
    StaleRevisionError,
)
from tickwell.models.shifts import CorrectionAction, Shift, ShiftCorrection
from tickwell.shifts.breaks import end_running_break, override_breaks
from tickwell.shifts.overlaps import save_shift
from tickwell.shifts.queries import (
    IS_SHIFT_OPEN,
    find_shift,
    get_shift,
    select_shifts,
)
from tickwell.shifts.schemas import ShiftCreate, ShiftRead, ShiftTimes, ShiftUpdate
from tickwell.shifts.time_clock import build_shift


def require_correctable_user(session: Session, *, actor: Actor, user_id: UUID) -> None:
    if user_id not in scope.get_correctable_ids(session, actor):
        raise ApiError(
            ErrorCode.FORBIDDEN, f"Only a manager above user {user_id} can correct their shifts"
        )


def get_correctable_shift(session: Session, *, actor: Actor, shift_id: UUID) -> Shift:
    scope.require_manager(actor)
    shift = get_shift(session, actor=actor, shift_id=shift_id)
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


@contextmanager
def record_correction(
    context: WriteContext, shift: Shift, action: CorrectionAction, reason: str
) -> Iterator[None]:
    """Save the shift after the block, with its times from before and after it."""
    correction = ShiftCorrection(
        revision=context.revision,
        action=action,
        corrector_id=context.actor.id,
        reason=reason,
        at=context.now,
        previous_start=shift.start,
        previous_end=shift.end,
        previous_break_minutes=shift.break_minutes,
    )
    yield
    correction.new_start, correction.new_end = shift.start, shift.end
    correction.new_break_minutes = shift.break_minutes
    shift.corrections.append(correction)
    save_shift(context.session, shift, revision=context.revision, now=context.now)


def set_times(
    context: WriteContext, shift: Shift, action: CorrectionAction, data: ShiftTimes
) -> None:
    validate_times(data, context.now)
    with record_correction(context, shift, action, data.reason):
        if data.start != shift.start:
            shift.start_received_at = None
        if data.end != shift.end:
            shift.end_received_at = None
        shift.start, shift.end, shift.voided_at = data.start, data.end, None
        shift.needs_confirmation = shift.disputed = False
        shift.locked = data.end is not None
        if data.includes_running_break or data.break_minutes != shift.break_minutes:
            override_breaks(shift, data.break_minutes, context.now)
        end_running_break(shift)
    if shift.overlapping:
        raise InvalidFieldError(
            "start", "shift_overlap", "The shift overlaps another of the same user"
        )


def add_shift(session: Session, *, actor: Actor, data: ShiftCreate, now: datetime) -> ShiftRead:
    scope.require_manager(actor)
    context = begin_write(session, actor, now)
    user = get_user(session, actor=actor, user_id=data.user_id)
    require_correctable_user(session, actor=actor, user_id=user.id)
    shift = find_shift(session, data.id)
    if shift is None:
        shift = build_shift(shift_id=data.id, org_id=actor.org_id, user_id=user.id)
        set_times(context, shift, CorrectionAction.ADD, data)
    elif shift.user_id != user.id:
        raise IdConflictError(data.id)
    return ShiftRead.from_record(find_shift(session, data.id))


def is_repeated_correction(shift: Shift, data: ShiftUpdate) -> bool:
    return any(
        (correction.revision, correction.action, correction.reason)
        == (shift.revision, CorrectionAction.CORRECT, data.reason)
        for correction in shift.corrections
    ) and (data.start, data.end, data.break_minutes) == (
        shift.start,
        shift.end,
        shift.break_minutes,
    )


def correct_shift(
    session: Session, *, actor: Actor, shift_id: UUID, data: ShiftUpdate, now: datetime
) -> ShiftRead:
    context = begin_write(session, actor, now)
    shift = get_correctable_shift(session, actor=actor, shift_id=shift_id)
    if data.base_revision == shift.revision:
        set_times(context, shift, CorrectionAction.CORRECT, data)
    elif not is_repeated_correction(shift, data):
        raise StaleRevisionError("baseRevision", data.base_revision, shift.revision)
    return ShiftRead.from_record(find_shift(session, shift_id))


def void_shift(
    session: Session, *, actor: Actor, shift_id: UUID, reason: str, now: datetime
) -> ShiftRead:
    context = begin_write(session, actor, now)
    shift = get_correctable_shift(session, actor=actor, shift_id=shift_id)
    if shift.voided_at is None:
        with record_correction(context, shift, CorrectionAction.VOID, reason):
            shift.needs_confirmation = shift.disputed = False
            shift.voided_at, shift.locked = now, True
    return ShiftRead.from_record(find_shift(session, shift_id))


def end_deactivated_shift(context: WriteContext, user_id: UUID) -> None:
    """The shift is not locked, so an overlong one stays flagged."""
    if shift := context.session.scalar(
        select_shifts().where(Shift.user_id == user_id, IS_SHIFT_OPEN)
    ):
        with record_correction(context, shift, CorrectionAction.CORRECT, "Account deactivated"):
            shift.end = context.now
            end_running_break(shift)
