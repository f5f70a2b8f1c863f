"""Makes a user's next analyses fail after their first `step` event, inside the real endpoint."""

import time
from collections import defaultdict
from typing import Literal
from uuid import UUID

from fastapi import FastAPI

from signal_caller.analyze.design import Design
from signal_caller.analyze.question import AnalysisQuestion
from signal_caller.analyze.router import get_fit_function
from signal_caller.analyze.schemas import AnalysisResult
from signal_caller.analyze.service import FitAnalysis, fit_analysis
from signal_caller.auth.dependencies import CurrentUser

Fault = Literal["error", "drop", "delay"]

DELAY_SECONDS = 4


class InjectedConnectionDrop(BaseException):
    """Not an `Exception`, so it passes every handler and uvicorn closes the connection."""


def enable_analysis_faults(app: FastAPI) -> dict[UUID, list[Fault]]:
    """Return the pending faults by user id. Each of a user's requests consumes one."""
    faults_by_user_id: dict[UUID, list[Fault]] = defaultdict(list)

    def get_faulty_fit_function(user: CurrentUser) -> FitAnalysis:
        faults = faults_by_user_id[user.id]
        fault = faults.pop(0) if faults else None

        def fit_with_fault(question: AnalysisQuestion, design: Design) -> AnalysisResult:
            if fault == "error":
                raise RuntimeError("Injected analysis failure")
            if fault == "drop":
                raise InjectedConnectionDrop
            if fault == "delay":
                time.sleep(DELAY_SECONDS)
            return fit_analysis(question, design)

        return fit_with_fault

    app.dependency_overrides[get_fit_function] = get_faulty_fit_function
    return faults_by_user_id
