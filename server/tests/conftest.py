from contextlib import contextmanager
from threading import Thread

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import make_url, text

from databases import connect_to_cluster, create_temporary_database, execute_database_command
from tests.support.clients import EMAIL, PASSWORD, CoachClient, RecordingMailer
from tests.support.smtp import SmtpServer
from towline_server.account.schemas import NewCoach
from towline_server.account.service import insert_coach
from towline_server.auth import hashing
from towline_server.database import (
    create_database_engine,
    create_session_factory,
    migrate_database,
    open_transaction,
)
from towline_server.main import create_app
from towline_server.models import Base
from towline_server.settings import Settings


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        # Responses must be in UTC whatever PostgreSQL's time zone is.
        execute_database_command(url, "ALTER DATABASE {database} SET timezone = 'Asia/Kolkata'")
        # Numbers must be exact whatever PostgreSQL's output precision is.
        execute_database_command(url, "ALTER DATABASE {database} SET extra_float_digits = 0")
        with open_transaction(url) as session:
            migrate_database(session)
        yield url


@pytest.fixture
def empty_database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
def settings(database_url):
    return Settings(database_url=database_url, jwt_secret="a-test-secret-of-at-least-32-characters")


@pytest.fixture(scope="session")
def session_factory(database_url):
    engine = create_database_engine(database_url)
    yield create_session_factory(engine)
    engine.dispose()


@pytest.fixture(scope="session")
def mailer():
    return RecordingMailer()


@pytest.fixture(autouse=True)
def reset_state(session_factory, mailer, monkeypatch):
    monkeypatch.setattr(hashing, "BCRYPT_ROUNDS", 4)
    mailer.mails.clear()
    with session_factory.begin() as session:
        for table in reversed(Base.metadata.sorted_tables):
            session.execute(table.delete())


@pytest.fixture(scope="session")
def client(settings, mailer):
    # Without scheduled jobs, which could finish a purge that a test has left pending.
    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setattr("towline_server.scheduler.JOB_INTERVALS_SECONDS", {})
        with TestClient(create_app(settings, mailer)) as test_client:
            monkeypatch.undo()
            yield test_client


@pytest.fixture
def create_coach(client, session_factory):
    def create_signed_in_coach(email, *, is_subscribed=True):
        new_coach = NewCoach(email=email, password=PASSWORD, subscription_active=is_subscribed)
        with session_factory.begin() as session:
            insert_coach(session, new_coach)
        return CoachClient(client, email)

    return create_signed_in_coach


@pytest.fixture
def coach(create_coach):
    return create_coach(EMAIL)


@pytest.fixture
def other_coach(create_coach):
    return create_coach("other@club.example")


@pytest.fixture
def execute_sql(session_factory):
    def execute_statement(sql):
        with session_factory.begin() as session:
            result = session.execute(text(sql))
            return result.scalars().all() if result.returns_rows else None

    return execute_statement


@pytest.fixture
def simulate_outage(database_url):
    """Close and refuse all connections to the test database. Other databases stay available."""
    sql = "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = :name"

    @contextmanager
    def refuse_connections():
        execute_database_command(database_url, "ALTER DATABASE {database} ALLOW_CONNECTIONS false")
        try:
            with connect_to_cluster(database_url) as connection:
                connection.execute(text(sql), {"name": make_url(database_url).database})
            yield
        finally:
            command = "ALTER DATABASE {database} ALLOW_CONNECTIONS true"
            execute_database_command(database_url, command)

    return refuse_connections


@pytest.fixture
def smtp_server():
    with SmtpServer() as server:
        Thread(target=server.serve_forever, args=[0.01]).start()
        yield server
        server.shutdown()
