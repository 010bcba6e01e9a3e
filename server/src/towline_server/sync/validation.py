"""Validates pushed items separately, so that an invalid one does not block its batch."""

from typing import get_args

from pydantic import ValidationError
from pydantic_core import ErrorDetails

from towline_server.errors import format_validation_errors
from towline_server.sync.changes import CHANGE_ADAPTER, Change, Entity

UNION_TAGS = {"upsert", "delete", *get_args(Entity)}


class RejectedItem:
    """Not a dataclass, because Pydantic would add one to the OpenAPI document."""

    def __init__(self, entity_id: str, detail: str) -> None:
        self.entity_id = entity_id
        self.detail = detail


def validate_push_item(item: object) -> Change | RejectedItem:
    try:
        return CHANGE_ADAPTER.validate_python(item)
    except ValidationError as error:
        detail = format_validation_errors([locate_error(entry) for entry in error.errors()])
        return RejectedItem(get_entity_id(item), detail)


def locate_error(error: ErrorDetails) -> ErrorDetails:
    """Return `error` with the field's path in the item, without Pydantic's union tags."""
    if error["type"] in {"union_tag_invalid", "union_tag_not_found"}:
        field = error["ctx"]["discriminator"].strip("'")
        return {**error, "loc": (field,), "msg": "missing or unknown value"}
    path = tuple(part for part in error["loc"] if part not in UNION_TAGS)
    return {**error, "loc": path or ("item",)}


def get_entity_id(item: object) -> str:
    """Return an invalid item's `entityId`, or "" if it has none that a response can hold."""
    entity_id = item.get("entityId") if isinstance(item, dict) else None
    return entity_id if isinstance(entity_id, str) and entity_id.isprintable() else ""
