"""Alembic's entry point, for `towline-server migrate` and for the `alembic` command."""

from alembic import context
from sqlalchemy import Connection

from towline_server.database import open_transaction
from towline_server.models import Base
from towline_server.settings import DatabaseSettings


def run_migrations(connection: Connection) -> None:
    context.configure(connection, target_metadata=Base.metadata, compare_server_default=True)
    context.run_migrations()


if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    with open_transaction(DatabaseSettings().database_url) as session:
        run_migrations(session.connection())
