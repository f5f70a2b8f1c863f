"""Pins the sample's planted cases, which the end-to-end tests use by name."""

import pytest
from sqlalchemy import func, select

from dev.reconciliation import reconcile_plays
from dev.sample_dataset.league import PLAYER_IDS_BY_NAME
from dev.sample_dataset.writer import write_sample_dataset
from signal_caller.dataset.models import DatasetVersion, Game, PlayerGameLog, TeamGame, TeamPlay
from signal_caller.importer.service import import_dataset
from test.importer.stored_rows import count_orphans
from test.scenario.specs import build_split_spec, build_teammate_spec, run_scenario

pytestmark = pytest.mark.dataset("sample")

SEASONS = [2024, 2026]


def run_with_without(client, player_name, teammate_name):
    player_id, teammate_id = PLAYER_IDS_BY_NAME[player_name], PLAYER_IDS_BY_NAME[teammate_name]
    spec = build_teammate_spec(playerId=player_id, teammateId=teammate_id, seasons=SEASONS)
    return run_scenario(client, spec)


@pytest.mark.parametrize(
    ("player_name", "teammate_name", "expected"),
    [
        ("Devin Okonkwo", "Marcus Fairbanks", ("Clear effect", 34, 11)),
        ("Micah Thornbury", "Darius Kingsley Jr.", ("Likely effect", 40, 5)),
        ("De'Shawn Merriweather", "Jalen Ashgrove", ("Probably noise", 36, 9)),
        ("Andre Whitlock", "Tariq Blackwood", ("Not enough data", 3, 5)),
        ("Amari Lockridge", "Carter Winslade", ("Not enough data", 45, 0)),
    ],
)
def test_planted_absence_gives_its_verdict(free_client, player_name, teammate_name, expected):
    result = run_with_without(free_client, player_name, teammate_name)

    assert (result["verdict"], result["sideA"]["n"], result["sideB"]["n"]) == expected


def test_planted_noise_has_a_p_value_of_0_40(free_client):
    result = run_with_without(free_client, "De'Shawn Merriweather", "Jalen Ashgrove")

    assert round(result["pValue"], 2) == 0.4


def test_planted_dome_split_is_a_clear_effect(free_client):
    player_id = PLAYER_IDS_BY_NAME["Xavier Pemberton"]
    spec = build_split_spec("roof", "dome", playerId=player_id, seasons=SEASONS)

    result = run_scenario(free_client, spec)

    assert (result["verdict"], result["direction"]) == ("Clear effect", "up")


def test_amari_lockridge_has_six_overtime_games(session):
    statement = (
        select(func.count(PlayerGameLog.game_id.distinct()))
        .join(TeamPlay, TeamPlay.game_id == PlayerGameLog.game_id)
        .where(PlayerGameLog.player_id == PLAYER_IDS_BY_NAME["Amari Lockridge"])
        .where(TeamPlay.quarter == 5)
    )

    assert session.scalar(statement) == 6


def test_minnesota_changes_its_quarterback(session):
    statement = select(TeamGame.quarterback_id).where(TeamGame.team == "MIN")
    expected_ids = {PLAYER_IDS_BY_NAME[name] for name in ("Jace Ellington", "Cole Abernathy")}

    assert set(session.scalars(statement)) == expected_ids


@pytest.mark.parametrize(
    "column",
    [Game.is_playoff, Game.precip, Game.prime_time, Game.division_game, TeamGame.after_bye],
    ids=str,
)
def test_condition_occurs_in_some_games_only(session, column):
    assert set(session.scalars(select(column))) == {True, False}


def test_last_of_three_seasons_is_partial(session):
    version = session.scalars(select(DatasetVersion)).one()

    assert (version.first_season, version.last_season, version.last_week) == (2024, 2026, 12)


def test_plays_add_up_to_every_game_log(engine):
    result = reconcile_plays(engine)

    assert result.player_game_count > 2000
    assert set(result.mismatch_counts_by_stat.values()) == {0}


def test_no_row_refers_to_a_missing_one(engine):
    assert count_orphans(engine) == 0


def test_writing_through_another_week_changes_only_the_last_season(engine, tmp_path):
    write_sample_dataset(tmp_path, last_week=13)

    report = import_dataset(engine, tmp_path, is_dry_run=True)

    assert (report.unchanged_seasons, report.last_week) == ([2024, 2025], 13)
