"""The catalog as the app's pickers read it."""

from typing import Annotated, Literal

from pydantic import ConfigDict, Field

from signal_caller.dataset.catalog.field_types import FieldGroupId, LevelValue, NumericRange
from signal_caller.dataset.catalog.stats import Granularity
from signal_caller.dataset.models import Position
from signal_caller.dataset.schemas import DataFreshness
from signal_caller.dataset.teams import Team
from signal_caller.schemas import Schema


class CatalogEntry(Schema):
    model_config = ConfigDict(from_attributes=True)


class CatalogStat(CatalogEntry):
    id: str
    label: str
    unit: str
    positions: list[Position]
    granularity: Granularity


class CatalogLevel(CatalogEntry):
    value: LevelValue
    label: str
    is_split_value: bool


class CatalogBaseField(CatalogEntry):
    id: str
    label: str
    group: FieldGroupId
    granularity: Granularity
    is_elite: bool
    is_predictor: bool


class CatalogCategoricalField(CatalogBaseField):
    kind: Literal["categorical"]
    levels: list[CatalogLevel]


class CatalogNumericField(CatalogBaseField):
    kind: Literal["numeric"]
    slider_range: tuple[int, int]
    suffix: str
    default_split: NumericRange | None


CatalogField = Annotated[CatalogCategoricalField | CatalogNumericField, Field(discriminator="kind")]


class CatalogFieldGroup(Schema):
    id: FieldGroupId
    label: str


class CatalogPosition(Schema):
    id: Position
    label: str
    main_stat_ids: list[str]


class Catalog(Schema):
    stats: list[CatalogStat]
    scoring_stat_ids: list[str]
    fields: list[CatalogField]
    field_groups: list[CatalogFieldGroup]
    positions: list[CatalogPosition]
    teams: list[Team]
    seasons: tuple[int, int]
    freshness: DataFreshness
