"""Runs an `ObservationQuery` and separates the usable rows from the excluded games."""

from collections import Counter
from collections.abc import Iterable
from dataclasses import dataclass
from itertools import chain, groupby
from operator import itemgetter
from typing import Any

from sqlalchemy.orm import Session

from signal_caller.dataset.observation_query import ObservationQuery, build_statement
from signal_caller.dataset.schemas import Exclusion, PlayerSummary

# The driver holds the GIL while it decodes one fetch, which blocks every other request.
FETCH_SIZE = 500

# One result row by column name. `ObservationQuery` lists the columns.
Observation = dict[str, Any]


@dataclass(frozen=True)
class Observations:
    # Ordered by player, game date and level.
    rows: list[Observation]
    exclusions: list[Exclusion]


def load_observations(session: Session, query: ObservationQuery) -> Observations:
    result = session.connection().execute(build_statement(query))
    column_names = list(result.keys())
    result_rows = chain.from_iterable(result.partitions(FETCH_SIZE))
    all_rows = (dict(zip(column_names, row, strict=True)) for row in result_rows)
    has_play_filters = bool(query.play_filters)

    rows: list[Observation] = []
    exclusion_reasons: list[str] = []
    for _, group in groupby(all_rows, key=itemgetter("player_id", "game_id")):
        game_rows = list(group)
        if reason := game_rows[0]["exclusion_reason"]:
            exclusion_reasons.append(reason)
        elif has_play_filters and not any(row["has_matching_play"] for row in game_rows):
            exclusion_reasons.append("no play matched the filters")
        else:
            rows.extend(game_rows)
    return Observations(rows, count_exclusions(exclusion_reasons))


def count_exclusions(reasons: Iterable[str]) -> list[Exclusion]:
    """Count `reasons`, which has one entry for each excluded game."""
    return [
        Exclusion(reason=reason, game_count=game_count)
        for reason, game_count in Counter(reasons).most_common()
    ]


def apply_latest_team(player: PlayerSummary, rows: list[Observation]) -> PlayerSummary:
    """Return `player` on the team of his newest game in `rows`, which can be a former team."""
    if not rows:
        return player
    return player.replace_team(max(rows, key=itemgetter("game_date"))["team_code"])
