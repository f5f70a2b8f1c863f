from datetime import date

from fastapi import APIRouter
from sqlalchemy.orm import Session

from signal_caller.account.models import User
from signal_caller.auth.dependencies import CurrentUser
from signal_caller.dependencies import SessionFactory
from signal_caller.usage.limits import DAILY_LIMITS, RunKind, get_reset_time, get_usage_day
from signal_caller.usage.quota import get_run_count
from signal_caller.usage.schemas import PlanLimits, RunUsage, Usage

router = APIRouter(tags=["usage"])


@router.get("/usage")
def get_usage(user: CurrentUser, session_factory: SessionFactory) -> Usage:
    day = get_usage_day()
    with session_factory() as session:
        return Usage(
            plan=user.plan,
            analyze=_load_run_usage(session, user, "analyze", day),
            scenario=_load_run_usage(session, user, "scenario", day),
            resets_at=get_reset_time(day),
            free_limits=PlanLimits.model_validate(DAILY_LIMITS["free"]),
            elite_limits=PlanLimits.model_validate(DAILY_LIMITS["elite"]),
        )


def _load_run_usage(session: Session, user: User, kind: RunKind, day: date) -> RunUsage:
    run_count = get_run_count(session, user, kind, day)
    limit = DAILY_LIMITS[user.plan][kind]
    # After a downgrade, run_count can exceed the limit.
    return RunUsage(used=run_count, limit=limit, remaining=max(0, limit - run_count))
