from typing import Annotated

from fastapi import APIRouter, Query

from tickwell.access.dependencies import CurrentActor, DatabaseSession, RequestTime
from tickwell.sync import pull, push
from tickwell.sync.schemas import PullPage, PullQuery, PullResponse, PushRequest, PushResponse

router = APIRouter(prefix="/sync", tags=["sync"])


@router.get("", response_model=PullResponse)
def pull_changes(
    query: Annotated[PullQuery, Query()],
    session: DatabaseSession,
    actor: CurrentActor,
    now: RequestTime,
) -> PullPage:
    return pull.pull_changes(session, actor=actor, query=query, now=now)


@router.post("")
def push_writes(
    data: PushRequest, session: DatabaseSession, actor: CurrentActor, now: RequestTime
) -> PushResponse:
    return push.push_writes(session, actor=actor, writes=data.writes, now=now)
