"""The WebSockets that are connected to this process."""

from contextlib import suppress
from uuid import UUID

from fastapi import WebSocket, WebSocketDisconnect

from tickwell.access.login_sessions import filter_valid_session_ids
from tickwell.access.scope import Actor
from tickwell.core.transactions import Database
from tickwell.events.audience import get_audience_ids

UNAUTHENTICATED_CLOSE_CODE = 4401
# Starlette raises these for a socket that its client has closed in the meantime.
CLOSED_SOCKET_ERRORS = (WebSocketDisconnect, RuntimeError)


class EventHub:
    def __init__(self, database: Database) -> None:
        self.database = database
        self.subscribers: dict[WebSocket, Actor] = {}

    async def notify_users(self, user_ids: set[UUID], sender_id: UUID | None = None) -> None:
        for websocket, actor in list(self.subscribers.items()):
            if actor.id in user_ids and actor.login_session_id != sender_id:
                with suppress(*CLOSED_SOCKET_ERRORS):
                    await websocket.send_json({"type": "changed"})

    async def notify_all_users(self) -> None:
        await self.notify_users({actor.id for actor in self.subscribers.values()})

    async def notify_audience(self, org_id: UUID, revision: int, sender_id: UUID | None) -> None:
        if any(actor.org_id == org_id for actor in self.subscribers.values()):
            user_ids = await self.database.run_transaction(
                get_audience_ids, org_id=org_id, revision=revision
            )
            await self.notify_users(user_ids, sender_id)

    async def close_revoked_sockets(self) -> None:
        subscribers = dict(self.subscribers)
        if not subscribers:
            return
        session_ids = [actor.login_session_id for actor in subscribers.values()]
        valid_ids = await self.database.run_transaction(filter_valid_session_ids, session_ids)
        for websocket, actor in subscribers.items():
            if actor.login_session_id not in valid_ids:
                self.subscribers.pop(websocket, None)
                with suppress(*CLOSED_SOCKET_ERRORS):
                    await websocket.close(UNAUTHENTICATED_CLOSE_CODE)
