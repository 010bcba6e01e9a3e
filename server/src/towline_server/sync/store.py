"""The SQL of a push: a fixed number of statements per entity, whatever the number of items."""

from collections import defaultdict
from collections.abc import Collection, Iterable, Mapping
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Table,
    Uuid,
    any_,
    case,
    delete,
    literal,
    select,
    update,
)
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from towline_server.models import Coach
from towline_server.sync.changes import Entity, RecordKey
from towline_server.sync.payloads import Payload
from towline_server.sync.rows import convert_payload_to_row, convert_row_to_upsert
from towline_server.sync.tables import ATHLETE_CHILD_ENTITIES, RECORD_TABLES, TOMBSTONES


def group_ids_by_entity(keys: Iterable[RecordKey]) -> dict[Entity, list[UUID]]:
    ids_by_entity = defaultdict(list)
    for key in keys:
        ids_by_entity[key.entity].append(key.id)
    return ids_by_entity


def match_any(column: ColumnElement[UUID], ids: Iterable[UUID]) -> ColumnElement[bool]:
    # Unlike IN, one array parameter gives the same prepared statement for any number of ids.
    return column == any_(literal(list(ids), ARRAY(Uuid)))


class RecordStore:
    """Reads and writes the records of one coach, whose row the caller has locked."""

    def __init__(self, session: Session, coach: Coach) -> None:
        self._connection = session.connection()
        self._coach = coach

    def find_tombstones(self, keys: Iterable[RecordKey]) -> set[RecordKey]:
        rows = self._connection.execute(
            select(TOMBSTONES.c.entity, TOMBSTONES.c.id).where(
                self._match_rows(TOMBSTONES, (key.id for key in keys))
            )
        )
        return {RecordKey(row.entity, row.id) for row in rows}

    def load_payloads_without_samples(self, keys: Iterable[RecordKey]) -> dict[RecordKey, Payload]:
        payloads: dict[RecordKey, Payload] = {}
        for entity, ids in group_ids_by_entity(keys).items():
            table = RECORD_TABLES[entity]
            columns = [column for column in table.c if column.name != "samples"]
            rows = self._connection.execute(select(*columns).where(self._match_rows(table, ids)))
            for row in rows.mappings():
                upsert = convert_row_to_upsert(entity, {**row, "samples": b""})
                payloads[upsert.key] = upsert.payload
        return payloads

    def upsert_records(self, payloads: Mapping[RecordKey, Payload]) -> None:
        rows_by_entity = defaultdict(list)
        for key, payload in payloads.items():
            row = convert_payload_to_row(payload)
            row.update(coach_id=self._coach.id, revision=self._allocate_revision())
            rows_by_entity[key.entity].append(row)
        for entity, rows in rows_by_entity.items():
            table = RECORD_TABLES[entity]
            statement = insert(table)
            self._connection.execute(
                statement.on_conflict_do_update(
                    constraint=table.primary_key, set_=statement.excluded
                ).returning(table.c.id),
                rows,
            )

    def renew_revisions(self, keys: Iterable[RecordKey]) -> None:
        """Move records past every tablet's cursor, without changing their content."""
        for entity, ids in group_ids_by_entity(keys).items():
            table = RECORD_TABLES[entity]
            revisions = {record_id: self._allocate_revision() for record_id in ids}
            self._connection.execute(
                update(table)
                .where(self._match_rows(table, ids))
                .values(revision=case(revisions, value=table.c.id))
            )

    def find_athlete_children(self, athlete_ids: Collection[UUID]) -> list[RecordKey]:
        keys: list[RecordKey] = []
        for entity in ATHLETE_CHILD_ENTITIES:
            table = RECORD_TABLES[entity]
            record_ids = self._connection.scalars(
                select(table.c.id).where(
                    table.c.coach_id == self._coach.id, match_any(table.c.athlete_id, athlete_ids)
                )
            )
            keys.extend(RecordKey(entity, record_id) for record_id in record_ids)
        return keys

    def replace_with_tombstones(self, keys: Collection[RecordKey]) -> None:
        for entity, ids in group_ids_by_entity(keys).items():
            table = RECORD_TABLES[entity]
            self._connection.execute(delete(table).where(self._match_rows(table, ids)))
            self._connection.execute(
                insert(TOMBSTONES).values(coach_id=self._coach.id, entity=entity),
                [{"id": record_id, "revision": self._allocate_revision()} for record_id in ids],
            )

    def _match_rows(self, table: Table, ids: Iterable[UUID]) -> ColumnElement[bool]:
        return (table.c.coach_id == self._coach.id) & match_any(table.c.id, ids)

    def _allocate_revision(self) -> int:
        self._coach.revision += 1
        return self._coach.revision
