from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tickwell.core.database import Base


class Photo(Base):
    """An uploaded photo. The row is written after its files, so it implies that they exist."""

    __tablename__ = "photos"
    __table_args__ = (CheckConstraint("num_nonnulls(task_id, request_id) = 1", name="one_record"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    task_id: Mapped[UUID | None] = mapped_column(ForeignKey("tasks.id"), index=True)
    request_id: Mapped[UUID | None] = mapped_column(ForeignKey("tech_requests.id"))
    # The path of the full-size file, relative to PHOTO_DIRECTORY.
    remote_key: Mapped[str]
    uploaded_at: Mapped[datetime]
