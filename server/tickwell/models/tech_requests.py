from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ARRAY, CheckConstraint, ForeignKey, Index, Uuid
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tickwell.core.changes import FieldTimestamps
from tickwell.core.database import JsonDocument
from tickwell.forms.conflicts import Author, Conflict
from tickwell.models.organisations import ExpiringRecord
from tickwell.models.users import User


class Priority(StrEnum):
    LOW = auto()
    NORMAL = auto()
    HIGH = auto()


class TechRequestStatus(StrEnum):
    NEW = auto()
    IN_PROGRESS = auto()
    DONE = auto()
    REJECTED = auto()


CLOSED_STATUSES = (TechRequestStatus.DONE, TechRequestStatus.REJECTED)


class TechRequest(ExpiringRecord):
    __tablename__ = "tech_requests"
    __table_args__ = (
        CheckConstraint(
            "(status IN ('done', 'rejected')) = (closed_at IS NOT NULL)", name="closed_at_set"
        ),
        Index(None, "org_id", "revision"),
        Index(None, "org_id", "created_at"),
    )

    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    assignee_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # Their phones are told to drop the request.
    former_assignee_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    title: Mapped[str]
    location: Mapped[str]
    description: Mapped[str]
    described_by: Mapped[Author | None] = mapped_column(JsonDocument(TypeAdapter(Author | None)))
    # The descriptions that lost to another login session's.
    conflicts: Mapped[list[Conflict]] = mapped_column(
        JsonDocument(TypeAdapter(list[Conflict])), server_default="[]"
    )
    priority: Mapped[Priority]
    status: Mapped[TechRequestStatus]
    photo_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    # The failed item from which it was raised.
    task_id: Mapped[UUID | None] = mapped_column(ForeignKey("tasks.id"), index=True)
    item_id: Mapped[UUID | None]
    created_at: Mapped[datetime]
    closed_at: Mapped[datetime | None]
    changed_at: Mapped[FieldTimestamps] = mapped_column(JsonDocument(TypeAdapter(FieldTimestamps)))

    author: Mapped[User] = relationship(lazy="raise", viewonly=True, foreign_keys=author_id)
    assignee: Mapped[User | None] = relationship(
        lazy="raise", viewonly=True, foreign_keys=assignee_id
    )

    @property
    def author_name(self) -> str:
        return self.author.display_name

    @property
    def assignee_name(self) -> str | None:
        return self.assignee.display_name if self.assignee else None
