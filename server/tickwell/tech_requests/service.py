from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tickwell.access.revisions import WriteContext, begin_write
from tickwell.access.scope import Actor
from tickwell.access.task_scope import build_task_read_condition
from tickwell.core.changes import resolve_changes, resolve_photo_changes
from tickwell.core.database import assign_attributes
from tickwell.core.errors import (
    ApiError,
    ErrorCode,
    IdConflictError,
    InvalidFieldError,
    NotFoundError,
)
from tickwell.forms.conflicts import Author, Conflict, add_conflict, is_same_session
from tickwell.models.tasks import Task
from tickwell.models.tech_requests import CLOSED_STATUSES, TechRequest
from tickwell.models.users import User
from tickwell.tech_requests.permissions import can_set_field
from tickwell.tech_requests.queries import read_tech_request
from tickwell.tech_requests.schemas import (
    TechRequestChange,
    TechRequestCreate,
    TechRequestFields,
    TechRequestRead,
    TechRequestUpdate,
)


def validate_edits(context: WriteContext, request: TechRequest, edits: dict[str, Any]) -> None:
    session, actor = context.session, context.actor
    for name, value in edits.items():
        if not can_set_field(actor, request, name, value):
            message = f"The caller cannot set {name} of request {request.id} to {value}"
            raise ApiError(ErrorCode.FORBIDDEN, message)
    if task_id := edits.get("task_id"):
        is_readable = (Task.id == task_id) & build_task_read_condition(actor)
        if session.scalar(select(Task.id).where(is_readable)) is None:
            raise NotFoundError("Task", task_id)
    if assignee_id := edits.get("assignee_id"):
        is_assignable = (User.id == assignee_id) & (User.org_id == actor.org_id) & User.active
        if session.scalar(select(User.id).where(is_assignable)) is None:
            raise NotFoundError("Active user", assignee_id)


def track_description(
    request: TechRequest, change: TechRequestChange, *, author: Author, has_won: bool
) -> None:
    """Keep the loser of two login sessions' descriptions. Call it before applying `change`."""
    if "description" not in change.model_fields_set or change.description == request.description:
        return
    stored = Conflict(
        comment=request.description,
        author_name=request.described_by.name if request.described_by else None,
        changed_at=request.changed_at.get("description"),
    )
    proposed = Conflict(
        comment=change.description, author_name=author.name, changed_at=change.changed_at
    )
    if not is_same_session(request.described_by, author):
        request.conflicts = add_conflict(request.conflicts, stored if has_won else proposed)
    if has_won:
        request.described_by = author


def apply_change(context: WriteContext, request: TechRequest, change: TechRequestChange) -> None:
    values, timestamps = resolve_changes(request.changed_at, [change], context.now)
    values["photo_ids"], timestamps = resolve_photo_changes(
        request.photo_ids, timestamps, [change], context.now
    )
    edits = {name: value for name, value in values.items() if value != getattr(request, name)}
    validate_edits(context, request, edits)
    track_description(request, change, author=context.actor.author, has_won="description" in edits)
    if "assignee_id" in edits and request.assignee_id:
        request.former_assignee_ids = [*request.former_assignee_ids, request.assignee_id]
    assign_attributes(request, edits | {"changed_at": timestamps})
    if "status" in edits:
        request.closed_at = timestamps["status"] if request.status in CLOSED_STATUSES else None


def apply_tech_request_changes(
    context: WriteContext, request_id: UUID, changes: Sequence[TechRequestChange]
) -> None:
    """Create or change a request. Each change is checked against the result of the previous one."""
    session, actor = context.session, context.actor
    request = session.get(TechRequest, request_id)
    if request is None:
        request = TechRequest(
            **TechRequestFields().model_dump(),
            id=request_id,
            org_id=actor.org_id,
            author_id=actor.id,
            former_assignee_ids=[],
            photo_ids=[],
            conflicts=[],
            created_at=min([context.now, *(change.changed_at for change in changes)]),
            changed_at={},
        )
    else:
        read_tech_request(session, actor=actor, request_id=request_id)
    for change in sorted(changes, key=lambda change: change.changed_at):
        apply_change(context, request, change)
    if not request.title:
        raise InvalidFieldError("title", "required", "title must not be empty")
    request.mark_changed(revision=context.revision, now=context.now)
    session.add(request)


def save_tech_request(context: WriteContext, request_id: UUID, data: TechRequestFields) -> None:
    change = TechRequestChange(**data.model_dump(exclude_unset=True), changed_at=context.now)
    apply_tech_request_changes(context, request_id, [change])


def create_tech_request(
    session: Session, *, actor: Actor, data: TechRequestCreate, now: datetime
) -> TechRequestRead:
    context = begin_write(session, actor, now)
    request = session.get(TechRequest, data.id)
    if request is None:
        save_tech_request(context, data.id, data)
    elif request.author_id != actor.id:
        raise IdConflictError(data.id)
    return read_tech_request(session, actor=actor, request_id=data.id)


def update_tech_request(
    session: Session, *, actor: Actor, request_id: UUID, data: TechRequestUpdate, now: datetime
) -> TechRequestRead:
    context = begin_write(session, actor, now)
    read_tech_request(session, actor=actor, request_id=request_id)
    save_tech_request(context, request_id, data)
    return read_tech_request(session, actor=actor, request_id=request_id)
