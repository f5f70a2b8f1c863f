import json
import unicodedata
from datetime import datetime
from typing import Annotated, Final, Literal, Self
from uuid import UUID, uuid4

from pydantic import (
    AfterValidator,
    AwareDatetime,
    Discriminator,
    Field,
    StringConstraints,
    Tag,
    model_validator,
)

from signal_caller.analyze.schemas import AnalysisResult, AnalysisSpec
from signal_caller.dataset.models import Position
from signal_caller.dataset.schemas import DataFreshness
from signal_caller.inference.verdict import Verdict
from signal_caller.saved.models import SavedType
from signal_caller.scenario.schemas import ScenarioResult, ScenarioSpec
from signal_caller.schemas import RequestSchema, Schema

# docs/saved-items.md describes how to change the format.
FormatVersion = Literal[1]
FORMAT_VERSION: Final = 1

MAX_TITLE_LENGTH = 80
MAX_SCROLL_Y = 1_000_000


def check_title_characters(title: str) -> str:
    categories = {unicodedata.category(character) for character in title}
    if "Cc" in categories:
        raise ValueError("must not contain control characters")
    # Spaces, separators and zero-width characters.
    if categories <= {"Zs", "Zl", "Zp", "Cf"}:
        raise ValueError("must not be blank")
    return title


Title = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_TITLE_LENGTH),
    AfterValidator(check_title_characters),
]


class ViewState(RequestSchema):
    section: str = Field(max_length=60, description="The expanded section; empty for none.")
    scroll_y: int = Field(ge=0, le=MAX_SCROLL_Y)


class StoredRequest(RequestSchema):
    """A request whose text is stored and sent back, and so must be encodable."""

    @model_validator(mode="after")
    def check_encoding(self) -> Self:
        try:
            json.dumps(self.model_dump(), ensure_ascii=False, default=str).encode()
        except UnicodeEncodeError as error:
            raise ValueError("text must not contain a lone surrogate") from error
        return self


class SaveRequestBase(StoredRequest):
    id: UUID = Field(
        default_factory=uuid4, description="Repeating an id returns the existing item."
    )
    title: Title | None = Field(default=None, description="Default: the result's title.")
    format_version: FormatVersion = FORMAT_VERSION
    view_state: ViewState = ViewState(section="", scroll_y=0)


class SaveScenarioRequest(SaveRequestBase):
    type: Literal["scenario"]
    spec: ScenarioSpec
    result: ScenarioResult


class SaveAnalysisRequest(SaveRequestBase):
    type: Literal["analysis"]
    spec: AnalysisSpec
    result: AnalysisResult


SaveRequest = Annotated[SaveScenarioRequest | SaveAnalysisRequest, Field(discriminator="type")]


def infer_result_type(result: object) -> SavedType:
    """Choose one schema, so that a validation error names a field of the intended type."""
    has_coefficients = isinstance(result, dict) and "coefficients" in result
    return "analysis" if has_coefficients or isinstance(result, AnalysisResult) else "scenario"


SavedResult = Annotated[
    Annotated[ScenarioResult, Tag("scenario")] | Annotated[AnalysisResult, Tag("analysis")],
    Discriminator(infer_result_type),
]


class SavedItemUpdate(StoredRequest):
    title: Title | None = None
    result: SavedResult | None = Field(default=None, description="A new result of the item's spec.")
    view_state: ViewState | None = None
    last_opened_at: AwareDatetime | None = Field(
        default=None,
        description="When the item was viewed; defaults to now if `viewState` is set. "
        "Both fields are ignored if the item has been viewed since.",
    )


class SavedPreviewBase(Schema):
    """The part of a result that the list shows and searches."""

    player_name: str | None = Field(description="Null for a position group.")
    position: Position
    color: str
    stat_label: str
    last_season: int
    freshness: DataFreshness


class SavedScenarioPreview(SavedPreviewBase):
    type: Literal["scenario"]
    teammate_name: str | None
    verdict: Verdict
    diff: float | None
    decimal_places: int


class SavedAnalysisPreview(SavedPreviewBase):
    type: Literal["analysis"]
    model_label: str
    r2: float


SavedPreview = Annotated[SavedScenarioPreview | SavedAnalysisPreview, Field(discriminator="type")]


class SavedSummary(Schema):
    id: UUID
    type: SavedType
    title: str
    format_version: FormatVersion
    revision: int = Field(description="Increases whenever the result is replaced.")
    preview: SavedPreview
    has_new_data: bool
    view_state: ViewState
    created_at: datetime
    last_opened_at: datetime


class SavedScenario(SavedSummary):
    type: Literal["scenario"]
    spec: ScenarioSpec
    result: ScenarioResult


class SavedAnalysis(SavedSummary):
    type: Literal["analysis"]
    spec: AnalysisSpec
    result: AnalysisResult


class SavedList(Schema):
    items: list[SavedSummary] = Field(description="Last opened first.")
    deletes_at: datetime | None = Field(description="Set after a downgrade.")
