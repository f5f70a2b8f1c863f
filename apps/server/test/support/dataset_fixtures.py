"""The imported databases behind `pytest.mark.dataset`. Each is imported once a test run."""

from contextlib import contextmanager

import pytest

from dev.databases import create_temporary_database
from dev.sample_dataset.writer import write_sample_dataset
from signal_caller.database import create_database_engine
from signal_caller.importer.service import import_dataset


@contextmanager
def create_imported_database(directory):
    with create_temporary_database() as database_url:
        engine = create_database_engine(database_url)
        import_dataset(engine, directory)
        engine.dispose()
        yield database_url


@pytest.fixture(scope="session")
def sample_directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("sample")
    write_sample_dataset(directory)
    return directory


@pytest.fixture(scope="session")
def sample_database_url(sample_directory):
    with create_imported_database(sample_directory) as database_url:
        yield database_url


@pytest.fixture(scope="session")
def nflverse_database_url(nflverse_directory):
    with create_imported_database(nflverse_directory) as database_url:
        yield database_url
