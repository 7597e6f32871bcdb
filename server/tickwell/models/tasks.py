from datetime import date, datetime, timedelta
from decimal import Decimal
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from dateutil.relativedelta import relativedelta
from pydantic import TypeAdapter
from sqlalchemy import (
    ARRAY,
    BigInteger,
    CheckConstraint,
    ForeignKey,
    ForeignKeyConstraint,
    Index,
    Numeric,
    Uuid,
    text,
)
from sqlalchemy.dialects import postgresql
from sqlalchemy.orm import Mapped, WriteOnlyMapped, mapped_column, relationship

from tickwell.core.database import Base, JsonDocument
from tickwell.forms.answers import Answer
from tickwell.forms.form_types import FormType
from tickwell.models.departments import Department
from tickwell.models.names import map_name
from tickwell.models.organisations import ExpiringRecord
from tickwell.models.recurrence import CompletionMode, Frequency
from tickwell.models.reviews import Review
from tickwell.models.snapshots import Snapshot
from tickwell.models.templates import TemplateVersion
from tickwell.models.users import User


class TaskStatus(StrEnum):
    ASSIGNED = auto()
    DRAFT = auto()
    SUBMITTED = auto()
    ACCEPTED = auto()
    RETURNED = auto()


OPEN_STATUSES = (TaskStatus.ASSIGNED, TaskStatus.DRAFT, TaskStatus.RETURNED)


class Origin(StrEnum):
    ASSIGNED = auto()
    ON_DEMAND = auto()
    RESPONSE = auto()


class CancellationCause(StrEnum):
    # The author has deleted their draft of a form started on demand.
    AUTHOR = auto()
    MANAGER = auto()
    ASSIGNEE_DEACTIVATED = auto()
    SCHEDULE_CHANGED = auto()
    # Another task has taken its slot.
    REPLACED = auto()
    AWAY = auto()
    NO_MEMBERS = auto()


# A task cancelled for one of these causes keeps its slot, and returns when the cause ends.
SUSPENSION_CAUSES = (CancellationCause.AWAY, CancellationCause.NO_MEMBERS)

# A window applies only until the first submission. Alembic compares the line breaks too.
CLOSING_TIME_SQL = """coalesce(
CASE
    WHEN submitted_at IS NULL THEN closes_at
    ELSE NULL
END, 'infinity')"""

DepartmentId = Annotated[UUID, mapped_column(ForeignKey("departments.id", ondelete="SET NULL"))]
UserIds = Annotated[list[UUID], mapped_column(postgresql.ARRAY(Uuid), server_default="{}")]


class Submission(Base):
    """One entry of a task's history, with the score that it had."""

    __tablename__ = "submissions"

    task_id: Mapped[UUID] = mapped_column(ForeignKey("tasks.id"), primary_key=True)
    submission_number: Mapped[int] = mapped_column(primary_key=True)
    submitted_at: Mapped[datetime]
    received_at: Mapped[datetime]
    score_pct: Mapped[Decimal | None] = mapped_column(Numeric(4, 1))


