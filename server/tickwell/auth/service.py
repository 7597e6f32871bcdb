"""Password checks. Each is several short transactions, because hashing must hold no connection."""

from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, select, update
from sqlalchemy.orm import Session

from tickwell.access import login_sessions, throttling
from tickwell.access.login_sessions import Authentication, IssuedSession
from tickwell.access.passwords import hash_password, verify_password
from tickwell.access.revisions import advance_revision
from tickwell.access.scope import Actor
from tickwell.auth.schemas import PasswordChange, SignInRequest
from tickwell.core.errors import ApiError, ErrorCode, InvalidFieldError
from tickwell.core.transactions import Database
from tickwell.models.users import User


class Credentials(NamedTuple):
    user_id: UUID
    login: str
    password_hash: str


def find_credentials(session: Session, condition: ColumnElement[bool]) -> Credentials | None:
    row = session.execute(select(User.id, User.login, User.password_hash).where(condition)).first()
    return Credentials(*row) if row else None


def lock_credentials(session: Session, credentials: Credentials) -> bool:
    """Block password changes until commit. Return False if one happened since verification."""
    statement = select(User.id).where(
        User.id == credentials.user_id, User.password_hash == credentials.password_hash
    )
    return session.scalar(statement.with_for_update(read=True)) is not None


async def verify_credentials(
    database: Database, *, login: str, password: str, client_address: str, now: datetime
) -> Credentials | None:
    """Return the stored credentials of `login` if `password` matches them."""
    await database.run_transaction(
        throttling.record_attempt, login=login, client_address=client_address, now=now
    )
    credentials = await database.run_transaction(find_credentials, User.login == login)
    if not await verify_password(password, credentials.password_hash if credentials else None):
        await database.run_transaction(throttling.record_address_failure, client_address, now)
        return None
    await database.run_transaction(
        throttling.clear_attempts, login=login, client_address=client_address
    )
    return credentials


def start_login_session(
    session: Session, credentials: Credentials | None, now: datetime
) -> IssuedSession:
    if credentials is None or not lock_credentials(session, credentials):
        raise ApiError(ErrorCode.INVALID_CREDENTIALS, "login or password is incorrect")
    return login_sessions.create_login_session(session, user_id=credentials.user_id, now=now)


async def sign_in(
    database: Database, *, data: SignInRequest, client_address: str, now: datetime
) -> IssuedSession:
    credentials = await verify_credentials(
        database, login=data.login, password=data.password, client_address=client_address, now=now
    )
    return await database.run_transaction(start_login_session, credentials, now)


class WrongPasswordError(InvalidFieldError):
    def __init__(self) -> None:
        super().__init__("currentPassword", "wrong_password", "currentPassword is incorrect")


def store_password(
    session: Session, *, actor: Actor, credentials: Credentials, password_hash: str, now: datetime
) -> None:
    revision = advance_revision(session, actor.org_id)
    if not lock_credentials(session, credentials):
        raise WrongPasswordError
    session.execute(
        update(User)
        .where(User.id == actor.id)
        .values(password_hash=password_hash, password_change_required=False, revision=revision)
    )
    throttling.clear_attempts(session, login=credentials.login)
    login_sessions.revoke_login_sessions(
        session, user_id=actor.id, except_id=actor.login_session_id, now=now
    )


async def change_password(
    database: Database,
    *,
    authentication: Authentication,
    data: PasswordChange,
    client_address: str,
    now: datetime,
) -> None:
    """Replace the caller's password and revoke their other login sessions."""
    actor = authentication.actor
    statement = select(User.login, User.password_hash).where(User.id == actor.id)
    login, stored_hash = await database.run_transaction(
        lambda session: session.execute(statement).one()
    )
    credentials = await verify_credentials(
        database,
        login=login,
        password=data.current_password,
        client_address=client_address,
        now=now,
    )
    if credentials is None:
        is_new_password_stored = await verify_password(data.new_password, stored_hash)
        if is_new_password_stored and not authentication.password_change_required:
            return  # The request repeats one whose response was lost.
        raise WrongPasswordError
    if data.new_password == data.current_password:
        message = "newPassword must differ from currentPassword"
        raise InvalidFieldError("newPassword", "password_unchanged", message)
    password_hash = await hash_password(data.new_password)
    await database.run_transaction(
        store_password, actor=actor, credentials=credentials, password_hash=password_hash, now=now
    )
