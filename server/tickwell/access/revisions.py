from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import Uuid, bindparam, func, update
from sqlalchemy.orm import Session

from tickwell.access.channels import CHANGE_CHANNEL
from tickwell.access.scope import Actor
from tickwell.models.organisations import Organisation, SyncedRecord
from tickwell.models.sync import Tombstone

NOTIFICATION_PAYLOAD = func.concat(
    Organisation.id, " ", Organisation.revision, " ", bindparam("sender_id", type_=Uuid)
)
ADVANCE_STATEMENT = (
    update(Organisation)
    .where(Organisation.id == bindparam("org_id"))
    .values(revision=Organisation.revision + 1)
    .returning(Organisation.revision, func.pg_notify(CHANGE_CHANNEL, NOTIFICATION_PAYLOAD))
    .execution_options(dml_strategy="core_only")
)


@dataclass(frozen=True)
class RevisionContext:
    """A transaction that holds its organisation's lock."""

    session: Session
    org_id: UUID
    revision: int
    now: datetime


@dataclass(frozen=True)
class WriteContext(RevisionContext):
    """Such a transaction on behalf of a user."""

    actor: Actor


def advance_revision(session: Session, org_id: UUID, sender_id: UUID | None = None) -> int:
    """Increment the organisation's counter and return the revision for this transaction's rows.

    Call it before reading the rows to change. The row lock that it takes serialises the
    organisation's writes until commit, so revisions become visible in order and a pull cannot
    skip one. Keep slow work, such as password hashing, before the call.

    The same statement queues the notification that drives live updates, for every login session
    but `sender_id`.
    """
    parameters = {"org_id": org_id, "sender_id": sender_id}
    revision: int = session.execute(ADVANCE_STATEMENT, parameters).scalar_one()
    return revision


def begin_write(
    session: Session, actor: Actor, now: datetime, *, notifies_sender: bool = True
) -> WriteContext:
    sender_id = None if notifies_sender else actor.login_session_id
    revision = advance_revision(session, actor.org_id, sender_id)
    return WriteContext(session, actor.org_id, revision, now, actor)


def delete_synced_record(session: Session, record: SyncedRecord, *, revision: int) -> None:
    session.delete(record)
    session.add(Tombstone(org_id=record.org_id, revision=revision, record_id=record.id))
