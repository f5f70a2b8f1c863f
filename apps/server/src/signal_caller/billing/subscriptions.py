"""Records what a store reports: the subscription's state, its owner and its next check."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.orm import Session

from signal_caller.account.models import User
from signal_caller.billing.models import Subscription
from signal_caller.billing.plans import update_plan
from signal_caller.billing.verifier import Store, StoreSubscription

# Bounds how long a refund or a cancellation goes unnoticed.
CHECK_INTERVAL = timedelta(hours=6)
RETRY_INTERVAL = timedelta(minutes=5)
# A user can resubscribe in the store without opening the app, and Apple then keeps the receipt.
CHECK_PERIOD_AFTER_EXPIRY = timedelta(days=60)


def find_owner_id(session: Session, store: Store, state: StoreSubscription) -> UUID | None:
    """Return the purchaser if that user exists, else the user who holds the subscription."""
    if state.purchaser_id and session.get(User, state.purchaser_id):
        return state.purchaser_id
    for receipt in filter(None, (state.receipt, state.replaced_receipt)):
        if subscription := session.get(Subscription, (store, receipt)):
            return subscription.user_id
    return None


def save_subscription(
    session: Session, store: Store, state: StoreSubscription, owner_id: UUID, fetched_at: datetime
) -> Subscription:
    """Save `state` and update every affected plan. The caller holds `lock_billing` and commits."""
    subscription = session.get(Subscription, (store, state.receipt))
    if subscription is None:
        subscription = Subscription(store=store, receipt=state.receipt, user_id=owner_id)
    elif _is_permanently_replaced(subscription) or subscription.fetched_at > fetched_at:
        return subscription

    previous_owner_id = subscription.user_id
    subscription.user_id = owner_id
    subscription.status = state.status
    subscription.expires_at = state.expires_at
    subscription.will_renew = state.will_renew
    subscription.fetched_at = fetched_at
    subscription.next_check_at = _get_next_check_time(state, fetched_at)
    session.add(subscription)

    if state.replaced_receipt:
        _mark_as_replaced(session, store, state.replaced_receipt)
    for user_id in {owner_id, previous_owner_id}:
        update_plan(session, user_id)
    return subscription


def _is_permanently_replaced(subscription: Subscription) -> bool:
    """Google can report a replaced token as active. An Apple id can really become current again."""
    return subscription.status == "replaced" and subscription.store == "google"


def _mark_as_replaced(session: Session, store: Store, receipt: str) -> None:
    if subscription := session.get(Subscription, (store, receipt)):
        subscription.status = "replaced"
        subscription.next_check_at = None
        update_plan(session, subscription.user_id)


def _get_next_check_time(state: StoreSubscription, now: datetime) -> datetime | None:
    if state.grants_elite and state.expires_at:
        # The early check confirms the acknowledgement, or repeats it.
        interval = RETRY_INTERVAL if state.needs_acknowledgement else CHECK_INTERVAL
        return min(now + interval, state.expires_at)
    is_recent = state.expires_at is not None and now < state.expires_at + CHECK_PERIOD_AFTER_EXPIRY
    return now + CHECK_INTERVAL if state.status != "ended" or is_recent else None
