"""What a phrase of a question can mean. The vocabulary maps phrases to these types."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass
from enum import Enum, auto
from typing import Literal

from signal_caller.ask.declines import Decline
from signal_caller.dataset.catalog.field_types import LevelValue, NumericRange
from signal_caller.dataset.models import Position


class Cue(Enum):
    """A phrase whose effect depends on its neighbors."""

    WITHOUT = auto()
    # States that a player did or did not play: "out", "active".
    AVAILABILITY = auto()
    # Availability after a teammate's name, and an ordinary verb elsewhere: "plays", "hurt".
    ACTIVITY = auto()
    QUARTERBACK = auto()
    NOT = auto()
    AGAINST = auto()
    VERSUS = auto()
    # The other side of a comparison: "other games", "usual".
    REMAINDER = auto()
    # A number with its comparator, and a comparator that follows the unit: "or more".
    QUANTITY = auto()
    TRAILING_COMPARATOR = auto()
    # "Up" and "down", which describe the score or a trend.
    DIRECTION = auto()
    UPCOMING_GAME = auto()
    INCLUDE_PLAYOFFS = auto()
    STOP_WORD = auto()
    UNKNOWN = auto()


@dataclass(frozen=True)
class Criterion:
    """A condition on a catalog field: `levels` if it is categorical, `bounds` if numeric."""

    field_id: str
    levels: tuple[LevelValue, ...] = ()
    bounds: NumericRange = (None, None)
    # The values are our default for a vague word such as "cold".
    is_approximate: bool = False
    # The phrase is a condition only after a word such as "when": "when they win".
    needs_introducer: bool = False
    # Mentioned in passing, and so never the split: "when the [Lions] trail".
    is_incidental: bool = False
    is_negated: bool = False
    # A second criterion in the same phrase: "3rd and long".
    conjunct: "Criterion | None" = None


@dataclass(frozen=True)
class StatReference:
    # A position is missing if the phrase means nothing for it.
    stat_ids: Mapping[Position, str]
    # Applies only if the question names no other stat: "workload".
    is_fallback: bool = False


# A season is an offset from an anchor. The anchor "zero" makes the offset a calendar year.
SeasonAnchor = Literal["zero", "latest", "rookie", "career_start", "career_end"]
RelativeSeason = tuple[SeasonAnchor, int]


@dataclass(frozen=True)
class SeasonReference:
    first: RelativeSeason
    last: RelativeSeason


@dataclass(frozen=True)
class TeamReference:
    codes: tuple[str, ...]
    is_stadium: bool = False


@dataclass(frozen=True)
class PositionReference:
    positions: tuple[Position, ...]


@dataclass(frozen=True)
class NameReference:
    # By player id. A higher weight is a more likely reading of the name.
    weights: Mapping[str, float]
    is_first_name: bool = False


Meaning = (
    Cue
    | Criterion
    | Decline
    | NameReference
    | PositionReference
    | SeasonReference
    | StatReference
    | TeamReference
)

# A meaning (or a function from the matched text to one) and the regular expressions that have it.
# Each expression matches whole tokens of the normalized question, separated by single spaces.
VocabularyEntry = tuple[Meaning | Callable[[str], Meaning], list[str]]
