"""Loads the sample into a database through the real importer."""

from pathlib import Path
from tempfile import TemporaryDirectory

from sqlalchemy import Engine

from dev.sample_dataset.schedule import LAST_WEEK
from dev.sample_dataset.writer import write_sample_dataset
from signal_caller.importer.report import ImportReport
from signal_caller.importer.service import import_dataset


def import_sample_dataset(engine: Engine, *, last_week: int = LAST_WEEK) -> ImportReport:
    """Import the sample through `last_week` of its last season, also over a later week."""
    with TemporaryDirectory() as directory:
        write_sample_dataset(Path(directory), last_week=last_week)
        return import_dataset(engine, Path(directory), allow_removal=True)
