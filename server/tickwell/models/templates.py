from datetime import datetime
from enum import StrEnum, auto
from operator import attrgetter
from threading import Lock
from uuid import UUID

from cachetools import LRUCache, cached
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

ITEM_LIST = JsonDocument(TypeAdapter(list[TemplateItem]))
MAX_CACHED_ITEM_COUNT = 10_000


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


class Template(TemplateContentColumns, FoldedName, SyncedRecord):
    __tablename__ = "templates"
    __table_args__ = (Index(None, "org_id", "revision"),)

    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    status: Mapped[TemplateStatus]
    items: Mapped[list[TemplateItem]] = mapped_column(ITEM_LIST)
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
    stored_items: Mapped[list[TemplateItem]] = mapped_column("items", ITEM_LIST, deferred=True)

    @property
    def items(self) -> list[TemplateItem]:
        """All requests of a process share the result, so it must not be modified."""
        return load_items(self)


@cached(
    LRUCache(MAX_CACHED_ITEM_COUNT, getsizeof=len),
    key=attrgetter("template_id", "version", "published_at"),
    lock=Lock(),
)
def load_items(version: TemplateVersion) -> list[TemplateItem]:
    return version.stored_items
