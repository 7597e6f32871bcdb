from uuid import UUID

from sqlalchemy import update
from sqlalchemy.orm import Session

from tickwell.organisations.models import Organisation


def advance_revision(session: Session, org_id: UUID) -> int:
    """Increment the organisation's counter and return the revision for this transaction's rows.

    Call it before reading the rows to change. The row lock that it takes serialises the
    organisation's writes until commit, so revisions become visible in order and a pull cannot
    skip one. Keep slow work, such as password hashing, before the call.
    """
    return session.execute(
        update(Organisation)
        .where(Organisation.id == org_id)
        .values(revision=Organisation.revision + 1)
        .returning(Organisation.revision)
        .execution_options(synchronize_session=False)
    ).scalar_one()
