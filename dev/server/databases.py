"""Creates and drops the databases of development, tests and benchmarks."""

import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import Connection, NullPool, create_engine, make_url, text
from sqlalchemy.exc import OperationalError

from towline_server.database import open_transaction, parse_database_url

DEFAULT_DATABASE_URL = "postgresql://postgres:postgres@localhost:5432/towline_dev"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL", "").strip() or DEFAULT_DATABASE_URL


def connect_to_cluster(database_url: str) -> Connection:
    """Connect to the maintenance database of the server that `database_url` names."""
    url = parse_database_url(database_url).set(database="postgres")
    return create_engine(url, isolation_level="AUTOCOMMIT", poolclass=NullPool).connect()


def execute_database_command(database_url: str, template: str) -> None:
    """Execute `template` with `{database}` replaced by the quoted name in `database_url`."""
    with connect_to_cluster(database_url) as connection:
        name = connection.dialect.identifier_preparer.quote(str(make_url(database_url).database))
        connection.exec_driver_sql(template.format(database=name))


def create_database(database_url: str) -> None:
    # A cluster initialised without a locale defaults to SQL_ASCII.
    command = "CREATE DATABASE {database} ENCODING 'UTF8' TEMPLATE template0"
    execute_database_command(database_url, command)


def create_database_if_missing(database_url: str) -> None:
    try:
        with open_transaction(database_url) as session:
            session.execute(text("SELECT 1"))
    except OperationalError:
        # libpq gives no error code for a failed connection. Any other cause fails here again.
        create_database(database_url)


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of an empty database on the server that DATABASE_URL names, then drop it."""
    url = make_url(get_database_url()).set(database=f"towline_temporary_{secrets.token_hex(6)}")
    database_url = url.render_as_string(hide_password=False)
    create_database(database_url)
    try:
        yield database_url
    finally:
        execute_database_command(database_url, "DROP DATABASE {database} WITH (FORCE)")
