from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tickwell.core.database import Base
from tickwell.models.names import map_name
from tickwell.models.users import User


class Decision(StrEnum):
    ACCEPT = auto()
    RETURN = auto()


class Review(Base):
    __tablename__ = "reviews"
    __table_args__ = (UniqueConstraint("task_id", "submission_number"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    task_id: Mapped[UUID] = mapped_column(ForeignKey("tasks.id"))
    submission_number: Mapped[int]
    reviewer_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    decision: Mapped[Decision]
    comment: Mapped[str]
    at: Mapped[datetime]

    reviewer_name: Mapped[str] = map_name(User.display_name, reviewer_id)
