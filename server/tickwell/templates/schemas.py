from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field, field_validator

from tickwell.core import limits
from tickwell.core.pagination import PageQuery
from tickwell.core.schemas import InputSchema, ShortText
from tickwell.forms.content import TemplateContent
from tickwell.forms.items import TemplateItem
from tickwell.models.templates import TemplateStatus


class TemplateSave(TemplateContent, InputSchema):
    status: Literal[TemplateStatus.DRAFT, TemplateStatus.PUBLISHED]
    section_names: list[ShortText] = Field(
        default=[],
        max_length=limits.MAX_ITEM_COUNT,
        description="A draft's sections in order, empty ones included.",
    )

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
    section_names: list[str]
    version: int
    updated_at: datetime
    revision: int
