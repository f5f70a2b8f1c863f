"""A player's teammates, with the game counts that a with/without Scenario would compare."""

from sqlalchemy import and_, func, select
from sqlalchemy.orm import Session

from signal_caller.dataset.models import PlayerGameLog
from signal_caller.dataset.observation_query import ObservationQuery, build_statement
from signal_caller.dataset.schemas import Teammate
from signal_caller.dataset.snapshot import DatasetSnapshot
from signal_caller.inference.verdict import MIN_SAMPLE_SIZE


def load_teammates(
    session: Session, snapshot: DatasetSnapshot, query: ObservationQuery
) -> list[Teammate]:
    """Those with enough games on both sides come first, and higher scorers first within that."""
    games = build_statement(query).subquery()
    games_with = func.count().filter(PlayerGameLog.active)
    games_without = func.count().filter(~PlayerGameLog.active)
    is_comparable = func.least(games_with, games_without) >= MIN_SAMPLE_SIZE
    mean_points = func.avg(PlayerGameLog.fp_ppr).filter(PlayerGameLog.active)
    statement = (
        select(PlayerGameLog.player_id, games_with, games_without)
        .join(
            games,
            and_(games.c.game_id == PlayerGameLog.game_id, games.c.team_code == PlayerGameLog.team),
        )
        .where(PlayerGameLog.player_id != query.player_id)
        .group_by(PlayerGameLog.player_id)
        .order_by(is_comparable.desc(), mean_points.desc().nulls_last(), PlayerGameLog.player_id)
    )
    return [
        Teammate(
            **dict(snapshot.players[player_id]), games_with=with_count, games_without=without_count
        )
        for player_id, with_count, without_count in session.execute(statement)
    ]
