from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from tickwell.access.dependencies import DatabaseSession
from tickwell.core.schemas import Schema

router = APIRouter(tags=["health"])


class HealthRead(Schema):
    status: Literal["ok"]


@router.get("/health")
def check_health(session: DatabaseSession) -> HealthRead:
    """Respond with 200 if the database answers a query, otherwise with 503."""
    session.execute(select(1))
    return HealthRead(status="ok")
