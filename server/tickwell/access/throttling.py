"""Limits password guesses per login and client address."""

from datetime import datetime, timedelta

from sqlalchemy import Engine, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tickwell.access.tokens import compute_sha256
from tickwell.core.errors import ApiError, ErrorCode
from tickwell.models.login_sessions import PasswordAttemptCounter as Counter

MAX_ATTEMPT_COUNT = 10
WINDOW_MINUTES = 15


def record_attempt(engine: Engine, *, login: str, client_address: str, now: datetime) -> None:
    """Count an attempt before its password is checked, and raise if it exceeds the limit.

    It commits on a connection of its own, because a wrong password rolls back the request's
    transaction. Counting first keeps parallel guesses within the limit too.
    """
    increment = (
        insert(Counter)
        .values(
            login_hash=compute_sha256(login),
            client_address=client_address,
            attempt_count=1,
            expires_at=now + timedelta(minutes=WINDOW_MINUTES),
        )
        .on_conflict_do_update(
            index_elements=[Counter.login_hash, Counter.client_address],
            set_={"attempt_count": Counter.attempt_count + 1},
        )
        .returning(Counter.attempt_count)
    )
    with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        connection.execute(delete(Counter).where(Counter.expires_at <= now))
        attempt_count = connection.execute(increment).scalar_one()
    if attempt_count > MAX_ATTEMPT_COUNT:
        message = f"{MAX_ATTEMPT_COUNT} attempts failed within {WINDOW_MINUTES} minutes"
        raise ApiError(ErrorCode.TOO_MANY_ATTEMPTS, message)


def clear_attempts(session: Session, *, login: str, client_address: str | None = None) -> None:
    """Reset the counter of `login` for `client_address`, or for all addresses if it is None."""
    statement = delete(Counter).where(Counter.login_hash == compute_sha256(login))
    if client_address is not None:
        statement = statement.where(Counter.client_address == client_address)
    session.execute(statement)
