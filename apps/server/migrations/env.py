"""Runs the migrations on the database at `DATABASE_URL`."""

from importlib import import_module

from alembic import context

from signal_caller.config import DatabaseSettings
from signal_caller.database import Base, create_database_engine

# Importing a models module registers its tables in `Base.metadata`.
for package in ("account", "auth", "billing", "dataset", "saved", "usage"):
    import_module(f"signal_caller.{package}.models")

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_database_engine(database_url)
with engine.begin() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    context.run_migrations()
engine.dispose()
