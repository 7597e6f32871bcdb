from datetime import datetime, time
from typing import Annotated
from uuid import UUID
from zoneinfo import ZoneInfo

from pydantic import Field, ValidationInfo, field_validator

from tickwell.core import limits
from tickwell.core.schemas import InputSchema, InstantOrLocalTime, Schema, ShortText
from tickwell.forms.form_types import FormType
from tickwell.models.recurrence import CompletionMode, Frequency
from tickwell.tasks.schemas import TaskSummary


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
    due_time: time = Field(description="Wall-clock time in the organisation's time zone.")
    active: bool


class RecurrenceRuleRead(RecurrenceRuleFields):
    template_name: str
    type: FormType
    department_name: str | None
    assignees: list[AssigneeRead] = Field(
        description="Those of assigneeIds who are active and in the scope of the rule's owner."
    )
    next_due_at: datetime = Field(description="For a paused rule, the deadline if resumed now.")
    next_local_due_at: datetime = Field(
        description="nextDueAt as the organisation's wall-clock time."
    )
