from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, Uuid
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, Session, mapped_column

from tickwell.core.database import Base


class Alert(Base):
    """An urgent mail about a task or a request. The row stays, so that no record has two."""

    __tablename__ = "alerts"

    record_id: Mapped[UUID] = mapped_column(primary_key=True)
    created_at: Mapped[datetime] = mapped_column(index=True)
    mailed_user_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), server_default="{}")
    is_finished: Mapped[bool] = mapped_column(server_default="false")


def queue_alert(session: Session, record_id: UUID, now: datetime) -> None:
    statement = insert(Alert).values(record_id=record_id, created_at=now)
    session.execute(statement.on_conflict_do_nothing())
