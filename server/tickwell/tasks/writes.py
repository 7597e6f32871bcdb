"""The schema of a queued write to a task."""

from typing import Literal
from uuid import UUID

from pydantic import Field

from tickwell import limits
from tickwell.schemas import Instant, LongText, Schema, ShortText
from tickwell.sync.changes import FieldChange

ANSWER_FIELD_COUNT = 4


class AnswerChange(FieldChange):
    metadata_fields = FieldChange.metadata_fields | {"item_id"}

    item_id: UUID
    value: LongText | None = None
    not_applicable: bool = False
    comment: LongText | None = None
    photo_ids: list[UUID] = Field(default_factory=list, max_length=limits.MAX_PHOTO_COUNT)


class SubmissionCreate(Schema):
    submission_number: int = Field(
        ge=1, description="The task's submission count, as the phone knows it, plus one."
    )
    submitted_at: Instant


class TaskWrite(Schema):
    write_id: UUID
    type: Literal["task"]
    record_id: UUID
    changes: list[AnswerChange] = Field(max_length=limits.MAX_ITEM_COUNT * ANSWER_FIELD_COUNT)
    submission: SubmissionCreate | None = None
    started_at: Instant | None = None
    parent_task_id: UUID | None = Field(
        default=None, description="Adds a response, with the id recordId, to this survey task."
    )
    anonymous: bool = True
    respondent_name: ShortText | None = None
