"""Invariants of the manager chain: no cycles, only active managers, and one active admin."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tickwell.access.lookups import get_user
from tickwell.access.scope import Actor, select_descendant_ids
from tickwell.core.errors import ApiError, ErrorCode, InvalidFieldError
from tickwell.models.users import User


def can_have_staff(user: User) -> bool:
    return user.active and user.is_manager


def is_descendant(session: Session, *, user_id: UUID, ancestor_id: UUID) -> bool:
    return user_id in session.scalars(select_descendant_ids(ancestor_id)).all()


def get_eligible_manager(session: Session, *, actor: Actor, user_id: UUID, path: str) -> User:
    manager = get_user(session, actor=actor, user_id=user_id)
    if not can_have_staff(manager):
        message = f"{path} {user_id} is not an active manager or admin"
        raise InvalidFieldError(path, "not_a_manager", message)
    return manager


def validate_manager(session: Session, *, actor: Actor, user_id: UUID, manager_id: UUID) -> None:
    get_eligible_manager(session, actor=actor, user_id=manager_id, path="managerId")
    if manager_id == user_id or is_descendant(session, user_id=manager_id, ancestor_id=user_id):
        message = f"managerId {manager_id} would create a cycle in the manager chain"
        raise InvalidFieldError("managerId", "manager_cycle", message)


def get_remaining_admin_id(session: Session, actor: Actor) -> UUID:
    """Return an active admin of the actor's organisation, preferably the actor."""
    admin_id = session.scalar(
        select(User.id)
        .where(User.org_id == actor.org_id, User.is_admin, User.active)
        .order_by(User.id != actor.id)
        .limit(1)
    )
    if admin_id is None:
        message = "The last active admin cannot be deactivated or demoted"
        raise ApiError(ErrorCode.LAST_ADMIN, message)
    return admin_id


def transfer_staff(
    session: Session, *, actor: Actor, manager: User, successor_id: UUID | None, revision: int
) -> None:
    """Move the direct reports of `manager` to `successor_id`.

    A successor is required if any report is active; otherwise the reports move up one level.
    A successor who is among the staff takes the position of `manager` in the chain.
    """
    direct_reports = session.scalars(select(User).where(User.manager_id == manager.id)).all()
    if successor_id is None:
        if any(report.active for report in direct_reports):
            message = f"successorId is required: user {manager.id} has active staff"
            raise InvalidFieldError("successorId", "successor_required", message)
        successor_id = manager.manager_id
    else:
        successor = get_eligible_manager(
            session, actor=actor, user_id=successor_id, path="successorId"
        )
        if is_descendant(session, user_id=successor.id, ancestor_id=manager.id):
            successor.manager_id = manager.manager_id
            successor.revision = revision
    for report in direct_reports:
        if report.id != successor_id:
            report.manager_id = successor_id
            report.revision = revision
