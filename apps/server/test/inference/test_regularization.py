import numpy as np
import pytest
from sklearn.linear_model import ElasticNet, Ridge
from sklearn.preprocessing import scale

from signal_caller.inference.regression import fit_regression
from signal_caller.inference.regression_types import Penalty
from signal_caller.inference.regularization import draw_resample_counts

# pytest resets the filter that the module under test installs.
pytestmark = pytest.mark.filterwarnings("ignore::sklearn.exceptions.ConvergenceWarning")

ROW_COUNT = 80
L1_RATIOS = [1, 0.5, 0]


def build_rows(correlation):
    generator = np.random.default_rng(2)
    covariance = correlation + (1 - correlation) * np.eye(5)
    standardized = generator.multivariate_normal(np.zeros(5), covariance, ROW_COUNT)
    response = 12 + standardized @ [3, -2, 0, 0.5, 0] + generator.normal(0, 2, ROW_COUNT)
    return standardized * [1, 10, 0.2, 40, 3] + 7, response


def fit_with_scikit_learn(standardized, response, penalty):
    if penalty.l1_ratio == 0:
        model = Ridge(alpha=len(response) * penalty.strength)
    else:
        model = ElasticNet(penalty.strength, l1_ratio=penalty.l1_ratio, tol=1e-12, max_iter=10**7)
    return model.fit(standardized, response)


def refit_resamples(predictors, response, cluster_ids, penalty):
    """Refit on each resample's repeated rows. A term that is constant there is NaN."""
    standardized = scale(predictors)
    samples = []
    for counts in draw_resample_counts(cluster_ids.max() + 1):
        rows = np.repeat(np.arange(len(response)), counts[cluster_ids])
        slopes = fit_with_scikit_learn(standardized[rows], response[rows], penalty).coef_
        samples.append(np.where(np.ptp(predictors[rows], axis=0) > 0, slopes, np.nan))
    return np.array(samples) / predictors.std(axis=0)


@pytest.mark.parametrize("correlation", [0, 0.9, 0.999])
@pytest.mark.parametrize("strength", [0.001, 0.1, 2])
@pytest.mark.parametrize("l1_ratio", L1_RATIOS)
def test_estimates_match_scikit_learn_on_the_rows(correlation, strength, l1_ratio):
    predictors, response = build_rows(correlation)
    penalty = Penalty(strength, l1_ratio)

    regression = fit_regression(predictors, response, np.arange(ROW_COUNT), penalty)

    expected = fit_with_scikit_learn(scale(predictors), response, penalty)
    estimates = [term.estimate for term in regression.terms]
    assert estimates == pytest.approx(expected.coef_ / predictors.std(axis=0), abs=1e-6)
    assert regression.fitted == pytest.approx(expected.predict(scale(predictors)), abs=1e-6)
    assert regression.r2 == pytest.approx(expected.score(scale(predictors), response), abs=1e-6)


@pytest.mark.parametrize("cluster_size", [1, 4])
@pytest.mark.parametrize("l1_ratio", L1_RATIOS)
def test_bootstrap_matches_a_plain_refit_on_the_same_resamples(l1_ratio, cluster_size):
    predictors, response = build_rows(correlation=0.8)
    # The last term occurs in two rows, so many resamples lack it.
    predictors = np.column_stack([predictors, np.isin(np.arange(ROW_COUNT), [3, 50])])
    cluster_ids = np.arange(ROW_COUNT) % (ROW_COUNT // cluster_size)
    penalty = Penalty(0.1, l1_ratio)

    regression = fit_regression(predictors, response, cluster_ids, penalty)

    samples = refit_resamples(predictors, response, cluster_ids, penalty)
    assert np.isnan(samples[:, -1]).sum() > 50
    for term, column in zip(regression.terms, samples.T, strict=True):
        values = column[~np.isnan(column)]
        tail_count = min(np.sum(values <= 0), np.sum(values >= 0))
        assert term.interval == pytest.approx(np.percentile(values, [2.5, 97.5]), abs=1e-4)
        assert term.p_value == pytest.approx(min(1, 2 * (1 + tail_count) / (len(values) + 1)))


def test_each_of_1000_resamples_draws_as_many_clusters_as_exist():
    counts = draw_resample_counts(17)

    assert counts.sum(axis=1).tolist() == [17] * 1000
    # A cluster is missed with probability (16/17)^17.
    assert np.mean(counts == 0) == pytest.approx(0.357, abs=0.01)


def test_strong_lasso_zeroes_every_term():
    predictors, response = build_rows(correlation=0)

    regression = fit_regression(predictors, response, np.arange(ROW_COUNT), Penalty(1e6, 1))

    assert {(term.estimate, term.interval, term.p_value) for term in regression.terms} == {
        (0, (0, 0), 1)
    }
    assert (regression.r2, regression.adjusted_r2) == pytest.approx((0, 0))


@pytest.mark.parametrize(("correlation", "expected"), [(0.9, True), (0.9999999, False)])
def test_solver_reports_whether_it_converged_within_its_limit(correlation, expected):
    predictors, response = build_rows(correlation)

    regression = fit_regression(predictors, response, np.arange(ROW_COUNT), Penalty(1e-6, 1))

    assert regression.has_converged is expected
