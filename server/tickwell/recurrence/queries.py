from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, Text, and_, func, literal, or_, select, union_all
from sqlalchemy.orm import Session

from tickwell.access import scope
from tickwell.access.scope import Actor
from tickwell.core.errors import NotFoundError
from tickwell.core.pagination import PageQuery, fetch_page
from tickwell.core.schemas import Page
from tickwell.models.recurrence import RecurrenceRule
from tickwell.models.templates import Template
from tickwell.models.users import User
from tickwell.recurrence.generation import select_rules
from tickwell.recurrence.occurrences import compute_deadline, find_next_date, get_pattern
from tickwell.recurrence.schemas import AssigneeRead, RecurrenceRuleFields, RecurrenceRuleRead


def select_visible_rules(actor: Actor) -> Select[RecurrenceRule]:
    """Select the rules that the actor or their staff own."""
    scope.require_manager(actor)
    owner_id = RecurrenceRule.owner_id
    return select_rules().where(
        or_(owner_id == actor.id, owner_id.in_(scope.select_staff_ids(actor)))
    )


def get_rule(session: Session, *, actor: Actor, rule_id: UUID) -> RecurrenceRule:
    rule = session.scalar(select_visible_rules(actor).where(RecurrenceRule.id == rule_id))
    if rule is None:
        raise NotFoundError("Recurrence rule", rule_id)
    return rule


def compute_next_deadline(rule: RecurrenceRule, now: datetime) -> datetime:
    next_date = find_next_date(get_pattern(rule), earliest_date=rule.occurrence_date, now=now)
    return compute_deadline(get_pattern(rule), next_date)


def load_assignees(
    session: Session, actor: Actor, rules: Sequence[RecurrenceRule]
) -> dict[tuple[UUID, UUID], AssigneeRead]:
    """Map (owner id, user id) to each named user whom the owner can assign and the actor sees."""
    is_listed = and_(
        User.active,
        User.id.in_({user_id for rule in rules for user_id in rule.assignee_ids}),
        User.id.in_(scope.select_scope_ids(actor)),
    )
    statements = [
        select(literal(owner.id).label("owner_id"), User.id, User.display_name).where(
            is_listed, User.id.in_(scope.select_scope_ids(owner))
        )
        for owner in {Actor.from_user(rule.owner) for rule in rules}
    ]
    rows = session.execute(union_all(*statements))
    return {(row.owner_id, row.id): AssigneeRead.model_validate(row) for row in rows}


def serialise_rules(
    session: Session, actor: Actor, rules: Sequence[RecurrenceRule], now: datetime
) -> list[RecurrenceRuleRead]:
    assignees = load_assignees(session, actor, rules) if rules else {}
    return [
        RecurrenceRuleRead(
            **dict(RecurrenceRuleFields.model_validate(rule)),
            template_name=rule.template.name,
            type=rule.template.type,
            department_name=rule.department.name if rule.department else None,
            assignees=[
                assignees[rule.owner_id, user_id]
                for user_id in rule.assignee_ids
                if (rule.owner_id, user_id) in assignees
            ],
            next_due_at=compute_next_deadline(rule, now),
            next_local_due_at=datetime.combine(
                find_next_date(get_pattern(rule), earliest_date=rule.occurrence_date, now=now),
                rule.due_time,
            ),
        )
        for rule in rules
    ]


def list_rules(
    session: Session, *, actor: Actor, query: PageQuery, now: datetime
) -> Page[RecurrenceRuleRead]:
    rules, next_cursor = fetch_page(
        session,
        select_visible_rules(actor).join(Template),
        query=query,
        sort_key=(func.lower(Template.name, type_=Text), RecurrenceRule.id),
    )
    return Page(items=serialise_rules(session, actor, rules, now), next_cursor=next_cursor)
