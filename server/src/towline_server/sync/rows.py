"""Conversion between payloads and table rows. Columns are named like the payloads' fields."""

from towline_server.sync.changes import UPSERT_ADAPTER, AnyUpsert, Entity
from towline_server.sync.payloads import Payload, RepPayload
from towline_server.sync.samples import calculate_base64_length

Row = dict[str, object]

# The JSON around a payload in a pull: entity, entityId and op.
CHANGE_ENVELOPE_BYTES = 110


def calculate_change_size(payload: Payload) -> int:
    sample_bytes = len(payload.samples) if isinstance(payload, RepPayload) else 0
    field_bytes = len(payload.model_dump_json(exclude={"samples"}).encode())
    return CHANGE_ENVELOPE_BYTES + field_bytes + calculate_base64_length(sample_bytes)


def convert_payload_to_row(payload: Payload) -> Row:
    return {**payload.model_dump(by_alias=False), "size_bytes": calculate_change_size(payload)}


def convert_row_to_upsert(entity: Entity, row: Row) -> AnyUpsert:
    return UPSERT_ADAPTER.validate_python(
        {"entity": entity, "entity_id": row["id"], "op": "upsert", "payload": row}
    )
