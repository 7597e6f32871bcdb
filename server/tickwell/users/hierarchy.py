"""Invariants of the manager chain: no cycles, only active managers, and one active admin."""

from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from tickwell.errors import ApiError, ErrorCode, InvalidFieldError
from tickwell.scope import Actor, select_descendant_ids
from tickwell.users.models import Role, User
from tickwell.users.queries import get_user


def can_have_staff(user: User) -> bool:
    return user.active and user.role is not Role.EMPLOYEE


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


def require_active_admin(session: Session, org_id: UUID) -> None:
    has_admin = exists().where(User.org_id == org_id, User.role == Role.ADMIN, User.active)
    if not session.scalar(select(has_admin)):
        message = "The last active admin cannot be deactivated or demoted"
        raise ApiError(ErrorCode.LAST_ADMIN, message)


def transfer_staff(
    session: Session, *, actor: Actor, manager: User, successor_id: UUID | None, revision: int
) -> None:
    """Move the direct reports of `manager` to `successor_id`.

    A successor is required if any report is active; otherwise the reports move up one level.
    A successor who is among the staff takes the position of `manager` in the chain.
    """
    reports = session.scalars(select(User).where(User.manager_id == manager.id)).all()
    if successor_id is None or successor_id == manager.id:
        if any(report.active for report in reports):
            message = f"successorId must name another manager: user {manager.id} has active staff"
            raise InvalidFieldError("successorId", "successor_required", message)
        successor_id = manager.manager_id
    else:
        successor = get_eligible_manager(
            session, actor=actor, user_id=successor_id, path="successorId"
        )
        if is_descendant(session, user_id=successor.id, ancestor_id=manager.id):
            successor.manager_id = manager.manager_id
            successor.revision = revision
    for report in reports:
        if report.id != successor_id:
            report.manager_id = successor_id
            report.revision = revision
