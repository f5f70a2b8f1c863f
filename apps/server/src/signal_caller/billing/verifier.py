"""What the server needs from a store. `create_app` receives one verifier for each store."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import datetime
from typing import Literal, Protocol, get_args
from uuid import UUID

from signal_caller.billing.errors import StoreUnavailableError

Store = Literal["apple", "google"]
STORES: tuple[Store, ...] = get_args(Store)

# The subscription's id in both stores. The app asks for the same one.
ELITE_PRODUCT_ID = "signal_caller_elite"

# "grace_period" and "on_hold" both follow a failed renewal that the store is still retrying.
SubscriptionStatus = Literal[
    "active", "grace_period", "on_hold", "paused", "pending", "ended", "replaced"
]

ELITE_STATUSES: frozenset[SubscriptionStatus] = frozenset({"active", "grace_period"})


@dataclass(frozen=True)
class StoreSubscription:
    """The state of one subscription, as its store reports it."""

    # The id that stays the same across renewals. It can differ from the receipt that was sent.
    receipt: str = field(repr=False)
    status: SubscriptionStatus
    expires_at: datetime | None = None
    will_renew: bool = False
    # The user id that the app attached to the purchase.
    purchaser_id: UUID | None = None
    needs_acknowledgement: bool = False
    # An earlier subscription that this one supersedes, and that no longer grants Elite.
    replaced_receipt: str | None = field(default=None, repr=False)

    @property
    def grants_elite(self) -> bool:
        return self.status in ELITE_STATUSES


class ReceiptVerifier(Protocol):
    """Each method raises `InvalidReceiptError` or `StoreUnavailableError` when it fails."""

    def fetch_subscription(self, receipt: str) -> StoreSubscription:
        """Ask the store about the Elite subscription that `receipt` belongs to."""

    def acknowledge_purchase(self, receipt: str) -> None:
        """Tell the store that the purchase was delivered."""

    def cancel_subscription(self, receipt: str) -> None:
        """Stop renewals, where the store lets a server do so."""


ReceiptVerifiers = Mapping[Store, ReceiptVerifier]


def get_verifier(verifiers: ReceiptVerifiers, store: Store) -> ReceiptVerifier:
    if store not in verifiers:
        raise StoreUnavailableError(f"store: the server has no credentials for {store}")
    return verifiers[store]
