import logging
from datetime import datetime

from sqlalchemy import Engine
from sqlalchemy.orm import Session

from tickwell.recurrence.generation import generate_due_occurrences, list_due_organisation_ids

logger = logging.getLogger(__name__)


def run_recurrence_job(engine: Engine, now: datetime) -> None:
    """Run the due rules, in one transaction per organisation."""
    with Session(engine) as session:
        org_ids = list_due_organisation_ids(session, now)
    for org_id in org_ids:
        try:
            with Session(engine) as session, session.begin():
                generate_due_occurrences(session, org_id=org_id, now=now)
        except Exception:
            logger.exception("Recurrence failed for organisation %s; the next run retries", org_id)
