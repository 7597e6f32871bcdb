from enum import StrEnum, auto
from uuid import UUID

from fastapi import UploadFile

from tickwell.core.schemas import InputSchema, Schema


class PhotoSize(StrEnum):
    FULL = auto()
    THUMBNAIL = auto()


class PhotoUpload(InputSchema):
    id: UUID
    task_id: UUID | None = None
    request_id: UUID | None = None
    file: UploadFile


class PhotoRead(Schema):
    remote_key: str
