"""Writes a season's rows to PostgreSQL, inside the caller's transaction."""

from io import BytesIO
from typing import cast

import pandas as pd
import psycopg
import pyarrow as pa
import pyarrow.csv
from psycopg import sql
from sqlalchemy import Integer, delete, select, text
from sqlalchemy.orm import Session

from signal_caller.database import Base
from signal_caller.dataset.models import (
    Game,
    Player,
    PlayerGameLog,
    PlayLog,
    SeasonPlayer,
    TeamGame,
    TeamPlay,
)
from signal_caller.importer.report import format_game_ids

GAME_DETAIL_MODELS = (TeamGame, PlayerGameLog, TeamPlay, PlayLog)


def describe_removals(session: Session, season: int, games: pd.DataFrame) -> list[str]:
    """Describe what the stored season has and its replacement, `games`, lacks."""
    stored_ids = select(Game.id).where(Game.season == season)
    ids_with_plays = set(session.scalars(stored_ids.where(Game.has_plays)))
    removals = []
    if game_ids := set(session.scalars(stored_ids)) - set(games["id"]):
        removals.append(format_game_ids(game_ids))
    if game_ids := ids_with_plays & set(games["id"][~games["has_plays"]]):
        removals.append(f"the play-by-play of {format_game_ids(game_ids)}")
    return removals


def delete_season(session: Session, season: int) -> None:
    # TRUNCATE or dropping a partition would be faster, but would block readers until the commit.
    game_ids = session.scalars(select(Game.id).where(Game.season == season)).all()
    for model in GAME_DETAIL_MODELS:
        session.execute(delete(model).where(model.game_id.in_(game_ids)))
    session.execute(delete(Game).where(Game.season == season))
    session.execute(delete(SeasonPlayer).where(SeasonPlayer.season == season))


def copy_rows(session: Session, model: type[Base], rows: pd.DataFrame) -> None:
    """Insert `rows` with COPY, in primary key order, which keeps a player's rows on few pages."""
    columns = model.__table__.columns
    integer_types = {item.name: "Int32" for item in columns if isinstance(item.type, Integer)}
    key = [item.name for item in columns if item.primary_key]
    table = rows[columns.keys()].astype(integer_types).sort_values(key)
    buffer = BytesIO()
    pyarrow.csv.write_csv(pa.Table.from_pandas(table, preserve_index=False), buffer)

    statement = sql.SQL("COPY {} ({}) FROM STDIN (FORMAT csv, HEADER)").format(
        sql.Identifier(model.__tablename__), sql.SQL(", ").join(map(sql.Identifier, columns.keys()))
    )
    connection = cast(psycopg.Connection, session.connection().connection.driver_connection)
    with connection.cursor() as cursor, cursor.copy(statement) as copy:
        copy.write(buffer.getvalue())


def update_planner_statistics(session: Session) -> None:
    """Without this, queries get slow plans until autovacuum has visited the tables."""
    table_names = [model.__tablename__ for model in (Player, Game, *GAME_DETAIL_MODELS)]
    session.execute(text(f"ANALYZE {', '.join(table_names)}"))
