"""Generates plausible answers."""

from datetime import datetime
from decimal import Decimal
from random import Random

from tickwell.forms.items import Evidence, ItemKind, TemplateItem
from tickwell.forms.merging import AnswerChange

FAILURE_COMMENTS = (
    "Put right straight away.",
    "Reported to the shift lead.",
    "Left over from last night's close.",
)
TEXT_ANSWERS = ("Nothing to add.", "Busier than usual, otherwise fine.", "All as expected.")


def generate_quantity(item: TemplateItem, *, is_failing: bool, random: Random) -> str:
    low = float(item.min or 0)
    high = float(item.max or low + 900)
    value = high + random.uniform(0.5, 3) if is_failing else random.uniform(low, high)
    return str(round(Decimal(value), 2 if item.kind is ItemKind.MONEY else 1) + 0)


def generate_value(
    item: TemplateItem, *, is_failing: bool, at: datetime, random: Random
) -> str | None:
    match item.kind:
        case ItemKind.YESNO:
            return "no" if is_failing != (item.correct_option == 1) else "yes"
        case ItemKind.SCORE5:
            return "2" if is_failing else random.choice("344555")
        case ItemKind.NUMBER | ItemKind.MONEY:
            return generate_quantity(item, is_failing=is_failing, random=random)
        case ItemKind.CHOICE if item.correct_option is not None:
            return str((item.correct_option + is_failing) % len(item.options))
        case ItemKind.CHOICE:
            return str(random.randrange(len(item.options)))
        case ItemKind.TEXT:
            return random.choice(TEXT_ANSWERS)
        case ItemKind.DATETIME:
            return f"{at:%Y-%m-%dT%H:%M}:00Z"
    return None


def generate_change(
    item: TemplateItem, *, failure_rate: float, at: datetime, random: Random
) -> AnswerChange:
    is_failing = random.random() < failure_rate * (0.2 if item.critical else 1)
    needs_comment = is_failing and item.evidence_on_fail is not Evidence.NONE
    return AnswerChange(
        item_id=item.id,
        changed_at=at,
        value=generate_value(item, is_failing=is_failing, at=at, random=random),
        comment=random.choice(FAILURE_COMMENTS) if needs_comment else None,
    )
