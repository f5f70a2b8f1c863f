import pytest

from test.analyze.support import (
    RECEIVER_ID,
    build_spec,
    get_messages,
    get_row_labels,
    get_stream_error,
    run_analysis,
)
from test.support.dataset import create_play_log, create_team_play

GAME_COUNT = 10


@pytest.fixture(autouse=True)
def create_plays(session, create_games):
    """In game k (from 1) he catches a k-yard pass in Q1 and a 2k-yard pass in Q2.

    The team has a play without him in Q3, and none in Q4. Only game 1 has overtime.
    """
    games = create_games(has_overtime=[True] + [False] * (GAME_COUNT - 1))
    for number, game in enumerate(games, start=1):
        for quarter in (1, 2):
            play = create_team_play(
                session, game, quarter, quarter=quarter, score_margin=number % 3
            )
            yards = number * quarter
            create_play_log(session, RECEIVER_ID, play, rec_yds=yards, air_yds=2 * yards)
        create_team_play(session, game, 3, quarter=3)


def build_yards_spec(*fields, **overrides):
    return build_spec(fields=fields, response="recYds", **overrides)


def get_estimates(result):
    return [item["est"] for item in result["coefficients"]]


def test_every_game_has_four_zero_filled_quarters_and_overtime_only_if_played(free_client):
    result = run_analysis(free_client, build_yards_spec("quarter"))

    assert (result["n"], result["gameCount"]) == (41, 10)
    assert get_estimates(result) == pytest.approx([5.5, -5.5, -5.5, -5.5])


def test_every_game_has_four_downs(free_client):
    result = run_analysis(free_client, build_yards_spec("down"))

    assert (result["n"], result["nLabel"]) == (40, "Downs")
    assert get_row_labels(result)[0] == "2nd down vs 1st down (baseline)"


def test_stat_predictor_is_summed_over_the_same_plays_as_the_response(free_client):
    result = run_analysis(free_client, build_yards_spec("airYds", "down"))

    assert get_estimates(result) == pytest.approx([0.5, 0, 0, 0])


def test_filtered_quarters_do_not_become_rows_of_zeros(elite_client):
    spec = build_yards_spec("quarter", filters=[("quarter", "in", [2, 3])])

    result = run_analysis(elite_client, spec)

    assert (result["n"], get_row_labels(result)) == (20, ["Q3 vs Q2 (baseline)"])


def test_row_without_an_offensive_play_has_no_score_margin_and_is_reported(free_client):
    result = run_analysis(free_client, build_yards_spec("quarter", "scoreMargin"))

    assert result["n"] == 30
    assert get_messages(result, "excluded") == ["11 quarters left out: the offense ran no play."]


def test_minimum_applies_to_games_and_not_to_quarters(elite_client):
    spec = build_yards_spec("quarter", filters=[("week", "between", [1, 9])])

    error = get_stream_error(elite_client, spec)

    assert error["code"] == "too_few_games"
    assert "needs at least 10 and has 9" in error["message"]


def test_level_seen_in_fewer_than_four_games_gets_no_bootstrap_interval(free_client):
    result = run_analysis(free_client, build_yards_spec("quarter", reg="ridge", strength=0.1))

    *_, fourth_quarter, overtime = result["coefficients"]
    assert [overtime[name] for name in ("level", "lo95", "hi95", "p")] == ["OT", None, None, None]
    assert fourth_quarter["hi95"] < 0
    assert get_messages(result, "rareLevel") == [
        "Seen in fewer than 4 games: OT. Those comparisons get no range or p-value."
    ]
