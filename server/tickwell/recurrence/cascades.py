"""How changes to a template, department or user reach rules and tasks."""

from uuid import UUID

from sqlalchemy import any_, select, update

from tickwell.access import scope
from tickwell.access.revisions import RevisionContext
from tickwell.access.scope import Actor
from tickwell.models.recurrence import RecurrenceRule
from tickwell.models.tasks import Task, TaskStatus
from tickwell.models.templates import Template, TemplateStatus
from tickwell.recurrence.reconciliation import reconcile_rules
from tickwell.tasks.conditions import IS_SHARED
from tickwell.tasks.membership import AssigneeResolver, refresh_members


def apply_template_change(context: RevisionContext, template: Template) -> None:
    uses_template = RecurrenceRule.template_id == template.id
    if template.status is TemplateStatus.ARCHIVED:
        context.session.execute(update(RecurrenceRule).where(uses_template).values(active=False))
    reconcile_rules(context, uses_template)


def apply_manager_change(context: RevisionContext) -> None:
    """A manager's position can change the scope of any assigner, so this covers all assignments."""
    refresh_members(context)
    reconcile_rules(context)


def apply_member_change(
    context: RevisionContext, user_id: UUID, *department_ids: UUID | None
) -> None:
    """A user without staff affects only the assignments that name them or their departments."""
    refresh_members(
        context,
        Task.member_department_id.in_(department_ids) | (any_(Task.named_member_ids) == user_id),
    )
    reconcile_rules(
        context,
        RecurrenceRule.department_id.in_(department_ids)
        | (any_(RecurrenceRule.assignee_ids) == user_id),
    )


def detach_department(context: RevisionContext, department_id: UUID) -> None:
    """Remove an empty department from its rules, and end those that name nobody else."""
    rules = context.session.scalars(
        select(RecurrenceRule).where(RecurrenceRule.department_id == department_id)
    ).all()
    for rule in rules:
        rule.department_id = None
    reconcile_rules(context, RecurrenceRule.id.in_(rule.id for rule in rules))
    for rule in rules:
        if not rule.assignee_ids:
            rule.active, rule.ended_at = False, rule.ended_at or context.now


def transfer_assignments(
    context: RevisionContext, *, owner: Actor, successor_id: UUID, admin_id: UUID
) -> None:
    """Pass rules and shared tasks to the successor, or to an admin where that would lose people."""
    session, resolver = context.session, AssigneeResolver(context)
    previous_ids = set(session.scalars(scope.select_scope_ids(owner))) - {owner.id}
    lost_ids = previous_ids - resolver.get_scope_ids(successor_id)

    def choose_owner_id(user_ids: list[UUID], department_id: UUID | None) -> UUID:
        assignee_ids = resolver.list_assignee_ids(admin_id, user_ids, department_id)
        return successor_id if lost_ids.isdisjoint(assignee_ids) else admin_id

    for rule in session.scalars(select(RecurrenceRule).filter_by(owner_id=owner.id)).all():
        rule.owner_id = choose_owner_id(rule.assignee_ids, rule.department_id)
    is_unfinished = IS_SHARED & (Task.status != TaskStatus.ACCEPTED)
    for task in session.scalars(
        select(Task).where(is_unfinished).filter_by(org_id=owner.org_id, assigned_by_id=owner.id)
    ).all():
        task.assigned_by_id = choose_owner_id(task.named_member_ids, task.member_department_id)
