import pytest
from fastapi.testclient import TestClient

from tests.support.clients import get_error, log_in
from tests.support.factories import ENTITIES, build_deletion, build_upsert
from tests.support.waiting import wait_until
from towline_server.account.service import purge_coach_data
from towline_server.main import create_app
from towline_server.models import Base


@pytest.fixture
def interrupted_purge(coach, monkeypatch):
    """A deletion request whose background task never ran, as after a crash."""
    monkeypatch.setattr("towline_server.account.router.purge_coach_data", lambda *_: None)
    coach.push_items(build_upsert("rep"))
    coach.delete_data()


def test_deletion_leaves_only_the_account(coach, execute_sql):
    coach.push_items(*map(build_upsert, ENTITIES), build_deletion(build_upsert("rep")))

    assert coach.delete_data().status_code == 202

    tables = [name for name in Base.metadata.tables if execute_sql(f"SELECT 1 FROM {name}")]
    assert tables == ["coaches"]


def test_deletion_keeps_the_data_of_other_coaches(coach, other_coach):
    rep = build_upsert("rep")
    other_coach.push_items(rep)

    coach.delete_data()

    assert other_coach.pull_changes() == [rep]


def test_login_and_pull_report_the_new_epoch(client, coach):
    coach.delete_data()

    assert log_in(client).json()["coach"]["dataEpoch"] == 1
    assert coach.pull_page()["dataEpoch"] == 1


@pytest.mark.parametrize("data_epoch", [0, 2])
def test_push_with_another_epoch_answers_409(coach, data_epoch):
    coach.delete_data()

    response = coach.send_push([build_upsert("rep")], data_epoch)

    assert get_error(response) == (409, "stale_data_epoch")
    assert coach.pull_changes() == []


def test_records_can_be_backed_up_again_in_the_new_epoch(coach):
    rep = build_upsert("rep")
    coach.push_items(rep)
    previous_cursor = coach.get_cursor()
    coach.delete_data()

    coach.send_push([rep], data_epoch=1)

    assert coach.pull_changes(previous_cursor) == [rep]


@pytest.mark.usefixtures("interrupted_purge")
def test_sync_answers_503_while_the_purge_is_pending(coach):
    assert get_error(coach.send_push([], data_epoch=1)) == (503, "purge_pending")
    assert get_error(coach.send_request("GET", "/sync/pull")) == (503, "purge_pending")


@pytest.mark.usefixtures("interrupted_purge")
def test_restart_finishes_an_interrupted_purge(coach, settings):
    with TestClient(create_app(settings)):
        wait_until(lambda: coach.send_request("GET", "/sync/pull").is_success)

    assert coach.pull_changes() == []


def test_repeated_purge_keeps_records_of_the_new_epoch(coach, session_factory):
    rep = build_upsert("rep")
    coach.delete_data()
    coach.send_push([rep], data_epoch=1)

    purge_coach_data(session_factory, coach.id)

    assert coach.pull_changes() == [rep]
