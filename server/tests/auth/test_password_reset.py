import pytest

from tests.support.clients import EMAIL, confirm_reset, get_error, log_in, request_reset

INVALID_CODE = (400, "invalid_reset_code")


@pytest.fixture
def code(coach, mailer):
    request_reset(coach.client)
    return mailer.get_last_code()


def test_mailed_code_replaces_the_password(client, code):
    assert confirm_reset(client, code, password="new password").status_code == 204

    assert log_in(client, password="new password").status_code == 200
    assert log_in(client).status_code == 401


def test_unknown_email_gets_the_same_response_and_no_mail(client, coach, mailer):
    known = request_reset(client, coach.email)
    unknown = request_reset(client, "unknown@club.example")

    assert (unknown.status_code, unknown.headers, unknown.text) == (202, known.headers, known.text)
    assert [mail.recipient for mail in mailer.mails] == [EMAIL]


def test_reset_revokes_earlier_tokens(client, coach, code):
    confirm_reset(client, code)

    assert get_error(coach.send_request("GET", "/sync/pull")) == (401, "invalid_token")


def test_token_issued_after_a_reset_is_valid(client, coach, code):
    confirm_reset(client, code, password="new password")
    coach.token = log_in(client, password="new password").json()["token"]

    assert coach.pull_changes() == []


def test_code_works_once(client, code):
    confirm_reset(client, code)

    assert get_error(confirm_reset(client, code)) == INVALID_CODE


def test_incorrect_code_keeps_the_password(client, code):
    assert get_error(confirm_reset(client, f"{code}0")) == INVALID_CODE
    assert log_in(client).status_code == 200


def test_expired_code_is_refused(client, code, execute_sql):
    execute_sql("UPDATE reset_codes SET expires_at = now() - interval '1 minute'")

    assert get_error(confirm_reset(client, code)) == INVALID_CODE


def test_new_code_replaces_the_previous_one(client, code, monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda limit: (int(code) + 1) % limit)
    request_reset(client)

    assert get_error(confirm_reset(client, code)) == INVALID_CODE


def test_code_of_another_coach_is_refused(client, code, other_coach):
    assert get_error(confirm_reset(client, code, email=other_coach.email)) == INVALID_CODE


def test_code_ignores_spaces(client, code):
    assert confirm_reset(client, f" {code[:3]} {code[3:]}\n").status_code == 204


def test_short_password_does_not_consume_the_code(client, code):
    assert get_error(confirm_reset(client, code, password="short")) == (422, "invalid_request")
    assert confirm_reset(client, code).status_code == 204


def test_password_matches_in_either_unicode_form(client, code):
    confirm_reset(client, code, password="caf\u00e9 au lait")

    assert log_in(client, password="cafe\u0301 au lait").status_code == 200
