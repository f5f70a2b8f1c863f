"""Turns a receipt from the app into a plan. No database session stays open during a store call."""

from contextlib import suppress
from dataclasses import replace
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy.orm import Session, sessionmaker

from signal_caller.account.users import load_user
from signal_caller.billing.errors import (
    PurchasePendingError,
    ReceiptInUseError,
    StoreUnavailableError,
    SubscriptionInactiveError,
)
from signal_caller.billing.plans import lock_billing
from signal_caller.billing.subscriptions import find_owner_id, save_subscription
from signal_caller.billing.verifier import (
    ELITE_STATUSES,
    ReceiptVerifier,
    ReceiptVerifiers,
    Store,
    StoreSubscription,
    get_verifier,
)

# How long a store may report a renewing subscription with its previous expiry date.
RENEWAL_LEEWAY = timedelta(hours=1)


def redeem_receipt(
    session_factory: sessionmaker[Session],
    verifiers: ReceiptVerifiers,
    user_id: UUID,
    store: Store,
    receipt: str,
) -> None:
    """Record the receipt's subscription for the user. Raises unless it grants Elite."""
    verifier = get_verifier(verifiers, store)
    fetched_at = datetime.now(UTC)
    state = fetch_current_state(verifier, receipt)
    with session_factory.begin() as session:
        lock_billing(session)
        user = load_user(session, user_id)
        if find_owner_id(session, store, state) not in (None, user.id):
            raise ReceiptInUseError("receipt: the subscription belongs to another account")
        # An inactive subscription is saved too, so that the scheduled job sees it become active.
        status = save_subscription(session, store, state, user.id, fetched_at).status

    if status == "pending":
        raise PurchasePendingError("receipt: the store has not received the payment yet")
    if status not in ELITE_STATUSES:
        raise SubscriptionInactiveError(f"receipt: the subscription's status is {status}")
    acknowledge_if_needed(verifier, state)


def fetch_current_state(verifier: ReceiptVerifier, receipt: str) -> StoreSubscription:
    """Fetch a subscription, which has ended past its expiry date whatever its status says."""
    state = verifier.fetch_subscription(receipt)
    now = datetime.now(UTC)
    if not state.grants_elite or (state.expires_at and now < state.expires_at):
        return state
    if state.will_renew and state.expires_at and now < state.expires_at + RENEWAL_LEEWAY:
        raise StoreUnavailableError("The store has not settled the renewal yet.")
    return replace(state, status="ended")


def acknowledge_if_needed(verifier: ReceiptVerifier, state: StoreSubscription) -> None:
    """Google refunds a purchase that is not acknowledged in 3 days. The next check retries."""
    if state.grants_elite and state.needs_acknowledgement:
        with suppress(StoreUnavailableError):
            verifier.acknowledge_purchase(state.receipt)
