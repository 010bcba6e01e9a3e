"""Create the tables of coaches, reset codes and rate limits."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "coaches",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("email", sa.Text, nullable=False, unique=True),
        sa.Column("password_hash", sa.Text),
        sa.Column("token_version", sa.Integer, nullable=False),
        sa.Column("subscription_active", sa.Boolean, nullable=False),
        sa.Column("revision", sa.BigInteger, nullable=False),
        sa.Column("data_epoch", sa.Integer, nullable=False),
        sa.Column("purge_pending", sa.Boolean, nullable=False),
    )
    op.create_table(
        "reset_codes",
        sa.Column(
            "coach_id", sa.Uuid, sa.ForeignKey("coaches.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("code_hash", sa.Text, nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key", sa.Text, primary_key=True),
        sa.Column("attempt_count", sa.Integer, nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )


def downgrade() -> None:
    for table_name in ("rate_limit_counters", "reset_codes", "coaches"):
        op.drop_table(table_name)
