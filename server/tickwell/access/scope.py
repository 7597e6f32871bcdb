"""Who may act on whom.

A manager's *staff* are the users below them in the manager chain, at any depth. Their *scope* is
themselves, their staff and the employees of their own department. For an admin, both are the
whole organisation. An employee has no staff and is alone in their scope.
"""

from dataclasses import dataclass, field
from functools import lru_cache
from typing import Self
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    CompoundSelect,
    Select,
    SQLColumnExpression,
    and_,
    exists,
    false,
    or_,
    select,
    union,
)
from sqlalchemy.orm import Session, aliased

from tickwell.core.errors import ApiError, ErrorCode
from tickwell.forms.conflicts import Author
from tickwell.models.users import Role, User

ACTOR_CACHE_SIZE = 256


@dataclass(frozen=True)
class Actor:
    """The user on whose behalf a service function runs."""

    id: UUID
    org_id: UUID
    role: Role
    department_id: UUID | None
    # Scope does not depend on these, so they are no part of the key of a cached statement.
    display_name: str = field(default="", compare=False)
    login_session_id: UUID | None = field(default=None, compare=False)

    @classmethod
    def from_user(cls, user: User) -> Self:
        return cls(user.id, user.org_id, user.role, user.department_id, user.display_name)

    @property
    def author(self) -> Author:
        return Author(id=self.id, name=self.display_name, login_session_id=self.login_session_id)

    @property
    def is_admin(self) -> bool:
        return self.role is Role.ADMIN

    @property
    def is_manager(self) -> bool:
        return self.role.is_manager


def require_manager(actor: Actor) -> None:
    if not actor.is_manager:
        raise ApiError(ErrorCode.FORBIDDEN, "This operation requires the manager or admin role")


def require_admin(actor: Actor) -> None:
    if not actor.is_admin:
        raise ApiError(ErrorCode.FORBIDDEN, "This operation requires the admin role")


def select_descendant_ids(manager_id: UUID) -> Select[UUID]:
    child, descendant = aliased(User), aliased(User)
    chain = select(child.id).where(child.manager_id == manager_id).cte(recursive=True)
    chain = chain.union(select(descendant.id).where(descendant.manager_id == chain.c.id))
    return select(chain.c.id)


# Building these statements takes longer than running them, and they depend only on the actor.
@lru_cache(maxsize=ACTOR_CACHE_SIZE)
def select_staff_ids(actor: Actor) -> Select[UUID]:
    if actor.is_admin:
        member = aliased(User)
        return select(member.id).where(member.org_id == actor.org_id)
    return select_descendant_ids(actor.id)


@lru_cache(maxsize=ACTOR_CACHE_SIZE)
def select_scope_ids(actor: Actor) -> Select[UUID]:
    if actor.is_admin:
        return select_staff_ids(actor)
    member = aliased(User)
    if not actor.is_manager:
        return select(member.id).where(member.id == actor.id)
    is_department_employee = (
        and_(member.department_id == actor.department_id, ~member.is_manager)
        if actor.department_id
        else false()
    )
    return select(member.id).where(
        member.org_id == actor.org_id,
        or_(member.id == actor.id, member.id.in_(select_staff_ids(actor)), is_department_employee),
    )


def build_scope_condition(
    actor: Actor,
    org_id_column: SQLColumnExpression[UUID],
    user_id_column: SQLColumnExpression[UUID],
) -> ColumnElement[bool]:
    """Match the records that belong to a user in the actor's scope."""
    if not actor.is_manager:
        return user_id_column == actor.id
    is_in_organisation = org_id_column == actor.org_id
    return (
        is_in_organisation
        if actor.is_admin
        else is_in_organisation & user_id_column.in_(select_scope_ids(actor))
    )


def select_manager_ids(org_id: ColumnElement[UUID]) -> Select[UUID]:
    manager = aliased(User)
    return select(manager.id).where(manager.org_id == org_id, manager.is_manager)


def select_observer_ids(
    org_id: ColumnElement[UUID], user_ids: Select[UUID] | CompoundSelect[UUID]
) -> CompoundSelect[UUID]:
    """The inverse of select_scope_ids: the users whose scope includes any of `user_ids`."""
    subject, ancestor, observer = aliased(User), aliased(User), aliased(User)
    is_subject = subject.id.in_(user_ids)
    chain = select(subject.id, subject.manager_id).where(is_subject).cte(recursive=True)
    chain = chain.union(
        select(ancestor.id, ancestor.manager_id).where(ancestor.id == chain.c.manager_id)
    )
    department_ids = select(subject.department_id).where(is_subject, ~subject.is_manager)
    observers = select(observer.id).where(observer.org_id == org_id)
    return union(
        select(chain.c.id),
        observers.where(observer.is_manager, observer.department_id.in_(department_ids)),
        observers.where(observer.is_admin, user_ids.exists()),
    )


def get_staff_ids(session: Session, actor: Actor) -> set[UUID]:
    return set(session.scalars(select_staff_ids(actor)))


def get_correctable_ids(session: Session, actor: Actor) -> set[UUID]:
    """Return whose shifts the actor corrects: their staff's, and their own as the only admin."""
    has_other_admin = exists().where(
        User.org_id == actor.org_id, User.id != actor.id, User.is_admin, User.active
    )
    staff_ids = get_staff_ids(session, actor)
    return staff_ids - {actor.id} if session.scalar(select(has_other_admin)) else staff_ids


def is_staff_member(session: Session, actor: Actor, user_id: UUID) -> bool:
    statement = select(User.id).where(User.id == user_id, User.id.in_(select_staff_ids(actor)))
    return session.scalar(statement) is not None


def can_edit_user(actor: Actor, user: User, staff_ids: set[UUID]) -> bool:
    return user.id in staff_ids and (actor.is_admin or not user.is_manager)


def can_edit_authored_record(actor: Actor, author_id: UUID) -> bool:
    return actor.is_admin or (actor.is_manager and author_id == actor.id)
