"""Creates the databases of the dev server, the tests and the benchmarks."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

PYPROJECT_PATH = Path(__file__).parents[1] / "pyproject.toml"
LOCAL_DATABASE_URL = "postgresql://localhost/signal_caller_dev"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or LOCAL_DATABASE_URL


def replace_database_name(database_url: str, database_name: str) -> str:
    url = make_url(database_url).set(drivername="postgresql", database=database_name)
    return url.render_as_string(hide_password=False)


def create_alembic_config(database_url: str) -> Config:
    return Config(toml_file=PYPROJECT_PATH, attributes={"database_url": database_url})


def prepare_database(database_url: str) -> None:
    """Create the database if it is missing, and migrate it."""
    name = str(make_url(database_url).database)
    with _connect_to_server(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
    command.upgrade(create_alembic_config(database_url), "head")


def drop_database(database_url: str) -> None:
    name = str(make_url(database_url).database)
    with _connect_to_server(database_url) as connection:
        # Unless the role is a superuser, `WITH (FORCE)` fails while autovacuum is connected.
        connection.execute(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = %s AND backend_type = 'client backend'",
            [name],
        )
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {}").format(sql.Identifier(name)))


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, migrated database on the server of `DATABASE_URL`."""
    database_url = replace_database_name(get_database_url(), f"signal_caller_tmp_{uuid4().hex}")
    try:
        prepare_database(database_url)
        yield database_url
    finally:
        drop_database(database_url)


def _connect_to_server(database_url: str) -> psycopg.Connection:
    return psycopg.connect(replace_database_name(database_url, "postgres"), autocommit=True)
