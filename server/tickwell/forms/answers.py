"""The answer to one item."""

from collections.abc import Iterable, Sequence
from uuid import UUID

from pydantic import Field

from tickwell.core.changes import FieldTimestamps
from tickwell.core.schemas import Schema
from tickwell.forms.conflicts import Author, Conflict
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
    given_by: Author | None = None
    commented_by: Author | None = None
    conflicts: list[Conflict] = Field(default_factory=list)

    @property
    def shown_value(self) -> tuple[str | None, bool]:
        """The text, valid or not, and whether N/A replaces it."""
        return (None, True) if self.not_applicable else (self.value or self.unparsed_text, False)

    @property
    def content(self) -> tuple[object, ...]:
        """Equal for two answers that read the same."""
        return self.shown_value, self.comment or None, set(self.photo_ids)


class Finding(Schema):
    item: TemplateItem
    answer: Answer


def has_text(text: str | None) -> bool:
    return bool(text and text.strip())


def is_not_applicable(item: TemplateItem, answer: Answer) -> bool:
    return item.allow_not_applicable and answer.not_applicable


def list_photo_ids(answers: Iterable[Answer]) -> list[UUID]:
    return [photo_id for answer in answers for photo_id in answer.photo_ids]


def pair_answers(
    items: Sequence[TemplateItem], answers: Sequence[Answer]
) -> list[tuple[TemplateItem, Answer]]:
    """Pair each item with its answer, or with an empty one."""
    answers_by_item_id = {answer.item_id: answer for answer in answers}
    return [(item, answers_by_item_id.get(item.id) or Answer(item_id=item.id)) for item in items]
