"""Storage for a push: a fixed number of statements per entity, whatever the number of items."""

from collections import defaultdict
from collections.abc import Iterable, Mapping, Set
from itertools import accumulate
from uuid import UUID

import msgspec
from psycopg import Cursor
from psycopg.rows import DictRow
from pydantic import BaseModel
from sqlalchemy import Connection

from towline_server.database import execute_sql
from towline_server.sync import statements
from towline_server.sync.changes import UPSERT_ADAPTER, Entity, RecordKey
from towline_server.sync.pages import CHANGE_ENVELOPE_BYTES
from towline_server.sync.payloads import Payload, RepPayload
from towline_server.sync.samples import calculate_base64_length
from towline_server.sync.tables import ATHLETE_CHILD_ENTITIES, RECORD_TABLES

# The hook encodes nested models: a profile's points.
ROW_ENCODER = msgspec.json.Encoder(enc_hook=BaseModel.model_dump)


def group_ids_by_entity(keys: Iterable[RecordKey]) -> dict[Entity, list[UUID]]:
    ids_by_entity = defaultdict(list)
    for key in keys:
        ids_by_entity[key.entity].append(key.id)
    return ids_by_entity


def get_samples(payload: Payload) -> bytes:
    return payload.samples if isinstance(payload, RepPayload) else b""


def encode_json(value: object) -> str:
    return ROW_ENCODER.encode(value).decode()


def convert_to_row(payload: Payload, samples_offset: int) -> dict[str, object]:
    """Return the payload's fields, its approximate size in a pull and the slice of its samples."""
    row = {**vars(payload), "samples": None}
    samples_length = len(get_samples(payload))
    payload_bytes = len(ROW_ENCODER.encode(row)) + calculate_base64_length(samples_length)
    row.update(
        size_bytes=CHANGE_ENVELOPE_BYTES + payload_bytes,
        samples_offset=samples_offset,
        samples_length=samples_length,
    )
    return row


def parse_stored_payload(row: DictRow) -> Payload:
    payload = {**row["payload"], "samples": b""}
    return UPSERT_ADAPTER.validate_python(
        {"entity": row["entity"], "entity_id": row["id"], "op": "upsert", "payload": payload}
    ).payload


class RecordStore:
    """Reads and writes the records of one coach, whose row the caller has locked."""

    def __init__(self, connection: Connection, coach_id: UUID) -> None:
        self._connection = connection
        self._coach_id = coach_id

    def load_stored_state(
        self, keys: Set[RecordKey], athlete_keys: Set[RecordKey]
    ) -> tuple[dict[RecordKey, Payload], set[RecordKey]]:
        """Return the payloads of `keys` without samples, and the tombstones of both sets."""
        ids_by_entity = group_ids_by_entity(keys)
        rows = self._execute_sql(
            statements.build_stored_state_query(frozenset(ids_by_entity)),
            tombstone_ids=encode_json([key.id for key in keys | athlete_keys]),
            **{f"{entity}_ids": encode_json(ids) for entity, ids in ids_by_entity.items()},
        )
        payloads: dict[RecordKey, Payload] = {}
        tombstones: set[RecordKey] = set()
        for row in rows:
            key = RecordKey(row["entity"], row["id"])
            if row["payload"] is None:
                tombstones.add(key)
            else:
                payloads[key] = parse_stored_payload(row)
        return payloads, tombstones

    def upsert_records(self, payloads: Mapping[RecordKey, Payload]) -> None:
        for entity in group_ids_by_entity(payloads):
            batch = [payload for key, payload in payloads.items() if key.entity == entity]
            samples = [get_samples(payload) for payload in batch]
            samples_offsets = accumulate(map(len, samples), initial=0)
            self._execute_sql(
                statements.build_upsert(RECORD_TABLES[entity], self._connection.dialect),
                rows=encode_json(list(map(convert_to_row, batch, samples_offsets))),
                row_count=len(batch),
                samples=b"".join(samples),
            )

    def renew_revisions(self, keys: Iterable[RecordKey]) -> None:
        """Move records past every tablet's cursor, without changing their content."""
        for entity, ids in group_ids_by_entity(keys).items():
            sql = statements.build_revision_update(RECORD_TABLES[entity])
            self._execute_sql(sql, ids=ids, row_count=len(ids))

    def delete_records(self, keys: Iterable[RecordKey]) -> None:
        """Replace the records with tombstones, and then the children of the athletes among them."""
        ids_by_entity = group_ids_by_entity(keys)
        for entity, ids in ids_by_entity.items():
            self._execute_sql(statements.build_delete(RECORD_TABLES[entity]), ids=ids)
            self._insert_tombstones(entity, ids)
        if athlete_ids := ids_by_entity.get("athlete"):
            for entity in ATHLETE_CHILD_ENTITIES:
                sql = statements.build_delete_by_athlete(RECORD_TABLES[entity])
                if child_ids := [row["id"] for row in self._execute_sql(sql, ids=athlete_ids)]:
                    self._insert_tombstones(entity, child_ids)

    def _insert_tombstones(self, entity: Entity, ids: list[UUID]) -> None:
        self._execute_sql(statements.INSERT_TOMBSTONES, entity=entity, ids=ids, row_count=len(ids))

    def _execute_sql(self, sql: str, **parameters: object) -> Cursor[DictRow]:
        return execute_sql(self._connection, sql, {**parameters, "coach_id": self._coach_id})
