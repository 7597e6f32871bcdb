"""Applies a batch of queued writes. Each succeeds or fails whole, on its own."""

from collections.abc import Sequence
from datetime import datetime

from pydantic import TypeAdapter, ValidationError
from sqlalchemy import select
from sqlalchemy.orm import Session

from tickwell.error_handlers import convert_validation_errors
from tickwell.errors import ApiError
from tickwell.organisations.revisions import advance_revision
from tickwell.scope import Actor
from tickwell.shifts.queries import find_own_shift
from tickwell.shifts.schemas import ShiftWrite
from tickwell.shifts.time_clock import apply_shift_write
from tickwell.sync.models import AppliedWrite
from tickwell.sync.schemas import (
    MalformedWrite,
    PushResponse,
    RecordRead,
    ValidWrite,
    Write,
    WriteResult,
)
from tickwell.tasks.write_batch import TaskWriteBatch
from tickwell.tasks.writes import TaskWrite
from tickwell.tech_requests.queries import find_request
from tickwell.tech_requests.schemas import TechRequestWrite
from tickwell.tech_requests.service import apply_request_changes

WRITE_ADAPTER: TypeAdapter[ValidWrite] = TypeAdapter(ValidWrite)


def parse_write(write: Write) -> ValidWrite:
    """Return a well-formed write, or raise the field errors of a malformed one."""
    if not isinstance(write, MalformedWrite):
        return write
    try:
        return WRITE_ADAPTER.validate_python(
            {"writeId": write.write_id} | (write.model_extra or {})
        )
    except ValidationError as error:
        raise convert_validation_errors(error.errors()) from error


def apply_write(
    session: Session,
    write: ValidWrite,
    *,
    actor: Actor,
    task_batch: TaskWriteBatch,
    revision: int,
    now: datetime,
) -> None:
    match write:
        case TaskWrite():
            task_batch.apply_write(write, revision=revision, now=now)
        case ShiftWrite():
            apply_shift_write(session, actor=actor, write=write, revision=revision, now=now)
        case TechRequestWrite(record_id=request_id, changes=changes):
            apply_request_changes(
                session,
                actor=actor,
                request_id=request_id,
                changes=changes,
                revision=revision,
                now=now,
            )


def find_record(
    session: Session, write: Write, *, actor: Actor, task_batch: TaskWriteBatch
) -> RecordRead | None:
    match write:
        case TaskWrite():
            return task_batch.find_record(write.record_id)
        case ShiftWrite():
            return find_own_shift(session, actor=actor, shift_id=write.record_id)
        case TechRequestWrite():
            return find_request(session, actor=actor, request_id=write.record_id)
    return None


def push_writes(
    session: Session, *, actor: Actor, writes: Sequence[Write], now: datetime
) -> PushResponse:
    revision = advance_revision(session, actor.org_id)
    task_batch = TaskWriteBatch(
        session, actor, [write for write in writes if isinstance(write, TaskWrite)]
    )
    applied_ids = set(
        session.scalars(
            select(AppliedWrite.write_id).where(
                AppliedWrite.user_id == actor.id,
                AppliedWrite.write_id.in_([write.write_id for write in writes]),
            )
        )
    )
    results = []
    for write in writes:
        result = WriteResult(write_id=write.write_id, status=200)
        if write.write_id not in applied_ids:
            try:
                apply_write(
                    session,
                    parse_write(write),
                    actor=actor,
                    task_batch=task_batch,
                    revision=revision,
                    now=now,
                )
            except ApiError as error:
                result.status, result.error = error.status, error.body
            else:
                session.add(AppliedWrite(user_id=actor.id, write_id=write.write_id, applied_at=now))
                applied_ids.add(write.write_id)
        result.record = find_record(session, write, actor=actor, task_batch=task_batch)
        results.append(result)
    return PushResponse(results=results)
