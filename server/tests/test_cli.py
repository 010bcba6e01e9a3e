import pytest
from typer.testing import CliRunner

from tests.support.clients import EMAIL, PASSWORD, confirm_reset, find_code, log_in
from towline_server.cli import app

CREATE_COACH = f"create-coach --email {EMAIL} --password-stdin"


@pytest.fixture
def run_command(database_url):
    def invoke_cli(command, stdin=None, **variables):
        environment = {"DATABASE_URL": database_url, "JWT_SECRET": None, "SMTP_URL": None}
        return CliRunner().invoke(
            app, command, input=stdin, env=environment | variables, catch_exceptions=False
        )

    return invoke_cli


def assert_failure(result, expected_message):
    assert result.exit_code == 1
    assert expected_message in result.stderr


def test_migrate_is_repeatable(run_command, empty_database_url):
    commands = ["migrate", "migrate", "list-coaches"]

    results = [run_command(command, DATABASE_URL=empty_database_url) for command in commands]

    assert [result.exit_code for result in results] == [0, 0, 0]


def test_command_on_an_unmigrated_database_names_the_fix(run_command, empty_database_url):
    assert_failure(run_command("list-coaches", DATABASE_URL=empty_database_url), "migrate")


def test_serve_refuses_an_unmigrated_database(run_command, empty_database_url):
    result = run_command("serve", DATABASE_URL=empty_database_url, JWT_SECRET="x" * 32)

    assert_failure(result, "towline-server migrate")


def test_command_reports_an_unreachable_database(run_command, simulate_outage):
    with simulate_outage():
        assert_failure(run_command("migrate"), "cannot use the database")


@pytest.mark.parametrize("url", [None, "", "localhost", "mysql://localhost/towline"])
def test_command_requires_a_postgresql_url(run_command, url):
    assert_failure(run_command("migrate", DATABASE_URL=url), "DATABASE_URL")


@pytest.mark.parametrize("secret", [None, "short"])
def test_serve_requires_a_long_jwt_secret(run_command, secret):
    assert_failure(run_command("serve", JWT_SECRET=secret), "JWT_SECRET")


@pytest.mark.parametrize("template", ["{}", "{}\n", "{}\r\n", "\ufeff{}\r\n"])
def test_created_coach_can_sign_in(run_command, client, template):
    run_command(CREATE_COACH, template.format(PASSWORD))

    assert log_in(client).json()["coach"]["subscriptionActive"] is True


def test_create_coach_inactive_has_no_subscription(run_command, client):
    run_command(f"{CREATE_COACH} --inactive", PASSWORD)

    assert log_in(client).json()["coach"]["subscriptionActive"] is False


@pytest.mark.parametrize(("password", "message"), [("", "at least 8"), ("é" * 37, "72 bytes")])
def test_create_coach_refuses_an_invalid_password(run_command, password, message):
    assert_failure(run_command(CREATE_COACH, password), message)


def test_create_coach_refuses_an_existing_email_in_another_case(run_command, coach):
    result = run_command(f"create-coach --email {coach.email.upper()} --password-stdin", PASSWORD)

    assert_failure(result, "already exists")


def test_invited_coach_chooses_a_password_with_the_mailed_code(run_command, client, smtp_server):
    run_command(f"create-coach --email {EMAIL}", SMTP_URL=f"smtp://{smtp_server.address}")

    confirm_reset(client, find_code(smtp_server.messages[0].get_content()), password=PASSWORD)

    assert log_in(client).status_code == 200


def test_failed_invitation_leaves_no_account(run_command):
    assert_failure(run_command(f"create-coach --email {EMAIL}"), "SMTP_URL is not set")
    assert run_command("list-coaches").stdout == ""


def test_invitation_requires_an_address_in_mail_from(run_command):
    assert_failure(run_command(f"create-coach --email {EMAIL}", MAIL_FROM="Towline"), "MAIL_FROM")


def test_set_subscription_affects_an_existing_token(run_command, coach):
    run_command(f"set-subscription --email {coach.email} --inactive")

    assert coach.send_request("GET", "/subscription").json()["active"] is False


def test_set_subscription_reports_an_unknown_email(run_command):
    assert_failure(run_command(f"set-subscription --email {EMAIL} --active"), "no coach")


def test_list_coaches_prints_email_subscription_and_id(run_command, coach):
    assert run_command("list-coaches").stdout == f"{coach.email}\tactive\t{coach.id}\n"
