import re
import unicodedata
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from towline_server.schemas import ApiModel, Timestamp

MAX_EMAIL_LENGTH = 254
MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_BYTES = 72  # bcrypt's input limit

# Excludes every character with a meaning in a mail header, so that an address is one recipient.
EMAIL_PART = r'[^\x00-\x1f\x7f\s@<>()\[\]\\,;:"]+'


def normalize_email(email: str) -> str:
    normalized_email = email.strip().lower()
    if not re.fullmatch(f"{EMAIL_PART}@{EMAIL_PART}", normalized_email):
        raise ValueError("expected an email address")
    return normalized_email


def normalize_password(password: str) -> str:
    # Keyboards differ in whether an accented letter is one code point or two.
    normalized_password = unicodedata.normalize("NFC", password)
    if len(normalized_password.encode()) > MAX_PASSWORD_BYTES:
        raise ValueError(f"expected at most {MAX_PASSWORD_BYTES} bytes in UTF-8")
    return normalized_password


def remove_whitespace(text: str) -> str:
    return "".join(text.split())


Email = Annotated[str, Field(max_length=MAX_EMAIL_LENGTH), AfterValidator(normalize_email)]
Password = Annotated[str, Field(min_length=1), AfterValidator(normalize_password)]
NewPassword = Annotated[
    str,
    Field(min_length=MIN_PASSWORD_LENGTH, description=f"At most {MAX_PASSWORD_BYTES} UTF-8 bytes."),
    AfterValidator(normalize_password),
]


class LoginRequest(ApiModel):
    email: Email
    password: Password


class CoachResponse(ApiModel):
    id: UUID
    email: str
    subscription_active: bool
    subscription_checked_at: Timestamp
    data_epoch: int


class TokenResponse(ApiModel):
    token: str


class LoginResponse(TokenResponse):
    coach: CoachResponse


class PasswordResetRequest(ApiModel):
    email: Email


class PasswordResetConfirmation(ApiModel):
    email: Email
    code: Annotated[str, Field(min_length=1, max_length=16), AfterValidator(remove_whitespace)]
    password: NewPassword
