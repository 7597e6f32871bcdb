"""Request-scoped dependencies that every router uses."""

from collections.abc import AsyncIterator
from datetime import datetime
from typing import Annotated

from fastapi import Depends, Request
from fastapi.concurrency import run_in_threadpool
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.orm import Session

from tickwell.access.login_sessions import Authentication, authenticate_session
from tickwell.access.scope import Actor
from tickwell.access.tokens import decode_access_token
from tickwell.core.clock import Clock
from tickwell.core.errors import ApiError, ErrorCode
from tickwell.core.settings import ApiSettings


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
BearerToken = Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())]


def authenticate_request(
    token: BearerToken, session: DatabaseSession, settings: Settings, now: RequestTime
) -> Authentication:
    login_session_id = decode_access_token(token.credentials, secret=settings.jwt_secret, now=now)
    return authenticate_session(session, login_session_id)


CurrentAuthentication = Annotated[Authentication, Depends(authenticate_request)]


async def get_actor(authentication: CurrentAuthentication) -> Actor:
    if authentication.password_change_required:
        message = "The temporary password must be replaced through POST /auth/password"
        raise ApiError(ErrorCode.PASSWORD_CHANGE_REQUIRED, message)
    return authentication.actor


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else ""


CurrentActor = Annotated[Actor, Depends(get_actor)]
ClientAddress = Annotated[str, Depends(get_client_address)]
