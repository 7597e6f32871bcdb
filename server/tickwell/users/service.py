from datetime import datetime
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from tickwell.access import scope, throttling
from tickwell.access.login_sessions import revoke_login_sessions
from tickwell.access.lookups import get_department, get_user
from tickwell.access.passwords import hash_password
from tickwell.access.revisions import WriteContext, begin_write
from tickwell.access.scope import Actor
from tickwell.core.database import assign_attributes
from tickwell.core.errors import ApiError, ErrorCode, IdConflictError, InvalidFieldError
from tickwell.models.tasks import Task
from tickwell.models.tech_requests import TechRequest
from tickwell.models.users import User
from tickwell.recurrence.cascades import (
    apply_manager_change,
    apply_member_change,
    transfer_assignments,
)
from tickwell.shifts.corrections import end_deactivated_shift
from tickwell.tasks.cancellation import apply_absences, apply_user_activation
from tickwell.tasks.conditions import IS_TASK_OPEN
from tickwell.tech_requests.sources import resend_department_requests
from tickwell.users import hierarchy
from tickwell.users.queries import read_current_user, read_user
from tickwell.users.schemas import CurrentUserRead, ProfileUpdate, UserCreate, UserRead, UserUpdate


def begin_user_change(session: Session, actor: Actor, now: datetime) -> WriteContext:
    """Advance the revision, and refuse an actor who was demoted while waiting for its lock."""
    context = begin_write(session, actor, now)
    if session.scalar(select(User.role).where(User.id == actor.id, User.active)) is not actor.role:
        raise ApiError(ErrorCode.FORBIDDEN, f"The caller no longer has the role {actor.role}")
    return context


def resend_open_records(session: Session, user_id: UUID, revision: int) -> None:
    """Make phones pull the open records that embed the user's name or state again."""
    is_involved = (TechRequest.author_id == user_id) | (TechRequest.assignee_id == user_id)
    session.execute(
        update(TechRequest)
        .where(is_involved, TechRequest.closed_at.is_(None))
        .values(revision=revision)
    )
    session.execute(
        update(Task).where(Task.assignee_id == user_id, IS_TASK_OPEN).values(revision=revision)
    )


def flush_login(session: Session, login: str) -> None:
    """Flush a change of login. Logins are unique across organisations, so no lock covers them."""
    try:
        session.flush()
    except IntegrityError as error:
        raise InvalidFieldError("login", "login_taken", f"Login {login!r} is in use") from error


def insert_user(session: Session, user: User) -> None:
    session.add(user)
    flush_login(session, user.login)


def get_editable_user(session: Session, *, actor: Actor, user_id: UUID) -> User:
    user = get_user(session, actor=actor, user_id=user_id)
    if not scope.can_edit_user(actor, user, scope.get_staff_ids(session, actor)):
        message = f"User {user_id} is not an employee on the caller's staff"
        raise ApiError(ErrorCode.FORBIDDEN, message)
    return user


def resolve_manager_id(actor: Actor, manager_id: UUID | None) -> UUID | None:
    """Only an admin can leave a user without a manager; otherwise None means the caller."""
    return manager_id or (None if actor.is_admin else actor.id)


def validate_position(
    session: Session, *, actor: Actor, user_id: UUID, data: UserCreate | UserUpdate
) -> None:
    """Check that `actor` may give a user the role, department and manager in `data`."""
    if data.role and data.role.is_manager:
        scope.require_admin(actor)
    if data.department_id:
        get_department(session, actor=actor, department_id=data.department_id)
    if data.manager_id:
        hierarchy.validate_manager(
            session, actor=actor, user_id=user_id, manager_id=data.manager_id
        )


async def hash_temporary_password(actor: Actor, password: str) -> str:
    """Check the role first, so that an employee cannot occupy the hashing threads."""
    scope.require_manager(actor)
    return await hash_password(password)


def create_user(
    session: Session, *, actor: Actor, data: UserCreate, password_hash: str, now: datetime
) -> UserRead:
    scope.require_manager(actor)
    context = begin_user_change(session, actor, now)
    if session.get(User, data.id) is None:
        validate_position(session, actor=actor, user_id=data.id, data=data)
        user = User(
            **data.model_dump(exclude={"temporary_password", "manager_id"}),
            org_id=actor.org_id,
            revision=context.revision,
            manager_id=resolve_manager_id(actor, data.manager_id),
            password_hash=password_hash,
        )
        insert_user(session, user)
        if user.department_id:
            apply_member_change(context, user.id, user.department_id)
    elif not scope.is_staff_member(session, actor, data.id):
        raise IdConflictError(data.id)
    return read_user(session, actor=actor, user_id=data.id)


def apply_activation(context: WriteContext, user: User) -> None:
    if user.active:
        throttling.clear_attempts(context.session, login=user.login)
    else:
        revoke_login_sessions(context.session, user_id=user.id, now=context.now)
        end_deactivated_shift(context, user.id)
    apply_user_activation(context, user)
    apply_absences(context, Task.assignee_id == user.id)


def update_user(
    session: Session, *, actor: Actor, user_id: UUID, data: UserUpdate, now: datetime
) -> UserRead:
    scope.require_manager(actor)
    context = begin_user_change(session, actor, now)
    user = get_editable_user(session, actor=actor, user_id=user_id)
    validate_position(session, actor=actor, user_id=user_id, data=data)
    previous_state = Actor.from_user(user)

    assign_attributes(
        user,
        data.model_dump(include={"display_name", "login", "role", "active"}, exclude_none=True),
    )
    if "department_id" in data.model_fields_set:
        user.department_id = data.department_id
    if "manager_id" in data.model_fields_set:
        user.manager_id = resolve_manager_id(actor, data.manager_id)
    user.revision = context.revision
    flush_login(session, user.login)

    admin_id = hierarchy.get_remaining_admin_id(session, actor)
    if not hierarchy.can_have_staff(user):
        hierarchy.transfer_staff(
            session,
            actor=actor,
            manager=user,
            successor_id=data.successor_id,
            revision=context.revision,
        )
    if previous_state.is_manager and not hierarchy.can_have_staff(user):
        successor_id = data.successor_id or admin_id
        transfer_assignments(
            context, owner=previous_state, successor_id=successor_id, admin_id=admin_id
        )
    if data.display_name or data.active is not None:
        resend_open_records(session, user_id, context.revision)
    if user.department_id != previous_state.department_id:
        resend_department_requests(context, user, previous_state.department_id)
    if data.active is not None:
        apply_activation(context, user)
    if data.model_fields_set - {"display_name", "login"}:
        if previous_state.is_manager:
            apply_manager_change(context)
        else:
            apply_member_change(context, user_id, previous_state.department_id, user.department_id)
    return read_user(session, actor=actor, user_id=user_id)


def reset_password(
    session: Session, *, actor: Actor, user_id: UUID, password_hash: str, now: datetime
) -> None:
    scope.require_manager(actor)
    context = begin_user_change(session, actor, now)
    user = get_editable_user(session, actor=actor, user_id=user_id)
    user.password_hash = password_hash
    user.password_change_required = True
    user.revision = context.revision
    throttling.clear_attempts(session, login=user.login)
    revoke_login_sessions(session, user_id=user_id, now=now)


def update_profile(
    session: Session, *, actor: Actor, data: ProfileUpdate, now: datetime
) -> CurrentUserRead:
    scope.require_manager(actor)
    context = begin_user_change(session, actor, now)
    user = session.get_one(User, actor.id)
    user.email = data.email
    user.revision = context.revision
    return read_current_user(session, actor.id)
