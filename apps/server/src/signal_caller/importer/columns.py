"""The types of input columns. A parser returns null for each value that it does not accept."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass, replace

import pandas as pd

from signal_caller.dataset.teams import TEAMS

FRANCHISE_BY_ALIAS = {
    "ARZ": "ARI",
    "AZ": "ARI",
    "BLT": "BAL",
    "CLV": "CLE",
    "HST": "HOU",
    "OAK": "LV",
    "SD": "LAC",
    "SL": "LA",
    "STL": "LA",
}


@dataclass(frozen=True)
class ColumnType:
    # Completes "expected ..." in an error message.
    description: str
    parse: Callable[[pd.Series], pd.Series]
    is_nullable: bool = False


def allow_null(column_type: ColumnType) -> ColumnType:
    return replace(column_type, is_nullable=True)


def define_integer(minimum: int, maximum: int) -> ColumnType:
    """Values are floats, so that a null is NaN and every comparison with it is false."""

    def parse_integers(values: pd.Series) -> pd.Series:
        numbers = pd.to_numeric(values, errors="coerce").astype(float)
        return numbers.where(numbers.between(minimum, maximum) & (numbers == numbers.round()))

    return ColumnType(f"an integer from {minimum} to {maximum}", parse_integers)


def define_enum(*names: str) -> ColumnType:
    return _define_lookup(f"one of {', '.join(names)}", {name: name for name in names})


def _define_lookup(description: str, values_by_name: Mapping[str, str]) -> ColumnType:
    lookup = {name.lower(): value for name, value in values_by_name.items()}
    return ColumnType(
        description, lambda values: values.astype("str").str.lower().map(lookup).astype("str")
    )


def _parse_text(values: pd.Series) -> pd.Series:
    # PostgreSQL cannot store a NUL character.
    text = values.astype("str")
    return text.mask(text.str.contains("\0", regex=False))


def _parse_fractions(values: pd.Series) -> pd.Series:
    # In a number from 0 to 1, a comma can only be a decimal comma.
    numbers = pd.to_numeric(values.astype("str").str.replace(",", "."), errors="coerce")
    return numbers.where(numbers.between(0, 1)).astype(float)


def _parse_hours(values: pd.Series) -> pd.Series:
    text = values.astype("str")
    times = text.where(text.str.fullmatch(r"(?i)\d\d?(:\d\d){1,2}\W?([ap]m)?"))
    return pd.to_datetime(times, format="mixed", errors="coerce").dt.hour.astype(float)


TEXT = ColumnType("text", _parse_text)
TEAM = _define_lookup("a known team code", {code: code for code in TEAMS} | FRANCHISE_BY_ALIAS)
SEASON = define_integer(1920, 9999)
WEEK = define_integer(1, 30)
FLAG = define_integer(0, 1)
COUNT = define_integer(0, 999)
SIGNED_INTEGER = define_integer(-999, 999)
FRACTION = ColumnType("a number from 0 to 1", _parse_fractions)
HOUR_OF_TIME = ColumnType("a time such as 20:15", _parse_hours)
