"""Every stat that a question can measure. A stat is also a numeric field; see `fields`."""

from dataclasses import dataclass
from typing import Literal

from pydantic.alias_generators import to_snake

from signal_caller.dataset.models import Position
from signal_caller.errors import InvalidParameterError

# "play" means that a value exists for each play; "game" that it exists only for a whole game.
Granularity = Literal["game", "play"]

PASSERS: tuple[Position, ...] = ("QB",)
RUSHERS: tuple[Position, ...] = ("QB", "RB", "WR", "TE")
RECEIVERS: tuple[Position, ...] = ("RB", "WR", "TE")
KICKERS: tuple[Position, ...] = ("K",)
ALL_POSITIONS = RUSHERS + KICKERS


@dataclass(frozen=True)
class Stat:
    id: str
    label: str
    # Follows a number in a sentence: "4.2 more {unit}".
    unit: str
    positions: tuple[Position, ...]
    # The upper end of the stat's range slider. Larger values exist.
    slider_maximum: int
    granularity: Granularity = "play"
    # The ids of the stats that this one is calculated from.
    components: tuple[str, ...] = ()

    @property
    def column_name(self) -> str:
        return to_snake(self.id)

    @property
    def is_percentage(self) -> bool:
        return self.unit == PERCENTAGE_UNIT


PERCENTAGE_UNIT = "percentage points"
STANDARD_COMPONENTS = (
    *("passYds", "passTd", "passInt", "rushYds", "rushTd", "recYds", "recTd"),
    *("scrimmageYds", "totalTd", "fumblesLost", "fgMade", "xpMade"),
)
PPR_COMPONENTS = (*STANDARD_COMPONENTS, "fpStandard", "rec")

STATS = {
    stat.id: stat
    for stat in [
        Stat("fpPpr", "PPR points", "points", ALL_POSITIONS, 50, components=PPR_COMPONENTS),
        Stat(
            "fpHalfPpr", "Half-PPR points", "points", ALL_POSITIONS, 50, components=PPR_COMPONENTS
        ),
        Stat(
            "fpStandard",
            "Standard points",
            "points",
            ALL_POSITIONS,
            50,
            components=STANDARD_COMPONENTS,
        ),
        Stat("passAtt", "Pass attempts", "pass attempts", PASSERS, 60),
        Stat("passCmp", "Completions", "completions", PASSERS, 45),
        Stat("passYds", "Passing yards", "passing yards", PASSERS, 500),
        Stat("passTd", "Passing TDs", "passing TDs", PASSERS, 6),
        Stat("passInt", "Interceptions", "interceptions", PASSERS, 5),
        Stat("rushAtt", "Carries", "carries", RUSHERS, 35),
        Stat("rushYds", "Rushing yards", "rushing yards", RUSHERS, 200),
        Stat("rushTd", "Rushing TDs", "rushing TDs", RUSHERS, 4),
        Stat("targets", "Targets", "targets", RECEIVERS, 20),
        Stat("rec", "Catches", "catches", RECEIVERS, 15),
        Stat("recYds", "Receiving yards", "receiving yards", RECEIVERS, 200),
        Stat("recTd", "Receiving TDs", "receiving TDs", RECEIVERS, 4),
        Stat("airYds", "Air yards", "air yards", RECEIVERS, 250),
        Stat("touches", "Touches", "touches", RECEIVERS, 40, components=("rushAtt", "rec")),
        Stat(
            "scrimmageYds",
            "Scrimmage yards",
            "scrimmage yards",
            RECEIVERS,
            250,
            components=("rushYds", "recYds"),
        ),
        Stat("totalTd", "TDs scored", "TDs", RUSHERS, 5, components=("rushTd", "recTd")),
        Stat("fumblesLost", "Fumbles lost", "lost fumbles", RUSHERS, 3),
        Stat("fgAtt", "Field goal tries", "field goal tries", KICKERS, 7),
        Stat("fgMade", "Field goals", "field goals", KICKERS, 7),
        Stat("xpMade", "Extra points", "extra points", KICKERS, 8),
        Stat("snaps", "Snaps", "snaps", RUSHERS, 90, "game"),
        Stat("snapShare", "Snap share", PERCENTAGE_UNIT, RUSHERS, 100, "game", ("snaps",)),
        Stat("targetShare", "Target share", PERCENTAGE_UNIT, RECEIVERS, 60, "game", ("targets",)),
    ]
}

SCORING_STAT_IDS = ("fpPpr", "fpHalfPpr", "fpStandard")

# The stats that fans read first for each position, most important first.
MAIN_STAT_IDS: dict[Position, tuple[str, ...]] = {
    "QB": ("passYds", "passTd", "passAtt", "passInt", "rushYds"),
    "RB": ("rushAtt", "rushYds", "targets", "totalTd", "snapShare"),
    "WR": ("targets", "recYds", "rec", "recTd", "snapShare"),
    "TE": ("targets", "recYds", "rec", "recTd", "snapShare"),
    "K": ("fgMade", "fgAtt", "xpMade"),
}

POSITION_LABELS: dict[Position, str] = {
    "QB": "Quarterbacks",
    "RB": "Running backs",
    "WR": "Wide receivers",
    "TE": "Tight ends",
    "K": "Kickers",
}


def get_stat(stat_id: str, parameter: str) -> Stat:
    if stat_id not in STATS:
        raise InvalidParameterError(parameter, f"unknown stat {stat_id!r}")
    return STATS[stat_id]
