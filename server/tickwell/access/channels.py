"""PostgreSQL notification channels. A notification is delivered when its transaction commits."""

from sqlalchemy import func, select
from sqlalchemy.orm import Session

# The payload is "<organisation id> <revision> <the id of the login session that pushed, if any>".
CHANGE_CHANNEL = "tickwell_change"
REVOCATION_CHANNEL = "tickwell_revocation"


def publish_revocation(session: Session) -> None:
    """Make every API process close the sockets whose login session is no longer valid."""
    session.execute(select(func.pg_notify(REVOCATION_CHANNEL, "")))
