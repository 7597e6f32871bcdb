"""Limits request bodies. FastAPI's `max_body_size` responds in plain text, not as an ErrorBody."""

from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from tickwell.core import limits

MULTIPART_OVERHEAD_BYTES = 10_000
MAX_UPLOAD_BYTES = limits.MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_upload = scope.get("path", "").endswith("/photos")
        max_byte_count = MAX_UPLOAD_BYTES if is_upload else limits.MAX_JSON_BYTES
        byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal byte_count
            message = await receive()
            byte_count += len(message.get("body", b""))
            if byte_count > max_byte_count:
                raise HTTPException(413, f"The request body exceeds {max_byte_count} bytes")
            return message

        await self.app(scope, receive_within_limit, send)
