from typing import Annotated

from fastapi import APIRouter, Depends, Request
from sse_starlette import EventSourceResponse

from signal_caller.analyze.concurrency import configure_process
from signal_caller.analyze.question import resolve_question
from signal_caller.analyze.schemas import AnalysisEvents, AnalysisSpec
from signal_caller.analyze.service import FitAnalysis, fit_analysis
from signal_caller.analyze.stream import AnalysisStream
from signal_caller.auth.dependencies import CurrentUser
from signal_caller.dataset.snapshot import get_snapshot
from signal_caller.dependencies import SessionFactory
from signal_caller.usage.quota import RunRequest, check_quota
from signal_caller.usage.schemas import IdempotencyKey

SEND_TIMEOUT_SECONDS = 30
# FastAPI would document an error response with the stream's media type.
JSON_ERROR = {
    "content": {"application/json": {"schema": {"$ref": "#/components/schemas/ErrorResponse"}}}
}

router = APIRouter(prefix="/analyze", tags=["analyze"], lifespan=configure_process)


async def get_fit_function() -> FitAnalysis:
    return fit_analysis


@router.post(
    "/run",
    response_class=EventSourceResponse,
    responses={
        200: {"model": AnalysisEvents, "description": "A stream of server-sent events."},
        "4XX": JSON_ERROR,
        "5XX": JSON_ERROR,
    },
)
def run_analysis(
    spec: AnalysisSpec,
    request: Request,
    user: CurrentUser,
    session_factory: SessionFactory,
    fit_function: Annotated[FitAnalysis, Depends(get_fit_function)],
    idempotency_key: IdempotencyKey = None,
) -> EventSourceResponse:
    """Stream two `step` events, each `coef` and `done`. An `error` event ends the stream early."""
    run = RunRequest(user, "analyze", spec, idempotency_key)
    # These checks precede the response, so that a refusal has its own HTTP status.
    with session_factory() as session:
        check_quota(session, run)
        question = resolve_question(spec, user.plan, get_snapshot(session))
    stream = AnalysisStream(request, session_factory, run, question, fit_function)
    return EventSourceResponse(stream.generate_events(), send_timeout=SEND_TIMEOUT_SECONDS)
