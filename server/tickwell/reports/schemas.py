import datetime as dt
from datetime import datetime
from decimal import Decimal
from enum import StrEnum, auto
from typing import Literal
from uuid import UUID

from pydantic import Field

from tickwell.core.calendar import PeriodQuery
from tickwell.core.pagination import PageQuery
from tickwell.core.schemas import InputSchema, Schema, ShortText
from tickwell.forms.answers import Finding
from tickwell.forms.items import ItemKind
from tickwell.tasks.schemas import TaskSummary


class FormReportQuery(PeriodQuery):
    department_id: UUID | None = None
    label: ShortText = ""


class RecordQuery(FormReportQuery, PageQuery):
    problems_only: bool = Field(
        default=False, description="Missed, returned, failed or with findings."
    )
    failed_item_id: UUID | None = None


class ReadingQuery(FormReportQuery):
    item_id: UUID | None = None
    unit: ShortText = Field(default="", description="Readings in another unit are left out.")


class CertificationQuery(InputSchema):
    department_id: UUID | None = None


class OptionCount(Schema):
    value: str = Field(description='"yes" or "no", a rating, or the text of a choice\'s option.')
    count: int


class NumberStatistics(Schema):
    min: Decimal
    mean: Decimal
    max: Decimal
    total: Decimal | None = Field(description="Null unless the item is totalled.")


class TextAnswer(Schema):
    task_id: UUID
    text: str
    author_name: str | None = Field(description="Null for a survey response without a name.")
    submitted_at: datetime


class ItemReport(Schema):
    id: UUID
    kind: ItemKind
    text: str
    unit: str
    order: int
    section: str
    critical: bool
    min: str | None = None
    max: str | None = None
    is_current: bool = Field(default=True, description="The latest version has this item.")
    answer_count: int = 0
    failed_count: int = 0
    failure_pct: Decimal | None = None
    spread: list[OptionCount] = Field(default_factory=list)
    statistics: NumberStatistics | None = None
    recent_answers: list[TextAnswer] = Field(default_factory=list)


class FormFigures(Schema):
    task_count: int
    completed_count: int
    missed_count: int
    response_count: int = Field(description="Completed tasks plus additional survey responses.")
    failed_count: int = Field(description="Those of them that did not pass.")
    finding_count: int = Field(description="Their failed answers.")
    average_score_pct: Decimal | None


class FormOverview(FormFigures):
    template_id: UUID


class FormOverviewList(Schema):
    items: list[FormOverview]


class FormReport(FormFigures):
    completion_pct: Decimal | None
    on_time_pct: Decimal | None
    labels: list[str] = Field(description="Those of the period, whatever the label filter.")
    items: list[ItemReport] = Field(description="The highest failure rate first.")


class RecordAnswer(Schema):
    item_id: UUID
    unit: str
    value: str | None
    comment: str | None
    failed: bool


class FormRecord(TaskSummary):
    missed: bool = False
    key_answers: list[RecordAnswer] = Field(default=[], description="The numbers and the failures.")


class ReadingGroup(Schema):
    at: datetime
    min: Decimal
    max: Decimal
    failed: bool


class ReadingList(Schema):
    items: list[ReadingGroup]


class CertificationStatus(StrEnum):
    VALID = auto()
    EXPIRING = auto()
    EXPIRED = auto()
    NONE = auto()


class Certification(Schema):
    id: UUID
    display_name: str
    status: CertificationStatus
    certificate: TaskSummary | None = Field(description="The latest passed attempt.")
    pending_attempt: TaskSummary | None = Field(description="One that is open or awaits grades.")
    needs_assignment: bool


class CertificationList(Schema):
    items: list[Certification]


class UrgentTask(Schema):
    task: TaskSummary
    findings: list[Finding] = Field(description="Empty if only a snapshot has one.")


class GroupProgress(Schema):
    """The tasks due today of one department or one template."""

    id: UUID | None
    name: str | None
    task_count: int
    done_count: int
    overdue_count: int
    missed_count: int


class TeamDay(Schema):
    date: dt.date
    urgent_tasks: list[UrgentTask] = Field(
        description="Up to three to review, with a critical failure or a reading out of range."
    )
    grouping: Literal["department", "template"] = Field(
        description="By template if today's tasks are all of one department."
    )
    groups: list[GroupProgress]
    failed_review_count: int = Field(description="Those in the review queue with failed items.")
    done_count: int = Field(description="Due today and submitted.")
    open_count: int = Field(description="Due later today.")
    today_count: int = Field(description="Due today, whatever their status.")
    overdue_count: int = Field(description="Past their deadline, whatever its day, and not missed.")
    missed_count: int = Field(description="Closed without a submission in the last 24 hours.")
    review_count: int
    on_shift_count: int
    flagged_shift_count: int
    people_count: int
