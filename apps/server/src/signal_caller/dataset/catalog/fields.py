"""Every field that a question can filter on, split by or use as a predictor.

Validation, SQL, Ask and the app's pickers all read this table, so a new field is one entry.
"""

from sqlalchemy import SmallInteger, case, column

from signal_caller.dataset.catalog.field_types import (
    CategoricalField,
    Field,
    FieldGroupId,
    Level,
    NumericField,
)
from signal_caller.dataset.catalog.stats import STATS
from signal_caller.dataset.models import Game, PlayerGameLog, TeamGame
from signal_caller.dataset.teams import TEAMS
from signal_caller.errors import InvalidParameterError

OVERTIME_QUARTER = 5
# In the order of an NFL week.
DAY_NAMES = ("Thursday", "Friday", "Saturday", "Sunday", "Monday", "Tuesday", "Wednesday")

FIELD_GROUP_LABELS: dict[FieldGroupId, str] = {
    "venue": "Venue",
    "surface": "Surface",
    "weather": "Weather",
    "stats": "Stat ranges",
    "day": "Day of week",
    "weeks": "Weeks",
    "situation": "Quarter and down",
    "score": "Score margin",
    "opponent": "Opponent",
    "team": "Team and quarterback",
}

GAME_FIELDS: list[Field] = [
    CategoricalField(
        id="location",
        label="Home or away",
        group="venue",
        column=TeamGame.location,
        is_elite=False,
        levels=(
            Level("home", "Home", "at home"),
            Level("away", "Away", "on the road"),
            Level("neutral", "Neutral", "at a neutral site", is_split_value=False),
        ),
    ),
    CategoricalField(
        id="roof",
        label="Dome or outdoor",
        group="venue",
        column=Game.roof,
        is_elite=False,
        levels=(Level("dome", "Dome", "in domes"), Level("outdoor", "Outdoor", "outdoors")),
    ),
    CategoricalField(
        id="surface",
        label="Surface",
        group="surface",
        column=Game.surface,
        is_elite=False,
        levels=(Level("grass", "Grass", "on grass"), Level("turf", "Turf", "on turf")),
    ),
    NumericField(
        id="tempF",
        label="Temperature",
        group="weather",
        column=Game.temp_f,
        slider_range=(0, 100),
        suffix="°F",
        default_split=(None, 40),
    ),
    NumericField(
        id="windMph",
        label="Wind",
        group="weather",
        column=Game.wind_mph,
        slider_range=(0, 30),
        suffix=" mph",
        default_split=(15, None),
    ),
    CategoricalField(
        id="precip",
        label="Rain or snow",
        group="weather",
        column=Game.precip,
        levels=(
            Level(True, "Rain or snow", "in rain or snow"),
            Level(False, "Dry", "in dry games"),
        ),
    ),
    CategoricalField(
        id="dayOfWeek",
        label="Day of week",
        group="day",
        column=Game.day_of_week,
        levels=tuple(Level(day, day, f"on {day}s") for day in DAY_NAMES),
        remainder_label="Other days",
    ),
    CategoricalField(
        id="primeTime",
        label="Prime time",
        group="day",
        column=Game.prime_time,
        levels=(
            Level(True, "Prime time", "in prime time"),
            Level(False, "Daytime", "in day games"),
        ),
    ),
    NumericField(
        id="week",
        label="Week",
        group="weeks",
        column=Game.week,
        slider_range=(1, 22),
        default_split=(10, None),
    ),
    NumericField(
        id="season",
        label="Season",
        group="weeks",
        column=Game.season,
        is_elite=False,
        slider_range=None,
    ),
    CategoricalField(
        id="afterBye",
        label="After a bye",
        group="weeks",
        column=TeamGame.after_bye,
        levels=(
            Level(True, "After a bye", "after a bye"),
            Level(False, "Not after a bye", "when not coming off a bye"),
        ),
    ),
    CategoricalField(
        id="outcome",
        label="Wins or losses",
        group="score",
        column=TeamGame.outcome,
        levels=(
            Level("win", "Wins", "in wins"),
            Level("loss", "Losses", "in losses"),
            Level("tie", "Ties", "in a tie", is_split_value=False),
        ),
    ),
    CategoricalField(
        id="divisionGame",
        label="Division games",
        group="opponent",
        column=Game.division_game,
        levels=(
            Level(True, "Division", "in division games"),
            Level(False, "Non-division", "outside the division"),
        ),
    ),
    CategoricalField(
        id="opponent",
        label="Opponent",
        group="opponent",
        column=TeamGame.opponent,
        levels=tuple(
            Level(team.code, team.nickname, f"against the {team.nickname}")
            for team in TEAMS.values()
        ),
        remainder_label="Other opponents",
    ),
    CategoricalField(
        id="quarterback",
        label="Quarterback",
        group="team",
        column=TeamGame.quarterback_id,
        levels=(),
        remainder_label="Other QBs",
    ),
    CategoricalField(
        id="team",
        label="Team",
        group="team",
        column=TeamGame.team,
        levels=tuple(
            Level(team.code, team.nickname, f"with the {team.nickname}") for team in TEAMS.values()
        ),
        remainder_label="Other teams",
    ),
]

