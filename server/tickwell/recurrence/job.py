import logging
from datetime import datetime
from uuid import UUID

from sqlalchemy import Engine, select
from sqlalchemy.orm import Session

from tickwell.access.revisions import RevisionContext, advance_revision
from tickwell.models.organisations import Organisation
from tickwell.models.recurrence import RecurrenceRule
from tickwell.recurrence.reconciliation import reconcile_rules

logger = logging.getLogger(__name__)


def reconcile_due_rules(session: Session, *, org_id: UUID, now: datetime) -> None:
    context = RevisionContext(session, org_id, advance_revision(session, org_id), now)
    reconcile_rules(context, RecurrenceRule.active & (RecurrenceRule.next_run_at <= now))


def run_recurrence_job(engine: Engine, now: datetime) -> None:
    """Reconcile the due rules, in one transaction per organisation."""
    with Session(engine) as session:
        org_ids = session.scalars(
            select(RecurrenceRule.org_id)
            .distinct()
            .join(Organisation)
            .where(Organisation.active, RecurrenceRule.active, RecurrenceRule.next_run_at <= now)
        ).all()
    for org_id in org_ids:
        try:
            with Session(engine) as session, session.begin():
                reconcile_due_rules(session, org_id=org_id, now=now)
        except Exception:
            logger.exception("Recurrence failed for organisation %s; the next run retries", org_id)
