"""The schema of a queued write to a task."""

from typing import Literal
from uuid import UUID

from pydantic import Field

from tickwell.core import limits
from tickwell.core.changes import RecordWrite
from tickwell.core.schemas import Instant, Schema, ShortText
from tickwell.forms.merging import AnswerChange

ANSWER_FIELD_COUNT = len(AnswerChange.model_fields.keys() - AnswerChange.metadata_fields)


class SubmissionCreate(Schema):
    submission_number: int = Field(
        ge=1, description="The task's submission count, as the phone knows it, plus one."
    )
    submitted_at: Instant


class TaskWrite(RecordWrite):
    type: Literal["task"]
    changes: list[AnswerChange] = Field(max_length=limits.MAX_ITEM_COUNT * ANSWER_FIELD_COUNT)
    submission: SubmissionCreate | None = None
    started_at: Instant | None = None
    parent_task_id: UUID | None = Field(
        default=None, description="Adds a response, with the id recordId, to this survey task."
    )
    anonymous: bool = True
    respondent_name: ShortText | None = None
