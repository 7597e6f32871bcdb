import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketException
from pydantic import ValidationError

from tickwell.access.dependencies import get_actor
from tickwell.access.login_sessions import authenticate_session
from tickwell.access.scope import Actor
from tickwell.access.tokens import decode_access_token
from tickwell.core.errors import ApiError
from tickwell.core.schemas import LongText, Schema
from tickwell.events.hub import CLOSED_SOCKET_ERRORS, UNAUTHENTICATED_CLOSE_CODE, EventHub

AUTHENTICATION_TIMEOUT_SECONDS = 10

router = APIRouter()


class SubscribeMessage(Schema):
    access_token: LongText


async def authenticate_socket(websocket: WebSocket, hub: EventHub) -> Actor:
    state = websocket.app.state
    try:
        frame = await asyncio.wait_for(websocket.receive(), AUTHENTICATION_TIMEOUT_SECONDS)
        token = SubscribeMessage.model_validate_json(frame.get("text") or "").access_token
        session_id = decode_access_token(token, secret=state.settings.jwt_secret, now=state.clock())
        return await get_actor(await hub.database.run_transaction(authenticate_session, session_id))
    except (TimeoutError, ValidationError, ApiError) as error:
        raise WebSocketException(UNAUTHENTICATED_CLOSE_CODE) from error


@router.websocket("/events")
async def stream_events(websocket: WebSocket) -> None:
    """Receive {accessToken}, answer {type: "ready"}, then send {type: "changed"} after changes.

    Every further message is a heartbeat, and is answered with {type: "pong"}.
    The token is a message and not a query parameter, so that it stays out of access logs.
    """
    hub: EventHub = websocket.app.state.event_hub
    await websocket.accept()
    with suppress(*CLOSED_SOCKET_ERRORS):
        try:
            hub.subscribers[websocket] = await authenticate_socket(websocket, hub)
            await websocket.send_json({"type": "ready"})
            while (await websocket.receive())["type"] != "websocket.disconnect":
                await websocket.send_json({"type": "pong"})
        except WebSocketException as error:
            await websocket.close(error.code)
        finally:
            hub.subscribers.pop(websocket, None)
