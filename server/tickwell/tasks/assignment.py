"""Turns an assignment into one task per assignee."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import insert, or_, select
from sqlalchemy.orm import Session

from tickwell import limits, scope
from tickwell.departments.service import get_department
from tickwell.errors import IdConflictError, InvalidFieldError, NotFoundError
from tickwell.organisations.revisions import advance_revision
from tickwell.scope import Actor
from tickwell.tasks.models import Task
from tickwell.tasks.queries import select_summaries
from tickwell.tasks.schemas import AssignmentCreate, AssignmentRead, TaskSummary
from tickwell.templates.models import TemplateStatus
from tickwell.templates.service import get_template, require_status
from tickwell.users.models import User


def resolve_assignee_ids(session: Session, *, actor: Actor, data: AssignmentCreate) -> list[UUID]:
    conditions = [User.id.in_(data.assignee_ids)]
    if data.department_id:
        get_department(session, actor=actor, department_id=data.department_id)
        conditions.append(User.department_id.in_([data.department_id]))
    assignee_ids = list(
        session.scalars(
            select(User.id).where(
                or_(*conditions), User.active, User.id.in_(scope.select_scope_ids(actor))
            )
        )
    )
    if unknown_ids := set(data.assignee_ids) - set(assignee_ids):
        raise NotFoundError("Active user", unknown_ids.pop())
    if not assignee_ids:
        message = "assigneeIds and departmentId name no active user in the caller's scope"
        raise InvalidFieldError("assigneeIds", "no_assignees", message)
    if len(assignee_ids) > limits.MAX_ASSIGNEE_COUNT:
        message = f"An assignment has at most {limits.MAX_ASSIGNEE_COUNT} assignees"
        raise InvalidFieldError("assigneeIds", "too_many_assignees", message)
    return assignee_ids


def create_tasks(
    session: Session, *, actor: Actor, data: AssignmentCreate, revision: int, now: datetime
) -> None:
    template = get_template(session, actor=actor, template_id=data.template_id)
    require_status(template, TemplateStatus.PUBLISHED)
    shared_values = {
        "org_id": actor.org_id,
        "revision": revision,
        "template_id": template.id,
        "template_version": template.version,
        "assigned_by_id": actor.id,
        "assignment_id": data.id,
        "occurrence_date": data.due_at.date(),
        "completion_mode": data.completion_mode,
        "label": data.label,
        "due_at": data.due_at,
        "updated_at": now,
    }
    rows = [
        shared_values | {"id": uuid4(), "assignee_id": assignee_id}
        for assignee_id in resolve_assignee_ids(session, actor=actor, data=data)
    ]
    session.execute(insert(Task), rows)


def create_assignment(
    session: Session, *, actor: Actor, data: AssignmentCreate, now: datetime
) -> AssignmentRead:
    scope.require_manager(actor)
    revision = advance_revision(session, actor.org_id)
    is_in_assignment = Task.assignment_id == data.id
    assigned_by_id = session.scalar(select(Task.assigned_by_id).where(is_in_assignment).limit(1))
    if assigned_by_id is None:
        create_tasks(session, actor=actor, data=data, revision=revision, now=now)
    elif assigned_by_id != actor.id:
        raise IdConflictError(data.id)
    tasks = session.scalars(select_summaries(actor).where(is_in_assignment).order_by(Task.id))
    return AssignmentRead(items=list(map(TaskSummary.model_validate, tasks)))
