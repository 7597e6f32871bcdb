from typing import Annotated

from fastapi import APIRouter, Query

from tickwell.access.dependencies import CurrentActor, DatabaseSession, RequestTime
from tickwell.sync import pull, push
from tickwell.sync.schemas import PullPage, PullResponse, PushRequest, PushResponse

router = APIRouter(prefix="/sync", tags=["sync"])

Cursor = Annotated[
    str, Query(pattern=r"^[0-9]{0,18}$", description="The cursor of the previous response.")
]


@router.get("", response_model=PullResponse)
def pull_changes(
    session: DatabaseSession, actor: CurrentActor, now: RequestTime, since: Cursor = ""
) -> PullPage:
    return pull.pull_changes(session, actor=actor, since=int(since or 0), now=now)


@router.post("")
def push_writes(
    data: PushRequest, session: DatabaseSession, actor: CurrentActor, now: RequestTime
) -> PushResponse:
    return push.push_writes(session, actor=actor, writes=data.writes, now=now)
