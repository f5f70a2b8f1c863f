"""Ordinary least squares with classical or cluster-robust intervals."""

import numpy as np
from statsmodels.regression.linear_model import OLS

from signal_caller.inference.comparison import FloatArray
from signal_caller.inference.regression_types import SIGNIFICANCE_LEVEL, IntArray, Slopes


def fit_least_squares(
    predictors: FloatArray, response: FloatArray, cluster_ids: IntArray
) -> Slopes:
    """Where rows repeat a cluster, each term takes the wider of its two intervals.

    Classical errors are too small for a predictor that follows the clusters, and cluster-robust
    errors are too small for a level that few clusters have.
    """
    classical = OLS(response, np.insert(predictors, 0, 1, axis=1), hasconst=True).fit(method="qr")
    intervals, p_values = classical.conf_int(SIGNIFICANCE_LEVEL), classical.pvalues

    if 1 < len(np.unique(cluster_ids)) < len(response):
        clustered = classical.get_robustcov_results("cluster", groups=cluster_ids, use_t=True)
        clustered_intervals = clustered.conf_int(SIGNIFICANCE_LEVEL)
        is_wider = np.ptp(clustered_intervals, axis=1) > np.ptp(intervals, axis=1)
        intervals = np.where(is_wider[:, np.newaxis], clustered_intervals, intervals)
        p_values = np.where(is_wider, clustered.pvalues, p_values)

    return Slopes(classical.params[1:], intervals[1:, 0], intervals[1:, 1], p_values[1:])
