"""Compares the game logs with the sums of their plays: `python -m dev.reconciliation`."""

from dataclasses import dataclass

from sqlalchemy import Engine, and_, func, select

from dev.databases import get_database_url
from signal_caller.database import create_database_engine
from signal_caller.dataset.models import Game, PlayerGameLog, PlayLog, PlayStatColumns

STAT_COLUMNS = list(PlayStatColumns.__annotations__)
TOLERANCE = 1e-6


@dataclass(frozen=True)
class Reconciliation:
    # Active player-games that have play-by-play.
    player_game_count: int
    mismatch_counts_by_stat: dict[str, int]


def reconcile_plays(engine: Engine) -> Reconciliation:
    log, key = PlayerGameLog, (PlayLog.player_id, PlayLog.game_id)
    sums = [func.sum(getattr(PlayLog, name)).label(name) for name in STAT_COLUMNS]
    totals = select(*key, *sums).group_by(*key).subquery()
    differences = [getattr(log, name) - func.coalesce(totals.c[name], 0) for name in STAT_COLUMNS]
    mismatch_counts = [func.count().filter(func.abs(item) > TOLERANCE) for item in differences]
    is_same_game = and_(totals.c.player_id == log.player_id, totals.c.game_id == log.game_id)
    statement = (
        select(func.count(), *mismatch_counts)
        .join_from(log, Game, Game.id == log.game_id)
        .outerjoin(totals, is_same_game)
        .where(log.active, Game.has_plays)
    )
    with engine.connect() as connection:
        player_game_count, *counts = connection.execute(statement).one()
    return Reconciliation(player_game_count, dict(zip(STAT_COLUMNS, counts, strict=True)))


if __name__ == "__main__":
    result = reconcile_plays(create_database_engine(get_database_url()))
    print(f"{result.player_game_count:,} active player-games have play-by-play")
    for stat, count in result.mismatch_counts_by_stat.items():
        print(f"{stat:<14} {count:5} differ   {1 - count / result.player_game_count:8.3%} agree")
