"""The labels and notes of an analysis receipt."""

from collections.abc import Sequence

from signal_caller.analyze.design import Design, LevelTerm, NumericTerm, Term
from signal_caller.analyze.question import AnalysisQuestion
from signal_caller.dataset.catalog.stats import STATS
from signal_caller.dataset.wording import format_number, lowercase_label
from signal_caller.inference.regression import Regression
from signal_caller.inference.regularization import BOOTSTRAP_FIT_COUNT

MAX_LISTED_NAME_COUNT = 6
MAX_TITLE_PREDICTOR_COUNT = 2
MAX_TITLE_LENGTH = 80
REGULARIZATION_LABELS = {"lasso": "Lasso", "ridge": "Ridge", "elasticnet": "Elastic Net"}
SUPERSCRIPTS = {1: "", 2: "²", 3: "³", 4: "⁴"}
# Completes "per ...". The label of any other numeric field is its own unit.
UNITS_BY_FIELD_ID = {"tempF": "°F", "windMph": "mph", "scoreMargin": "point"}


def join_names(names: Sequence[str], max_count: int = MAX_LISTED_NAME_COUNT) -> str:
    """Return "A", "A, B and C", or "A, B and 5 more" for more than `max_count` names."""
    if len(names) > max_count:
        names = [*names[: max_count - 1], f"{len(names) - max_count + 1} more"]
    *leading, last = names
    return f"{', '.join(leading)} and {last}" if leading else last


def format_term_label(term: Term) -> str:
    if isinstance(term, NumericTerm):
        return f"{term.predictor.field.label}{SUPERSCRIPTS[term.power]}"
    # `opponent` and `team` have the same level labels.
    is_opponent = term.predictor.field.id == "opponent"
    return f"Facing {term.level.label}" if is_opponent else term.level.label


def format_term_detail(term: Term) -> str:
    """Return the text that follows a term's label: "vs Q1 (baseline)" or "per point"."""
    if isinstance(term, LevelTerm):
        return f"vs {term.baseline.label} (baseline)"
    if term.center is None:
        return f"per {_format_unit(term)}"
    center = format_number(term.center, "z.1f")
    return f"per {_format_unit(term)} at {center}" if term.power == 1 else f"curve around {center}"


def format_title(question: AnalysisQuestion) -> str:
    subject = question.player.short_name if question.player else question.position
    labels = [lowercase_label(item.field.label) for item in question.predictors]
    predictors = join_names(labels, MAX_TITLE_PREDICTOR_COUNT)
    title = f"{subject} {lowercase_label(question.response.label)} by {predictors}"
    return title[:MAX_TITLE_LENGTH]


def format_model_label(question: AnalysisQuestion) -> str:
    labels = [question.spec.model.capitalize(), REGULARIZATION_LABELS.get(question.spec.reg)]
    return " · ".join(filter(None, labels))


def format_fit_note(question: AnalysisQuestion, regression: Regression) -> str:
    unit = question.row_unit
    share = "under 1%" if regression.r2 < 0.005 else f"{regression.r2:.0%}"
    explained = f"The model accounts for {share} of the swing from {unit} to {unit}"
    if question.is_log_scale:
        return f"{explained}. R² and RMSE are on the log scale."
    error = format_number(regression.rmse, ".1f" if regression.rmse >= 1 else ".2f")
    return f"{explained} (R²), and typically misses by {error} {question.response.unit} (RMSE)."


def format_method_note(question: AnalysisQuestion, design: Design) -> str:
    if penalty := question.penalty:
        settings = f"λ = {penalty.strength:.10g}"
        if question.spec.reg == "elasticnet":
            settings += f", α = {penalty.l1_ratio:g}"
        return (
            f"Ranges and p-values come from {BOOTSTRAP_FIT_COUNT:,} bootstrap fits that resample"
            f" {design.cluster_unit}s. {REGULARIZATION_LABELS[question.spec.reg]} ({settings})"
            " pulls estimates and ranges toward zero."
        )
    if len(set(design.cluster_ids)) == len(design.cluster_ids):
        return "Ranges and p-values come from ordinary least squares."
    return (
        "Ranges and p-values come from least squares, widened where"
        f" {question.row_unit}s of the same {design.cluster_unit} move together."
    )


def _format_unit(term: NumericTerm) -> str:
    field_id = term.predictor.field.id
    is_percentage = field_id in STATS and STATS[field_id].is_percentage
    return "percentage point" if is_percentage else UNITS_BY_FIELD_ID.get(field_id, "+1")
