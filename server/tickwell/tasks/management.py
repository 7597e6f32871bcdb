"""A manager's changes to tasks that are still open."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from tickwell.access import scope
from tickwell.access.revisions import advance_revision
from tickwell.access.scope import Actor
from tickwell.core.errors import ApiError, ErrorCode, NotFoundError
from tickwell.models.tasks import OPEN_STATUSES, CancellationCause, Task
from tickwell.tasks.cancellation import cancel_open_tasks
from tickwell.tasks.queries import select_summaries
from tickwell.tasks.schemas import CancellationCreate, CancellationRead, TaskSummary


def get_manageable_tasks(
    session: Session, *, actor: Actor, task_ids: Collection[UUID]
) -> list[Task]:
    scope.require_manager(actor)
    tasks = list(session.scalars(select_summaries(actor).where(Task.id.in_(task_ids))))
    if unknown_ids := set(task_ids) - {task.id for task in tasks}:
        raise NotFoundError("Task", unknown_ids.pop())
    for task in tasks:
        if not scope.can_manage_task(actor, task.assignee_id, task.assigned_by_id):
            message = f"Task {task.id} is the caller's own, and another user assigned it"
            raise ApiError(ErrorCode.FORBIDDEN, message)
    return tasks


def move_deadline(
    session: Session, *, actor: Actor, task_id: UUID, due_at: datetime, now: datetime
) -> TaskSummary:
    revision = advance_revision(session, actor.org_id)
    [task] = get_manageable_tasks(session, actor=actor, task_ids=[task_id])
    if task.submitted_at:
        raise ApiError(ErrorCode.TASK_SUBMITTED, f"Task {task_id} has been submitted")
    task.due_at = due_at
    task.mark_changed(revision=revision, now=now)
    return TaskSummary.model_validate(task)


def cancel_tasks(
    session: Session, *, actor: Actor, data: CancellationCreate, now: datetime
) -> CancellationRead:
    """Cancel the tasks that are open. Any that were submitted in the meantime stay as they are."""
    revision = advance_revision(session, actor.org_id)
    tasks = get_manageable_tasks(session, actor=actor, task_ids=data.task_ids)
    cancel_open_tasks(
        session,
        Task.id.in_(data.task_ids),
        cause=CancellationCause.MANAGER,
        reason=data.reason,
        revision=revision,
        now=now,
    )
    return CancellationRead(cancelled_count=sum(task.status in OPEN_STATUSES for task in tasks))
