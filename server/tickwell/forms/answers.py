"""The answer to one item."""

from uuid import UUID

from pydantic import Field

from tickwell.core.changes import FieldTimestamps
from tickwell.core.schemas import Schema
from tickwell.forms.items import TemplateItem


class Answer(Schema):
    item_id: UUID
    value: str | None = None
    unparsed_text: str | None = Field(
        default=None, description="What the user typed, if the phone could not read it as a value."
    )
    not_applicable: bool = False
    comment: str | None = None
    photo_ids: list[UUID] = Field(default_factory=list)
    grade: int | None = Field(default=None, description="Points that the reviewer awarded.")
    earned: str | None = Field(default=None, description="Points earned when last scored.")
    answered: bool = Field(default=False, description="It had a valid value when last scored.")
    failed: bool = Field(default=False, description="It had failed when last scored.")
    changed_at: FieldTimestamps = Field(default_factory=dict)


def has_text(text: str | None) -> bool:
    return bool(text and text.strip())


def is_not_applicable(item: TemplateItem, answer: Answer) -> bool:
    return item.allow_not_applicable and answer.not_applicable
