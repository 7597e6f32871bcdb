"""The definition of one question of a template."""

from decimal import Decimal
from enum import StrEnum, auto
from typing import Annotated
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


class Evidence(StrEnum):
    NONE = auto()
    COMMENT = auto()
    PHOTO = auto()


class TemplateItem(InputSchema):
    id: UUID = Field(default_factory=uuid4, description="Stays the same across versions.")
    order: int = Field(default=0, description="The item's index, which the server assigns.")
    kind: ItemKind
    text: ItemText
    points: Points = 0
    required: bool = False
    options: list[ShortText] = Field(default=[], max_length=limits.MAX_OPTION_COUNT)
    correct_option: int | None = Field(
        default=None,
        ge=0,
        lt=limits.MAX_OPTION_COUNT,
        description="An index into options. For yesno, 0 or null is Yes and 1 is No.",
    )
    min: DecimalText | None = None
    max: DecimalText | None = None
    section: ShortText = ""
    instructions: LongText = ""
    unit: Unit = ""
    allow_not_applicable: bool = False
    critical: bool = False
    evidence_on_fail: Evidence = Evidence.NONE
    key_hidden: bool = Field(
        default=False, description="The server has withheld correctOption, min and max."
    )

    def is_in_range(self, value: Decimal) -> bool:
        is_above_min = self.min is None or value >= Decimal(self.min)
        return is_above_min and (self.max is None or value <= Decimal(self.max))
