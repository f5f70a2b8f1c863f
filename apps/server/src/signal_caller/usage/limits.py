"""Daily run limits, and the US Eastern day that they apply to."""

from datetime import date, datetime, time, timedelta
from typing import Literal
from zoneinfo import ZoneInfo

from signal_caller.account.models import Plan

RunKind = Literal["analyze", "scenario"]

EASTERN_TIME = ZoneInfo("America/New_York")

DAILY_LIMITS: dict[Plan, dict[RunKind, int]] = {
    "free": {"analyze": 5, "scenario": 5},
    "elite": {"analyze": 30, "scenario": 100},
}


def get_usage_day() -> date:
    return datetime.now(EASTERN_TIME).date()


def get_reset_time(day: date) -> datetime:
    return datetime.combine(day + timedelta(days=1), time.min, EASTERN_TIME)
