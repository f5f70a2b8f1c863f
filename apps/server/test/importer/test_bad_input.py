import gzip
import re

import pytest

from signal_caller.importer.errors import DatasetImportError, InputFileError
from signal_caller.importer.service import import_dataset
from test.importer.stored_rows import hash_dataset

STATS = "stats_player_week_2025"


@pytest.fixture
def assert_rejected(engine, files):
    def assert_import_error(expected_message):
        with pytest.raises(InputFileError, match=re.escape(expected_message)):
            import_dataset(engine, files.directory)

    return assert_import_error


@pytest.mark.parametrize(
    "stem", ["games", "players", STATS, "snap_counts_2025", "roster_weekly_2025"]
)
def test_missing_file_is_named(files, assert_rejected, stem):
    files.write_files()
    files.get_path(stem).unlink()

    assert_rejected(f"missing file {stem} ")


def test_missing_directory_is_named(engine, tmp_path):
    with pytest.raises(InputFileError, match="absent: cannot list the directory"):
        import_dataset(engine, tmp_path / "absent")


def test_directory_without_seasons_is_rejected(files, assert_rejected):
    for path in files.write_files().glob("*_2025.csv"):
        path.unlink()

    assert_rejected("no season files")


def test_dataset_without_a_finished_game_is_rejected(files, run_import):
    files.tables["games"][0].update(home_score=None, away_score=None)

    with pytest.raises(DatasetImportError, match="no game has a final score"):
        run_import()


def test_missing_column_is_an_error_and_not_zero(files, assert_rejected):
    for row in files.tables[STATS]:
        del row["receiving_yards"]
    files.write_files()

    assert_rejected(f"{STATS}.csv: missing column receiving_yards")


def test_repeated_column_is_rejected(files, assert_rejected):
    files.tables[STATS][0]["Targets"] = 9
    files.write_files()

    assert_rejected(f"{STATS}.csv: repeated column targets")


@pytest.mark.parametrize(
    ("stem", "column", "value", "cause"),
    [
        (STATS, "targets", "seven", "an integer from 0 to 999, found 'seven'"),
        (STATS, "targets", None, "an integer from 0 to 999, found an empty cell"),
        (STATS, "targets", "1.234", "an integer from 0 to 999, found '1.234'"),
        (STATS, "rushing_yards", "99999", "an integer from -999 to 999, found '99999'"),
        (STATS, "team", "XYZ", "a known team code, found 'XYZ'"),
        (STATS, "team", "DAL", "one of the game's two teams, found 'DAL'"),
        (STATS, "game_id", "2024_01_MIA_BUF", "a 2025 game that the games file lists"),
        ("snap_counts_2025", "offense_pct", "85", "a number from 0 to 1"),
        ("roster_weekly_2025", "season", 2024, "2025, found '2024'"),
        ("players", "display_name", "A\0B", r"text, found 'A\x00B'"),
        ("games", "temp", "#N/A", "an integer from -999 to 999, found '#N/A'"),
        ("games", "gametime", "0.54", "a time such as 20:15, found '0.54'"),
        ("games", "gameday", "45907", "a date (YYYY-MM-DD) on the row's weekday, found '45907'"),
        ("games", "gameday", "2025-09-08", "a date (YYYY-MM-DD) on the row's weekday"),
    ],
)
def test_invalid_value_is_named_with_its_row(files, assert_rejected, stem, column, value, cause):
    files.tables[stem][0][column] = value
    files.write_files()

    assert_rejected(f"{stem}.csv: row 2, column {column}: expected {cause}")


def test_conflicting_duplicate_rows_are_named(files, assert_rejected):
    files.add_stats("BUF-te", targets=4)
    files.write_files()

    assert_rejected(f"{STATS}.csv: rows 3 and 4 are conflicting duplicates of player_id BUF-te")


def test_snap_count_id_shared_by_two_players_is_rejected(files, assert_rejected):
    files.add_player("other", pfr_id="pfr-BUF-te")
    files.write_files()

    assert_rejected("players.csv: rows 3 and 4 are conflicting duplicates of pfr_id pfr-BUF-te")


def test_season_in_two_formats_is_rejected(files, assert_rejected):
    files.build_frame(STATS).to_parquet(files.write_files() / f"{STATS}.parquet")

    assert_rejected(f"{STATS}.csv: {STATS}.parquet is the same table")


def test_old_stats_file_name_is_explained(files, assert_rejected):
    files.tables["player_stats_2025"] = files.tables.pop(STATS)
    files.write_files()

    assert_rejected("player_stats_2025.csv: nflverse's old player_stats layout")


def test_old_stats_columns_under_the_new_name_are_explained(files, assert_rejected):
    for row in files.tables[STATS]:
        row["recent_team"] = row.pop("team")
    files.write_files()

    assert_rejected(f"{STATS}.csv: nflverse's old player_stats layout")


@pytest.mark.parametrize(
    ("suffix", "corrupt_content", "cause"),
    [
        (".csv", lambda content: b"", "the file is empty"),
        (".csv", lambda content: content.splitlines(True)[0], "the file has a header but no rows"),
        (".csv", lambda content: content[:-20], "the file is truncated"),
        (".csv", lambda content: b"<html>Not Found</html>", "the first row is not a header"),
        (".csv", lambda content: content.decode().encode("utf-16"), "the file is not UTF-8"),
        (".csv.gz", lambda content: gzip.compress(content)[:-20], "the file is truncated"),
        (".parquet", lambda content: b"PAR1" + content, "the file is truncated"),
    ],
)
def test_corrupt_file_is_named(files, assert_rejected, suffix, corrupt_content, cause):
    files.write_files()
    path = files.get_path(STATS).rename(files.directory / f"{STATS}{suffix}")
    path.write_bytes(corrupt_content(path.read_bytes()))

    assert_rejected(f"{STATS}{suffix}: {cause}")


def test_windows_encoding_far_into_a_file_is_rejected(files, assert_rejected):
    for index in range(20_000):
        files.add_player(f"player-{index}")
    files.add_player("kicker", display_name="Tomás")
    files.write_files()
    files.build_frame("players").to_csv(files.get_path("players"), index=False, encoding="cp1252")

    assert_rejected("invalid UTF8 data")


def test_stats_file_cut_between_rows_is_rejected(files, assert_rejected):
    files.add_stats("passer", completions=22)
    files.write_files()

    assert_rejected("BUF has 22 completions and 0 receptions in 2025_01_MIA_BUF")


def test_players_file_cut_between_rows_is_rejected(files, assert_rejected):
    for index in range(51):
        files.add_snaps(f"unlisted-{index}")
    files.write_files()

    assert_rejected("51 values of pfr_player_id are not in the players file")


def test_bad_file_of_a_later_season_leaves_the_dataset_as_it_was(files, run_import, engine):
    run_import()
    original_rows = hash_dataset(engine)
    files.tables[STATS][0]["targets"] = 9
    files.add_game("2026_01_MIA_BUF")
    files.tables["snap_counts_2026"][0]["team"] = "XYZ"

    with pytest.raises(InputFileError):
        run_import()

    assert hash_dataset(engine) == original_rows
