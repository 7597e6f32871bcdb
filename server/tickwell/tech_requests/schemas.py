from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from tickwell import limits
from tickwell.pagination import PageQuery
from tickwell.schemas import LongText, Schema, ShortText
from tickwell.sync.changes import MAX_CHANGE_COUNT, FieldChange, FieldTimestamps
from tickwell.tech_requests.models import Priority, RequestStatus


class TechRequestUpdate(Schema):
    """Omitted fields keep their values. The defaults are those of a new request."""

    title: ShortText = ""
    location: ShortText = ""
    description: LongText = ""
    priority: Priority = Priority.NORMAL
    photo_ids: list[UUID] = Field(default=[], max_length=limits.MAX_PHOTO_COUNT)
    task_id: UUID | None = None
    item_id: UUID | None = None
    status: RequestStatus = RequestStatus.NEW
    assignee_id: UUID | None = None


class TechRequestCreate(TechRequestUpdate):
    id: UUID


class TechRequestChange(TechRequestUpdate, FieldChange):
    pass


class TechRequestWrite(Schema):
    write_id: UUID
    type: Literal["techRequest"]
    record_id: UUID
    changes: list[TechRequestChange] = Field(max_length=MAX_CHANGE_COUNT)


class TechRequestQuery(PageQuery):
    status: RequestStatus | None = None


class TechRequestRead(TechRequestCreate):
    author_id: UUID
    author_name: str
    assignee_name: str | None
    created_at: datetime
    closed_at: datetime | None
    changed_at: FieldTimestamps
    updated_at: datetime
    revision: int
