"""Coaches and the state of their sign-in."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from towline_server.models.base import Base


class Coach(Base):
    __tablename__ = "coaches"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    # Null until an invited coach chooses a password.
    password_hash: Mapped[str | None]
    # Tokens carry this number, so incrementing it revokes them all.
    token_version: Mapped[int] = mapped_column(default=0)
    subscription_active: Mapped[bool]
    # The last revision assigned to a change. It advances only while this row is locked, so
    # revisions commit in order and a pull cursor never skips one.
    revision: Mapped[int] = mapped_column(BigInteger, default=0)
    # Incremented by each deletion request, so that a tablet with erased data cannot push it again.
    data_epoch: Mapped[int] = mapped_column(default=0)
    purge_pending: Mapped[bool] = mapped_column(default=False)


class ResetCode(Base):
    """The latest code mailed to a coach, for a password reset or an invitation."""

    __tablename__ = "reset_codes"

    coach_id: Mapped[UUID] = mapped_column(
        ForeignKey(Coach.id, ondelete="CASCADE"), primary_key=True
    )
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
