from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ARRAY, ForeignKey, Index, Text
from sqlalchemy.orm import Mapped, mapped_column

from tickwell.core.database import Base, JsonDocument
from tickwell.core.errors import ApiError, ErrorCode
from tickwell.forms.content import OnDemand
from tickwell.forms.form_types import FormType
from tickwell.forms.items import TemplateItem
from tickwell.models.names import FoldedName
from tickwell.models.organisations import SyncedRecord


class TemplateStatus(StrEnum):
    DRAFT = auto()
    PUBLISHED = auto()
    ARCHIVED = auto()


class TemplateContentColumns:
    """The columns that publishing copies from a template to a new version."""

    name: Mapped[str]
    type: Mapped[FormType]
    pass_threshold: Mapped[int | None]
    time_limit_min: Mapped[int | None]
    study_text: Mapped[str] = mapped_column(server_default="")
    valid_months: Mapped[int | None]
    counts_towards_quality: Mapped[bool]
    on_demand: Mapped[OnDemand] = mapped_column(server_default=OnDemand.OFF.value)
    items: Mapped[list[TemplateItem]] = mapped_column(JsonDocument(TypeAdapter(list[TemplateItem])))


class Template(TemplateContentColumns, FoldedName, SyncedRecord):
    __tablename__ = "templates"
    __table_args__ = (Index(None, "org_id", "revision"),)

    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    status: Mapped[TemplateStatus]
    # The latest published version; 0 until the first one.
    version: Mapped[int]
    updated_at: Mapped[datetime]
    section_names: Mapped[list[str]] = mapped_column(ARRAY(Text), server_default="{}")

    def require_status(self, *expected_statuses: TemplateStatus) -> None:
        if self.status not in expected_statuses:
            expected = " or ".join(expected_statuses)
            message = f"Template {self.id} has status {self.status}; expected {expected}"
            raise ApiError(ErrorCode.TEMPLATE_STATUS_CONFLICT, message)


class TemplateVersion(TemplateContentColumns, Base):
    """An immutable snapshot of a template. Tasks refer to it."""

    __tablename__ = "template_versions"

    template_id: Mapped[UUID] = mapped_column(ForeignKey("templates.id"), primary_key=True)
    version: Mapped[int] = mapped_column(primary_key=True)
    published_at: Mapped[datetime]
