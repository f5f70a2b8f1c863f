"""The two steps of an analysis: loading its design, then fitting it and assembling the result."""

from collections.abc import Callable
from dataclasses import replace
from math import expm1

import numpy as np
from sqlalchemy.orm import Session, sessionmaker

from signal_caller.analyze import wording
from signal_caller.analyze.design import Design, LevelTerm, Term, build_design
from signal_caller.analyze.diagnostics import list_diagnostics
from signal_caller.analyze.headline import format_headline
from signal_caller.analyze.question import AnalysisQuestion
from signal_caller.analyze.sample import load_sample
from signal_caller.analyze.schemas import AnalysisResult, Coefficient
from signal_caller.dataset.condition_wording import format_filter
from signal_caller.dataset.wording import lowercase_label
from signal_caller.inference.comparison import FloatArray
from signal_caller.inference.regression import TermEstimate, fit_regression
from signal_caller.inference.regression_checks import sample_evenly

MAX_CHART_POINT_COUNT = 500
CHART_DECIMALS = 3
POSITION_GROUP_COLOR = "#17663a"
# A larger log-scale estimate comes from near-collinear terms, and its exponential can overflow.
MAX_LOG_ESTIMATE = 10

FitAnalysis = Callable[[AnalysisQuestion, Design], AnalysisResult]


def load_design(session_factory: sessionmaker[Session], question: AnalysisQuestion) -> Design:
    with session_factory() as session:
        sample = load_sample(session, question)
    return build_design(question, sample)


def fit_analysis(question: AnalysisQuestion, design: Design) -> AnalysisResult:
    predictors = np.column_stack([term.values for term in design.terms])
    regression = fit_regression(predictors, design.response, design.cluster_ids, question.penalty)
    estimates = {
        term: _omit_unreliable_interval(question, term, estimate)
        for term, estimate in zip(design.terms, regression.terms, strict=True)
    }
    return AnalysisResult(
        n=len(design.response),
        coefficients=[_build_coefficient(question, *item) for item in estimates.items()],
        r2=regression.r2,
        adj_r2=regression.adjusted_r2,
        rmse=regression.rmse,
        diagnostics=list_diagnostics(question, design, regression),
        residuals=_sample_chart_values(regression.residuals),
        fitted=_sample_chart_values(regression.fitted),
        intercept=regression.intercept,
        game_count=design.sample.game_count,
        is_log_scale=question.is_log_scale,
        is_bootstrap=question.penalty is not None,
        player=design.sample.player,
        position=question.position,
        color=design.sample.player.team_color if design.sample.player else POSITION_GROUP_COLOR,
        seasons=question.seasons,
        title=wording.format_title(question),
        headline=format_headline(question, design, estimates, regression.is_exact),
        response_label=lowercase_label(question.response.label),
        row_unit=question.row_unit,
        n_label=f"{question.row_unit.capitalize()}s",
        model_label=wording.format_model_label(question),
        fit_note=wording.format_fit_note(question, regression),
        method_note=wording.format_method_note(question, design),
        filter_labels=[format_filter(condition) for condition in question.filters],
        freshness=question.freshness,
    )


def _omit_unreliable_interval(
    question: AnalysisQuestion, term: Term, estimate: TermEstimate
) -> TermEstimate:
    """A bootstrap cannot measure the variation of a level from a few games."""
    if question.penalty and isinstance(term, LevelTerm) and term.rare_levels:
        return replace(estimate, interval=None, p_value=None)
    return estimate


def _build_coefficient(
    question: AnalysisQuestion, term: Term, estimate: TermEstimate
) -> Coefficient:
    field_id = term.predictor.field.id
    low, high = estimate.interval or (None, None)
    has_percent_change = question.is_log_scale and estimate.estimate < MAX_LOG_ESTIMATE
    has_l1_penalty = question.penalty is not None and question.penalty.l1_ratio > 0
    return Coefficient(
        term=field_id if term.power == 1 else f"{field_id}^{term.power}",
        level=term.level.label if isinstance(term, LevelTerm) else None,
        est=estimate.estimate,
        lo95=low,
        hi95=high,
        p=estimate.p_value,
        effect_size=estimate.standardized_beta,
        percent_change=100 * expm1(estimate.estimate) if has_percent_change else None,
        label=wording.format_term_label(term),
        detail=wording.format_term_detail(term),
        excludes_zero=estimate.excludes_zero,
        is_zeroed=has_l1_penalty and estimate.estimate == 0,
    )


def _sample_chart_values(values: FloatArray) -> list[float]:
    sampled_values = sample_evenly(values, MAX_CHART_POINT_COUNT)
    return [round(value, CHART_DECIMALS) for value in sampled_values.tolist()]
