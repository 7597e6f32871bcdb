"""SQL conditions on tasks that lists, efficiency, reports and the digest share."""

from datetime import datetime

from sqlalchemy import ColumnElement, and_, bindparam, or_

from tickwell.models.tasks import OPEN_STATUSES, Task, TaskStatus
from tickwell.tasks.schemas import StatusFilter

# Work that someone was given: neither cancelled nor an additional survey response.
IS_CURRENT = and_(Task.cancelled_at.is_(None), Task.parent_task_id.is_(None))
IS_TASK_OPEN = and_(IS_CURRENT, Task.status.in_(OPEN_STATUSES))
# With parameters in place of literals, a cached plan would build the list again for every row.
IS_DONE = Task.status.in_(
    bindparam(None, (TaskStatus.ACCEPTED, TaskStatus.SUBMITTED), literal_execute=True)
)
IS_ON_TIME = and_(IS_DONE, Task.submitted_at <= Task.due_at)


def build_counted_condition(start: datetime, end: datetime, now: datetime) -> ColumnElement[bool]:
    """Work that is not yet due counts only once it is submitted."""
    return and_(
        IS_CURRENT, Task.due_at >= start, Task.due_at < end, or_(Task.due_at < now, IS_DONE)
    )


def build_status_condition(status: StatusFilter | None, now: datetime) -> ColumnElement[bool]:
    match status:
        case None:
            return IS_CURRENT
        case "cancelled":
            return Task.cancelled_at.is_not(None)
        case "open":
            return and_(IS_TASK_OPEN, Task.due_at >= now)
        case "overdue":
            return and_(IS_TASK_OPEN, Task.due_at < now)
        case "done":
            return and_(IS_CURRENT, IS_DONE)
        case _:
            return and_(IS_CURRENT, Task.status == status)
