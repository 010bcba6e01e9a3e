"""The operator's command line: `towline-server`."""

import sys
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from datetime import timedelta
from typing import Annotated, NoReturn, TypeVar

import typer
import uvicorn
from psycopg.errors import UndefinedColumn, UndefinedTable
from pydantic import ValidationError
from pydantic_settings import BaseSettings
from sqlalchemy import select
from sqlalchemy.exc import DBAPIError, OperationalError
from sqlalchemy.orm import Session

from towline_server.account.schemas import NewCoach
from towline_server.account.service import insert_coach
from towline_server.auth.reset_codes import (
    INVITATION_LIFETIME_DAYS,
    build_invitation_mail,
    issue_code,
)
from towline_server.auth.schemas import normalize_email
from towline_server.database import is_schema_current, migrate_database, open_transaction
from towline_server.errors import format_validation_errors
from towline_server.mail import MailError, SmtpMailer
from towline_server.models import Coach
from towline_server.settings import DatabaseSettings, MailSettings, Settings
from towline_server.subscription.service import update_subscription

# A client sends only its token on the WebSocket.
MAX_WEBSOCKET_MESSAGE_BYTES = 4096
OUTDATED_SCHEMA_MESSAGE = "the database schema is out of date. Run `towline-server migrate`."

SettingsT = TypeVar("SettingsT", bound=BaseSettings)
EmailOption = Annotated[
    str, typer.Option(parser=normalize_email, metavar="ADDRESS", help="The coach's email address.")
]

app = typer.Typer(
    help="Run and administer the Towline server.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)


def exit_with_error(message: str) -> NoReturn:
    typer.echo(f"Error: {message}", err=True)
    raise typer.Exit(1)


def load_settings(settings_type: type[SettingsT]) -> SettingsT:
    try:
        return settings_type()
    except ValidationError as error:
        errors = error.errors()
        for entry in errors:
            entry["loc"] = (str(entry["loc"][0]).upper(),)
        exit_with_error(f"invalid environment. {format_validation_errors(errors)}")


@contextmanager
def open_session() -> Iterator[Session]:
    try:
        with open_transaction(load_settings(DatabaseSettings).database_url) as session:
            yield session
    except DBAPIError as error:
        if isinstance(error.orig, UndefinedTable | UndefinedColumn):
            exit_with_error(OUTDATED_SCHEMA_MESSAGE)
        exit_with_error(f"cannot use the database that DATABASE_URL names: {error.orig}")


def read_password() -> str:
    """Return the first line of standard input, without a byte order mark or line ending."""
    return sys.stdin.readline().removeprefix("\ufeff").rstrip("\r\n")


def describe_coach(coach: Coach) -> str:
    return f"{coach.email}\t{'active' if coach.subscription_active else 'inactive'}\t{coach.id}"


@app.command("migrate")
def migrate_schema() -> None:
    """Create or upgrade the database schema."""
    with open_session() as session:
        migrate_database(session)
    typer.echo("The database schema is up to date.")


@app.command("serve")
def serve_api(
    host: Annotated[str, typer.Option(help="The address to listen on.")] = "127.0.0.1",
    port: Annotated[int, typer.Option(min=1, max=65535)] = 8000,
    workers: Annotated[int, typer.Option(min=1, help="The number of processes.")] = 1,
) -> None:
    """Serve the API."""
    settings = load_settings(Settings)
    # If PostgreSQL is down, the server starts anyway and answers 503 until it returns.
    with suppress(OperationalError), open_transaction(settings.database_url) as session:
        if not is_schema_current(session):
            exit_with_error(OUTDATED_SCHEMA_MESSAGE)
    if settings.smtp_url is None:
        typer.echo("Warning: SMTP_URL is not set, so no password reset mail is sent.", err=True)
    uvicorn.run(
        "towline_server.main:create_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        # The reverse proxy logs requests.
        access_log=False,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
    )


@app.command()
def create_coach(
    email: EmailOption,
    password_stdin: Annotated[
        bool, typer.Option("--password-stdin", help="Read the password from standard input.")
    ] = False,
    is_active: Annotated[bool, typer.Option("--active/--inactive", help="Subscription.")] = True,
) -> None:
    """Create an account. Without --password-stdin, mail the coach an invitation code."""
    password = read_password() if password_stdin else None
    try:
        new_coach = NewCoach(email=email, password=password, subscription_active=is_active)
    except ValidationError as error:
        exit_with_error(format_validation_errors(error.errors()))
    with open_session() as session:
        coach = insert_coach(session, new_coach)
        if coach is None:
            exit_with_error(f"a coach with the email {email} already exists.")
        if password is None:
            send_invitation(session, email)
    typer.echo(describe_coach(coach))


def send_invitation(session: Session, email: str) -> None:
    """Send the mail before `session` commits, so that a failure leaves no account behind."""
    code = issue_code(session, email, timedelta(days=INVITATION_LIFETIME_DAYS))
    assert code is not None, "the coach was inserted in this transaction"
    try:
        SmtpMailer(load_settings(MailSettings)).send_mail(build_invitation_mail(email, code))
    except MailError as error:
        exit_with_error(f"no coach was created, because the invitation was not sent: {error}")


@app.command()
def set_subscription(
    email: EmailOption, is_active: Annotated[bool, typer.Option("--active/--inactive")]
) -> None:
    """Activate or end a coach's subscription."""
    with open_session() as session:
        coach = update_subscription(session, email, is_active=is_active)
    if coach is None:
        exit_with_error(f"no coach has the email {email}.")
    typer.echo(describe_coach(coach))


@app.command()
def list_coaches() -> None:
    """Print each coach's email, subscription and id, separated by tabs."""
    with open_session() as session:
        for coach in session.scalars(select(Coach).order_by(Coach.email)):
            typer.echo(describe_coach(coach))
