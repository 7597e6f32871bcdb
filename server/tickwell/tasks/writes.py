"""The schema of a queued write to a task."""

from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from tickwell.core import limits
from tickwell.core.changes import RecordWrite
from tickwell.core.schemas import Instant, Schema, ShortText
from tickwell.forms.merging import AnswerChange
from tickwell.models.tasks import Task

MAX_VERSION = 2**31 - 1
ANSWER_FIELD_COUNT = len(AnswerChange.model_fields.keys() - AnswerChange.metadata_fields)
MAX_ANSWER_CHANGE_COUNT = limits.MAX_ITEM_COUNT * (ANSWER_FIELD_COUNT + limits.MAX_PHOTO_COUNT)


class SubmissionCreate(Schema):
    submission_number: int = Field(
        ge=1, description="The task's submission count, as the phone knows it, plus one."
    )
    submitted_at: Instant
    is_complete: bool = Field(
        default=False,
        description="The changes hold every answer that the user saw, and not only the new ones.",
    )


class TaskWrite(RecordWrite):
    type: Literal["task"]
    changes: list[AnswerChange] = Field(max_length=MAX_ANSWER_CHANGE_COUNT, fail_fast=True)
    submission: SubmissionCreate | None = None
    started_at: Instant | None = None
    parent_task_id: UUID | None = Field(
        default=None, description="Adds a response, with the id recordId, to this survey task."
    )
    template_id: UUID | None = Field(
        default=None, description="With templateVersion, starts a form if recordId is new."
    )
    template_version: int = Field(default=1, ge=1, le=MAX_VERSION)
    label: ShortText = Field(default="", description="Only for a form started on demand.")
    subject_department_id: UUID | None = None
    cancelled: bool = Field(default=False, description="Deletes the draft of such a form.")
    anonymous: bool = True
    respondent_name: ShortText | None = None


def clamp_reported_time(task: Task, instant: datetime, now: datetime) -> datetime:
    """Nothing happens before the task was assigned, started or returned, or after its receipt."""
    earliest = task.reviews[-1].at if task.reviews else task.started_at or task.created_at
    return min(max(instant, earliest), now)
