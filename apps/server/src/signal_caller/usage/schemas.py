from datetime import datetime
from typing import Annotated

from fastapi import Header

from signal_caller.account.models import Plan
from signal_caller.schemas import Schema

IdempotencyKey = Annotated[
    str | None,
    Header(
        alias="Idempotency-Key",
        pattern=r"^[!-~]{1,128}$",
        description="Requests with the same key and body on one day count as one run.",
    ),
]


class RunUsage(Schema):
    used: int
    limit: int
    remaining: int


class PlanLimits(Schema):
    analyze: int
    scenario: int


class Usage(Schema):
    plan: Plan
    analyze: RunUsage
    scenario: RunUsage
    resets_at: datetime
    free_limits: PlanLimits
    elite_limits: PlanLimits
