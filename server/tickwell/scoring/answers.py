"""The answer to one item, and the canonical form of its value."""

import re
from datetime import datetime
from uuid import UUID

from pydantic import Field

from tickwell.schemas import Schema
from tickwell.sync.changes import FieldTimestamps
from tickwell.templates.items import MONEY_PATTERN, NUMBER_PATTERN, ItemKind, TemplateItem

INSTANT_PATTERN = r"[0-9]{4}(-[0-9]{2}){2}T([01][0-9]|2[0-3])(:[0-5][0-9]){2}(\.[0-9]{1,6})?Z"


class Answer(Schema):
    item_id: UUID
    value: str | None = None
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


def is_instant(value: str) -> bool:
    try:
        datetime.fromisoformat(value)
    except ValueError:
        return False
    return re.fullmatch(INSTANT_PATTERN, value) is not None


def has_valid_value(item: TemplateItem, answer: Answer) -> bool:
    value = answer.value or ""
    match item.kind:
        case ItemKind.YESNO:
            return value in ("yes", "no")
        case ItemKind.SCORE5:
            return value in ("1", "2", "3", "4", "5")
        case ItemKind.NUMBER:
            return re.fullmatch(NUMBER_PATTERN, value) is not None
        case ItemKind.MONEY:
            return re.fullmatch(MONEY_PATTERN, value) is not None
        case ItemKind.TEXT:
            return has_text(value)
        case ItemKind.CHOICE:
            return value in map(str, range(len(item.options)))
        case ItemKind.PHOTO:
            return bool(answer.photo_ids)
        case ItemKind.DATETIME:
            return is_instant(value)
