"""After a downgrade, saved items are kept for a fixed period."""

from datetime import UTC, datetime, timedelta

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from signal_caller.account.models import User
from signal_caller.saved.models import SavedItem

RETENTION_PERIOD = timedelta(days=90)


def get_deletion_time(user: User) -> datetime | None:
    if user.plan == "elite" or user.downgraded_at is None:
        return None
    return user.downgraded_at.astimezone(UTC) + RETENTION_PERIOD


def delete_expired_items(session: Session) -> None:
    """Delete the items of users whose retention period has ended, and commit."""
    expired_user_ids = select(User.id).where(
        User.plan == "free", User.downgraded_at <= datetime.now(UTC) - RETENTION_PERIOD
    )
    session.execute(delete(SavedItem).where(SavedItem.user_id.in_(expired_user_ids)))
    session.commit()
