"""Schemas that Scenario, Analyze and Ask share."""

from typing import Annotated, Literal, Self

from pydantic import AfterValidator, Field, StrictBool, StrictFloat, StrictInt

from signal_caller.dataset.catalog.field_types import LevelValue
from signal_caller.dataset.models import Position
from signal_caller.dataset.teams import TEAMS
from signal_caller.schemas import Identifier, RequestSchema, Schema

MAX_FILTER_COUNT = 30
MAX_VALUE_COUNT = 64


def check_season_order(seasons: tuple[int, int]) -> tuple[int, int]:
    if seasons[0] > seasons[1]:
        raise ValueError(f"first season {seasons[0]} is after last season {seasons[1]}")
    return seasons


SEASON_BOUNDS = Field(ge=1920, le=2200)
Season = Annotated[StrictInt, SEASON_BOUNDS]
SeasonRange = Annotated[tuple[Season, Season], AfterValidator(check_season_order)]
# A level, a bound of a range, or null for an open end.
FieldValue = StrictBool | StrictInt | StrictFloat | Identifier | None
FieldValues = Annotated[list[FieldValue], Field(min_length=1, max_length=MAX_VALUE_COUNT)]


class FilterItem(RequestSchema):
    field: Identifier
    op: Literal["between", "in", "eq"]
    values: FieldValues


class FilterSet(RequestSchema):
    items: list[FilterItem] = Field(max_length=MAX_FILTER_COUNT)


class PlayerSummary(Schema):
    id: str
    name: str
    # The surname without a suffix: "Harrison", "St. Brown".
    short_name: str
    position: Position
    team: str
    team_color: str
    first_season: int
    last_season: int
    # The player's last three seasons.
    default_seasons: tuple[int, int]

    def replace_team(self, team_code: str) -> Self:
        return self.model_copy(update={"team": team_code, "team_color": TEAMS[team_code].color})


class Teammate(PlayerSummary):
    games_with: int
    games_without: int


class PlayerLevel(Schema):
    """A level of a categorical field that occurs in a player's games."""

    value: LevelValue
    label: str
    game_count: int


class DataFreshness(Schema):
    season: int
    week: int
    is_week_complete: bool
    # "Data through 2026 Week 17 (partial)"
    label: str


class Exclusion(Schema):
    """Games that a result leaves out for one reason."""

    game_count: int
    # Completes "3 games left out: {reason}".
    reason: str


class SeasonParameters(RequestSchema):
    """Query parameters. A missing season is that end of the player's default range."""

    first_season: Annotated[int, SEASON_BOUNDS] | None = None
    last_season: Annotated[int, SEASON_BOUNDS] | None = None
    include_playoffs: bool = False
