"""Users clock in and out through POST /sync. These routes read and correct shifts."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from tickwell.access.dependencies import CurrentActor, DatabaseSession, RequestTime
from tickwell.core.schemas import Page
from tickwell.shifts import corrections, queries
from tickwell.shifts.schemas import (
    HoursQuery,
    HoursRead,
    ShiftCreate,
    ShiftListItem,
    ShiftQuery,
    ShiftRead,
    ShiftUpdate,
    ShiftVoid,
)

router = APIRouter(prefix="/shifts", tags=["shifts"])


@router.get("")
def list_shifts(
    query: Annotated[ShiftQuery, Query()],
    session: DatabaseSession,
    actor: CurrentActor,
    now: RequestTime,
) -> Page[ShiftListItem]:
    return queries.list_shifts(session, actor=actor, query=query, now=now)


@router.get("/hours")
def list_hours(
    query: Annotated[HoursQuery, Query()],
    session: DatabaseSession,
    actor: CurrentActor,
    now: RequestTime,
) -> Page[HoursRead]:
    return queries.list_hours(session, actor=actor, query=query, now=now)


@router.get("/{shift_id}")
def read_shift(shift_id: UUID, session: DatabaseSession, actor: CurrentActor) -> ShiftRead:
    return ShiftRead.from_record(queries.get_shift(session, actor=actor, shift_id=shift_id))


@router.post("", status_code=201)
def add_shift(
    data: ShiftCreate, session: DatabaseSession, actor: CurrentActor, now: RequestTime
) -> ShiftRead:
    return corrections.add_shift(session, actor=actor, data=data, now=now)


@router.put("/{shift_id}")
def correct_shift(
    shift_id: UUID,
    data: ShiftUpdate,
    session: DatabaseSession,
    actor: CurrentActor,
    now: RequestTime,
) -> ShiftRead:
    return corrections.correct_shift(session, actor=actor, shift_id=shift_id, data=data, now=now)


@router.post("/{shift_id}/void")
def void_shift(
    shift_id: UUID, data: ShiftVoid, session: DatabaseSession, actor: CurrentActor, now: RequestTime
) -> ShiftRead:
    return corrections.void_shift(
        session, actor=actor, shift_id=shift_id, reason=data.reason, now=now
    )
