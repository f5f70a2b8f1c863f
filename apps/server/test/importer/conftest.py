import pytest

from signal_caller.importer.service import import_dataset
from test.importer.nflverse_files import NflverseFiles


@pytest.fixture
def files(tmp_path):
    """Files that hold one played game."""
    files = NflverseFiles(tmp_path)
    files.add_game()
    return files


@pytest.fixture
def run_import(engine, session, files):
    def write_and_import(**options):
        report = import_dataset(engine, files.write_files(), **options)
        session.expunge_all()
        return report

    return write_and_import
