from datetime import datetime
from typing import Annotated, Literal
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
from tickwell.core.schemas import InputSchema, Instant, LongText, Schema, ShortText
from tickwell.forms.conflicts import Conflict
from tickwell.forms.merging import AnswerValue
from tickwell.models.tech_requests import ActivityEntry, Priority, RequestSource, TechRequestStatus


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
    due_at: Instant | None = None


class NoteCreate(Schema):
    id: UUID
    text: LongText = ""
    photo_ids: AddedPhotoIds = Field(default=[])
    created_at: Instant | None = None


Notes = Annotated[list[NoteCreate], Field(max_length=MAX_CHANGE_COUNT, fail_fast=True)]


class TechRequestUpdate(TechRequestFields, InputSchema):
    """Omitted fields keep their values."""

    photo_ids: AddedPhotoIds = Field(default=[])
    removed_photo_ids: RemovedPhotoIds = Field(default=[])
    notes: Notes = Field(default=[])


class TechRequestCreate(TechRequestUpdate):
    id: UUID


class TechRequestChange(TechRequestFields, PhotoChange):
    # The status has rules of its own, beyond "the last writer wins".
    metadata_fields = PhotoChange.metadata_fields | {"status"}


class TechRequestWrite(RecordWrite):
    type: Literal["techRequest"]
    changes: list[TechRequestChange] = Field(
        default=[], max_length=MAX_CHANGE_COUNT, fail_fast=True
    )
    notes: Notes = Field(default=[])
    source_value: AnswerValue | None = Field(
        default=None, description="The item's value when the request was raised from it."
    )
    base_revision: int | None = Field(
        default=None, description="The revision of the copy on which the status was changed."
    )


class TechRequestQuery(PageQuery):
    status: TechRequestStatus | None = None


class TechRequestRead(TechRequestFields):
    id: UUID
    photo_ids: list[UUID]
    conflicts: list[Conflict]
    author_id: UUID
    author_name: str
    assignee_name: str | None
    is_assignee_deactivated: bool
    source: RequestSource | None
    department_id: UUID | None = Field(description="The reporting department of its task.")
    activity: list[ActivityEntry] = Field(description="Oldest first.")
    created_at: datetime
    closed_at: datetime | None
    changed_at: FieldTimestamps
    updated_at: datetime
    revision: int
