"""The headline of a receipt. It claims only what the intervals support, and never a cause."""

import numpy as np

from signal_caller.analyze.design import Design, LevelTerm, Term
from signal_caller.analyze.question import AnalysisQuestion
from signal_caller.dataset.catalog.fields import OVERTIME_QUARTER
from signal_caller.dataset.catalog.stats import POSITION_LABELS, STATS
from signal_caller.dataset.wording import format_possessive, lowercase_label
from signal_caller.inference.regression import TermEstimate

# Among this many comparisons, an interval that excludes zero by chance alone is likely.
MANY_TERMS_COUNT = 10
# The p-value that a term then needs for the headline: about 0.05 over a league of opponents.
STRICT_SIGNIFICANCE_LEVEL = 0.002

# Completes "He had more points ..." for a higher value of a numeric field.
INCREASE_PHRASES = {
    "tempF": "in warmer weather",
    "windMph": "in stronger wind",
    "week": "later in the season",
    "season": "in later seasons",
    "yardsToGo": "with more yards to go",
    "scoreMargin": "with a bigger lead",
}
# A field with fewer levels has a label such as "Home or away", which cannot follow "No".
MIN_NAMED_LEVEL_COUNT = 4

Estimates = dict[Term, TermEstimate]


def format_headline(
    question: AnalysisQuestion, design: Design, estimates: Estimates, is_exact: bool
) -> str:
    subject = question.player.name if question.player else POSITION_LABELS[question.position]
    possessive = format_possessive(subject)
    response = lowercase_label(question.response.label)
    predictors = _name_predictors(question)
    if is_exact:
        return f"{possessive} {response} in these games followed exactly from {predictors}."

    if term := _choose_leading_term(question, estimates):
        if term.power > 1:
            label = lowercase_label(term.predictor.field.label)
            claim = f"{possessive} {response} changed with {label} along a curve."
        else:
            change = _format_change(question, estimates[term])
            qualifier = ", all else equal" if _is_sign_reversed(design, term, estimates) else ""
            claim = f"{subject} had {change} {_format_condition(term)}{qualifier}."
        return f"{claim} {_describe_unclear_predictor(estimates)}".strip()

    if any(estimate.excludes_zero for estimate in estimates.values()):
        return f"{possessive} games hint at a pattern in {response}, but luck could explain it."
    return f"{possessive} games show no clear link between {response} and {predictors}."


def _choose_leading_term(question: AnalysisQuestion, estimates: Estimates) -> Term | None:
    """Return the supported term with the largest standardized β, preferring an informative one."""
    terms = [term for term in estimates if _is_supported(term, estimates)]
    # Where a predictor curves, its first-degree term is the slope at one point only.
    curved = {term.predictor for term in terms if term.power > 1}
    terms = [term for term in terms if term.power > 1 or term.predictor not in curved]

    def get_rank(term: Term) -> tuple[bool, float]:
        has_uneven_rows = is_overtime(term) or term.predictor.field.id == "down"
        is_expected = has_uneven_rows or term.predictor in question.formula_predictors
        return not is_expected, abs(estimates[term].standardized_beta)

    return max(terms, key=get_rank, default=None)


def is_overtime(term: Term) -> bool:
    return (
        isinstance(term, LevelTerm)
        and term.predictor.field.id == "quarter"
        and OVERTIME_QUARTER in (term.level.value, term.baseline.value)
    )


def _is_supported(term: Term, estimates: Estimates) -> bool:
    estimate = estimates[term]
    if estimate.p_value is None or (isinstance(term, LevelTerm) and term.rare_levels):
        return False
    if len(estimates) >= MANY_TERMS_COUNT:
        return estimate.p_value < STRICT_SIGNIFICANCE_LEVEL
    return estimate.excludes_zero


def _is_sign_reversed(design: Design, term: Term, estimates: Estimates) -> bool:
    """Whether the term points the other way when the remaining predictors are ignored."""
    is_compared = np.ones(len(design.response), dtype=bool)
    for other in design.terms:
        if isinstance(other, LevelTerm) and other.predictor is term.predictor and other is not term:
            is_compared &= other.values == 0
    covariance = np.cov(term.values[is_compared], design.response[is_compared])[0, 1]
    return bool(covariance * estimates[term].estimate <= 0)


def _format_change(question: AnalysisQuestion, estimate: TermEstimate) -> str:
    response, is_increase = question.response, estimate.estimate > 0
    if response.is_percentage:
        return f"a {'higher' if is_increase else 'lower'} {lowercase_label(response.label)}"
    return f"{'more' if is_increase else 'fewer'} {response.unit}"


def _format_condition(term: Term) -> str:
    if isinstance(term, LevelTerm):
        return f"{term.level.phrase} than {term.baseline.phrase}"
    field = term.predictor.field
    if field.id in STATS and not STATS[field.id].is_percentage:
        return f"with more {lowercase_label(field.label)}"
    return INCREASE_PHRASES.get(field.id, f"with a higher {lowercase_label(field.label)}")


def _describe_unclear_predictor(estimates: Estimates) -> str:
    """Return "No quarter clearly differs from Q1." for the first predictor that it fits, or ""."""
    clear_predictors = {term.predictor for term, item in estimates.items() if item.excludes_zero}
    for term in estimates:
        predictor = term.predictor
        is_nameable = len(predictor.levels) >= MIN_NAMED_LEVEL_COUNT
        if isinstance(term, LevelTerm) and is_nameable and predictor not in clear_predictors:
            label = lowercase_label(predictor.field.label)
            return f"No {label} clearly differs from {term.baseline.label.removesuffix('.')}."
    return ""


def _name_predictors(question: AnalysisQuestion) -> str:
    first, *others = question.predictors
    return "these predictors" if others else lowercase_label(first.field.label)
