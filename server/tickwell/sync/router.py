from typing import Annotated

from fastapi import APIRouter, Query

from tickwell.access.dependencies import ActorTransaction
from tickwell.sync import pull, push
from tickwell.sync.schemas import PullPage, PullQuery, PullResponse, PushRequest, PushResponse

router = APIRouter(prefix="/sync", tags=["sync"])


@router.get("", response_model=PullResponse)
async def pull_changes(
    query: Annotated[PullQuery, Query()], transaction: ActorTransaction
) -> PullPage:
    return await transaction.run_service(pull.pull_changes, query=query)


@router.post("")
async def push_writes(data: PushRequest, transaction: ActorTransaction) -> PushResponse:
    return await transaction.run_service(push.push_writes, writes=data.writes)
