import pytest

from test.scenario.specs import build_split_spec, get_side_values, run_scenario
from test.support.api import build_filters
from test.support.dataset import (
    create_game,
    create_game_log,
    create_play_log,
    create_team_play,
    publish_dataset,
)

pytestmark = pytest.mark.usefixtures("players")

TRAILING_TARGETS_SPEC = build_split_spec("gameState", "trailing", stat="targets")


def create_played_game(session, week=1, **game_columns):
    game = create_game(session, week, **game_columns)
    create_game_log(session, "player", game)
    return game


def create_trailing_plays(session, play_count, target_count):
    game = create_played_game(session)
    plays = [create_team_play(session, game, index, score_margin=-3) for index in range(play_count)]
    for play in plays[:target_count]:
        create_play_log(session, "player", play, targets=1)


@pytest.mark.parametrize(
    ("game_columns", "spec", "expected_reason"),
    [
        ({"location": "neutral"}, build_split_spec(), "at a neutral site"),
        ({"outcome": "tie"}, build_split_spec("outcome", "win"), "in a tie"),
        ({"surface": None}, build_split_spec("surface", "turf"), "surface not recorded"),
        ({"temp_f": None}, build_split_spec("tempF", [None, 40]), "temperature not recorded"),
        ({"roof": "dome"}, build_split_spec("tempF", [None, 40]), "played indoors"),
        ({"has_plays": False}, TRAILING_TARGETS_SPEC, "no play-by-play yet"),
        (
            {"wind_mph": None},
            build_split_spec(filters=build_filters(("windMph", "between", [5, None]))),
            "wind not recorded",
        ),
        (
            {},
            build_split_spec(filters=build_filters(("quarter", "eq", [5]))),
            "no play matched the filters",
        ),
    ],
)
def test_excluded_game_is_reported(session, elite_client, game_columns, spec, expected_reason):
    create_played_game(session, **game_columns)

    result = run_scenario(elite_client, spec)

    assert get_side_values(result) == ([], [])
    assert result["exclusions"] == [{"gameCount": 1, "reason": expected_reason}]


def test_game_that_fails_a_filter_is_not_reported_as_excluded(session, free_client):
    create_played_game(session, surface="turf", location="neutral")
    spec = build_split_spec(filters=build_filters(("surface", "eq", ["grass"])))

    assert run_scenario(free_client, spec)["exclusions"] == []


def test_play_level_split_is_a_rate_per_ten_team_plays(session, free_client):
    create_trailing_plays(session, play_count=8, target_count=2)

    assert get_side_values(run_scenario(free_client, TRAILING_TARGETS_SPEC)) == ([], [2.5])


def test_player_with_no_stat_in_five_team_plays_scores_zero(session, free_client):
    create_trailing_plays(session, play_count=5, target_count=0)

    assert get_side_values(run_scenario(free_client, TRAILING_TARGETS_SPEC)) == ([], [0])


def test_four_team_plays_are_too_few_for_a_rate(session, free_client):
    create_trailing_plays(session, play_count=4, target_count=2)

    assert get_side_values(run_scenario(free_client, TRAILING_TARGETS_SPEC)) == ([], [])


def test_play_level_filter_keeps_totals(session, elite_client):
    create_trailing_plays(session, play_count=3, target_count=2)
    filters = build_filters(("gameState", "eq", ["trailing"]))

    result = run_scenario(elite_client, build_split_spec(stat="targets", filters=filters))

    assert get_side_values(result) == ([], [2])


def test_play_level_result_names_the_last_week_with_plays(session, free_client):
    publish_dataset(session, last_week=17, is_last_week_complete=False, last_play_week=10)

    label = run_scenario(free_client, TRAILING_TARGETS_SPEC)["freshness"]["label"]

    assert label == "Data through 2024 Week 17 (partial) · Plays through 2024 Week 10"


@pytest.mark.parametrize(
    ("field", "value", "expected_labels", "expected_title"),
    [
        ("location", "home", ("Away", "Home"), "Rivers at home"),
        ("tempF", [None, 40], ("Over 40°F", "40°F or less"), "Rivers at 40°F or less"),
        ("week", [10, None], ("Before Week 10", "Week 10 or later"), "Rivers in Week 10 or later"),
        ("season", [2024, 2024], ("Other seasons", "2024"), "Rivers in 2024"),
        ("down", [4, 3], ("Other downs", "3rd or 4th down"), "Rivers on 3rd or 4th down"),
        (
            "targets",
            [8, None],
            ("Under 8 targets", "8 or more targets"),
            "Rivers with 8 or more targets",
        ),
        (
            "scoreMargin",
            [None, -7],
            ("Other scores", "Down 7 or more"),
            "Rivers when down 7 or more",
        ),
        ("scoreMargin", [-8, 8], ("Other scores", "Within 8"), "Rivers when within 8"),
        (
            "opponent",
            ["BUF", "NYJ"],
            ("Other opponents", "Bills or Jets"),
            "Rivers against the Bills or Jets",
        ),
    ],
)
def test_split_is_named_in_plain_words(free_client, field, value, expected_labels, expected_title):
    result = run_scenario(free_client, build_split_spec(field, value))

    assert (result["sideA"]["label"], result["sideB"]["label"]) == expected_labels
    assert result["title"] == expected_title


def test_result_lists_the_filters_in_force(elite_client):
    filters = build_filters(("windMph", "between", [15, None]), ("surface", "in", ["turf"]))

    result = run_scenario(elite_client, build_split_spec(filters=filters))

    assert result["filterLabels"] == ["In wind of 15 mph or more", "On turf"]
