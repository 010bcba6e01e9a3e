"""Tells every worker about a coach's commits, through PostgreSQL's LISTEN and NOTIFY."""

import asyncio
import logging
from collections.abc import AsyncIterator, Iterable, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from uuid import UUID

import psycopg
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from towline_server.database import get_conninfo

logger = logging.getLogger(__name__)

CHANNEL = "coach_changed"
RECONNECT_DELAY_SECONDS = 1


def notify_change(session: Session, coach_id: UUID) -> None:
    """Queue a notification, which PostgreSQL delivers only if the transaction commits."""
    session.execute(select(func.pg_notify(CHANNEL, str(coach_id))))


class ChangeListener:
    """Shares one LISTEN connection between all WebSockets of a worker."""

    def __init__(self, database_url: str) -> None:
        self._conninfo = get_conninfo(database_url)
        self._events_by_coach_id: dict[str, set[asyncio.Event]] = {}

    @contextmanager
    def subscribe_to_coach(self, coach_id: UUID) -> Iterator[asyncio.Event]:
        """Yield an event that is set whenever the coach's row may have changed."""
        event = asyncio.Event()
        events = self._events_by_coach_id.setdefault(str(coach_id), set())
        events.add(event)
        try:
            yield event
        finally:
            events.remove(event)
            if not events:
                del self._events_by_coach_id[str(coach_id)]

    @asynccontextmanager
    async def run_in_background(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self._maintain_connection())
        try:
            yield
        finally:
            task.cancel()
            with suppress(asyncio.CancelledError):
                await task

    async def _maintain_connection(self) -> None:
        while True:
            try:
                await self._receive_notifications()
            except psycopg.Error as error:
                logger.warning("The LISTEN connection failed and will be retried: %s", error)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _receive_notifications(self) -> None:
        connection = await psycopg.AsyncConnection.connect(self._conninfo, autocommit=True)
        async with connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            # Notifications sent while there was no connection are lost.
            self._set_events(self._events_by_coach_id)
            async for notification in connection.notifies():
                self._set_events([notification.payload])

    def _set_events(self, coach_ids: Iterable[str]) -> None:
        for coach_id in coach_ids:
            for event in self._events_by_coach_id.get(coach_id, ()):
                event.set()
