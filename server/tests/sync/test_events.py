from contextlib import contextmanager

import pytest
from fastapi import WebSocketDisconnect

from tests.support.clients import confirm_reset, request_reset
from tests.support.factories import build_upsert
from towline_server.sync import events


@contextmanager
def open_events(coach):
    """Yield an authenticated WebSocket whose initial cursor has been received."""
    with coach.client.websocket_connect("/sync/events") as websocket:
        websocket.send_json({"token": coach.token})
        websocket.receive_json()
        yield websocket


def receive_close_code(websocket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        websocket.receive_json()
    return disconnect.value.code


def test_current_cursor_follows_authentication(client, coach):
    coach.push_items(build_upsert("rep"), build_upsert("rep"))

    with client.websocket_connect("/sync/events") as websocket:
        websocket.send_json({"token": coach.token})

        assert websocket.receive_json() == {"cursor": 2}


def test_each_commit_reaches_every_tablet_of_the_coach(coach):
    with open_events(coach) as first, open_events(coach) as second:
        for cursor in (1, 2):
            coach.push_items(build_upsert("rep"))

            assert first.receive_json() == second.receive_json() == {"cursor": cursor}


def test_commit_of_another_coach_sends_no_message(coach, other_coach):
    with open_events(coach) as websocket:
        other_coach.push_items(build_upsert("rep"), build_upsert("rep"))
        coach.push_items(build_upsert("rep"))

        assert websocket.receive_json() == {"cursor": 1}


def test_deletion_request_advances_the_cursor(coach):
    with open_events(coach) as websocket:
        coach.delete_data()

        assert websocket.receive_json()["cursor"] > 0


@pytest.mark.parametrize("message", ['{"token": "invalid"}', "{}", "not JSON", '{"token": "é"}'])
def test_invalid_first_message_closes_the_socket(client, message):
    with client.websocket_connect("/sync/events") as websocket:
        websocket.send_text(message)

        assert receive_close_code(websocket) == 1008


def test_binary_first_message_closes_the_socket(client):
    with client.websocket_connect("/sync/events") as websocket:
        websocket.send_bytes(b"\xff")

        assert receive_close_code(websocket) == 1008


def test_token_in_the_url_does_not_authenticate(client, coach, monkeypatch):
    monkeypatch.setattr(events, "AUTHENTICATION_TIMEOUT_SECONDS", 0)

    with client.websocket_connect(f"/sync/events?token={coach.token}") as websocket:
        assert receive_close_code(websocket) == 1008


def test_password_reset_closes_open_sockets(client, coach, mailer):
    with open_events(coach) as websocket:
        request_reset(client)
        confirm_reset(client, mailer.get_last_code())

        assert receive_close_code(websocket) == 1008


def test_socket_opened_during_an_outage_is_told_to_retry(client, coach, simulate_outage):
    with simulate_outage(), client.websocket_connect("/sync/events") as websocket:
        websocket.send_json({"token": coach.token})

        assert receive_close_code(websocket) == 1013


def test_commit_before_the_listener_reconnects_is_delivered(coach, simulate_outage):
    with open_events(coach) as websocket:
        coach.push_items(build_upsert("rep"))
        websocket.receive_json()
        with simulate_outage():
            pass

        coach.push_items(build_upsert("rep"))

        assert websocket.receive_json() == {"cursor": 2}
