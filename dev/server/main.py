"""Serves the API for development and for the app's tests, with test logins and printed mail."""

import signal
import sys
from contextlib import ExitStack
from pathlib import Path
from typing import Annotated

import typer
import uvicorn
from fastapi.middleware.cors import CORSMiddleware
from pydantic import TypeAdapter
from sqlalchemy import make_url
from sqlalchemy.exc import DBAPIError

from databases import create_database_if_missing, create_temporary_database, get_database_url
from towline_server.account.schemas import NewCoach
from towline_server.account.service import insert_coach
from towline_server.database import migrate_database, open_transaction, parse_database_url
from towline_server.mail import Mail
from towline_server.main import create_app
from towline_server.settings import Settings

JWT_SECRET = "towline-development-only-jwt-secret"
LOGINS_PATH = Path(__file__).parent.parent / "logins.json"


class PrintingMailer:
    def send_mail(self, mail: Mail) -> None:
        print(f"Mail to {mail.recipient}: {mail.subject}\n{mail.body}", flush=True)


def prepare_database(cleanup: ExitStack, *, is_temporary: bool) -> str:
    """Return the URL of a migrated database that has the test logins."""
    if is_temporary:
        database_url = cleanup.enter_context(create_temporary_database())
        print(f"Database: {database_url}", flush=True)
    else:
        database_url = get_database_url()
        create_database_if_missing(database_url)
    with open_transaction(database_url) as session:
        migrate_database(session)
        for login in TypeAdapter(list[NewCoach]).validate_json(LOGINS_PATH.read_bytes()):
            insert_coach(session, login)
    return database_url


def describe_database_error(error: DBAPIError) -> str:
    return (
        f"Cannot use PostgreSQL at {make_url(get_database_url())}\n"
        f"  {str(error.orig).splitlines()[0]}\n"
        "Start PostgreSQL, or set DATABASE_URL to postgresql://user:password@host:port/database "
        "with a user who may create databases."
    )


def serve_api(
    port: Annotated[int, typer.Option()],
    host: str = "127.0.0.1",
    is_temporary: Annotated[
        bool, typer.Option("--temporary-database", help="Use a new database; drop it on exit.")
    ] = False,
) -> None:
    try:
        parse_database_url(get_database_url())
    except ValueError as error:
        sys.exit(f"DATABASE_URL is invalid: {error}")
    # uvicorn raises the signal again after its shutdown. The default action would end the process
    # before the temporary database is dropped.
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda *_: sys.exit(0))
    with ExitStack() as cleanup:
        try:
            database_url = prepare_database(cleanup, is_temporary=is_temporary)
        except DBAPIError as error:
            sys.exit(describe_database_error(error))
        settings = Settings(database_url=database_url, jwt_secret=JWT_SECRET)
        # The browser preview is served from another origin. The app on a device needs no CORS.
        app = CORSMiddleware(
            create_app(settings, PrintingMailer()),
            allow_origins=["*"],
            allow_methods=["*"],
            allow_headers=["*"],
        )
        uvicorn.run(app, host=host, port=port, access_log=False)


if __name__ == "__main__":
    typer.run(serve_api)
