from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tickwell.core.database import Base, JsonDocument
from tickwell.forms.answers import Answer
from tickwell.models.users import User


class SnapshotKind(StrEnum):
    SUBMISSION = auto()
    # A draft that arrived after a submission. It holds only the items that it changed.
    LATE_DRAFT = auto()
    # A submission that arrived after the review of its round.
    LATE_SUBMISSION = auto()
    # The answers as the reviewer returned them.
    RETURN = auto()


LATE_KINDS = (SnapshotKind.LATE_DRAFT, SnapshotKind.LATE_SUBMISSION)


class Snapshot(Base):
    """A task's answers as one user saw them. It never changes."""

    __tablename__ = "snapshots"
    __table_args__ = (UniqueConstraint("author_id", "write_id"),)

    task_id: Mapped[UUID] = mapped_column(ForeignKey("tasks.id"), primary_key=True)
    sequence: Mapped[int] = mapped_column(primary_key=True)
    kind: Mapped[SnapshotKind]
    submission_number: Mapped[int | None]
    # The task's reviews at the time of receipt. It is unreviewed until the task has more.
    review_count: Mapped[int]
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    write_id: Mapped[UUID | None]
    submitted_at: Mapped[datetime]
    received_at: Mapped[datetime]
    answers: Mapped[list[Answer]] = mapped_column(JsonDocument(TypeAdapter(list[Answer])))

    author: Mapped[User] = relationship(lazy="raise", viewonly=True)
