from typing import Annotated

from pydantic import Field, StringConstraints

from signal_caller.dataset.schemas import PlayerSummary
from signal_caller.scenario.schemas import ScenarioSpec
from signal_caller.schemas import Identifier, RequestSchema, Schema

MAX_QUESTION_LENGTH = 300
MAX_PLAYER_ID_COUNT = 8


class AskRequest(RequestSchema):
    question: Annotated[
        str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_QUESTION_LENGTH)
    ]
    player_ids: list[Identifier] = Field(
        default=[],
        max_length=MAX_PLAYER_ID_COUNT,
        description="The user's choices among the `candidates` of earlier replies, oldest first.",
    )


class ParseReply(Schema):
    supported: bool
    spec: ScenarioSpec | None = None
    reason: str | None = Field(default=None, examples=["Betting odds are not in the dataset."])
    title: str | None = Field(default=None, description="A heading for `reason`.")
    player: PlayerSummary | None = Field(default=None, description="The player of `spec`.")
    teammate: PlayerSummary | None = Field(default=None, description="The teammate of `spec`.")
    candidates: list[PlayerSummary] = Field(
        default=[], description="The players that fit an ambiguous name, most likely first."
    )
    suggestions: list[str] = Field(
        default=[], description="Supported questions about the player of a declined question."
    )


class ExampleQuestion(Schema):
    question: str
    player: PlayerSummary
