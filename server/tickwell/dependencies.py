"""Request-scoped dependencies that every router uses."""

from collections.abc import AsyncIterator
from datetime import datetime
from typing import Annotated

from fastapi import Depends, Request
from fastapi.concurrency import run_in_threadpool
from sqlalchemy.orm import Session

from tickwell.clock import Clock
from tickwell.settings import ApiSettings


async def get_settings(request: Request) -> ApiSettings:
    settings: ApiSettings = request.app.state.settings
    return settings


async def get_request_time(request: Request) -> datetime:
    clock: Clock = request.app.state.clock
    return clock()


async def open_transaction(request: Request) -> AsyncIterator[Session]:
    """Run the request in one transaction. A GET request reads a single snapshot."""
    state = request.app.state
    session = Session(state.snapshot_engine if request.method == "GET" else state.engine)
    # Requests wait for a connection here, on the event loop. Waiting in the thread pool would use
    # up the threads that the connections' holders need to finish, and deadlock under load.
    async with state.connection_semaphore:
        try:
            yield session
            await run_in_threadpool(session.commit)
        except BaseException:
            await run_in_threadpool(session.close)
            raise


Settings = Annotated[ApiSettings, Depends(get_settings)]
RequestTime = Annotated[datetime, Depends(get_request_time)]
# scope="function" commits before the response is sent, so a 200 implies a durable write.
DatabaseSession = Annotated[Session, Depends(open_transaction, scope="function")]
