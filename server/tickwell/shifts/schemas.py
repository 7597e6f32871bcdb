from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from tickwell.core.calendar import PeriodQuery
from tickwell.core.changes import MAX_CHANGE_COUNT, FieldChange, FieldTimestamps, RecordWrite
from tickwell.core.pagination import PageQuery
from tickwell.core.schemas import InputSchema, Instant, Name, Schema
from tickwell.models.shifts import CorrectionAction, Interval, PhoneReport

MINUTES_PER_YEAR = 525_600

BreakMinutes = Annotated[int, Field(ge=0, le=MINUTES_PER_YEAR)]


class ShiftChange(FieldChange):
    start: Instant | None = None
    end: Instant | None = None
    break_minutes: BreakMinutes = 0
    break_started_at: Instant | None = None


class ShiftWrite(RecordWrite):
    type: Literal["shift"]
    changes: list[ShiftChange] = Field(max_length=MAX_CHANGE_COUNT, fail_fast=True)
    breaks: list[Interval] = Field(
        default=[], max_length=MAX_CHANGE_COUNT, description="The breaks that this write ends."
    )


class ShiftVoid(InputSchema):
    reason: Name


class ShiftTimes(InputSchema):
    start: Instant
    end: Instant | None = Field(description="Null leaves the shift open.")
    break_minutes: BreakMinutes = 0
    includes_running_break: bool = Field(
        default=False, description="breakMinutes covers it. A changed breakMinutes always does."
    )
    reason: Name


class ShiftUpdate(ShiftTimes):
    base_revision: int = Field(description="The revision that the manager saw.")


class ShiftCreate(ShiftTimes):
    id: UUID
    user_id: UUID


class HoursQuery(PageQuery, PeriodQuery):
    user_id: UUID | None = None
    department_id: UUID | None = None


class ShiftQuery(HoursQuery):
    state: Literal["open", "flagged"] | None = Field(
        default=None, description="Selects shifts of any period."
    )


class CorrectionRead(Schema):
    action: CorrectionAction
    corrector_id: UUID
    corrector_name: str
    reason: str
    at: datetime
    previous_start: datetime | None
    previous_end: datetime | None
    previous_break_minutes: int
    new_start: datetime
    new_end: datetime | None
    new_break_minutes: int


class ShiftRead(Schema):
    id: UUID
    user_id: UUID
    user_name: str
    start: datetime
    end: datetime | None
    break_minutes: int
    break_started_at: datetime | None
    start_received_at: datetime | None
    end_received_at: datetime | None
    start_date: date = Field(description="In the organisation's time zone.")
    needs_confirmation: bool
    disputed: bool
    phone_reports: list[PhoneReport]
    overlapping: bool
    locked: bool
    voided_at: datetime | None
    corrections: list[CorrectionRead]
    changed_at: FieldTimestamps
    updated_at: datetime
    revision: int


class ShiftListItem(ShiftRead):
    can_correct: bool = False


class HoursRead(Schema):
    id: UUID
    display_name: str
    worked_minutes: int
    shift_count: int
    open_count: int
    flagged_count: int
    can_correct: bool
