"""The Assign action: one-off tasks, or a recurrence rule with its first tasks."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select, union_all
from sqlalchemy.orm import Session

from tickwell.access import scope
from tickwell.access.lookups import get_template, get_time_zone
from tickwell.access.revisions import advance_revision
from tickwell.access.scope import Actor
from tickwell.core.errors import IdConflictError
from tickwell.models.recurrence import Frequency, RecurrenceRule
from tickwell.models.tasks import Task
from tickwell.models.templates import TemplateStatus
from tickwell.recurrence.creation import Occurrence, create_tasks, validate_assignees
from tickwell.recurrence.schemas import AssignmentCreate, AssignmentRead
from tickwell.recurrence.service import create_rule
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


def insert_assignment(
    session: Session, *, actor: Actor, data: AssignmentCreate, revision: int, now: datetime
) -> None:
    template = get_template(session, actor=actor, template_id=data.template_id)
    template.require_status(TemplateStatus.PUBLISHED)
    assignee_ids = validate_assignees(session, actor=actor, data=data)
    if data.freq is not Frequency.NONE:
        create_rule(session, actor=actor, data=data, revision=revision, now=now)
        return
    occurrence = Occurrence(
        **data.model_dump(include={"template_id", "completion_mode", "label", "freq"}),
        due_at=data.get_local_deadline(get_time_zone(session, actor.org_id)),
        org_id=actor.org_id,
        assignment_id=data.id,
        recurrence_rule_id=None,
        occurrence_date=data.due_at.date(),
        template_version=template.version,
        type=template.type,
        assigned_by_id=actor.id,
    )
    create_tasks(session, occurrence, assignee_ids=assignee_ids, revision=revision, now=now)


def create_assignment(
    session: Session, *, actor: Actor, data: AssignmentCreate, now: datetime
) -> AssignmentRead:
    scope.require_manager(actor)
    revision = advance_revision(session, actor.org_id)
    assigner_id = find_assigner_id(session, data.id)
    if assigner_id is None:
        insert_assignment(session, actor=actor, data=data, revision=revision, now=now)
    elif assigner_id != actor.id:
        raise IdConflictError(data.id)
    tasks = session.scalars(
        select_summaries(actor).where(Task.assignment_id == data.id).order_by(Task.id)
    )
    return AssignmentRead(items=list(map(TaskSummary.model_validate, tasks)))
