"""A file gives the same rows in every format, and after a spreadsheet has saved it."""

import csv
from datetime import date

import pandas as pd
import pytest

from signal_caller.importer.errors import InputFileError
from signal_caller.importer.files import find_dataset_files
from signal_caller.importer.reader import read_table
from signal_caller.importer.sources import snap_counts
from signal_caller.importer.sources.schedule import read_schedule

STEM = "snap_counts_2025"
EXPECTED_ROWS = [("pfr-MIA-te", "MIA", 30, 0.5), ("pfr-BUF-te", "BUF", 30, 0.5)]


def read_rows(path):
    table = read_table(path, snap_counts.COLUMNS, key=["pfr_player_id"])
    columns = ["pfr_player_id", "team", "offense_snaps", "offense_pct"]
    return list(table[columns].itertuples(index=False, name=None))


@pytest.mark.parametrize(
    "options",
    [
        {"encoding": "utf-8-sig"},
        {"lineterminator": "\r\n"},
        {"sep": ";"},
        {"sep": ";", "decimal": ","},
        {"sep": ";", "quoting": csv.QUOTE_ALL, "encoding": "utf-8-sig"},
        {"sep": "\t"},
        {"na_rep": "NA"},
    ],
    ids=str,
)
def test_csv_dialect_gives_the_same_rows(files, options):
    files.build_frame(STEM).infer_objects().to_csv(files.get_path(STEM), index=False, **options)

    assert read_rows(files.get_path(STEM)) == EXPECTED_ROWS


@pytest.mark.parametrize(
    "edit_table",
    [
        pytest.param(lambda table: table.rename(columns=str.upper), id="header case"),
        pytest.param(lambda table: table.reindex([0, 8, 1, 9]), id="empty rows"),
        pytest.param(lambda table: pd.concat([table, table]), id="repeated rows"),
        pytest.param(lambda table: table.iloc[:, ::-1].assign(note="a; b"), id="other columns"),
        pytest.param(lambda table: table.assign(team=[" mia", "Buf "]), id="spaces and case"),
    ],
)
def test_equivalent_table_gives_the_same_rows(files, edit_table):
    edit_table(files.build_frame(STEM)).to_csv(files.get_path(STEM), index=False)

    assert read_rows(files.get_path(STEM)) == EXPECTED_ROWS


@pytest.mark.parametrize(
    ("suffix", "write_table"),
    [(".parquet", pd.DataFrame.to_parquet), (".csv.gz", pd.DataFrame.to_csv)],
)
def test_release_format_gives_the_same_rows(files, suffix, write_table):
    path = files.directory / f"{STEM}{suffix}"
    write_table(files.build_frame(STEM), path, index=False)

    assert read_rows(path) == EXPECTED_ROWS


@pytest.mark.parametrize(
    "date_format", ["%m/%d/%Y", "%d/%m/%Y", "%d.%m.%y", "%d-%b-%Y", "%Y/%m/%d", "%Y-%m-%d 00:00:00"]
)
def test_date_spelling_gives_the_same_date(files, date_format):
    files.tables["games"][0]["gameday"] = date(2025, 9, 7).strftime(date_format)

    schedule = read_schedule(files.write_files() / "games.csv")

    assert schedule["gameday"].tolist() == [date(2025, 9, 7)]


def test_date_that_fits_the_weekday_in_both_orders_is_rejected(files):
    # 5 September and 9 May 2025 are both Fridays.
    files.tables["games"][0].update(gameday="05/09/2025", weekday="Friday")

    with pytest.raises(InputFileError, match=r"unambiguous date .* found '05/09/2025'"):
        read_schedule(files.write_files() / "games.csv")


def test_other_files_are_ignored(files):
    for name in ["README.md", "injuries_2024.csv", "player_stats.csv", "games.csv.part"]:
        (files.directory / name).touch()

    dataset_files = find_dataset_files(files.write_files())

    assert [season_files.season for season_files in dataset_files.seasons] == [2025]
