"""Imports a directory of nflverse files in one transaction, one season in memory at a time."""

from collections.abc import Callable, Iterable, Sequence
from pathlib import Path

import pandas as pd
from sqlalchemy import Engine, delete, func, select
from sqlalchemy.orm import Session

from signal_caller.dataset.models import DatasetVersion, Game, ImportedSeason
from signal_caller.importer import storage, summaries
from signal_caller.importer.errors import ImportInProgressError, RemovalRefusedError
from signal_caller.importer.files import SeasonFiles, find_dataset_files
from signal_caller.importer.fingerprint import compute_fingerprint, hash_files
from signal_caller.importer.report import ImportReport, SeasonReport
from signal_caller.importer.season import SeasonInput, SeasonRows, build_season_rows
from signal_caller.importer.sources.players import read_players
from signal_caller.importer.sources.schedule import read_schedule
from signal_caller.importer.venues import repair_venues

IMPORT_LOCK_KEY = int.from_bytes(b"dataset")

ProgressTracker = Callable[[Sequence[SeasonFiles]], Iterable[SeasonFiles]]


def import_dataset(
    engine: Engine,
    directory: Path,
    *,
    is_dry_run: bool = False,
    allow_removal: bool = False,
    track_progress: ProgressTracker = iter,
) -> ImportReport:
    """Replace the changed seasons of `directory`. Readers see the old dataset until the commit.

    Raises `DatasetImportError` for bad input, for a concurrent import, and, unless
    `allow_removal` is set, for files that lack a stored game or its plays.
    """
    files = find_dataset_files(directory)
    with Session(engine) as session:
        _acquire_import_lock(session)
        schedule = repair_venues(read_schedule(files.schedule))
        players = read_players(files.players)
        season_reports = []
        for season_files in track_progress(files.seasons):
            season_input = SeasonInput(
                files=season_files,
                files_digest=hash_files(season_files.paths),
                schedule=schedule[schedule["season"] == season_files.season],
                players=players,
            )
            season_reports.append(_import_season(session, season_input, allow_removal))

        report = _finish_import(session, players, season_reports, is_dry_run)
        if not is_dry_run:
            session.commit()
        return report


def _acquire_import_lock(session: Session) -> None:
    # PostgreSQL releases the lock with the transaction, also when the process is killed.
    if not session.scalar(select(func.pg_try_advisory_xact_lock(IMPORT_LOCK_KEY))):
        raise ImportInProgressError("another import is running on this database")


def _import_season(
    session: Session, season_input: SeasonInput, allow_removal: bool
) -> SeasonReport:
    season = season_input.files.season
    stored = session.get(ImportedSeason, season)
    if stored and stored.fingerprint == compute_fingerprint(season_input, stored.source_player_ids):
        return SeasonReport(season, is_unchanged=True, waiting_games=stored.waiting_games)

    rows = build_season_rows(season_input)
    removals = storage.describe_removals(session, season, rows.tables[Game])
    if removals and not allow_removal:
        raise RemovalRefusedError(_describe_refusal(season_input.files, rows, removals))
    _replace_season(session, season_input, rows)
    return SeasonReport(
        season,
        is_unchanged=False,
        waiting_games=rows.waiting_games,
        row_counts_by_table={
            model.__tablename__: len(table) for model, table in rows.tables.items()
        },
        skipped_row_counts_by_cause=rows.skipped_row_counts_by_cause,
        removals=removals,
    )


def _describe_refusal(files: SeasonFiles, rows: SeasonRows, removals: list[str]) -> str:
    file_names = ", ".join(path.name for path in files.paths)
    lines = [
        f"the files of {files.season} would remove {' and '.join(removals)}.",
        *(f"  {line}" for line in rows.waiting_games),
        f"Check that the games file and {file_names} are current and complete, "
        "or pass --allow-removal.",
    ]
    return "\n".join(lines)


def _replace_season(session: Session, season_input: SeasonInput, rows: SeasonRows) -> None:
    storage.delete_season(session, season_input.files.season)
    for model, table in rows.tables.items():
        storage.copy_rows(session, model, table)
    session.merge(
        ImportedSeason(
            season=season_input.files.season,
            fingerprint=compute_fingerprint(season_input, rows.source_player_ids),
            source_player_ids=rows.source_player_ids,
            is_last_week_complete=rows.is_last_week_complete,
            waiting_games=rows.waiting_games,
        )
    )


def _finish_import(
    session: Session, source_players: pd.DataFrame, seasons: list[SeasonReport], is_dry_run: bool
) -> ImportReport:
    version = summaries.build_dataset_version(session)
    players = summaries.build_players(session, source_players, version.last_season)
    report = ImportReport(
        seasons=seasons,
        player_count=len(players),
        last_season=version.last_season,
        last_week=version.last_week,
        is_last_week_complete=version.is_last_week_complete,
        is_dry_run=is_dry_run,
    )
    have_players_changed = summaries.replace_players(session, players)
    # An import that changes nothing keeps the version, and with it the API's caches.
    if (report.imported_seasons or have_players_changed) and not is_dry_run:
        session.execute(delete(DatasetVersion))
        session.add(version)
        storage.update_planner_statistics(session)
    return report
