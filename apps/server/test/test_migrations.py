from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from dev.databases import create_alembic_config, create_temporary_database
from signal_caller.database import Base, create_database_engine


def test_migrations_match_the_models(engine):
    with engine.connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), Base.metadata)

    assert differences == []


def test_every_foreign_key_refers_to_the_user():
    """`convert_database_error` reports any foreign key violation as a deleted user."""
    keys = [key for table in Base.metadata.tables.values() for key in table.foreign_keys]

    assert {key.target_fullname for key in keys} == {"users.id"}


def test_downgrade_removes_every_table():
    with create_temporary_database() as database_url:
        command.downgrade(create_alembic_config(database_url), "base")
        engine = create_database_engine(database_url)
        table_names = inspect(engine).get_table_names()
        engine.dispose()

    assert table_names == ["alembic_version"]
