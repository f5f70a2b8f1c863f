"""Writes the parsed parts of a question as a `ScenarioSpec`, if Scenario can answer them."""

from dataclasses import dataclass

from signal_caller.ask import declines
from signal_caller.ask.declines import DeclinedError
from signal_caller.ask.meanings import Criterion
from signal_caller.ask.parser.comparison import Comparison
from signal_caller.ask.parser.seasons import Seasons, format_seasons
from signal_caller.ask.rosters import Rosters
from signal_caller.ask.vocabulary.seasons import (
    EARLY_PLAYOFF_WEEKS,
    FIRST_PLAYOFF_WEEK,
    PLAYOFF_WEEKS,
)
from signal_caller.dataset.catalog.field_types import CategoricalField
from signal_caller.dataset.catalog.fields import FIELDS
from signal_caller.dataset.catalog.stats import Stat
from signal_caller.dataset.schemas import FieldValue, FilterItem, FilterSet, PlayerSummary
from signal_caller.dataset.wording import FIRST_SEASON_WITH_18_WEEKS, lowercase_label
from signal_caller.scenario.schemas import ScenarioSpec


@dataclass(frozen=True)
class ParsedQuestion:
    player: PlayerSummary
    teammate: PlayerSummary | None
    stat: Stat
    comparison: Comparison
    seasons: Seasons
    include_playoffs: bool


def build_spec(question: ParsedQuestion, rosters: Rosters) -> ScenarioSpec:
    split, seasons = question.comparison.split, question.seasons
    teams = rosters.find_teams(question.player.id, seasons)
    filters = [item for item in question.comparison.filters if not _matches_all_games(item, teams)]
    if split and _matches_all_games(split, teams):
        raise DeclinedError(declines.NOTHING_TO_COMPARE)
    criteria = [split, *filters] if split else filters
    if any(item.field_id == "team" and teams.isdisjoint(item.levels) for item in criteria):
        raise DeclinedError(
            declines.TEAM_NOT_IN_SEASONS,
            player=question.player.name,
            seasons=format_seasons(seasons),
        )
    _check_stat(question.stat, criteria)
    if split:
        _check_split(split, question)
    return ScenarioSpec(
        player_id=question.player.id,
        stat=question.stat.id,
        mode="split" if split else "withWithout",
        teammate_id=question.teammate.id if question.teammate else None,
        split_field=split.field_id if split else None,
        split_value=_build_split_value(split, seasons) if split else None,
        seasons=seasons,
        include_playoffs=question.include_playoffs or any(map(_needs_playoffs, criteria)),
        filters=FilterSet(items=[_build_filter_item(item, seasons) for item in filters]),
    )


def _matches_all_games(criterion: Criterion, teams: set[str]) -> bool:
    return criterion.field_id == "team" and teams.issubset(criterion.levels)


def _needs_playoffs(criterion: Criterion) -> bool:
    return criterion.field_id == "week" and (criterion.bounds[0] or 0) >= FIRST_PLAYOFF_WEEK


def _is_play_level(criterion: Criterion) -> bool:
    return FIELDS[criterion.field_id].granularity == "play"


def _check_stat(stat: Stat, criteria: list[Criterion]) -> None:
    if stat.granularity == "game" and any(map(_is_play_level, criteria)):
        raise DeclinedError(declines.GAME_ONLY_STAT, stat=stat.label)


def _check_split(split: Criterion, question: ParsedQuestion) -> None:
    if split.field_id == question.stat.id:
        raise DeclinedError(declines.SPLIT_BY_OWN_STAT, stat=lowercase_label(question.stat.label))
    if question.player.position == "K" and _is_play_level(split):
        raise DeclinedError(declines.KICKER_PLAY_SPLIT)


def _build_split_value(split: Criterion, seasons: Seasons) -> FieldValue | list[FieldValue]:
    field = FIELDS[split.field_id]
    if not isinstance(field, CategoricalField):
        return _build_bounds(split, seasons)
    rare_levels = {level.value: level for level in field.levels if not level.is_split_value}
    values: list[FieldValue] = [value for value in split.levels if value not in rare_levels]
    if not values:
        raise DeclinedError(declines.NOT_A_SIDE, phrase=rare_levels[split.levels[0]].phrase)
    return values[0] if len(values) == 1 else values


def _build_filter_item(criterion: Criterion, seasons: Seasons) -> FilterItem:
    if criterion.levels:
        return FilterItem(field=criterion.field_id, op="in", values=list(criterion.levels))
    return FilterItem(
        field=criterion.field_id, op="between", values=_build_bounds(criterion, seasons)
    )


def _build_bounds(criterion: Criterion, seasons: Seasons) -> list[FieldValue]:
    if criterion is PLAYOFF_WEEKS and seasons[0] < FIRST_SEASON_WITH_18_WEEKS:
        if seasons[1] >= FIRST_SEASON_WITH_18_WEEKS:
            raise DeclinedError(declines.PLAYOFF_WEEKS_DIFFER, season=FIRST_SEASON_WITH_18_WEEKS)
        criterion = EARLY_PLAYOFF_WEEKS
    return [
        int(bound) if bound is not None and bound == int(bound) else bound
        for bound in criterion.bounds
    ]
