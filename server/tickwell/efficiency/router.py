from typing import Annotated

from fastapi import APIRouter, Query

from tickwell.access.dependencies import CurrentActor, DatabaseSession, RequestTime
from tickwell.efficiency import service
from tickwell.efficiency.schemas import EfficiencyQuery, EfficiencyRead

router = APIRouter(tags=["efficiency"])


@router.get("/efficiency")
def read_efficiency(
    query: Annotated[EfficiencyQuery, Query()],
    session: DatabaseSession,
    actor: CurrentActor,
    now: RequestTime,
) -> EfficiencyRead:
    return service.read_efficiency(session, actor=actor, query=query, now=now)
