"""The checks and cautions of a receipt, as users read them."""

from collections.abc import Iterator

from signal_caller.analyze.design import MIN_LEVEL_GAME_COUNT, Design, LevelTerm
from signal_caller.analyze.headline import MANY_TERMS_COUNT, is_overtime
from signal_caller.analyze.question import AnalysisQuestion
from signal_caller.analyze.sample import AnalysisSample
from signal_caller.analyze.schemas import Diagnostic, DiagnosticKind, Severity
from signal_caller.analyze.wording import REGULARIZATION_LABELS, format_term_label, join_names
from signal_caller.dataset.wording import format_game_count, lowercase_label
from signal_caller.inference.regression import Regression
from signal_caller.inference.regression_checks import compute_normality_p_value, compute_vifs
from signal_caller.inference.regression_types import SIGNIFICANCE_LEVEL

MAX_VIF = 10

Findings = Iterator[tuple[DiagnosticKind, Severity, str]]


def list_diagnostics(
    question: AnalysisQuestion, design: Design, regression: Regression
) -> list[Diagnostic]:
    findings = [
        *_check_formula(question, design),
        *_check_residuals(regression),
        *_check_vifs(design),
        *_check_penalty(question, design, regression),
        *_check_dropped_terms(design),
        *_check_levels(question, design),
        *_check_term_count(design),
        *_check_exclusions(question, design.sample),
    ]
    return [
        Diagnostic(kind=kind, severity=severity, message=message)
        for kind, severity, message in findings
    ]


def _check_formula(question: AnalysisQuestion, design: Design) -> Findings:
    response = lowercase_label(question.response.label)
    parts: list[str] = []
    others: list[str] = []
    for item in question.formula_predictors:
        if any(term.predictor is item for term in design.terms):
            is_part = item.field.id in question.response.components
            (parts if is_part else others).append(lowercase_label(item.field.label))
    conclusion = "so that link is built in."
    if parts:
        message = f"The formula for {response} includes {join_names(parts)}, {conclusion}"
        yield "formula", "warning", message
    if others:
        message = f"The same plays count toward {join_names([response, *others])}, {conclusion}"
        yield "formula", "warning", message


def _check_residuals(regression: Regression) -> Findings:
    if regression.is_exact:
        yield "exactFit", "warning", "The model fits exactly, so there are no ranges or p-values."
    elif compute_normality_p_value(regression.residuals) < SIGNIFICANCE_LEVEL:
        message = "Residuals are not bell-shaped, so read borderline p-values with care."
        yield "normality", "warning", message
    else:
        yield "normality", "ok", "Residuals show no clear departure from a bell shape."


def _check_vifs(design: Design) -> Findings:
    terms = [term for term in design.terms if term.power == 1]
    if len(terms) < 2:
        return
    vifs = compute_vifs([term.values for term in terms])
    names = [
        f"{format_term_label(term)} ({vif:,.1f})"
        for term, vif in zip(terms, vifs, strict=True)
        if vif > MAX_VIF
    ]
    if names:
        message = (
            f"VIF is over {MAX_VIF} for {join_names(names)}."
            " Predictors that overlap this much are hard to tell apart."
        )
        yield "vif", "warning", message
    else:
        yield "vif", "ok", f"Predictors don’t overlap much (no VIF is over {MAX_VIF})."


def _check_penalty(question: AnalysisQuestion, design: Design, regression: Regression) -> Findings:
    if question.penalty is None or question.penalty.l1_ratio == 0:
        return
    method = REGULARIZATION_LABELS[question.spec.reg]
    names = [
        format_term_label(term)
        for term, estimate in zip(design.terms, regression.terms, strict=True)
        if estimate.estimate == 0
    ]
    if names:
        yield "zeroed", "info", f"{method} zeroed {join_names(names, max_count=len(names))}."
    else:
        yield "zeroed", "ok", f"{method} zeroed no effects."
    if not regression.has_converged:
        message = "Some fits did not settle, so these numbers are approximate. Try a larger λ."
        yield "convergence", "warning", message


def _check_dropped_terms(design: Design) -> Findings:
    if names := [item.field.label for item in design.constant_predictors]:
        yield "dropped", "warning", f"Dropped for never changing: {join_names(names)}."
    if names := [format_term_label(term) for term in design.collinear_terms]:
        listed_names = join_names(names, max_count=len(names))
        yield "dropped", "warning", f"Dropped for repeating other predictors: {listed_names}."


def _check_levels(question: AnalysisQuestion, design: Design) -> Findings:
    terms = [term for term in design.terms if isinstance(term, LevelTerm)]
    if names := list(dict.fromkeys(level.label for term in terms for level in term.rare_levels)):
        effect = "get no range or p-value" if question.penalty else "rest on very little"
        message = (
            f"Seen in fewer than {MIN_LEVEL_GAME_COUNT} games: {join_names(names)}."
            f" Those comparisons {effect}."
        )
        yield "rareLevel", "warning", message
    if any(is_overtime(term) for term in terms):
        yield "unevenRows", "info", "Overtime is shorter than a quarter, so its totals run lower."
    if any(term.predictor.field.id == "down" for term in terms):
        message = "A down is a game’s total on that down. Later downs come up less, so run lower."
        yield "unevenRows", "info", message


def _check_term_count(design: Design) -> Findings:
    if len(design.terms) >= MANY_TERMS_COUNT:
        message = (
            f"This model tests {len(design.terms)} effects, and about 1 in 20 looks clear by luck"
            " alone. The headline uses a stricter test."
        )
        yield "manyEffects", "info", message


def _check_exclusions(question: AnalysisQuestion, sample: AnalysisSample) -> Findings:
    for item in sample.excluded_games:
        yield "excluded", "info", f"{format_game_count(item.game_count)} left out: {item.reason}."
    response = lowercase_label(question.response.label)
    for row_count, reason in [
        (sample.zero_play_row_count, "the offense ran no play"),
        (sample.nonpositive_row_count, f"an exponential model needs {response} above 0"),
    ]:
        if row_count:
            unit = question.row_unit if row_count == 1 else f"{question.row_unit}s"
            yield "excluded", "info", f"{row_count:,} {unit} left out: {reason}."
