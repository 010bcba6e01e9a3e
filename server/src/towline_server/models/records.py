"""Synced tables. They have no foreign keys, because a record may arrive before its parent."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, Index, func, text
from sqlalchemy.dialects.postgresql import JSON
from sqlalchemy.orm import Mapped, declared_attr, mapped_column

from towline_server.models.base import Base


class RevisionedRow(Base):
    __abstract__ = True

    coach_id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-2)
    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-2)
    # Unique for a coach across all synced tables: the order in which a pull returns changes.
    revision: Mapped[int] = mapped_column(BigInteger, sort_order=-2)

    @declared_attr.directive
    @classmethod
    def __table_args__(cls) -> tuple[Index]:
        # The predicate holds for every row. It stops the planner from using this index for a lookup
        # by id, which would then read all of the coach's rows.
        return (Index(None, "coach_id", "revision", postgresql_where=text("revision IS NOT NULL")),)


class Tombstone(RevisionedRow):
    """All that remains of a deleted record."""

    __tablename__ = "tombstones"

    entity: Mapped[str] = mapped_column(primary_key=True)
    deleted_at: Mapped[datetime] = mapped_column(server_default=func.now())


class SyncedRecord(RevisionedRow):
    __abstract__ = True

    updated_at: Mapped[datetime] = mapped_column(sort_order=-1)
    # The record's size as JSON, so that a pull can fill a page without reading the content.
    size_bytes: Mapped[int] = mapped_column(sort_order=-1)


class Athlete(SyncedRecord):
    __tablename__ = "athletes"

    name: Mapped[str]
    body_mass_kg: Mapped[float | None]
    height_cm: Mapped[float | None]
    birth_year: Mapped[int | None]
    tag_ids: Mapped[list[UUID]]
    group_ids: Mapped[list[UUID]]
    created_at: Mapped[datetime]


class Group(SyncedRecord):
    __tablename__ = "groups"

    name: Mapped[str]


class Tag(SyncedRecord):
    __tablename__ = "tags"

    label: Mapped[str]


class Exercise(SyncedRecord):
    __tablename__ = "exercises"

    name: Mapped[str]
    machine_type: Mapped[str]
    mode: Mapped[str]
    category: Mapped[str]
    direction: Mapped[str]
    loading_method: Mapped[str]
    preset_value: Mapped[float]
    distance_m: Mapped[float | None]
    reps: Mapped[int | None]
    synchro: Mapped[bool]
    max_speed_ms: Mapped[float | None]
    eccentric_load_pct: Mapped[float | None]
    variable_gain_kg_per_mps: Mapped[float | None]
    threshold_speed_ms: Mapped[float | None]


class Target(SyncedRecord):
    __tablename__ = "targets"

    athlete_id: Mapped[UUID] = mapped_column(index=True)
    exercise_id: Mapped[UUID]
    is_assisted: Mapped[bool]
    target_speed_ms: Mapped[float | None]
    target_load_kg: Mapped[float | None]
    target_decrement_pct: Mapped[float | None]


class TrainingSession(SyncedRecord):
    __tablename__ = "sessions"

    name: Mapped[str | None]
    kind: Mapped[str]
    status: Mapped[str]
    started_at: Mapped[datetime]
    ended_at: Mapped[datetime | None]
    athlete_ids: Mapped[list[UUID]]
    exercise_ids: Mapped[list[UUID]]


class Rep(SyncedRecord):
    __tablename__ = "reps"

    session_id: Mapped[UUID]
    athlete_id: Mapped[UUID] = mapped_column(index=True)
    exercise_id: Mapped[UUID]
    exercise_name: Mapped[str]
    exercise_distance_m: Mapped[float | None]
    category: Mapped[str]
    direction: Mapped[str]
    mode: Mapped[str]
    machine_ids: Mapped[list[str]]
    load_kg: Mapped[float]
    body_mass_kg: Mapped[float | None]
    body_side: Mapped[str | None]
    peak_speed_ms: Mapped[float]
    peak_force_n: Mapped[float]
    peak_power_w: Mapped[float]
    duration_s: Mapped[float]
    distance_m: Mapped[float | None]
    finish_time_s: Mapped[float | None]
    status: Mapped[str]
    recorded_at: Mapped[datetime]
    samples: Mapped[bytes]


class Profile(SyncedRecord):
    __tablename__ = "profiles"

    athlete_id: Mapped[UUID] = mapped_column(index=True)
    created_at: Mapped[datetime]
    points: Mapped[list[dict[str, float | str]]] = mapped_column(JSON)
    slope: Mapped[float]
    v0: Mapped[float]
    l0: Mapped[float | None]
    r2: Mapped[float]
