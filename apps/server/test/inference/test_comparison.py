import json
from dataclasses import asdict
from math import sqrt

import numpy as np
import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from scipy import stats

from signal_caller.inference.comparison import compare_samples

VALUES_A = [4.1, 7.3, 8.0, 9.9, 12.4, 15.0, 3.2, 6.6]
VALUES_B = [7.3, 20.9, 16.4, 37.2, 21.8, 33.5]

samples = st.lists(st.integers(-100, 6000).map(lambda tenths: tenths / 10), max_size=40)
seeded = settings(derandomize=True, deadline=None)


def test_p_value_is_welchs():
    expected = stats.ttest_ind(VALUES_A, VALUES_B, equal_var=False).pvalue

    assert compare_samples(VALUES_A, VALUES_B).p_value == pytest.approx(expected)


def test_cohens_d_uses_the_pooled_standard_deviation():
    # The squared deviations sum to 2 and 20, on 5 degrees of freedom.
    expected = (7 - 2) / sqrt(22 / 5)

    assert compare_samples([1, 2, 3], [4, 6, 8, 10]).cohens_d == pytest.approx(expected)


def test_interval_of_a_small_normal_sample_is_as_wide_as_the_t_interval():
    # A plain percentile interval would be 19% narrower.
    values = stats.norm.ppf(np.linspace(0.05, 0.95, 8))
    expected = stats.ttest_1samp(values, 0).confidence_interval(0.90)

    interval = compare_samples(values, []).sample_a.interval

    assert np.ptp(interval) == pytest.approx(np.ptp(expected), rel=0.05)


def test_interval_of_the_difference_is_as_wide_as_welchs_interval():
    values_a, values_b = (stats.norm.ppf(np.linspace(0.05, 0.95, size)) for size in (30, 6))
    expected = stats.ttest_ind(values_b, values_a, equal_var=False).confidence_interval(0.90)

    interval = compare_samples(values_a, values_b).interval

    assert np.ptp(interval) == pytest.approx(np.ptp(expected), rel=0.05)


def test_single_value_has_a_difference_but_no_uncertainty():
    comparison = compare_samples([1, 3], [7])

    assert comparison.difference == 5
    assert [comparison.sample_b.interval, comparison.interval, comparison.p_value] == [None] * 3


def test_equal_constant_samples_have_a_p_value_of_one():
    assert compare_samples([0.1 + 0.2] * 7, [0.3] * 4).p_value == 1


def test_constant_samples_have_no_effect_size():
    assert compare_samples([0] * 4, [1] * 4).cohens_d is None


@seeded
@given(samples.filter(len), samples.filter(len))
def test_swapping_sides_negates_the_difference(values_a, values_b):
    swapped = compare_samples(values_b, values_a)

    assert swapped.difference == -compare_samples(values_a, values_b).difference


@seeded
@given(samples, samples)
def test_swapping_sides_keeps_the_p_value(values_a, values_b):
    assert (
        compare_samples(values_b, values_a).p_value == compare_samples(values_a, values_b).p_value
    )


def test_swapping_sides_mirrors_the_interval():
    low, high = compare_samples(VALUES_A, VALUES_B).interval

    assert compare_samples(VALUES_B, VALUES_A).interval == pytest.approx((-high, -low))


@seeded
@given(samples, samples, st.randoms())
def test_row_order_changes_nothing(values_a, values_b, random):
    shuffled_a, shuffled_b = (random.sample(values, len(values)) for values in (values_a, values_b))

    assert compare_samples(shuffled_a, shuffled_b) == compare_samples(values_a, values_b)


@seeded
@given(samples, samples)
def test_every_statistic_is_finite_or_null(values_a, values_b):
    serialized = json.dumps(asdict(compare_samples(values_a, values_b)))

    assert "NaN" not in serialized
    assert "Infinity" not in serialized
