from datetime import datetime
from decimal import Decimal
from typing import Literal
from uuid import UUID

from pydantic import Field

from tickwell.core import limits
from tickwell.core.calendar import CalendarDate, PeriodUnit
from tickwell.core.pagination import PageQuery
from tickwell.core.schemas import InputSchema, Instant, Name, Schema
from tickwell.forms.answers import Answer
from tickwell.forms.content import TemplateVersionRead
from tickwell.forms.form_types import FormType
from tickwell.models.recurrence import CompletionMode, Frequency
from tickwell.models.reviews import Decision
from tickwell.models.snapshots import SnapshotKind
from tickwell.models.tasks import CancellationCause, Origin, TaskStatus
from tickwell.tech_requests.schemas import TechRequestRead

StatusFilter = TaskStatus | Literal["open", "overdue", "missed", "done", "cancelled"]


class TaskUpdate(InputSchema):
    due_at: Instant


class CancellationCreate(InputSchema):
    task_ids: list[UUID] = Field(min_length=1, max_length=limits.MAX_ASSIGNEE_COUNT)
    reason: Name


class CancellationRead(Schema):
    cancelled_count: int


class TaskQuery(PageQuery):
    status: StatusFilter | None = Field(
        default=None,
        description="A task status, or: open (not yet due), overdue, missed, done, cancelled.",
    )
    assignment_id: UUID | None = Field(default=None, description="The id given to POST /tasks.")
    assignee_id: UUID | None = Field(
        default=None, description="Or a member of an unsubmitted task."
    )
    department_id: UUID | Literal["none"] | None = None
    template_id: UUID | None = None
    due_date: CalendarDate | None = None
    next_only: bool = Field(default=False, description="Beyond today, only each rule's next tasks.")
    team_only: bool = Field(default=False, description="Only late and unsubmitted shared tasks.")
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
    assignee_id: UUID | None = Field(description="For a shared task, its first submitter.")
    assignee_name: str | None
    member_ids: list[UUID] = Field(description="Empty unless the task is shared.")
    former_member_ids: list[UUID]
    department_id: UUID | None
    department_name: str | None
    subject_department_id: UUID | None
    subject_department_name: str | None
    assigned_by_id: UUID
    recurrence_rule_id: UUID | None
    freq: Frequency
    completion_mode: CompletionMode
    origin: Origin
    created_at: datetime
    due_at: datetime | None = Field(description="Null unless origin is assigned.")
    opens_at: datetime | None
    closes_at: datetime | None = Field(description="From then on, an unsubmitted task is missed.")
    outside_window: bool = Field(description="It was first submitted while it was not open.")
    counts_towards_quality: bool
    status: TaskStatus
    submitted_at: datetime | None
    received_at: datetime | None
    score_pct: Decimal | None
    late: bool | None
    passed: bool | None
    critical_failure: bool
    failed_count: int
    ungraded_count: int
    received_after_limit: bool = Field(description="A timed test arrived over 5 minutes late.")
    attempt_ends_at: datetime | None = Field(description="When a started test's time runs out.")
    valid_until: datetime | None = Field(description="When a passed test's certificate expires.")
    respondent_name: str | None
    was_returned: bool
    answers_differ: bool = Field(description="An unreviewed snapshot differs from the answers.")
    has_critical_snapshot: bool = Field(description="Such a snapshot has a critical failure.")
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
    survey_ended: bool
    answers: list[Answer]
    photo_ids: list[UUID] = Field(description="Those that an answer or a snapshot names.")
    snapshot_count: int
    submissions: list[SubmissionRead]
    reviews: list[ReviewRead]


class SnapshotRead(Schema):
    kind: SnapshotKind
    submission_number: int | None
    author_id: UUID
    author_name: str
    submitted_at: datetime
    received_at: datetime
    answers: list[Answer]
    is_reviewed: bool
    differing_item_ids: list[UUID] = Field(description="Where the current answers are different.")


class TaskDetail(TaskRead):
    snapshots: list[SnapshotRead] = Field(description="In the order of receipt.")
    template: TemplateVersionRead
    requests: list[TechRequestRead] = Field(description="Those raised from its items.")
    retake: TaskSummary | None = Field(description="The latest attempt after a failed test.")
    can_review: bool
    can_manage: bool
    pending_photo_ids: list[UUID] = Field(description="Those of photoIds not yet uploaded.")
