import pytest
from sqlalchemy import select

from signal_caller.dataset.models import DatasetVersion, Game
from signal_caller.importer.report import format_game_ids, format_report
from test.importer.nflverse_files import GAME_ID

OTHER_GAME_ID = "2025_01_DAL_PHI"


def test_report_lists_seasons_rows_and_what_was_left_out(files, run_import):
    files.add_play("run", rusher_player_id="BUF-te")
    files.add_stats(None)
    files.add_snaps("unlisted")

    assert format_report(run_import()).splitlines() == [
        "Seasons imported: 2025",
        "Seasons skipped as unchanged: none",
        "Rows imported:",
        "  games: 1",
        "  team_games: 2",
        "  season_players: 2",
        "  player_game_logs: 2",
        "  team_plays: 1",
        "  play_logs: 1",
        "Rows left out:",
        "  Stats rows without a player_id: 1",
        "  Snap count rows whose id is not in the players file: 1",
        "Dataset: 2 players, through 2025 week 1 (complete)",
    ]


@pytest.mark.parametrize(
    ("stem", "input_name"),
    [("stats_player_week_2025", "stats"), ("snap_counts_2025", "snap counts")],
)
def test_played_game_waits_for_its_stats_and_snaps(files, run_import, session, stem, input_name):
    files.add_game(OTHER_GAME_ID)
    files.remove_game_rows(stem, OTHER_GAME_ID)

    report = run_import()

    assert f"Left out, waiting for {input_name}: 1 game ({OTHER_GAME_ID})" in format_report(report)
    assert session.scalars(select(Game.id)).all() == [GAME_ID]


def test_unchanged_season_still_lists_its_waiting_games(files, run_import):
    files.add_game(OTHER_GAME_ID, home_score=None, away_score=None)
    run_import()

    assert f"waiting for a final score: 1 game ({OTHER_GAME_ID})" in format_report(run_import())


def test_game_without_a_weekly_roster_is_reported(files, run_import):
    files.add_game("2025_02_MIA_BUF")
    del files.tables["roster_weekly_2025"][2:]

    assert "absent players are unknown: 1 game (2025_02_MIA_BUF)" in format_report(run_import())


@pytest.mark.parametrize(
    ("unplayed_game_id", "is_complete"), [(OTHER_GAME_ID, False), ("2025_02_DAL_PHI", True)]
)
def test_last_week_is_complete_once_all_of_its_games_are_imported(
    files, run_import, session, unplayed_game_id, is_complete
):
    files.add_scheduled_game(unplayed_game_id)

    run_import()

    version = session.scalars(select(DatasetVersion)).one()
    assert (version.last_week, version.is_last_week_complete) == (1, is_complete)


def test_dataset_version_names_the_last_week_with_plays(files, run_import, session):
    files.add_game("2024_18_MIA_BUF")
    files.add_play("run", "2024_18_MIA_BUF")

    run_import()

    version = session.scalars(select(DatasetVersion)).one()
    assert (version.first_season, version.last_season) == (2024, 2025)
    assert (version.last_play_season, version.last_play_week) == (2024, 18)


def test_more_than_a_week_of_games_is_given_as_a_range():
    game_ids = {f"2025_{week:02}_MIA_BUF" for week in range(1, 18)}

    assert format_game_ids(game_ids) == "17 games (2025_01_MIA_BUF to 2025_17_MIA_BUF)"
