"""Who an assignment reaches, and keeps the members of shared tasks equal to that."""

from collections import defaultdict
from collections.abc import Collection
from functools import cached_property
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select
from sqlalchemy.orm import defer

from tickwell.access import scope
from tickwell.access.revisions import RevisionContext
from tickwell.access.scope import Actor
from tickwell.models.tasks import CancellationCause, Task
from tickwell.models.users import User
from tickwell.tasks.cancellation import build_cancellation, change_task
from tickwell.tasks.conditions import IS_SHARED, build_fillable_condition


class AssigneeResolver:
    """Reads an organisation's users once, for any number of assignments."""

    def __init__(self, context: RevisionContext) -> None:
        self.context = context
        self.scope_ids_by_assigner_id: dict[UUID, set[UUID]] = {}

    @cached_property
    def department_ids(self) -> dict[UUID, UUID | None]:
        """The department of each active user."""
        statement = select(User.id, User.department_id).where(
            User.org_id == self.context.org_id, User.active
        )
        return {row.id: row.department_id for row in self.context.session.execute(statement)}

    @cached_property
    def user_ids_by_department_id(self) -> dict[UUID | None, list[UUID]]:
        user_ids: dict[UUID | None, list[UUID]] = defaultdict(list)
        for user_id, department_id in self.department_ids.items():
            if department_id:
                user_ids[department_id].append(user_id)
        return user_ids

    def get_assigner(self, assigner_id: UUID) -> Actor:
        return Actor.from_user(self.context.session.get_one(User, assigner_id))

    def get_scope_ids(self, assigner_id: UUID) -> set[UUID]:
        if assigner_id not in self.scope_ids_by_assigner_id:
            statement = scope.select_scope_ids(self.get_assigner(assigner_id))
            self.scope_ids_by_assigner_id[assigner_id] = set(
                self.context.session.scalars(statement)
            )
        return self.scope_ids_by_assigner_id[assigner_id]

    def list_assignee_ids(
        self, assigner_id: UUID, user_ids: Collection[UUID], department_id: UUID | None
    ) -> list[UUID]:
        """Return the active ones of `user_ids` and of the department's members, if in scope."""
        candidate_ids = {*user_ids, *self.user_ids_by_department_id[department_id]}
        allowed_ids = candidate_ids & self.get_scope_ids(assigner_id)
        return sorted(user_id for user_id in allowed_ids if user_id in self.department_ids)

    def find_common_department_id(self, user_ids: Collection[UUID]) -> UUID | None:
        department_ids = {self.department_ids.get(user_id) for user_id in user_ids}
        return department_ids.pop() if len(department_ids) == 1 else None


def update_members(context: RevisionContext, task: Task, resolver: AssigneeResolver) -> None:
    member_ids = resolver.list_assignee_ids(
        task.assigned_by_id, task.named_member_ids, task.member_department_id
    )
    if member_ids != task.member_ids:
        former_ids = sorted({*task.former_member_ids, *task.member_ids} - {*member_ids})
        change_task(context, task, {"member_ids": member_ids, "former_member_ids": former_ids})


def build_open_shared_condition(context: RevisionContext) -> ColumnElement[bool]:
    """A missed task keeps the members that it had, and a cancelled one returns only until due."""
    is_suspended = (Task.cancellation_cause == CancellationCause.NO_MEMBERS) & (
        Task.due_at > context.now
    )
    return and_(
        Task.org_id == context.org_id,
        IS_SHARED,
        build_fillable_condition(context.now) | is_suspended,
    )


def refresh_members(context: RevisionContext, *conditions: ColumnElement[bool]) -> None:
    """Update the matching open shared tasks. One without members is cancelled until it has some."""
    resolver = AssigneeResolver(context)
    is_upcoming = Task.submitted_at.is_(None) & (Task.due_at > context.now)
    statement = select(Task, is_upcoming).where(build_open_shared_condition(context), *conditions)
    for task, is_cancellable in context.session.execute(
        statement.options(defer(Task.answers))
    ).all():
        update_members(context, task, resolver)
        cause = CancellationCause.NO_MEMBERS if is_cancellable and not task.member_ids else None
        if cause is not task.cancellation_cause:
            change_task(context, task, build_cancellation(context, cause))
