"""The SQL of a pull: the next page of a coach's changes."""

from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import Column, Connection, DateTime, Table, Uuid

from towline_server.auth.tokens import CoachState
from towline_server.database import execute_sql
from towline_server.sync.tables import RECORD_TABLES, get_payload_columns

MAX_PAGE_BYTES = 512 * 1024
# A range of revisions bounds the rows that a page reads under any query plan. A LIMIT does not.
MAX_PAGE_REVISIONS = 500
# The JSON around a payload: entity, entityId and op.
CHANGE_ENVELOPE_BYTES = 100

MATCH_RANGE = "coach_id = %(coach_id)s AND revision > %(since)s AND revision <= %(until)s"

Json = dict[str, Any]


def build_bounds_query() -> str:
    """Select the page's last revision for each entity. The entity of tombstones is null."""
    selects = [
        f"SELECT '{entity}', coach_id, revision, size_bytes FROM {table}"
        for entity, table in RECORD_TABLES.items()
    ]
    selects.append(f"SELECT NULL, coach_id, revision, {CHANGE_ENVELOPE_BYTES} FROM tombstones")
    # `total = size_bytes` admits a first record that exceeds a page by itself.
    return f"""
        SELECT entity, max(revision) AS last_revision
        FROM (
            SELECT *, sum(size_bytes) OVER (ORDER BY revision ROWS UNBOUNDED PRECEDING) AS total
            FROM ({" UNION ALL ".join(selects)}) AS changes (entity, coach_id, revision, size_bytes)
            WHERE {MATCH_RANGE}
        ) AS totals
        WHERE total <= {MAX_PAGE_BYTES} OR total = size_bytes
        GROUP BY entity
    """


def format_column(column: Column[Any]) -> str:
    """Select `column` with the format and the name that it has in a payload."""
    value = column.name
    if isinstance(column.type, DateTime):
        value = f"""to_char({value} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')"""
    elif isinstance(column.type, Uuid):
        value = f"{value}::text"
    return f'{value} AS "{to_camel(column.name)}"'


def build_payloads_query(table: Table) -> str:
    columns = ", ".join(map(format_column, get_payload_columns(table)))
    return f"SELECT revision, {columns} FROM {table} WHERE {MATCH_RANGE}"


SELECT_BOUNDS = build_bounds_query()
SELECT_PAYLOADS = {entity: build_payloads_query(table) for entity, table in RECORD_TABLES.items()}
SELECT_DELETIONS = f"""
    SELECT revision, entity, id AS "entityId", 'delete' AS op, NULL AS payload
    FROM tombstones WHERE {MATCH_RANGE}
"""


def fetch_rows_by_revision(connection: Connection, sql: str, parameters: Json) -> dict[int, Json]:
    return {row.pop("revision"): row for row in execute_sql(connection, sql, parameters).fetchall()}


def read_range(connection: Connection, revision_range: Json) -> dict[int, Json]:
    """Return as many of the first changes in `revision_range` as fit in a page, by revision."""
    changes: dict[int, Json] = {}
    for bound in execute_sql(connection, SELECT_BOUNDS, revision_range):
        entity, parameters = bound["entity"], {**revision_range, "until": bound["last_revision"]}
        if entity is None:
            changes |= fetch_rows_by_revision(connection, SELECT_DELETIONS, parameters)
        else:
            payloads = fetch_rows_by_revision(connection, SELECT_PAYLOADS[entity], parameters)
            changes |= {
                revision: {"entity": entity, "entityId": row["id"], "op": "upsert", "payload": row}
                for revision, row in payloads.items()
            }
    return changes


def read_page(connection: Connection, coach: CoachState, since: int) -> dict[int, Json]:
    """Return the changes of the page after `since`, by revision."""
    # A range is empty once all its records have been edited or deleted.
    for start in range(since, coach.revision, MAX_PAGE_REVISIONS):
        revision_range = {"coach_id": coach.id, "since": start, "until": start + MAX_PAGE_REVISIONS}
        if changes := read_range(connection, revision_range):
            return changes
    return {}
