from typing import Literal

from pydantic import Field, StrictBool

from signal_caller.dataset.schemas import (
    DataFreshness,
    Exclusion,
    FieldValue,
    FieldValues,
    FilterSet,
    PlayerSummary,
    SeasonRange,
)
from signal_caller.inference.verdict import Direction, Verdict
from signal_caller.schemas import Identifier, RequestSchema, Schema


class ScenarioSpec(RequestSchema):
    player_id: Identifier
    stat: Identifier
    mode: Literal["withWithout", "split"]
    teammate_id: Identifier | None = None
    split_field: Identifier | None = None
    split_value: FieldValue | FieldValues = Field(
        default=None,
        description="Side B: a level or a list of levels, or [min, max] with null for an open end.",
    )
    seasons: SeasonRange
    include_playoffs: StrictBool = False
    filters: FilterSet


class SidePreview(Schema):
    label: str = Field(examples=["Without Harrison", "Dome"])
    short_label: str = Field(examples=["Without", "Dome"])
    n: int


class ScenarioPreview(Schema):
    side_a: SidePreview
    side_b: SidePreview
    min_game_count: int = Field(description="The games that each side needs for a verdict.")


class ScenarioGame(Schema):
    game_id: str
    week_label: str = Field(examples=["2025 Week 14"])
    matchup: str = Field(examples=["vs LA", "@ HOU"])
    value: float
    stat_line: str = Field(examples=["11 of 16 for 142 yds · 2 TD · 79% snaps"])
    low_snap_note: str | None = Field(
        description="Set where the player or the teammate had under half his usual snap share.",
        examples=["Harrison played 19% of snaps, usually 82%"],
    )


class ScenarioSide(SidePreview):
    mean: float | None
    median: float | None
    lo90: float | None
    hi90: float | None
    games: list[ScenarioGame] = Field(description="Newest first.")


class RelatedStat(Schema):
    """One of the position's main stats on both sides."""

    stat: str
    label: str
    mean_a: float | None
    mean_b: float | None
    diff: float | None


class ScenarioResult(Schema):
    """Holds all of its own wording, so that a saved result opens without the catalog."""

    side_a: ScenarioSide
    side_b: ScenarioSide
    diff: float | None
    diff_lo: float | None
    diff_hi: float | None
    p_value: float | None
    cohens_d: float | None
    direction: Direction
    verdict: Verdict

    player: PlayerSummary = Field(description="`team` is that of the newest game in the result.")
    teammate: PlayerSummary | None
    title: str = Field(examples=["Wilson without Harrison"])
    headline: str
    explanation: str
    stat_label: str = Field(examples=["PPR points"])
    unit_label: str = Field(examples=["per game", "per 10 team plays"])
    is_rate: bool = Field(description="Whether values are per 10 team plays.")
    decimal_places: int = Field(ge=0, le=6, description="The precision that the headline uses.")
    caveats: list[str]
    related_stats: list[RelatedStat]
    filter_labels: list[str]
    exclusions: list[Exclusion]
    freshness: DataFreshness
