"""Creation of accounts and deletion of their data."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from towline_server.account.schemas import NewCoach
from towline_server.auth.hashing import hash_secret
from towline_server.database import SessionFactory, acquire_advisory_lock
from towline_server.models import Coach
from towline_server.sync.notifications import notify_change
from towline_server.sync.tables import RECORD_TABLES, TOMBSTONES


def insert_coach(session: Session, new_coach: NewCoach) -> Coach | None:
    """Return the inserted coach, or None if the email address already has an account."""
    return session.scalar(
        insert(Coach)
        .values(
            email=new_coach.email,
            password_hash=hash_secret(new_coach.password) if new_coach.password else None,
            subscription_active=new_coach.subscription_active,
        )
        .on_conflict_do_nothing(index_elements=[Coach.email])
        .returning(Coach)
    )


def request_purge(session: Session, coach_id: UUID) -> None:
    """Start a new data epoch and suspend sync."""
    coach = session.get_one(Coach, coach_id, with_for_update=True)
    coach.data_epoch += 1
    set_purge_pending(session, coach, is_pending=True)


def set_purge_pending(session: Session, coach: Coach, *, is_pending: bool) -> None:
    coach.purge_pending = is_pending
    # A new cursor makes the coach's other tablets pull, which tells them the new epoch.
    coach.revision += 1
    notify_change(session, coach.id)


def purge_coach_data(session_factory: SessionFactory, coach_id: UUID) -> None:
    """Delete the coach's records and resume sync in one transaction, if a purge is pending."""
    with session_factory.begin() as session:
        # A second, concurrent purge would delete what was pushed after the first one ended. The
        # lock is not the coach's row, so that a push is answered with 503 instead of waiting.
        acquire_advisory_lock(session, f"purge:{coach_id}")
        if not session.scalar(select(Coach.purge_pending).where(Coach.id == coach_id)):
            return
        for table in (*RECORD_TABLES.values(), TOMBSTONES):
            session.execute(delete(table).where(table.c.coach_id == coach_id))
        coach = session.get_one(Coach, coach_id, with_for_update=True)
        set_purge_pending(session, coach, is_pending=False)


def finish_pending_purges(session_factory: SessionFactory) -> None:
    with session_factory.begin() as session:
        coach_ids = session.scalars(select(Coach.id).where(Coach.purge_pending)).all()
    for coach_id in coach_ids:
        purge_coach_data(session_factory, coach_id)
