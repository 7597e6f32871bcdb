from datetime import datetime
from pathlib import Path
from uuid import UUID

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import any_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tickwell.access.scope import Actor
from tickwell.access.task_scope import (
    build_involvement_condition,
    build_task_read_condition,
)
from tickwell.core.errors import (
    ApiError,
    ErrorCode,
    IdConflictError,
    InvalidFieldError,
    NotFoundError,
)
from tickwell.core.transactions import Database
from tickwell.models.photos import Photo
from tickwell.models.tasks import Task
from tickwell.models.tech_requests import TechRequest
from tickwell.photos.images import render_photo
from tickwell.photos.schemas import PhotoRead, PhotoUpload
from tickwell.photos.storage import build_remote_key, has_photo_files, write_photo_files
from tickwell.tech_requests.queries import (
    build_tech_request_scope_condition,
    get_writable_request,
)


def get_task_photo_ids(session: Session, *, actor: Actor, task_id: UUID) -> list[UUID]:
    is_involved = build_involvement_condition(actor.id)
    task = session.execute(
        select(is_involved.label("is_involved"), Task.photo_ids).where(
            Task.id == task_id, is_involved | build_task_read_condition(actor)
        )
    ).one_or_none()
    if task is None:
        raise NotFoundError("Task", task_id)
    if not task.is_involved:
        raise ApiError(ErrorCode.FORBIDDEN, f"Only its assignees can add photos to task {task_id}")
    return list(task.photo_ids)


def get_request_photo_ids(session: Session, *, actor: Actor, request_id: UUID) -> list[UUID]:
    request = get_writable_request(session, actor=actor, request_id=request_id)
    own_note_photo_ids = [
        photo_id
        for entry in request.activity
        if entry.author and entry.author.id == actor.id
        for photo_id in entry.photo_ids
    ]
    if request.author_id == actor.id or actor.is_manager:
        return request.photo_ids + own_note_photo_ids
    if not own_note_photo_ids:
        message = f"The caller has added no note with photos to request {request_id}"
        raise ApiError(ErrorCode.FORBIDDEN, message)
    return own_note_photo_ids


def authorise_upload(session: Session, *, actor: Actor, data: PhotoUpload) -> str:
    """Check that the caller's record names the photo, and return the photo's remote key."""
    match data.task_id, data.request_id:
        case UUID() as record_id, None:
            photo_ids = get_task_photo_ids(session, actor=actor, task_id=record_id)
        case None, UUID() as record_id:
            photo_ids = get_request_photo_ids(session, actor=actor, request_id=record_id)
        case _:
            raise InvalidFieldError(
                "taskId", "required", "Send exactly one of taskId and requestId"
            )
    if data.id not in photo_ids:
        message = f"The photoIds of record {record_id} do not include {data.id}"
        raise InvalidFieldError("id", "unreferenced_photo", message)
    remote_key = build_remote_key(org_id=actor.org_id, record_id=record_id, photo_id=data.id)
    stored_photo = session.get(Photo, data.id)
    if stored_photo and stored_photo.remote_key != remote_key:
        raise IdConflictError(data.id)
    return remote_key


def insert_photo(session: Session, data: PhotoUpload, remote_key: str, now: datetime) -> None:
    statement = insert(Photo).values(
        **data.model_dump(exclude={"file"}), remote_key=remote_key, uploaded_at=now
    )
    session.execute(statement.on_conflict_do_nothing())


async def store_photo_files(data: PhotoUpload, photo_directory: Path, remote_key: str) -> None:
    if not await run_in_threadpool(has_photo_files, photo_directory, remote_key):
        await write_photo_files(photo_directory, remote_key, await render_photo(data.file.file))


async def upload_photo(
    database: Database, *, actor: Actor, data: PhotoUpload, photo_directory: Path, now: datetime
) -> PhotoRead:
    """Store a photo once. It takes no organisation lock and leaves the record's revision alone."""
    remote_key = await database.run_transaction(authorise_upload, actor=actor, data=data)
    await store_photo_files(data, photo_directory, remote_key)
    await database.run_transaction(insert_photo, data, remote_key, now)
    return PhotoRead(remote_key=remote_key)


def get_photo(session: Session, *, actor: Actor, photo_id: UUID) -> Photo:
    photo = session.scalar(
        select(Photo)
        .outerjoin(Task, Task.id == Photo.task_id)
        .outerjoin(TechRequest, TechRequest.id == Photo.request_id)
        .where(
            Photo.id == photo_id,
            (Photo.id == any_(Task.photo_ids))
            | (Photo.id == any_(TechRequest.photo_ids + TechRequest.note_photo_ids)),
            build_task_read_condition(actor) | build_tech_request_scope_condition(actor),
        )
    )
    if photo is None:
        raise NotFoundError("Photo", photo_id)
    return photo
