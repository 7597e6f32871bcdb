from datetime import date, datetime, time
from typing import Annotated
from uuid import UUID
from zoneinfo import ZoneInfo

from pydantic import Field, ValidationInfo, field_validator

from tickwell.core import limits
from tickwell.core.schemas import InputSchema, InstantOrLocalTime, Schema, ShortText
from tickwell.forms.form_types import FormType
from tickwell.models.recurrence import CompletionMode, Frequency
from tickwell.tasks.schemas import TaskSummary

WindowMinutes = Annotated[int, Field(ge=0, le=limits.MAX_WINDOW_MINUTES)]


class AssignmentSettings(InputSchema):
    assignee_ids: list[UUID] = Field(default=[], max_length=limits.MAX_ASSIGNEE_COUNT)
    department_id: UUID | None = None
    due_at: InstantOrLocalTime = Field(
        description="The next deadline. Without an offset, it is in the organisation's time zone."
    )
    freq: Frequency = Frequency.NONE
    weekdays: list[Annotated[int, Field(ge=1, le=7)]] = Field(
        default=[], max_length=7, description="Limits a daily rule. 1 is Monday and 7 is Sunday."
    )
    completion_mode: CompletionMode = CompletionMode.ALL
    label: ShortText = ""
    subject_department_id: UUID | None = Field(default=None, description="The one being audited.")
    due_times: list[time] = Field(
        default=[],
        max_length=limits.MAX_DUE_TIME_COUNT,
        description="A rule's times, in the organisation's zone; dueAt then gives only the date.",
    )
    opens_before_min: WindowMinutes | None = Field(default=None, description="Null is the default.")
    closes_after_min: WindowMinutes | None = Field(default=None, description="Null is the default.")

    @field_validator("due_times")
    @classmethod
    def normalise_due_times(cls, due_times: list[time], info: ValidationInfo) -> list[time]:
        if any(due_time.tzinfo for due_time in due_times):
            raise ValueError("dueTimes must have no offset")
        freq = info.data.get("freq")
        if freq is not Frequency.DAILY and len(due_times) > (0 if freq is Frequency.NONE else 1):
            raise ValueError("dueTimes needs a freq, and several of them need freq daily")
        return sorted(set(due_times))

    @field_validator("closes_after_min")
    @classmethod
    def require_open_window(cls, minute_count: int | None, info: ValidationInfo) -> int | None:
        if minute_count == 0 == info.data.get("opens_before_min"):
            raise ValueError("opensBeforeMin and closesAfterMin cannot both be 0")
        return minute_count

    @field_validator("weekdays")
    @classmethod
    def require_daily_frequency(cls, weekdays: list[int], info: ValidationInfo) -> list[int]:
        if weekdays and info.data.get("freq") is not Frequency.DAILY:
            raise ValueError("weekdays applies only when freq is daily")
        return weekdays

    def get_local_deadline(self, time_zone: ZoneInfo) -> datetime:
        if self.due_at.tzinfo:
            return self.due_at.astimezone(time_zone)
        return self.due_at.replace(tzinfo=time_zone)


class AssignmentCreate(AssignmentSettings):
    id: UUID
    template_id: UUID


class AssignmentRead(Schema):
    items: list[TaskSummary]


class RecurrenceRuleUpdate(AssignmentSettings):
    freq: Frequency

    @field_validator("freq")
    @classmethod
    def require_recurrence(cls, freq: Frequency) -> Frequency:
        if freq is Frequency.NONE:
            raise ValueError("freq must be daily, weekly or monthly")
        return freq


class AssigneeRead(Schema):
    id: UUID
    display_name: str


class RecurrenceRuleFields(Schema):
    id: UUID
    template_id: UUID
    assignee_ids: list[UUID]
    department_id: UUID | None
    completion_mode: CompletionMode
    label: str
    freq: Frequency
    weekdays: list[int]
    subject_department_id: UUID | None
    start_date: date = Field(description="It gives a monthly rule its day.")
    due_times: list[time] = Field(description="Wall-clock times in the organisation's time zone.")
    opens_before_min: int | None
    closes_after_min: int | None
    active: bool


class RecurrenceRuleRead(RecurrenceRuleFields):
    template_name: str
    type: FormType
    department_name: str | None
    assignees: list[AssigneeRead] = Field(
        description="Those of assigneeIds who are active and in the scope of the rule's owner."
    )
    next_due_at: datetime = Field(description="For a paused rule, the deadline if resumed now.")
    next_date: date = Field(description="Of the next deadline under the latest settings.")
    due_time: time = Field(description="The first of dueTimes.")
    owner_name: str
    can_edit: bool
