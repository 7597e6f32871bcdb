"""Applies a batch of queued writes. Each succeeds or fails whole, on its own."""

from collections.abc import Sequence
from datetime import datetime

from pydantic import ValidationError
from sqlalchemy import select
from sqlalchemy.orm import Session

from tickwell.error_handlers import convert_validation_errors
from tickwell.errors import ApiError, NotFoundError
from tickwell.organisations.revisions import advance_revision
from tickwell.scope import Actor
from tickwell.sync.models import AppliedWrite
from tickwell.sync.schemas import PushResponse, Write, WriteResult
from tickwell.tasks.queries import load_tasks
from tickwell.tasks.schemas import TaskRead
from tickwell.tasks.submission import apply_task_write
from tickwell.tasks.writes import TaskWrite


def parse_write(write: Write) -> TaskWrite:
    """Return a well-formed write, or raise the field errors of a malformed one."""
    if isinstance(write, TaskWrite):
        return write
    try:
        return TaskWrite.model_validate({"writeId": write.write_id} | (write.model_extra or {}))
    except ValidationError as error:
        raise convert_validation_errors(error.errors()) from error


def push_writes(
    session: Session, *, actor: Actor, writes: Sequence[Write], now: datetime
) -> PushResponse:
    revision = advance_revision(session, actor.org_id)
    task_ids = {write.record_id for write in writes if isinstance(write, TaskWrite)}
    tasks = load_tasks(session, actor=actor, task_ids=task_ids)
    applied_ids = set(
        session.scalars(
            select(AppliedWrite.write_id).where(
                AppliedWrite.user_id == actor.id,
                AppliedWrite.write_id.in_([write.write_id for write in writes]),
            )
        )
    )

    def apply_write(write: TaskWrite) -> None:
        if write.write_id in applied_ids:
            return
        if write.record_id not in tasks:
            raise NotFoundError("Task", write.record_id)
        task = tasks[write.record_id]
        apply_task_write(session, task, actor=actor, write=write, revision=revision, now=now)
        session.add(AppliedWrite(user_id=actor.id, write_id=write.write_id, applied_at=now))
        applied_ids.add(write.write_id)

    results = []
    for write in writes:
        try:
            apply_write(parse_write(write))
            result = WriteResult(write_id=write.write_id, status=200)
        except ApiError as error:
            result = WriteResult(write_id=write.write_id, status=error.status, error=error.body)
        task = tasks.get(write.record_id) if isinstance(write, TaskWrite) else None
        if task and task.assignee_id == actor.id:
            result.record = TaskRead.model_validate(task)
        results.append(result)
    return PushResponse(results=results)
