"""Periodic jobs. Every worker schedules them, and an advisory lock lets one run each."""

import logging
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from datetime import UTC, datetime

from apscheduler.schedulers.background import BackgroundScheduler

from towline_server.account.service import finish_pending_purges
from towline_server.auth.service import delete_expired_rows
from towline_server.database import (
    DATABASE_UNAVAILABLE_ERRORS,
    SessionFactory,
    try_advisory_lock,
)

logger = logging.getLogger(__name__)

Job = Callable[[SessionFactory], None]

JOB_INTERVALS_SECONDS: dict[Job, int] = {finish_pending_purges: 30, delete_expired_rows: 600}


def run_job_exclusively(job: Job, session_factory: SessionFactory) -> None:
    """Run `job`, unless another worker is running it."""
    try:
        with session_factory.begin() as session:
            if try_advisory_lock(session, f"job:{job.__name__}"):
                job(session_factory)
    except DATABASE_UNAVAILABLE_ERRORS:
        logger.warning("Job %s is postponed: PostgreSQL is unavailable", job.__name__)


@contextmanager
def run_scheduler(session_factory: SessionFactory) -> Iterator[None]:
    scheduler = BackgroundScheduler(timezone=UTC)
    for job, interval_seconds in JOB_INTERVALS_SECONDS.items():
        scheduler.add_job(
            run_job_exclusively,
            "interval",
            args=[job, session_factory],
            seconds=interval_seconds,
            # The first run is immediate, to finish a purge that a restart interrupted.
            next_run_time=datetime.now(UTC),
            misfire_grace_time=None,
        )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown()
