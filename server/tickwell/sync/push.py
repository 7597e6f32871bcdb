"""Applies a batch of queued writes. Each succeeds or fails whole, on its own."""

from collections.abc import Sequence
from datetime import datetime
from functools import partial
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
from tickwell.sync.applied_writes import claim_new_writes
from tickwell.sync.registry import TYPE_BY_WRITE_SCHEMA
from tickwell.sync.schemas import MalformedWrite, PushResponse, ValidWrite, Write, WriteResult
from tickwell.tasks.sync import find_late_write_ids

WRITE_ADAPTER: TypeAdapter[RecordWrite] = TypeAdapter(ValidWrite)

ErrorsByWriteId = dict[UUID, ApiError]
RecordsByWriteId = dict[UUID, Schema]


def find_schema_errors(writes: Sequence[Write]) -> ErrorsByWriteId:
    errors = {}
    for write in writes:
        if isinstance(write, MalformedWrite):
            try:
                WRITE_ADAPTER.validate_python(write.model_dump())
            except ValidationError as error:
                errors[write.write_id] = convert_validation_errors(error.errors())
    return errors


def apply_writes(context: WriteContext, writes: Sequence[RecordWrite]) -> RecordsByWriteId:
    """Apply `writes` in order, and return those of their records that need no further query."""
    records = {}
    for write_schema, group in groupby(claim_new_writes(context, writes), type):
        results = TYPE_BY_WRITE_SCHEMA[write_schema].apply_writes(context, list(group))
        # A later group can change the records of an earlier one.
        records = {(write_schema, record.id): record for record in results or []}
    return match_records(writes, records)


def match_records(
    writes: Sequence[RecordWrite], records: dict[tuple[type, UUID], Schema]
) -> RecordsByWriteId:
    return {
        write.write_id: record
        for write in writes
        if (record := records.get((type(write), write.record_id)))
    }


def apply_individually(context: WriteContext, writes: Sequence[RecordWrite]) -> ErrorsByWriteId:
    errors = {}
    for write in writes:
        try:
            with context.session.begin_nested():
                apply_writes(context, [write])
        except ApiError as error:
            errors[write.write_id] = error
    return errors


def read_written_records(
    session: Session, actor: Actor, writes: Sequence[RecordWrite]
) -> RecordsByWriteId:
    records: dict[tuple[type, UUID], Schema] = {}
    for write_schema in set(map(type, writes)):
        record_ids = {write.record_id for write in writes if type(write) is write_schema}
        for record in TYPE_BY_WRITE_SCHEMA[write_schema].read_records(session, actor, record_ids):
            records[write_schema, record.id] = record
    return match_records(writes, records)


def push_writes(
    session: Session, *, actor: Actor, writes: Sequence[Write], now: datetime
) -> PushResponse:
    errors = find_schema_errors(writes)
    valid_writes = [write for write in writes if isinstance(write, RecordWrite)]
    begin_push = partial(begin_write, session, actor, now, notifies_sender=False)
    # The whole batch is tried first, because a savepoint for each write costs several queries.
    try:
        records = apply_writes(begin_push(), valid_writes)
    except ApiError:
        session.rollback()
        errors |= apply_individually(begin_push(), valid_writes)
        records = {}
    unread_writes = [write for write in valid_writes if write.write_id not in records]
    records |= read_written_records(session, actor, unread_writes)
    late_write_ids = find_late_write_ids(session, actor, valid_writes, records)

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
