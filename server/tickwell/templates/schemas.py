from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field, field_validator

from tickwell import limits
from tickwell.pagination import PageQuery
from tickwell.schemas import Name, Schema
from tickwell.templates.form_types import FormType
from tickwell.templates.items import TemplateItem
from tickwell.templates.models import TemplateStatus


class TemplateContent(Schema):
    name: Name
    type: FormType
    pass_threshold: int | None = Field(default=None, ge=0, le=100, description="Null means 80.")
    time_limit_min: int | None = Field(
        default=None, ge=1, le=limits.MAX_TIME_LIMIT_MINUTES, description="Applies to tests."
    )
    counts_towards_quality: bool = True
    items: list[TemplateItem] = Field(max_length=limits.MAX_ITEM_COUNT)


class TemplateSave(TemplateContent):
    status: Literal[TemplateStatus.DRAFT, TemplateStatus.PUBLISHED]

    @field_validator("items")
    @classmethod
    def set_server_fields(cls, items: list[TemplateItem]) -> list[TemplateItem]:
        for index, item in enumerate(items):
            item.order = index
            item.key_hidden = False
        return items


class TemplateCreate(TemplateSave):
    id: UUID


class TemplateUpdate(TemplateSave):
    base_revision: int = Field(description="The revision on which the edit is based.")


class TemplateQuery(PageQuery):
    status: TemplateStatus | None = None


class TemplateRead(TemplateContent):
    id: UUID
    author_id: UUID
    status: TemplateStatus
    version: int
    updated_at: datetime
    revision: int


class TemplateVersionRead(TemplateContent):
    template_id: UUID
    version: int
