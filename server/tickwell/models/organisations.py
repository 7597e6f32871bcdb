from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tickwell.core.database import Base


class Organisation(Base):
    __tablename__ = "organisations"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    name: Mapped[str]
    time_zone: Mapped[str]
    active: Mapped[bool] = mapped_column(default=True)
    revision: Mapped[int] = mapped_column(BigInteger, default=0)


class SyncedRecord(Base):
    """A record that phones pull. `revision` is its organisation's counter at its last change."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organisations.id"), sort_order=-1)
    revision: Mapped[int] = mapped_column(BigInteger, sort_order=-1)


class ExpiringRecord(SyncedRecord):
    """A synced record that phones drop some time after it has closed."""

    __abstract__ = True

    updated_at: Mapped[datetime]

    def mark_changed(self, *, revision: int, now: datetime) -> None:
        self.revision = revision
        self.updated_at = now
