import numpy as np
import pytest
import statsmodels.api as sm
from statsmodels.stats.outliers_influence import variance_inflation_factor

from signal_caller.inference.regression import fit_regression
from signal_caller.inference.regression_checks import (
    compute_normality_p_value,
    compute_vifs,
    find_independent_columns,
    sample_evenly,
)


@pytest.fixture
def generator():
    return np.random.default_rng(1)


def test_standardized_beta_of_one_predictor_is_its_correlation(generator):
    predictor = generator.normal(50, 12, 40)
    response = 0.3 * predictor + generator.normal(0, 4, 40)

    (term,) = fit_regression(predictor[:, None], response, np.arange(40)).terms

    expected = np.corrcoef(predictor, response)[0, 1]
    assert term.standardized_beta == pytest.approx(expected)


def test_predictor_that_follows_the_clusters_gets_the_cluster_robust_interval(generator):
    cluster_ids = np.repeat(np.arange(30), 10)
    predictors = generator.normal(size=(30, 1))[cluster_ids]
    response = generator.normal(0, 3, 30)[cluster_ids] + generator.normal(size=300)

    (term,) = fit_regression(predictors, response, cluster_ids).terms

    expected = sm.OLS(response, sm.add_constant(predictors)).fit(
        cov_type="cluster", cov_kwds={"groups": cluster_ids}, use_t=True
    )
    assert term.interval == pytest.approx(expected.conf_int()[1], abs=1e-10)
    assert term.p_value == pytest.approx(expected.pvalues[1], abs=1e-10)


def test_level_of_one_cluster_keeps_the_classical_interval(generator):
    predictors = (np.arange(120) == 0).astype(float)[:, None]
    response = generator.normal(size=120)

    (term,) = fit_regression(predictors, response, np.repeat(np.arange(30), 4)).terms

    expected = sm.OLS(response, sm.add_constant(predictors)).fit()
    assert term.interval == pytest.approx(expected.conf_int()[1], abs=1e-10)
    assert term.p_value == pytest.approx(expected.pvalues[1], abs=1e-10)


def test_exact_fit_has_estimates_but_no_intervals(generator):
    predictors = generator.normal(size=(20, 2))

    regression = fit_regression(predictors, 3 + 2 * predictors[:, 0], np.arange(20))

    assert regression.is_exact
    assert regression.intercept == pytest.approx(3)
    assert [(term.estimate, term.interval, term.p_value) for term in regression.terms] == [
        (pytest.approx(2), None, None),
        (0, None, None),
    ]


def test_constant_and_later_collinear_columns_are_not_independent(generator):
    first, second, third = generator.normal(size=(3, 25))
    columns = [np.full(25, 0.1), first, second, 5 + first - 2 * second, third]

    assert find_independent_columns(columns) == [1, 2, 4]


def test_vifs_match_statsmodels(generator):
    first, second, noise = generator.normal(size=(3, 60))
    columns = [first, second, first + second + 0.2 * noise]

    design_matrix = sm.add_constant(np.column_stack(columns))
    expected = [variance_inflation_factor(design_matrix, index) for index in (1, 2, 3)]
    assert compute_vifs(columns) == pytest.approx(expected)


def test_normality_test_separates_skewed_from_normal_residuals(generator):
    assert compute_normality_p_value(generator.exponential(size=20_000)) < 0.001
    assert compute_normality_p_value(generator.normal(size=20_000)) > 0.05


@pytest.mark.parametrize(("size", "expected"), [(9, [0, 4, 8]), (2, [0, 1])])
def test_even_sample_keeps_both_ends(size, expected):
    assert sample_evenly(np.arange(size), 3).tolist() == expected
