"""Encodes a sample's predictors as the columns of a design matrix."""

from collections.abc import Iterator
from dataclasses import dataclass
from typing import Literal

import numpy as np
import pandas as pd

from signal_caller.analyze.errors import InvalidModelError, TooFewGamesError
from signal_caller.analyze.question import AnalysisQuestion, Predictor
from signal_caller.analyze.sample import AnalysisSample
from signal_caller.dataset.catalog.field_types import Level
from signal_caller.dataset.wording import lowercase_label
from signal_caller.inference.comparison import FloatArray
from signal_caller.inference.regression_checks import find_independent_columns, is_constant
from signal_caller.inference.regression_types import IntArray

# Residual degrees of freedom, counted in player-games and not in rows.
MIN_RESIDUAL_DF = 5
MIN_LEVEL_GAME_COUNT = 4
# Resampling fewer players gives intervals that are far too narrow.
MIN_BOOTSTRAP_PLAYER_COUNT = 10

ClusterUnit = Literal["game", "player"]


@dataclass(frozen=True, eq=False)
class NumericTerm:
    predictor: Predictor
    values: FloatArray
    power: int = 1
    # The predictor's mean, which a polynomial model subtracts before raising it to `power`.
    center: float | None = None


@dataclass(frozen=True, eq=False)
class LevelTerm:
    predictor: Predictor
    values: FloatArray
    level: Level
    baseline: Level
    # Those of `level` and `baseline` that occur in fewer than `MIN_LEVEL_GAME_COUNT` games.
    rare_levels: tuple[Level, ...]
    power: Literal[1] = 1


Term = NumericTerm | LevelTerm


@dataclass(frozen=True)
class Design:
    sample: AnalysisSample
    # On the model's scale: the logarithm for an exponential model.
    response: FloatArray
    terms: list[Term]
    constant_predictors: list[Predictor]
    collinear_terms: list[Term]
    cluster_unit: ClusterUnit
    cluster_ids: IntArray


def build_design(question: AnalysisQuestion, sample: AnalysisSample) -> Design:
    rows = sample.rows
    _check_game_count(sample, term_count=1)
    predictors = [item for item in question.predictors if _is_varying(item, rows)]
    candidates = [
        term for item in predictors for term in _encode_predictor(item, rows, question.degree)
    ]
    terms = _select_independent_terms(candidates)
    _check_game_count(sample, len(terms))
    response = _extract_response(question, rows)
    if not terms:
        raise InvalidModelError(
            "Nothing to compare. No predictor changes across these games."
            " Try other predictors, more seasons or fewer filters."
        )

    cluster_unit = _choose_cluster_unit(question, rows)
    cluster_column = "player_id" if cluster_unit == "player" else "player_game_index"
    return Design(
        sample=sample,
        response=response,
        terms=terms,
        constant_predictors=[item for item in question.predictors if item not in predictors],
        collinear_terms=[term for term in candidates if term not in terms],
        cluster_unit=cluster_unit,
        cluster_ids=pd.factorize(rows[cluster_column])[0],
    )


def _check_game_count(sample: AnalysisSample, term_count: int) -> None:
    parameter_count = term_count + 1
    required_count = parameter_count + MIN_RESIDUAL_DF
    if sample.game_count < required_count:
        raise TooFewGamesError(sample.game_count, required_count)


def _is_varying(predictor: Predictor, rows: pd.DataFrame) -> bool:
    column = rows[predictor.field.id]
    return column.nunique() > 1 if predictor.levels else not is_constant(column.to_numpy(float))


def _extract_response(question: AnalysisQuestion, rows: pd.DataFrame) -> FloatArray:
    response: FloatArray = rows[question.response.id].to_numpy(float)
    if is_constant(response):
        raise InvalidModelError(
            f"Nothing to explain. Every {question.row_unit} has the same"
            f" {lowercase_label(question.response.label)}. Try another stat or more seasons."
        )
    return np.log(response) if question.is_log_scale else response


def _encode_predictor(predictor: Predictor, rows: pd.DataFrame, degree: int) -> Iterator[Term]:
    if predictor.levels:
        return _encode_levels(predictor, rows)
    return _encode_powers(predictor, rows[predictor.field.id].to_numpy(float), degree)


def _encode_powers(predictor: Predictor, values: FloatArray, degree: int) -> Iterator[Term]:
    if degree == 1:
        yield NumericTerm(predictor, values)
        return
    center = float(values.mean())
    for power in range(1, degree + 1):
        yield NumericTerm(predictor, (values - center) ** power, power, center)


def _encode_levels(predictor: Predictor, rows: pd.DataFrame) -> Iterator[Term]:
    """Apply treatment coding: one indicator for each level that occurs, except the baseline."""
    games_by_value = rows.groupby(predictor.field.id)["game_id"]
    row_counts, game_counts = games_by_value.size().to_dict(), games_by_value.nunique().to_dict()
    levels = [level for level in predictor.levels if level.value in row_counts]
    # `max` returns the first of equal levels, so a tie goes to the natural order.
    baseline = predictor.requested_baseline or max(levels, key=lambda item: row_counts[item.value])
    if baseline not in levels:
        raise InvalidModelError(
            f"No games for this baseline. “{baseline.label}” never occurs in these games."
            f" Pick another baseline for “{predictor.field.label}”."
        )
    for level in levels:
        if level != baseline:
            values = np.where(rows[predictor.field.id].eq(level.value), 1.0, 0.0)
            rare_levels = tuple(
                item for item in (level, baseline) if game_counts[item.value] < MIN_LEVEL_GAME_COUNT
            )
            yield LevelTerm(predictor, values, level, baseline, rare_levels)


def _select_independent_terms(candidates: list[Term]) -> list[Term]:
    """Prefer lower powers, then earlier predictors. A dropped predictor loses all its powers."""
    selected = _drop_collinear_terms([term for term in candidates if term.power == 1])
    predictors = {term.predictor for term in selected}
    powers = [term for term in candidates if term.power > 1 and term.predictor in predictors]
    if powers:
        selected = _drop_collinear_terms(selected + sorted(powers, key=lambda term: term.power))
    return [term for term in candidates if term in selected]


def _drop_collinear_terms(terms: list[Term]) -> list[Term]:
    return [terms[index] for index in find_independent_columns([term.values for term in terms])]


def _choose_cluster_unit(question: AnalysisQuestion, rows: pd.DataFrame) -> ClusterUnit:
    min_player_count = MIN_BOOTSTRAP_PLAYER_COUNT if question.penalty else 2
    return "player" if rows["player_id"].nunique() >= min_player_count else "game"