class Task(ExpiringRecord):
    __tablename__ = "tasks"
    __table_args__ = (
        ForeignKeyConstraint(
            ["template_id", "template_version"],
            ["template_versions.template_id", "template_versions.version"],
        ),
        Index(
            "uq_tasks_slot",
            *("assignment_id", "occurrence_date", "time_index", "slot_owner_id"),
            unique=True,
            postgresql_nulls_not_distinct=True,
            postgresql_where=text("cancelled_at IS NULL"),
        ),
        Index(None, "assignment_id", "occurrence_date"),
        Index(
            "ix_tasks_members",
            text("(member_ids || former_member_ids)"),
            postgresql_using="gin",
            postgresql_with={"fastupdate": "off"},
        ),
        CheckConstraint("score_pct BETWEEN 0 AND 100", name="score_range"),
        CheckConstraint(
            "status IN ('assigned', 'draft') OR submitted_at IS NOT NULL", name="submitted_at_set"
        ),
        Index(None, "assignee_id", "revision"),
        Index(None, "org_id", "revision"),
        Index(None, "org_id", "due_at", "id"),
        Index(None, "template_id", "due_at"),
        Index(None, "template_id", "submitted_at"),
        Index("ix_tasks_listed", "org_id", text("coalesce(due_at, created_at)"), "id"),
        Index(
            "ix_tasks_open",
            *("org_id", text(CLOSING_TIME_SQL), "due_at"),
            postgresql_where="status IN ('assigned', 'draft', 'returned') AND cancelled_at IS NULL",
        ),
        Index(
            "ix_tasks_team",
            *("org_id", "due_at"),
            postgresql_where="completion_mode = 'any' AND (submitted_at <= due_at) IS NOT true",
        ),
        # Lets efficiency read the index alone, and not rows that hold answers.
        Index(
            "ix_tasks_efficiency",
            "assignee_id",
            "due_at",
            postgresql_include=["type", "status", "submitted_at", "quality_pct", "completion_mode"],
            postgresql_where=text("cancelled_at IS NULL AND parent_task_id IS NULL"),
        ),
        Index(
            "ix_tasks_unfinished",
            "org_id",
            "status",
            "due_at",
            postgresql_where=text(
                "status <> 'accepted' AND cancelled_at IS NULL"
                " AND (parent_task_id IS NULL OR failed_count > 0)"
            ),
        ),
    )

    template_id: Mapped[UUID]
    template_version: Mapped[int]
    type: Mapped[FormType]
    # For a shared task, its first submitter.
    assignee_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    submitter_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    assigned_by_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    department_id: Mapped[DepartmentId | None] = mapped_column()
    subject_department_id: Mapped[DepartmentId | None] = mapped_column()

    # Whom a shared task was assigned to, and who that is and was. Empty for a personal task.
    named_member_ids: Mapped[UserIds]
    member_department_id: Mapped[DepartmentId | None]
    member_ids: Mapped[UserIds]
    former_member_ids: Mapped[UserIds]

    # The slot: the first date of a day, week or month, one of its times, and a user unless shared.
    assignment_id: Mapped[UUID]
    occurrence_date: Mapped[date]
    time_index: Mapped[int] = mapped_column(server_default="0")
    slot_owner_id: Mapped[UUID | None]
    recurrence_rule_id: Mapped[UUID | None] = mapped_column(ForeignKey("recurrence_rules.id"))
    freq: Mapped[Frequency]
    completion_mode: Mapped[CompletionMode]
    label: Mapped[str]
    created_at: Mapped[datetime]
    origin: Mapped[Origin] = mapped_column(server_default=Origin.ASSIGNED.value)
    # Null unless it was assigned.
    due_at: Mapped[datetime | None]
    # The deadline that its rule gave it. It differs from due_at once a manager has moved that.
    scheduled_at: Mapped[datetime | None]
    opens_at: Mapped[datetime | None]
    closes_at: Mapped[datetime | None]
    status: Mapped[TaskStatus] = mapped_column(default=TaskStatus.ASSIGNED)

    started_at: Mapped[datetime | None]
    # Set on each survey response after the first, which is the assigned task itself.
    parent_task_id: Mapped[UUID | None] = mapped_column(ForeignKey("tasks.id"))
    # Its survey is archived, so the app offers no further response.
    survey_ended: Mapped[bool] = mapped_column(default=False, server_default="false")
    anonymous: Mapped[bool] = mapped_column(default=False)
    respondent_name: Mapped[str | None]

    submitted_at: Mapped[datetime | None]
    received_at: Mapped[datetime | None]
    score_pct: Mapped[Decimal | None] = mapped_column(Numeric(4, 1))
    counts_towards_quality: Mapped[bool] = mapped_column(server_default="true")
    # The score, if it counts.
    quality_pct: Mapped[Decimal | None] = mapped_column(Numeric(4, 1))
    passed: Mapped[bool | None]
    critical_failure: Mapped[bool] = mapped_column(default=False)
    failed_count: Mapped[int] = mapped_column(default=0)
    out_of_range_count: Mapped[int] = mapped_column(default=0, server_default="0")
    ungraded_count: Mapped[int] = mapped_column(default=0)
    # A timed examination arrived well after its time limit.
    received_after_limit: Mapped[bool] = mapped_column(default=False, server_default="false")

    snapshot_count: Mapped[int] = mapped_column(default=0, server_default="0")
    # An unreviewed snapshot differs from the current answers; and one such has a critical failure.
    answers_differ: Mapped[bool] = mapped_column(default=False, server_default="false")
    has_critical_snapshot: Mapped[bool] = mapped_column(default=False, server_default="false")
    # Equal to `revision` if the last change only continued a draft, which no manager's list shows.
    draft_revision: Mapped[int | None] = mapped_column(BigInteger)

    cancelled_at: Mapped[datetime | None]
    cancellation_cause: Mapped[CancellationCause | None]
    cancellation_reason: Mapped[str | None]

    answers: Mapped[list[Answer]] = mapped_column(
        JsonDocument(TypeAdapter(list[Answer])), default=list
    )
    # The photos that an answer or a snapshot names, and those that a snapshot names.
    photo_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    snapshot_photo_ids: Mapped[list[UUID]] = mapped_column(
        ARRAY(Uuid), default=list, server_default="{}"
    )
    was_returned: Mapped[bool] = mapped_column(default=False, server_default="false")

    assignee_name: Mapped[str | None] = map_name(User.display_name, assignee_id)
    assigned_by_name: Mapped[str] = map_name(User.display_name, assigned_by_id)
    department_name: Mapped[str | None] = map_name(Department.name, department_id)
    subject_department_name: Mapped[str | None] = map_name(Department.name, subject_department_id)

    template: Mapped[TemplateVersion] = relationship(lazy="raise", viewonly=True)
    submissions: Mapped[list[Submission]] = relationship(
        lazy="raise", order_by=Submission.submission_number
    )
    reviews: Mapped[list[Review]] = relationship(lazy="raise", order_by=Review.submission_number)
    snapshots: WriteOnlyMapped[Snapshot] = relationship(order_by=Snapshot.sequence)

    @property
    def late(self) -> bool | None:
        return self.submitted_at > self.due_at if self.submitted_at and self.due_at else None

    @property
    def is_shared(self) -> bool:
        return self.completion_mode is CompletionMode.ANY

    @property
    def outside_window(self) -> bool:
        at = self.submitted_at
        return at is not None and not (self.opens_at or at) <= at <= (self.closes_at or at)

    @property
    def attempt_ends_at(self) -> datetime | None:
        if self.started_at and self.template.time_limit_min:
            return self.started_at + timedelta(minutes=self.template.time_limit_min)
        return None

    @property
    def valid_until(self) -> datetime | None:
        if self.passed and self.submitted_at and self.template.valid_months:
            return self.submitted_at + relativedelta(months=self.template.valid_months)
        return None

    @property
    def reporting_department_id(self) -> UUID | None:
        return self.subject_department_id or self.department_id

    def has_opened(self, now: datetime) -> bool:
        return self.opens_at is None or self.opens_at <= now

    def is_assigned_to(self, user_id: UUID) -> bool:
        return user_id in self.member_ids if self.is_shared else user_id == self.assignee_id

    @property
    def template_name(self) -> str:
        return self.template.name
