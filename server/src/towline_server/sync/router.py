from typing import Annotated

import msgspec
from fastapi import APIRouter, Query, Response, WebSocket, WebSocketDisconnect

from towline_server.auth.dependencies import Claims
from towline_server.context import Context
from towline_server.errors import ErrorCode, document_errors
from towline_server.sync.events import serve_events
from towline_server.sync.schemas import PullResponse, PushRequest, PushResponse
from towline_server.sync.service import pull_page, push_items

router = APIRouter(prefix="/sync", tags=["sync"])

SYNC_ERRORS = (ErrorCode.INVALID_TOKEN, ErrorCode.INVALID_REQUEST, ErrorCode.PURGE_PENDING)
MAX_CURSOR = 2**53 - 1  # JavaScript's largest exact integer

Cursor = Annotated[int, Query(ge=0, le=MAX_CURSOR, description="`cursor` of the previous page.")]


@router.post(
    "/push",
    operation_id="pushChanges",
    response_model=PushResponse,
    responses=document_errors(
        ErrorCode.STALE_DATA_EPOCH, ErrorCode.REQUEST_TOO_LARGE, *SYNC_ERRORS
    ),
)
def push_changes(body: PushRequest, claims: Claims, context: Context) -> Response:
    """Store a batch of changes. Each item is validated separately and has one result, in order."""
    with context.engine.begin() as connection:
        response = push_items(connection, claims, body)
    # Returning the model would make FastAPI validate it again, in a second thread.
    return Response(response.model_dump_json(), media_type="application/json")


@router.get(
    "/pull",
    operation_id="pullChanges",
    response_model=PullResponse,
    responses=document_errors(*SYNC_ERRORS),
)
def pull_changes(claims: Claims, context: Context, since: Cursor = 0) -> Response:
    """Return about 512 KB of the changes after `since`, oldest first."""
    with context.autocommit_engine.begin() as connection:
        page = pull_page(connection, claims, since)
    # Stored records were validated when they were pushed. msgspec writes their samples as base64
    # directly into the JSON, several times faster than Pydantic validates and serialises them.
    return Response(msgspec.json.encode(page), media_type="application/json")


@router.websocket("/events")
async def stream_events(websocket: WebSocket, context: Context) -> None:
    await websocket.accept()
    try:
        await serve_events(websocket, context)
    except* WebSocketDisconnect:
        pass  # A disconnect is the normal end of the stream.
