from typing import Annotated, Literal, Self

from pydantic import (
    Field,
    StrictBool,
    StrictFloat,
    StrictInt,
    StringConstraints,
    field_validator,
    model_validator,
)

from signal_caller.dataset.models import Position
from signal_caller.dataset.schemas import DataFreshness, FilterSet, PlayerSummary, SeasonRange
from signal_caller.errors import ErrorResponse
from signal_caller.schemas import Identifier, RequestSchema, Schema

MAX_PREDICTOR_COUNT = 8
MAX_LAMBDA = 1_000_000

DiagnosticKind = Literal[
    "formula",
    "exactFit",
    "normality",
    "vif",
    "zeroed",
    "dropped",
    "rareLevel",
    "unevenRows",
    "manyEffects",
    "convergence",
    "excluded",
]
Severity = Literal["ok", "info", "warning"]


class PredictorSpec(RequestSchema):
    field: Identifier
    kind: Literal["numeric", "categorical"]
    baseline: Annotated[str, StringConstraints(min_length=1, max_length=60)] | None = Field(
        default=None,
        description="A level's value as text, or its label. Default: the most frequent level.",
        examples=["home", "true", "2", "Q2"],
    )


class AnalysisSpec(RequestSchema):
    subject: Identifier = Field(description="A player id, or a position such as `WR`.")
    response: Identifier
    predictors: list[PredictorSpec] = Field(min_length=1, max_length=MAX_PREDICTOR_COUNT)
    model: Literal["linear", "polynomial", "exponential"]
    degree: Annotated[StrictInt, Field(ge=2, le=4)] | None = Field(
        default=None, description="Applies to the polynomial model."
    )
    reg: Literal["none", "lasso", "ridge", "elasticnet"]
    lambda_: Annotated[StrictFloat, Field(gt=0, le=MAX_LAMBDA)] | None = Field(
        default=None, alias="lambda", description="Applies unless `reg` is none."
    )
    alpha: Annotated[StrictFloat, Field(ge=0, le=1)] | None = Field(
        default=None, description="Applies to Elastic Net: 0 is Ridge and 1 is Lasso."
    )
    seasons: SeasonRange | None = Field(
        default=None, description="Default: the last three seasons of the player or the dataset."
    )
    include_playoffs: StrictBool = False
    filters: FilterSet

    @field_validator("predictors")
    @classmethod
    def check_unique_fields(cls, predictors: list[PredictorSpec]) -> list[PredictorSpec]:
        field_ids = [predictor.field for predictor in predictors]
        for field_id in field_ids:
            if field_ids.count(field_id) > 1:
                raise ValueError(f"duplicate field {field_id!r}")
        return predictors

    @model_validator(mode="after")
    def check_required_parameters(self) -> Self:
        if self.model == "polynomial" and self.degree is None:
            raise ValueError("degree is required when model is 'polynomial'")
        if self.reg != "none" and self.lambda_ is None:
            raise ValueError(f"lambda is required when reg is {self.reg!r}")
        if self.reg == "elasticnet" and self.alpha is None:
            raise ValueError("alpha is required when reg is 'elasticnet'")
        return self


class Coefficient(Schema):
    term: str = Field(examples=["quarter", "targets", "targets^2"])
    level: str | None = Field(examples=["Q4"])
    est: float
    lo95: float | None
    hi95: float | None
    p: float | None
    effect_size: float = Field(description="Standardized β.")

    percent_change: float | None = Field(description="Set for an exponential model.")
    label: str = Field(examples=["Q4", "Score margin"])
    detail: str = Field(examples=["vs Q1 (baseline)", "per point"])
    excludes_zero: bool
    is_zeroed: bool = Field(description="Whether the L1 penalty set the estimate to 0.")


class Diagnostic(Schema):
    kind: DiagnosticKind
    severity: Severity
    message: str


class AnalysisResult(Schema):
    """Holds all of its own wording, so that a saved result opens without the catalog."""

    n: int
    coefficients: list[Coefficient]
    r2: float
    adj_r2: float
    rmse: float
    diagnostics: list[Diagnostic]
    residuals: list[float] = Field(description="Rounded, for at most 500 evenly sampled rows.")

    fitted: list[float] = Field(description="The fitted values of the rows in `residuals`.")
    intercept: float
    game_count: int = Field(description="The player-games that the `n` rows come from.")
    is_log_scale: bool = Field(description="Whether the model was fitted to log(response).")
    is_bootstrap: bool

    player: PlayerSummary | None = Field(description="Null for a position group.")
    position: Position
    color: str
    seasons: tuple[int, int]
    title: str = Field(examples=["Barkley carries by quarter"])
    headline: str
    response_label: str = Field(examples=["carries", "PPR points"])
    row_unit: str = Field(description="What one row is.", examples=["game", "quarter"])
    n_label: str = Field(description="What `n` counts.", examples=["Games", "Quarters"])
    model_label: str = Field(examples=["Linear", "Polynomial · Lasso"])
    fit_note: str = Field(description="R² and RMSE in words, with their scale.")
    method_note: str = Field(description="Where the intervals and p-values come from.")
    filter_labels: list[str]
    freshness: DataFreshness


class AnalysisStep(Schema):
    step: Literal["dataLoaded", "modelFit"]
    n: int
    coefficient_count: int


class AnalysisEvents(Schema):
    """The payload of each server-sent event, by event name."""

    step: AnalysisStep
    coef: Coefficient
    done: AnalysisResult
    error: ErrorResponse
