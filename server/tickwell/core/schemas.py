"""The base model and the field types that request and response schemas share."""

import re
from datetime import UTC, datetime
from typing import Annotated, Generic, Self, TypeVar

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    StringConstraints,
)
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

from tickwell.core import limits

MIN_YEAR = 1970
MAX_YEAR = 2200
UNSTORABLE_CHARACTERS = re.compile("[\x00\ud800-\udfff]")


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )

    @classmethod
    def from_record(cls, record: object) -> Self:
        # Looking each attribute up by its alias first would raise an exception per field.
        return cls.model_validate(record, by_alias=False, by_name=True)


class InputSchema(Schema):
    """The body or query of an online route. It refuses unknown fields, which are mistakes.

    Queued writes use Schema, so that work is stored even if a field has since been retired.
    """

    model_config = ConfigDict(extra="forbid")


def remove_unstorable_characters(value: object) -> object:
    """Remove NUL and unpaired surrogates, which pasted text can hold and PostgreSQL cannot."""
    return UNSTORABLE_CHARACTERS.sub("", value) if isinstance(value, str) else value


def validate_year(instant: datetime) -> datetime:
    if not MIN_YEAR <= instant.year <= MAX_YEAR:
        raise PydanticCustomError(
            "year_out_of_range",
            "Year should be between {min_year} and {max_year}",
            {"min_year": MIN_YEAR, "max_year": MAX_YEAR},
        )
    return instant


def convert_to_utc(instant: datetime) -> datetime:
    return validate_year(instant).astimezone(UTC)


Storable = BeforeValidator(remove_unstorable_characters)

Name = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=limits.MAX_NAME_LENGTH),
    Storable,
]
ShortText = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=limits.MAX_NAME_LENGTH), Storable
]
LongText = Annotated[str, StringConstraints(max_length=limits.MAX_LONG_TEXT_LENGTH), Storable]
Instant = Annotated[AwareDatetime, AfterValidator(convert_to_utc)]

# Without an offset, it is a wall-clock time in the organisation's time zone.
InstantOrLocalTime = Annotated[datetime, AfterValidator(validate_year)]

ItemT = TypeVar("ItemT")


class Page(Schema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None
