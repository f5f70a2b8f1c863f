"""The levels of a field that occur in one player's games, such as his quarterbacks."""

from collections import Counter
from dataclasses import replace

from sqlalchemy.orm import Session

from signal_caller.dataset.catalog.field_types import CategoricalField
from signal_caller.dataset.catalog.fields import get_field
from signal_caller.dataset.observation_query import ObservationQuery
from signal_caller.dataset.observations import load_observations
from signal_caller.dataset.schemas import PlayerLevel
from signal_caller.dataset.snapshot import DatasetSnapshot
from signal_caller.errors import InvalidParameterError


def load_player_levels(
    session: Session, snapshot: DatasetSnapshot, query: ObservationQuery, field_id: str
) -> list[PlayerLevel]:
    """Return the levels, most frequent first."""
    field = get_field(field_id, "field")
    if not isinstance(field, CategoricalField) or field.granularity != "game":
        raise InvalidParameterError("field", f"{field.id} is not a categorical game-level field")
    rows = load_observations(session, replace(query, fields=[field])).rows
    levels = snapshot.get_levels(field)
    return [
        PlayerLevel(value=value, label=levels[value].label, game_count=game_count)
        for value, game_count in Counter(row[field.id] for row in rows).most_common()
        # An import can commit a new quarterback between the snapshot and this query.
        if value in levels
    ]
