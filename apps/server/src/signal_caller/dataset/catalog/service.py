from dataclasses import replace
from functools import lru_cache

from signal_caller.dataset.catalog.field_types import CategoricalField, Field
from signal_caller.dataset.catalog.fields import FIELD_GROUP_LABELS, FIELDS
from signal_caller.dataset.catalog.schemas import (
    Catalog,
    CatalogCategoricalField,
    CatalogField,
    CatalogFieldGroup,
    CatalogNumericField,
    CatalogPosition,
    CatalogStat,
)
from signal_caller.dataset.catalog.stats import (
    MAIN_STAT_IDS,
    POSITION_LABELS,
    SCORING_STAT_IDS,
    STATS,
)
from signal_caller.dataset.snapshot import DatasetSnapshot
from signal_caller.dataset.teams import TEAMS


@lru_cache(maxsize=1)
def build_catalog(snapshot: DatasetSnapshot) -> Catalog:
    return Catalog(
        stats=[CatalogStat.model_validate(stat) for stat in STATS.values()],
        scoring_stat_ids=list(SCORING_STAT_IDS),
        fields=[_describe_field(field, snapshot) for field in FIELDS.values()],
        field_groups=[
            CatalogFieldGroup(id=group_id, label=label)
            for group_id, label in FIELD_GROUP_LABELS.items()
        ],
        positions=[
            CatalogPosition(id=position, label=label, main_stat_ids=list(MAIN_STAT_IDS[position]))
            for position, label in POSITION_LABELS.items()
        ],
        teams=list(TEAMS.values()),
        seasons=snapshot.seasons,
        freshness=snapshot.freshness,
    )


def _describe_field(field: Field, snapshot: DatasetSnapshot) -> CatalogField:
    """Fill in the levels and ranges that depend on the dataset."""
    if isinstance(field, CategoricalField):
        levels = tuple(snapshot.get_levels(field).values())
        return CatalogCategoricalField.model_validate(replace(field, levels=levels))
    slider_range = field.slider_range or snapshot.seasons
    return CatalogNumericField.model_validate(replace(field, slider_range=slider_range))
