"""The production command with two workers, and the test client's app as a third."""

import json
from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack

import httpx2
import pytest
from websockets.sync.client import connect

from processes import HOST, run_server_process
from tests.support.clients import CoachClient, get_error, log_in
from tests.support.factories import build_upsert
from tests.support.waiting import TIMEOUT_SECONDS


@pytest.fixture(scope="module")
def remote_client(settings):
    with (
        run_server_process(settings, worker_count=2) as port,
        httpx2.Client(
            base_url=f"http://{HOST}:{port}", timeout=TIMEOUT_SECONDS, trust_env=False
        ) as client,
    ):
        yield client


def test_push_notifies_the_websockets_of_other_workers(coach, remote_client):
    url = str(remote_client.base_url.copy_with(scheme="ws", path="/sync/events"))
    with ExitStack() as stack:
        websockets = [stack.enter_context(connect(url, proxy=None)) for _ in range(6)]
        for websocket in websockets:
            websocket.send(json.dumps({"token": coach.token}))
            websocket.recv(TIMEOUT_SECONDS)

        coach.push_items(build_upsert("rep"))

        messages = [json.loads(websocket.recv(TIMEOUT_SECONDS)) for websocket in websockets]
    assert messages == [{"cursor": 1}] * 6


def test_workers_share_rate_limits(coach, remote_client):
    for _ in range(10):
        log_in(coach.client, password="incorrect")

    assert get_error(log_in(remote_client)) == (429, "rate_limited")


def test_pulls_during_concurrent_pushes_return_every_record_once(coach, remote_client):
    remote_coach = CoachClient(remote_client, coach.email)
    batches = [[build_upsert("athlete"), build_upsert("rep")] for _ in range(200)]
    pulled_ids, cursor = [], 0

    with ThreadPoolExecutor(8) as executor:
        pushes = [executor.submit(remote_coach.push_items, *batch) for batch in batches]
        while not all(push.done() for push in pushes):
            page = remote_coach.pull_page(cursor)
            pulled_ids += [change["entityId"] for change in page["changes"]]
            cursor = page["cursor"]
    pulled_ids += [change["entityId"] for change in remote_coach.pull_changes(cursor)]

    assert sorted(pulled_ids) == sorted(item["entityId"] for batch in batches for item in batch)
