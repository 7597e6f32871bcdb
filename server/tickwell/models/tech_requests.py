from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from pydantic import Field, TypeAdapter
from sqlalchemy import ARRAY, CheckConstraint, ForeignKey, Index, Uuid
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tickwell.core.changes import FieldTimestamps
from tickwell.core.database import JsonDocument
from tickwell.core.schemas import Schema
from tickwell.forms.answers import Finding
from tickwell.forms.conflicts import Author, Conflict
from tickwell.forms.form_types import FormType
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


class ActivityKind(StrEnum):
    RAISED = auto()
    ASSIGNED = auto()
    STATUS = auto()
    NOTE = auto()


class ActivityEntry(Schema):
    id: UUID = Field(default_factory=uuid4)
    kind: ActivityKind
    created_at: datetime
    author: Author | None = Field(default=None, description="Null if it was not recorded.")
    revision: int = 0
    assignee_name: str | None = None
    status: TechRequestStatus | None = None
    is_applied: bool = Field(default=True, description="False for a status set on a stale copy.")
    text: str = ""
    photo_ids: list[UUID] = Field(default_factory=list)


class RequestSource(Finding):
    """The item from which a request was raised, with the answer that it had then."""

    template_id: UUID
    template_name: str
    type: FormType
    label: str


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
    # Former assignees, and former members of its department. Their phones must drop the request.
    former_reader_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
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
    source: Mapped[RequestSource | None] = mapped_column(
        JsonDocument(TypeAdapter(RequestSource | None))
    )
    # That task's reporting department.
    department_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("departments.id", ondelete="SET NULL")
    )
    activity: Mapped[list[ActivityEntry]] = mapped_column(
        JsonDocument(TypeAdapter(list[ActivityEntry])), server_default="[]"
    )
    note_photo_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), server_default="{}")
    due_at: Mapped[datetime | None]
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

    @property
    def is_assignee_deactivated(self) -> bool:
        return self.assignee is not None and not self.assignee.active
