from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy.orm import Session

from tickwell.database import assign_attributes
from tickwell.organisations.models import Organisation
from tickwell.organisations.revisions import advance_revision
from tickwell.recurrence.generation import generate_occurrence
from tickwell.recurrence.models import RecurrenceRule
from tickwell.recurrence.queries import compute_next_deadline, get_rule, serialise_rules
from tickwell.recurrence.schemas import RuleRead, RuleUpdate
from tickwell.scope import Actor
from tickwell.tasks.cancellation import cancel_untouched_tasks
from tickwell.tasks.creation import validate_assignees
from tickwell.tasks.models import CancellationCause, Task
from tickwell.tasks.schemas import AssignmentCreate
from tickwell.templates.models import TemplateStatus
from tickwell.templates.service import require_status


def create_rule(
    session: Session, *, actor: Actor, data: AssignmentCreate, revision: int, now: datetime
) -> None:
    time_zone = ZoneInfo(session.get_one(Organisation, actor.org_id).time_zone)
    first_deadline = data.due_at.astimezone(time_zone)
    session.add(
        RecurrenceRule(
            **data.model_dump(exclude={"due_at"}),
            org_id=actor.org_id,
            owner_id=actor.id,
            start_date=first_deadline.date(),
            due_time=first_deadline.time(),
            occurrence_date=first_deadline.date(),
            next_run_at=now,
        )
    )
    rule = get_rule(session, actor=actor, rule_id=data.id)
    generate_occurrence(session, rule, revision=revision, now=now)


def cancel_upcoming_tasks(session: Session, rule_id: UUID, *, revision: int, now: datetime) -> None:
    cancel_untouched_tasks(
        session,
        Task.assignment_id == rule_id,
        cause=CancellationCause.SCHEDULE_CHANGED,
        revision=revision,
        now=now,
    )


def reschedule_rule(rule: RecurrenceRule, *, data: RuleUpdate, now: datetime) -> None:
    """Adopt only the parts of dueAt that changed, so a rule for the 31st survives February."""
    time_zone = rule.schedule.time_zone
    current_deadline = compute_next_deadline(rule, now).astimezone(time_zone)
    new_deadline = data.due_at.astimezone(time_zone)
    if new_deadline.date() != current_deadline.date() or data.freq is not rule.freq:
        rule.start_date = new_deadline.date()
    if new_deadline.time() != current_deadline.time():
        rule.due_time = new_deadline.time()
    rule.occurrence_date = new_deadline.date()


def update_rule(
    session: Session, *, actor: Actor, rule_id: UUID, data: RuleUpdate, now: datetime
) -> RuleRead:
    """Change a rule, and with it the untouched tasks of its next occurrence."""
    revision = advance_revision(session, actor.org_id)
    rule = get_rule(session, actor=actor, rule_id=rule_id)
    validate_assignees(session, actor=actor, data=data, existing_ids=rule.assignee_ids)
    if data.department_id not in (None, rule.department_id):
        # The new department was validated against the editor's scope, not the owner's.
        rule.owner_id = actor.id
    reschedule_rule(rule, data=data, now=now)
    assign_attributes(rule, data.model_dump(exclude={"due_at"}))
    updated_rule = get_rule(session, actor=actor, rule_id=rule_id)
    if updated_rule.active:
        cancel_upcoming_tasks(session, rule_id, revision=revision, now=now)
        generate_occurrence(session, updated_rule, revision=revision, now=now)
    return serialise_rules(session, [updated_rule], now)[0]


def set_rule_active(
    session: Session, *, actor: Actor, rule_id: UUID, active: bool, now: datetime
) -> RuleRead:
    revision = advance_revision(session, actor.org_id)
    rule = get_rule(session, actor=actor, rule_id=rule_id)
    rule.active = active
    if active:
        require_status(rule.template, TemplateStatus.PUBLISHED)
        generate_occurrence(session, rule, revision=revision, now=now)
    else:
        cancel_upcoming_tasks(session, rule_id, revision=revision, now=now)
    return serialise_rules(session, [rule], now)[0]


def end_rule(session: Session, *, actor: Actor, rule_id: UUID, now: datetime) -> None:
    set_rule_active(session, actor=actor, rule_id=rule_id, active=False, now=now)
    session.get_one(RecurrenceRule, rule_id).ended_at = now
