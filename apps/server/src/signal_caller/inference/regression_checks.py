"""Checks of a regression's assumptions: collinearity and the normality of residuals."""

import numpy as np
from scipy import stats

from signal_caller.inference.comparison import SIGNIFICANT_DECIMALS, FloatArray

# A column is collinear when the earlier ones leave less than this share of its variance.
MIN_UNEXPLAINED_SHARE = 1e-9
# SciPy's Shapiro-Wilk p-value is inaccurate for larger samples.
MAX_NORMALITY_SAMPLE_SIZE = 5000


def is_constant(values: FloatArray) -> bool:
    return bool(np.ptp(values) < 10**-SIGNIFICANT_DECIMALS)


def find_independent_columns(columns: list[FloatArray]) -> list[int]:
    """Return the indices of the columns that vary and are no combination of earlier ones."""
    varying_indices = [index for index, column in enumerate(columns) if not is_constant(column)]
    if not varying_indices:
        return []
    # The covariance of the standardized columns after regression on those selected so far.
    remainder = _compute_correlations([columns[index] for index in varying_indices])
    independent_indices = []
    for pivot, index in enumerate(varying_indices):
        if remainder[pivot, pivot] > MIN_UNEXPLAINED_SHARE:
            independent_indices.append(index)
            remainder -= np.outer(remainder[pivot], remainder[pivot]) / remainder[pivot, pivot]
    return independent_indices


def compute_vifs(columns: list[FloatArray]) -> list[float]:
    """Return the variance inflation factor of each of the linearly independent `columns`."""
    return [float(vif) for vif in np.diag(np.linalg.inv(_compute_correlations(columns)))]


def compute_normality_p_value(residuals: FloatArray) -> float:
    return float(stats.shapiro(sample_evenly(residuals, MAX_NORMALITY_SAMPLE_SIZE)).pvalue)


def sample_evenly(values: FloatArray, max_count: int) -> FloatArray:
    indices = np.linspace(0, len(values) - 1, min(len(values), max_count))
    return values[indices.round().astype(np.intp)]


def _compute_correlations(columns: list[FloatArray]) -> FloatArray:
    return np.atleast_2d(np.corrcoef(columns))
