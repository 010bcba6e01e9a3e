"""Single-use codes for password resets and invitations, and the mails that carry them."""

import secrets
from datetime import UTC, datetime, timedelta

from sqlalchemy import literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from towline_server.auth.hashing import hash_secret
from towline_server.mail import Mail
from towline_server.models import Coach, ResetCode

CODE_DIGITS = 6
RESET_LIFETIME_MINUTES = 30
INVITATION_LIFETIME_DAYS = 7


def issue_code(session: Session, email: str, lifetime: timedelta) -> str | None:
    """Replace the code of the coach with `email`. An unknown `email` takes as long, for None."""
    code = f"{secrets.randbelow(10**CODE_DIGITS):0{CODE_DIGITS}}"
    row = select(Coach.id, literal(hash_secret(code)), literal(datetime.now(UTC) + lifetime))
    statement = insert(ResetCode).from_select(
        ["coach_id", "code_hash", "expires_at"], row.where(Coach.email == email)
    )
    coach_id = session.scalar(
        statement.on_conflict_do_update(
            index_elements=[ResetCode.coach_id], set_=statement.excluded
        ).returning(ResetCode.coach_id)
    )
    return code if coach_id else None


def build_reset_mail(email: str, code: str) -> Mail:
    body = (
        f"Your Towline code is {code}\n\n"
        "Enter it in the app to choose a new password.\n"
        f"It works once and expires in {RESET_LIFETIME_MINUTES} minutes.\n\n"
        "If you didn't ask for it, ignore this mail. Your password stays the same.\n"
    )
    return Mail(email, "Reset your Towline password", body)


def build_invitation_mail(email: str, code: str) -> Mail:
    body = (
        f"Your Towline account is ready. Your code is {code}\n\n"
        'Open the app and tap "Forgot password?". Enter this email address\n'
        "and the code, then choose your password.\n\n"
        f"The code works once and expires in {INVITATION_LIFETIME_DAYS} days.\n"
    )
    return Mail(email, "Welcome to Towline", body)
