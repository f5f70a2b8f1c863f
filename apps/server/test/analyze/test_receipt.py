import math

import pytest

from test.analyze.support import (
    build_predictor,
    build_spec,
    get_messages,
    get_row_labels,
    run_analysis,
)
from test.support.dataset import publish_dataset

TARGETS = [4, 9, 6, 12, 3, 8, 10, 5, 7, 11, 2, 13]
NOISE = [0.5, -0.3, -0.6, 0.4, 0.1, 0.7, -0.5, -0.2, 0.3, -0.4, -0.1, 0.1]
ROOFS = ["dome", "outdoor", "outdoor"] * 4


def add_noise(values):
    return [value + noise for value, noise in zip(values, NOISE, strict=True)]


POINTS = add_noise([2 * count for count in TARGETS])


@pytest.mark.parametrize(
    ("points", "options", "expected"),
    [
        (POINTS, {}, "Alex Rivers had more points with more targets."),
        (
            add_noise([30 - count for count in TARGETS]),
            {},
            "Alex Rivers had fewer points with more targets.",
        ),
        (
            add_noise([10] * 12),
            {},
            "Alex Rivers’ games show no clear link between PPR points and targets.",
        ),
        (
            add_noise([20, 10, 10] * 4),
            {"fields": ["roof"]},
            "Alex Rivers had more points in domes than outdoors.",
        ),
        (
            add_noise([(count - 5) ** 2 for count in TARGETS]),
            {"model": "polynomial", "degree": 2},
            "Alex Rivers’ PPR points changed with targets along a curve.",
        ),
        (TARGETS, {}, "Alex Rivers’ PPR points in these games followed exactly from targets."),
    ],
)
def test_headline_claims_only_what_the_intervals_support(
    free_client, create_games, points, options, expected
):
    create_games(fp_ppr=points, targets=TARGETS, roof=ROOFS)

    assert run_analysis(free_client, build_spec(**options))["headline"] == expected


