from sqlalchemy import update
from sqlalchemy.orm import Session

from towline_server.models import Coach


def update_subscription(session: Session, email: str, *, is_active: bool) -> Coach | None:
    """Return the updated coach, or None if no coach has `email`."""
    return session.scalar(
        update(Coach)
        .where(Coach.email == email)
        .values(subscription_active=is_active)
        .returning(Coach)
    )
