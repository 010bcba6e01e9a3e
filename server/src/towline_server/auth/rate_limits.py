"""Fixed-window rate limits, counted in PostgreSQL so that all workers share them."""

import hashlib
import math
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from sqlalchemy import case, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from towline_server.errors import ApiError, ErrorCode
from towline_server.models import RateLimitCounter


@dataclass(frozen=True)
class RateLimit:
    subject: str
    max_attempts: int
    window: timedelta = timedelta(minutes=15)

    @property
    def key(self) -> str:
        # Hashed, so that the table holds no email or IP address.
        return hashlib.sha256(self.subject.encode()).hexdigest()


def get_address_limit(client_address: str) -> RateLimit:
    return RateLimit(f"address:{client_address}", max_attempts=100)


def get_login_limit(email: str) -> RateLimit:
    return RateLimit(f"login:{email}", max_attempts=10)


def get_reset_request_limit(email: str) -> RateLimit:
    return RateLimit(f"reset-request:{email}", max_attempts=5)


def get_reset_code_limits(email: str) -> list[RateLimit]:
    # A code has only a million values, so guessing slowly must be limited too.
    return [
        RateLimit(f"reset-code:{email}", max_attempts=5),
        RateLimit(f"reset-code-daily:{email}", max_attempts=15, window=timedelta(days=1)),
    ]


def create_rate_limit_error(retry_after: timedelta) -> ApiError:
    seconds = math.ceil(retry_after.total_seconds())
    detail = f"Too many attempts. Retry after {seconds} seconds."
    return ApiError(ErrorCode.RATE_LIMITED, detail, {"Retry-After": str(seconds)})


def check_rate_limits(session: Session, limits: Sequence[RateLimit]) -> None:
    """Raise if one of `limits` has no attempt left."""
    now = datetime.now(UTC)
    for limit in limits:
        counter = session.get(RateLimitCounter, limit.key)
        if counter and counter.expires_at > now and counter.attempt_count >= limit.max_attempts:
            raise create_rate_limit_error(counter.expires_at - now)


def count_attempt(session: Session, limits: Sequence[RateLimit]) -> None:
    """Atomically use one attempt of each of `limits`, or raise if none is left."""
    now = datetime.now(UTC)
    is_current = RateLimitCounter.expires_at > now
    for limit in limits:
        expires_at = now + limit.window
        counter = session.scalars(
            insert(RateLimitCounter)
            .values(key=limit.key, attempt_count=1, expires_at=expires_at)
            .on_conflict_do_update(
                index_elements=[RateLimitCounter.key],
                set_={
                    "attempt_count": case(
                        (is_current, RateLimitCounter.attempt_count + 1), else_=1
                    ),
                    "expires_at": case((is_current, RateLimitCounter.expires_at), else_=expires_at),
                },
            )
            .returning(RateLimitCounter)
        ).one()
        if counter.attempt_count > limit.max_attempts:
            raise create_rate_limit_error(counter.expires_at - now)


def reset_rate_limits(session: Session, limits: Sequence[RateLimit]) -> None:
    keys = [limit.key for limit in limits]
    session.execute(delete(RateLimitCounter).where(RateLimitCounter.key.in_(keys)))
