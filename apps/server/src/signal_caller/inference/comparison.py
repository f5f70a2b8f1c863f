"""Compares the means of two samples: bootstrap intervals, Welch's t-test and Cohen's d.

Intervals are expanded percentile intervals (Hesterberg, arXiv:1411.5279), because plain
percentile intervals are too narrow for a handful of games. A statistic that does not exist is None.
"""

from dataclasses import dataclass
from math import sqrt
from typing import NamedTuple

import numpy as np
from numpy.typing import ArrayLike, NDArray
from scipy import special

RESAMPLE_COUNT = 2000
CONFIDENCE_LEVEL = 0.90
# Sums of decimal points differ in their last bits; rounding makes equal values compare equal.
SIGNIFICANT_DECIMALS = 9

FloatArray = NDArray[np.float64]


class Interval(NamedTuple):
    low: float
    high: float


@dataclass(frozen=True)
class SampleSummary:
    size: int
    mean: float | None = None
    median: float | None = None
    interval: Interval | None = None
    # At least two values, all equal.
    is_constant: bool = False


@dataclass(frozen=True)
class Comparison:
    sample_a: SampleSummary
    sample_b: SampleSummary
    # mean(B) - mean(A)
    difference: float | None = None
    interval: Interval | None = None
    p_value: float | None = None
    cohens_d: float | None = None


def compare_samples(values_a: ArrayLike, values_b: ArrayLike) -> Comparison:
    """The result depends only on the two multisets of values, not on their order."""
    sample_a, sample_b = _normalize_sample(values_a), _normalize_sample(values_b)
    # Seeds follow the samples, not the sides, so that "home" and "away" get the same verdict.
    seed_a, seed_b = (0, 1) if sample_a.tolist() <= sample_b.tolist() else (1, 0)
    means_a, means_b = _resample_means(sample_a, seed_a), _resample_means(sample_b, seed_b)
    summary_a, summary_b = (
        _summarize_sample(sample_a, means_a),
        _summarize_sample(sample_b, means_b),
    )
    if summary_a.mean is None or summary_b.mean is None:
        return Comparison(summary_a, summary_b)

    difference = round(summary_b.mean - summary_a.mean, SIGNIFICANT_DECIMALS)
    if min(sample_a.size, sample_b.size) < 2:
        return Comparison(summary_a, summary_b, difference)
    if summary_a.is_constant and summary_b.is_constant:
        # The limit of Welch's test as both variances go to zero.
        p_value = 1.0 if difference == 0 else 0.0
        return Comparison(
            summary_a, summary_b, difference, Interval(difference, difference), p_value
        )

    sizes = np.array([sample_a.size, sample_b.size])
    variances = np.array([sample_a.var(ddof=1), sample_b.var(ddof=1)])
    mean_variances = variances / sizes
    standard_error = sqrt(mean_variances.sum())
    plug_in_standard_error = sqrt((mean_variances * (sizes - 1) / sizes).sum())
    welch_df = mean_variances.sum() ** 2 / (mean_variances**2 / (sizes - 1)).sum()
    pooled_deviation = sqrt(np.average(variances, weights=sizes - 1))
    return Comparison(
        summary_a,
        summary_b,
        difference,
        interval=_compute_interval(
            means_b - means_a, standard_error / plug_in_standard_error, welch_df
        ),
        p_value=float(2 * special.stdtr(welch_df, -abs(difference) / standard_error)),
        cohens_d=difference / pooled_deviation,
    )


def _normalize_sample(values: ArrayLike) -> FloatArray:
    return np.sort(np.asarray(values, dtype=np.float64).round(SIGNIFICANT_DECIMALS))


def _resample_means(sample: FloatArray, seed: int) -> FloatArray:
    if sample.size == 0:
        return sample
    generator = np.random.default_rng(seed)
    means: FloatArray = generator.choice(sample, (RESAMPLE_COUNT, sample.size)).mean(axis=1)
    return means


def _summarize_sample(sample: FloatArray, resampled_means: FloatArray) -> SampleSummary:
    size = sample.size
    if size == 0:
        return SampleSummary(size)
    mean, median = float(sample.mean()), float(np.median(sample))
    if size == 1:
        return SampleSummary(size, mean, median)
    interval = _compute_interval(resampled_means, sqrt(size / (size - 1)), size - 1)
    return SampleSummary(size, mean, median, interval, is_constant=bool(np.ptp(sample) == 0))


def _compute_interval(
    estimates: FloatArray, expansion_factor: float, degrees_of_freedom: float
) -> Interval:
    # stdtrit and ndtr are t.ppf and norm.cdf without the call overhead of scipy.stats.
    t_quantile = special.stdtrit(degrees_of_freedom, (1 + CONFIDENCE_LEVEL) / 2)
    tail_probability = special.ndtr(-expansion_factor * t_quantile)
    bounds = np.quantile(estimates, [tail_probability, 1 - tail_probability])
    return Interval(*bounds.round(SIGNIFICANT_DECIMALS).tolist())
