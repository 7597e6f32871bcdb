"""Reads the changes since a cursor. The caller provides a REPEATABLE READ transaction."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from datetime import datetime, timedelta
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Select,
    SQLColumnExpression,
    and_,
    case,
    null,
    or_,
    select,
    union_all,
)
from sqlalchemy.orm import Session

from tickwell.access.scope import Actor
from tickwell.core import limits
from tickwell.models.organisations import Organisation
from tickwell.models.sync import Tombstone
from tickwell.organisations.service import serialise_organisation
from tickwell.sync.applied_writes import list_pushed_revisions
from tickwell.sync.cursor import Cursor, format_cursor, parse_cursor
from tickwell.sync.page_size import PageSizeCounter
from tickwell.sync.registry import RECORD_TYPES
from tickwell.sync.schemas import PullPage, PullQuery, PullResponse
from tickwell.tasks.sync import read_first_versions
from tickwell.users.queries import read_current_user

# Records are loaded in batches, because a page of large ones is full after a few.
LOAD_BATCH_SIZE = 50


class Change(NamedTuple):
    revision: int
    record_id: UUID
    # None if the phone must drop the record.
    collection: str | None


def build_cursor_condition(
    cursor: Cursor, revision: SQLColumnExpression[int], record_id: SQLColumnExpression[UUID]
) -> ColumnElement[bool]:
    return and_(
        revision >= cursor.revision, or_(revision > cursor.revision, record_id > cursor.record_id)
    )


def list_changes(session: Session, *, actor: Actor, cursor: Cursor, now: datetime) -> list[Change]:
    cutoff = now - timedelta(days=limits.SYNCED_HISTORY_DAYS)
    statements: list[Select[int, UUID, Any]] = []
    for record_type in RECORD_TYPES:
        model, visibility = record_type.model, record_type.build_visibility(actor, cutoff)
        statements.append(
            select(
                model.revision, model.id, case((visibility.is_held, record_type.collection))
            ).where(
                visibility.was_held,
                visibility.is_held | (model.revision > cursor.start_revision),
                build_cursor_condition(cursor, model.revision, model.id),
            )
        )
    if actor.is_manager:
        statements.append(
            select(Tombstone.revision, Tombstone.record_id, null()).where(
                Tombstone.org_id == actor.org_id,
                Tombstone.revision > cursor.start_revision,
                build_cursor_condition(cursor, Tombstone.revision, Tombstone.record_id),
            )
        )
    statement = union_all(*statements).order_by("revision", "id").limit(limits.MAX_PAGE_SIZE)
    return [Change(*row) for row in session.execute(statement)]


def iterate_records(
    session: Session, actor: Actor, changes: Sequence[Change]
) -> Iterator[tuple[Change, Any]]:
    """Yield each change with its record, which is None for a removal."""
    for start in range(0, len(changes), LOAD_BATCH_SIZE):
        batch = changes[start : start + LOAD_BATCH_SIZE]
        records: dict[tuple[str | None, UUID], Any] = {}
        for record_type in RECORD_TYPES:
            if ids := [
                change.record_id for change in batch if change.collection == record_type.collection
            ]:
                for record in record_type.read_records(session, actor, ids):
                    records[record_type.collection, record.id] = record
        for change in batch:
            yield change, records.get((change.collection, change.record_id))


def fill_page(
    session: Session, actor: Actor, changes: Sequence[Change], *, includes_versions: bool
) -> tuple[dict[str, list[Any]], int]:
    """Return the page's lists by field name, and how many changes they cover: at least one."""
    lists: dict[str, list[Any]] = defaultdict(list, template_versions=[], removed_ids=[])
    task_ids = [change.record_id for change in changes if change.collection == "tasks"]
    versions = read_first_versions(session, task_ids) if includes_versions and task_ids else {}
    size_counter = PageSizeCounter()
    for index, (change, record) in enumerate(iterate_records(session, actor, changes)):
        if change.collection is None:
            lists["removed_ids"].append(change.record_id)
            continue
        new_versions = [versions[record.id]] if record.id in versions else []
        if not size_counter.add_records([record, *new_versions]) and index > 0:
            return lists, index
        lists[change.collection].append(record)
        lists["template_versions"] += new_versions
    return lists, len(changes)


def pull_changes(session: Session, *, actor: Actor, query: PullQuery, now: datetime) -> PullPage:
    organisation = session.get_one(Organisation, actor.org_id)
    cursor, end_cursor = parse_cursor(query.since), Cursor(organisation.revision)
    # A cursor ahead of the counter dates from before a restore.
    from_start = not 0 < max(cursor.revision, cursor.start_revision) <= organisation.revision
    if from_start:
        cursor = Cursor(0, start_revision=organisation.revision)
    omits_held = query.omit_held and cursor.start_revision == 0

    changes = (
        [] if cursor == end_cursor else list_changes(session, actor=actor, cursor=cursor, now=now)
    )
    last_change = changes[-1] if len(changes) == limits.MAX_PAGE_SIZE else None
    if omits_held and changes:
        pushed = list_pushed_revisions(session, actor, cursor.revision)
        changes = [
            change
            for change in changes
            if change.collection is None or (change.revision, change.record_id) not in pushed
        ]
    lists, change_count = fill_page(session, actor, changes, includes_versions=not omits_held)
    if change_count < len(changes):
        last_change = changes[change_count - 1]
    if last_change:
        end_cursor = Cursor(last_change.revision, last_change.record_id, cursor.start_revision)

    return PullResponse(
        cursor=format_cursor(end_cursor),
        from_start=from_start,
        has_more=last_change is not None,
        server_time=now,
        user=read_current_user(session, actor.id),
        organisation=serialise_organisation(organisation, now),
        **lists,
    )
