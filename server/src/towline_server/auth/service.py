"""Sign-in and password reset. Neither reveals whether an email address has an account."""

from collections.abc import Sequence
from datetime import UTC, datetime, timedelta

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from towline_server.auth import rate_limits
from towline_server.auth.hashing import hash_secret, verify_secret
from towline_server.auth.reset_codes import RESET_LIFETIME_MINUTES, build_reset_mail, issue_code
from towline_server.auth.schemas import LoginRequest, PasswordResetConfirmation
from towline_server.database import SessionFactory
from towline_server.errors import ApiError, ErrorCode
from towline_server.mail import Mail
from towline_server.models import Coach, RateLimitCounter, ResetCode
from towline_server.sync.notifications import notify_change


class AuthService:
    """Serves one client address. No transaction is open while bcrypt verifies a secret."""

    def __init__(self, session_factory: SessionFactory, client_address: str) -> None:
        self._session_factory = session_factory
        self._address_limit = rate_limits.get_address_limit(client_address)

    def authenticate_coach(self, request: LoginRequest) -> Coach:
        limits = [self._address_limit, rate_limits.get_login_limit(request.email)]
        with self._session_factory.begin() as session:
            rate_limits.check_rate_limits(session, limits)
            coach = session.scalar(select(Coach).where(Coach.email == request.email))
        is_valid = verify_secret(request.password, coach.password_hash if coach else None)
        self._record_verification(limits, is_valid=is_valid)
        if coach is None or not is_valid:
            raise ApiError(ErrorCode.INVALID_CREDENTIALS, "The email or password is incorrect.")
        return coach

    def request_password_reset(self, email: str) -> Mail | None:
        """Return the mail to send, or None if no coach has `email`."""
        limits = [self._address_limit, rate_limits.get_reset_request_limit(email)]
        with self._session_factory.begin() as session:
            rate_limits.count_attempt(session, limits)
        with self._session_factory.begin() as session:
            code = issue_code(session, email, timedelta(minutes=RESET_LIFETIME_MINUTES))
        return build_reset_mail(email, code) if code else None

    def confirm_password_reset(self, request: PasswordResetConfirmation) -> None:
        limits = [self._address_limit, *rate_limits.get_reset_code_limits(request.email)]
        with self._session_factory.begin() as session:
            rate_limits.check_rate_limits(session, limits)
            code_hash = session.scalar(
                select(ResetCode.code_hash)
                .join(Coach)
                .where(Coach.email == request.email, ResetCode.expires_at > datetime.now(UTC))
            )
        is_valid = verify_secret(request.code, code_hash)
        self._record_verification(limits, is_valid=is_valid)
        if not is_valid:
            raise create_invalid_code_error()
        password_hash = hash_secret(request.password)
        with self._session_factory.begin() as session:
            # Of two concurrent requests with the same code, only one deletes the row.
            coach_id = session.scalar(
                delete(ResetCode)
                .where(ResetCode.code_hash == code_hash)
                .returning(ResetCode.coach_id)
            )
            if coach_id is None:
                raise create_invalid_code_error()
            coach = session.get_one(Coach, coach_id, with_for_update=True)
            replace_password(session, coach, password_hash)

    def _record_verification(
        self, limits: Sequence[rate_limits.RateLimit], *, is_valid: bool
    ) -> None:
        """Count a failure. Check a success again: concurrent guesses all pass the first check."""
        with self._session_factory.begin() as session:
            if is_valid:
                rate_limits.check_rate_limits(session, limits)
            else:
                rate_limits.count_attempt(session, limits)


def create_invalid_code_error() -> ApiError:
    return ApiError(ErrorCode.INVALID_RESET_CODE, "The code is incorrect, expired or already used.")


def replace_password(session: Session, coach: Coach, password_hash: str) -> None:
    coach.password_hash = password_hash
    coach.token_version += 1
    # Open WebSockets check their token on each notification.
    notify_change(session, coach.id)
    rate_limits.reset_rate_limits(
        session,
        [
            rate_limits.get_login_limit(coach.email),
            rate_limits.get_reset_request_limit(coach.email),
        ],
    )


def delete_expired_rows(session_factory: SessionFactory) -> None:
    """Delete expired reset codes and rate limit counters."""
    now = datetime.now(UTC)
    with session_factory.begin() as session:
        session.execute(delete(ResetCode).where(ResetCode.expires_at <= now))
        # A request locks several counters, so waiting for a locked one could deadlock with it.
        expired_keys = (
            select(RateLimitCounter.key)
            .where(RateLimitCounter.expires_at <= now)
            .with_for_update(skip_locked=True)
        )
        session.execute(delete(RateLimitCounter).where(RateLimitCounter.key.in_(expired_keys)))
