"""Merges a write's changes into a task's answers."""

from collections.abc import Iterable, Sequence
from dataclasses import replace
from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from tickwell.core import limits
from tickwell.core.changes import (
    PhotoChange,
    resolve_changes,
    resolve_photo_changes,
)
from tickwell.core.errors import InvalidFieldError
from tickwell.core.schemas import LongText, Storable
from tickwell.forms.answers import Answer, has_text
from tickwell.forms.conflicts import Author, Conflict, add_conflict, is_same_session
from tickwell.forms.item_kinds import KIND_RULES
from tickwell.forms.items import TemplateItem

AnswerValue = Annotated[str, StringConstraints(max_length=limits.MAX_SIGNATURE_LENGTH), Storable]


class AnswerChange(PhotoChange):
    metadata_fields = PhotoChange.metadata_fields | {"item_id"}

    item_id: UUID
    value: AnswerValue | None = None
    unparsed_text: LongText | None = None
    not_applicable: bool = False
    comment: LongText | None = None


ChangesByItemId = dict[UUID, list[AnswerChange]]


def group_changes(
    items: Sequence[TemplateItem], changes: Sequence[AnswerChange]
) -> ChangesByItemId:
    """Group the changes by item, and refuse any that the items do not allow."""
    items_by_id = {item.id: item for item in items}
    changes_by_item_id: ChangesByItemId = {}
    for index, change in enumerate(changes):
        item = items_by_id.get(change.item_id)
        if item is None:
            message = f"Item {change.item_id} is not in the task's template version"
            raise InvalidFieldError(f"changes.{index}.itemId", "unknown_item", message)
        if change.not_applicable and not item.allow_not_applicable:
            message = f"Item {item.id} does not allow notApplicable"
            raise InvalidFieldError(f"answers.{item.id}", "invalid_value", message)
        if len(change.value or "") > (max_length := KIND_RULES[item.kind].max_value_length):
            message = f"value of item {item.id} exceeds {max_length} characters"
            raise InvalidFieldError(f"changes.{index}.value", "string_too_long", message)
        changes_by_item_id.setdefault(item.id, []).append(change)
    return changes_by_item_id


def apply_changes(answer: Answer, changes: Sequence[AnswerChange], now: datetime) -> Answer:
    """Modify `answer` by the changes that are at least as recent as its fields, and return it."""
    values, answer.changed_at = resolve_changes(answer.changed_at, changes, now)
    for name, value in values.items():
        setattr(answer, name, value)
    answer.photo_ids = resolve_photo_changes(answer.photo_ids, answer.changed_at, changes, now)
    return answer


def build_value_conflict(answer: Answer, author: Author | None) -> Conflict:
    value, not_applicable = answer.shown_value
    return Conflict(
        value=value,
        not_applicable=not_applicable,
        author_name=author.name if author else None,
        changed_at=answer.changed_at.get("notApplicable" if not_applicable else "value"),
    )


def build_comment_conflict(answer: Answer, author: Author | None) -> Conflict:
    return Conflict(
        comment=answer.comment,
        author_name=author.name if author else None,
        changed_at=answer.changed_at.get("comment"),
    )


def list_conflicts(
    stored: Answer, proposed: Answer, merged: Answer, author: Author
) -> list[Conflict]:
    """Add whichever of two login sessions' values and comments did not end up in `merged`."""
    conflicts = stored.conflicts
    if not is_same_session(stored.given_by, author):
        for answer, answer_author in ((stored, stored.given_by), (proposed, author)):
            if answer.shown_value != merged.shown_value:
                conflicts = add_conflict(conflicts, build_value_conflict(answer, answer_author))
    if not is_same_session(stored.commented_by, author):
        for answer, answer_author in ((stored, stored.commented_by), (proposed, author)):
            if answer.comment != merged.comment:
                conflicts = add_conflict(conflicts, build_comment_conflict(answer, answer_author))
    return conflicts


def merge_answer(
    stored: Answer, changes: Sequence[AnswerChange], author: Author, now: datetime
) -> Answer:
    merged = apply_changes(stored.copy(), changes, now)
    if stored.changed_at:
        proposed = apply_changes(replace(stored, changed_at={}), changes, now)
        merged.conflicts = list_conflicts(stored, proposed, merged, author)
    has_new_value = merged.shown_value != stored.shown_value
    has_new_photos = merged.photo_ids != stored.photo_ids
    if has_new_value or (has_new_photos and not any(merged.shown_value)):
        merged.given_by = author
    if merged.comment != stored.comment:
        merged.commented_by = author
    # A grade applies only to the content that the reviewer saw.
    if stored.grade is not None and (has_new_value or has_new_photos):
        merged.grade = None
    return merged


def merge_answers(
    items: Sequence[TemplateItem],
    answers: Sequence[Answer],
    changes: ChangesByItemId,
    author: Author,
    now: datetime,
) -> list[Answer]:
    """Return `answers` in item order, with the later edit of each field."""
    merged = {answer.item_id: answer for answer in answers}
    for item_id, item_changes in changes.items():
        stored = merged.get(item_id) or Answer(item_id=item_id)
        merged[item_id] = merge_answer(stored, item_changes, author, now)
    return [answer for item in items if (answer := merged.get(item.id))]


def copy_content(answer: Answer) -> Answer:
    return Answer(
        item_id=answer.item_id,
        value=answer.value,
        unparsed_text=answer.unparsed_text,
        not_applicable=answer.not_applicable,
        comment=answer.comment,
        photo_ids=answer.photo_ids,
    )


def overlay_changes(
    answers: Iterable[Answer], changes: ChangesByItemId, now: datetime
) -> list[Answer]:
    """Return the content of `answers` with every change applied, whatever its time."""
    overlaid = {answer.item_id: copy_content(answer) for answer in answers}
    for item_id, item_changes in changes.items():
        answer = overlaid.get(item_id) or Answer(item_id=item_id)
        overlaid[item_id] = apply_changes(answer, item_changes, now)
    return list(map(copy_content, overlaid.values()))


def restore_answer(current: Answer, submitted: Answer, author: Author) -> Answer:
    """Give `current` the content of `submitted`. What that replaces is kept, photos included."""
    restored = current.copy()
    restored.photo_ids = list(dict.fromkeys(current.photo_ids + submitted.photo_ids))
    if current.shown_value != submitted.shown_value:
        restored.value, restored.unparsed_text = submitted.value, submitted.unparsed_text
        restored.not_applicable = submitted.not_applicable
        restored.conflicts = add_conflict(
            restored.conflicts, build_value_conflict(current, current.given_by)
        )
        restored.given_by, restored.grade = author, None
    if has_text(submitted.comment) and current.comment != submitted.comment:
        restored.conflicts = add_conflict(
            restored.conflicts, build_comment_conflict(current, current.commented_by)
        )
        restored.comment, restored.commented_by = submitted.comment, author
    return restored
