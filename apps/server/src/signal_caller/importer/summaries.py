"""Rebuilds the two tables that summarize all seasons: `players` and `dataset_version`."""

from datetime import UTC, datetime
from uuid import uuid4

import pandas as pd
from sqlalchemy import Numeric, cast, delete, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.orm import Session

from signal_caller.dataset.models import (
    DatasetVersion,
    Game,
    ImportedSeason,
    Player,
    PlayerGameLog,
    SeasonPlayer,
)
from signal_caller.importer.errors import DatasetImportError
from signal_caller.importer.storage import copy_rows

RELEVANCE_DECAY_PER_SEASON = 0.5


def build_dataset_version(session: Session) -> DatasetVersion:
    latest_game = select(Game).order_by(Game.season.desc(), Game.week.desc()).limit(1)
    last_game = session.scalar(latest_game)
    if last_game is None:
        raise DatasetImportError("no game has a final score, stats and snap counts")
    last_game_with_plays = session.scalar(latest_game.where(Game.has_plays))
    last_season = session.get_one(ImportedSeason, last_game.season)
    return DatasetVersion(
        id=uuid4(),
        imported_at=datetime.now(UTC),
        first_season=session.scalar(select(func.min(Game.season))),
        last_season=last_game.season,
        last_week=last_game.week,
        is_last_week_complete=last_season.is_last_week_complete,
        last_play_season=last_game_with_plays.season if last_game_with_plays else None,
        last_play_week=last_game_with_plays.week if last_game_with_plays else None,
    )


def build_players(session: Session, source_players: pd.DataFrame, last_season: int) -> pd.DataFrame:
    """Return a row for each player with a game log. The players file outranks the rosters."""
    season_players = pd.read_sql(
        select(SeasonPlayer).order_by(SeasonPlayer.season), session.connection()
    )
    players = season_players.groupby("player_id")[["name", "position"]].last()
    players.update(source_players)
    return players.join(_load_careers(session, last_season)).reset_index(names="id")


def replace_players(session: Session, players: pd.DataFrame) -> bool:
    """Store `players`, and return whether they differ from the stored rows."""
    columns = Player.__table__.columns
    stored_rows = set(map(tuple, session.execute(select(*columns))))
    if stored_rows == set(players[columns.keys()].itertuples(index=False, name=None)):
        return False
    session.execute(delete(Player))
    copy_rows(session, Player, players)
    return True


def _load_careers(session: Session, last_season: int) -> pd.DataFrame:
    log = PlayerGameLog
    first, last = func.min(Game.season), func.max(Game.season)
    weight = func.power(RELEVANCE_DECAY_PER_SEASON, last_season - Game.season)
    teams = func.array_agg(aggregate_order_by(log.team, Game.game_date.desc(), Game.id))
    statement = (
        select(
            log.player_id,
            teams[1].label("team"),
            func.coalesce(first.filter(log.active), first).label("first_season"),
            func.coalesce(last.filter(log.active), last).label("last_season"),
            # A numeric sum is exact, so it does not depend on the order of the rows.
            func.sum(cast(log.fp_ppr * weight, Numeric(12, 6))).label("relevance"),
        )
        .join(Game, Game.id == log.game_id)
        .group_by(log.player_id)
    )
    return pd.read_sql(statement, session.connection(), index_col="player_id")
