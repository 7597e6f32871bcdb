"""Remembers which writes have taken effect, so that a replay changes nothing."""

from collections.abc import Collection, Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Select, delete, select
from sqlalchemy.orm import Session

from tickwell.access.revisions import WriteContext
from tickwell.access.scope import Actor
from tickwell.core.changes import RecordWrite
from tickwell.models.snapshots import Snapshot
from tickwell.models.sync import AppliedWrite

RETENTION_PERIOD = timedelta(days=90)


def select_snapshot_write_ids(actor: Actor, write_ids: Collection[UUID]) -> Select[UUID | None]:
    return select(Snapshot.write_id).where(
        Snapshot.author_id == actor.id, Snapshot.write_id.in_(write_ids)
    )


def list_new_writes(context: WriteContext, writes: Sequence[RecordWrite]) -> list[RecordWrite]:
    writes_by_id = {write.write_id: write for write in writes}
    recent_ids = select(AppliedWrite.write_id).where(
        AppliedWrite.user_id == context.actor.id, AppliedWrite.write_id.in_(writes_by_id)
    )
    statement = recent_ids.union_all(select_snapshot_write_ids(context.actor, writes_by_id))
    applied_ids = set(context.session.scalars(statement))
    return [write for write in writes_by_id.values() if write.write_id not in applied_ids]


def record_applied_writes(context: WriteContext, writes: Sequence[RecordWrite]) -> None:
    context.session.add_all(
        AppliedWrite(
            user_id=context.actor.id,
            write_id=write.write_id,
            applied_at=context.now,
            login_session_id=context.actor.login_session_id,
            record_id=write.record_id,
            revision=context.revision,
        )
        for write in writes
    )


def list_pushed_revisions(
    session: Session, actor: Actor, since: int
) -> set[tuple[int | None, UUID | None]]:
    """Return the revision and id of each record that the actor's login session got from a push."""
    statement = select(AppliedWrite.revision, AppliedWrite.record_id).where(
        AppliedWrite.login_session_id == actor.login_session_id, AppliedWrite.revision >= since
    )
    return {(revision, record_id) for revision, record_id in session.execute(statement)}


def delete_old_applied_writes(session: Session, now: datetime) -> None:
    """A later replay is safe: a submission is known by its snapshot, and other edits lose by time.

    A row without a revision is kept, because its submission has no snapshot.
    """
    is_old = AppliedWrite.applied_at < now - RETENTION_PERIOD
    session.execute(delete(AppliedWrite).where(is_old, AppliedWrite.revision.is_not(None)))
