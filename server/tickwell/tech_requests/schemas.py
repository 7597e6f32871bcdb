from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from tickwell.core.changes import (
    MAX_CHANGE_COUNT,
    AddedPhotoIds,
    FieldTimestamps,
    PhotoChange,
    RecordWrite,
    RemovedPhotoIds,
)
from tickwell.core.pagination import PageQuery
from tickwell.core.schemas import InputSchema, LongText, Schema, ShortText
from tickwell.forms.conflicts import Conflict
from tickwell.models.tech_requests import Priority, TechRequestStatus


class TechRequestFields(Schema):
    """The fields that users edit. The defaults are those of a new request."""

    title: ShortText = ""
    location: ShortText = ""
    description: LongText = ""
    priority: Priority = Priority.NORMAL
    task_id: UUID | None = None
    item_id: UUID | None = None
    status: TechRequestStatus = TechRequestStatus.NEW
    assignee_id: UUID | None = None


class TechRequestCreate(TechRequestFields, InputSchema):
    id: UUID
    photo_ids: AddedPhotoIds = Field(default=[])


class TechRequestUpdate(TechRequestFields, InputSchema):
    """Omitted fields keep their values."""

    photo_ids: AddedPhotoIds = Field(default=[])
    removed_photo_ids: RemovedPhotoIds = Field(default=[])


class TechRequestChange(TechRequestFields, PhotoChange):
    pass


class TechRequestWrite(RecordWrite):
    type: Literal["techRequest"]
    changes: list[TechRequestChange] = Field(max_length=MAX_CHANGE_COUNT, fail_fast=True)


class TechRequestQuery(PageQuery):
    status: TechRequestStatus | None = None


class TechRequestRead(TechRequestFields):
    id: UUID
    photo_ids: list[UUID]
    conflicts: list[Conflict]
    author_id: UUID
    author_name: str
    assignee_name: str | None
    created_at: datetime
    closed_at: datetime | None
    changed_at: FieldTimestamps
    updated_at: datetime
    revision: int
