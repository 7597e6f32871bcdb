"""The content of a template or one of its versions."""

from enum import StrEnum, auto
from typing import TypeVar
from uuid import UUID

from pydantic import Field

from tickwell.core import limits
from tickwell.core.schemas import Name, Schema
from tickwell.forms.form_types import FORM_RULES, FormType
from tickwell.forms.items import TemplateItem


class OnDemand(StrEnum):
    """Who may start the form without an assignment."""

    OFF = auto()
    MANAGERS = auto()
    EVERYONE = auto()


class TemplateContent(Schema):
    name: Name
    type: FormType
    pass_threshold: int | None = Field(default=None, ge=0, le=100, description="Null means 80.")
    time_limit_min: int | None = Field(
        default=None, ge=1, le=limits.MAX_TIME_LIMIT_MINUTES, description="Applies to tests."
    )
    counts_towards_quality: bool = True
    on_demand: OnDemand = OnDemand.OFF
    items: list[TemplateItem] = Field(max_length=limits.MAX_ITEM_COUNT)


class TemplateVersionRead(TemplateContent):
    template_id: UUID
    version: int


HIDDEN_KEY = {
    "correct_option": None,
    "correct_options": None,
    "min": None,
    "max": None,
    "key_hidden": True,
}

ContentT = TypeVar("ContentT", bound=TemplateContent)


def protect_key(content: ContentT, *, can_see_key: bool) -> ContentT:
    """Every template in a response passes through here, to hide an examination's key."""
    if FORM_RULES[content.type].is_examination and not can_see_key:
        content.items = [item.model_copy(update=HIDDEN_KEY) for item in content.items]
    return content
