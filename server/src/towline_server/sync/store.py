"""Storage for a push: a fixed number of statements per entity, whatever the number of items."""

from collections import defaultdict
from collections.abc import Iterable, Mapping
from itertools import accumulate
from uuid import UUID

import msgspec
from psycopg import Cursor
from psycopg.rows import DictRow
from pydantic import BaseModel
from sqlalchemy import Connection

from towline_server.auth.tokens import CoachState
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


def convert_to_row(payload: Payload) -> dict[str, object]:
    """Return the payload's fields without the samples, and its approximate size in a pull."""
    row = {**vars(payload), "samples": None}
    payload_bytes = len(ROW_ENCODER.encode(row)) + calculate_base64_length(
        len(get_samples(payload))
    )
    return {**row, "size_bytes": CHANGE_ENVELOPE_BYTES + payload_bytes}


class RecordStore:
    """Reads and writes the records of one coach, whose row the caller has locked."""

    def __init__(self, connection: Connection, coach: CoachState) -> None:
        self._connection = connection
        self._coach = coach
        self._revision = coach.revision

    def find_tombstones(self, keys: Iterable[RecordKey]) -> set[RecordKey]:
        rows = self._execute_sql(statements.SELECT_TOMBSTONES, ids=[key.id for key in keys])
        return {RecordKey(row["entity"], row["id"]) for row in rows}

    def load_payloads_without_samples(self, keys: Iterable[RecordKey]) -> dict[RecordKey, Payload]:
        payloads: dict[RecordKey, Payload] = {}
        for entity, ids in group_ids_by_entity(keys).items():
            sql = statements.build_select_without_samples(RECORD_TABLES[entity])
            for row in self._execute_sql(sql, ids=ids):
                payload = {**row, "samples": b""}
                upsert = UPSERT_ADAPTER.validate_python(
                    {"entity": entity, "entity_id": row["id"], "op": "upsert", "payload": payload}
                )
                payloads[upsert.key] = upsert.payload
        return payloads

    def upsert_records(self, payloads: Mapping[RecordKey, Payload]) -> None:
        for entity, ids in group_ids_by_entity(payloads).items():
            batch = [payloads[RecordKey(entity, record_id)] for record_id in ids]
            rows = [
                {**convert_to_row(payload), "coach_id": self._coach.id, "revision": revision}
                for revision, payload in enumerate(batch, start=self._revision + 1)
            ]
            samples = [get_samples(payload) for payload in batch]
            self._execute_sql(
                statements.build_upsert(RECORD_TABLES[entity]),
                rows=ROW_ENCODER.encode(rows).decode(),
                samples=b"".join(samples),
                starts=list(accumulate(map(len, samples), initial=1)),
                lengths=list(map(len, samples)),
            )
            self._revision += len(ids)

    def renew_revisions(self, keys: Iterable[RecordKey]) -> None:
        """Move records past every tablet's cursor, without changing their content."""
        for entity, ids in group_ids_by_entity(keys).items():
            self._execute_sql(statements.build_revision_update(RECORD_TABLES[entity]), ids=ids)
            self._revision += len(ids)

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

    def publish_revision(self) -> None:
        """Save the coach's revision and notify their tablets, if anything was written."""
        if self._revision != self._coach.revision:
            self._execute_sql(statements.PUBLISH_REVISION)

    def _insert_tombstones(self, entity: Entity, ids: list[UUID]) -> None:
        self._execute_sql(statements.INSERT_TOMBSTONES, entity=entity, ids=ids)
        self._revision += len(ids)

    def _execute_sql(self, sql: str, **parameters: object) -> Cursor[DictRow]:
        parameters.update(coach_id=self._coach.id, revision=self._revision)
        return execute_sql(self._connection, sql, parameters)
