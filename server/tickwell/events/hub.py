"""The WebSockets that are connected to this process."""

from collections.abc import Callable
from contextlib import suppress
from typing import Concatenate, ParamSpec, TypeVar
from uuid import UUID

from fastapi import WebSocket, WebSocketDisconnect
from fastapi.concurrency import run_in_threadpool
from sqlalchemy import Engine
from sqlalchemy.orm import Session

from tickwell.access.login_sessions import Authentication, filter_valid_session_ids
from tickwell.events.audience import get_audience_ids

UNAUTHENTICATED_CLOSE_CODE = 4401
# Starlette raises these for a socket that its client has closed in the meantime.
CLOSED_SOCKET_ERRORS = (WebSocketDisconnect, RuntimeError)

Params = ParamSpec("Params")
ResultT = TypeVar("ResultT")


class EventHub:
    def __init__(self, engine: Engine) -> None:
        self.engine = engine
        self.subscribers: dict[WebSocket, Authentication] = {}

    async def run_query(
        self,
        query: Callable[Concatenate[Session, Params], ResultT],
        *args: Params.args,
        **kwargs: Params.kwargs,
    ) -> ResultT:
        def run_in_session() -> ResultT:
            with Session(self.engine) as session:
                return query(session, *args, **kwargs)

        return await run_in_threadpool(run_in_session)

    async def notify_users(self, user_ids: set[UUID]) -> None:
        for websocket, authentication in list(self.subscribers.items()):
            if authentication.actor.id in user_ids:
                with suppress(*CLOSED_SOCKET_ERRORS):
                    await websocket.send_json({"type": "changed"})

    async def notify_all_users(self) -> None:
        await self.notify_users({entry.actor.id for entry in self.subscribers.values()})

    async def notify_audience(self, org_id: UUID, revision: int) -> None:
        if any(entry.actor.org_id == org_id for entry in self.subscribers.values()):
            user_ids = await self.run_query(get_audience_ids, org_id=org_id, revision=revision)
            await self.notify_users(user_ids)

    async def close_revoked_sockets(self) -> None:
        subscribers = dict(self.subscribers)
        if not subscribers:
            return
        session_ids = [entry.login_session_id for entry in subscribers.values()]
        valid_ids = await self.run_query(filter_valid_session_ids, session_ids)
        for websocket, authentication in subscribers.items():
            if authentication.login_session_id not in valid_ids:
                self.subscribers.pop(websocket, None)
                with suppress(*CLOSED_SOCKET_ERRORS):
                    await websocket.close(UNAUTHENTICATED_CLOSE_CODE)
