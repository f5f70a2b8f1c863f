"""Defines the two sides of a Scenario. B is the condition asked about, and A is the rest."""

from dataclasses import dataclass
from typing import Any

from sqlalchemy import ColumnElement, case

from signal_caller.dataset.catalog.field_types import CategoricalField, Field, NumericField
from signal_caller.dataset.catalog.fields import get_field
from signal_caller.dataset.condition_wording import format_label, format_phrase
from signal_caller.dataset.conditions import (
    LevelCondition,
    parse_level_condition,
    parse_range_condition,
)
from signal_caller.dataset.observation_query import TeammateGameLog
from signal_caller.dataset.range_wording import describe_range
from signal_caller.dataset.schemas import FieldValue, PlayerSummary
from signal_caller.dataset.snapshot import DatasetSnapshot
from signal_caller.errors import InvalidParameterError
from signal_caller.scenario.schemas import ScenarioSpec


@dataclass(frozen=True)
class Side:
    label: str
    predicate: ColumnElement[bool]
    # Set where `label` is too long for a table heading.
    short_label: str | None = None


@dataclass(frozen=True)
class Sides:
    side_a: Side
    side_b: Side
    # Describes side B at the end of a sentence: "in domes".
    phrase: str
    teammate: PlayerSummary | None = None
    field: Field | None = None
    # The exclusion reason of a game that is on neither side.
    unassigned_reason: str = "on neither side"

    @property
    def is_play_level(self) -> bool:
        return self.field is not None and self.field.granularity == "play"

    def to_sql(self) -> ColumnElement[Any]:
        """Return an expression that is "A", "B" or null."""
        return case((self.side_a.predicate, "A"), (self.side_b.predicate, "B"))


def define_sides(spec: ScenarioSpec, snapshot: DatasetSnapshot) -> Sides:
    if spec.mode == "withWithout":
        return _define_teammate_sides(spec, snapshot)
    if spec.teammate_id is not None:
        raise InvalidParameterError("teammateId", "must be null in split mode")
    if spec.split_field is None:
        raise InvalidParameterError("splitField", "is required in split mode")
    if spec.split_value is None:
        raise InvalidParameterError("splitValue", "is required in split mode")
    field = get_field(spec.split_field, "splitField")
    values: list[FieldValue] = (
        spec.split_value if isinstance(spec.split_value, list) else [spec.split_value]
    )
    if isinstance(field, CategoricalField):
        return _define_level_sides(field, values, snapshot)
    return _define_range_sides(field, values)


def _define_teammate_sides(spec: ScenarioSpec, snapshot: DatasetSnapshot) -> Sides:
    if spec.split_field is not None:
        raise InvalidParameterError("splitField", "must be null in withWithout mode")
    if spec.split_value is not None:
        raise InvalidParameterError("splitValue", "must be null in withWithout mode")
    if spec.teammate_id is None:
        raise InvalidParameterError("teammateId", "is required in withWithout mode")
    if spec.teammate_id == spec.player_id:
        raise InvalidParameterError("teammateId", "must differ from playerId")
    teammate = snapshot.get_player(spec.teammate_id, "teammateId")
    return Sides(
        Side(f"With {teammate.short_name}", TeammateGameLog.active.is_(True), "With"),
        Side(f"Without {teammate.short_name}", TeammateGameLog.active.is_(False), "Without"),
        phrase=f"without {teammate.name}",
        teammate=teammate,
    )


def _define_level_sides(
    field: CategoricalField, values: list[FieldValue], snapshot: DatasetSnapshot
) -> Sides:
    chosen = parse_level_condition(field, values, snapshot, "splitValue")
    for level in chosen.levels:
        if not level.is_split_value:
            raise InvalidParameterError("splitValue", f"{level.value!r} is on neither side")

    other_levels = [
        level for level in snapshot.get_levels(field).values() if level not in chosen.levels
    ]
    remainder = LevelCondition(field, tuple(item for item in other_levels if item.is_split_value))
    if not remainder.levels:
        raise InvalidParameterError("splitValue", f"leaves no level of {field.id} for side A")
    remainder_label = (
        format_label(remainder) if len(remainder.levels) == 1 else field.remainder_label
    )
    return Sides(
        Side(remainder_label, remainder.to_sql()),
        Side(format_label(chosen), chosen.to_sql()),
        phrase=format_phrase(chosen),
        field=field,
        unassigned_reason=" or ".join(
            level.phrase for level in other_levels if not level.is_split_value
        ),
    )


def _define_range_sides(field: NumericField, values: list[FieldValue]) -> Sides:
    chosen = parse_range_condition(field, values, "splitValue")
    return Sides(
        Side(describe_range(chosen).complement_label, ~chosen.to_sql()),
        Side(format_label(chosen), chosen.to_sql()),
        phrase=format_phrase(chosen),
        field=field,
    )
