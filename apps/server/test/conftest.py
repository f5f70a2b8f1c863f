"""Fixtures that every test can use.

`database_url` is an empty database. To run a module's tests on a dataset, mark it with
`pytest.mark.dataset("sample")` or `pytest.mark.dataset("nflverse")`.
"""

import os
from pathlib import Path

import pytest
from fastapi.testclient import TestClient
from sqlalchemy.orm import Session

from dev.databases import create_temporary_database
from signal_caller.account.models import User
from signal_caller.application import create_app
from signal_caller.config import ApiSettings, SchedulerSettings
from signal_caller.database import Base, create_database_engine
from test.support.api import create_client
from test.support.settings import build_settings
from test.support.users import create_user

pytest_plugins = ["test.support.dataset_fixtures"]


@pytest.fixture(scope="session", autouse=True)
def clear_settings_environment():
    """`npm test` loads the developer's `.env`, of which only `DATABASE_URL` applies to tests."""
    field_names = {*ApiSettings.model_fields, *SchedulerSettings.model_fields} - {"database_url"}
    with pytest.MonkeyPatch.context() as monkeypatch:
        for name in list(os.environ):
            if name.lower().startswith(tuple(field_names)):
                monkeypatch.delenv(name)
        yield


@pytest.fixture(scope="session")
def nflverse_directory():
    if not os.environ.get("NFLVERSE_DIRECTORY"):
        pytest.skip("NFLVERSE_DIRECTORY is not set")
    return Path(os.environ["NFLVERSE_DIRECTORY"])


@pytest.fixture(scope="session")
def empty_database_url():
    with create_temporary_database() as database_url:
        yield database_url


@pytest.fixture
def database_url(request):
    """The test's database. Afterwards, its users are deleted, and so is a dataset it added."""
    marker = request.node.get_closest_marker("dataset")
    url = request.getfixturevalue(f"{marker.args[0] if marker else 'empty'}_database_url")
    yield url
    engine = create_database_engine(url)
    with engine.begin() as connection:
        for table in [User.__table__] if marker else reversed(Base.metadata.sorted_tables):
            connection.execute(table.delete())
    engine.dispose()


@pytest.fixture
def engine(database_url):
    engine = create_database_engine(database_url)
    yield engine
    engine.dispose()


@pytest.fixture
def session(engine):
    with Session(engine, expire_on_commit=False) as session:
        yield session


@pytest.fixture
def settings(database_url):
    return build_settings(database_url)


@pytest.fixture
def verifiers():
    """No store is configured unless a test package overrides this."""
    return {}


@pytest.fixture
def app(settings, verifiers):
    app = create_app(settings, verifiers)
    yield app
    app.state.engine.dispose()


@pytest.fixture
def free_user(session):
    return create_user(session, plan="free")


@pytest.fixture
def elite_user(session):
    return create_user(session, plan="elite")


@pytest.fixture
def anonymous_client(app):
    return TestClient(app)


@pytest.fixture
def free_client(app, free_user):
    return create_client(app, free_user)


@pytest.fixture
def elite_client(app, elite_user):
    return create_client(app, elite_user)
