from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from tickwell.auth.dependencies import CurrentActor
from tickwell.dependencies import DatabaseSession, RequestTime
from tickwell.schemas import Page
from tickwell.tasks import assignment, queries
from tickwell.tasks.schemas import (
    AssignmentCreate,
    AssignmentRead,
    TaskDetail,
    TaskQuery,
    TaskSummary,
)

router = APIRouter(prefix="/tasks", tags=["tasks"])


@router.get("")
def list_tasks(
    query: Annotated[TaskQuery, Query()],
    session: DatabaseSession,
    actor: CurrentActor,
    now: RequestTime,
) -> Page[TaskSummary]:
    return queries.list_tasks(session, actor=actor, query=query, now=now)


@router.post("", status_code=201)
def create_assignment(
    data: AssignmentCreate, session: DatabaseSession, actor: CurrentActor, now: RequestTime
) -> AssignmentRead:
    return assignment.create_assignment(session, actor=actor, data=data, now=now)


@router.get("/{task_id}")
def read_task(task_id: UUID, session: DatabaseSession, actor: CurrentActor) -> TaskDetail:
    return queries.read_task(session, actor=actor, task_id=task_id)
