"""The declarative base and the PostgreSQL engine."""

from datetime import datetime
from typing import Any, ClassVar

from sqlalchemy import DateTime, Engine, MetaData, Text, create_engine, make_url
from sqlalchemy.orm import DeclarativeBase


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {str: Text, datetime: DateTime(timezone=True)}


def create_database_engine(database_url: str) -> Engine:
    """Create an engine for a `postgresql://` URL that reconnects after a database restart."""
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_size=10,
        max_overflow=10,
        pool_pre_ping=True,
        # Both timeouts end well before the app's 30 seconds, so that it receives the 503.
        pool_timeout=10,
        connect_args={
            "connect_timeout": 5,
            # Prepared statements get generic plans, which misjudge the season range.
            "prepare_threshold": None,
        },
        # Parameters hold e-mail addresses and receipts, which must stay out of logged errors.
        hide_parameters=True,
    )
