import os
import subprocess
import sys

import pytest
from alembic import command
from sqlalchemy import select, text
from typer.testing import CliRunner

from dev.databases import create_alembic_config, create_temporary_database, replace_database_name
from signal_caller.cli import app
from signal_caller.dataset.models import Game
from test.importer.nflverse_files import GAME_ID
from test.importer.stored_rows import hash_dataset
from test.support.command import COMMAND
from test.support.locks import wait_for_advisory_lock_release, wait_for_blocked_transaction

LATER_GAME_ID = "2025_02_MIA_BUF"


@pytest.fixture
def run_command(files, database_url):
    def invoke_import(*options, database_url=database_url):
        return CliRunner().invoke(
            app,
            ["import-dataset", str(files.write_files()), *options],
            env={"DATABASE_URL": database_url},
            catch_exceptions=False,
        )

    return invoke_import


def test_success_prints_progress_and_the_report_and_exits_with_0(run_command):
    result = run_command()

    assert result.exit_code == 0
    assert "Season 2025" in result.stderr
    assert result.stdout.startswith("Seasons imported: 2025\n")


def test_dry_run_says_so_and_stores_nothing(run_command, session):
    result = run_command("--dry-run")

    assert (result.exit_code, "Dry run" in result.stdout) == (0, True)
    assert session.scalars(select(Game)).all() == []


def test_bad_input_prints_the_file_and_cause_and_exits_with_1(files, run_command):
    files.tables["games"][0]["home_team"] = "XYZ"

    result = run_command()

    assert result.exit_code == 1
    assert result.stderr.splitlines() == [
        f"Error: {files.get_path('games')}: row 2, column home_team: "
        "expected a known team code, found 'XYZ'",
        "The dataset is unchanged.",
    ]


def test_removal_needs_the_flag_that_the_refusal_names(files, run_command):
    files.add_game(LATER_GAME_ID)
    run_command()
    files.remove_game_rows("snap_counts_2025", LATER_GAME_ID)

    refusal, removal = run_command(), run_command("--allow-removal")

    assert (refusal.exit_code, "--allow-removal" in refusal.stderr) == (1, True)
    assert f"Removed:\n  1 game ({LATER_GAME_ID})" in removal.stdout


@pytest.mark.parametrize(
    ("setting", "expected_message"),
    [
        (None, "DATABASE_URL is not set"),
        ("localhost", "DATABASE_URL is invalid"),
        ("postgresql://localhost:port/name", "DATABASE_URL is invalid"),
    ],
)
def test_bad_database_setting_is_named(run_command, setting, expected_message):
    result = run_command(database_url=setting)

    assert result.exit_code == 1
    assert expected_message in result.stderr


def test_missing_database_is_explained(run_command, database_url):
    result = run_command(database_url=replace_database_name(database_url, "signal_caller_absent"))

    assert result.exit_code == 1
    assert '"signal_caller_absent" does not exist' in result.stderr


def test_unmigrated_database_is_explained(run_command):
    with create_temporary_database() as database_url:
        command.downgrade(create_alembic_config(database_url), "base")
        result = run_command(database_url=database_url)

    assert result.exit_code == 1
    assert "run `alembic upgrade head`" in result.stderr


def test_help_loads_no_heavy_library():
    script = "import sys, signal_caller.cli; print(*sys.modules)"

    modules = subprocess.check_output([sys.executable, "-c", script], text=True).split()

    assert {"pandas", "fastapi", "sqlalchemy", "typer"} & set(modules) == {"typer"}


def test_killed_import_leaves_the_dataset_and_frees_the_lock(
    files, run_import, engine, session, database_url
):
    run_import()
    original_rows = hash_dataset(engine)
    files.add_game(LATER_GAME_ID)
    arguments = [*COMMAND, "import-dataset", files.write_files()]

    with engine.begin() as connection:
        # Stops the import at its last write, after it has replaced the season's rows.
        connection.execute(text("LOCK dataset_version"))
        with subprocess.Popen(
            arguments, env=os.environ | {"DATABASE_URL": database_url}
        ) as process:
            try:
                wait_for_blocked_transaction(engine)
            finally:
                process.kill()
    wait_for_advisory_lock_release(engine)

    assert hash_dataset(engine) == original_rows
    run_import()
    assert set(session.scalars(select(Game.id))) == {GAME_ID, LATER_GAME_ID}
