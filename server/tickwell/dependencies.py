"""Request-scoped dependencies that every router uses."""

from collections.abc import AsyncIterator, Iterator
from datetime import datetime
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.orm import Session

from tickwell.clock import Clock
from tickwell.settings import ApiSettings


async def get_settings(request: Request) -> ApiSettings:
    settings: ApiSettings = request.app.state.settings
    return settings


async def get_request_time(request: Request) -> datetime:
    clock: Clock = request.app.state.clock
    return clock()


async def reserve_connection(request: Request) -> AsyncIterator[None]:
    """Wait for a pooled connection on the event loop.

    Requests that waited in the thread pool would occupy the threads that the requests holding
    the connections need in order to finish, and the server would deadlock under load.
    """
    async with request.app.state.connection_semaphore:
        yield


def open_transaction(
    request: Request, _: Annotated[None, Depends(reserve_connection, scope="function")]
) -> Iterator[Session]:
    """Run the request in one transaction. A GET request reads a single snapshot."""
    state = request.app.state
    engine = state.snapshot_engine if request.method == "GET" else state.engine
    with Session(engine) as session, session.begin():
        yield session


Settings = Annotated[ApiSettings, Depends(get_settings)]
RequestTime = Annotated[datetime, Depends(get_request_time)]
# scope="function" commits before the response is sent, so a 200 implies a durable write.
DatabaseSession = Annotated[Session, Depends(open_transaction, scope="function")]
