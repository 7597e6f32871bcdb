"""Cancels and restores tasks."""

from typing import Any

from sqlalchemy import ColumnElement, Date, and_, cast, exists, func, select, update

from tickwell.access.lookups import get_time_zone
from tickwell.access.revisions import RevisionContext
from tickwell.core.database import assign_attributes
from tickwell.models.absences import Absence
from tickwell.models.tasks import CancellationCause, Task, TaskStatus
from tickwell.models.users import User
from tickwell.tasks.conditions import IS_CURRENT, IS_UNSUBMITTED


def update_tasks(
    context: RevisionContext, *conditions: ColumnElement[bool], **values: object
) -> None:
    context.session.execute(
        update(Task)
        .where(Task.org_id == context.org_id, *conditions)
        .values(**values, revision=context.revision, updated_at=context.now)
        .execution_options(synchronize_session="fetch")
    )


def change_task(context: RevisionContext, task: Task, values: dict[str, Any]) -> None:
    """Raise the task's revision only if one of `values` is new."""
    if any(getattr(task, name) != value for name, value in values.items()):
        assign_attributes(task, values)
        task.mark_changed(revision=context.revision, now=context.now)


def build_cancellation(
    context: RevisionContext, cause: CancellationCause | None, reason: str | None = None
) -> dict[str, Any]:
    """Return the column values that cancel a task or, without a cause, restore it."""
    return {
        "cancelled_at": context.now if cause else None,
        "cancellation_cause": cause,
        "cancellation_reason": reason,
    }


def apply_user_activation(context: RevisionContext, user: User) -> None:
    """Cancel or restore the user's untouched tasks that are not yet due."""
    is_upcoming = (Task.assignee_id == user.id) & (Task.due_at > context.now)
    cause = CancellationCause.ASSIGNEE_DEACTIVATED
    if user.active:
        # Reconciliation restores the tasks that still have their rule's deadline.
        is_unscheduled = Task.scheduled_at.is_distinct_from(Task.due_at)
        conditions = (is_upcoming, is_unscheduled, Task.cancellation_cause == cause)
        update_tasks(context, *conditions, **build_cancellation(context, None))
    else:
        is_untouched = IS_CURRENT & (Task.status == TaskStatus.ASSIGNED)
        update_tasks(context, is_upcoming, is_untouched, **build_cancellation(context, cause))


def apply_absences(context: RevisionContext, condition: ColumnElement[bool]) -> None:
    """Cancel the matching unsubmitted tasks that are due in an absence, and restore the others."""
    time_zone = get_time_zone(context.session, context.org_id)
    due_date = cast(func.timezone(time_zone.key, Task.due_at), Date)
    is_away = exists().where(
        Absence.user_id == Task.assignee_id, due_date.between(Absence.start_date, Absence.end_date)
    )
    cause = CancellationCause.AWAY
    update_tasks(context, condition, IS_UNSUBMITTED, is_away, **build_cancellation(context, cause))
    is_suspended = Task.cancellation_cause == cause
    update_tasks(context, condition, is_suspended, ~is_away, **build_cancellation(context, None))


def restore_submitted_task(context: RevisionContext, task: Task) -> None:
    """Give a cancelled task its slot back, unless its replacement has been submitted."""
    is_replacement = and_(
        Task.assignment_id == task.assignment_id,
        Task.occurrence_date == task.occurrence_date,
        Task.time_index == task.time_index,
        Task.slot_owner_id.is_not_distinct_from(task.slot_owner_id),
        Task.id != task.id,
    )
    has_submission = exists().where(is_replacement, IS_CURRENT, Task.submitted_at.is_not(None))
    if not context.session.scalar(select(has_submission)):
        update_tasks(
            context, is_replacement, **build_cancellation(context, CancellationCause.REPLACED)
        )
        assign_attributes(task, build_cancellation(context, None))
