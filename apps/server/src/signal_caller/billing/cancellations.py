"""Cancels the Google subscriptions of deleted users. Apple lets only the subscriber cancel."""

import logging
from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session, sessionmaker

from signal_caller.billing.errors import InvalidReceiptError, StoreUnavailableError
from signal_caller.billing.models import PendingCancellation
from signal_caller.billing.plans import load_open_subscriptions
from signal_caller.billing.verifier import ReceiptVerifiers, get_verifier

logger = logging.getLogger(__name__)


def queue_cancellations(session: Session, user_id: UUID) -> list[str]:
    """Return the queued purchase tokens. Call it in the transaction that deletes the user."""
    subscriptions = load_open_subscriptions(session, user_id)
    # `will_renew` is ignored, because the user may have turned renewal on since the last check.
    purchase_tokens = [item.receipt for item in subscriptions if item.store == "google"]
    for purchase_token in purchase_tokens:
        session.merge(PendingCancellation(purchase_token=purchase_token))
    return purchase_tokens


def send_cancellations(
    session_factory: sessionmaker[Session],
    verifiers: ReceiptVerifiers,
    purchase_tokens: Iterable[str],
) -> None:
    """A token stays in the queue until Google confirms that it will not renew."""
    for purchase_token in purchase_tokens:
        try:
            get_verifier(verifiers, "google").cancel_subscription(purchase_token)
        except (StoreUnavailableError, InvalidReceiptError) as error:
            logger.warning("Subscription cancellation postponed: %s", error.message)
            continue
        with session_factory.begin() as session:
            session.execute(delete(PendingCancellation).filter_by(purchase_token=purchase_token))


def retry_cancellations(
    session_factory: sessionmaker[Session], verifiers: ReceiptVerifiers
) -> None:
    """The scheduled job."""
    with session_factory() as session:
        purchase_tokens = session.scalars(select(PendingCancellation.purchase_token)).all()
    send_cancellations(session_factory, verifiers, purchase_tokens)
