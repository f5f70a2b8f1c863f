"""Accepts the receipts that the app's `dev/fakeBilling.ts` issues."""

import re
from datetime import UTC, datetime, timedelta
from uuid import UUID

from signal_caller.billing.errors import InvalidReceiptError
from signal_caller.billing.verifier import ReceiptVerifiers, StoreSubscription

RECEIPT_PATTERN = re.compile(
    r"fake:(?P<user_id>[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}):[0-9]+",
)
BILLING_PERIOD = timedelta(days=30)


class FakeVerifier:
    """Reports `fake:<user id>:<number>` as paid for the next 30 days."""

    def __init__(self) -> None:
        self.cancelled_receipts: set[str] = set()

    def fetch_subscription(self, receipt: str) -> StoreSubscription:
        match = RECEIPT_PATTERN.fullmatch(receipt)
        if match is None:
            raise InvalidReceiptError("receipt: expected fake:<user id>:<number>")
        return StoreSubscription(
            receipt=receipt,
            status="active",
            expires_at=datetime.now(UTC) + BILLING_PERIOD,
            will_renew=receipt not in self.cancelled_receipts,
            purchaser_id=UUID(match["user_id"]),
        )

    def acknowledge_purchase(self, receipt: str) -> None:
        """Fake purchases need no acknowledgement."""

    def cancel_subscription(self, receipt: str) -> None:
        self.cancelled_receipts.add(receipt)


def create_fake_verifiers() -> ReceiptVerifiers:
    return {"apple": FakeVerifier(), "google": FakeVerifier()}
