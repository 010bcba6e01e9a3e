import pytest

from tests.support.clients import EMAIL, PASSWORD, get_error, log_in


def test_login_returns_the_coach_record(client, coach):
    record = log_in(client).json()["coach"]

    assert record.pop("subscriptionCheckedAt").endswith("Z")
    assert record == {"id": coach.id, "email": EMAIL, "subscriptionActive": True, "dataEpoch": 0}


def test_email_ignores_case_and_surrounding_spaces(client, coach):
    assert log_in(client, f" {EMAIL.upper()} ").json()["coach"]["id"] == coach.id


def test_incorrect_password_answers_401(client, coach):
    assert get_error(log_in(client, coach.email, "incorrect")) == (401, "invalid_credentials")


def test_unknown_email_and_incorrect_password_get_the_same_response(client, coach):
    unknown = log_in(client, "unknown@club.example")
    incorrect = log_in(client, coach.email, "incorrect")

    assert (unknown.status_code, unknown.text) == (incorrect.status_code, incorrect.text)
    assert unknown.headers == incorrect.headers


def test_invited_coach_without_a_password_cannot_sign_in(client, coach, execute_sql):
    execute_sql("UPDATE coaches SET password_hash = NULL")

    assert get_error(log_in(client, coach.email)) == (401, "invalid_credentials")


def test_password_over_72_bytes_is_refused_with_the_limit(client):
    assert log_in(client, password="é" * 37).json() == {
        "code": "invalid_request",
        "detail": "body.password: expected at most 72 bytes in UTF-8",
    }


@pytest.mark.parametrize("email", ["", "coach", "a\x00@club.example", "a@club.example,b"])
def test_malformed_email_answers_422(client, email):
    assert get_error(log_in(client, email)) == (422, "invalid_request")


@pytest.mark.usefixtures("coach")
def test_password_is_stored_as_a_bcrypt_hash(execute_sql):
    [password_hash] = execute_sql("SELECT password_hash FROM coaches")

    assert password_hash.startswith("$2b$")
    assert PASSWORD not in password_hash
