from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from tickwell.core.database import Base


class AppliedWrite(Base):
    """A queued write that has taken effect. Its replay changes nothing."""

    __tablename__ = "applied_writes"
    __table_args__ = (Index(None, "login_session_id", "revision"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    write_id: Mapped[UUID] = mapped_column(primary_key=True)
    applied_at: Mapped[datetime]
    # That login session got the record, at that revision, as the write's result.
    login_session_id: Mapped[UUID | None]
    record_id: Mapped[UUID | None]
    revision: Mapped[int | None] = mapped_column(BigInteger)


class Tombstone(Base):
    """The id of a deleted department or draft template, which managers' phones must drop."""

    __tablename__ = "tombstones"

    org_id: Mapped[UUID] = mapped_column(ForeignKey("organisations.id"), primary_key=True)
    revision: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    record_id: Mapped[UUID] = mapped_column(primary_key=True)
