import pytest
from sqlalchemy import select

from signal_caller.dataset.models import DatasetVersion, Game, Player, PlayerGameLog
from signal_caller.importer import fingerprint
from signal_caller.importer.errors import ImportInProgressError, RemovalRefusedError
from signal_caller.importer.service import import_dataset
from test.importer.nflverse_files import GAME_ID
from test.importer.stored_rows import hash_dataset
from test.scenario.specs import build_split_spec

EARLIER_GAME_ID = "2024_01_MIA_BUF"
LATER_GAME_ID = "2025_02_MIA_BUF"


def list_game_ids(session):
    return session.scalars(select(Game.id).order_by(Game.id)).all()


def call_before_commit(callback):
    """Return a progress tracker that calls `callback` once every season has been written."""

    def track_progress(seasons):
        yield from seasons
        callback()

    return track_progress


def test_identical_files_are_skipped_and_keep_the_dataset_version(run_import, session):
    run_import()
    version_id = session.scalar(select(DatasetVersion.id))

    report = run_import()

    assert (report.imported_seasons, report.unchanged_seasons) == ([], [2025])
    assert session.scalar(select(DatasetVersion.id)) == version_id


def test_weekly_update_of_games_and_players_imports_one_season(files, run_import):
    files.add_game(EARLIER_GAME_ID)
    run_import()
    files.add_game(LATER_GAME_ID)
    files.add_player("new-signing")

    report = run_import()

    assert (report.imported_seasons, report.unchanged_seasons) == ([2025], [2024])


def test_new_name_and_position_apply_without_importing_a_season(files, run_import, session):
    run_import()
    version_id = session.scalar(select(DatasetVersion.id))
    files.tables["players"][0].update(display_name='Al "Ace" O\'Neil, Jr.', position="WR")

    report = run_import()

    player = session.get(Player, "MIA-te")
    assert (player.name, player.position) == ('Al "Ace" O\'Neil, Jr.', "WR")
    assert report.imported_seasons == []
    assert session.scalar(select(DatasetVersion.id)) != version_id


def test_new_id_mapping_reimports_the_season_that_needs_it(files, run_import, session):
    files.add_snaps("rookie", offense_snaps=12)
    run_import()
    files.add_player("rookie")

    run_import()

    assert session.get(PlayerGameLog, ("rookie", GAME_ID)).snaps == 12


def test_stat_correction_replaces_the_row(files, run_import, session):
    run_import()
    files.tables["stats_player_week_2025"][0]["targets"] = 9

    run_import()

    assert session.get(PlayerGameLog, ("MIA-te", GAME_ID)).targets == 9


def test_schedule_correction_replaces_the_row(files, run_import, session):
    run_import()
    files.tables["games"][0]["temp"] = 61

    run_import()

    assert session.get(Game, GAME_ID).temp_f == 61


def test_changed_import_rules_reimport_every_season(run_import, monkeypatch):
    run_import()
    monkeypatch.setattr(fingerprint, "_hash_import_rules", lambda: b"next release")

    assert run_import().imported_seasons == [2025]


def test_season_without_files_stays_in_the_dataset(files, run_import, engine, session):
    files.add_game(EARLIER_GAME_ID)
    files.add_roster_entry("only-on-a-roster", EARLIER_GAME_ID)
    run_import()
    files.add_game(LATER_GAME_ID)
    for path in files.write_files().glob("*_2024.csv"):
        path.unlink()

    import_dataset(engine, files.directory)

    assert list_game_ids(session) == [EARLIER_GAME_ID, GAME_ID, LATER_GAME_ID]
    assert session.get(Player, "only-on-a-roster").name == "Rostered only-on-a-roster"


def test_removing_a_game_is_refused(files, run_import, session):
    files.add_game(LATER_GAME_ID)
    run_import()
    files.remove_game_rows("snap_counts_2025", LATER_GAME_ID)

    with pytest.raises(RemovalRefusedError, match=rf"would remove 1 game \({LATER_GAME_ID}\)"):
        run_import()

    assert list_game_ids(session) == [GAME_ID, LATER_GAME_ID]


def test_removing_a_games_plays_is_refused(files, run_import, engine):
    files.add_play("run")
    run_import()
    files.get_path("play_by_play_2025").unlink()

    with pytest.raises(RemovalRefusedError, match="would remove the play-by-play of 1 game"):
        import_dataset(engine, files.directory)


def test_allow_removal_removes_the_game_and_its_only_players(files, run_import, session):
    files.add_game("2025_02_DAL_PHI")
    run_import()
    files.remove_game_rows("snap_counts_2025", "2025_02_DAL_PHI")

    run_import(allow_removal=True)

    assert list_game_ids(session) == [GAME_ID]
    assert set(session.scalars(select(Player.id))) == {"BUF-te", "MIA-te"}


def test_dry_run_reports_the_import_and_changes_nothing(files, run_import, engine):
    run_import()
    original_rows = hash_dataset(engine)
    files.add_game(LATER_GAME_ID)

    report = run_import(is_dry_run=True)

    assert report.seasons[0].row_counts_by_table["games"] == 2
    assert hash_dataset(engine) == original_rows


def test_second_import_is_refused_while_one_runs(files, run_import, engine, session):
    def assert_second_import_is_refused():
        with pytest.raises(ImportInProgressError):
            import_dataset(engine, files.directory)

    run_import(track_progress=call_before_commit(assert_second_import_is_refused))

    assert list_game_ids(session) == [GAME_ID]


def test_running_api_answers_from_the_old_data_until_the_commit(files, run_import, free_client):
    spec = build_split_spec(playerId="BUF-te", stat="targets", seasons=[2025, 2025])
    answers = []

    def run_scenario():
        result = free_client.post("/scenario/run", json=spec).json()
        answers.append({"n": result["sideB"]["n"], "week": result["freshness"]["week"]})

    run_import()
    files.add_game(LATER_GAME_ID)

    run_import(track_progress=call_before_commit(run_scenario))
    run_scenario()

    assert answers == [{"n": 1, "week": 1}, {"n": 2, "week": 2}]
