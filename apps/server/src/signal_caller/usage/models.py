from datetime import date
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from signal_caller.database import Base


class UserDayKey:
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, sort_order=-2
    )
    # The calendar day in US Eastern time.
    day: Mapped[date] = mapped_column(primary_key=True, sort_order=-1)


class DailyUsage(UserDayKey, Base):
    __tablename__ = "daily_usage"

    analyze_runs: Mapped[int] = mapped_column(default=0)
    scenario_runs: Mapped[int] = mapped_column(default=0)


class CountedRun(UserDayKey, Base):
    """A run that was counted under an `Idempotency-Key`, so that its retries are free."""

    __tablename__ = "counted_runs"

    idempotency_key: Mapped[str] = mapped_column(primary_key=True)
    request_hash: Mapped[str]
