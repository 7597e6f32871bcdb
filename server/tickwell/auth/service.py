from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from tickwell.access import login_sessions, throttling
from tickwell.access.login_sessions import Authentication, IssuedSession
from tickwell.access.passwords import hash_password, verify_password
from tickwell.access.revisions import advance_revision
from tickwell.auth.schemas import PasswordChange, SignInRequest
from tickwell.core.errors import ApiError, ErrorCode, InvalidFieldError
from tickwell.models.users import User


class Credentials(NamedTuple):
    user_id: UUID
    password_hash: str


def verify_credentials(
    session: Session, *, login: str, password: str, client_address: str, now: datetime
) -> Credentials | None:
    """Return the stored credentials of `login` if `password` matches them."""
    engine = session.get_bind().engine
    throttling.record_attempt(engine, login=login, client_address=client_address, now=now)
    row = session.execute(select(User.id, User.password_hash).where(User.login == login)).first()
    is_correct = verify_password(password, row.password_hash if row else None)
    return Credentials(*row) if row and is_correct else None


def lock_credentials(session: Session, credentials: Credentials) -> bool:
    """Block password changes until commit. Return False if one happened since verification."""
    statement = select(User.id).where(
        User.id == credentials.user_id, User.password_hash == credentials.password_hash
    )
    return session.scalar(statement.with_for_update(read=True)) is not None


def sign_in(
    session: Session, *, data: SignInRequest, client_address: str, now: datetime
) -> IssuedSession:
    credentials = verify_credentials(
        session, login=data.login, password=data.password, client_address=client_address, now=now
    )
    if credentials is None or not lock_credentials(session, credentials):
        raise ApiError(ErrorCode.INVALID_CREDENTIALS, "login or password is incorrect")
    throttling.clear_attempts(session, login=data.login, client_address=client_address)
    return login_sessions.create_login_session(session, user_id=credentials.user_id, now=now)


def change_password(
    session: Session,
    *,
    authentication: Authentication,
    data: PasswordChange,
    client_address: str,
    now: datetime,
) -> None:
    """Replace the caller's password and revoke their other login sessions."""
    actor = authentication.actor
    login, stored_hash = session.execute(
        select(User.login, User.password_hash).where(User.id == actor.id)
    ).one()
    credentials = verify_credentials(
        session, login=login, password=data.current_password, client_address=client_address, now=now
    )
    if (
        credentials is None
        and not authentication.password_change_required
        and verify_password(data.new_password, stored_hash)
    ):
        return  # The request repeats one whose response was lost.
    password_hash = hash_password(data.new_password)
    revision = advance_revision(session, actor.org_id)
    if credentials is None or not lock_credentials(session, credentials):
        raise InvalidFieldError("currentPassword", "wrong_password", "currentPassword is incorrect")
    if data.new_password == data.current_password:
        message = "newPassword must differ from currentPassword"
        raise InvalidFieldError("newPassword", "password_unchanged", message)
    session.execute(
        update(User)
        .where(User.id == actor.id)
        .values(password_hash=password_hash, password_change_required=False, revision=revision)
    )
    throttling.clear_attempts(session, login=login)
    login_sessions.revoke_login_sessions(
        session, user_id=actor.id, except_id=authentication.login_session_id, now=now
    )
