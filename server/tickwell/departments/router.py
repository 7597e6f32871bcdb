from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from tickwell.access.dependencies import CurrentActor, DatabaseSession, RequestTime
from tickwell.core.pagination import PageQuery
from tickwell.core.schemas import Page
from tickwell.departments import service
from tickwell.departments.schemas import (
    DepartmentCreate,
    DepartmentRead,
    DepartmentSummary,
    DepartmentUpdate,
)

router = APIRouter(prefix="/departments", tags=["departments"])


@router.get("")
def list_departments(
    query: Annotated[PageQuery, Query()], session: DatabaseSession, actor: CurrentActor
) -> Page[DepartmentSummary]:
    return service.list_departments(session, actor=actor, query=query)


@router.post("", status_code=201)
def create_department(
    data: DepartmentCreate, session: DatabaseSession, actor: CurrentActor
) -> DepartmentRead:
    return service.create_department(session, actor=actor, data=data)


@router.patch("/{department_id}")
def rename_department(
    department_id: UUID, data: DepartmentUpdate, session: DatabaseSession, actor: CurrentActor
) -> DepartmentRead:
    return service.rename_department(
        session, actor=actor, department_id=department_id, name=data.name
    )


@router.delete("/{department_id}", status_code=204)
def delete_department(
    department_id: UUID, session: DatabaseSession, actor: CurrentActor, now: RequestTime
) -> None:
    service.delete_department(session, actor=actor, department_id=department_id, now=now)
