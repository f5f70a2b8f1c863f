"""Checks each field, as a split and as a filter, against pandas on the raw tables."""

import pandas as pd
import pytest
from pydantic.alias_generators import to_snake

from signal_caller.database import create_database_engine
from signal_caller.dataset.catalog.fields import FIELDS
from signal_caller.dataset.catalog.stats import STATS
from test.scenario.specs import build_split_spec, run_scenario
from test.support.api import build_filters

pytestmark = pytest.mark.dataset("sample")

# Field id: the request's values, then the pandas queries for side B and for side A.
GAME_CASES = {
    "location": (["home"], "location == 'home'", "location == 'away'"),
    "roof": (["dome"], "roof == 'dome'", "roof == 'outdoor'"),
    "surface": (["turf"], "surface == 'turf'", "surface == 'grass'"),
    "tempF": ([None, 55], "temp_f <= 55", "temp_f > 55"),
    "windMph": ([7.5, None], "wind_mph >= 8", "wind_mph < 8"),
    "precip": ([True], "precip == True", "precip == False"),
    "dayOfWeek": (["Sunday"], "day_of_week == 'Sunday'", "day_of_week != 'Sunday'"),
    "primeTime": ([True], "prime_time == True", "prime_time == False"),
    "week": ([5, 9], "5 <= week <= 9", "week < 5 or week > 9"),
    "season": ([2025, 2025], "season == 2025", "season != 2025"),
    "afterBye": ([True], "after_bye", "not after_bye"),
    "outcome": (["loss"], "outcome == 'loss'", "outcome == 'win'"),
    "divisionGame": ([False], "division_game == False", "division_game == True"),
}
PLAY_CASES = {
    "quarter": ([1, 2], "quarter <= 2", "quarter > 2"),
    "down": ([3, 4], "down >= 3", "down < 3"),
    "yardsToGo": ([None, 6], "yards_to_go <= 6", "yards_to_go > 6"),
    "gameState": (["trailing"], "score_margin < 0", "score_margin > 0"),
    "scoreMargin": ([-3, 3], "abs(score_margin) <= 3", "abs(score_margin) > 3"),
}
# The cases of these fields take their value from the data.
LEVEL_COLUMNS = {"opponent": "opponent", "team": "team", "quarterback": "quarterback_id"}
GAME_FIELD_IDS = [*GAME_CASES, *LEVEL_COLUMNS, *STATS]
ALL_SEASONS = [2000, 2100]


@pytest.fixture(scope="module")
def tables(sample_database_url):
    engine = create_database_engine(sample_database_url)
    names = ["games", "team_games", "player_game_logs", "team_plays", "play_logs"]
    yield {name: pd.read_sql_table(name, engine) for name in names}
    engine.dispose()


@pytest.fixture(scope="module")
def game_logs(tables):
    logs = tables["player_game_logs"].merge(tables["team_games"], on=["game_id", "team"])
    logs = logs.merge(tables["games"], left_on="game_id", right_on="id")
    return logs.query("active and not is_playoff")


def build_game_case(field_id, game_logs):
    if field_id in LEVEL_COLUMNS:
        column = LEVEL_COLUMNS[field_id]
        level_counts = game_logs.groupby("player_id")[column].transform("nunique")
        level = game_logs.loc[level_counts.idxmax(), column]
        return [level], f"{column} == {level!r}", f"{column} != {level!r}"
    if field_id in STATS:
        column = to_snake(field_id)
        threshold = float(game_logs.query(f"{column} > 0")[column].median())
        return [threshold, None], f"{column} >= {threshold}", f"{column} < {threshold}"
    return GAME_CASES[field_id]


def select_best_covered_player(game_logs, query_b, query_a):
    """Return the logs of the player whose smaller side is largest. Fails if nobody has both."""
    counts = [game_logs.query(query).player_id.value_counts() for query in (query_b, query_a)]
    player_id = pd.concat(counts, axis=1, join="inner").min(axis=1).idxmax()
    return game_logs[game_logs.player_id == player_id]


