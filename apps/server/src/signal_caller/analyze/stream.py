"""Runs an analysis in worker threads and reports it as server-sent events."""

import logging
from collections.abc import AsyncIterator
from dataclasses import dataclass
from functools import partial

from anyio import to_thread
from fastapi import Request
from pydantic import BaseModel
from sqlalchemy.orm import Session, sessionmaker
from sse_starlette import ServerSentEvent

from signal_caller.analyze.concurrency import get_analysis_pool
from signal_caller.analyze.question import AnalysisQuestion
from signal_caller.analyze.schemas import AnalysisStep
from signal_caller.analyze.service import FitAnalysis, load_design
from signal_caller.database_errors import convert_database_error
from signal_caller.errors import ApiError, ErrorResponse
from signal_caller.usage.quota import RunRequest, count_run

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class AnalysisStream:
    request: Request
    session_factory: sessionmaker[Session]
    run: RunRequest
    question: AnalysisQuestion
    fit_analysis: FitAnalysis

    async def generate_events(self) -> AsyncIterator[ServerSentEvent]:
        pool = get_analysis_pool(self.question)
        try:
            async with pool.acquire_slot():
                design = await pool.run_in_thread(
                    partial(load_design, self.session_factory, self.question)
                )
                step = AnalysisStep(
                    step="dataLoaded", n=len(design.response), coefficient_count=len(design.terms)
                )
                yield _build_event("step", step)
                result = await pool.run_in_thread(partial(self.fit_analysis, self.question, design))
                # The slot bounds memory, so a slow reader must not keep the design alive.
                del design
            yield _build_event("step", step.model_copy(update={"step": "modelFit"}))

            # A disconnect does not interrupt a worker thread.
            if await self.request.is_disconnected():
                return
            await to_thread.run_sync(self._count_run)
        except Exception as error:
            # The 200 status has been sent, so raising would only truncate the response.
            yield _build_event("error", _report_error(error))
            return

        for coefficient in result.coefficients:
            yield _build_event("coef", coefficient)
        yield _build_event("done", result)

    def _count_run(self) -> None:
        with self.session_factory() as session:
            count_run(session, self.run)


def _build_event(name: str, payload: BaseModel) -> ServerSentEvent:
    return ServerSentEvent(payload.model_dump_json(), event=name)


def _report_error(error: Exception) -> ErrorResponse:
    api_error = error if isinstance(error, ApiError) else convert_database_error(error)
    if api_error is None:
        logger.error("Analysis failed", exc_info=error)
        api_error = ApiError("The analysis failed and was not counted.")
    return api_error.to_response()
