"""A manager's changes to rules. Each stores the change, and leaves the tasks to reconciliation."""

from datetime import date, datetime
from uuid import UUID

from sqlalchemy import func, or_, select
from sqlalchemy.orm import Session

from tickwell.access.lookups import get_time_zone
from tickwell.access.revisions import WriteContext, begin_write
from tickwell.access.scope import Actor
from tickwell.core.calendar import LENGTH_BY_UNIT, find_first_date
from tickwell.core.database import assign_attributes
from tickwell.models.recurrence import Frequency, RecurrencePattern, RecurrenceRule
from tickwell.models.tasks import SUSPENSION_CAUSES, Task, TaskStatus
from tickwell.models.templates import TemplateStatus
from tickwell.recurrence.queries import get_editable_rule, get_next_deadlines, serialise_rules
from tickwell.recurrence.reconciliation import reconcile_rules
from tickwell.recurrence.schemas import AssignmentCreate, RecurrenceRuleRead, RecurrenceRuleUpdate
from tickwell.recurrence.slots import (
    UNIT_BY_FREQUENCY,
    find_next_date,
    find_next_deadline,
    get_local_date,
    get_rule_time_zone,
)
from tickwell.recurrence.task_values import TaskBlueprint
from tickwell.recurrence.validation import validate_settings
from tickwell.tasks.cancellation import update_tasks
from tickwell.tasks.membership import AssigneeResolver, build_open_shared_condition, refresh_members


def create_rule(context: WriteContext, data: AssignmentCreate) -> None:
    session, actor = context.session, context.actor
    first_deadline = data.get_local_deadline(get_time_zone(session, actor.org_id))
    session.add(
        RecurrenceRule(
            **data.model_dump(exclude={"due_at", "due_times"}),
            org_id=actor.org_id,
            owner_id=actor.id,
            start_date=first_deadline.date(),
            due_times=data.due_times or [first_deadline.time()],
            next_run_at=context.now,
        )
    )
    rule = get_editable_rule(session, actor=actor, rule_id=data.id)
    rule.first_due_at = find_next_deadline(rule, context.now)
    reconcile_rules(context, RecurrenceRule.id == rule.id)


def build_pattern(
    context: WriteContext, rule: RecurrenceRule, data: RecurrenceRuleUpdate
) -> RecurrencePattern:
    """Adopt only the parts of dueAt that changed, so a rule for the 31st survives February."""
    time_zone = get_rule_time_zone(rule)
    shown_deadline = get_next_deadlines(context.session, [rule], context.now)[rule.id].astimezone(
        time_zone
    )
    deadline = data.get_local_deadline(time_zone)
    has_same_freq = data.freq is rule.freq
    keeps_date = deadline.date() in (shown_deadline.date(), find_next_date(rule, context.now))
    keeps_time = deadline.time() == shown_deadline.time()
    return RecurrencePattern(
        **data.model_dump(include={"freq", "completion_mode", "weekdays"}),
        start_date=rule.start_date if has_same_freq and keeps_date else deadline.date(),
        due_times=data.due_times
        or (rule.due_times if has_same_freq and keeps_time else [deadline.time()]),
    )


def find_effective_date(context: WriteContext, rule: RecurrenceRule, freq: Frequency) -> date:
    """Return the start of the first period of `freq` after every started or past-due task."""
    latest_deadline = context.session.scalar(
        select(func.max(Task.scheduled_at)).where(
            Task.assignment_id == rule.id,
            Task.cancelled_at.is_(None) | Task.cancellation_cause.in_(SUSPENSION_CAUSES),
            or_(
                Task.status != TaskStatus.ASSIGNED,
                Task.due_at <= context.now,
                Task.due_at != Task.scheduled_at,
            ),
        )
    )
    if latest_deadline is None:
        return date.min
    unit = UNIT_BY_FREQUENCY[freq]
    return find_first_date(unit, get_local_date(rule, latest_deadline)) + LENGTH_BY_UNIT[unit]


def change_pattern(context: WriteContext, rule: RecurrenceRule, pattern: RecurrencePattern) -> None:
    """A pattern with other slots waits for the previous one to finish its started periods."""
    shape = (pattern.freq, pattern.completion_mode, len(pattern.due_times))
    if shape != (rule.freq, rule.completion_mode, len(rule.due_times)):
        effective_date = find_effective_date(context, rule, pattern.freq)
        rule.earlier_patterns = [
            earlier.model_copy(update={"end_date": end_date})
            for earlier in (*rule.earlier_patterns, RecurrencePattern.from_record(rule))
            if (end_date := min(earlier.end_date, effective_date))
            > get_local_date(rule, context.now)
        ]
    assign_attributes(rule, pattern.model_dump(exclude={"end_date"}))


def update_rule(
    session: Session, *, actor: Actor, rule_id: UUID, data: RecurrenceRuleUpdate, now: datetime
) -> RecurrenceRuleRead:
    context = begin_write(session, actor, now)
    rule = get_editable_rule(session, actor=actor, rule_id=rule_id)
    assignee_ids = validate_settings(context, data, rule.template, rule.assignee_ids)
    change_pattern(context, rule, build_pattern(context, rule, data))
    assign_attributes(rule, data.model_dump(exclude={"due_at", *RecurrencePattern.model_fields}))
    resolver = AssigneeResolver(context)
    if not resolver.get_scope_ids(rule.owner_id).issuperset(assignee_ids):
        rule.owner_id = actor.id

    membership = TaskBlueprint(rule, rule.template, rule.owner_id, resolver).build_membership()
    is_rule_task = Task.assignment_id == rule_id
    update_tasks(context, is_rule_task, build_open_shared_condition(context), **membership)
    refresh_members(context, is_rule_task)
    reconcile_rules(context, RecurrenceRule.id == rule_id)
    return serialise_rules(session, actor, [rule], now)[0]


def set_rule_active(
    session: Session, *, actor: Actor, rule_id: UUID, active: bool, now: datetime
) -> RecurrenceRuleRead:
    context = begin_write(session, actor, now)
    rule = get_editable_rule(session, actor=actor, rule_id=rule_id)
    if active:
        rule.template.require_status(TemplateStatus.PUBLISHED)
    rule.active = active
    reconcile_rules(context, RecurrenceRule.id == rule_id)
    return serialise_rules(session, actor, [rule], now)[0]


def end_rule(session: Session, *, actor: Actor, rule_id: UUID, now: datetime) -> None:
    set_rule_active(session, actor=actor, rule_id=rule_id, active=False, now=now)
    session.get_one(RecurrenceRule, rule_id).ended_at = now
