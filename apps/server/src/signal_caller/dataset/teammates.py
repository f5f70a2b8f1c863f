"""A player's teammates, with the game counts that a with/without Scenario would compare."""

from typing import Any

from sqlalchemy import Select, and_, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.orm import Session

from signal_caller.dataset.models import PlayerGameLog
from signal_caller.dataset.observation_query import ObservationQuery, build_statement
from signal_caller.dataset.schemas import Teammate
from signal_caller.dataset.snapshot import DatasetSnapshot
from signal_caller.inference.verdict import MIN_SAMPLE_SIZE


def load_teammates(
    session: Session, snapshot: DatasetSnapshot, query: ObservationQuery
) -> list[Teammate]:
    """Those with enough games on both sides come first; then higher scorers, with kickers last."""
    teammates = [
        Teammate(
            **dict(snapshot.players[row.player_id].replace_team(row.latest_shared_team)),
            games_with=row.games_with,
            games_without=row.games_without,
        )
        for row in session.execute(_select_teammates_by_points(query))
        # An import can commit a new player between the snapshot and this query.
        if row.player_id in snapshot.players
    ]
    return sorted(teammates, key=lambda item: (not _is_comparable(item), item.position == "K"))


def _select_teammates_by_points(query: ObservationQuery) -> Select[*tuple[Any, ...]]:
    games = build_statement(query).subquery()
    shared_teams = func.array_agg(aggregate_order_by(PlayerGameLog.team, games.c.game_date.desc()))
    mean_points = func.avg(PlayerGameLog.fp_ppr).filter(PlayerGameLog.active)
    return (
        select(
            PlayerGameLog.player_id,
            shared_teams[1].label("latest_shared_team"),
            func.count().filter(PlayerGameLog.active).label("games_with"),
            func.count().filter(~PlayerGameLog.active).label("games_without"),
        )
        .join(
            games,
            and_(games.c.game_id == PlayerGameLog.game_id, games.c.team_code == PlayerGameLog.team),
        )
        .where(PlayerGameLog.player_id != query.player_id)
        .group_by(PlayerGameLog.player_id)
        .order_by(mean_points.desc().nulls_last(), PlayerGameLog.player_id)
    )


def _is_comparable(teammate: Teammate) -> bool:
    return min(teammate.games_with, teammate.games_without) >= MIN_SAMPLE_SIZE
