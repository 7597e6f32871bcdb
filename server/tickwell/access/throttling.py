"""Limits password guesses per login and client address, and per client address alone."""

from datetime import datetime, timedelta

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tickwell.access.tokens import compute_sha256
from tickwell.core.errors import ApiError, ErrorCode
from tickwell.models.login_sessions import PasswordAttemptCounter as Counter

MAX_ATTEMPT_COUNT = 10
# A whole workplace can share one address.
MAX_ADDRESS_FAILURE_COUNT = 200
WINDOW_MINUTES = 15
# The login_hash of an address's own counter.
ALL_LOGINS = ""


def increment_counter(session: Session, login_hash: str, client_address: str, now: datetime) -> int:
    statement = (
        insert(Counter)
        .values(
            login_hash=login_hash,
            client_address=client_address,
            attempt_count=1,
            expires_at=now + timedelta(minutes=WINDOW_MINUTES),
        )
        .on_conflict_do_update(
            index_elements=[Counter.login_hash, Counter.client_address],
            set_={"attempt_count": Counter.attempt_count + 1},
        )
    )
    return session.scalars(statement.returning(Counter.attempt_count)).one()


def record_attempt(session: Session, *, login: str, client_address: str, now: datetime) -> None:
    """Count an attempt, and raise if it exceeds a limit.

    Commit before checking the password, which keeps parallel guesses within the limit too.
    """
    session.execute(delete(Counter).where(Counter.expires_at <= now))
    address_counter = session.get(Counter, (ALL_LOGINS, client_address))
    if address_counter and address_counter.attempt_count >= MAX_ADDRESS_FAILURE_COUNT:
        message = f"{MAX_ADDRESS_FAILURE_COUNT} attempts from this address have failed"
        raise ApiError(ErrorCode.TOO_MANY_ATTEMPTS, message)
    if increment_counter(session, compute_sha256(login), client_address, now) > MAX_ATTEMPT_COUNT:
        message = f"{MAX_ATTEMPT_COUNT} attempts failed within {WINDOW_MINUTES} minutes"
        raise ApiError(ErrorCode.TOO_MANY_ATTEMPTS, message)


def record_address_failure(session: Session, client_address: str, now: datetime) -> None:
    increment_counter(session, ALL_LOGINS, client_address, now)


def clear_attempts(session: Session, *, login: str, client_address: str | None = None) -> None:
    """Reset the counter of `login` for `client_address`, or for all addresses if it is None."""
    statement = delete(Counter).where(Counter.login_hash == compute_sha256(login))
    if client_address is not None:
        statement = statement.where(Counter.client_address == client_address)
    session.execute(statement)
