"""Configuration, read from environment variables."""

from email.utils import formataddr, parseaddr
from typing import Annotated

from pydantic import AnyUrl, Field, SecretStr, UrlConstraints, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

from towline_server.database import parse_database_url

SmtpUrl = Annotated[AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtps"], host_required=True)]


class DatabaseSettings(BaseSettings):
    """The settings of `migrate` and the account commands."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(repr=False)

    @field_validator("database_url")
    @classmethod
    def validate_database_url(cls, database_url: str) -> str:
        parse_database_url(database_url)
        return database_url


class MailSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    smtp_url: SmtpUrl | None = Field(default=None, repr=False)
    mail_from: str = "Towline <no-reply@localhost>"

    @field_validator("mail_from")
    @classmethod
    def validate_mail_from(cls, mail_from: str) -> str:
        name, address = parseaddr(mail_from)
        if "@" not in address:
            raise ValueError("expected address@host or Name <address@host>")
        return formataddr((name, address))


class Settings(DatabaseSettings, MailSettings):
    """The settings of `serve`."""

    # RFC 7518 requires an HS256 key of at least 256 bits.
    jwt_secret: SecretStr = Field(min_length=32)
