"""Keeps a user's counted shifts free of overlaps. Of two, the one stored first counts."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, or_, select
from sqlalchemy.orm import Session

from tickwell.models.shifts import Shift
from tickwell.shifts.queries import IS_COUNTED


def has_overlap(session: Session, shift: Shift) -> bool:
    is_overlapped = exists().where(
        Shift.user_id == shift.user_id,
        Shift.id != shift.id,
        IS_COUNTED,
        or_(Shift.end.is_(None), Shift.end > shift.start),
    )
    if shift.end is not None:
        is_overlapped = is_overlapped.where(Shift.start < shift.end)
    # Until its flag is set, flushing `shift` could violate the index of open shifts.
    with session.no_autoflush:
        return bool(session.scalar(select(is_overlapped)))


def clear_resolved_overlaps(
    session: Session, user_id: UUID, *, revision: int, now: datetime
) -> None:
    """A queue can deliver a clock-in before the previous clock-out, which then resolves it."""
    flagged_shifts = session.scalars(
        select(Shift)
        .where(Shift.user_id == user_id, Shift.overlapping, ~Shift.locked)
        .order_by(Shift.start)
    )
    for shift in flagged_shifts.all():
        if not has_overlap(session, shift):
            shift.overlapping = False
            shift.mark_changed(revision=revision, now=now)
            session.flush()


def save_shift(session: Session, shift: Shift, *, revision: int, now: datetime) -> None:
    shift.overlapping = shift.voided_at is None and has_overlap(session, shift)
    shift.mark_changed(revision=revision, now=now)
    session.add(shift)
    clear_resolved_overlaps(session, shift.user_id, revision=revision, now=now)
