"""The content of a template or one of its versions."""

from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from tickwell.core import limits
from tickwell.core.schemas import LongText, Name, Schema
from tickwell.forms.form_types import FormType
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
    study_text: LongText = Field(default="", description="Shown before a test starts.")
    valid_months: int | None = Field(
        default=None, ge=1, le=limits.MAX_VALID_MONTHS, description="How long a certificate lasts."
    )
    counts_towards_quality: bool = True
    on_demand: OnDemand = OnDemand.OFF
    items: list[TemplateItem] = Field(max_length=limits.MAX_ITEM_COUNT)


class TemplateVersionRead(TemplateContent):
    template_id: UUID
    version: int
