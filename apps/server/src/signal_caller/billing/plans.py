"""Derives a user's plan from the user's subscriptions."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from signal_caller.account.models import User
from signal_caller.billing.models import Subscription
from signal_caller.billing.verifier import ELITE_STATUSES


def load_open_subscriptions(session: Session, user_id: UUID) -> list[Subscription]:
    """Return the subscriptions that have not ended. The first one decides the plan."""
    statement = (
        select(Subscription)
        .where(Subscription.user_id == user_id, Subscription.status.not_in(("ended", "replaced")))
        .order_by(
            Subscription.status.in_(ELITE_STATUSES).desc(),
            Subscription.will_renew.desc(),
            Subscription.expires_at.desc(),
        )
    )
    return list(session.scalars(statement))


def lock_billing(session: Session) -> None:
    """Serialize changes of ownership, plans and user deletion until the transaction ends.

    One change can involve several users and subscriptions. A single lock cannot deadlock, and
    is held only for a few statements, never during a request to a store.
    """
    session.execute(select(func.pg_advisory_xact_lock(func.hashtext("billing"))))


def update_plan(session: Session, user_id: UUID) -> None:
    """The only writer of a user's plan. The caller holds `lock_billing` and commits."""
    user = session.get(User, user_id)
    if user is None:
        return
    subscriptions = load_open_subscriptions(session, user_id)
    if subscriptions and subscriptions[0].status in ELITE_STATUSES:
        user.plan = "elite"
        user.plan_renews_at = subscriptions[0].expires_at
        user.downgraded_at = None
    elif user.plan == "elite":
        user.plan = "free"
        user.plan_renews_at = None
        user.downgraded_at = datetime.now(UTC)
