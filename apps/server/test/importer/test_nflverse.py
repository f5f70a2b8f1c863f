"""The importer on nflverse's real files of 2016 to 2026."""

import pandas as pd
import pytest
from sqlalchemy import select

from dev.reconciliation import reconcile_plays
from signal_caller.database import create_database_engine
from signal_caller.dataset.models import Game, PlayerGameLog, TeamGame
from signal_caller.importer.errors import RemovalRefusedError
from signal_caller.importer.service import import_dataset
from test.importer.stored_rows import count_orphans, hash_dataset
from test.support.dataset_fixtures import create_imported_database

TAYSOM_HILL_ID, JAMES_DEVELIN_ID = "00-0033357", "00-0027925"


def read_files(directory, pattern):
    return pd.concat(
        pd.read_parquet(path) if path.suffix == ".parquet" else pd.read_csv(path, low_memory=False)
        for path in directory.glob(pattern)
    )


def link_files(directory, paths):
    directory.mkdir()
    for path in paths:
        (directory / path.name).symlink_to(path.resolve())
    return directory


@pytest.mark.dataset("nflverse")
class TestFullImport:
    def test_every_played_game_is_present(self, session, nflverse_directory):
        games = read_files(nflverse_directory, "games.*").dropna(subset="home_score")
        expected_ids = set(games["game_id"][games["season"] >= 2016])

        assert set(session.scalars(select(Game.id))) == expected_ids
        assert len(expected_ids) >= 3002

    def test_ppr_points_equal_nflverses_apart_from_kicking(self, engine, nflverse_directory):
        statement = select(PlayerGameLog.player_id, PlayerGameLog.game_id, PlayerGameLog.fp_ppr)
        source_rows = read_files(nflverse_directory, "stats_player_week_*")
        rows = pd.read_sql(statement, engine).merge(source_rows, on=["player_id", "game_id"])
        kicking_points = rows.eval(
            "3 * fg_made + fg_made_40_49 + 2 * (fg_made_50_59 + fg_made_60_) + pat_made"
        )

        assert len(rows) > 70_000
        assert (rows["fp_ppr"] - kicking_points - rows["fantasy_points_ppr"]).abs().max() < 1e-6

    def test_plays_add_up_to_at_least_99_5_percent_of_game_logs(self, engine):
        result = reconcile_plays(engine)

        assert result.player_game_count > 75_000
        assert max(result.mismatch_counts_by_stat.values()) <= 0.005 * result.player_game_count

    def test_every_player_quarterback_and_play_that_a_row_refers_to_exists(self, engine):
        assert count_orphans(engine) == 0

    def test_only_neutral_sites_have_an_unknown_surface(self, session):
        locations = select(TeamGame.location).join(Game, Game.id == TeamGame.game_id)

        assert set(session.scalars(locations.where(Game.surface.is_(None)))) == {"neutral"}

    def test_every_outdoor_game_of_2022_has_a_temperature(self, session):
        temperatures = select(Game.temp_f).where(Game.season == 2022, Game.roof == "outdoor")

        assert {type(value) for value in session.scalars(temperatures)} == {int}

    def test_taysom_hill_is_the_quarterback_of_a_game_that_he_started(self, session):
        assert session.get(TeamGame, ("2020_12_NO_DEN", "NO")).quarterback_id == TAYSOM_HILL_ID

    def test_super_bowl_blocker_is_on_his_own_team_despite_the_snap_counts(self, session):
        assert session.get(PlayerGameLog, (JAMES_DEVELIN_ID, "2018_21_NE_LA")).team == "NE"


class TestWeeklyUpdate:
    @pytest.fixture
    def week_7_directory(self, nflverse_directory, tmp_path):
        source_directory = nflverse_directory.with_name("nflverse-2026-week-7")
        if not source_directory.is_dir():
            pytest.skip(f"{source_directory} does not exist")
        paths = [*source_directory.iterdir(), *nflverse_directory.glob("players.*")]
        return link_files(tmp_path / "week-7", paths)

    @pytest.fixture
    def later_directory(self, nflverse_directory, tmp_path):
        patterns = ["games.*", "players.*", "*_2026.*"]
        paths = [path for pattern in patterns for path in nflverse_directory.glob(pattern)]
        return link_files(tmp_path / "later", paths)

    def test_week_7_and_then_later_files_equal_the_later_files_alone(
        self, engine, week_7_directory, later_directory
    ):
        with create_imported_database(later_directory) as database_url:
            reference_engine = create_database_engine(database_url)
            expected_rows = hash_dataset(reference_engine)
            reference_engine.dispose()

        import_dataset(engine, week_7_directory)
        import_dataset(engine, later_directory)

        assert hash_dataset(engine) == expected_rows

    def test_week_7_after_later_files_is_refused(self, engine, week_7_directory, later_directory):
        import_dataset(engine, later_directory)

        with pytest.raises(RemovalRefusedError, match=r"would remove \d+ games \(2026_08_"):
            import_dataset(engine, week_7_directory)
