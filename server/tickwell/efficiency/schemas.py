import datetime as dt
from decimal import Decimal
from typing import Literal
from uuid import UUID

from pydantic import Field

from tickwell.core.calendar import PeriodQuery
from tickwell.core.schemas import Schema
from tickwell.forms.form_types import FormType


class EfficiencyQuery(PeriodQuery):
    type: FormType | None = None
    user_id: UUID | None = None
    department_id: UUID | Literal["none"] | None = Field(
        default=None, description='"none" selects the users without a department.'
    )


class EfficiencySummary(Schema):
    efficiency: Decimal | None = None
    average_score_pct: Decimal | None = None
    on_time_pct: Decimal | None = None
    task_count: int = 0
    done_count: int = 0
    on_time_count: int = 0
    scored_count: int = 0


class TrendPoint(EfficiencySummary):
    """The period's running figures up to the end of an interval. A future one is empty."""

    date: dt.date = Field(description="A day or, for a quarter, the first day of a week.")


class RankedEntry(EfficiencySummary):
    name: str | None


class MemberEntry(RankedEntry):
    id: UUID | None = Field(description="Null for a department's team tasks.")
    department_id: UUID | None
    department_name: str | None
    active: bool


class DepartmentEntry(RankedEntry):
    id: UUID | None = Field(description="Null for the users without a department.")
    people_count: int = Field(description="Its active users.")
    visible_people_count: int = Field(description="Those of them in the caller's scope.")


class EfficiencyRead(Schema):
    summary: EfficiencySummary
    previous: EfficiencySummary = Field(description="The summary of the period before.")
    trend: list[TrendPoint]
    users: list[MemberEntry]
    departments: list[DepartmentEntry]
