from sqlalchemy.orm import Session

from tickwell.organisations.models import SyncedRecord
from tickwell.sync.models import Tombstone


def delete_synced_record(session: Session, record: SyncedRecord, *, revision: int) -> None:
    session.delete(record)
    session.add(Tombstone(org_id=record.org_id, revision=revision, record_id=record.id))
