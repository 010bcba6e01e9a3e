"""The SQL of a push.

Rows travel as array or JSON parameters, so the text of a statement does not depend on the size of
the batch. Each is therefore built once, and PostgreSQL prepares it once per connection.
"""

from functools import cache

from sqlalchemy import Table

from towline_server.sync.notifications import CHANNEL
from towline_server.sync.tables import get_payload_columns

# Numbers `ids` from 1, to give each its own revision after the coach's last one.
NUMBERED_IDS = "unnest(%(ids)b::uuid[]) WITH ORDINALITY AS batch (id, ordinality)"

INSERT_TOMBSTONES = f"""
    INSERT INTO tombstones (coach_id, entity, id, revision)
    SELECT %(coach_id)s, %(entity)s, id, %(revision)s + ordinality FROM {NUMBERED_IDS}
"""

PUBLISH_REVISION = f"""
    UPDATE coaches SET revision = %(revision)s WHERE id = %(coach_id)s
    RETURNING pg_notify('{CHANNEL}', id::text)
"""


def build_lookup(table_name: str, column_names: list[str]) -> str:
    """Select rows by primary key.

    With `id = ANY(…)` or a plain join, PostgreSQL reads all rows of a coach who is new to its
    statistics, as during a first backup. OFFSET 0 keeps the subquery one lookup for each id.
    """
    return f"""
        SELECT stored.* FROM {NUMBERED_IDS}, LATERAL (
            SELECT {", ".join(column_names)} FROM {table_name}
            WHERE coach_id = %(coach_id)s AND id = batch.id OFFSET 0
        ) AS stored
    """


SELECT_TOMBSTONES = build_lookup("tombstones", ["entity", "id"])


@cache
def build_select_without_samples(table: Table) -> str:
    names = [column.name for column in get_payload_columns(table) if column.name != "samples"]
    return build_lookup(table.name, names)


@cache
def build_upsert(table: Table) -> str:
    """Upsert the JSON array `rows`. Samples bypass it, as slices of one binary parameter."""
    samples = "substring(%(samples)b FROM (%(starts)b)[ordinality] FOR (%(lengths)b)[ordinality])"
    names = table.c.keys()
    return f"""
        INSERT INTO {table} ({", ".join(names)})
        SELECT {", ".join(samples if name == "samples" else name for name in names)}
        FROM json_populate_recordset(NULL::{table}, %(rows)s) WITH ORDINALITY
        ON CONFLICT (coach_id, id) DO UPDATE
        SET {", ".join(f"{name} = excluded.{name}" for name in names)}
    """


def build_revision_update(table: Table) -> str:
    return f"""
        UPDATE {table} SET revision = %(revision)s + ordinality FROM {NUMBERED_IDS}
        WHERE coach_id = %(coach_id)s AND {table}.id = batch.id
    """


def build_delete(table: Table) -> str:
    return f"DELETE FROM {table} WHERE coach_id = %(coach_id)s AND id = ANY(%(ids)b)"


def build_delete_by_athlete(table: Table) -> str:
    return f"""
        DELETE FROM {table} WHERE coach_id = %(coach_id)s AND athlete_id = ANY(%(ids)b) RETURNING id
    """
