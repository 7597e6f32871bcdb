"""Reads the changes since a cursor. The caller provides a REPEATABLE READ transaction."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import Select, case, null, select, union_all
from sqlalchemy.orm import Session

from tickwell.access.scope import Actor
from tickwell.core import limits
from tickwell.models.organisations import Organisation
from tickwell.models.sync import Tombstone
from tickwell.organisations.schemas import OrganisationRead
from tickwell.sync.registry import RECORD_TYPES
from tickwell.sync.schemas import PullPage, PullResponse
from tickwell.tasks.sync import read_template_versions
from tickwell.users.queries import read_current_user


class Change(NamedTuple):
    revision: int
    record_id: UUID
    # None if the phone must drop the record.
    collection: str | None


def list_changes(session: Session, *, actor: Actor, since: int, now: datetime) -> list[Change]:
    """List one page of changes. It ends on a whole revision."""
    cutoff = now - timedelta(days=limits.SYNCED_HISTORY_DAYS)
    statements: list[Select[int, UUID, Any]] = []
    for record_type in RECORD_TYPES:
        model, visibility = record_type.model, record_type.build_visibility(actor, cutoff)
        statements.append(
            select(
                model.revision, model.id, case((visibility.is_held, record_type.collection))
            ).where(visibility.was_held if since else visibility.is_held, model.revision > since)
        )
    if actor.is_manager:
        statements.append(
            select(Tombstone.revision, Tombstone.record_id, null()).where(
                Tombstone.org_id == actor.org_id, Tombstone.revision > since
            )
        )
    page = union_all(*statements).order_by("revision").fetch(limits.MAX_PAGE_SIZE, with_ties=True)
    return [Change(*row) for row in session.execute(page)]


def read_changed_records(
    session: Session, actor: Actor, changes: Sequence[Change]
) -> dict[str, Sequence[Any]]:
    """Map each collection that has changes to its records."""
    records = {}
    for record_type in RECORD_TYPES:
        if ids := [
            change.record_id for change in changes if change.collection == record_type.collection
        ]:
            records[record_type.collection] = record_type.read_records(session, actor, ids)
    return records


def pull_changes(session: Session, *, actor: Actor, since: int, now: datetime) -> PullPage:
    organisation = session.get_one(Organisation, actor.org_id)
    changes = (
        list_changes(session, actor=actor, since=since, now=now)
        if since < organisation.revision
        else []
    )
    until = changes[-1].revision if len(changes) >= limits.MAX_PAGE_SIZE else organisation.revision
    records = read_changed_records(session, actor, changes)
    return PullResponse(
        cursor=str(until),
        has_more=until < organisation.revision,
        server_time=now,
        user=read_current_user(session, actor.id),
        organisation=OrganisationRead.model_validate(organisation),
        template_versions=read_template_versions(session, records.get("tasks", [])),
        removed_ids=[change.record_id for change in changes if change.collection is None],
        **records,
    )
