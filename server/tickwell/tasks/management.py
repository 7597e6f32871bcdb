"""A manager's changes to tasks that are still open."""

from collections.abc import Collection
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.orm import Session

from tickwell.access import scope
from tickwell.access.revisions import begin_write
from tickwell.access.scope import Actor
from tickwell.access.task_scope import can_manage_task
from tickwell.core.errors import ApiError, ErrorCode, InvalidFieldError, NotFoundError
from tickwell.models.tasks import OPEN_STATUSES, CancellationCause, Task
from tickwell.tasks.cancellation import (
    apply_absences,
    build_cancellation,
    change_task,
    update_tasks,
)
from tickwell.tasks.conditions import IS_TASK_OPEN
from tickwell.tasks.membership import refresh_members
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
        if not can_manage_task(actor, task):
            message = f"Task {task.id} is the caller's own, and another user assigned it"
            raise ApiError(ErrorCode.FORBIDDEN, message)
    return tasks


def shift_window(task: Task, offset: timedelta, now: datetime) -> None:
    """Move each end of the window, unless that would lock a task that can be answered now."""
    if task.opens_at and not (task.opens_at <= now and offset > timedelta()):
        task.opens_at += offset
    if task.closes_at and not task.closes_at + offset <= now < task.closes_at:
        task.closes_at += offset


def move_deadline(
    session: Session, *, actor: Actor, task_id: UUID, due_at: datetime, now: datetime
) -> TaskSummary:
    context = begin_write(session, actor, now)
    [task] = get_manageable_tasks(session, actor=actor, task_ids=[task_id])
    if task.status not in OPEN_STATUSES:
        raise ApiError(ErrorCode.TASK_SUBMITTED, f"Task {task_id} has been submitted")
    if task.cancelled_at:
        raise ApiError(ErrorCode.TASK_CANCELLED, f"Task {task_id} has been cancelled")
    if task.due_at is None:
        raise InvalidFieldError("dueAt", "no_deadline", f"Task {task_id} was started on demand")
    if task.submitted_at is None:
        shift_window(task, due_at - task.due_at, now)
    change_task(context, task, {"due_at": due_at})
    refresh_members(context, Task.id == task_id)
    apply_absences(context, Task.id == task_id)
    return TaskSummary.from_record(task)


def cancel_tasks(
    session: Session, *, actor: Actor, data: CancellationCreate, now: datetime
) -> CancellationRead:
    """Cancel the tasks that are open. Any that were submitted in the meantime stay as they are."""
    context = begin_write(session, actor, now)
    tasks = get_manageable_tasks(session, actor=actor, task_ids=data.task_ids)
    cancellation = build_cancellation(context, CancellationCause.MANAGER, data.reason)
    update_tasks(context, Task.id.in_(data.task_ids), IS_TASK_OPEN, **cancellation)
    return CancellationRead(cancelled_count=sum(task.status in OPEN_STATUSES for task in tasks))
