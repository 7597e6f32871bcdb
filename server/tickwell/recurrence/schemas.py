from datetime import datetime, time
from uuid import UUID

from pydantic import Field, field_validator

from tickwell.recurrence.occurrences import Frequency
from tickwell.schemas import Schema
from tickwell.tasks.models import CompletionMode
from tickwell.tasks.schemas import AssignmentSettings
from tickwell.templates.form_types import FormType


class RuleUpdate(AssignmentSettings):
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


class RuleFields(Schema):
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


class RuleRead(RuleFields):
    template_name: str
    type: FormType
    department_name: str | None
    assignees: list[AssigneeRead] = Field(
        description="Those of assigneeIds who are active and in the scope of the rule's owner."
    )
    next_due_at: datetime = Field(description="For a paused rule, the deadline if resumed now.")
