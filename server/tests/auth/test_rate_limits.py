from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.clients import EMAIL, confirm_reset, get_error, log_in, request_reset

pytestmark = pytest.mark.usefixtures("coach")

EMAILS = [EMAIL, "unknown@club.example"]
ADVANCE_ONE_WINDOW = "UPDATE rate_limit_counters SET expires_at = expires_at - interval '15 min'"


def fail_logins(client, attempt_count, email=EMAIL):
    return [log_in(client, email, "incorrect").status_code for _ in range(attempt_count)]


def fail_confirmations(client, attempt_count):
    return [confirm_reset(client, "incorrect").status_code for _ in range(attempt_count)]


@pytest.mark.parametrize("email", EMAILS)
def test_eleventh_failed_login_is_limited(client, email):
    assert fail_logins(client, 11, email) == [401] * 10 + [429]


def test_limit_also_refuses_the_correct_password(client):
    fail_logins(client, 10)

    response = log_in(client)

    assert get_error(response) == (429, "rate_limited")
    assert 0 < int(response.headers["Retry-After"]) <= 900


def test_successful_logins_are_not_counted(client):
    assert {log_in(client).status_code for _ in range(15)} == {200}


def test_limit_does_not_affect_another_coach(client, other_coach):
    fail_logins(client, 11)

    assert log_in(client, other_coach.email).status_code == 200


def test_count_restarts_in_the_next_window(client, execute_sql):
    fail_logins(client, 10)
    execute_sql(ADVANCE_ONE_WINDOW)

    assert fail_logins(client, 11) == [401] * 10 + [429]


def test_concurrent_failures_do_not_exceed_the_limit(client):
    with ThreadPoolExecutor(20) as executor:
        statuses = list(executor.map(lambda _: fail_logins(client, 1)[0], range(20)))

    assert sorted(statuses) == [401] * 10 + [429] * 10


def test_one_address_is_limited_across_emails(client):
    statuses = [log_in(client, f"{index}@club.example").status_code for index in range(101)]

    assert statuses == [401] * 100 + [429]


def test_password_reset_lifts_the_login_limit(client, mailer):
    fail_logins(client, 10)
    request_reset(client)
    confirm_reset(client, mailer.get_last_code(), password="new password")

    assert log_in(client, password="new password").status_code == 200


@pytest.mark.parametrize("email", EMAILS)
def test_sixth_reset_request_is_limited(client, email):
    assert [request_reset(client, email).status_code for _ in range(6)] == [202] * 5 + [429]


def test_five_incorrect_codes_block_the_correct_one(client, mailer):
    request_reset(client)
    fail_confirmations(client, 5)

    assert get_error(confirm_reset(client, mailer.get_last_code())) == (429, "rate_limited")


def test_incorrect_codes_are_limited_to_15_a_day(client, execute_sql):
    statuses = []
    for _ in range(4):
        statuses += fail_confirmations(client, 5)
        execute_sql(ADVANCE_ONE_WINDOW)

    assert statuses == [400] * 15 + [429] * 5