def test_headline_qualifies_an_effect_that_another_predictor_reverses(free_client, create_games):
    # Points rise with targets, but fall with them at equal catches.
    catches = [count // 2 + index % 2 for index, count in enumerate(TARGETS)]
    points = add_noise([5 * caught - count for caught, count in zip(catches, TARGETS, strict=True)])
    create_games(fp_ppr=points, targets=TARGETS, rec=catches)

    result = run_analysis(free_client, build_spec(fields=["rec", "targets"]))

    assert result["headline"] == "Alex Rivers had fewer points with more targets, all else equal."


def test_headline_does_not_rest_on_a_level_from_one_game(free_client, create_games):
    create_games(fp_ppr=add_noise([40] + [10] * 11), roof=["dome"] + ["outdoor"] * 11)

    result = run_analysis(free_client, build_spec(fields=["roof"]))

    assert result["coefficients"][0]["excludesZero"]
    assert result["headline"].endswith("but luck could explain it.")


@pytest.mark.parametrize(
    ("field_id", "baseline", "expected"),
    [
        ("roof", None, "Dome vs Outdoor (baseline)"),
        ("roof", "dome", "Outdoor vs Dome (baseline)"),
        ("primeTime", None, "Daytime vs Prime time (baseline)"),
        ("primeTime", "false", "Prime time vs Daytime (baseline)"),
        ("primeTime", "Daytime", "Prime time vs Daytime (baseline)"),
    ],
)
def test_baseline_is_the_requested_or_most_frequent_or_first_level(
    free_client, create_games, field_id, baseline, expected
):
    create_games(fp_ppr=POINTS, roof=ROOFS, prime_time=[False, True] * 6)
    spec = build_spec(predictors=[build_predictor(field_id, baseline=baseline)])

    assert get_row_labels(run_analysis(free_client, spec)) == [expected]


def test_position_group_defaults_to_the_last_three_seasons(session, free_client, create_games):
    create_games(fp_ppr=POINTS, targets=TARGETS)
    publish_dataset(session, first_season=2016)

    assert run_analysis(free_client, build_spec("WR"))["seasons"] == [2022, 2024]


def test_exponential_model_is_on_the_log_scale_with_a_percent_change(free_client, create_games):
    create_games(fp_ppr=[1.2**count for count in TARGETS], targets=TARGETS)

    result = run_analysis(free_client, build_spec(model="exponential"))

    (coefficient,) = result["coefficients"]
    assert (coefficient["est"], coefficient["percentChange"]) == pytest.approx((math.log(1.2), 20))
    assert result["fitNote"].endswith("R² and RMSE are on the log scale.")


def test_exponential_model_excludes_and_counts_nonpositive_rows(free_client, create_games):
    create_games(fp_ppr=[0, -1.5, *POINTS[2:]], targets=TARGETS)

    result = run_analysis(free_client, build_spec(model="exponential"))

    assert result["n"] == 10
    assert get_messages(result, "excluded") == [
        "2 games left out: an exponential model needs PPR points above 0."
    ]


def test_games_without_a_predictor_value_are_counted_by_reason(free_client, create_games):
    create_games(fp_ppr=POINTS, roof=ROOFS, temp_f=[None, 40, 70] * 4)

    result = run_analysis(free_client, build_spec(fields=["tempF"]))

    assert get_messages(result, "excluded") == ["4 games left out: played indoors."]


def test_constant_and_collinear_predictors_are_dropped_by_name(free_client, create_games):
    create_games(fp_ppr=POINTS, targets=TARGETS, air_yds=[9 * count + 1 for count in TARGETS])
    spec = build_spec(fields=["surface", "targets", "airYds"], model="polynomial", degree=2)

    result = run_analysis(free_client, spec)

    assert [item["term"] for item in result["coefficients"]] == ["targets", "targets^2"]
    assert get_messages(result, "dropped") == [
        "Dropped for never changing: Surface.",
        "Dropped for repeating other predictors: Air yards and Air yards².",
    ]


def test_vif_over_ten_is_a_warning(free_client, create_games):
    # The two deviations are orthogonal, so the VIF is 1 + 4² / 1².
    create_games(fp_ppr=POINTS, targets=[2, 2, 10, 10] * 3, air_yds=[1, 3, 9, 11] * 3)

    result = run_analysis(free_client, build_spec(fields=["targets", "airYds"]))

    (diagnostic,) = [item for item in result["diagnostics"] if item["kind"] == "vif"]
    assert diagnostic["severity"] == "warning"
    assert diagnostic["message"].startswith(
        "VIF is over 10 for Targets (17.0) and Air yards (17.0)"
    )


def test_vif_ignores_polynomial_powers(free_client, create_games):
    create_games(fp_ppr=POINTS, targets=TARGETS)

    result = run_analysis(free_client, build_spec(model="polynomial", degree=4))

    assert get_messages(result, "vif") == []


def test_lasso_names_the_terms_that_it_zeroed(free_client, create_games):
    create_games(fp_ppr=POINTS, targets=TARGETS)

    result = run_analysis(
        free_client, build_spec(fields=["targets", "week"], reg="lasso", strength=1)
    )

    assert [item["isZeroed"] for item in result["coefficients"]] == [False, True]
    assert get_messages(result, "zeroed") == ["Lasso zeroed Week."]


@pytest.mark.parametrize(
    ("response", "field_id", "expected"),
    [
        (
            "fpPpr",
            "rec",
            ["The formula for PPR points includes catches, so that link is built in."],
        ),
        (
            "rec",
            "fpPpr",
            ["The same plays count toward catches and PPR points, so that link is built in."],
        ),
        ("fpPpr", "targets", []),
    ],
)
def test_predictor_in_the_response_formula_is_pointed_out(
    free_client, create_games, response, field_id, expected
):
    create_games(fp_ppr=POINTS, targets=TARGETS, rec=TARGETS)

    result = run_analysis(free_client, build_spec(fields=[field_id], response=response))

    assert get_messages(result, "formula") == expected


@pytest.mark.parametrize(("outlier", "expected"), [(0, "ok"), (60, "warning")])
def test_normality_note_warns_of_an_outlier(free_client, create_games, outlier, expected):
    create_games(fp_ppr=[*POINTS[:5], POINTS[5] + outlier, *POINTS[6:]], targets=TARGETS)

    diagnostics = run_analysis(free_client, build_spec())["diagnostics"]

    assert [item["severity"] for item in diagnostics if item["kind"] == "normality"] == [expected]
