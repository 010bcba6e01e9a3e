"""PostgreSQL connections and schema migration."""

import zlib
from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from select import POLLIN, poll
from typing import cast

import msgspec
import psycopg
from alembic import command
from alembic.config import Config
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from psycopg.conninfo import make_conninfo
from psycopg.rows import DictRow, dict_row
from sqlalchemy import URL, Connection, Engine, create_engine, event, exc, func, make_url, select
from sqlalchemy.orm import Session, sessionmaker

POOL_SIZE = 8

# Without these, a host that drops packets blocks a connection attempt or a LISTEN for hours.
CONNECTION_DEFAULTS = {"connect_timeout": "5", "keepalives_idle": "30", "keepalives_interval": "5"}

DATABASE_UNAVAILABLE_ERRORS = (
    exc.OperationalError,
    exc.InterfaceError,
    exc.TimeoutError,
    psycopg.OperationalError,
)

SessionFactory = sessionmaker[Session]


def parse_database_url(database_url: str) -> URL:
    """Return `database_url` with the psycopg driver and the connection defaults."""
    message = "expected postgresql://user:password@host:port/database"
    try:
        url = make_url(database_url.strip())
    except (exc.ArgumentError, ValueError):
        raise ValueError(message) from None
    if url.get_backend_name() not in {"postgres", "postgresql"}:
        raise ValueError(message)
    return url.set(drivername="postgresql+psycopg", query={**CONNECTION_DEFAULTS, **url.query})


def get_conninfo(database_url: str) -> str:
    """Return the connection string for psycopg, where it is used without SQLAlchemy."""
    url = parse_database_url(database_url)
    return make_conninfo(
        **(url.translate_connect_args(database="dbname", username="user") | dict(url.query))
    )


def create_database_engine(database_url: str) -> Engine:
    engine = create_engine(
        parse_database_url(database_url),
        pool_size=POOL_SIZE,
        max_overflow=0,
        # Reuses the connection that has the statements prepared already.
        pool_use_lifo=True,
        json_deserializer=msgspec.json.decode,
        # Keeps athlete names and password hashes out of logged exceptions.
        hide_parameters=True,
        isolation_level="READ COMMITTED",
    )
    event.listen(engine, "connect", set_float_precision)
    event.listen(engine, "checkout", check_connection_open)
    return engine


def set_float_precision(connection: psycopg.Connection, *_pool_arguments: object) -> None:
    """Some hosts set `extra_float_digits` to 0, which rounds the numbers in JSON to 15 digits."""
    connection.execute("SET extra_float_digits = 1")
    connection.commit()


def check_connection_open(connection: psycopg.Connection, *_pool_arguments: object) -> None:
    """Make the pool replace a connection that PostgreSQL closed, without a ping's round trip.

    An idle connection's socket becomes readable when the server ends it or keepalives fail.
    """
    poller = poll()
    poller.register(connection, POLLIN)
    if poller.poll(0):
        raise exc.DisconnectionError("PostgreSQL closed the idle connection")


def execute_sql(
    connection: Connection, sql: str, parameters: Mapping[str, object]
) -> psycopg.Cursor[DictRow]:
    """Execute `sql` in the transaction of `connection`, with results in binary.

    SQLAlchemy's cursors use the text format, which sends a blob as hexadecimal, at twice its size.
    """
    driver_connection = cast(psycopg.Connection, connection.connection.driver_connection)
    return driver_connection.cursor(binary=True, row_factory=dict_row).execute(sql, parameters)


def create_session_factory(engine: Engine) -> SessionFactory:
    return sessionmaker(engine, expire_on_commit=False)


@contextmanager
def open_transaction(database_url: str) -> Iterator[Session]:
    """Yield a session for a command that runs one transaction and needs no connection pool."""
    engine = create_database_engine(database_url)
    try:
        with create_session_factory(engine).begin() as session:
            yield session
    finally:
        engine.dispose()


def create_alembic_config(connection: Connection) -> Config:
    config = Config(attributes={"connection": connection})
    config.set_main_option("script_location", "towline_server:migrations")
    return config


def migrate_database(session: Session) -> None:
    # Several instances may migrate at once during a deployment.
    acquire_advisory_lock(session, "migration")
    command.upgrade(create_alembic_config(session.connection()), "head")


def is_schema_current(session: Session) -> bool:
    connection = session.connection()
    head_revision = ScriptDirectory.from_config(
        create_alembic_config(connection)
    ).get_current_head()
    return MigrationContext.configure(connection).get_current_revision() == head_revision


def acquire_advisory_lock(session: Session, name: str) -> None:
    """Wait for the lock `name`, and hold it until the transaction ends."""
    session.execute(select(func.pg_advisory_xact_lock(zlib.crc32(name.encode()))))


def try_advisory_lock(session: Session, name: str) -> bool:
    """Like `acquire_advisory_lock`, but return False instead of waiting."""
    return bool(session.scalar(select(func.pg_try_advisory_xact_lock(zlib.crc32(name.encode())))))
