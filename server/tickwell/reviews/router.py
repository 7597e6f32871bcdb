from typing import Annotated

from fastapi import APIRouter, Query

from tickwell.access.dependencies import (
    ActorTransaction,
    CurrentActor,
    DatabaseSession,
    RequestTime,
)
from tickwell.core.pagination import PageQuery
from tickwell.reviews import queue, service
from tickwell.reviews.schemas import BulkAcceptCreate, BulkAcceptRead, ReviewCreate, ReviewQueuePage
from tickwell.tasks.schemas import ReviewRead

router = APIRouter(prefix="/reviews", tags=["reviews"])


@router.get("/queue")
def list_review_queue(
    query: Annotated[PageQuery, Query()], session: DatabaseSession, actor: CurrentActor
) -> ReviewQueuePage:
    return queue.list_queue(session, actor=actor, query=query)


@router.post("", status_code=201)
async def create_review(data: ReviewCreate, transaction: ActorTransaction) -> ReviewRead:
    return await transaction.run_service(service.create_review, data=data)


@router.post("/accept-clean")
def accept_clean_submissions(
    data: BulkAcceptCreate, session: DatabaseSession, actor: CurrentActor, now: RequestTime
) -> BulkAcceptRead:
    return queue.accept_clean_submissions(
        session, actor=actor, queue_revision=data.queue_revision, now=now
    )
