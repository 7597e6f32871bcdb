from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tickwell.core.database import Base


class LoginSession(Base):
    """One sign-in on one device."""

    __tablename__ = "login_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    refresh_token_hash: Mapped[str] = mapped_column(unique=True)
    previous_refresh_token_hash: Mapped[str | None] = mapped_column(unique=True)
    refreshed_at: Mapped[datetime]
    revoked_at: Mapped[datetime | None]


class PasswordAttemptCounter(Base):
    """Password checks for one login from one client address since the last correct one."""

    __tablename__ = "password_attempt_counters"

    # Hashed, because users sometimes type their password into the login field.
    login_hash: Mapped[str] = mapped_column(primary_key=True)
    client_address: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)
