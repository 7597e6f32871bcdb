import asyncio
import logging
from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select
from sqlalchemy.orm import Session

from tickwell.access.dependencies import DatabasePool, Settings
from tickwell.core.errors import ApiError, ErrorCode
from tickwell.core.schemas import Schema
from tickwell.photos.storage import PhotoDirectoryError, check_photo_directory

TIMEOUT_SECONDS = 3

logger = logging.getLogger(__name__)
router = APIRouter(tags=["health"])


class HealthRead(Schema):
    status: Literal["ok"]


@router.get("/health")
async def check_health(database: DatabasePool, settings: Settings) -> HealthRead:
    """Respond with 200 if the database answers and photos can be written, otherwise with 503."""

    def check_dependencies(session: Session) -> None:
        session.execute(select(1))
        check_photo_directory(settings.photo_directory)

    # Shielded, because cancelling would wait for a rollback on the connection that hangs.
    check = asyncio.shield(database.run_transaction(check_dependencies))
    try:
        await asyncio.wait_for(check, TIMEOUT_SECONDS)
    except (TimeoutError, PhotoDirectoryError) as error:
        logger.warning("The health check failed: %r", error)
        message = "The database or PHOTO_DIRECTORY is unusable; see the server's log"
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, message) from error
    return HealthRead(status="ok")
