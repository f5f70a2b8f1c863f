from sqlalchemy import select

from signal_caller.dataset.models import Player, PlayerGameLog, TeamGame
from test.importer.nflverse_files import GAME_ID

SECOND_GAME_ID = "2025_02_MIA_BUF"


def get_log(session, player_id, game_id=GAME_ID):
    return session.get(PlayerGameLog, (player_id, game_id))


def get_quarterback_id(session):
    return session.get(TeamGame, (GAME_ID, "BUF")).quarterback_id


def test_only_member_statuses_give_an_inactive_game_log(files, run_import, session):
    member_statuses = {"ACT", "INA", "RES", "PUP", "SUS", "RSN", "EXE", "NWT"}
    for status in [*member_statuses, "CUT", "RET", "DEV", "TRD"]:
        files.add_player(status)
        files.add_roster_entry(status, status=status)

    run_import()

    inactive_ids = session.scalars(select(PlayerGameLog.player_id).where(~PlayerGameLog.active))
    assert set(inactive_ids) == member_statuses


def test_player_with_a_snap_and_no_stats_row_scored_zero(files, run_import, session):
    files.add_player("receiver")
    files.add_roster_entry("receiver", status="DEV")
    files.add_snaps("receiver", offense_snaps=4, offense_pct=0.07)

    run_import()

    log = get_log(session, "receiver")
    assert (log.active, log.fp_ppr, log.snaps, log.snap_share) == (True, 0, 4, 7)


def test_any_attempt_makes_a_player_active_with_unknown_snaps(files, run_import, session):
    columns = ["attempts", "carries", "targets", "fg_att", "pat_att"]
    for column in columns:
        files.add_player(column)
        files.add_stats(column, **{column: 1})

    run_import()

    logs = [get_log(session, column) for column in columns]
    assert {(log.active, log.snaps, log.snap_share) for log in logs} == {(True, None, None)}


def test_special_teams_snaps_make_only_a_kicker_active(files, run_import, session):
    for player_id, position in [("kicker", "K"), ("returner", "WR")]:
        files.add_player(player_id, position)
        files.add_snaps(player_id, st_snaps=5)

    run_import()

    assert get_log(session, "kicker").active
    assert not get_log(session, "returner").active


def test_traded_player_has_each_games_team_and_his_latest_team(files, run_import, session):
    files.add_game(SECOND_GAME_ID)
    files.add_player("traded")
    files.add_roster_entry("traded", GAME_ID, "MIA")
    files.add_roster_entry("traded", SECOND_GAME_ID, "BUF")

    run_import()

    assert get_log(session, "traded").team == "MIA"
    assert session.get(Player, "traded").team == "BUF"


def test_player_is_not_absent_from_one_team_in_a_week_he_played_for_another(
    files, run_import, session
):
    files.add_game("2025_01_DAL_PHI")
    files.add_player("traded")
    files.add_roster_entry("traded", GAME_ID, "BUF")
    files.add_snaps("traded", "2025_01_DAL_PHI", "PHI", offense_snaps=10)

    run_import()

    assert get_log(session, "traded", GAME_ID) is None
    assert get_log(session, "traded", "2025_01_DAL_PHI").active


def test_players_who_share_a_name_keep_their_own_snaps(files, run_import, session):
    for player_id, snap_count in [("first", 10), ("second", 20)]:
        files.add_player(player_id, display_name="Sam Example")
        files.add_snaps(player_id, offense_snaps=snap_count)

    run_import()

    assert (get_log(session, "first").snaps, get_log(session, "second").snaps) == (10, 20)


def test_position_comes_from_the_players_file_and_else_from_the_roster(files, run_import, session):
    for player_id, listed_position, roster_position in [
        ("converted", "TE", "QB"),
        ("two-way", "CB", "WR"),
        ("fullback", "FB", "RB"),
        ("lineman", "OT", "OL"),
    ]:
        files.add_player(player_id, listed_position)
        files.add_roster_entry(player_id, position=roster_position)
    files.add_roster_entry("unlisted", position="HB")

    run_import()

    assert {player.id: player.position for player in session.scalars(select(Player))} == {
        "BUF-te": "TE",
        "MIA-te": "TE",
        "converted": "TE",
        "two-way": "WR",
        "fullback": "RB",
        "unlisted": "RB",
    }


def test_quarterback_is_the_one_with_the_most_snaps(files, run_import, session):
    for player_id, snap_count in [("starter", 20), ("backup", 25)]:
        files.add_player(player_id, "QB")
        files.add_snaps(player_id, offense_snaps=snap_count)

    run_import()

    assert get_quarterback_id(session) == "backup"


def test_tight_end_who_lined_up_at_quarterback_is_the_quarterback(files, run_import, session):
    files.add_player("backup", "QB")
    files.add_snaps("backup", position="QB", offense_snaps=3)
    files.add_player("tight-end", "TE")
    files.add_snaps("tight-end", position="QB", offense_snaps=61)

    run_import()

    assert get_quarterback_id(session) == "tight-end"


def test_quarterback_has_at_least_as_many_snaps_as_passes(files, run_import, session):
    for player_id, snap_count, attempt_count in [("counted", 10, 4), ("undercounted", 3, 21)]:
        files.add_player(player_id, "QB")
        files.add_snaps(player_id, offense_snaps=snap_count)
        files.add_stats(player_id, attempts=attempt_count)

    run_import()

    assert get_quarterback_id(session) == "undercounted"


def test_snap_counts_listed_under_the_opponent_are_swapped_back(files, run_import, session):
    files.add_player("blocker")
    files.add_snaps("blocker", team="BUF", offense_snaps=10)
    for row in files.tables["snap_counts_2025"]:
        row["team"] = "MIA" if row["team"] == "BUF" else "BUF"

    run_import()

    assert get_log(session, "blocker").team == "BUF"


def test_career_spans_active_seasons_and_relevance_halves_each_season(files, run_import, session):
    files.add_player("veteran", "RB")
    for game_id in ["2023_01_MIA_BUF", "2024_01_MIA_BUF"]:
        files.add_game(game_id)
        files.add_stats("veteran", game_id, carries=20, rushing_yards=100)
    files.add_roster_entry("veteran", status="RES")

    run_import()

    player = session.get(Player, "veteran")
    assert (player.first_season, player.last_season) == (2023, 2024)
    assert player.relevance == 10 / 4 + 10 / 2


def test_target_share_counts_targets_of_every_position(files, run_import, session):
    files.add_player("lineman", "OT")
    files.add_stats("lineman", targets=1)

    run_import()

    assert get_log(session, "BUF-te").target_share == 75


def test_usual_snap_share_is_the_median_of_the_seasons_active_games(files, run_import, session):
    files.add_player("receiver")
    files.add_roster_entry("receiver", status="INA")
    for week, share in [(2, 0.1), (3, 0.8), (4, 0.9)]:
        game_id = f"2025_{week:02}_MIA_BUF"
        files.add_game(game_id)
        files.add_snaps("receiver", game_id, offense_snaps=5, offense_pct=share)

    run_import()

    assert get_log(session, "receiver").usual_snap_share == 80
