"""Loads the games on each side of a Scenario."""

from dataclasses import dataclass, replace

from sqlalchemy.orm import Session

from signal_caller.dataset.observation_query import ObservationQuery, PlayGrouping
from signal_caller.dataset.observations import Observation, count_exclusions, load_observations
from signal_caller.dataset.schemas import Exclusion
from signal_caller.scenario.game_list import get_game_columns
from signal_caller.scenario.question import ScenarioQuestion

# A play-level split compares rates, because totals would measure the time spent in a situation.
PLAYS_PER_RATE = 10
MIN_PLAY_COUNT = 5


@dataclass(frozen=True)
class ScenarioSamples:
    """One row for each game of a side, oldest first. In a play-level split, stats are rates."""

    rows_a: list[Observation]
    rows_b: list[Observation]
    exclusions: list[Exclusion]


def load_samples(session: Session, question: ScenarioQuestion) -> ScenarioSamples:
    query = _build_query(question)
    observations = load_observations(session, query)
    sides = question.sides
    labels = {"A": sides.side_a.label, "B": sides.side_b.label}
    result_stats = [question.stat, *question.related_stats]

    rows_by_side: dict[str, list[Observation]] = {"A": [], "B": []}
    exclusion_reasons = []
    for row in observations.rows:
        side = row["side"]
        if side is None:
            exclusion_reasons.append(sides.unassigned_reason)
        elif not sides.is_play_level:
            rows_by_side[side].append(row)
        elif row["play_count"] < MIN_PLAY_COUNT:
            reason = f"under {MIN_PLAY_COUNT} team plays on the “{labels[side]}” side"
            exclusion_reasons.append(reason)
        else:
            scale = PLAYS_PER_RATE / row["play_count"]
            rates = {stat.id: row[stat.id] * scale for stat in result_stats}
            rows_by_side[side].append(row | rates)

    exclusions = observations.exclusions + count_exclusions(exclusion_reasons)
    return ScenarioSamples(rows_by_side["A"], rows_by_side["B"], exclusions)


def _build_query(question: ScenarioQuestion) -> ObservationQuery:
    spec, sides = question.spec, question.sides
    game_columns = get_game_columns(question)
    query = ObservationQuery(
        player_id=spec.player_id,
        teammate_id=spec.teammate_id,
        seasons=spec.seasons,
        include_playoffs=spec.include_playoffs,
        filters=question.filters,
        stats=[question.stat],
        # More than the result needs, so that one compiled statement serves most target stats.
        extra_stats=question.common_stats,
        extra_columns=game_columns,
    )
    if sides.is_play_level:
        return replace(query, play_groupings=[PlayGrouping("side", sides.to_sql(), ["A", "B"])])
    return replace(
        query,
        fields=[sides.field] if sides.field else [],
        extra_columns=game_columns | {"side": sides.to_sql()},
    )
