"""The base model and field types that all request and response bodies share."""

from datetime import UTC, datetime
from typing import Annotated

from pydantic import BaseModel, ConfigDict, PlainSerializer, PlainValidator, WithJsonSchema
from pydantic.alias_generators import to_camel

MIN_TIMESTAMP = datetime(1970, 1, 1, tzinfo=UTC)
MAX_TIMESTAMP = datetime(9999, 1, 1, tzinfo=UTC)


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        allow_inf_nan=False,
        # A field with a default may be absent in a request, and is always present in a response.
        json_schema_serialization_defaults_required=True,
    )


def parse_timestamp(value: object) -> datetime:
    """Return `value` in UTC, truncated to milliseconds, the precision of a tablet."""
    message = "expected an ISO 8601 timestamp with a UTC offset"
    try:
        timestamp = datetime.fromisoformat(value) if isinstance(value, str) else value
    except ValueError:
        raise ValueError(message) from None
    if not isinstance(timestamp, datetime) or timestamp.tzinfo is None:
        raise ValueError(message)
    if not MIN_TIMESTAMP <= timestamp < MAX_TIMESTAMP:
        raise ValueError(f"expected a year from {MIN_TIMESTAMP.year} to {MAX_TIMESTAMP.year - 1}")
    timestamp = timestamp.astimezone(UTC)
    return timestamp.replace(microsecond=timestamp.microsecond // 1000 * 1000)


def format_timestamp(timestamp: datetime) -> str:
    return timestamp.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


Timestamp = Annotated[
    datetime,
    PlainValidator(parse_timestamp),
    PlainSerializer(format_timestamp, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
