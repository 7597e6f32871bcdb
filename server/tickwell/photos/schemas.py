from enum import StrEnum, auto
from uuid import UUID

from fastapi import UploadFile

from tickwell.schemas import Schema


class PhotoSize(StrEnum):
    FULL = auto()
    THUMBNAIL = auto()


class PhotoUpload(Schema):
    id: UUID
    task_id: UUID | None = None
    request_id: UUID | None = None
    file: UploadFile


class PhotoRead(Schema):
    remote_key: str
