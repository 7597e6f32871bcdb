"""The answer to one item."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field, fields
from operator import attrgetter
from typing import Annotated
from uuid import UUID

from pydantic import Field, with_config

from tickwell.core.changes import FieldTimestamps
from tickwell.core.schemas import Schema
from tickwell.forms.conflicts import Author, Conflict
from tickwell.forms.items import TemplateItem


# Not a Schema, because a write copies each answer several times, and a dataclass is faster at that.
@with_config(Schema.model_config)
@dataclass(slots=True)
class Answer:
    item_id: UUID
    value: str | None = None
    unparsed_text: Annotated[
        str | None, Field(description="What the user typed, if the phone could not parse it.")
    ] = None
    not_applicable: bool = False
    comment: str | None = None
    photo_ids: list[UUID] = field(default_factory=list)
    grade: Annotated[int | None, Field(description="Points that the reviewer awarded.")] = None
    earned: Annotated[str | None, Field(description="Points earned when last scored.")] = None
    answered: Annotated[bool, Field(description="It had a valid value when last scored.")] = False
    failed: Annotated[bool, Field(description="It had failed when last scored.")] = False
    changed_at: FieldTimestamps = field(default_factory=dict)
    given_by: Author | None = None
    commented_by: Author | None = None
    conflicts: list[Conflict] = field(default_factory=list)

    def copy(self) -> "Answer":
        return Answer(*get_field_values(self))

    @property
    def shown_value(self) -> tuple[str | None, bool]:
        """The text, valid or not, and whether N/A replaces it."""
        return (None, True) if self.not_applicable else (self.value or self.unparsed_text, False)

    @property
    def content(self) -> tuple[object, ...]:
        """Equal for two answers that read the same."""
        return self.shown_value, self.comment or None, set(self.photo_ids)


get_field_values = attrgetter(*(answer_field.name for answer_field in fields(Answer)))


class Finding(Schema):
    item: TemplateItem
    answer: Answer


def has_text(text: str | None) -> bool:
    return bool(text and text.strip())


def is_not_applicable(item: TemplateItem, answer: Answer) -> bool:
    return item.allow_not_applicable and answer.not_applicable


def list_photo_ids(answers: Iterable[Answer]) -> list[UUID]:
    return [photo_id for answer in answers for photo_id in answer.photo_ids]


def align_answers(items: Sequence[TemplateItem], answers: Sequence[Answer]) -> list[Answer]:
    """Return each item's answer, or an empty one."""
    answers_by_item_id = {answer.item_id: answer for answer in answers}
    return [answers_by_item_id.get(item.id) or Answer(item_id=item.id) for item in items]


def pair_answers(
    items: Sequence[TemplateItem], answers: Sequence[Answer]
) -> list[tuple[TemplateItem, Answer]]:
    return list(zip(items, align_answers(items, answers), strict=True))
