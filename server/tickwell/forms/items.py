"""The definition of one question of a template."""

from decimal import Decimal
from enum import StrEnum, auto
from typing import Annotated, Literal
from uuid import UUID, uuid4

from pydantic import Field, StringConstraints

from tickwell.core import limits
from tickwell.core.schemas import InputSchema, LongText, ShortText, Storable

INTEGER_PATTERN = rf"-?[0-9]{{1,{limits.MAX_INTEGER_DIGITS}}}"
NUMBER_PATTERN = rf"^{INTEGER_PATTERN}(\.[0-9]{{1,{limits.MAX_NUMBER_DECIMALS}}})?$"
MONEY_PATTERN = rf"^{INTEGER_PATTERN}\.[0-9]{{{limits.MONEY_DECIMALS}}}$"

DecimalText = Annotated[str, StringConstraints(pattern=NUMBER_PATTERN)]
ItemText = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=limits.MAX_ITEM_TEXT_LENGTH),
    Storable,
]
Unit = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=limits.MAX_UNIT_LENGTH), Storable
]
OptionIndex = Annotated[int, Field(ge=0, lt=limits.MAX_OPTION_COUNT)]
Points = Annotated[int, Field(ge=0, le=limits.MAX_POINTS)]


class ItemKind(StrEnum):
    YESNO = auto()
    SCORE5 = auto()
    NUMBER = auto()
    MONEY = auto()
    TEXT = auto()
    CHOICE = auto()
    PHOTO = auto()
    DATETIME = auto()
    MULTICHOICE = auto()
    SIGNATURE = auto()
    CALCULATION = auto()


class Evidence(StrEnum):
    NONE = auto()
    COMMENT = auto()
    PHOTO = auto()


class Condition(InputSchema):
    """Holds if an earlier item has any of `values` or, with `failed`, if its answer fails."""

    item_id: UUID
    values: list[ShortText] = Field(default=[], max_length=limits.MAX_OPTION_COUNT)
    failed: bool = False


class Term(InputSchema):
    item_id: UUID
    sign: Literal[1, -1]


class TemplateItem(InputSchema):
    id: UUID = Field(default_factory=uuid4, description="Stays the same across versions.")
    order: int = Field(default=0, description="The item's index, which the server assigns.")
    kind: ItemKind
    text: ItemText
    points: Points = 0
    required: bool = False
    options: list[ShortText] = Field(default=[], max_length=limits.MAX_OPTION_COUNT)
    correct_option: OptionIndex | None = Field(
        default=None,
        description="An index into options. For yesno, 0 or null is Yes and 1 is No.",
    )
    correct_options: list[OptionIndex] | None = Field(
        default=None, max_length=limits.MAX_OPTION_COUNT, description="A multichoice's correct set."
    )
    neutral: bool = Field(default=False, description="A yesno without points that never fails.")
    terms: list[Term] = Field(default=[], max_length=limits.MAX_OPTION_COUNT)
    visible_if: Condition | None = None
    min: DecimalText | None = None
    max: DecimalText | None = None
    section: ShortText = ""
    instructions: LongText = ""
    unit: Unit = ""
    totalled: bool | None = Field(default=None, description="Null means only for kind money.")
    allow_not_applicable: bool = False
    critical: bool = False
    evidence_on_fail: Evidence = Evidence.NONE
    key_hidden: bool = Field(
        default=False, description="The server has withheld the correct answers and the range."
    )

    @property
    def is_totalled(self) -> bool:
        return self.kind is ItemKind.MONEY if self.totalled is None else self.totalled

    def is_in_range(self, value: Decimal) -> bool:
        is_above_min = self.min is None or value >= Decimal(self.min)
        return is_above_min and (self.max is None or value <= Decimal(self.max))
