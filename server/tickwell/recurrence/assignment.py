"""The Assign action: one-off tasks, or a recurrence rule with its first tasks."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import func, select, union_all
from sqlalchemy.orm import Session

from tickwell.access import scope
from tickwell.access.lookups import get_template, get_time_zone
from tickwell.access.revisions import WriteContext, begin_write
from tickwell.access.scope import Actor
from tickwell.core.errors import IdConflictError, InvalidFieldError
from tickwell.models.recurrence import Frequency, RecurrenceRule
from tickwell.models.tasks import Task
from tickwell.models.templates import TemplateStatus
from tickwell.recurrence.schemas import AssignmentCreate, AssignmentRead
from tickwell.recurrence.service import create_rule
from tickwell.recurrence.slots import Slot, override_window
from tickwell.recurrence.task_values import TaskBlueprint, insert_tasks
from tickwell.recurrence.validation import validate_settings
from tickwell.tasks.cancellation import apply_absences
from tickwell.tasks.conditions import build_fillable_condition, build_retake_condition
from tickwell.tasks.membership import AssigneeResolver
from tickwell.tasks.queries import select_summaries
from tickwell.tasks.schemas import TaskSummary


def find_assigner_id(session: Session, assignment_id: UUID) -> UUID | None:
    assigner_id: UUID | None = session.scalar(
        union_all(
            select(RecurrenceRule.owner_id).where(RecurrenceRule.id == assignment_id),
            select(Task.assigned_by_id).where(Task.assignment_id == assignment_id),
        ).limit(1)
    )
    return assigner_id


def insert_assignment(context: WriteContext, data: AssignmentCreate) -> None:
    session, actor = context.session, context.actor
    template = get_template(session, actor=actor, template_id=data.template_id)
    template.require_status(TemplateStatus.PUBLISHED)
    validate_settings(context, data, template)
    if data.freq is not Frequency.NONE:
        create_rule(context, data)
        return
    due_at = data.get_local_deadline(get_time_zone(session, actor.org_id))
    slot = Slot(due_at.date(), 0, data.freq, data.completion_mode, due_at.astimezone(UTC))
    slot = override_window(slot, data.opens_before_min, data.closes_after_min)
    blueprint = TaskBlueprint(data, template, actor.id, AssigneeResolver(context))
    is_open_retake = build_retake_condition(template.id) & build_fillable_condition(context.now)
    retaker_ids = session.scalars(select(Task.assignee_id).where(is_open_retake))
    owner_ids = set(blueprint.list_owner_ids(slot)) - set(retaker_ids)
    if not owner_ids:
        raise InvalidFieldError("assigneeIds", "retake_open", "Every assignee has an open retake")
    insert_tasks(session, [blueprint.build_row(context, slot, owner_id) for owner_id in owner_ids])
    apply_absences(context, Task.assignment_id == data.id)


def create_assignment(
    session: Session, *, actor: Actor, data: AssignmentCreate, now: datetime
) -> AssignmentRead:
    scope.require_manager(actor)
    context = begin_write(session, actor, now)
    assigner_id = find_assigner_id(session, data.id)
    if assigner_id is None:
        insert_assignment(context, data)
    elif assigner_id != actor.id:
        raise IdConflictError(data.id)
    is_assigned = Task.assignment_id == data.id
    first_due_at = session.scalar(select(func.min(Task.due_at)).where(is_assigned))
    tasks = session.scalars(
        select_summaries(actor).where(is_assigned, Task.due_at == first_due_at).order_by(Task.id)
    )
    return AssignmentRead(items=list(map(TaskSummary.from_record, tasks)))
