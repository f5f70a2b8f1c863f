"""Checks a `ScenarioSpec` against the catalog and the dataset."""

from dataclasses import dataclass

from signal_caller.account.models import Plan
from signal_caller.dataset.catalog.stats import (
    MAIN_STAT_IDS,
    SCORING_STAT_IDS,
    STATS,
    Stat,
    get_stat,
)
from signal_caller.dataset.conditions import Condition
from signal_caller.dataset.filters import compile_filters
from signal_caller.dataset.schemas import PlayerSummary
from signal_caller.dataset.snapshot import DatasetSnapshot
from signal_caller.errors import InvalidParameterError
from signal_caller.scenario.schemas import ScenarioSpec
from signal_caller.scenario.sides import Sides, define_sides


@dataclass(frozen=True)
class ScenarioQuestion:
    """A valid spec with its ids resolved."""

    spec: ScenarioSpec
    player: PlayerSummary
    stat: Stat
    sides: Sides
    filters: list[Condition]

    @property
    def is_play_level(self) -> bool:
        has_play_filter = any(item.field.granularity == "play" for item in self.filters)
        return has_play_filter or self.sides.is_play_level

    @property
    def common_stats(self) -> list[Stat]:
        """The scoring stats and the position's main stats that exist at the question's level."""
        common_ids = SCORING_STAT_IDS + MAIN_STAT_IDS[self.player.position]
        return [
            stat
            for stat in STATS.values()
            if stat.id in common_ids and (stat.granularity == "play" or not self.is_play_level)
        ]

    @property
    def related_stats(self) -> list[Stat]:
        """The position's main stats other than `stat`."""
        main_ids = MAIN_STAT_IDS[self.player.position]
        return [stat for stat in self.common_stats if stat.id in main_ids and stat != self.stat]


def resolve_question(spec: ScenarioSpec, plan: Plan, snapshot: DatasetSnapshot) -> ScenarioQuestion:
    question = ScenarioQuestion(
        spec=spec,
        player=snapshot.get_player(spec.player_id, "playerId"),
        stat=get_stat(spec.stat, "stat"),
        sides=define_sides(spec, snapshot),
        filters=compile_filters(spec.filters, plan, snapshot),
    )
    if spec.split_field == spec.stat:
        raise InvalidParameterError("splitField", f"must differ from stat {spec.stat!r}")
    if question.is_play_level and question.stat.granularity == "game":
        raise InvalidParameterError(
            "stat", f"{spec.stat} is game-only and cannot be combined with a play-level field"
        )
    if question.sides.is_play_level and question.player.position == "K":
        raise InvalidParameterError(
            "splitField", f"{spec.split_field} is play-level, and kickers have no such splits"
        )
    return question
