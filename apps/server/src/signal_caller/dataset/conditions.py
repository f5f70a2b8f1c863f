"""Validated conditions on a field. Filters and the sides of a split are both made of them."""

from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import ColumnElement, Double, and_, literal

from signal_caller.dataset.catalog.field_types import CategoricalField, Level, NumericField
from signal_caller.dataset.schemas import FieldValue
from signal_caller.dataset.snapshot import DatasetSnapshot
from signal_caller.errors import InvalidParameterError

MAX_BOUND_MAGNITUDE = 100_000


@dataclass(frozen=True)
class LevelCondition:
    field: CategoricalField
    # In the field's natural order.
    levels: tuple[Level, ...]

    def to_sql(self) -> ColumnElement[bool]:
        return self.field.column.in_([level.value for level in self.levels])


@dataclass(frozen=True)
class RangeCondition:
    """An inclusive range. At most one end is open (None)."""

    field: NumericField
    minimum: float | None
    maximum: float | None

    def to_sql(self) -> ColumnElement[bool]:
        # Bounds are sent as doubles: a cast to the column's smallint would round or overflow.
        comparisons = []
        if self.minimum is not None:
            comparisons.append(self.field.column >= literal(self.minimum, Double))
        if self.maximum is not None:
            comparisons.append(self.field.column <= literal(self.maximum, Double))
        return and_(*comparisons)


Condition = LevelCondition | RangeCondition


def parse_level_condition(
    field: CategoricalField, values: Sequence[FieldValue], snapshot: DatasetSnapshot, parameter: str
) -> LevelCondition:
    levels = snapshot.get_levels(field).values()
    # Pairs with the type, because True == 1 in Python.
    typed_values = {(type(level.value), level.value) for level in levels}
    for value in values:
        if (type(value), value) not in typed_values:
            raise InvalidParameterError(parameter, f"unknown level {value!r} of {field.id}")
    return LevelCondition(field, tuple(level for level in levels if level.value in values))


def parse_range_condition(
    field: NumericField, values: Sequence[FieldValue], parameter: str
) -> RangeCondition:
    if len(values) != 2:
        raise InvalidParameterError(parameter, f"{field.id} takes [min, max], got {list(values)}")
    minimum, maximum = (_parse_bound(value, parameter) for value in values)
    if minimum is None and maximum is None:
        raise InvalidParameterError(parameter, "min and max are both null")
    if minimum is not None and maximum is not None and minimum > maximum:
        raise InvalidParameterError(parameter, f"min {minimum:g} is greater than max {maximum:g}")
    return RangeCondition(field, minimum, maximum)


def _parse_bound(value: FieldValue, parameter: str) -> float | None:
    if value is None:
        return None
    if isinstance(value, bool | str):
        raise InvalidParameterError(parameter, f"bound {value!r} is not a number")
    if abs(value) > MAX_BOUND_MAGNITUDE:
        raise InvalidParameterError(parameter, f"bound {value} is outside ±{MAX_BOUND_MAGNITUDE}")
    return float(value)
