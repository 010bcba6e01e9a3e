"""The table of each entity. Sync uses SQLAlchemy Core, because it handles rows in bulk."""

from typing import Any

from sqlalchemy import Column, Table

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
