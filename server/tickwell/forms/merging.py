"""Merges a write's changes into a task's answers."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from pydantic import Field

from tickwell.core import limits
from tickwell.core.changes import FieldChange, resolve_changes
from tickwell.core.errors import InvalidFieldError
from tickwell.core.schemas import LongText
from tickwell.forms.answers import Answer
from tickwell.forms.items import TemplateItem


class AnswerChange(FieldChange):
    metadata_fields = FieldChange.metadata_fields | {"item_id"}

    item_id: UUID
    value: LongText | None = None
    unparsed_text: LongText | None = None
    not_applicable: bool = False
    comment: LongText | None = None
    photo_ids: list[UUID] = Field(default_factory=list, max_length=limits.MAX_PHOTO_COUNT)


def merge_change(answer: Answer, change: AnswerChange, now: datetime) -> Answer:
    values, timestamps = resolve_changes(answer.changed_at, [change], now)
    # A grade applies only to the content that the reviewer saw.
    is_edited = any(getattr(answer, name) != values[name] for name in values.keys() - {"comment"})
    grade = None if is_edited else answer.grade
    return answer.model_copy(update=values | {"changed_at": timestamps, "grade": grade})


def merge_answers(
    items: Sequence[TemplateItem],
    answers: Sequence[Answer],
    changes: Sequence[AnswerChange],
    now: datetime,
) -> list[Answer]:
    """Return `answers` with `changes` applied, in item order. The arguments are not modified."""
    items_by_id = {item.id: item for item in items}
    merged = {answer.item_id: answer for answer in answers}
    for index, change in enumerate(changes):
        item = items_by_id.get(change.item_id)
        if item is None:
            message = f"Item {change.item_id} is not in the task's template version"
            raise InvalidFieldError(f"changes.{index}.itemId", "unknown_item", message)
        if change.not_applicable and not item.allow_not_applicable:
            message = f"Item {item.id} does not allow notApplicable"
            raise InvalidFieldError(f"answers.{item.id}", "invalid_value", message)
        merged[item.id] = merge_change(merged.get(item.id) or Answer(item_id=item.id), change, now)
    return [merged[item.id] for item in items if item.id in merged]
