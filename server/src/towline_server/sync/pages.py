"""The SQL of a pull: one statement, so that the coach and all tables are read from one snapshot."""

from typing import Any, NamedTuple

from sqlalchemy import Connection

from towline_server.auth.tokens import SELECT_COACH, CoachState, TokenClaims, authenticate_coach
from towline_server.database import execute_sql
from towline_server.sync.changes import Entity
from towline_server.sync.tables import RECORD_TABLES, build_payload_json

MAX_PAGE_BYTES = 512 * 1024
# A range of revisions bounds the rows that a page reads under any query plan. A LIMIT does not.
MAX_PAGE_REVISIONS = 500
# The JSON around a payload: entity, entityId and op.
CHANGE_ENVELOPE_BYTES = 100

Json = dict[str, Any]


class Page(NamedTuple):
    coach: CoachState
    changes: list[Json]
    cursor: int


def build_upserts_query(entity: Entity) -> str:
    table = RECORD_TABLES[entity]
    samples = "samples" if "samples" in table.c else "NULL::bytea"
    return f"""
        SELECT coach_id, revision, size_bytes, '{entity}' AS entity, id,
            {build_payload_json(table)} AS payload, {samples} AS samples
        FROM {table}
    """


SELECT_DELETIONS = f"""
    SELECT coach_id, revision, {CHANGE_ENVELOPE_BYTES}, entity, id, NULL::json, NULL::bytea
    FROM tombstones
"""
SELECT_CHANGES = " UNION ALL ".join([*map(build_upserts_query, RECORD_TABLES), SELECT_DELETIONS])

# Returns a row for each change, or one row with only the coach's columns if there is no change.
# NOT MATERIALIZED lets `totals` read sizes without building payloads.
SELECT_PAGE = f"""
    WITH changes AS NOT MATERIALIZED (
        SELECT * FROM ({SELECT_CHANGES}) AS all_changes
        WHERE coach_id = %(coach_id)s AND revision > %(since)s AND revision <= %(until)s
    ), totals AS (
        SELECT revision, size_bytes,
            sum(size_bytes) OVER (ORDER BY revision ROWS UNBOUNDED PRECEDING) AS total_bytes
        FROM changes
    ), first_excluded AS (
        -- The second condition admits a first record that exceeds a page by itself.
        SELECT revision FROM totals
        WHERE total_bytes > {MAX_PAGE_BYTES} AND total_bytes > size_bytes
        ORDER BY revision LIMIT 1
    ), page AS (
        SELECT revision AS change_revision, entity, id::text AS entity_id, payload, samples
        FROM changes
        WHERE revision <= coalesce((SELECT revision - 1 FROM first_excluded), %(until)s)
    )
    SELECT * FROM ({SELECT_COACH}) AS coach LEFT JOIN page ON true ORDER BY change_revision
"""


def convert_to_change(row: Json) -> Json:
    payload = row["payload"]
    if row["samples"] is not None:
        payload["samples"] = row["samples"]
    op = "delete" if payload is None else "upsert"
    return {"entity": row["entity"], "entityId": row["entity_id"], "op": op, "payload": payload}


def read_page(connection: Connection, claims: TokenClaims, since: int) -> Page:
    """Return as many of the first changes after `since` as fit in a page."""
    while True:
        until = since + MAX_PAGE_REVISIONS
        parameters = {"coach_id": claims.coach_id, "since": since, "until": until}
        rows = execute_sql(connection, SELECT_PAGE, parameters).fetchall()
        coach = authenticate_coach(rows, claims)
        if cursor := rows[-1]["change_revision"]:
            return Page(coach, [convert_to_change(row) for row in rows], cursor)
        if until >= coach.revision:
            return Page(coach, [], coach.revision)
        # All records of this range have been edited or deleted. No later write can enter it.
        since = until
