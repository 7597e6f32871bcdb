from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tickwell.database import Base


class Photo(Base):
    """An uploaded photo. The row is written after its files, so it implies that they exist."""

    __tablename__ = "photos"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    task_id: Mapped[UUID] = mapped_column(ForeignKey("tasks.id"), index=True)
    # The path of the full-size file, relative to PHOTO_DIRECTORY.
    remote_key: Mapped[str]
    uploaded_at: Mapped[datetime]
