"""Numbers with comparators: "20+", "under 40", "between 5 and 10"."""

import re

from signal_caller.dataset.catalog.field_types import NumericRange
from signal_caller.dataset.catalog.stats import SCORING_STAT_IDS, STATS

NUMBER = r"-?\d{1,3}(?:\.\d+)?"

_MORE = "more|greater|higher|warmer|hotter|stronger|faster|longer|later"
_LESS = "less|fewer|lower|colder|cooler|shorter|earlier"
_ABOVE = f"over|above|>|exceeds?|exceeding|tops|north of|past|after|(?:{_MORE}) than"
_BELOW = f"under|below|<|sub|beneath|south of|before|prior to|(?:{_LESS}) than"
_AT_LEAST = f"at least|atleast|>=|min(?:imum)?(?: of)?|at or (?:above|over)|not? (?:{_LESS}) than"
_AT_MOST = f"at most|up to|<=|max(?:imum)?(?: of)?|at or (?:below|under)|not? (?:{_MORE}) than"
_OR_MORE = rf"\+|plus|onwards?|(?:or|and) (?:{_MORE}|above|over|up|beyond|after)"
_OR_LESS = f"(?:or|and) (?:{_LESS}|below|under|before)"

COMPARATOR = f"(?:{_AT_LEAST}|{_AT_MOST}|{_ABOVE}|{_BELOW})"
# The lookahead leaves "and under 50" to the next quantity.
TRAILING_COMPARATOR = rf"(?:\+|(?:{_OR_MORE}|{_OR_LESS})(?! than| {NUMBER} ))"

# The comparator, whether it gives the minimum, and whether it excludes the number itself.
_COMPARATOR_KINDS = [
    (f"{_AT_LEAST}|{_OR_MORE}|since|heat", True, False),
    (f"{_AT_MOST}|{_OR_LESS}|through|thru", False, False),
    (_ABOVE, True, True),
    (_BELOW, False, True),
]
_ANY_COMPARATOR = re.compile(
    rf"(?<!\S)(?:{'|'.join(f'({pattern})' for pattern, _, _ in _COMPARATOR_KINDS)})(?!\S)"
)


def build_quantity_patterns(unit: str = "") -> list[str]:
    """Return the patterns of a range or a bound. `unit` is a pattern with a leading space."""
    return [
        f"between {NUMBER}(?:{unit})? (?:and|to) {NUMBER}{unit}",
        f"{NUMBER}(?:{unit})? to {NUMBER}{unit}",
        f"{NUMBER} {TRAILING_COMPARATOR}{unit}",
        f"(?:{COMPARATOR} )?{NUMBER}{unit}(?: {TRAILING_COMPARATOR})?",
    ]


def get_stat_step(stat_id: str) -> float:
    """Return the smallest difference between two values of the stat."""
    return 0.01 if STATS[stat_id].is_percentage or stat_id in SCORING_STAT_IDS else 1


def parse_bounds(text: str, step: float = 1) -> NumericRange | None:
    """Return inclusive bounds, or None if the comparators conflict.

    A strict comparator moves the bound by `step`. A bare number gives equal bounds.
    """
    numbers = [float(word) for word in text.split() if re.fullmatch(NUMBER, word)]
    kinds = {
        _COMPARATOR_KINDS[match.lastindex - 1][1:]
        for match in _ANY_COMPARATOR.finditer(text)
        if match.lastindex
    }
    if not kinds:
        # A descending pair is a score, not a range: "up 21-14".
        return (numbers[0], numbers[-1]) if numbers[0] <= numbers[-1] else None
    if len(kinds) > 1 or len(numbers) > 1:
        return None
    is_minimum, is_strict = kinds.pop()
    offset = step if is_strict else 0
    return (numbers[0] + offset, None) if is_minimum else (None, numbers[0] - offset)


def parse_threshold(text: str, step: float = 1) -> NumericRange | None:
    """Like `parse_bounds`, but a bare positive number is a minimum: "with 20 carries"."""
    bounds = parse_bounds(text, step)
    if bounds and bounds[0] == bounds[1] and bounds[0]:
        return bounds[0], None
    return bounds
