from typing import get_args

import pytest
from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from towline_server.database import create_alembic_config, migrate_database, open_transaction
from towline_server.models import Base
from towline_server.sync.changes import AnyUpsert
from towline_server.sync.tables import RECORD_TABLES, get_payload_columns


def test_migrations_produce_the_schema_of_the_models(session_factory):
    with session_factory.begin() as session:
        context = MigrationContext.configure(
            session.connection(), opts={"compare_server_default": True}
        )
        assert compare_metadata(context, Base.metadata) == []


@pytest.mark.parametrize("upsert_model", get_args(AnyUpsert))
def test_table_has_one_column_for_each_payload_field(upsert_model):
    [entity] = get_args(upsert_model.model_fields["entity"].annotation)
    payload_model = upsert_model.model_fields["payload"].annotation

    column_names = {column.name for column in get_payload_columns(RECORD_TABLES[entity])}

    assert column_names == set(payload_model.model_fields)


def test_downgrade_removes_every_table(empty_database_url):
    with open_transaction(empty_database_url) as session:
        migrate_database(session)
        command.downgrade(create_alembic_config(session.connection()), "base")

        assert inspect(session.connection()).get_table_names() == ["alembic_version"]
