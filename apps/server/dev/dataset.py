"""Chooses and imports the dev server's dataset."""

import os
import sys
from pathlib import Path

from sqlalchemy import Engine, select
from sqlalchemy.orm import Session

from dev.sample_dataset.league import PLAYERS
from dev.sample_dataset.loader import import_sample_dataset
from signal_caller.dataset.models import ImportedSeason, Player
from signal_caller.importer.errors import DatasetImportError
from signal_caller.importer.progress import show_progress
from signal_caller.importer.report import format_report
from signal_caller.importer.service import import_dataset
from signal_caller.importer.storage import delete_season


def import_dev_dataset(engine: Engine) -> None:
    """Import `DATASET_DIRECTORY`, or else the sample. The two are never mixed."""
    has_real_data = _has_real_data(engine)
    if directory := os.environ.get("DATASET_DIRECTORY"):
        print(f"Dataset: importing {directory}", flush=True)
        if not has_real_data:
            _delete_sample(engine)
        _import_directory(engine, Path(directory))
    elif has_real_data:
        print("Dataset: the real data that this database already holds.", flush=True)
    else:
        print("Dataset: fictional players. Set DATASET_DIRECTORY for real data.", flush=True)
        import_sample_dataset(engine)


def _has_real_data(engine: Engine) -> bool:
    with Session(engine) as session:
        player_ids = set(session.scalars(select(Player.id)))
    return not player_ids.issubset(player.id for player in PLAYERS)


def _delete_sample(engine: Engine) -> None:
    with Session(engine) as session, session.begin():
        for imported_season in session.scalars(select(ImportedSeason)):
            delete_season(session, imported_season.season)
            session.delete(imported_season)


def _import_directory(engine: Engine, directory: Path) -> None:
    try:
        with show_progress() as track_progress:
            report = import_dataset(engine, directory, track_progress=track_progress)
    except DatasetImportError as error:
        sys.exit(f"DATASET_DIRECTORY: {error}")
    print(format_report(report), flush=True)
