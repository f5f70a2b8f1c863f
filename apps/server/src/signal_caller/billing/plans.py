"""Derives a user's plan from the user's subscriptions."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from signal_caller.account.models import User
from signal_caller.billing.models import Subscription
from signal_caller.billing.verifier import ELITE_STATUSES


def load_open_subscriptions(session: Session, user_id: UUID) -> list[Subscription]:
    """Return the subscriptions that have not ended. The first one decides the plan."""
    statement = (
        select(Subscription)
        .where(Subscription.user_id == user_id, Subscription.status != "ended")
        .order_by(
            Subscription.status.in_(ELITE_STATUSES).desc(),
            Subscription.will_renew.desc(),
            Subscription.expires_at.desc(),
        )
    )
    return list(session.scalars(statement))


def lock_user(session: Session, user_id: UUID) -> User | None:
    """Serialize plan changes and deletion. The lock does not block inserts that refer to the user."""
    return session.get(User, user_id, with_for_update={"key_share": True}, populate_existing=True)


def update_plan(session: Session, user_id: UUID) -> None:
    """The only writer of `plan`, `plan_renews_at` and `downgraded_at`. The caller commits."""
    user = lock_user(session, user_id)
    if user is None:
        return
    subscriptions = load_open_subscriptions(session, user_id)
    if subscriptions and subscriptions[0].grants_elite:
        user.plan = "elite"
        user.plan_renews_at = subscriptions[0].expires_at
        user.downgraded_at = None
    elif user.plan == "elite":
        user.plan = "free"
        user.plan_renews_at = None
        user.downgraded_at = datetime.now(UTC)
