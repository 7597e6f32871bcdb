from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from tickwell.access.dependencies import (
    ActorTransaction,
    CurrentActor,
    DatabaseSession,
    RequestTime,
)
from tickwell.core.schemas import Page
from tickwell.tasks import management, queries
from tickwell.tasks.schemas import (
    CancellationCreate,
    CancellationRead,
    TaskDetail,
    TaskListItem,
    TaskQuery,
    TaskSummary,
    TaskUpdate,
)

router = APIRouter(prefix="/tasks", tags=["tasks"])


@router.get("")
async def list_tasks(
    query: Annotated[TaskQuery, Query()], transaction: ActorTransaction
) -> Page[TaskListItem]:
    return await transaction.run_service(queries.list_tasks, query=query)


@router.get("/{task_id}")
def read_task(
    task_id: UUID, session: DatabaseSession, actor: CurrentActor, now: RequestTime
) -> TaskDetail:
    return queries.read_task(session, actor=actor, task_id=task_id, now=now)


@router.patch("/{task_id}")
def move_deadline(
    task_id: UUID, data: TaskUpdate, session: DatabaseSession, actor: CurrentActor, now: RequestTime
) -> TaskSummary:
    return management.move_deadline(
        session, actor=actor, task_id=task_id, due_at=data.due_at, now=now
    )


@router.post("/cancel")
def cancel_tasks(
    data: CancellationCreate, session: DatabaseSession, actor: CurrentActor, now: RequestTime
) -> CancellationRead:
    return management.cancel_tasks(session, actor=actor, data=data, now=now)
