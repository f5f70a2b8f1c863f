import os
import subprocess
from datetime import UTC, datetime
from unittest.mock import patch

import pytest
from sqlalchemy import select
from typer.testing import CliRunner

from signal_caller import scheduler
from signal_caller.cli import app
from signal_caller.config import SchedulerSettings
from signal_caller.dataset.models import Game
from signal_caller.scheduler import create_scheduler
from test.importer.nflverse_files import GAME_ID, NflverseFiles
from test.support.command import COMMAND


@pytest.fixture
def build_scheduler(database_url, engine, tmp_path):
    def build_with_settings(**overrides):
        defaults = {"database_url": database_url, "dataset_directory": tmp_path}
        return create_scheduler(SchedulerSettings(**defaults, **overrides), engine)

    return build_with_settings


@pytest.fixture
def environment(database_url, tmp_path):
    return {"DATABASE_URL": database_url, "DATASET_DIRECTORY": str(tmp_path)}


@pytest.mark.parametrize(
    ("overrides", "now", "expected"),
    [
        ({}, "2026-10-28T00:00Z", "2026-10-29T13:00Z"),
        ({}, "2026-10-30T00:00Z", "2026-11-03T14:00Z"),
        ({"import_schedule": "30 5 * * mon"}, "2026-11-03T00:00Z", "2026-11-09T10:30Z"),
    ],
    ids=["Thursday in daylight time", "Tuesday in standard time", "configured"],
)
def test_import_schedule_is_in_eastern_time(build_scheduler, overrides, now, expected):
    trigger = build_scheduler(**overrides).get_job("import_dataset").trigger

    next_time = trigger.get_next_fire_time(None, datetime.fromisoformat(now))

    assert next_time.astimezone(UTC) == datetime.fromisoformat(expected)


def test_import_job_imports_the_dataset_directory(build_scheduler, tmp_path, session):
    files = NflverseFiles(tmp_path)
    files.add_game()
    files.write_files()

    build_scheduler().get_job("import_dataset").func()

    assert session.scalars(select(Game.id)).all() == [GAME_ID]


@pytest.mark.parametrize(
    "function_name",
    ["delete_expired_idempotency_keys", "delete_expired_codes", "delete_expired_items"],
)
def test_cleanup_function_is_scheduled_once(build_scheduler, function_name):
    with patch.object(scheduler, function_name, wraps=getattr(scheduler, function_name)) as spy:
        for job in build_scheduler().get_jobs():
            job.func()

    spy.assert_called_once()


def test_import_job_logs_bad_input_without_a_traceback(build_scheduler, caplog):
    build_scheduler().get_job("import_dataset").func()

    [record] = [item for item in caplog.records if item.levelname == "ERROR"]
    assert "missing file games" in record.message
    assert record.exc_info is None


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [
        ({"DATASET_DIRECTORY": None}, "DATASET_DIRECTORY is not set"),
        ({"DATASET_DIRECTORY": "absent-directory"}, "DATASET_DIRECTORY is invalid"),
        ({"IMPORT_SCHEDULE": "weekly"}, "IMPORT_SCHEDULE is invalid"),
        ({"IMPORT_SCHEDULE": "0 9 * * 2"}, "write the day of the week by name"),
    ],
)
def test_bad_setting_is_named(environment, overrides, expected_message):
    result = CliRunner().invoke(
        app, ["run-scheduler"], env=environment | overrides, catch_exceptions=False
    )

    assert result.exit_code == 1
    assert expected_message in result.stderr


def test_unusable_store_key_is_named_without_a_traceback(environment, tmp_path):
    (tmp_path / "key.json").touch()
    play_store_settings = {
        "PLAY_STORE_PACKAGE_NAME": "com.example.signalcaller",
        "PLAY_STORE_SERVICE_ACCOUNT_FILE": str(tmp_path / "key.json"),
    }

    result = subprocess.run(
        [*COMMAND, "run-scheduler"],
        env=os.environ | environment | play_store_settings,
        capture_output=True,
        text=True,
    )

    assert result.returncode == 1
    assert result.stderr == "Error: PLAY_STORE_SERVICE_ACCOUNT_FILE must hold a JSON key\n"


def test_scheduler_announces_its_schedule_and_exits_with_0_on_sigterm(environment):
    with subprocess.Popen(
        [*COMMAND, "run-scheduler"], env=os.environ | environment, stderr=subprocess.PIPE, text=True
    ) as process:
        first_line = process.stderr.readline()
        process.terminate()
        process.communicate(timeout=60)

    assert "on the schedule '0 9 * * tue,thu' (America/New_York)" in first_line
    assert process.returncode == 0
