from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from tickwell.pagination import PageQuery
from tickwell.periods import PeriodQuery
from tickwell.schemas import Instant, Name, Schema
from tickwell.shifts.models import CorrectionAction
from tickwell.sync.changes import MAX_CHANGE_COUNT, FieldChange, FieldTimestamps

MINUTES_PER_YEAR = 525_600

BreakMinutes = Annotated[int, Field(ge=0, le=MINUTES_PER_YEAR)]


class ShiftChange(FieldChange):
    start: Instant | None = None
    end: Instant | None = None
    break_minutes: BreakMinutes = 0
    break_started_at: Instant | None = None


class ShiftWrite(Schema):
    write_id: UUID
    type: Literal["shift"]
    record_id: UUID
    changes: list[ShiftChange] = Field(max_length=MAX_CHANGE_COUNT)


class ShiftVoid(Schema):
    reason: Name


class ShiftTimes(ShiftVoid):
    start: Instant
    end: Instant | None = Field(description="Null leaves the shift open.")
    break_minutes: BreakMinutes = 0


class ShiftUpdate(ShiftTimes):
    base_revision: int = Field(description="The revision that the manager saw.")


class ShiftCreate(ShiftTimes):
    id: UUID
    user_id: UUID


class HoursQuery(PageQuery, PeriodQuery):
    pass


class ShiftQuery(HoursQuery):
    user_id: UUID | None = None
    state: Literal["open", "flagged"] | None = Field(
        default=None, description="Selects shifts of any period."
    )


class CorrectionRead(Schema):
    action: CorrectionAction
    corrector_name: str
    reason: str
    at: datetime
    previous_start: datetime | None
    previous_end: datetime | None
    previous_break_minutes: int


class ShiftRead(Schema):
    id: UUID
    user_id: UUID
    user_name: str
    start: datetime
    end: datetime | None
    break_minutes: int
    break_started_at: datetime | None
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
    can_correct: bool
