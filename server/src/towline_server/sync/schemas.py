from typing import Annotated, Literal

from pydantic import Field, PlainValidator, StrictInt

from towline_server.schemas import ApiModel, Timestamp
from towline_server.sync.changes import Change
from towline_server.sync.validation import RejectedItem, validate_push_item

MAX_PUSH_ITEMS = 500

AcceptedOutcome = Literal["applied", "superseded", "deleted"]

PushItem = Annotated[
    Change | RejectedItem,
    PlainValidator(validate_push_item, json_schema_input_type=Change),
]


class PushRequest(ApiModel):
    data_epoch: StrictInt
    items: list[PushItem] = Field(max_length=MAX_PUSH_ITEMS)


class PushResult(ApiModel):
    entity_id: str
    status: Literal[200, 422]
    outcome: Literal[AcceptedOutcome, "rejected"]
    detail: str | None = Field(default=None, description="Names the fields of a rejected item.")


class PushResponse(ApiModel):
    results: list[PushResult]
    server_time: Timestamp


class PullResponse(ApiModel):
    changes: list[Change]
    cursor: int
    has_more: bool
    data_epoch: int
    server_time: Timestamp


class TokenMessage(ApiModel):
    """The client's first message on the WebSocket `/sync/events`."""

    token: str


class CursorMessage(ApiModel):
    """Sent on `/sync/events` after authentication, and then whenever the cursor advances."""

    cursor: int
