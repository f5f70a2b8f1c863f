from fastapi import APIRouter

from signal_caller.auth.dependencies import CurrentUser
from signal_caller.dependencies import SessionFactory
from signal_caller.scenario.schemas import ScenarioPreview, ScenarioResult, ScenarioSpec
from signal_caller.scenario.service import compute_scenario, count_side_games
from signal_caller.usage.quota import RunRequest, check_quota, count_run
from signal_caller.usage.schemas import IdempotencyKey

router = APIRouter(prefix="/scenario", tags=["scenario"])


@router.post("/preview")
def preview_scenario(
    spec: ScenarioSpec, user: CurrentUser, session_factory: SessionFactory
) -> ScenarioPreview:
    """Count the games of each side. Consumes no run."""
    with session_factory() as session:
        return count_side_games(session, spec, user.plan)


@router.post("/run")
def run_scenario(
    spec: ScenarioSpec,
    user: CurrentUser,
    session_factory: SessionFactory,
    idempotency_key: IdempotencyKey = None,
) -> ScenarioResult:
    run = RunRequest(user, "scenario", spec, idempotency_key)
    with session_factory() as session:
        check_quota(session, run)
        result = compute_scenario(session, spec, user.plan)
        count_run(session, run)
    return result
