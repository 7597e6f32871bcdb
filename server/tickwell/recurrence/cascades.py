"""How changes to a template, department or user reach rules, and changes to rules reach tasks."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, any_, select, update
from sqlalchemy.orm import Session

from tickwell.models.recurrence import RecurrenceRule
from tickwell.models.tasks import CancellationCause, Task
from tickwell.models.users import User
from tickwell.tasks.cancellation import cancel_untouched_tasks


def pause_template_rules(session: Session, template_id: UUID) -> None:
    session.execute(
        update(RecurrenceRule).where(RecurrenceRule.template_id == template_id).values(active=False)
    )


def mark_user_rules_due(session: Session, user: User, now: datetime) -> None:
    """Make the job's next run give `user` the upcoming tasks of the rules that include them."""
    includes_user = any_(RecurrenceRule.assignee_ids) == user.id
    if user.department_id:
        includes_user |= RecurrenceRule.department_id == user.department_id
    session.execute(update(RecurrenceRule).where(includes_user).values(next_run_at=now))


def cancel_upcoming_tasks(
    session: Session, rule_id: UUID, *conditions: ColumnElement[bool], revision: int, now: datetime
) -> None:
    cancel_untouched_tasks(
        session,
        Task.assignment_id == rule_id,
        *conditions,
        cause=CancellationCause.SCHEDULE_CHANGED,
        revision=revision,
        now=now,
    )


def detach_department(
    session: Session, department_id: UUID, *, revision: int, now: datetime
) -> None:
    """Remove the department from its rules, and end those that name nobody else."""
    for rule in session.scalars(
        select(RecurrenceRule).where(RecurrenceRule.department_id == department_id)
    ).all():
        rule.department_id = None
        if not rule.assignee_ids:
            rule.active, rule.ended_at = False, rule.ended_at or now
            cancel_upcoming_tasks(session, rule.id, revision=revision, now=now)
    session.flush()
