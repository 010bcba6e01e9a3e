"""The SQL of a push.

Rows travel as array or JSON parameters, so the text of a statement does not depend on the size of
the batch. Each is therefore built once, and PostgreSQL prepares it once per connection.
"""

from functools import cache

from sqlalchemy import Dialect, Table

from towline_server.sync.changes import Entity
from towline_server.sync.notifications import CHANNEL
from towline_server.sync.tables import RECORD_TABLES, build_payload_json, get_json_columns

# Advances the coach's revision by `row_count`, and notifies their tablets on commit. The statement
# that follows gives each of its rows the revision `last_revision + ordinality`.
ALLOCATE_REVISIONS = f"""
    WITH allocation AS (
        UPDATE coaches SET revision = revision + %(row_count)s WHERE id = %(coach_id)s
        RETURNING revision - %(row_count)s AS last_revision, pg_notify('{CHANNEL}', id::text)
    )
"""

NUMBERED_IDS = "unnest(%(ids)b::uuid[]) WITH ORDINALITY AS batch (id, ordinality)"

INSERT_TOMBSTONES = f"""
    {ALLOCATE_REVISIONS}
    INSERT INTO tombstones (coach_id, entity, id, revision)
    SELECT %(coach_id)s, %(entity)s, id, last_revision + ordinality FROM allocation, {NUMBERED_IDS}
"""


def build_lookup(table_name: str, columns: str, ids_parameter: str) -> str:
    """Select rows by primary key. The parameter named `ids_parameter` is a JSON array.

    With `id = ANY(…)` or a plain join, PostgreSQL reads all rows of a coach who is new to its
    statistics, as during a first backup. OFFSET 0 keeps the subquery one lookup for each id.
    """
    return f"""
        SELECT stored.* FROM json_array_elements_text(%({ids_parameter})s) AS batch (id), LATERAL (
            SELECT {columns} FROM {table_name}
            WHERE coach_id = %(coach_id)s AND id = batch.id::uuid OFFSET 0
        ) AS stored
    """


@cache
def build_stored_state_query(entities: frozenset[Entity]) -> str:
    """Select tombstones by `tombstone_ids`, and the payloads of `entities` by `<entity>_ids`."""
    lookups = [build_lookup("tombstones", "entity, id, NULL::json AS payload", "tombstone_ids")]
    for entity in sorted(entities):
        table = RECORD_TABLES[entity]
        columns = f"'{entity}', id, {build_payload_json(table)}"
        lookups.append(build_lookup(table.name, columns, f"{entity}_ids"))
    return " UNION ALL ".join(lookups)


@cache
def build_upsert(table: Table, dialect: Dialect) -> str:
    """Upsert the JSON array `rows`. Samples bypass it, as slices of one binary parameter."""
    definitions = [
        f"{column.name} {column.type.compile(dialect)}" for column in get_json_columns(table)
    ]
    expressions = {
        "coach_id": "%(coach_id)s",
        "revision": "last_revision + ordinality",
        "samples": "substring(%(samples)b FROM samples_offset + 1 FOR samples_length)",
    }
    names = table.c.keys()
    return f"""
        {ALLOCATE_REVISIONS}
        INSERT INTO {table} ({", ".join(names)})
        SELECT {", ".join(expressions.get(name, name) for name in names)}
        FROM allocation, ROWS FROM (
            json_to_recordset(%(rows)s)
            AS ({", ".join(definitions)}, size_bytes int, samples_offset int, samples_length int)
        ) WITH ORDINALITY
        ON CONFLICT (coach_id, id) DO UPDATE
        SET {", ".join(f"{name} = excluded.{name}" for name in names)}
    """


def build_revision_update(table: Table) -> str:
    return f"""
        {ALLOCATE_REVISIONS}
        UPDATE {table} SET revision = last_revision + ordinality FROM allocation, {NUMBERED_IDS}
        WHERE coach_id = %(coach_id)s AND {table}.id = batch.id
    """


def build_delete(table: Table) -> str:
    return f"DELETE FROM {table} WHERE coach_id = %(coach_id)s AND id = ANY(%(ids)b)"


def build_delete_by_athlete(table: Table) -> str:
    return f"""
        DELETE FROM {table} WHERE coach_id = %(coach_id)s AND athlete_id = ANY(%(ids)b) RETURNING id
    """
