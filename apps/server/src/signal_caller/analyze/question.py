"""Checks an `AnalysisSpec` against the catalog and the dataset."""

from dataclasses import dataclass

from signal_caller.account.models import Plan
from signal_caller.analyze.schemas import AnalysisSpec, PredictorSpec
from signal_caller.dataset.catalog.field_types import CategoricalField, Field, Level
from signal_caller.dataset.catalog.fields import get_field
from signal_caller.dataset.catalog.stats import POSITION_LABELS, STATS, Stat, get_stat
from signal_caller.dataset.conditions import Condition
from signal_caller.dataset.filters import compile_filters
from signal_caller.dataset.models import Position
from signal_caller.dataset.schemas import DataFreshness, PlayerSummary
from signal_caller.dataset.snapshot import DatasetSnapshot, select_default_seasons
from signal_caller.errors import InvalidParameterError
from signal_caller.inference.regression_types import Penalty


# Compared by identity, because `==` on a field's SQL column builds an expression.
@dataclass(frozen=True, eq=False)
class Predictor:
    field: Field
    # In natural order. Empty for a numeric field.
    levels: tuple[Level, ...] = ()
    requested_baseline: Level | None = None

    @property
    def divides_games(self) -> bool:
        """Whether each game becomes one row for each level, as with quarters and downs."""
        return isinstance(self.field, CategoricalField) and self.field.granularity == "play"


@dataclass(frozen=True)
class AnalysisQuestion:
    """A valid spec with its ids and defaults resolved."""

    spec: AnalysisSpec
    # None for a position group.
    player: PlayerSummary | None
    position: Position
    response: Stat
    predictors: list[Predictor]
    seasons: tuple[int, int]
    filters: list[Condition]
    freshness: DataFreshness

    @property
    def is_log_scale(self) -> bool:
        return self.spec.model == "exponential"

    @property
    def degree(self) -> int:
        return self.spec.degree if self.spec.degree and self.spec.model == "polynomial" else 1

    @property
    def penalty(self) -> Penalty | None:
        l1_ratio = {"lasso": 1.0, "ridge": 0.0, "elasticnet": self.spec.alpha}.get(self.spec.reg)
        if l1_ratio is None or self.spec.lambda_ is None:
            return None
        return Penalty(self.spec.lambda_, l1_ratio)

    @property
    def row_unit(self) -> str:
        """Return "game", "quarter", "down" or "quarter-down"."""
        field_ids = [item.field.id for item in self.predictors if item.divides_games]
        return "-".join(sorted(field_ids, reverse=True)) or "game"

    @property
    def formula_predictors(self) -> list[Predictor]:
        """The stats that are part of the response, contain it, or share a component with it."""
        response_ids = {self.response.id, *self.response.components}
        return [
            item
            for item in self.predictors
            if (stat := STATS.get(item.field.id)) and response_ids & {stat.id, *stat.components}
        ]


def resolve_question(spec: AnalysisSpec, plan: Plan, snapshot: DatasetSnapshot) -> AnalysisQuestion:
    player, position = _resolve_subject(spec.subject, snapshot)
    response = get_stat(spec.response, "response")
    predictors = [
        _resolve_predictor(item, response, snapshot, f"predictors.{index}")
        for index, item in enumerate(spec.predictors)
    ]
    filters = compile_filters(spec.filters, plan, snapshot)

    if spec.model == "polynomial" and all(item.kind != "numeric" for item in spec.predictors):
        raise InvalidParameterError("model", "polynomial needs at least one numeric predictor")
    fields = [item.field for item in predictors] + [item.field for item in filters]
    is_play_level = any(field.granularity == "play" for field in fields)
    if is_play_level:
        _reject_game_only_stats(spec)

    default_seasons = (
        player.default_seasons if player else select_default_seasons(*snapshot.seasons)
    )
    return AnalysisQuestion(
        spec=spec,
        player=player,
        position=position,
        response=response,
        predictors=predictors,
        seasons=spec.seasons or default_seasons,
        filters=filters,
        freshness=snapshot.play_freshness if is_play_level else snapshot.freshness,
    )


def _resolve_subject(
    subject: str, snapshot: DatasetSnapshot
) -> tuple[PlayerSummary | None, Position]:
    for position in POSITION_LABELS:
        if subject == position:
            return None, position
    player = snapshot.get_player(subject, "subject")
    return player, player.position


def _resolve_predictor(
    item: PredictorSpec, response: Stat, snapshot: DatasetSnapshot, parameter: str
) -> Predictor:
    field = get_field(item.field, f"{parameter}.field")
    if not field.is_predictor:
        raise InvalidParameterError(f"{parameter}.field", f"{field.id} cannot be a predictor")
    if field.id == response.id:
        raise InvalidParameterError(f"{parameter}.field", f"must differ from response {field.id!r}")
    if item.kind != field.kind:
        reason = f"{field.id} is {field.kind}, got {item.kind!r}"
        raise InvalidParameterError(f"{parameter}.kind", reason)

    levels: tuple[Level, ...] = ()
    if isinstance(field, CategoricalField):
        levels = tuple(snapshot.get_levels(field).values())
    if item.baseline is None:
        return Predictor(field, levels)
    for level in levels:
        if item.baseline.casefold() in (str(level.value).casefold(), level.label.casefold()):
            return Predictor(field, levels, level)
    reason = f"unknown level {item.baseline!r} of {field.id}"
    raise InvalidParameterError(f"{parameter}.baseline", reason)


def _reject_game_only_stats(spec: AnalysisSpec) -> None:
    ids_by_parameter = {"response": spec.response} | {
        f"predictors.{index}.field": item.field for index, item in enumerate(spec.predictors)
    }
    for parameter, stat_id in ids_by_parameter.items():
        if stat_id in STATS and STATS[stat_id].granularity == "game":
            raise InvalidParameterError(
                parameter, f"{stat_id} is game-only and cannot be combined with a play-level field"
            )
