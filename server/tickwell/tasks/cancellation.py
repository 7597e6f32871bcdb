"""Set-based cancellation. The caller has already advanced the organisation's revision."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, exists, update
from sqlalchemy.orm import Session, aliased

from tickwell.models.recurrence import CompletionMode
from tickwell.models.tasks import OPEN_STATUSES, CancellationCause, Task, TaskStatus


def cancel_open_tasks(
    session: Session,
    *conditions: ColumnElement[bool],
    cause: CancellationCause,
    reason: str | None = None,
    revision: int,
    now: datetime,
) -> None:
    session.execute(
        update(Task)
        .where(*conditions, Task.status.in_(OPEN_STATUSES), Task.cancelled_at.is_(None))
        .values(
            cancelled_at=now,
            cancellation_cause=cause,
            cancellation_reason=reason,
            revision=revision,
            updated_at=now,
        )
    )


def cancel_untouched_tasks(
    session: Session,
    *conditions: ColumnElement[bool],
    cause: CancellationCause,
    revision: int,
    now: datetime,
) -> None:
    """Cancel the matching tasks that have no answers and are not yet due."""
    is_untouched = (Task.status == TaskStatus.ASSIGNED) & (Task.due_at > now)
    cancel_open_tasks(session, *conditions, is_untouched, cause=cause, revision=revision, now=now)


def restore_deactivated_tasks(
    session: Session, user_id: UUID, *, revision: int, now: datetime
) -> None:
    """Undo a deactivation's cancellations, for the one-off tasks that still need doing."""
    other = aliased(Task)
    is_completed_by_other = (Task.completion_mode == CompletionMode.ANY) & exists().where(
        other.assignment_id == Task.assignment_id,
        other.occurrence_date == Task.occurrence_date,
        other.submitted_at.is_not(None),
    )
    session.execute(
        update(Task)
        .where(
            Task.assignee_id == user_id,
            Task.cancellation_cause == CancellationCause.ASSIGNEE_DEACTIVATED,
            Task.recurrence_rule_id.is_(None),
            Task.due_at > now,
            ~is_completed_by_other,
        )
        .values(cancelled_at=None, cancellation_cause=None, revision=revision, updated_at=now)
    )
