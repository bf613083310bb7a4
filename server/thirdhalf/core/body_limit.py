"""The limit on request bodies. FastAPI's `max_body_size` bypasses the error handlers."""

from fastapi import Request
from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

DEFAULT_MAX_BODY_BYTES = 128 * 1024
LIMIT_SCOPE_KEY = "thirdhalf.max_body_bytes"


class BodyTooLargeError(HTTPException):
    """FastAPI turns every other exception from reading a body into a 400."""

    def __init__(self, max_bytes: int) -> None:
        super().__init__(413, f"body exceeds {max_bytes} bytes")


def set_body_limit(request: Request, *, max_bytes: int) -> None:
    """Replace the default limit. A route must call this before it reads the body."""
    request.scope[LIMIT_SCOPE_KEY] = max_bytes


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            max_bytes = scope.get(LIMIT_SCOPE_KEY, DEFAULT_MAX_BODY_BYTES)
            if int(Headers(scope=scope).get("content-length", 0)) > max_bytes:
                raise BodyTooLargeError(max_bytes)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > max_bytes:
                raise BodyTooLargeError(max_bytes)
            return message

        await self.app(scope, receive_within_limit if scope["type"] == "http" else receive, send)
