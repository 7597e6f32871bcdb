"""Everything that differs between item kinds. The app's table is src/domain/itemKinds.js."""

import re
from collections.abc import Callable, Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from enum import StrEnum, auto
from typing import NamedTuple

from tickwell.core import limits
from tickwell.forms.answers import Answer, has_text
from tickwell.forms.items import MONEY_PATTERN, NUMBER_PATTERN, ItemKind, TemplateItem

INSTANT_PATTERN = r"[0-9]{4}(-[0-9]{2}){2}T([01][0-9]|2[0-3])(:[0-5][0-9]){2}(\.[0-9]{1,6})?Z"
COORDINATE_PATTERN = r"-?[0-9]{1,4}(?:\.[0-9]{1,2})?"
POINT_PATTERN = f"{COORDINATE_PATTERN}[ ,]{COORDINATE_PATTERN}"
SIGNATURE_PATTERN = f"M ?{POINT_PATTERN}(?: ?[ML] ?{POINT_PATTERN})+"
SUM_PATTERN = r"-?[0-9]+(\.[0-9]+)?"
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
    can_have_points: bool = True
    # Its value is the sum of its terms, and nobody answers it.
    is_calculated: bool = False
    max_value_length: int = limits.MAX_LONG_TEXT_LENGTH

    @property
    def is_graded(self) -> bool:
        return self.score_value is None

    @property
    def is_numeric(self) -> bool:
        return self.aggregation is Aggregation.STATISTICS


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


def format_indexes(indexes: Iterable[int]) -> str:
    return ",".join(map(str, sorted(set(indexes))))


def is_option_set(item: TemplateItem, value: str) -> bool:
    parts = value.split(",")
    indexes = [index for index in range(len(item.options)) if str(index) in parts]
    return bool(indexes) and value == format_indexes(indexes)


def score_option_set(item: TemplateItem, value: str) -> Outcome:
    return PASSED if value == format_indexes(item.correct_options or []) else FAILED


def build_decimal_rules(pattern: str, *, is_calculated: bool = False) -> KindRules:
    return KindRules(
        is_calculated=is_calculated,
        is_valid_value=lambda item, value: re.fullmatch(pattern, value) is not None,
        score_value=lambda item, value: PASSED if item.is_in_range(Decimal(value)) else FAILED,
        has_key=lambda item: item.min is not None or item.max is not None,
        aggregation=Aggregation.STATISTICS,
    )


KIND_RULES = {
    ItemKind.YESNO: KindRules(
        is_valid_value=lambda item, value: value in YES_NO_VALUES,
        score_value=score_yes_no,
        has_key=lambda item: not item.neutral,
        needs_key_to_score=True,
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
    ItemKind.MULTICHOICE: KindRules(
        is_valid_value=is_option_set,
        score_value=score_option_set,
        has_key=lambda item: bool(item.correct_options),
        needs_key_to_score=True,
        uses_options=True,
        aggregation=Aggregation.SPREAD,
    ),
    ItemKind.SIGNATURE: KindRules(
        is_valid_value=lambda item, value: re.fullmatch(SIGNATURE_PATTERN, value) is not None,
        can_have_points=False,
        max_value_length=limits.MAX_SIGNATURE_LENGTH,
    ),
    ItemKind.CALCULATION: build_decimal_rules(SUM_PATTERN, is_calculated=True),
}


def list_possible_values(item: TemplateItem) -> Sequence[str]:
    """Return the values that a condition can name; none for a kind with free input."""
    rules = KIND_RULES[item.kind]
    return list(map(str, range(len(item.options)))) if rules.uses_options else rules.fixed_values


def has_valid_value(item: TemplateItem, answer: Answer) -> bool:
    is_valid_value = KIND_RULES[item.kind].is_valid_value
    return is_valid_value(item, answer.value or "") if is_valid_value else bool(answer.photo_ids)
