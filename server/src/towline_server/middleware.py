"""Policies that apply to every HTTP request."""

from starlette.datastructures import Headers, MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from towline_server.errors import ApiError, ErrorCode

MAX_BODY_BYTES = 8 * 1024 * 1024


def check_body_size(byte_count: int) -> None:
    if byte_count > MAX_BODY_BYTES:
        raise ApiError(
            ErrorCode.REQUEST_TOO_LARGE, f"The request body exceeds {MAX_BODY_BYTES} bytes."
        )


class BodyLimitMiddleware:
    """Starlette's own limit answers in plain text, not with `{code, detail}`."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_body_size(int(Headers(scope=scope).get("content-length", 0)))
            message = await receive()
            # A chunked request declares no length.
            received_bytes += len(message.get("body", b""))
            check_body_size(received_bytes)
            return message

        await self.app(scope, receive_within_limit if scope["type"] == "http" else receive, send)


class NoStoreMiddleware:
    """iOS caches responses by default: it would repeat a stale pull and retain deleted data."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_header(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message).append("Cache-Control", "no-store")
            await send(message)

        await self.app(scope, receive, send_with_header)
