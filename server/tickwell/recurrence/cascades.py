"""How rules follow changes to their template, department or owner."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.orm import Session

from tickwell.recurrence.models import RecurrenceRule


def pause_template_rules(session: Session, template_id: UUID) -> None:
    session.execute(
        update(RecurrenceRule).where(RecurrenceRule.template_id == template_id).values(active=False)
    )


def end_department_rules(session: Session, department_id: UUID, now: datetime) -> None:
    session.execute(
        update(RecurrenceRule)
        .where(RecurrenceRule.department_id == department_id)
        .values(department_id=None, active=False, ended_at=now)
    )


def transfer_rules(session: Session, *, owner_id: UUID, new_owner_id: UUID) -> None:
    session.execute(
        update(RecurrenceRule)
        .where(RecurrenceRule.owner_id == owner_id)
        .values(owner_id=new_owner_id)
    )
