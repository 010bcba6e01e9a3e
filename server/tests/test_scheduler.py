import pytest

from tests.support.clients import request_reset
from towline_server.auth.service import delete_expired_rows
from towline_server.database import acquire_advisory_lock
from towline_server.scheduler import run_job_exclusively


@pytest.fixture
def expired_code(coach, execute_sql):
    request_reset(coach.client)
    for table_name in ("reset_codes", "rate_limit_counters"):
        execute_sql(f"UPDATE {table_name} SET expires_at = now() - interval '1 minute'")


@pytest.mark.usefixtures("expired_code")
@pytest.mark.parametrize("table_name", ["reset_codes", "rate_limit_counters"])
def test_cleanup_deletes_expired_rows(session_factory, execute_sql, table_name):
    run_job_exclusively(delete_expired_rows, session_factory)

    assert execute_sql(f"SELECT count(*) FROM {table_name}") == [0]


def test_cleanup_keeps_current_rows(coach, session_factory, execute_sql):
    request_reset(coach.client)

    run_job_exclusively(delete_expired_rows, session_factory)

    assert execute_sql("SELECT count(*) FROM reset_codes") == [1]
    assert execute_sql("SELECT count(*) FROM rate_limit_counters") == [2]


@pytest.mark.usefixtures("expired_code")
def test_job_is_skipped_while_another_worker_holds_its_lock(session_factory, execute_sql):
    with session_factory.begin() as session:
        acquire_advisory_lock(session, "job:delete_expired_rows")
        run_job_exclusively(delete_expired_rows, session_factory)

    assert execute_sql("SELECT count(*) FROM reset_codes") == [1]


def test_job_is_postponed_while_postgresql_is_down(session_factory, simulate_outage, caplog):
    with simulate_outage():
        run_job_exclusively(delete_expired_rows, session_factory)

    assert "delete_expired_rows is postponed" in caplog.text
