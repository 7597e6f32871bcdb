from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tickwell.database import assign_attributes
from tickwell.errors import ApiError, ErrorCode, IdConflictError, InvalidFieldError, NotFoundError
from tickwell.organisations.revisions import advance_revision
from tickwell.scope import Actor
from tickwell.sync.changes import resolve_changes
from tickwell.tasks.queries import get_task
from tickwell.tech_requests.models import CLOSED_STATUSES, RequestStatus, TechRequest
from tickwell.tech_requests.queries import read_request
from tickwell.tech_requests.schemas import (
    TechRequestChange,
    TechRequestCreate,
    TechRequestRead,
    TechRequestUpdate,
)
from tickwell.users.models import User


def can_set_field(actor: Actor, request: TechRequest, name: str, value: object) -> bool:
    """The author edits a request while it is new, and the assignee starts and finishes it."""
    if actor.is_manager or name == "assignee_id":
        return actor.is_manager
    if name == "status":
        is_progress = value in (RequestStatus.IN_PROGRESS, RequestStatus.DONE)
        return is_progress and request.assignee_id == actor.id and request.closed_at is None
    return request.author_id == actor.id and request.status is RequestStatus.NEW


def validate_edits(
    session: Session, request: TechRequest, *, actor: Actor, edits: dict[str, Any]
) -> None:
    for name, value in edits.items():
        if not can_set_field(actor, request, name, value):
            raise ApiError(
                ErrorCode.FORBIDDEN, f"The caller cannot set {name} of request {request.id}"
            )
    if not edits.get("title", request.title):
        raise InvalidFieldError("title", "required", "title must not be empty")
    if task_id := edits.get("task_id"):
        get_task(session, actor=actor, task_id=task_id)
    if assignee_id := edits.get("assignee_id"):
        is_assignable = (User.id == assignee_id) & (User.org_id == actor.org_id) & User.active
        if session.scalar(select(User.id).where(is_assignable)) is None:
            raise NotFoundError("Active user", assignee_id)


def apply_request_changes(
    session: Session,
    *,
    actor: Actor,
    request_id: UUID,
    changes: Sequence[TechRequestChange],
    revision: int,
    now: datetime,
) -> None:
    """Create or change a request. Every check precedes the first change."""
    request = session.get(TechRequest, request_id)
    if request is None:
        request = TechRequest(
            **TechRequestUpdate().model_dump(),
            id=request_id,
            org_id=actor.org_id,
            author_id=actor.id,
            created_at=min([now, *(change.changed_at for change in changes)]),
            changed_at={},
        )
    else:
        read_request(session, actor=actor, request_id=request_id)
    values, timestamps = resolve_changes(request.changed_at, changes, now)
    edits = {name: value for name, value in values.items() if value != getattr(request, name)}
    validate_edits(session, request, actor=actor, edits=edits)

    if "assignee_id" in edits and request.assignee_id:
        request.former_assignee_ids = [*request.former_assignee_ids, request.assignee_id]
    assign_attributes(request, edits | {"changed_at": timestamps})
    if "status" in edits:
        request.closed_at = timestamps["status"] if request.status in CLOSED_STATUSES else None
    request.mark_changed(revision=revision, now=now)
    session.add(request)


def save_request(
    session: Session,
    *,
    actor: Actor,
    request_id: UUID,
    data: TechRequestUpdate,
    revision: int,
    now: datetime,
) -> None:
    change = TechRequestChange(**data.model_dump(exclude_unset=True), changed_at=now)
    apply_request_changes(
        session, actor=actor, request_id=request_id, changes=[change], revision=revision, now=now
    )


def create_request(
    session: Session, *, actor: Actor, data: TechRequestCreate, now: datetime
) -> TechRequestRead:
    revision = advance_revision(session, actor.org_id)
    request = session.get(TechRequest, data.id)
    if request is None:
        save_request(
            session, actor=actor, request_id=data.id, data=data, revision=revision, now=now
        )
    elif request.author_id != actor.id:
        raise IdConflictError(data.id)
    return read_request(session, actor=actor, request_id=data.id)


def update_request(
    session: Session, *, actor: Actor, request_id: UUID, data: TechRequestUpdate, now: datetime
) -> TechRequestRead:
    revision = advance_revision(session, actor.org_id)
    read_request(session, actor=actor, request_id=request_id)
    save_request(session, actor=actor, request_id=request_id, data=data, revision=revision, now=now)
    return read_request(session, actor=actor, request_id=request_id)
