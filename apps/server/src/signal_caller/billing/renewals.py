"""Keeps plans current by asking the stores about renewals, refunds and lapses."""

import logging
from dataclasses import replace
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session, sessionmaker

from signal_caller.account.models import User
from signal_caller.account.users import load_user
from signal_caller.billing.errors import InvalidReceiptError, StoreUnavailableError
from signal_caller.billing.models import Subscription
from signal_caller.billing.plans import load_open_subscriptions, lock_billing, update_plan
from signal_caller.billing.receipts import acknowledge_if_needed, fetch_current_state
from signal_caller.billing.subscriptions import RETRY_INTERVAL, find_owner_id, save_subscription
from signal_caller.billing.verifier import (
    STORES,
    ReceiptVerifier,
    ReceiptVerifiers,
    StoreSubscription,
    get_verifier,
)

logger = logging.getLogger(__name__)

# After this many consecutive failures, the job skips the store until its next run.
MAX_CONSECUTIVE_FAILURES = 10


def check_due_subscriptions(
    session_factory: sessionmaker[Session], verifiers: ReceiptVerifiers
) -> None:
    """The scheduled job. One store's outage does not stop the other store's checks."""
    is_due = Subscription.next_check_at <= datetime.now(UTC)
    for store in STORES:
        failure_count = 0
        while failure_count < MAX_CONSECUTIVE_FAILURES and (
            subscription := _claim_check(session_factory, is_due, Subscription.store == store)
        ):
            is_checked = _check_subscription(session_factory, verifiers, subscription)
            failure_count = 0 if is_checked else failure_count + 1


def check_plan_expiry(
    session_factory: sessionmaker[Session], verifiers: ReceiptVerifiers, user: User
) -> User:
    """Return `user` with a current plan. Does nothing before `plan_renews_at`.

    During an outage the plan stays, and one request per `RETRY_INTERVAL` waits for the store.
    """
    now = datetime.now(UTC)
    if user.plan_renews_at is None or now < user.plan_renews_at:
        return user
    is_due = Subscription.next_check_at <= now
    while subscription := _claim_check(session_factory, is_due, Subscription.user_id == user.id):
        _check_subscription(session_factory, verifiers, subscription)
    with session_factory.begin() as session:
        # An Elite plan that was granted without a subscription has no store to ask.
        if not load_open_subscriptions(session, user.id):
            lock_billing(session)
            update_plan(session, user.id)
        return load_user(session, user.id)


def check_user_subscriptions(
    session_factory: sessionmaker[Session], verifiers: ReceiptVerifiers, user_id: UUID
) -> None:
    """Check the user's open subscriptions now, whether or not they are due."""
    with session_factory() as session:
        subscriptions = load_open_subscriptions(session, user_id)
    for subscription in subscriptions:
        _check_subscription(session_factory, verifiers, subscription)


def _claim_check(
    session_factory: sessionmaker[Session], *conditions: ColumnElement[bool]
) -> Subscription | None:
    """Postpone one subscription's check, so that no other process makes it at the same time."""
    statement = (
        select(Subscription)
        .where(*conditions)
        .order_by(Subscription.next_check_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    with session_factory(expire_on_commit=False) as session:
        subscription = session.scalar(statement)
        if subscription:
            subscription.next_check_at = datetime.now(UTC) + RETRY_INTERVAL
        session.commit()
        return subscription


def _check_subscription(
    session_factory: sessionmaker[Session], verifiers: ReceiptVerifiers, subscription: Subscription
) -> bool:
    """Return whether the store gave a usable answer. Nothing changes without one."""
    fetched_at = datetime.now(UTC)
    try:
        verifier = get_verifier(verifiers, subscription.store)
        state = _fetch_known_subscription(verifier, subscription)
    except (StoreUnavailableError, InvalidReceiptError) as error:
        logger.warning("Subscription check postponed: %s", error.message)
        return False
    with session_factory.begin() as session:
        lock_billing(session)
        owner_id = find_owner_id(session, subscription.store, state)
        if owner_id is None:  # The user was deleted during the request to the store.
            return True
        save_subscription(session, subscription.store, state, owner_id, fetched_at)
    acknowledge_if_needed(verifier, state)
    return True


def _fetch_known_subscription(
    verifier: ReceiptVerifier, subscription: Subscription
) -> StoreSubscription:
    try:
        state = fetch_current_state(verifier, subscription.receipt)
    except InvalidReceiptError:
        # A wrong bundle id or package name rejects every receipt, and must not cut a paid period.
        if subscription.expires_at and datetime.now(UTC) < subscription.expires_at:
            raise
        return StoreSubscription(subscription.receipt, "ended", subscription.expires_at)
    if state.receipt != subscription.receipt:
        # Apple answers for the customer, whose current subscription can have a new id.
        return replace(state, replaced_receipt=subscription.receipt)
    return state
