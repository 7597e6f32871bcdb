from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form
from fastapi.responses import FileResponse

from tickwell.access.dependencies import (
    CurrentActor,
    DatabasePool,
    DatabaseSession,
    DetachedActor,
    RequestTime,
    Settings,
)
from tickwell.core.errors import NotFoundError
from tickwell.photos import service
from tickwell.photos.schemas import PhotoRead, PhotoSize, PhotoUpload
from tickwell.photos.storage import get_photo_path

router = APIRouter(prefix="/photos", tags=["photos"])


@router.post("", status_code=201)
async def upload_photo(
    data: Annotated[PhotoUpload, Form(media_type="multipart/form-data")],
    database: DatabasePool,
    actor: DetachedActor,
    settings: Settings,
    now: RequestTime,
) -> PhotoRead:
    return await service.upload_photo(
        database, actor=actor, data=data, photo_directory=settings.photo_directory, now=now
    )


@router.get(
    "/{photo_id}", response_class=FileResponse, responses={200: {"content": {"image/jpeg": {}}}}
)
def download_photo(
    photo_id: UUID,
    session: DatabaseSession,
    actor: CurrentActor,
    settings: Settings,
    size: PhotoSize = PhotoSize.FULL,
) -> FileResponse:
    photo = service.get_photo(session, actor=actor, photo_id=photo_id)
    path = get_photo_path(settings.photo_directory, photo.remote_key, size)
    if not path.is_file():
        raise NotFoundError("The file of photo", photo_id)
    return FileResponse(path, media_type="image/jpeg")
