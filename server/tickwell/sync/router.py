from typing import Annotated

from fastapi import APIRouter, Query

from tickwell.auth.dependencies import CurrentActor
from tickwell.dependencies import DatabaseSession, RequestTime
from tickwell.sync import pull, push
from tickwell.sync.schemas import PullResponse, PushRequest, PushResponse

router = APIRouter(prefix="/sync", tags=["sync"])

Cursor = Annotated[
    str, Query(pattern=r"^[0-9]{0,18}$", description="The cursor of the previous response.")
]


@router.get("")
def pull_changes(
    session: DatabaseSession, actor: CurrentActor, now: RequestTime, since: Cursor = ""
) -> PullResponse:
    return pull.pull_changes(session, actor=actor, since=int(since or 0), now=now)


@router.post("")
def push_writes(
    data: PushRequest, session: DatabaseSession, actor: CurrentActor, now: RequestTime
) -> PushResponse:
    return push.push_writes(session, actor=actor, writes=data.writes, now=now)
