"""Items that earlier releases stored must still open. Never edit a released fixture."""

from uuid import uuid4

import pytest
from alembic import command
from pydantic.alias_generators import to_camel
from sqlalchemy import MetaData, Table
from sqlalchemy.orm import Session

from dev.databases import create_alembic_config, create_temporary_database
from signal_caller.account.models import User
from signal_caller.saved.schemas import FORMAT_VERSION
from signal_caller.saved.service import get_item, list_items
from test.saved.items import ITEM_TYPES, load_fixture

# The migration that introduced each format version.
REVISIONS_BY_FORMAT_VERSION = {1: "0004"}


@pytest.fixture
def database_url():
    with create_temporary_database() as database_url:
        yield database_url


def insert_fixtures(engine, user_id, fixtures):
    """Insert rows through reflected tables, because the models describe the latest revision."""
    with engine.begin() as connection:
        users = Table("users", MetaData(), autoload_with=connection)
        items = Table("saved_items", MetaData(), autoload_with=connection)
        connection.execute(users.insert(), {"id": user_id, "auth_subject": "fan", "plan": "elite"})
        for fixture in fixtures:
            values = fixture | {"userId": user_id}
            row = {column.name: values[to_camel(column.name)] for column in items.columns}
            connection.execute(items.insert(), row)


@pytest.mark.parametrize("format_version", range(1, FORMAT_VERSION + 1))
def test_items_of_each_format_version_open_after_migration(database_url, engine, format_version):
    config, user = create_alembic_config(database_url), User(id=uuid4(), plan="elite")
    fixtures = [load_fixture(item_type, format_version) for item_type in ITEM_TYPES]
    command.downgrade(config, REVISIONS_BY_FORMAT_VERSION[format_version])
    insert_fixtures(engine, user.id, fixtures)

    command.upgrade(config, "head")

    with Session(engine) as session:
        items = [get_item(session, user, item.id) for item in list_items(session, user).items]
    assert {item.result.headline for item in items} == {
        fixture["result"]["headline"] for fixture in fixtures
    }
