import time

import jwt
import pytest

from tests.support.clients import get_error
from tests.support.factories import create_id

DAY_SECONDS = 86_400


def read_claims(token):
    return jwt.decode(token, options={"verify_signature": False})


def replace_claims(coach, settings, overrides):
    """Sign the coach's token again with `overrides`, in which None removes a claim."""
    claims = read_claims(coach.token) | overrides
    payload = {name: value for name, value in claims.items() if value is not None}
    coach.token = jwt.encode(payload, settings.jwt_secret.get_secret_value())


def assert_token_refused(coach):
    assert get_error(coach.send_request("POST", "/auth/refresh")) == (401, "invalid_token")


@pytest.mark.parametrize(
    "route",
    [
        "POST /auth/refresh",
        "GET /subscription",
        "POST /sync/push",
        "GET /sync/pull",
        "DELETE /account/data",
    ],
)
def test_route_requires_a_token(client, route):
    assert get_error(client.request(*route.split())) == (401, "invalid_token")


def test_refresh_extends_a_token_to_60_days(coach, settings):
    replace_claims(coach, settings, {"exp": time.time() + DAY_SECONDS})

    claims = read_claims(coach.send_request("POST", "/auth/refresh").json()["token"])

    assert claims["sub"] == coach.id
    assert round((claims["exp"] - time.time()) / DAY_SECONDS) == 60


@pytest.mark.parametrize(
    "overrides",
    [{"exp": 1}, {"exp": None}, {"aud": "other"}, {"aud": None}, {"ver": None}, {"sub": "1"}],
    ids=str,
)
def test_token_with_invalid_claims_is_refused(coach, settings, overrides):
    replace_claims(coach, settings, overrides)

    assert_token_refused(coach)


def test_token_of_an_unknown_coach_is_refused(coach, settings):
    replace_claims(coach, settings, {"sub": create_id()})

    assert_token_refused(coach)


def test_token_signed_with_another_secret_is_refused(coach):
    coach.token = jwt.encode(read_claims(coach.token), "x" * 32)

    assert_token_refused(coach)


def test_unsigned_token_is_refused(coach):
    coach.token = jwt.encode(read_claims(coach.token), None, "none")

    assert_token_refused(coach)
