"""The two kinds of field in the catalog."""

from dataclasses import dataclass
from typing import Any, ClassVar, Literal

from sqlalchemy import SQLColumnExpression

from signal_caller.dataset.catalog.stats import Granularity

LevelValue = bool | int | str
# Inclusive bounds; None is an open end.
NumericRange = tuple[float | None, float | None]

FieldGroupId = Literal[
    "venue", "surface", "weather", "stats", "day", "weeks", "situation", "score", "opponent", "team"
]


@dataclass(frozen=True)
class Level:
    value: LevelValue
    label: str
    # Completes "He averaged 4 more points {phrase}".
    phrase: str
    # False for neutral sites and ties, which are on neither side of a split.
    is_split_value: bool = True


@dataclass(frozen=True, kw_only=True)
class BaseField:
    id: str
    label: str
    group: FieldGroupId
    column: SQLColumnExpression[Any]
    granularity: Granularity = "game"
    # Whether filtering on the field needs Elite. Splits and predictors never do.
    is_elite: bool = True
    is_predictor: bool = True


@dataclass(frozen=True, kw_only=True)
class CategoricalField(BaseField):
    kind: ClassVar[str] = "categorical"
    # In natural order. Empty for `quarterback`, whose levels are the dataset's players.
    levels: tuple[Level, ...]
    # Names side A of a split when it has too many levels to list.
    remainder_label: str = "Other games"


@dataclass(frozen=True, kw_only=True)
class NumericField(BaseField):
    kind: ClassVar[str] = "numeric"
    # The ends of the range slider; None for `season`, whose range is the dataset's.
    slider_range: tuple[int, int] | None
    # Follows a value directly: "°F", " mph".
    suffix: str = ""
    # The split that the builder offers first.
    default_split: NumericRange | None = None


Field = CategoricalField | NumericField
