from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from signal_caller.billing.verifier import Store, SubscriptionStatus
from signal_caller.database import Base


class Subscription(Base):
    """The last state that a store reported. The primary key gives it exactly one owner."""

    __tablename__ = "subscriptions"

    store: Mapped[Store] = mapped_column(Text, primary_key=True)
    # Apple's original transaction id, or Google's purchase token.
    receipt: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    status: Mapped[SubscriptionStatus] = mapped_column(Text)
    expires_at: Mapped[datetime | None]
    will_renew: Mapped[bool]
    # When the request that returned this state began. A reply to an older request is discarded.
    fetched_at: Mapped[datetime]
    # When to ask the store again; null once the subscription can no longer change.
    next_check_at: Mapped[datetime | None] = mapped_column(index=True)


class PendingCancellation(Base):
    """A deleted user's Google subscription, kept until Google confirms its cancellation."""

    __tablename__ = "pending_cancellations"

    purchase_token: Mapped[str] = mapped_column(primary_key=True)
