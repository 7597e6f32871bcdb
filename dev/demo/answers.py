"""Generates plausible answers."""

from datetime import datetime
from decimal import Decimal
from random import Random
from uuid import UUID

from tickwell.forms.items import Evidence, ItemKind, TemplateItem
from tickwell.forms.merging import AnswerChange

FAILURE_COMMENTS = (
    "Put right straight away.",
    "Reported to the shift lead.",
    "Left over from last night's close.",
)
SIGNATURE = "M80 170L130 50L170 170L100 125L240 110L250 160L300 105L320 160L400 90L520 130"
TEXT_ANSWERS = ("Nothing to add.", "Busier than usual, otherwise fine.", "All as expected.")


def generate_quantity(item: TemplateItem, *, is_failing: bool, random: Random) -> str:
    low = float(item.min or float(item.max or 4) - 4)
    high = float(item.max or low + 900)
    value = high + random.uniform(0.5, 3) if is_failing else random.uniform(low, high)
    return str(round(Decimal(value), 1 if item.kind is ItemKind.NUMBER else 2) + 0)


def generate_value(
    item: TemplateItem, *, is_failing: bool, at: datetime, random: Random
) -> str | None:
    match item.kind:
        case ItemKind.YESNO:
            return "no" if is_failing != (item.correct_option == 1) else "yes"
        case ItemKind.SCORE5:
            return "2" if is_failing else random.choice("344555")
        case ItemKind.NUMBER | ItemKind.MONEY | ItemKind.CALCULATION:
            return generate_quantity(item, is_failing=is_failing, random=random)
        case ItemKind.CHOICE if item.correct_option is not None:
            return str((item.correct_option + is_failing) % len(item.options))
        case ItemKind.CHOICE | ItemKind.MULTICHOICE:
            return str(random.randrange(len(item.options)))
        case ItemKind.TEXT:
            return random.choice(TEXT_ANSWERS)
        case ItemKind.DATETIME:
            return f"{at:%Y-%m-%dT%H:%M}:00Z"
    return SIGNATURE if item.kind is ItemKind.SIGNATURE else None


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


def balance_terms(calculation: TemplateItem, changes: dict[UUID, AnswerChange]) -> None:
    """Set the last term so that the calculation comes to the value that was generated for it."""
    *terms, last_term = calculation.terms
    subtotal = sum(term.sign * Decimal(changes[term.item_id].value) for term in terms)
    remainder = Decimal(changes[calculation.id].value) - subtotal
    changes[last_term.item_id].value = str(last_term.sign * remainder)
