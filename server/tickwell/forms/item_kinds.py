"""Everything that differs between item kinds. The app's table is src/domain/itemKinds.js."""

import re
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from enum import StrEnum, auto
from typing import NamedTuple

from tickwell.forms.answers import Answer, has_text
from tickwell.forms.items import MONEY_PATTERN, NUMBER_PATTERN, ItemKind, TemplateItem

INSTANT_PATTERN = r"[0-9]{4}(-[0-9]{2}){2}T([01][0-9]|2[0-3])(:[0-5][0-9]){2}(\.[0-9]{1,6})?Z"
# In the order of correctOption.
YES_NO_VALUES = ("yes", "no")
RATING_VALUES = ("5", "4", "3", "2", "1")
MAX_RATING = 5
MAX_FAILING_RATING = 2


class Outcome(NamedTuple):
    # The share of the item's points that is earned, from 0 to 1.
    fraction: Decimal
    failed: bool


PASSED = Outcome(Decimal(1), failed=False)
FAILED = Outcome(Decimal(0), failed=True)


class Aggregation(StrEnum):
    """How a report summarises the answers."""

    NONE = auto()
    SPREAD = auto()
    STATISTICS = auto()
    RECENT_TEXTS = auto()


@dataclass(frozen=True, kw_only=True)
class KindRules:
    # None if the item is answered by its photos, and not by a value.
    is_valid_value: Callable[[TemplateItem, str], bool] | None
    # None if only a reviewer's grade scores it.
    score_value: Callable[[TemplateItem, str], Outcome] | None = None
    # Whether the item says which values fail.
    has_key: Callable[[TemplateItem], bool] = lambda item: False
    # Without a key it is left out of the score; otherwise any valid value earns the points.
    needs_key_to_score: bool = False
    uses_options: bool = False
    # The possible values, for a kind that has neither options nor free input.
    fixed_values: Sequence[str] = ()
    aggregation: Aggregation = Aggregation.NONE

    @property
    def is_graded(self) -> bool:
        return self.score_value is None


def is_instant(value: str) -> bool:
    try:
        datetime.fromisoformat(value)
    except ValueError:
        return False
    return re.fullmatch(INSTANT_PATTERN, value) is not None


def score_yes_no(item: TemplateItem, value: str) -> Outcome:
    return PASSED if value == YES_NO_VALUES[item.correct_option or 0] else FAILED


def score_rating(item: TemplateItem, value: str) -> Outcome:
    return Outcome(Decimal(value) / MAX_RATING, failed=int(value) <= MAX_FAILING_RATING)


def score_choice(item: TemplateItem, value: str) -> Outcome:
    return PASSED if int(value) == item.correct_option else FAILED


def build_decimal_rules(pattern: str) -> KindRules:
    return KindRules(
        is_valid_value=lambda item, value: re.fullmatch(pattern, value) is not None,
        score_value=lambda item, value: PASSED if item.is_in_range(Decimal(value)) else FAILED,
        has_key=lambda item: item.min is not None or item.max is not None,
        aggregation=Aggregation.STATISTICS,
    )


KIND_RULES = {
    ItemKind.YESNO: KindRules(
        is_valid_value=lambda item, value: value in YES_NO_VALUES,
        score_value=score_yes_no,
        has_key=lambda item: True,
        fixed_values=YES_NO_VALUES,
        aggregation=Aggregation.SPREAD,
    ),
    ItemKind.SCORE5: KindRules(
        is_valid_value=lambda item, value: value in RATING_VALUES,
        score_value=score_rating,
        has_key=lambda item: True,
        fixed_values=RATING_VALUES,
        aggregation=Aggregation.SPREAD,
    ),
    ItemKind.NUMBER: build_decimal_rules(NUMBER_PATTERN),
    ItemKind.MONEY: build_decimal_rules(MONEY_PATTERN),
    ItemKind.TEXT: KindRules(
        is_valid_value=lambda item, value: has_text(value), aggregation=Aggregation.RECENT_TEXTS
    ),
    ItemKind.CHOICE: KindRules(
        is_valid_value=lambda item, value: value in map(str, range(len(item.options))),
        score_value=score_choice,
        has_key=lambda item: item.correct_option is not None,
        needs_key_to_score=True,
        uses_options=True,
        aggregation=Aggregation.SPREAD,
    ),
    ItemKind.PHOTO: KindRules(is_valid_value=None),
    ItemKind.DATETIME: KindRules(is_valid_value=lambda item, value: is_instant(value)),
}


def has_valid_value(item: TemplateItem, answer: Answer) -> bool:
    is_valid_value = KIND_RULES[item.kind].is_valid_value
    return is_valid_value(item, answer.value or "") if is_valid_value else bool(answer.photo_ids)
