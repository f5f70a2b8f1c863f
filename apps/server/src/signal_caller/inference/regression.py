"""Fits a linear model with an intercept, and reports it in the predictors' original units."""

from dataclasses import dataclass
from math import isnan, sqrt

import numpy as np

from signal_caller.inference.comparison import FloatArray, Interval
from signal_caller.inference.least_squares import fit_least_squares
from signal_caller.inference.regression_types import IntArray, Penalty, Slopes
from signal_caller.inference.regularization import fit_regularized

# Residuals and slopes below this fraction of the response's standard deviation are rounding error.
ROUNDING_TOLERANCE = 1e-6


@dataclass(frozen=True)
class TermEstimate:
    estimate: float
    interval: Interval | None
    p_value: float | None
    standardized_beta: float

    @property
    def excludes_zero(self) -> bool:
        return self.interval is not None and (self.interval.low > 0 or self.interval.high < 0)


@dataclass(frozen=True)
class Regression:
    terms: list[TermEstimate]
    intercept: float
    fitted: FloatArray
    residuals: FloatArray
    r2: float
    adjusted_r2: float
    rmse: float
    # The predictors determine the response, so least squares has no error to estimate.
    is_exact: bool
    has_converged: bool


def fit_regression(
    predictors: FloatArray,
    response: FloatArray,
    cluster_ids: IntArray,
    penalty: Penalty | None = None,
) -> Regression:
    """`predictors` must have independent, varying columns, and `response` must vary.

    Rows with the same cluster id may be correlated.
    """
    means, scales = predictors.mean(axis=0), predictors.std(axis=0)
    standardized = (predictors - means) / scales
    if penalty is None:
        slopes = fit_least_squares(standardized, response, cluster_ids)
    else:
        slopes = fit_regularized(standardized, response, cluster_ids, penalty)

    fitted = response.mean() + standardized @ slopes.estimates
    residuals = response - fitted
    rmse, response_scale = sqrt(np.mean(residuals**2)), float(response.std())
    is_exact = penalty is None and rmse < ROUNDING_TOLERANCE * response_scale
    if is_exact:
        slopes = _remove_rounding_error(slopes, response_scale)

    r2 = 1 - (rmse / response_scale) ** 2
    # A term that the penalty sets to zero uses no degree of freedom.
    term_count = int(np.count_nonzero(slopes.estimates)) if penalty else len(scales)
    return Regression(
        terms=[
            _rescale_slope(slopes, index, scale, response_scale)
            for index, scale in enumerate(scales.tolist())
        ],
        intercept=float(response.mean() - (slopes.estimates / scales) @ means),
        fitted=fitted,
        residuals=residuals,
        r2=r2,
        adjusted_r2=1 - (1 - r2) * (len(response) - 1) / (len(response) - term_count - 1),
        rmse=rmse,
        is_exact=is_exact,
        has_converged=slopes.has_converged,
    )


def _remove_rounding_error(slopes: Slopes, response_scale: float) -> Slopes:
    is_zero = np.abs(slopes.estimates) < ROUNDING_TOLERANCE * response_scale
    missing = np.full(len(is_zero), np.nan)
    return Slopes(np.where(is_zero, 0, slopes.estimates), missing, missing, missing)


def _rescale_slope(slopes: Slopes, index: int, scale: float, response_scale: float) -> TermEstimate:
    # Adding 0.0 turns the solver's -0.0 into 0.0.
    estimate, low, high = (
        float(values[index]) / scale + 0.0
        for values in (slopes.estimates, slopes.lows, slopes.highs)
    )
    p_value = float(slopes.p_values[index])
    return TermEstimate(
        estimate=estimate,
        interval=None if isnan(p_value) else Interval(low, high),
        p_value=None if isnan(p_value) else p_value,
        standardized_beta=estimate * scale / response_scale,
    )
