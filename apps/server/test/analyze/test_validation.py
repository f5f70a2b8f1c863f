import pytest

from signal_caller.analyze import limits
from test.analyze.support import (
    build_predictor,
    build_spec,
    get_stream_error,
    get_used_run_count,
    run_analysis,
)
from test.support.api import get_error

POINTS = [8, 21, 13, 5, 17, 11, 24]
TARGETS = [4, 9, 6, 5, 7, 8, 12]
NINE_FIELDS = ["targets", "rec", "recYds", "recTd", "airYds", "week", "season", "roof", "surface"]


@pytest.fixture
def seven_games(create_games):
    create_games(fp_ppr=POINTS, targets=TARGETS, location=["home"] * 4 + ["away"] * 3)


@pytest.mark.usefixtures("seven_games")
@pytest.mark.parametrize(
    ("options", "expected"),
    [
        ({"reg": "lasso", "strength": 0}, "lambda: Input should be greater than 0"),
        ({"reg": "ridge", "strength": -1}, "lambda: Input should be greater than 0"),
        ({"reg": "ridge", "strength": 1e308}, "lambda: Input should be less than or equal"),
        ({"reg": "ridge", "strength": True}, "lambda: Input should be a valid number"),
        ({"reg": "lasso"}, "lambda is required"),
        ({"reg": "elasticnet", "strength": 1}, "alpha is required"),
        ({"reg": "elasticnet", "strength": 1, "alpha": 1.1}, "alpha: Input should be less than"),
        ({"reg": "elasticnet", "strength": 1, "alpha": -0.1}, "alpha: Input should be greater"),
        ({"model": "polynomial"}, "degree is required"),
        ({"model": "polynomial", "degree": 1}, "degree: Input should be greater than"),
        ({"model": "polynomial", "degree": 5}, "degree: Input should be less than"),
        ({"model": "polynomial", "degree": 2, "fields": ["roof"]}, "one numeric predictor"),
        ({"fields": []}, "predictors: List should have at least 1 item"),
        ({"fields": NINE_FIELDS}, "predictors: List should have at most 8 items"),
        ({"fields": ["week", "week"]}, "predictors: duplicate field 'week'"),
        ({"fields": ["fpPpr"]}, "must differ from response"),
        ({"fields": ["gameState"]}, "gameState cannot be a predictor"),
        ({"fields": ["quarter", "snaps"]}, "predictors.1.field: snaps is game-only"),
        ({"fields": ["scoreMargin"], "response": "snaps"}, "response: snaps is game-only"),
        ({"fields": ["snaps"], "filters": [("down", "in", [1])]}, "snaps is game-only"),
        ({"response": "height"}, "response: unknown stat 'height'"),
        ({"predictors": [{"field": "height", "kind": "numeric"}]}, "unknown field 'height'"),
        ({"predictors": [build_predictor("roof", kind="numeric")]}, "roof is categorical"),
        ({"predictors": [build_predictor("roof", baseline="tent")]}, "unknown level 'tent'"),
        ({"predictors": [build_predictor("week", baseline="1")]}, "unknown level '1' of week"),
    ],
)
def test_invalid_spec_is_refused_before_the_stream(elite_client, options, expected):
    response = elite_client.post("/analyze/run", json=build_spec(**options))

    assert response.status_code == 422
    assert expected in response.json()["message"]
    assert get_used_run_count(elite_client) == 0


@pytest.mark.usefixtures("seven_games")
@pytest.mark.parametrize(
    ("options", "code", "expected"),
    [
        (
            {"fields": ["targets", "week"]},
            "too_few_games",
            "Too few games for this model. It needs at least 8 and has 7.",
        ),
        (
            {"seasons": [1999, 1999]},
            "too_few_games",
            "Too few games for this model. It needs at least 7 and has none.",
        ),
        ({"response": "passYds"}, "invalid_model", "Nothing to explain."),
        ({"fields": ["surface"]}, "invalid_model", "Nothing to compare."),
        (
            {"predictors": [build_predictor("location", baseline="neutral")]},
            "invalid_model",
            "No games for this baseline. “Neutral” never occurs",
        ),
    ],
)
def test_model_that_the_games_cannot_support_uses_no_run(free_client, options, code, expected):
    error = get_stream_error(free_client, build_spec(**options))

    assert error["code"] == code
    assert error["message"].startswith(expected)
    assert get_used_run_count(free_client) == 0


@pytest.mark.usefixtures("seven_games")
def test_parameter_count_plus_five_games_are_enough(free_client):
    assert run_analysis(free_client, build_spec())["n"] == 7


@pytest.mark.usefixtures("seven_games")
@pytest.mark.parametrize(
    ("options", "status_code", "code"),
    [
        ({"subject": "nobody"}, 404, "not_found"),
        ({"filters": [("windMph", "between", [10, None])]}, 403, "elite_required"),
    ],
)
def test_refusal_has_its_own_status(free_client, options, status_code, code):
    response = free_client.post("/analyze/run", json=build_spec(**options))

    assert get_error(response) == (status_code, code)


def test_run_needs_a_token(anonymous_client):
    assert anonymous_client.post("/analyze/run", json=build_spec()).status_code == 401


@pytest.mark.dataset("sample")
@pytest.mark.parametrize(
    ("limit_name", "limit", "expected"),
    [
        ("MAX_ROW_COUNT", 1000, "rows and the limit is 1,000."),
        ("MAX_TERM_COUNT", 10, "It has 11 and the limit for these games is 10. Remove “Opponent”"),
        ("MAX_CELL_COUNT", 20_000, "Too many effects for one model."),
    ],
)
def test_model_past_a_size_limit_is_refused(free_client, monkeypatch, limit_name, limit, expected):
    monkeypatch.setattr(limits, limit_name, limit)

    error = get_stream_error(free_client, build_spec("WR", ["quarter", "opponent"]))

    assert error["code"] == "invalid_model"
    assert expected in error["message"]


@pytest.mark.dataset("nflverse")
def test_every_quarterback_opponent_and_team_are_too_many_terms(free_client):
    spec = build_spec("WR", ["quarterback", "opponent", "team"], seasons=[2016, 2026])

    error = get_stream_error(free_client, spec)

    assert error["message"].endswith("is 64. Remove “Quarterback” or try fewer seasons.")
