from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tickwell.access.lookups import get_time_zone
from tickwell.access.revisions import advance_revision
from tickwell.access.scope import Actor
from tickwell.core.database import assign_attributes
from tickwell.models.recurrence import RecurrenceRule
from tickwell.models.tasks import Task
from tickwell.models.templates import TemplateStatus
from tickwell.recurrence.cascades import cancel_upcoming_tasks
from tickwell.recurrence.creation import validate_assignees
from tickwell.recurrence.generation import generate_occurrence, resolve_rule_assignees
from tickwell.recurrence.occurrences import get_pattern
from tickwell.recurrence.queries import compute_next_deadline, get_rule, serialise_rules
from tickwell.recurrence.schemas import AssignmentCreate, RecurrenceRuleRead, RecurrenceRuleUpdate


def create_rule(
    session: Session, *, actor: Actor, data: AssignmentCreate, revision: int, now: datetime
) -> None:
    time_zone = get_time_zone(session, actor.org_id)
    first_deadline = data.get_local_deadline(time_zone)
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


def reschedule_rule(rule: RecurrenceRule, *, data: RecurrenceRuleUpdate, now: datetime) -> None:
    """Adopt only the parts of dueAt that changed, so a rule for the 31st survives February."""
    time_zone = get_pattern(rule).time_zone
    current_deadline = compute_next_deadline(rule, now).astimezone(time_zone)
    new_deadline = data.get_local_deadline(time_zone)
    if new_deadline.date() != current_deadline.date() or data.freq is not rule.freq:
        rule.start_date = new_deadline.date()
    if new_deadline.time() != current_deadline.time():
        rule.due_time = new_deadline.time()
    rule.occurrence_date = new_deadline.date()


def update_rule(
    session: Session, *, actor: Actor, rule_id: UUID, data: RecurrenceRuleUpdate, now: datetime
) -> RecurrenceRuleRead:
    """Change a rule, and with it the untouched tasks of its next occurrence."""
    revision = advance_revision(session, actor.org_id)
    rule = get_rule(session, actor=actor, rule_id=rule_id)
    assignee_ids = set(validate_assignees(session, actor=actor, data=data))
    # A task whose deadline a manager has moved is kept, unless its assignee is removed.
    is_replaced = (Task.due_at == compute_next_deadline(rule, now)) | Task.assignee_id.not_in(
        assignee_ids
    )
    reschedule_rule(rule, data=data, now=now)
    assign_attributes(rule, data.model_dump(exclude={"due_at"}))
    if not assignee_ids <= resolve_rule_assignees(session, rule, Actor.from_user(rule.owner)):
        rule.owner_id = actor.id
    updated_rule = get_rule(session, actor=actor, rule_id=rule_id)
    if updated_rule.active:
        cancel_upcoming_tasks(session, rule_id, is_replaced, revision=revision, now=now)
        generate_occurrence(session, updated_rule, revision=revision, now=now)
    return serialise_rules(session, actor, [updated_rule], now)[0]


def set_rule_active(
    session: Session, *, actor: Actor, rule_id: UUID, active: bool, now: datetime
) -> RecurrenceRuleRead:
    revision = advance_revision(session, actor.org_id)
    rule = get_rule(session, actor=actor, rule_id=rule_id)
    rule.active = active
    if active:
        rule.template.require_status(TemplateStatus.PUBLISHED)
        generate_occurrence(session, rule, revision=revision, now=now)
    else:
        cancel_upcoming_tasks(session, rule_id, revision=revision, now=now)
    return serialise_rules(session, actor, [rule], now)[0]


def end_rule(session: Session, *, actor: Actor, rule_id: UUID, now: datetime) -> None:
    set_rule_active(session, actor=actor, rule_id=rule_id, active=False, now=now)
    session.get_one(RecurrenceRule, rule_id).ended_at = now


def transfer_rules(session: Session, *, owner: Actor, successor: Actor, admin_id: UUID) -> None:
    """Give each of `owner`'s rules to `successor`, or to an admin if it would lose assignees."""
    for rule in session.scalars(
        select(RecurrenceRule).where(RecurrenceRule.owner_id == owner.id)
    ).all():
        assignee_ids = resolve_rule_assignees(session, rule, owner) - {owner.id}
        is_covered = assignee_ids <= resolve_rule_assignees(session, rule, successor)
        rule.owner_id = successor.id if is_covered else admin_id
