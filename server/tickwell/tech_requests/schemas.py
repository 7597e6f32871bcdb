from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from tickwell.core import limits
from tickwell.core.changes import MAX_CHANGE_COUNT, FieldChange, FieldTimestamps, RecordWrite
from tickwell.core.pagination import PageQuery
from tickwell.core.schemas import InputSchema, LongText, Schema, ShortText
from tickwell.models.tech_requests import Priority, TechRequestStatus


class TechRequestFields(Schema):
    """The fields that users edit. The defaults are those of a new request."""

    title: ShortText = ""
    location: ShortText = ""
    description: LongText = ""
    priority: Priority = Priority.NORMAL
    photo_ids: list[UUID] = Field(default=[], max_length=limits.MAX_PHOTO_COUNT)
    task_id: UUID | None = None
    item_id: UUID | None = None
    status: TechRequestStatus = TechRequestStatus.NEW
    assignee_id: UUID | None = None


class TechRequestCreate(TechRequestFields, InputSchema):
    id: UUID


class TechRequestUpdate(TechRequestFields, InputSchema):
    """Omitted fields keep their values."""


class TechRequestChange(TechRequestFields, FieldChange):
    pass


class TechRequestWrite(RecordWrite):
    type: Literal["techRequest"]
    changes: list[TechRequestChange] = Field(max_length=MAX_CHANGE_COUNT)


class TechRequestQuery(PageQuery):
    status: TechRequestStatus | None = None


class TechRequestRead(TechRequestFields):
    id: UUID
    author_id: UUID
    author_name: str
    assignee_name: str | None
    created_at: datetime
    closed_at: datetime | None
    changed_at: FieldTimestamps
    updated_at: datetime
    revision: int
