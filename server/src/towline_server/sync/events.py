"""The WebSocket that tells a coach's tablets when to pull."""

import asyncio

from fastapi import WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError

from towline_server.auth.tokens import InvalidTokenError, decode_token, load_coach
from towline_server.context import AppContext
from towline_server.database import DATABASE_UNAVAILABLE_ERRORS
from towline_server.errors import ErrorCode
from towline_server.sync.schemas import CursorMessage, TokenMessage

AUTHENTICATION_TIMEOUT_SECONDS = 10


async def serve_events(websocket: WebSocket, context: AppContext) -> None:
    try:
        token = await receive_token(websocket)
        async with asyncio.TaskGroup() as tasks:
            tasks.create_task(send_cursors(websocket, token, context))
            # Only a pending receive notices that the client has disconnected.
            while True:
                await receive_text(websocket)
    except* InvalidTokenError:
        await websocket.close(status.WS_1008_POLICY_VIOLATION, ErrorCode.INVALID_TOKEN)
    except* DATABASE_UNAVAILABLE_ERRORS:
        await websocket.close(status.WS_1013_TRY_AGAIN_LATER, ErrorCode.DATABASE_UNAVAILABLE)


async def receive_text(websocket: WebSocket) -> str:
    """Return the next message, or "" for a binary one, on which Starlette's method fails."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return message.get("text") or ""


async def receive_token(websocket: WebSocket) -> str:
    try:
        async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
            return TokenMessage.model_validate_json(await receive_text(websocket)).token
    except (TimeoutError, ValidationError):
        raise InvalidTokenError from None


async def send_cursors(websocket: WebSocket, token: str, context: AppContext) -> None:
    coach_id = decode_token(token, context.jwt_secret).coach_id
    sent_cursor = None
    # The subscription precedes the first read, so that no commit falls between the two.
    with context.change_listener.subscribe_to_coach(coach_id) as change_event:
        while True:
            cursor = await run_in_threadpool(read_cursor, token, context)
            if cursor != sent_cursor:
                await websocket.send_text(CursorMessage(cursor=cursor).model_dump_json())
                sent_cursor = cursor
            await change_event.wait()
            change_event.clear()


def read_cursor(token: str, context: AppContext) -> int:
    # The token is checked on every read: it can expire or be revoked while the socket is open.
    with context.engine.begin() as connection:
        return load_coach(connection, decode_token(token, context.jwt_secret)).revision
