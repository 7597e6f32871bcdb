from uuid import UUID

from sqlalchemy import bindparam, exists, or_, select
from sqlalchemy.orm import Session

from tickwell.access import scope
from tickwell.access.lookups import get_user, select_users
from tickwell.access.scope import Actor
from tickwell.core.pagination import fetch_page
from tickwell.core.schemas import Page
from tickwell.core.text_folding import fold_text
from tickwell.models.tasks import Task
from tickwell.models.templates import Template
from tickwell.models.users import NAME_SORT_KEY, User
from tickwell.users.schemas import (
    CurrentUserRead,
    SetupProgress,
    UserProfile,
    UserQuery,
    UserRead,
    normalise_login,
)

CURRENT_USER_QUERY = select_users().where(User.id == bindparam("user_id"))
SETUP_QUERY = select(
    exists()
    .where(User.org_id == bindparam("org_id"), User.id != bindparam("user_id"))
    .label("has_people"),
    exists()
    .where(Template.org_id == bindparam("org_id"), Template.version > 0)
    .label("has_template"),
    exists().where(Task.org_id == bindparam("org_id")).label("has_assignment"),
)


def serialise_user(user: User, *, actor: Actor, staff_ids: set[UUID]) -> UserRead:
    can_edit = scope.can_edit_user(actor, user, staff_ids)
    profile = UserProfile.from_record(user)
    return UserRead(**dict(profile), login=user.login if can_edit else None, can_edit=can_edit)


def read_user(session: Session, *, actor: Actor, user_id: UUID) -> UserRead:
    scope.require_manager(actor)
    user = get_user(session, actor=actor, user_id=user_id)
    return serialise_user(user, actor=actor, staff_ids=scope.get_staff_ids(session, actor))


def read_setup_progress(session: Session, admin: User) -> SetupProgress | None:
    row = session.execute(SETUP_QUERY, {"org_id": admin.org_id, "user_id": admin.id}).one()
    return None if all(row) else SetupProgress.from_record(row)


def read_current_user(session: Session, user_id: UUID) -> CurrentUserRead:
    user = session.scalars(CURRENT_USER_QUERY, {"user_id": user_id}).one()
    current_user = CurrentUserRead.from_record(user)
    current_user.setup = read_setup_progress(session, user) if user.is_admin else None
    return current_user


def list_users(session: Session, *, actor: Actor, query: UserQuery) -> Page[UserRead]:
    scope.require_manager(actor)
    is_staff = User.id.in_(scope.select_staff_ids(actor))
    is_in_scope = User.id.in_(scope.select_scope_ids(actor))
    statement = select_users().where(is_staff if query.relation == "staff" else is_in_scope)
    if query.active is not None:
        statement = statement.where(User.active == query.active)
    if query.search:
        is_editable = is_staff if actor.is_admin else is_staff & ~User.is_manager
        has_name = User.folded_name.contains(fold_text(query.search), autoescape=True)
        has_login = User.login.contains(normalise_login(query.search), autoescape=True)
        statement = statement.where(or_(has_name, has_login & is_editable))
    users, next_cursor = fetch_page(session, statement, query=query, sort_key=NAME_SORT_KEY)
    staff_ids = scope.get_staff_ids(session, actor)
    items = [serialise_user(user, actor=actor, staff_ids=staff_ids) for user in users]
    return Page(items=items, next_cursor=next_cursor)
