import pytest

from test.scenario.specs import (
    build_teammate_spec,
    get_side_values,
    get_used_run_count,
    run_scenario,
)
from test.support.dataset import OPPONENT, create_game, create_game_log

pytestmark = pytest.mark.usefixtures("players")


def create_shared_game(session, week, player=None, teammate=None, **game_columns):
    game = create_game(session, week, **game_columns)
    create_game_log(session, "player", game, **(player or {}))
    create_game_log(session, "teammate", game, **(teammate or {}))


def create_sides(session, points_with, points_without):
    for week, points in enumerate(points_with + points_without, start=1):
        teammate = {"active": week <= len(points_with)}
        create_shared_game(session, week, {"fp_ppr": points}, teammate)


def test_side_a_is_with_the_teammate_and_side_b_is_without(session, free_client):
    create_sides(session, [1, 2], [10])

    assert get_side_values(run_scenario(free_client, build_teammate_spec())) == ([2, 1], [10])


def test_game_before_the_teammate_arrived_is_on_neither_side(session, free_client):
    create_game_log(session, "player", create_game(session, 1))

    assert get_side_values(run_scenario(free_client, build_teammate_spec())) == ([], [])


def test_game_against_the_teammate_is_on_neither_side(session, free_client):
    create_shared_game(session, 1, teammate={"team": OPPONENT})

    assert get_side_values(run_scenario(free_client, build_teammate_spec())) == ([], [])


def test_game_that_the_player_missed_is_on_neither_side(session, free_client):
    create_shared_game(session, 1, player={"active": False})

    assert get_side_values(run_scenario(free_client, build_teammate_spec())) == ([], [])


@pytest.mark.parametrize(("overrides", "expected_count"), [({}, 0), ({"includePlayoffs": True}, 1)])
def test_playoff_games_count_only_on_request(session, free_client, overrides, expected_count):
    create_shared_game(session, 19, is_playoff=True)

    result = run_scenario(free_client, build_teammate_spec(**overrides))

    assert result["sideA"]["n"] == expected_count


def test_empty_side_has_null_statistics(session, free_client):
    create_sides(session, [1, 2, 3, 4], [])

    result = run_scenario(free_client, build_teammate_spec())

    assert [result["sideB"][key] for key in ("n", "mean", "lo90")] == [0, None, None]
    assert [result[key] for key in ("diff", "pValue", "cohensD")] == [None, None, None]


@pytest.mark.parametrize(
    ("points_without", "expected_headline"),
    [
        ([20, 21, 22, 23], "Alex Rivers averaged 10.0 more points without Sam Harper Jr."),
        ([0, 1, 2, 3], "Alex Rivers averaged 10.0 fewer points without Sam Harper Jr."),
        ([9, 11, 12, 15], "Alex Rivers’ games show no clear change without Sam Harper Jr."),
        ([20], "There are too few games to judge Alex Rivers without Sam Harper Jr."),
    ],
)
def test_headline_follows_the_verdict(session, free_client, points_without, expected_headline):
    create_sides(session, [10, 11, 12, 13], points_without)

    assert run_scenario(free_client, build_teammate_spec())["headline"] == expected_headline


def test_constant_side_gets_a_caveat(session, free_client):
    create_sides(session, [1, 2, 3, 4], [0, 0, 0, 0])

    assert run_scenario(free_client, build_teammate_spec())["caveats"] == [
        "Every “Without Harper” game has the same value, so its range understates the uncertainty."
    ]


def test_game_under_half_the_teammates_usual_snap_share_is_marked(session, free_client):
    for week, snap_share in enumerate([40, 39], start=1):
        create_shared_game(
            session, week, teammate={"snap_share": snap_share, "usual_snap_share": 80}
        )

    games = run_scenario(free_client, build_teammate_spec())["sideA"]["games"]

    expected_notes = ["Harper played 39% of snaps, usually 80%", None]
    assert [game["lowSnapNote"] for game in games] == expected_notes


def test_game_under_half_the_players_usual_snap_share_is_marked(session, free_client):
    create_shared_game(session, 1, player={"snap_share": 10, "usual_snap_share": 90})

    games = run_scenario(free_client, build_teammate_spec())["sideA"]["games"]

    assert games[0]["lowSnapNote"] == "Rivers played 10% of snaps, usually 90%"


def test_game_is_described_by_its_box_score(session, free_client):
    stats = {"rec": 4, "targets": 7, "rec_yds": 30, "total_td": 1, "snap_share": 84}
    create_shared_game(session, 5, player=stats, location="away")

    game = run_scenario(free_client, build_teammate_spec())["sideA"]["games"][0]

    assert (game["matchup"], game["weekLabel"]) == ("@ SEA", "2024 Week 5")
    assert game["statLine"] == "4 of 7 for 30 yds · 1 TD · 84% snaps"


def test_related_stats_hold_the_mean_of_each_side(session, free_client):
    create_shared_game(session, 1, {"targets": 4})
    create_shared_game(session, 2, {"targets": 7})
    create_shared_game(session, 3, {"targets": 12}, {"active": False})

    related_stats = run_scenario(free_client, build_teammate_spec())["relatedStats"]

    expected = {"stat": "targets", "label": "Targets", "meanA": 5.5, "meanB": 12, "diff": 6.5}
    assert related_stats[0] == expected


def test_result_shows_the_team_that_the_player_had_in_those_games(session, free_client):
    create_shared_game(session, 1, {"team": OPPONENT}, {"team": OPPONENT})

    assert run_scenario(free_client, build_teammate_spec())["player"]["team"] == OPPONENT


def test_preview_returns_counts_and_no_values(session, free_client):
    create_sides(session, [1, 2], [10])

    assert free_client.post("/scenario/preview", json=build_teammate_spec()).json() == {
        "sideA": {"label": "With Harper", "shortLabel": "With", "n": 2},
        "sideB": {"label": "Without Harper", "shortLabel": "Without", "n": 1},
        "minGameCount": 4,
    }


def test_preview_consumes_no_run(free_client):
    free_client.post("/scenario/preview", json=build_teammate_spec()).raise_for_status()

    assert get_used_run_count(free_client) == 0
