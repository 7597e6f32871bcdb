"""Set-based cancellation. The caller has already advanced the organisation's revision."""

from datetime import datetime

from sqlalchemy import ColumnElement, update
from sqlalchemy.orm import Session

from tickwell.tasks.models import OPEN_STATUSES, CancellationCause, Task, TaskStatus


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
