"""Compares the endpoint with statsmodels and scikit-learn on rows that pandas builds apart."""

import numpy as np
import pandas as pd
import pytest
import statsmodels.formula.api as smf
from sklearn.linear_model import ElasticNet, Ridge
from sklearn.preprocessing import scale

from test.analyze.support import RECEIVER_ID, build_spec, get_row_labels, run_analysis

pytestmark = pytest.mark.dataset("sample")

GAMES_SQL = """
    SELECT logs.*, games.week, games.roof, games.has_overtime
    FROM player_game_logs logs
    JOIN games ON games.id = logs.game_id
    JOIN players ON players.id = logs.player_id
    WHERE logs.active AND NOT games.is_playoff AND players.position = 'WR'
    ORDER BY logs.player_id, games.game_date
"""


@pytest.fixture
def receiver_games(engine):
    return pd.read_sql(GAMES_SQL, engine)


@pytest.fixture
def games(receiver_games):
    return receiver_games[receiver_games.player_id == RECEIVER_ID]


@pytest.fixture
def quarters(engine, games):
    plays = pd.read_sql_table("play_logs", engine)
    totals = plays[plays.player_id == RECEIVER_ID].groupby(["game_id", "quarter"]).fp_ppr.sum()
    index = [
        (game.game_id, quarter)
        for game in games.itertuples()
        for quarter in range(1, 6 if game.has_overtime else 5)
    ]
    return totals.reindex(index, fill_value=0).reset_index()


def tabulate_result(result):
    return pd.DataFrame(result["coefficients"])[["est", "lo95", "hi95", "p"]].to_numpy()


def tabulate_fit(fit):
    return np.column_stack([fit.params, fit.conf_int(), fit.pvalues])[1:]


def tabulate_wider_intervals(model, groups):
    classical = tabulate_fit(model.fit())
    options = {"groups": pd.factorize(groups)[0]}
    clustered = tabulate_fit(model.fit(cov_type="cluster", cov_kwds=options, use_t=True))
    pairs = zip(classical, clustered, strict=True)
    return np.array([max(pair, key=lambda row: row[2] - row[1]) for pair in pairs])


def build_polynomial_formula(degree):
    powers = [
        f"I(center({name}) ** {power})"
        for name in ("targets", "week")
        for power in range(1, degree + 1)
    ]
    return f"fp_ppr ~ roof + {' + '.join(powers)}"


@pytest.mark.parametrize(
    ("model", "degree", "formula"),
    [
        ("linear", None, "fp_ppr ~ roof + targets + week"),
        ("exponential", None, "np.log(fp_ppr) ~ roof + targets + week"),
        *(("polynomial", degree, build_polynomial_formula(degree)) for degree in (2, 3, 4)),
    ],
)
def test_one_player_matches_the_statsmodels_formula(free_client, games, model, degree, formula):
    spec = build_spec(fields=["roof", "targets", "week"], model=model, degree=degree)

    result = run_analysis(free_client, spec)

    expected = smf.ols(formula, games[games.fp_ppr > 0] if model == "exponential" else games).fit()
    assert tabulate_result(result) == pytest.approx(tabulate_fit(expected), abs=1e-8)
    assert [result[name] for name in ("n", "intercept", "r2", "adjR2", "rmse")] == pytest.approx(
        [
            expected.nobs,
            expected.params["Intercept"],
            expected.rsquared,
            expected.rsquared_adj,
            np.sqrt(expected.ssr / expected.nobs),
        ],
        abs=1e-8,
    )
    assert result["residuals"] == pytest.approx(expected.resid.tolist(), abs=1e-3)
    assert result["fitted"] == pytest.approx(expected.fittedvalues.tolist(), abs=1e-3)


def test_quarters_are_compared_with_q1_and_clustered_by_game(free_client, quarters):
    result = run_analysis(free_client, build_spec(fields=["quarter"]))

    expected = tabulate_wider_intervals(smf.ols("fp_ppr ~ C(quarter)", quarters), quarters.game_id)
    assert get_row_labels(result) == [
        f"{name} vs Q1 (baseline)" for name in ("Q2", "Q3", "Q4", "OT")
    ]
    assert tabulate_result(result) == pytest.approx(expected, abs=1e-8)
    assert (result["n"], result["nLabel"]) == (len(quarters), "Quarters")


def test_position_group_is_clustered_by_player(free_client, receiver_games):
    result = run_analysis(free_client, build_spec("WR", ["targets", "week"]))

    model = smf.ols("fp_ppr ~ targets + week", receiver_games)
    expected = tabulate_wider_intervals(model, receiver_games.player_id)
    assert tabulate_result(result) == pytest.approx(expected, abs=1e-8)
    assert (result["n"], result["player"]) == (len(receiver_games), None)


def test_charts_of_a_large_sample_get_500_points(free_client):
    result = run_analysis(free_client, build_spec("WR"))

    assert result["n"] > 500
    assert (len(result["fitted"]), len(result["residuals"])) == (500, 500)


@pytest.mark.parametrize(
    ("reg", "alpha", "create_model"),
    [
        ("lasso", None, lambda _: ElasticNet(0.3, l1_ratio=1, tol=1e-12)),
        ("elasticnet", 0.25, lambda _: ElasticNet(0.3, l1_ratio=0.25, tol=1e-12)),
        ("elasticnet", 0, lambda row_count: Ridge(0.3 * row_count)),
        ("ridge", None, lambda row_count: Ridge(0.3 * row_count)),
    ],
)
def test_regularized_estimates_match_scikit_learn(free_client, games, reg, alpha, create_model):
    spec = build_spec(fields=["targets", "rec", "airYds"], reg=reg, strength=0.3, alpha=alpha)

    result = run_analysis(free_client, spec)

    predictors = games[["targets", "rec", "air_yds"]].to_numpy(float)
    slopes = create_model(len(games)).fit(scale(predictors), games.fp_ppr).coef_
    coefficients = pd.DataFrame(result["coefficients"])
    assert coefficients.est.tolist() == pytest.approx(slopes / predictors.std(axis=0), abs=1e-6)
    assert coefficients.effectSize.tolist() == pytest.approx(slopes / games.fp_ppr.std(ddof=0))


@pytest.mark.parametrize(
    ("subject", "unit"), [(RECEIVER_ID, "games"), ("WR", "players"), ("K", "games")]
)
def test_bootstrap_resamples_players_only_where_there_are_ten(free_client, subject, unit):
    result = run_analysis(free_client, build_spec(subject, ["week"], reg="ridge", strength=1))

    assert result["isBootstrap"]
    assert f"1,000 bootstrap fits that resample {unit}." in result["methodNote"]


def test_same_spec_gives_the_same_bootstrap_result(free_client):
    spec = build_spec("WR", ["quarter", "targets"], reg="elasticnet", strength=0.01, alpha=0.5)

    assert run_analysis(free_client, spec) == run_analysis(free_client, spec)
