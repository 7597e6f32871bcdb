"""Which tasks an actor fills in, manages and reads."""

from functools import lru_cache
from uuid import UUID

from sqlalchemy import ColumnElement, and_, any_, func, literal_column, or_, true

from tickwell.access import scope
from tickwell.access.scope import Actor
from tickwell.forms.form_types import FORM_RULES
from tickwell.models.tasks import Task
from tickwell.models.users import Role

# Records and form reports list a task under this department.
REPORTING_DEPARTMENT_ID = func.coalesce(Task.subject_department_id, Task.department_id)
EXAMINATION_TYPES = [form_type for form_type, rules in FORM_RULES.items() if rules.is_examination]


def build_involvement_condition(user_id: UUID) -> ColumnElement[bool]:
    """Match the tasks that are or were assigned to the user. Indexes cover it."""
    return or_(
        Task.assignee_id == user_id, (Task.member_ids + Task.former_member_ids).contains([user_id])
    )


def build_assignment_condition(user_id: UUID) -> ColumnElement[bool]:
    return build_involvement_condition(user_id) & ~Task.former_member_ids.contains([user_id])


@lru_cache(maxsize=scope.ACTOR_CACHE_SIZE)
def build_task_scope_condition(actor: Actor) -> ColumnElement[bool]:
    """Match the tasks with an assignee, member or submitter in the actor's scope."""
    if not actor.is_manager:
        return (Task.assignee_id == actor.id) | build_assignment_condition(actor.id)
    if actor.is_admin:
        return Task.org_id == actor.org_id
    scope_ids = func.array(scope.select_scope_ids(actor).scalar_subquery())
    # The first term follows from the second, but an index covers it.
    is_shared_in_scope = (Task.member_ids + Task.former_member_ids).overlap(scope_ids) & or_(
        Task.member_ids.overlap(scope_ids), Task.submitter_id == any_(scope_ids)
    )
    return (Task.org_id == actor.org_id) & or_(
        Task.assignee_id == any_(scope_ids), is_shared_in_scope
    )


def build_task_read_condition(actor: Actor) -> ColumnElement[bool]:
    """A department's managers also read its submitted tasks, except for examinations."""
    is_in_scope = build_task_scope_condition(actor)
    if actor.role is not Role.MANAGER or actor.department_id is None:
        return is_in_scope
    return is_in_scope | and_(
        Task.org_id == actor.org_id,
        REPORTING_DEPARTMENT_ID.in_([actor.department_id]),
        Task.submitted_at.is_not(None),
        Task.type.not_in(EXAMINATION_TYPES),
    )


@lru_cache(maxsize=scope.ACTOR_CACHE_SIZE)
def build_reviewable_condition(actor: Actor) -> ColumnElement[bool]:
    """Nobody reviews their own submission, not even an admin."""
    return and_(
        Task.org_id == actor.org_id,
        Task.cancelled_at.is_(None),
        # A survey's later responses need a review only if they have a negative answer.
        Task.parent_task_id.is_(None) | (Task.failed_count > literal_column("0")),
        Task.submitter_id != actor.id,
        true() if actor.is_admin else Task.submitter_id.in_(scope.select_staff_ids(actor)),
    )


def can_manage_task(actor: Actor, task: Task) -> bool:
    """Whether `actor` may cancel a task that is in their scope, or move its deadline."""
    is_from_other_assigner = task.is_assigned_to(actor.id) and task.assigned_by_id != actor.id
    return actor.is_admin or (actor.is_manager and not is_from_other_assigner)