# These columns name no table, because they are read from both `TeamPlay` and `PlayLog`.
PLAY_FIELDS: list[Field] = [
    CategoricalField(
        id="quarter",
        label="Quarter",
        group="situation",
        column=column("quarter", SmallInteger),
        granularity="play",
        levels=(
            *(Level(quarter, f"Q{quarter}", f"in Q{quarter}") for quarter in (1, 2, 3, 4)),
            Level(OVERTIME_QUARTER, "OT", "in overtime"),
        ),
        remainder_label="Other quarters",
    ),
    CategoricalField(
        id="down",
        label="Down",
        group="situation",
        column=column("down", SmallInteger),
        granularity="play",
        levels=tuple(
            Level(down, f"{ordinal} down", f"on {ordinal} down")
            for down, ordinal in enumerate(("1st", "2nd", "3rd", "4th"), start=1)
        ),
        remainder_label="Other downs",
    ),
    NumericField(
        id="yardsToGo",
        label="Yards to go",
        group="situation",
        column=column("yards_to_go", SmallInteger),
        granularity="play",
        slider_range=(1, 20),
        default_split=(None, 3),
    ),
    CategoricalField(
        id="gameState",
        label="Trailing or leading",
        group="score",
        column=case(
            (column("score_margin", SmallInteger) < 0, "trailing"),
            (column("score_margin", SmallInteger) > 0, "leading"),
            else_="tied",
        ),
        granularity="play",
        # Totals by game state measure the time spent in each state. Use `scoreMargin`.
        is_predictor=False,
        levels=(
            Level("trailing", "Trailing", "when trailing"),
            Level("tied", "Tied", "when tied", is_split_value=False),
            Level("leading", "Leading", "when leading"),
        ),
    ),
    NumericField(
        id="scoreMargin",
        label="Score margin",
        group="score",
        column=column("score_margin", SmallInteger),
        granularity="play",
        slider_range=(-28, 28),
        default_split=(None, -7),
    ),
]

STAT_FIELDS: list[Field] = [
    NumericField(
        id=stat.id,
        label=stat.label,
        group="stats",
        column=getattr(PlayerGameLog, stat.column_name),
        slider_range=(0, stat.slider_maximum),
        suffix="%" if stat.is_percentage else "",
    )
    for stat in STATS.values()
]

FIELDS = {field.id: field for field in GAME_FIELDS + PLAY_FIELDS + STAT_FIELDS}


def get_field(field_id: str, parameter: str) -> Field:
    if field_id not in FIELDS:
        raise InvalidParameterError(parameter, f"unknown field {field_id!r}")
    return FIELDS[field_id]