def select_top_receiver(game_logs):
    player_id = game_logs.groupby("player_id").targets.sum().idxmax()
    return game_logs[(game_logs.player_id == player_id) & game_logs.has_plays]


def aggregate_plays(tables, logs, query):
    """Return the team's offensive plays and the player's PPR points, by game."""
    team_plays = tables["team_plays"].merge(logs[["game_id", "team", "player_id"]]).query(query)
    plays = team_plays.merge(tables["play_logs"], how="left")
    return plays.groupby("game_id").agg(
        play_count=("is_offensive", "sum"), points=("fp_ppr", "sum")
    )


def run_split(client, logs, field_id, values, stat_id):
    overrides = {"playerId": logs.player_id.iloc[0], "stat": stat_id, "seasons": ALL_SEASONS}
    return run_scenario(client, build_split_spec(field_id, values, **overrides))


def run_filter(client, logs, field_id, values, stat_id):
    """Run a split that puts every game that passes the filter on side B."""
    operator = "between" if FIELDS[field_id].kind == "numeric" else "in"
    overrides = {"playerId": logs.player_id.iloc[0], "stat": stat_id, "seasons": ALL_SEASONS}
    filters = build_filters((field_id, operator, values))
    return run_scenario(client, build_split_spec("week", [1, None], filters=filters, **overrides))


def get_values_by_game(side):
    return {game["gameId"]: game["value"] for game in side["games"]}


def approximate(series):
    assert not series.empty
    return pytest.approx(series.to_dict(), abs=1e-3)


def choose_stat_id(field_id):
    return "fpHalfPpr" if field_id == "fpPpr" else "fpPpr"


def test_every_catalog_field_has_a_case():
    assert {*GAME_FIELD_IDS, *PLAY_CASES} == set(FIELDS)


@pytest.mark.parametrize("field_id", GAME_FIELD_IDS)
def test_game_level_split(elite_client, game_logs, field_id):
    values, query_b, query_a = build_game_case(field_id, game_logs)
    logs = select_best_covered_player(game_logs, query_b, query_a).set_index("game_id")
    stat_id = choose_stat_id(field_id)

    result = run_split(elite_client, logs, field_id, values, stat_id)

    for side, query in [("sideA", query_a), ("sideB", query_b)]:
        assert get_values_by_game(result[side]) == approximate(logs.query(query)[to_snake(stat_id)])


@pytest.mark.parametrize("field_id", GAME_FIELD_IDS)
def test_game_level_filter(elite_client, game_logs, field_id):
    values, query, other_query = build_game_case(field_id, game_logs)
    logs = select_best_covered_player(game_logs, query, other_query).set_index("game_id")
    stat_id = choose_stat_id(field_id)

    result = run_filter(elite_client, logs, field_id, values, stat_id)

    assert get_values_by_game(result["sideB"]) == approximate(logs.query(query)[to_snake(stat_id)])


@pytest.mark.parametrize("field_id", PLAY_CASES)
def test_play_level_split(elite_client, tables, game_logs, field_id):
    values, query_b, query_a = PLAY_CASES[field_id]
    logs = select_top_receiver(game_logs)

    result = run_split(elite_client, logs, field_id, values, "fpPpr")

    for side, query in [("sideA", query_a), ("sideB", query_b)]:
        totals = aggregate_plays(tables, logs, query).query("play_count >= 5")
        expected_rates = 10 * totals.points / totals.play_count
        assert get_values_by_game(result[side]) == approximate(expected_rates)


@pytest.mark.parametrize("field_id", PLAY_CASES)
def test_play_level_filter(elite_client, tables, game_logs, field_id):
    values, query, _ = PLAY_CASES[field_id]
    logs = select_top_receiver(game_logs)

    result = run_filter(elite_client, logs, field_id, values, "fpPpr")

    expected_points = aggregate_plays(tables, logs, query).query("play_count > 0").points
    assert get_values_by_game(result["sideB"]) == approximate(expected_points)
