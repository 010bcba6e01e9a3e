import pytest
from fastapi.testclient import TestClient

from tests.support.clients import CoachClient, get_error, log_in
from tests.support.factories import build_upsert
from towline_server.main import create_app


def test_unknown_path_answers_404(client):
    assert get_error(client.get("/missing")) == (404, "not_found")


def test_unknown_method_answers_405(client):
    assert get_error(client.put("/subscription")) == (405, "method_not_allowed")


@pytest.mark.parametrize(
    "body",
    [b"", b"{", b"[]", b"\xff\xfe\xfd", b"[" * 100_000, b"9" * 5000],
    ids=["empty", "truncated", "array", "invalid UTF-8", "deeply nested", "huge integer"],
)
def test_malformed_body_answers_422(client, body):
    response = client.post(
        "/auth/login", content=body, headers={"Content-Type": "application/json"}
    )

    assert get_error(response) == (422, "invalid_request")


def test_validation_error_does_not_repeat_the_password(client):
    assert "secret" not in log_in(client, password="secret" * 20).text


@pytest.fixture
def failing_commit(execute_sql):
    execute_sql("ALTER TABLE tags ADD CONSTRAINT at_commit UNIQUE (label) INITIALLY DEFERRED")
    yield
    execute_sql("ALTER TABLE tags DROP CONSTRAINT at_commit")


@pytest.mark.usefixtures("failing_commit")
def test_push_whose_commit_fails_is_not_acknowledged(coach, settings):
    with TestClient(create_app(settings), raise_server_exceptions=False) as client:
        items = [build_upsert("rep"), build_upsert("tag"), build_upsert("tag")]
        response = CoachClient(client, coach.email).send_push(items)

    assert get_error(response) == (500, "internal_error")
    assert coach.pull_changes() == []


@pytest.mark.usefixtures("failing_commit")
def test_push_is_atomic_on_a_connection_that_a_pull_used(coach, settings):
    with TestClient(create_app(settings), raise_server_exceptions=False) as client:
        tablet = CoachClient(client, coach.email)
        tablet.pull_changes()
        tablet.send_push([build_upsert("rep"), build_upsert("tag"), build_upsert("tag")])

    assert coach.pull_changes() == []
