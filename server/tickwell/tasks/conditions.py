"""SQL conditions on tasks that lists, efficiency, reports and the digest share."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, case, exists, func, or_, text
from sqlalchemy.orm import aliased

from tickwell.access.task_scope import EXAMINATION_TYPES
from tickwell.models.recurrence import CompletionMode
from tickwell.models.tasks import OPEN_STATUSES, CancellationCause, Task, TaskStatus
from tickwell.tasks.schemas import StatusFilter

# Work that someone was given: neither cancelled nor an additional survey response.
IS_CURRENT = and_(Task.cancelled_at.is_(None), Task.parent_task_id.is_(None))
# With parameters in place of literals, a cached plan could use no partial index.
IS_TASK_OPEN = IS_CURRENT & Task.status.in_(bindparam(None, OPEN_STATUSES, literal_execute=True))
IS_DONE = Task.status.in_(
    bindparam(None, (TaskStatus.ACCEPTED, TaskStatus.SUBMITTED), literal_execute=True)
)
IS_ON_TIME = and_(IS_DONE, Task.submitted_at <= Task.due_at)


IS_UNSUBMITTED = and_(IS_TASK_OPEN, Task.submitted_at.is_(None))
IS_OUTSIDE_WINDOW = or_(Task.submitted_at < Task.opens_at, Task.submitted_at > Task.closes_at)
LISTED_AT = func.coalesce(Task.due_at, Task.created_at)
IS_SHARED = Task.completion_mode == bindparam(None, CompletionMode.ANY.value, literal_execute=True)
# As in the index of open tasks.
CLOSING_TIME = func.coalesce(
    case((Task.submitted_at.is_(None), Task.closes_at)), text("'infinity'")
)
# A shared task that is late or unsubmitted counts for its department, and for no person.
COUNTS_FOR_TEAM = and_(IS_SHARED, (Task.submitted_at <= Task.due_at).is_not(True))


def build_missed_condition(now: datetime) -> ColumnElement[bool]:
    return and_(IS_TASK_OPEN, now >= CLOSING_TIME)


def build_recently_missed_condition(now: datetime) -> ColumnElement[bool]:
    return and_(build_missed_condition(now), now - timedelta(days=1) < CLOSING_TIME)


def build_fillable_condition(now: datetime) -> ColumnElement[bool]:
    """Match the open tasks that are not missed."""
    return and_(IS_TASK_OPEN, now < CLOSING_TIME)


def build_next_only_condition(start: datetime) -> ColumnElement[bool]:
    """From `start` on, match only the first task that a rule has for each person or team."""
    earlier = aliased(Task)
    return ~exists().where(
        earlier.assignment_id == Task.assignment_id,
        earlier.occurrence_date >= start.date() - timedelta(days=31),
        earlier.slot_owner_id.is_not_distinct_from(Task.slot_owner_id),
        earlier.cancelled_at.is_(None),
        earlier.due_at >= start,
        earlier.due_at < Task.due_at,
    )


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
            return Task.cancellation_cause != CancellationCause.AUTHOR
        case "open":
            return and_(IS_TASK_OPEN, (Task.due_at >= now) | Task.due_at.is_(None))
        case "overdue":
            return and_(build_fillable_condition(now), Task.due_at < now)
        case "missed":
            return build_missed_condition(now)
        case "done":
            return and_(IS_CURRENT, IS_DONE)
        case _:
            return and_(IS_CURRENT, Task.status == status)


def build_retake_condition(template_id: UUID) -> ColumnElement[bool]:
    """Match the one-off attempts that were assigned after their assignee had submitted one."""
    earlier = aliased(Task)
    has_earlier_attempt = exists().where(
        earlier.template_id == template_id,
        earlier.assignee_id == Task.assignee_id,
        earlier.id != Task.id,
        earlier.received_at <= Task.created_at,
    )
    return and_(
        Task.template_id == template_id,
        Task.type.in_(EXAMINATION_TYPES),
        Task.recurrence_rule_id.is_(None),
        IS_CURRENT,
        has_earlier_attempt,
    )
