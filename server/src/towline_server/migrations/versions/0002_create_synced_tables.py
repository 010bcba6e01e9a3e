"""Create the synced tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.schema import SchemaItem

revision = "0002"
down_revision = "0001"


def create_revisioned_table(table_name: str, *columns: SchemaItem) -> None:
    op.create_table(
        table_name,
        sa.Column("coach_id", sa.Uuid, primary_key=True),
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("revision", sa.BigInteger, nullable=False),
        *columns,
    )
    op.create_index(
        f"ix_{table_name}_coach_id_revision",
        table_name,
        ["coach_id", "revision"],
        postgresql_where=sa.text("revision IS NOT NULL"),
    )


def create_record_table(table_name: str, *columns: SchemaItem) -> None:
    create_revisioned_table(
        table_name,
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("size_bytes", sa.Integer, nullable=False),
        *columns,
    )


def create_library_tables() -> None:
    create_record_table(
        "athletes",
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("body_mass_kg", sa.Double),
        sa.Column("height_cm", sa.Double),
        sa.Column("birth_year", sa.Integer),
        sa.Column("tag_ids", sa.ARRAY(sa.Uuid), nullable=False),
        sa.Column("group_ids", sa.ARRAY(sa.Uuid), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    create_record_table("groups", sa.Column("name", sa.Text, nullable=False))
    create_record_table("tags", sa.Column("label", sa.Text, nullable=False))
    create_record_table(
        "exercises",
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("machine_type", sa.Text, nullable=False),
        sa.Column("mode", sa.Text, nullable=False),
        sa.Column("category", sa.Text, nullable=False),
        sa.Column("direction", sa.Text, nullable=False),
        sa.Column("loading_method", sa.Text, nullable=False),
        sa.Column("preset_value", sa.Double, nullable=False),
        sa.Column("distance_m", sa.Double),
        sa.Column("reps", sa.Integer),
        sa.Column("synchro", sa.Boolean, nullable=False),
        sa.Column("max_speed_ms", sa.Double),
        sa.Column("eccentric_load_pct", sa.Double),
        sa.Column("variable_gain_kg_per_mps", sa.Double),
        sa.Column("threshold_speed_ms", sa.Double),
    )
    create_record_table(
        "targets",
        sa.Column("athlete_id", sa.Uuid, nullable=False),
        sa.Column("exercise_id", sa.Uuid, nullable=False),
        sa.Column("is_assisted", sa.Boolean, nullable=False),
        sa.Column("target_speed_ms", sa.Double),
        sa.Column("target_load_kg", sa.Double),
        sa.Column("target_decrement_pct", sa.Double),
    )


def create_result_tables() -> None:
    create_record_table(
        "sessions",
        sa.Column("name", sa.Text),
        sa.Column("kind", sa.Text, nullable=False),
        sa.Column("status", sa.Text, nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True)),
        sa.Column("athlete_ids", sa.ARRAY(sa.Uuid), nullable=False),
        sa.Column("exercise_ids", sa.ARRAY(sa.Uuid), nullable=False),
    )
    create_record_table(
        "reps",
        sa.Column("session_id", sa.Uuid, nullable=False),
        sa.Column("athlete_id", sa.Uuid, nullable=False),
        sa.Column("exercise_id", sa.Uuid, nullable=False),
        sa.Column("exercise_name", sa.Text, nullable=False),
        sa.Column("exercise_distance_m", sa.Double),
        sa.Column("category", sa.Text, nullable=False),
        sa.Column("direction", sa.Text, nullable=False),
        sa.Column("mode", sa.Text, nullable=False),
        sa.Column("machine_ids", sa.ARRAY(sa.Text), nullable=False),
        sa.Column("load_kg", sa.Double, nullable=False),
        sa.Column("body_mass_kg", sa.Double),
        sa.Column("body_side", sa.Text),
        sa.Column("peak_speed_ms", sa.Double, nullable=False),
        sa.Column("peak_force_n", sa.Double, nullable=False),
        sa.Column("peak_power_w", sa.Double, nullable=False),
        sa.Column("duration_s", sa.Double, nullable=False),
        sa.Column("distance_m", sa.Double),
        sa.Column("finish_time_s", sa.Double),
        sa.Column("status", sa.Text, nullable=False),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("samples", sa.LargeBinary, nullable=False),
    )
    create_record_table(
        "profiles",
        sa.Column("athlete_id", sa.Uuid, nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("points", sa.JSON, nullable=False),
        sa.Column("slope", sa.Double, nullable=False),
        sa.Column("v0", sa.Double, nullable=False),
        sa.Column("l0", sa.Double),
        sa.Column("r2", sa.Double, nullable=False),
    )


def upgrade() -> None:
    create_library_tables()
    create_result_tables()
    create_revisioned_table(
        "tombstones",
        sa.Column("entity", sa.Text, primary_key=True),
        sa.Column(
            "deleted_at", sa.DateTime(timezone=True), nullable=False, server_default=sa.func.now()
        ),
    )
    for table_name in ("targets", "reps", "profiles"):
        op.create_index(f"ix_{table_name}_athlete_id", table_name, ["athlete_id"])
    # Sensor noise does not compress, so PostgreSQL's attempt would only cost time.
    op.execute("ALTER TABLE reps ALTER COLUMN samples SET STORAGE EXTERNAL")


def downgrade() -> None:
    op.execute("DROP TABLE athletes, groups, tags, exercises, targets")
    op.execute("DROP TABLE sessions, reps, profiles, tombstones")
