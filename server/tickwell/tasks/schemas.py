from datetime import datetime
from decimal import Decimal
from typing import Literal
from uuid import UUID

from pydantic import Field

from tickwell import limits
from tickwell.pagination import PageQuery
from tickwell.reviews.models import Decision
from tickwell.schemas import Instant, Schema, ShortText
from tickwell.scoring.answers import Answer
from tickwell.tasks.models import CancellationCause, CompletionMode, TaskStatus
from tickwell.templates.models import FormType
from tickwell.templates.schemas import TemplateVersionRead

StatusFilter = TaskStatus | Literal["open", "overdue", "done", "cancelled"]


class AssignmentCreate(Schema):
    id: UUID
    template_id: UUID
    assignee_ids: list[UUID] = Field(default=[], max_length=limits.MAX_ASSIGNEE_COUNT)
    department_id: UUID | None = None
    due_at: Instant
    freq: Literal["none"] = "none"
    completion_mode: CompletionMode = CompletionMode.ALL
    label: ShortText = ""


class TaskQuery(PageQuery):
    status: StatusFilter | None = Field(
        default=None,
        description="A task status, or: open (not yet due), overdue, done, cancelled.",
    )
    assignee_id: UUID | None = None
    template_id: UUID | None = None


class SubmissionRead(Schema):
    submission_number: int
    submitted_at: datetime
    received_at: datetime
    score_pct: Decimal | None


class ReviewRead(Schema):
    id: UUID
    task_id: UUID
    submission_number: int
    reviewer_id: UUID
    reviewer_name: str
    decision: Decision
    comment: str
    at: datetime


class TaskSummary(Schema):
    id: UUID
    template_id: UUID
    template_version: int
    template_name: str
    type: FormType
    label: str
    assignee_id: UUID
    assignee_name: str
    assigned_by_id: UUID
    completion_mode: CompletionMode
    due_at: datetime
    status: TaskStatus
    submitted_at: datetime | None
    received_at: datetime | None
    score_pct: Decimal | None
    late: bool | None
    passed: bool | None
    critical_failure: bool
    failed_count: int
    ungraded_count: int
    cancelled_at: datetime | None
    cancellation_cause: CancellationCause | None
    cancellation_reason: str | None
    updated_at: datetime
    revision: int


class TaskRead(TaskSummary):
    assigned_by_name: str
    answers: list[Answer]
    submissions: list[SubmissionRead]
    reviews: list[ReviewRead]


class TaskDetail(TaskRead):
    template: TemplateVersionRead
    can_review: bool


class AssignmentRead(Schema):
    items: list[TaskSummary]
