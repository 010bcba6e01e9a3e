"""The table of each entity. Sync uses SQLAlchemy Core, because it handles rows in bulk."""

from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import Column, DateTime, Table

from towline_server.models import Base
from towline_server.sync.changes import Entity

RECORD_TABLES: dict[Entity, Table] = {
    "athlete": Base.metadata.tables["athletes"],
    "group": Base.metadata.tables["groups"],
    "tag": Base.metadata.tables["tags"],
    "exercise": Base.metadata.tables["exercises"],
    "target": Base.metadata.tables["targets"],
    "session": Base.metadata.tables["sessions"],
    "rep": Base.metadata.tables["reps"],
    "profile": Base.metadata.tables["profiles"],
}

TOMBSTONES = Base.metadata.tables["tombstones"]

ATHLETE_CHILD_ENTITIES: tuple[Entity, ...] = ("target", "rep", "profile")


def get_payload_columns(table: Table) -> list[Column[Any]]:
    """Return the columns that hold a payload. They are named like its fields."""
    return [
        column for column in table.c if column.name not in {"coach_id", "revision", "size_bytes"}
    ]


def get_json_columns(table: Table) -> list[Column[Any]]:
    """Return the payload columns that statements transfer as JSON. `samples` stays binary."""
    return [column for column in get_payload_columns(table) if column.name != "samples"]


def format_column(column: Column[Any]) -> str:
    """Return the key and the value that `column` has in a payload, as two SQL arguments."""
    value = column.name
    if isinstance(column.type, DateTime):
        value = f"""to_char({value} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')"""
    return f"'{to_camel(column.name)}', {value}"


def build_payload_json(table: Table) -> str:
    """Return the SQL expression for a row's payload, without `samples`."""
    return f"json_build_object({', '.join(map(format_column, get_json_columns(table)))})"
