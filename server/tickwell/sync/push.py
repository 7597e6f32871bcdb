"""Applies a batch of queued writes. Each succeeds or fails whole, on its own."""

from collections.abc import Sequence
from datetime import datetime
from itertools import groupby
from uuid import UUID

from pydantic import TypeAdapter, ValidationError
from sqlalchemy.orm import Session

from tickwell.access.revisions import WriteContext, begin_write
from tickwell.access.scope import Actor
from tickwell.core.changes import RecordWrite
from tickwell.core.error_handlers import convert_validation_errors
from tickwell.core.errors import ApiError
from tickwell.core.schemas import Schema
from tickwell.models.snapshots import LATE_KINDS, Snapshot
from tickwell.sync.applied_writes import (
    list_new_writes,
    record_applied_writes,
    select_snapshot_write_ids,
)
from tickwell.sync.registry import TYPE_BY_WRITE_SCHEMA
from tickwell.sync.schemas import MalformedWrite, PushResponse, ValidWrite, Write, WriteResult

WRITE_ADAPTER: TypeAdapter[RecordWrite] = TypeAdapter(ValidWrite)

ErrorsByWriteId = dict[UUID, ApiError]


def find_schema_errors(writes: Sequence[Write]) -> ErrorsByWriteId:
    errors = {}
    for write in writes:
        if isinstance(write, MalformedWrite):
            try:
                WRITE_ADAPTER.validate_python(write.model_dump())
            except ValidationError as error:
                errors[write.write_id] = convert_validation_errors(error.errors())
    return errors


def apply_atomically(context: WriteContext, writes: Sequence[RecordWrite]) -> ApiError | None:
    """Apply `writes` in order under one savepoint. If one fails, undo all and return its error."""
    try:
        with context.session.begin_nested():
            for write_schema, same_type_writes in groupby(writes, type):
                TYPE_BY_WRITE_SCHEMA[write_schema].apply_writes(context, list(same_type_writes))
            record_applied_writes(context, writes)
    except ApiError as error:
        return error
    return None


def apply_batch(context: WriteContext, writes: Sequence[RecordWrite]) -> ErrorsByWriteId:
    """Try the whole batch first, because a savepoint for each write costs several queries."""
    if apply_atomically(context, writes) is None:
        return {}
    return {
        write.write_id: error for write in writes if (error := apply_atomically(context, [write]))
    }


def read_written_records(
    context: WriteContext, writes: Sequence[RecordWrite]
) -> dict[UUID, Schema | None]:
    """Map each write's id to the current state of its record."""
    records_by_write_id = {}
    for write_schema in set(map(type, writes)):
        record_ids = {
            write.write_id: write.record_id for write in writes if type(write) is write_schema
        }
        records = TYPE_BY_WRITE_SCHEMA[write_schema].read_records(
            context.session, context.actor, set(record_ids.values())
        )
        records_by_id = {record.id: record for record in records}
        for write_id, record_id in record_ids.items():
            records_by_write_id[write_id] = records_by_id.get(record_id)
    return records_by_write_id


def push_writes(
    session: Session, *, actor: Actor, writes: Sequence[Write], now: datetime
) -> PushResponse:
    errors = find_schema_errors(writes)
    valid_writes = [write for write in writes if isinstance(write, RecordWrite)]
    context = begin_write(session, actor, now, notifies_sender=False)
    errors |= apply_batch(context, list_new_writes(context, valid_writes))
    records = read_written_records(context, valid_writes)

    snapshot_write_ids = select_snapshot_write_ids(actor, records)
    late_write_ids = set(session.scalars(snapshot_write_ids.where(Snapshot.kind.in_(LATE_KINDS))))

    def build_result(write_id: UUID) -> WriteResult:
        error = errors.get(write_id)
        return WriteResult(
            write_id=write_id,
            status=error.status if error else 200,
            error=error.body if error else None,
            record=records.get(write_id),
            is_history_only=write_id in late_write_ids,
        )

    return PushResponse(results=[build_result(write.write_id) for write in writes])
