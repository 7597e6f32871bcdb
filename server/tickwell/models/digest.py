from datetime import date
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tickwell.core.database import Base


class DigestRun(Base):
    """The last local date on which a user's digest was sent, or found to be unnecessary."""

    __tablename__ = "digest_runs"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    local_date: Mapped[date]
