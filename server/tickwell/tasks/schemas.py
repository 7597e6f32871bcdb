from datetime import datetime
from decimal import Decimal
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator

from tickwell import limits
from tickwell.pagination import PageQuery
from tickwell.periods import CalendarDate, PeriodUnit
from tickwell.recurrence.occurrences import Frequency
from tickwell.reviews.models import Decision
from tickwell.schemas import Instant, Name, Schema, ShortText
from tickwell.scoring.answers import Answer
from tickwell.tasks.models import CancellationCause, CompletionMode, TaskStatus
from tickwell.tech_requests.schemas import TechRequestRead
from tickwell.templates.form_types import FormType
from tickwell.templates.schemas import TemplateVersionRead

StatusFilter = TaskStatus | Literal["open", "overdue", "done", "cancelled"]


class AssignmentSettings(Schema):
    assignee_ids: list[UUID] = Field(default=[], max_length=limits.MAX_ASSIGNEE_COUNT)
    department_id: UUID | None = None
    due_at: Instant = Field(description="The deadline; for a recurring task, the next one.")
    freq: Frequency = Frequency.NONE
    weekdays: list[Annotated[int, Field(ge=1, le=7)]] = Field(
        default=[], max_length=7, description="Limits a daily rule. 1 is Monday and 7 is Sunday."
    )
    completion_mode: CompletionMode = CompletionMode.ALL
    label: ShortText = ""

    @field_validator("weekdays")
    @classmethod
    def require_daily_frequency(cls, weekdays: list[int], info: ValidationInfo) -> list[int]:
        if weekdays and info.data.get("freq") is not Frequency.DAILY:
            raise ValueError("weekdays applies only when freq is daily")
        return weekdays


class AssignmentCreate(AssignmentSettings):
    id: UUID
    template_id: UUID


class TaskUpdate(Schema):
    due_at: Instant


class CancellationCreate(Schema):
    task_ids: list[UUID] = Field(min_length=1, max_length=limits.MAX_ASSIGNEE_COUNT)
    reason: Name


class CancellationRead(Schema):
    cancelled_count: int


class TaskQuery(PageQuery):
    status: StatusFilter | None = Field(
        default=None,
        description="A task status, or: open (not yet due), overdue, done, cancelled.",
    )
    assignment_id: UUID | None = Field(default=None, description="The id given to POST /tasks.")
    assignee_id: UUID | None = None
    template_id: UUID | None = None
    type: FormType | None = None
    passed: bool | None = None
    period: PeriodUnit | None = Field(
        default=None, description="Selects the tasks that count towards the period's efficiency."
    )
    date: CalendarDate | None = None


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
    recurrence_rule_id: UUID | None
    freq: Frequency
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


class TaskListItem(TaskSummary):
    can_manage: bool = Field(
        default=False, description="Whether the caller may cancel it or move its deadline."
    )


class TaskRead(TaskSummary):
    assigned_by_name: str
    started_at: datetime | None
    parent_task_id: UUID | None
    anonymous: bool
    respondent_name: str | None
    answers: list[Answer]
    submissions: list[SubmissionRead]
    reviews: list[ReviewRead]


class TaskDetail(TaskRead):
    template: TemplateVersionRead
    requests: list[TechRequestRead] = Field(description="Those raised from its items.")
    can_review: bool
    can_manage: bool
    pending_photo_ids: list[UUID] = Field(description="Named by an answer but not yet uploaded.")


class AssignmentRead(Schema):
    items: list[TaskSummary]
