"""How two criteria on the same field relate to each other."""

from dataclasses import replace
from math import inf

from signal_caller.ask.meanings import Criterion
from signal_caller.dataset.catalog.field_types import CategoricalField
from signal_caller.dataset.catalog.fields import FIELDS

# "Under 40 vs over 40" leaves out only 40 itself, and still means two halves.
MAX_EXHAUSTIVE_GAP = 2


def has_same_values(first: Criterion, second: Criterion) -> bool:
    return (first.levels, first.bounds) == (second.levels, second.bounds)


def is_exhaustive(first: Criterion, second: Criterion) -> bool:
    """Whether `second` stands for all that `first` leaves: home and away, or cold and warm."""
    field = FIELDS[first.field_id]
    if isinstance(field, CategoricalField):
        split_values = {level.value for level in field.levels if level.is_split_value}
        are_halves = first.is_approximate and second.is_approximate
        # `quarterback` lists no levels, and two of them never cover the field.
        return are_halves or (
            bool(split_values) and split_values <= {*first.levels, *second.levels}
        )
    (low, lower_maximum), (upper_minimum, high) = sorted(map(_get_interval, (first, second)))
    is_vague = first.is_approximate or second.is_approximate
    gap = upper_minimum - lower_maximum
    return (low, high) == (-inf, inf) and gap >= 0 and (is_vague or gap <= MAX_EXHAUSTIVE_GAP)


def can_contrast(first: Criterion, second: Criterion) -> bool:
    if any(item.conjunct and not item.conjunct.is_incidental for item in (first, second)):
        return False
    has_distinct_levels = bool(first.levels) and set(first.levels).isdisjoint(second.levels)
    return has_distinct_levels or is_exhaustive(first, second)


def merge_criteria(first: Criterion, second: Criterion) -> Criterion | None:
    """Return the union of levels or the intersection of ranges, or None if that is unclear."""
    if first.is_negated or second.is_negated:
        return None
    if first.levels:
        return replace(first, levels=tuple(dict.fromkeys(first.levels + second.levels)))
    minimums, maximums = zip(_get_interval(first), _get_interval(second), strict=True)
    minimum, maximum = max(minimums), min(maximums)
    if minimum > maximum:
        return None
    if first.is_approximate != second.is_approximate:
        # A number defines the vague word beside it: "cold games, under 45 degrees".
        return second if first.is_approximate else first
    bounds = (None if minimum == -inf else minimum, None if maximum == inf else maximum)
    return replace(first, bounds=bounds)


def _get_interval(criterion: Criterion) -> tuple[float, float]:
    minimum, maximum = criterion.bounds
    return -inf if minimum is None else minimum, inf if maximum is None else maximum
