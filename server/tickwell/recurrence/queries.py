from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, and_, any_, exists, func, literal, or_, select, union_all
from sqlalchemy.orm import Session

from tickwell.access import scope
from tickwell.access.scope import Actor
from tickwell.core.errors import ApiError, ErrorCode, NotFoundError
from tickwell.core.pagination import PageQuery, fetch_page
from tickwell.core.schemas import Page
from tickwell.models.departments import Department
from tickwell.models.recurrence import RecurrenceRule
from tickwell.models.tasks import Task
from tickwell.models.templates import Template
from tickwell.models.users import User
from tickwell.recurrence.reconciliation import build_current_task_condition, select_rules
from tickwell.recurrence.schemas import AssigneeRead, RecurrenceRuleFields, RecurrenceRuleRead
from tickwell.recurrence.slots import find_next_date, find_next_deadline
from tickwell.tasks.conditions import IS_CURRENT


def select_visible_rules(actor: Actor) -> Select[RecurrenceRule]:
    """Select the rules that the actor or their staff own, or that run in their department."""
    scope.require_manager(actor)
    owner_id = RecurrenceRule.owner_id
    is_visible = or_(owner_id == actor.id, owner_id.in_(scope.select_staff_ids(actor)))
    if actor.department_id:
        is_visible |= (RecurrenceRule.department_id == actor.department_id) | exists().where(
            User.id == any_(RecurrenceRule.assignee_ids), User.department_id == actor.department_id
        )
    return select_rules().where(RecurrenceRule.org_id == actor.org_id, is_visible)


def get_editable_rule(session: Session, *, actor: Actor, rule_id: UUID) -> RecurrenceRule:
    rule = session.scalar(select_visible_rules(actor).where(RecurrenceRule.id == rule_id))
    if rule is None:
        raise NotFoundError("Recurrence rule", rule_id)
    if rule.owner_id != actor.id and not scope.is_staff_member(session, actor, rule.owner_id):
        message = f"Only its owner or a manager above them can change rule {rule_id}"
        raise ApiError(ErrorCode.FORBIDDEN, message)
    return rule


def get_next_deadlines(
    session: Session, rules: Sequence[RecurrenceRule], now: datetime
) -> dict[UUID, datetime]:
    """Return each rule's earliest deadline among its tasks or, if it has none, its next slot's."""
    rows = session.execute(
        select(Task.assignment_id, func.min(Task.due_at).label("due_at"))
        .where(build_current_task_condition(rules, now), IS_CURRENT, Task.due_at > now)
        .group_by(Task.assignment_id)
    )
    deadlines = {row.assignment_id: row.due_at for row in rows}
    return {rule.id: deadlines.get(rule.id) or find_next_deadline(rule, now) for rule in rules}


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
    return {(row.owner_id, row.id): AssigneeRead.from_record(row) for row in rows}


def serialise_rules(
    session: Session, actor: Actor, rules: Sequence[RecurrenceRule], now: datetime
) -> list[RecurrenceRuleRead]:
    if not rules:
        return []
    assignees = load_assignees(session, actor, rules)
    next_deadlines = get_next_deadlines(session, rules, now)
    editor_ids = scope.get_staff_ids(session, actor) | {actor.id}
    return [
        RecurrenceRuleRead(
            **dict(RecurrenceRuleFields.from_record(rule)),
            template_name=rule.template.name,
            type=rule.template.type,
            department_name=rule.department.name if rule.department else None,
            assignees=[
                assignees[rule.owner_id, user_id]
                for user_id in rule.assignee_ids
                if (rule.owner_id, user_id) in assignees
            ],
            next_due_at=next_deadlines[rule.id],
            next_date=find_next_date(rule, now),
            due_time=rule.due_times[0],
            owner_name=rule.owner.display_name,
            can_edit=rule.owner_id in editor_ids,
        )
        for rule in rules
    ]


def list_rules(
    session: Session, *, actor: Actor, query: PageQuery, now: datetime
) -> Page[RecurrenceRuleRead]:
    rules, next_cursor = fetch_page(
        session,
        select_visible_rules(actor).join(Template).outerjoin(RecurrenceRule.department),
        query=query,
        sort_key=(
            Template.folded_name,
            func.coalesce(Department.folded_name, ""),
            RecurrenceRule.due_times[1],
            RecurrenceRule.id,
        ),
    )
    return Page(items=serialise_rules(session, actor, rules, now), next_cursor=next_cursor)
