import pytest
from sqlalchemy import select

from signal_caller.dataset.models import Game, PlayLog, TeamPlay
from signal_caller.importer.play_credits import credit_plays
from signal_caller.importer.sources.play_by_play import read_play_by_play
from test.importer.nflverse_files import GAME_ID

SACK = {"play_type": "pass", "passer_player_id": "qb", "pass_attempt": 1, "sack": 1}
PASS = SACK | {"sack": 0, "receiver_player_id": "wr"}
COMPLETION = PASS | {"complete_pass": 1, "passing_yards": 30, "receiving_yards": 30}
RUN = {"play_type": "run", "rusher_player_id": "rb"}
LOST_FUMBLE = {"fumble_lost": 1, "fumbled_1_player_id": "rb", "fumble_recovery_1_team": "MIA"}
FIELD_GOAL = {"play_type": "field_goal", "kicker_player_id": "k", "field_goal_result": "made"}
LATERAL = {"lateral_receiver_player_id": "rb", "lateral_receiving_yards": 25, "receiving_yards": 5}

CREDIT_CASES = {
    "sack is not an attempt": (SACK, {}),
    "interception": (
        PASS | {"interception": 1, "air_yards": 12},
        {"qb": {"pass_att": 1, "pass_int": 1}, "wr": {"targets": 1, "air_yds": 12}},
    ),
    "touchdown after a lateral goes to the scorer": (
        COMPLETION | LATERAL | {"pass_touchdown": 1, "td_player_id": "rb"},
        {
            "qb": {"pass_att": 1, "pass_cmp": 1, "pass_yds": 30, "pass_td": 1},
            "wr": {"targets": 1, "rec": 1, "rec_yds": 5},
            "rb": {"rec_yds": 25, "rec_td": 1},
        },
    ),
    "conversion is not an attempt or a target": (
        PASS | {"two_point_conv_result": "success"},
        {"qb": {"conversions": 1}, "wr": {"conversions": 1}},
    ),
    "conversion that stood despite a penalty": (
        RUN | {"play_type": "no_play", "two_point_conv_result": "success"},
        {"rb": {"conversions": 1}},
    ),
    "failed conversion": (RUN | {"two_point_conv_result": "failure"}, {}),
    "lost fumble": (RUN | LOST_FUMBLE, {"rb": {"rush_att": 1, "fumbles_lost": 1}}),
    "fumble that a teammate recovers and then loses": (
        RUN | LOST_FUMBLE | {"fumble_recovery_1_team": "BUF", "fumbled_2_player_id": "wr"},
        {"rb": {"rush_att": 1}},
    ),
    "own recovery that is fumbled again and lost": (
        RUN | LOST_FUMBLE | {"fumble_recovery_1_team": "BUF", "fumble_recovery_2_team": "MIA"},
        {"rb": {"rush_att": 1, "fumbles_lost": 1}},
    ),
    "fumbled return": (LOST_FUMBLE | {"play_type": "kickoff", "td_player_id": "wr"}, {}),
    "return touchdown": ({"play_type": "punt", "td_player_id": "wr"}, {"wr": {"return_td": 1}}),
    "39 yards": (FIELD_GOAL | {"kick_distance": 39}, {"k": {"fg_att": 1, "fg_made_to_39": 1}}),
    "40 yards": (FIELD_GOAL | {"kick_distance": 40}, {"k": {"fg_att": 1, "fg_made_40_to_49": 1}}),
    "50 yards": (FIELD_GOAL | {"kick_distance": 50}, {"k": {"fg_att": 1, "fg_made_from_50": 1}}),
    "blocked field goal": (
        FIELD_GOAL | {"kick_distance": 30, "field_goal_result": "blocked"},
        {"k": {"fg_att": 1}},
    ),
}


@pytest.mark.parametrize(("play", "expected"), CREDIT_CASES.values(), ids=CREDIT_CASES)
def test_play_is_credited_to_the_players_in_it(files, play, expected):
    files.add_play(**play)
    files.write_files()

    credits = credit_plays(read_play_by_play(files.get_path("play_by_play_2025")))

    stats = credits.drop(columns=["game_id", "play_id"]).set_index("player_id")
    assert {player_id: row[row != 0].to_dict() for player_id, row in stats.iterrows()} == expected


def test_offensive_plays_are_passes_runs_kneels_and_spikes_with_a_down(files, run_import, session):
    for play_type in ["pass", "run", "qb_kneel", "qb_spike", "punt", "field_goal", "no_play", None]:
        files.add_play(play_type)
    files.add_play("run", down=None, rusher_player_id="BUF-te", two_point_conv_result="success")

    run_import()

    is_offensive_by_id = {
        row.play_id: row.is_offensive for row in session.scalars(select(TeamPlay))
    }
    assert is_offensive_by_id == {1: True, 2: True, 3: True, 4: True, 9: False}


def test_team_play_holds_the_situation_and_later_overtimes_are_quarter_5(
    files, run_import, session
):
    files.add_play("run", qtr=6, down=3, ydstogo=7, score_differential=-3)

    run_import()

    play = session.scalars(select(TeamPlay)).one()
    assert (play.quarter, play.down, play.yards_to_go, play.score_margin) == (5, 3, 7, -3)


def test_punt_return_is_seen_from_the_returning_team(files, run_import, session):
    files.add_play("punt", posteam="BUF", down=4, score_differential=10, td_player_id="MIA-te")

    run_import()

    play = session.scalars(select(TeamPlay)).one()
    assert (play.team, play.is_offensive, play.down, play.score_margin) == ("MIA", False, None, -10)
    assert session.scalars(select(PlayLog)).one().fp_ppr == 6


def test_plays_of_a_game_in_progress_are_left_out(files, run_import, session):
    files.add_play("run", qtr=2)

    run_import()

    assert not session.get(Game, GAME_ID).has_plays
    assert session.scalars(select(TeamPlay)).all() == []
