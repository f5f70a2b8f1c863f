"""Lasso, Ridge and Elastic Net, with intervals and p-values from a cluster bootstrap.

A penalized fit depends on its rows only through the covariance matrix of `[predictors, response]`.
Each cluster's moments are therefore summed once, and one matrix product gives the covariance matrix
of every resample. The cost of a bootstrap fit does not grow with the row count.
"""

import warnings

import numpy as np
from sklearn import config_context
from sklearn.exceptions import ConvergenceWarning
from sklearn.linear_model import enet_path

from signal_caller.inference.comparison import FloatArray
from signal_caller.inference.regression_types import (
    SIGNIFICANCE_LEVEL,
    BoolArray,
    IntArray,
    Penalty,
    Slopes,
)

BOOTSTRAP_FIT_COUNT = 1000
SEED = 0
# Predictors are standardized, so a smaller variance is rounding error.
MIN_VARIANCE = 1e-10

# Tolerances bound the duality gap, as a fraction of the response's sum of squares.
ESTIMATE_TOLERANCE = 1e-12
BOOTSTRAP_TOLERANCE = 1e-7
CONVERGENCE_TOLERANCE = 1e-4
# The coordinate updates of one fit. These bound the run time on ill-conditioned predictors.
MAX_ESTIMATE_UPDATE_COUNT = 5_000_000
MAX_BOOTSTRAP_UPDATE_COUNT = 60_000
# A smaller share of unconverged fits barely moves a 2.5% percentile.
MAX_UNCONVERGED_SHARE = 0.01

# `Slopes.has_converged` replaces this warning, which one request could emit 1,000 times.
# The filter is global because `warnings.catch_warnings` is not thread-safe.
warnings.filterwarnings("ignore", category=ConvergenceWarning)


def fit_regularized(
    predictors: FloatArray, response: FloatArray, cluster_ids: IntArray, penalty: Penalty
) -> Slopes:
    moments = sum_cluster_moments(predictors, response, cluster_ids)
    (estimates,), has_converged = _minimize_objectives(
        _compute_covariances(moments.sum(axis=0, keepdims=True)),
        penalty,
        initial_slopes=np.zeros(predictors.shape[1]),
        tolerance=ESTIMATE_TOLERANCE,
        max_update_count=MAX_ESTIMATE_UPDATE_COUNT,
    )
    samples, have_samples_converged = fit_resamples(
        moments, draw_resample_counts(len(moments)), penalty, estimates
    )
    tail_probabilities = [SIGNIFICANCE_LEVEL / 2, 1 - SIGNIFICANCE_LEVEL / 2]
    lows, highs = np.nanquantile(samples, tail_probabilities, axis=0)
    return Slopes(
        estimates, lows, highs, _compute_p_values(samples), has_converged and have_samples_converged
    )


def sum_cluster_moments(
    predictors: FloatArray, response: FloatArray, cluster_ids: IntArray
) -> FloatArray:
    """Return `AᵀA` for the rows `A = [1, predictors, response]` of each cluster, in id order."""
    rows = np.column_stack([np.ones(len(response)), predictors, response - response.mean()])
    order = np.argsort(cluster_ids, kind="stable")
    boundaries = np.flatnonzero(np.diff(cluster_ids[order])) + 1
    blocks = (rows[indices] for indices in np.split(order, boundaries))
    return np.stack([block.T @ block for block in blocks])


def draw_resample_counts(cluster_count: int) -> IntArray:
    """Return how often each resample (row) draws each cluster (column)."""
    shape = (BOOTSTRAP_FIT_COUNT, cluster_count)
    draws = np.random.default_rng(SEED).integers(cluster_count, size=shape)
    row_offsets = cluster_count * np.arange(BOOTSTRAP_FIT_COUNT)[:, np.newaxis]
    return np.bincount((draws + row_offsets).ravel(), minlength=draws.size).reshape(shape)


def fit_resamples(
    moments: FloatArray, resample_counts: IntArray, penalty: Penalty, initial_slopes: FloatArray
) -> tuple[FloatArray, bool]:
    """Return each resample's slopes, NaN for a constant term, and whether the solver converged."""
    covariances = _compute_covariances(np.tensordot(resample_counts, moments, axes=1))
    slopes, has_converged = _minimize_objectives(
        covariances, penalty, initial_slopes, BOOTSTRAP_TOLERANCE, MAX_BOOTSTRAP_UPDATE_COUNT
    )
    return np.where(_find_varying_terms(covariances), slopes, np.nan), has_converged


def _compute_covariances(moments: FloatArray) -> FloatArray:
    mean_moments = moments / moments[:, :1, :1]
    return mean_moments[:, 1:, 1:] - mean_moments[:, 1:, :1] * mean_moments[:, :1, 1:]


def _find_varying_terms(covariances: FloatArray) -> BoolArray:
    return np.diagonal(covariances, axis1=1, axis2=2)[:, :-1] > MIN_VARIANCE


def _minimize_objectives(
    covariances: FloatArray,
    penalty: Penalty,
    initial_slopes: FloatArray,
    tolerance: float,
    max_update_count: int,
) -> tuple[FloatArray, bool]:
    """Return the slopes for each covariance matrix, and whether the solver converged."""
    if penalty.l1_ratio == 0:
        return _solve_ridge(covariances, penalty.strength), True

    strengths = np.array([penalty.strength])
    with config_context(skip_parameter_validation=True):
        paths = [
            enet_path(
                columns[:-1].T,
                columns[-1],
                l1_ratio=penalty.l1_ratio,
                alphas=strengths,
                precompute=False,
                # The solver overwrites this array.
                coef_init=initial_slopes.copy(),
                check_input=False,
                tol=tolerance,
                max_iter=max_update_count // len(initial_slopes),
            )
            for columns in _build_equivalent_columns(covariances)
        ]
    _, slopes, duality_gaps = (np.array(values)[..., 0] for values in zip(*paths, strict=True))
    response_variances = np.maximum(covariances[:, -1, -1], MIN_VARIANCE)
    unconverged_share = np.mean(duality_gaps > CONVERGENCE_TOLERANCE * response_variances)
    return slopes, bool(unconverged_share <= MAX_UNCONVERGED_SHARE)


def _solve_ridge(covariances: FloatArray, strength: float) -> FloatArray:
    gram_matrices, cross_covariances = covariances[:, :-1, :-1], covariances[:, :-1, -1:]
    # A resample's Gram matrix can be singular, and a smaller strength would be lost to rounding.
    diagonal = max(strength, MIN_VARIANCE) * np.eye(gram_matrices.shape[1])
    return np.linalg.solve(gram_matrices + diagonal, cross_covariances)[..., 0].astype(np.float64)


def _build_equivalent_columns(covariances: FloatArray) -> FloatArray:
    """Return the columns of square data sets whose second moments equal `covariances`."""
    # Cholesky would fail on a singular matrix.
    eigenvalues, eigenvectors = np.linalg.eigh(covariances)
    row_count = covariances.shape[1]
    columns = eigenvectors * np.sqrt(row_count * eigenvalues.clip(min=0))[:, np.newaxis, :]
    columns[:, :-1][~_find_varying_terms(covariances)] = 0
    return np.ascontiguousarray(columns)


def _compute_p_values(samples: FloatArray) -> FloatArray:
    tail_counts = np.minimum((samples <= 0).sum(axis=0), (samples >= 0).sum(axis=0))
    sample_counts = (~np.isnan(samples)).sum(axis=0)
    p_values: FloatArray = np.minimum(1, 2 * (1 + tail_counts) / (sample_counts + 1))
    return p_values
