"""Request-scoped dependencies that every router uses."""

from collections.abc import AsyncIterator, Callable
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import Engine
from sqlalchemy.orm import Session

from tickwell.access.login_sessions import Authentication, authenticate_session
from tickwell.access.scope import Actor
from tickwell.access.tokens import decode_access_token
from tickwell.core.clock import Clock
from tickwell.core.errors import ApiError, ErrorCode
from tickwell.core.settings import ApiSettings
from tickwell.core.transactions import Database, ResultT


async def get_settings(request: Request) -> ApiSettings:
    settings: ApiSettings = request.app.state.settings
    return settings


async def get_request_time(request: Request) -> datetime:
    clock: Clock = request.app.state.clock
    return clock()


async def get_database(request: Request) -> Database:
    database: Database = request.app.state.database
    return database


async def open_transaction(request: Request) -> AsyncIterator[Session]:
    """Run the request in one transaction. A GET request reads a single snapshot."""
    database = await get_database(request)
    async with database.open_transaction(reads_snapshot=request.method == "GET") as session:
        yield session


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


def require_own_password(authentication: Authentication) -> Actor:
    if authentication.password_change_required:
        message = "The temporary password must be replaced through POST /auth/password"
        raise ApiError(ErrorCode.PASSWORD_CHANGE_REQUIRED, message)
    return authentication.actor


async def get_actor(authentication: CurrentAuthentication) -> Actor:
    return require_own_password(authentication)


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else ""


CurrentActor = Annotated[Actor, Depends(get_actor)]
ClientAddress = Annotated[str, Depends(get_client_address)]

# A route with slow work, such as hashing or decoding, uses the dependencies below in place of
# DatabaseSession and CurrentActor, so that it holds no connection during that work.
DatabasePool = Annotated[Database, Depends(get_database)]


async def authenticate_detached(
    token: BearerToken, database: DatabasePool, settings: Settings, now: RequestTime
) -> Authentication:
    login_session_id = decode_access_token(token.credentials, secret=settings.jwt_secret, now=now)
    return await database.run_transaction(authenticate_session, login_session_id)


DetachedAuthentication = Annotated[Authentication, Depends(authenticate_detached)]


async def get_detached_actor(authentication: DetachedAuthentication) -> Actor:
    return require_own_password(authentication)


DetachedActor = Annotated[Actor, Depends(get_detached_actor)]


@dataclass(frozen=True)
class Transaction:
    """Authenticates, runs a service and commits in one visit to the thread pool, instead of four.

    The most frequent routes use it in place of DatabaseSession and CurrentActor.
    """

    database: Database
    engine: Engine
    login_session_id: UUID
    now: datetime

    async def run_service(self, service: Callable[..., ResultT], **arguments: object) -> ResultT:
        def call_service(session: Session) -> ResultT:
            actor = require_own_password(authenticate_session(session, self.login_session_id))
            return service(session, actor=actor, now=self.now, **arguments)

        return await self.database.run_on_engine(self.engine, call_service)


async def get_transaction(request: Request, token: BearerToken) -> Transaction:
    state, now = request.app.state, await get_request_time(request)
    login_session_id = decode_access_token(
        token.credentials, secret=state.settings.jwt_secret, now=now
    )
    engine = state.database.snapshot_engine if request.method == "GET" else state.database.engine
    return Transaction(state.database, engine, login_session_id, now)


ActorTransaction = Annotated[Transaction, Depends(get_transaction)]
