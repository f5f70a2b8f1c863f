"""Imports a directory of nflverse files in one transaction, with at most two seasons in memory."""

from collections.abc import Callable, Generator, Iterable, Iterator, Sequence
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing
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

ProgressTracker = Callable[[Sequence[SeasonInput]], Iterable[SeasonInput]]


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
        inputs = [
            SeasonInput(
                files=season_files,
                files_digest=hash_files(season_files.paths),
                schedule=schedule[schedule["season"] == season_files.season],
                players=players,
            )
            for season_files in files.seasons
        ]
        season_reports = list(_import_seasons(session, inputs, allow_removal, track_progress))
        report = _finish_import(session, players, season_reports, is_dry_run)
        if not is_dry_run:
            session.commit()
        return report


def _acquire_import_lock(session: Session) -> None:
    # PostgreSQL releases the lock with the transaction, also when the process is killed.
    if not session.scalar(select(func.pg_try_advisory_xact_lock(IMPORT_LOCK_KEY))):
        raise ImportInProgressError("another import is running on this database")


def _import_seasons(
    session: Session,
    inputs: list[SeasonInput],
    allow_removal: bool,
    track_progress: ProgressTracker,
) -> Iterator[SeasonReport]:
    changed_inputs = []
    for item in inputs:
        stored = session.get(ImportedSeason, item.files.season)
        if stored and stored.fingerprint == compute_fingerprint(item, stored.source_player_ids):
            yield SeasonReport(stored.season, is_unchanged=True, waiting_games=stored.waiting_games)
        else:
            changed_inputs.append(item)

    with closing(_prefetch_season_rows(changed_inputs)) as season_rows:
        for item, rows in zip(track_progress(changed_inputs), season_rows, strict=True):
            yield _import_season(session, item, rows, allow_removal)


def _prefetch_season_rows(inputs: list[SeasonInput]) -> Generator[SeasonRows, None, None]:
    """Build the next season on a thread while the caller waits for PostgreSQL to store this one."""
    with ThreadPoolExecutor(max_workers=1) as executor:
        futures = (executor.submit(build_season_rows, item) for item in inputs)
        future = next(futures, None)
        while future is not None:
            rows = future.result()
            future = next(futures, None)
            yield rows


def _import_season(
    session: Session, season_input: SeasonInput, rows: SeasonRows, allow_removal: bool
) -> SeasonReport:
    season = season_input.files.season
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
