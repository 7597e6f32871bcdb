from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from tickwell.access.dependencies import CurrentActor, DatabaseSession, RequestTime
from tickwell.core.schemas import Page
from tickwell.tech_requests import queries, service
from tickwell.tech_requests.schemas import (
    TechRequestCreate,
    TechRequestQuery,
    TechRequestRead,
    TechRequestUpdate,
)

router = APIRouter(prefix="/requests", tags=["requests"])


@router.get("")
def list_tech_requests(
    query: Annotated[TechRequestQuery, Query()], session: DatabaseSession, actor: CurrentActor
) -> Page[TechRequestRead]:
    return queries.list_tech_requests(session, actor=actor, query=query)


@router.post("", status_code=201)
def create_tech_request(
    data: TechRequestCreate, session: DatabaseSession, actor: CurrentActor, now: RequestTime
) -> TechRequestRead:
    return service.create_tech_request(session, actor=actor, data=data, now=now)


@router.get("/{request_id}")
def read_tech_request(
    request_id: UUID, session: DatabaseSession, actor: CurrentActor
) -> TechRequestRead:
    return queries.read_tech_request(session, actor=actor, request_id=request_id)


@router.patch("/{request_id}")
def update_tech_request(
    request_id: UUID,
    data: TechRequestUpdate,
    session: DatabaseSession,
    actor: CurrentActor,
    now: RequestTime,
) -> TechRequestRead:
    return service.update_tech_request(
        session, actor=actor, request_id=request_id, data=data, now=now
    )
