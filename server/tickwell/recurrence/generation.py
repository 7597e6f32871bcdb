"""Creates the tasks of a rule's next occurrence. Repeating it creates no duplicate."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, exists, select
from sqlalchemy.orm import Session, joinedload

from tickwell.access.revisions import advance_revision
from tickwell.access.scope import Actor
from tickwell.models.organisations import Organisation
from tickwell.models.recurrence import CompletionMode, RecurrenceRule
from tickwell.models.tasks import Task
from tickwell.models.templates import Template
from tickwell.recurrence.creation import Occurrence, create_tasks, resolve_assignee_ids
from tickwell.recurrence.occurrences import (
    compute_deadline,
    compute_next_midnight,
    find_next_date,
    get_pattern,
)


def select_rules() -> Select[RecurrenceRule]:
    return (
        select(RecurrenceRule)
        .options(
            joinedload(RecurrenceRule.organisation),
            joinedload(RecurrenceRule.owner),
            joinedload(RecurrenceRule.department),
            joinedload(RecurrenceRule.template).defer(Template.items),
        )
        .where(RecurrenceRule.ended_at.is_(None))
        .execution_options(populate_existing=True)
    )


def resolve_rule_assignees(session: Session, rule: RecurrenceRule, owner: Actor) -> set[UUID]:
    return set(
        resolve_assignee_ids(
            session, assigner=owner, user_ids=rule.assignee_ids, department_id=rule.department_id
        )
    )


def is_occurrence_completed(session: Session, rule: RecurrenceRule) -> bool:
    has_submission = exists().where(
        Task.assignment_id == rule.id,
        Task.occurrence_date == rule.occurrence_date,
        Task.submitted_at.is_not(None),
    )
    is_any_mode = rule.completion_mode is CompletionMode.ANY
    return is_any_mode and bool(session.scalar(select(has_submission)))


def generate_occurrence(
    session: Session, rule: RecurrenceRule, *, revision: int, now: datetime
) -> None:
    """Skip occurrences whose deadline has passed: nobody is late for a task they never saw."""
    pattern = get_pattern(rule)
    rule.occurrence_date = find_next_date(pattern, earliest_date=rule.occurrence_date, now=now)
    due_at = compute_deadline(pattern, rule.occurrence_date)
    rule.next_run_at = min(due_at, compute_next_midnight(now, pattern.time_zone))
    if is_occurrence_completed(session, rule):
        return
    occurrence = Occurrence(
        org_id=rule.org_id,
        assignment_id=rule.id,
        recurrence_rule_id=rule.id,
        occurrence_date=rule.occurrence_date,
        template_id=rule.template_id,
        template_version=rule.template.version,
        type=rule.template.type,
        assigned_by_id=rule.owner_id,
        completion_mode=rule.completion_mode,
        label=rule.label,
        freq=rule.freq,
        due_at=due_at,
    )
    assignee_ids = resolve_rule_assignees(session, rule, Actor.from_user(rule.owner))
    create_tasks(session, occurrence, assignee_ids=assignee_ids, revision=revision, now=now)


def list_due_organisation_ids(session: Session, now: datetime) -> Sequence[UUID]:
    return session.scalars(
        select(RecurrenceRule.org_id)
        .distinct()
        .join(Organisation)
        .where(Organisation.active, RecurrenceRule.active, RecurrenceRule.next_run_at <= now)
    ).all()


def generate_due_occurrences(session: Session, *, org_id: UUID, now: datetime) -> None:
    revision = advance_revision(session, org_id)
    due_rules = session.scalars(
        select_rules().where(
            RecurrenceRule.org_id == org_id,
            RecurrenceRule.active,
            RecurrenceRule.next_run_at <= now,
        )
    )
    for rule in due_rules.all():
        generate_occurrence(session, rule, revision=revision, now=now)
