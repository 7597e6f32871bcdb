"""What the sync registry needs to know about shifts."""

from collections.abc import Collection, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, CompoundSelect, select
from sqlalchemy.orm import Session

from tickwell.access import scope
from tickwell.access.revisions import WriteContext
from tickwell.access.scope import Actor
from tickwell.access.visibility import Visibility
from tickwell.models.shifts import Shift
from tickwell.shifts.queries import IS_SHIFT_OPEN, select_shifts
from tickwell.shifts.schemas import ShiftRead, ShiftWrite
from tickwell.shifts.time_clock import apply_shift_write


def build_visibility(actor: Actor, cutoff: datetime) -> Visibility:
    is_own = Shift.user_id == actor.id
    return Visibility(
        is_held=is_own & (IS_SHIFT_OPEN | (Shift.updated_at >= cutoff)), was_held=is_own
    )


def select_audience_ids(
    org_id: ColumnElement[UUID], is_changed: ColumnElement[bool]
) -> CompoundSelect[UUID]:
    return scope.select_observer_ids(org_id, select(Shift.user_id).where(is_changed))


def read_records(session: Session, actor: Actor, shift_ids: Collection[UUID]) -> list[ShiftRead]:
    statement = select_shifts().where(Shift.id.in_(shift_ids), Shift.user_id == actor.id)
    return list(map(ShiftRead.from_record, session.scalars(statement)))


def apply_writes(context: WriteContext, writes: Sequence[ShiftWrite]) -> None:
    for write in writes:
        apply_shift_write(context, write)
