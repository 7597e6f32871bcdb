from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from tickwell.access.revisions import WriteContext, begin_write
from tickwell.access.scope import Actor
from tickwell.core.changes import resolve_changes, resolve_photo_changes
from tickwell.core.database import assign_attributes
from tickwell.core.errors import (
    ApiError,
    ErrorCode,
    IdConflictError,
    InvalidFieldError,
    NotFoundError,
)
from tickwell.forms.answers import has_text
from tickwell.forms.conflicts import Author, Conflict, add_conflict, is_same_session
from tickwell.models.alerts import queue_alert
from tickwell.models.tech_requests import (
    CLOSED_STATUSES,
    ActivityEntry,
    ActivityKind,
    Priority,
    TechRequest,
    TechRequestStatus,
)
from tickwell.models.users import User
from tickwell.tech_requests.activity import add_entry, add_note, has_unseen_closure
from tickwell.tech_requests.permissions import can_report_status, can_set_field, list_next_statuses
from tickwell.tech_requests.queries import get_writable_request, read_tech_request
from tickwell.tech_requests.schemas import (
    TechRequestChange,
    TechRequestCreate,
    TechRequestFields,
    TechRequestRead,
    TechRequestUpdate,
    TechRequestWrite,
)
from tickwell.tech_requests.sources import link_source


def build_forbidden_error(request: TechRequest, name: str, value: object) -> ApiError:
    message = f"The caller cannot set {name} of request {request.id} to {value}"
    return ApiError(ErrorCode.FORBIDDEN, message)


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


def track_assignee(context: WriteContext, request: TechRequest, change: TechRequestChange) -> None:
    entry = ActivityEntry(kind=ActivityKind.ASSIGNED, created_at=change.changed_at)
    if change.assignee_id:
        entry.assignee_name = context.session.scalar(
            select(User.display_name).filter_by(
                id=change.assignee_id, org_id=context.org_id, active=True
            )
        )
        if entry.assignee_name is None:
            raise NotFoundError("Active user", change.assignee_id)
    if request.assignee_id:
        request.former_reader_ids = [*request.former_reader_ids, request.assignee_id]
    add_entry(context, request, entry)


def apply_field_change(
    context: WriteContext, request: TechRequest, change: TechRequestChange
) -> None:
    values, timestamps = resolve_changes(request.changed_at, [change], context.now)
    values["photo_ids"] = resolve_photo_changes(
        request.photo_ids, timestamps, [change], context.now
    )
    edits = {name: value for name, value in values.items() if value != getattr(request, name)}
    for name, value in edits.items():
        if not can_set_field(context.actor, request, name):
            raise build_forbidden_error(request, name, value)
    track_description(request, change, author=context.actor.author, has_won="description" in edits)
    if "assignee_id" in edits:
        track_assignee(context, request, change)
    assign_attributes(request, edits | {"changed_at": timestamps})


def apply_status_change(
    context: WriteContext, request: TechRequest, change: TechRequestChange, write: TechRequestWrite
) -> None:
    """A status that was set on a stale copy changes nothing, but is added to the activity."""
    status, changed_at = change.status, min(change.changed_at, context.now)
    if not can_report_status(context.actor, request, status):
        raise build_forbidden_error(request, "status", status)
    if status is TechRequestStatus.REJECTED and not any(
        has_text(note.text) for note in write.notes
    ):
        raise InvalidFieldError("notes", "required", "status 'rejected' requires a note with text")
    is_applied = (
        status in list_next_statuses(context.actor, request)
        and changed_at >= request.changed_at.get("status", changed_at)
        and not has_unseen_closure(context, request, write.base_revision or context.revision)
    )
    entry = ActivityEntry(
        kind=ActivityKind.STATUS, created_at=changed_at, status=status, is_applied=is_applied
    )
    add_entry(context, request, entry)
    if is_applied:
        request.status = status
        request.changed_at = request.changed_at | {"status": changed_at}
        request.closed_at = changed_at if status in CLOSED_STATUSES else None


def build_tech_request(context: WriteContext, write: TechRequestWrite) -> TechRequest:
    created_at = min([context.now, *(change.changed_at for change in write.changes)])
    request = TechRequest(
        **TechRequestFields().model_dump(),
        id=write.record_id,
        org_id=context.org_id,
        author_id=context.actor.id,
        former_reader_ids=[],
        photo_ids=[],
        note_photo_ids=[],
        conflicts=[],
        activity=[],
        created_at=created_at,
        changed_at={},
    )
    add_entry(context, request, ActivityEntry(kind=ActivityKind.RAISED, created_at=created_at))
    return request


def apply_tech_request_write(context: WriteContext, write: TechRequestWrite) -> None:
    """Create or change a request. Each change is checked against the result of the previous one."""
    session = context.session
    if session.get(TechRequest, write.record_id):
        request = get_writable_request(session, actor=context.actor, request_id=write.record_id)
    else:
        request = build_tech_request(context, write)
    previous_link, previous_priority = (request.task_id, request.item_id), request.priority
    for change in sorted(write.changes, key=lambda change: change.changed_at):
        apply_field_change(context, request, change)
        if "status" in change.model_fields_set and change.status is not request.status:
            apply_status_change(context, request, change, write)
    for note in write.notes:
        add_note(context, request, note)
    if (request.task_id, request.item_id) != previous_link:
        link_source(context, request, write.source_value)
    if not request.title:
        raise InvalidFieldError("title", "required", "title must not be empty")
    request.mark_changed(revision=context.revision, now=context.now)
    session.add(request)
    if request.priority is Priority.HIGH and previous_priority is not Priority.HIGH:
        queue_alert(session, request.id, context.now)


def save_tech_request(context: WriteContext, request_id: UUID, data: TechRequestUpdate) -> None:
    change = TechRequestChange(**data.model_dump(exclude_unset=True), changed_at=context.now)
    write = TechRequestWrite(
        type="techRequest",
        write_id=uuid4(),
        record_id=request_id,
        changes=[change],
        notes=data.notes,
    )
    apply_tech_request_write(context, write)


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
    request = session.get_one(TechRequest, request_id)
    # Unlike a queue, this caller can be told that its copy is stale.
    if "status" in data.model_fields_set and request.status is not data.status:
        raise build_forbidden_error(request, "status", data.status)
    return read_tech_request(session, actor=actor, request_id=request_id)
