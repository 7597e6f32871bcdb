"""Remembers which writes have taken effect, so that a replay changes nothing."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from functools import cache
from uuid import UUID

from sqlalchemy import ARRAY, Executable, Uuid, bindparam, delete, exists, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tickwell.access.revisions import WriteContext
from tickwell.access.scope import Actor
from tickwell.core.changes import RecordWrite
from tickwell.models.snapshots import Snapshot
from tickwell.models.sync import AppliedWrite

RETENTION_PERIOD = timedelta(days=90)


@cache
def build_claim_statement() -> Executable:
    user_id = bindparam("user_id", type_=Uuid)
    id_arrays = (bindparam(name, type_=ARRAY(Uuid)) for name in ("write_ids", "record_ids"))
    writes = func.unnest(*id_arrays).table_valued("write_id", "record_id").render_derived()
    names = ("applied_at", "login_session_id", "revision")
    rows = select(
        writes,
        user_id,
        *(bindparam(name, type_=getattr(AppliedWrite, name).type) for name in names),
    ).where(~exists().where(Snapshot.author_id == user_id, Snapshot.write_id == writes.c.write_id))
    return (
        insert(AppliedWrite)
        .from_select(("write_id", "record_id", "user_id", *names), rows)
        .on_conflict_do_nothing()
        .returning(AppliedWrite.write_id)
    )


def claim_new_writes(context: WriteContext, writes: Sequence[RecordWrite]) -> list[RecordWrite]:
    """Record the writes that have not yet taken effect, and return them."""
    writes_by_id = {write.write_id: write for write in writes}
    parameters = {
        "write_ids": list(writes_by_id),
        "record_ids": [write.record_id for write in writes_by_id.values()],
        "user_id": context.actor.id,
        "applied_at": context.now,
        "login_session_id": context.actor.login_session_id,
        "revision": context.revision,
    }
    new_ids = set(context.session.connection().scalars(build_claim_statement(), parameters))
    return [write for write in writes_by_id.values() if write.write_id in new_ids]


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
