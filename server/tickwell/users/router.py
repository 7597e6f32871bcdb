from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from tickwell.access.dependencies import CurrentActor, DatabaseSession, RequestTime
from tickwell.core.schemas import Page
from tickwell.users import queries, service
from tickwell.users.schemas import (
    CurrentUserRead,
    PasswordReset,
    ProfileUpdate,
    UserCreate,
    UserQuery,
    UserRead,
    UserUpdate,
)

router = APIRouter(prefix="/users", tags=["users"])


@router.get("")
def list_users(
    query: Annotated[UserQuery, Query()], session: DatabaseSession, actor: CurrentActor
) -> Page[UserRead]:
    return queries.list_users(session, actor=actor, query=query)


@router.post("", status_code=201)
def create_user(data: UserCreate, session: DatabaseSession, actor: CurrentActor) -> UserRead:
    return service.create_user(session, actor=actor, data=data)


@router.put("/me/profile")
def update_profile(
    data: ProfileUpdate, session: DatabaseSession, actor: CurrentActor
) -> CurrentUserRead:
    return service.update_profile(session, actor=actor, data=data)


@router.get("/{user_id}")
def read_user(user_id: UUID, session: DatabaseSession, actor: CurrentActor) -> UserRead:
    return queries.read_user(session, actor=actor, user_id=user_id)


@router.patch("/{user_id}")
def update_user(
    user_id: UUID, data: UserUpdate, session: DatabaseSession, actor: CurrentActor, now: RequestTime
) -> UserRead:
    return service.update_user(session, actor=actor, user_id=user_id, data=data, now=now)


@router.post("/{user_id}/password-reset", status_code=204)
def reset_password(
    user_id: UUID,
    data: PasswordReset,
    session: DatabaseSession,
    actor: CurrentActor,
    now: RequestTime,
) -> None:
    service.reset_password(
        session, actor=actor, user_id=user_id, temporary_password=data.temporary_password, now=now
    )
