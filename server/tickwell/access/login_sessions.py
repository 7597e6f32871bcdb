"""Creation, rotation and revocation of login sessions."""

import hmac
import secrets
from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from pydantic import SecretStr
from sqlalchemy import bindparam, delete, or_, select, update
from sqlalchemy.orm import Session

from tickwell.access.channels import publish_revocation
from tickwell.access.scope import Actor
from tickwell.access.tokens import compute_sha256
from tickwell.core.errors import ApiError, ErrorCode
from tickwell.models.login_sessions import LoginSession
from tickwell.models.organisations import Organisation
from tickwell.models.users import User

IDLE_TIMEOUT = timedelta(days=90)

# Built once, because every request runs it.
AUTHENTICATION_QUERY = (
    select(
        User.id,
        User.org_id,
        User.role,
        User.department_id,
        User.display_name,
        User.password_change_required,
        (User.active & Organisation.active).label("is_account_active"),
        LoginSession.revoked_at,
    )
    .join_from(LoginSession, User)
    .join(Organisation)
    .where(LoginSession.id == bindparam("login_session_id"))
)


@dataclass(frozen=True)
class Authentication:
    actor: Actor
    password_change_required: bool


@dataclass(frozen=True)
class IssuedSession:
    id: UUID
    user_id: UUID
    refresh_token: str


def authenticate_session(session: Session, login_session_id: UUID) -> Authentication:
    """Check that the user and organisation are active, and then that the login session is."""
    row = session.execute(
        AUTHENTICATION_QUERY, {"login_session_id": login_session_id}
    ).one_or_none()
    if row is not None and not row.is_account_active:
        raise ApiError(ErrorCode.ACCOUNT_INACTIVE, "The user or their organisation is inactive")
    if row is None or row.revoked_at is not None:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "The login session was revoked")
    actor = Actor(
        row.id, row.org_id, row.role, row.department_id, row.display_name, login_session_id
    )
    return Authentication(actor, row.password_change_required)


def filter_valid_session_ids(
    session: Session, login_session_ids: Collection[UUID | None]
) -> set[UUID]:
    statement = (
        select(LoginSession.id)
        .join(User)
        .join(Organisation)
        .where(LoginSession.id.in_(login_session_ids), LoginSession.revoked_at.is_(None))
        .where(User.active, Organisation.active)
    )
    return set(session.scalars(statement))


def create_login_session(session: Session, *, user_id: UUID, now: datetime) -> IssuedSession:
    issued = IssuedSession(uuid4(), user_id, secrets.token_urlsafe())
    session.add(
        LoginSession(
            id=issued.id,
            user_id=user_id,
            refresh_token_hash=compute_sha256(issued.refresh_token),
            refreshed_at=now,
        )
    )
    authenticate_session(session, issued.id)
    return issued


def find_login_session(session: Session, refresh_token: str) -> LoginSession | None:
    token_hash = compute_sha256(refresh_token)
    has_token = or_(
        LoginSession.refresh_token_hash == token_hash,
        LoginSession.previous_refresh_token_hash == token_hash,
    )
    return session.scalar(select(LoginSession).where(has_token).with_for_update())


def rotate_refresh_token(
    session: Session, *, refresh_token: str, secret: SecretStr, now: datetime
) -> IssuedSession:
    """Issue a successor to `refresh_token`, which stays valid until the successor is used.

    A phone that never received the response can therefore repeat the request. The successor is
    derived from `refresh_token`, so a delayed copy of the request cannot replace it either.
    """
    login_session = find_login_session(session, refresh_token)
    if login_session is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "refreshToken is unknown")
    authenticate_session(session, login_session.id)
    if now - login_session.refreshed_at > IDLE_TIMEOUT:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "refreshToken has expired")
    successor = hmac.digest(
        secret.get_secret_value().encode(), f"refresh:{refresh_token}".encode(), "sha256"
    ).hex()
    issued = IssuedSession(login_session.id, login_session.user_id, successor)
    login_session.previous_refresh_token_hash = compute_sha256(refresh_token)
    login_session.refresh_token_hash = compute_sha256(issued.refresh_token)
    login_session.refreshed_at = now
    return issued


def revoke_refresh_token(session: Session, *, refresh_token: str, now: datetime) -> None:
    if login_session := find_login_session(session, refresh_token):
        login_session.revoked_at = now
        publish_revocation(session)


def revoke_login_sessions(
    session: Session, *, user_id: UUID | None, now: datetime, except_id: UUID | None = None
) -> int:
    """Revoke the login sessions of `user_id`, or of all users if it is None, and count them."""
    statement = update(LoginSession).where(LoginSession.revoked_at.is_(None)).values(revoked_at=now)
    if user_id is not None:
        statement = statement.where(LoginSession.user_id == user_id)
    if except_id is not None:
        statement = statement.where(LoginSession.id != except_id)
    publish_revocation(session)
    return len(session.scalars(statement.returning(LoginSession.id)).all())


def delete_expired_login_sessions(session: Session, now: datetime) -> None:
    """A revoked one stays until it expires, so that its phone learns if the account is inactive."""
    session.execute(delete(LoginSession).where(LoginSession.refreshed_at < now - IDLE_TIMEOUT))
