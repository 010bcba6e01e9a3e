import pytest

from tests.support.clients import get_error, log_in
from tests.support.factories import build_upsert


@pytest.mark.parametrize("method", ["GET", "HEAD"])
def test_health_answers_200_when_postgresql_answers(client, method):
    assert client.request(method, "/health").status_code == 200


def test_routes_answer_503_while_postgresql_is_down(client, coach, simulate_outage):
    with simulate_outage():
        responses = [
            client.get("/health"),
            log_in(client),
            coach.send_push([build_upsert("rep")]),
            coach.send_request("GET", "/sync/pull"),
            coach.send_request("GET", "/subscription"),
            coach.delete_data(),
        ]

    assert {get_error(response) for response in responses} == {(503, "database_unavailable")}


def test_first_requests_after_an_outage_succeed(coach, simulate_outage):
    rep = build_upsert("rep")
    coach.pull_changes()
    with simulate_outage():
        pass

    assert coach.push_items(rep) == ["applied"]
    assert coach.pull_changes() == [rep]
