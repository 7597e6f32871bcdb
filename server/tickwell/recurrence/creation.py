"""Creates one task per assignee, for both one-off assignments and recurrence rules."""

from collections.abc import Collection
from dataclasses import asdict, dataclass
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import and_, func, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tickwell.access import scope
from tickwell.access.lookups import get_department
from tickwell.access.scope import Actor
from tickwell.core import limits
from tickwell.core.errors import InvalidFieldError, NotFoundError
from tickwell.forms.form_types import FormType
from tickwell.models.recurrence import CompletionMode, Frequency
from tickwell.models.tasks import CancellationCause, Task
from tickwell.models.users import User
from tickwell.recurrence.schemas import AssignmentSettings

# A task cancelled for one of these causes is restored if its rule assigns it again.
REVERSIBLE_CAUSES = (CancellationCause.SCHEDULE_CHANGED, CancellationCause.ASSIGNEE_DEACTIVATED)
# A restored task keeps its template version, because a phone may hold answers to it.
RESTORED_COLUMNS = ("completion_mode", "label", "freq", "due_at", "revision", "updated_at")


@dataclass(frozen=True, kw_only=True)
class Occurrence:
    """The column values that all assignees' copies of a task share."""

    org_id: UUID
    assignment_id: UUID
    recurrence_rule_id: UUID | None
    occurrence_date: date
    template_id: UUID
    template_version: int
    type: FormType
    assigned_by_id: UUID
    completion_mode: CompletionMode
    label: str
    freq: Frequency
    due_at: datetime


def resolve_assignee_ids(
    session: Session, *, assigner: Actor, user_ids: Collection[UUID], department_id: UUID | None
) -> list[UUID]:
    """Return the active ones of `user_ids` and of the department's members, if in scope."""
    is_assignee = and_(User.id.in_(user_ids))
    if department_id:
        is_assignee |= User.department_id == department_id
    is_in_scope = User.id.in_(scope.select_scope_ids(assigner))
    return list(session.scalars(select(User.id).where(is_assignee, is_in_scope, User.active)))


def validate_assignees(session: Session, *, actor: Actor, data: AssignmentSettings) -> list[UUID]:
    """Return the assignees' ids. All of assigneeIds must be in the actor's scope."""
    if data.department_id:
        get_department(session, actor=actor, department_id=data.department_id)
    allowed_ids = set(session.scalars(scope.select_scope_ids(actor)))
    if unknown_ids := set(data.assignee_ids) - allowed_ids:
        raise NotFoundError("User", unknown_ids.pop())
    assignee_ids = resolve_assignee_ids(
        session, assigner=actor, user_ids=data.assignee_ids, department_id=data.department_id
    )
    if not assignee_ids:
        message = "assigneeIds and departmentId name no active user in the caller's scope"
        raise InvalidFieldError("assigneeIds", "no_assignees", message)
    if len(assignee_ids) > limits.MAX_ASSIGNEE_COUNT:
        message = f"An assignment has at most {limits.MAX_ASSIGNEE_COUNT} assignees"
        raise InvalidFieldError("assigneeIds", "too_many_assignees", message)
    return assignee_ids


def create_tasks(
    session: Session,
    occurrence: Occurrence,
    *,
    assignee_ids: Collection[UUID],
    revision: int,
    now: datetime,
) -> None:
    """Insert the copies that do not exist yet, in one statement."""
    values = asdict(occurrence) | {"revision": revision, "created_at": now, "updated_at": now}
    literals = [literal(value, Task.__table__.c[name].type) for name, value in values.items()]
    rows = select(func.gen_random_uuid(), User.id, *literals).where(User.id.in_(assignee_ids))
    restored_values = {name: values[name] for name in RESTORED_COLUMNS}
    session.execute(
        insert(Task)
        .from_select(["id", "assignee_id", *values], rows)
        .on_conflict_do_update(
            index_elements=[Task.assignment_id, Task.occurrence_date, Task.assignee_id],
            set_=restored_values | {"cancelled_at": None, "cancellation_cause": None},
            where=Task.cancellation_cause.in_(REVERSIBLE_CAUSES),
        )
    )
