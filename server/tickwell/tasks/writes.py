"""The schema of a queued write to a task."""

from typing import Literal
from uuid import UUID

from pydantic import Field

from tickwell import limits
from tickwell.schemas import Instant, LongText, Schema

ANSWER_FIELDS = frozenset({"value", "not_applicable", "comment", "photo_ids"})


class AnswerChange(Schema):
    """An edit to the fields that are present; omitted fields keep their values."""

    item_id: UUID
    changed_at: Instant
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
    changes: list[AnswerChange] = Field(max_length=limits.MAX_ITEM_COUNT * len(ANSWER_FIELDS))
    submission: SubmissionCreate | None = None
