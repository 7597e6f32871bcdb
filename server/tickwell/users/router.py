from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from tickwell.access.dependencies import (
    CurrentActor,
    DatabasePool,
    DatabaseSession,
    DetachedActor,
    RequestTime,
)
from tickwell.core.pagination import PageQuery
from tickwell.core.schemas import Page
from tickwell.users import absences, queries, service
from tickwell.users.schemas import (
    AbsenceCreate,
    AbsenceRead,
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
async def create_user(
    data: UserCreate, database: DatabasePool, actor: DetachedActor, now: RequestTime
) -> UserRead:
    password_hash = await service.hash_temporary_password(actor, data.temporary_password)
    return await database.run_transaction(
        service.create_user, actor=actor, data=data, password_hash=password_hash, now=now
    )


@router.put("/me/profile")
def update_profile(
    data: ProfileUpdate, session: DatabaseSession, actor: CurrentActor, now: RequestTime
) -> CurrentUserRead:
    return service.update_profile(session, actor=actor, data=data, now=now)


@router.get("/{user_id}")
def read_user(user_id: UUID, session: DatabaseSession, actor: CurrentActor) -> UserRead:
    return queries.read_user(session, actor=actor, user_id=user_id)


@router.patch("/{user_id}")
def update_user(
    user_id: UUID, data: UserUpdate, session: DatabaseSession, actor: CurrentActor, now: RequestTime
) -> UserRead:
    return service.update_user(session, actor=actor, user_id=user_id, data=data, now=now)


@router.post("/{user_id}/password-reset", status_code=204)
async def reset_password(
    user_id: UUID,
    data: PasswordReset,
    database: DatabasePool,
    actor: DetachedActor,
    now: RequestTime,
) -> None:
    password_hash = await service.hash_temporary_password(actor, data.temporary_password)
    await database.run_transaction(
        service.reset_password, actor=actor, user_id=user_id, password_hash=password_hash, now=now
    )


@router.get("/{user_id}/absences")
def list_absences(
    user_id: UUID,
    query: Annotated[PageQuery, Query()],
    session: DatabaseSession,
    actor: CurrentActor,
) -> Page[AbsenceRead]:
    return absences.list_absences(session, actor=actor, user_id=user_id, query=query)


@router.post("/{user_id}/absences", status_code=201)
def create_absence(
    user_id: UUID,
    data: AbsenceCreate,
    session: DatabaseSession,
    actor: CurrentActor,
    now: RequestTime,
) -> AbsenceRead:
    return absences.create_absence(session, actor=actor, user_id=user_id, data=data, now=now)


@router.delete("/{user_id}/absences/{absence_id}", status_code=204)
def delete_absence(
    user_id: UUID, absence_id: UUID, session: DatabaseSession, actor: CurrentActor, now: RequestTime
) -> None:
    absences.delete_absence(session, actor=actor, user_id=user_id, absence_id=absence_id, now=now)
