from tests.support.clients import get_error
from tests.support.factories import build_upsert, create_samples
from towline_server.middleware import MAX_BODY_BYTES


def test_push_over_8_mb_is_refused_and_stores_nothing(coach):
    reps = [build_upsert("rep", samples=create_samples(200_000)) for _ in range(4)]

    assert get_error(coach.send_push(reps)) == (413, "request_too_large")
    assert coach.pull_changes() == []


def test_chunked_body_over_8_mb_is_refused(client):
    response = client.post("/auth/login", content=iter([b" " * MAX_BODY_BYTES, b" "]))

    assert get_error(response) == (413, "request_too_large")


def test_responses_forbid_caching(coach):
    assert coach.send_request("GET", "/sync/pull").headers["Cache-Control"] == "no-store"
