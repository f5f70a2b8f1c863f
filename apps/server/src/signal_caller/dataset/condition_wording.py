"""Conditions as users read them: as a short label, and as a phrase that ends a sentence."""

from collections.abc import Sequence
from itertools import takewhile

from signal_caller.dataset.conditions import Condition, LevelCondition, RangeCondition
from signal_caller.dataset.wording import format_number, lowercase_label

MAX_LISTED_LEVEL_COUNT = 3
CALENDAR_FIELD_IDS = ("week", "season")
RANGE_PHRASE_TEMPLATES = {
    "tempF": "at {}",
    "windMph": "in wind of {}",
    "week": "in {}",
    "season": "in {}",
    "scoreMargin": "at a score margin of {}",
}


def format_label(condition: Condition) -> str:
    """Return "Home", "3rd or 4th down" or "40°F or less"."""
    if isinstance(condition, RangeCondition):
        return _format_range(condition)
    labels = [level.label for level in condition.levels]
    if len(labels) > MAX_LISTED_LEVEL_COUNT:
        return f"{labels[0]} and {len(labels) - 1} more"
    return _join_alternatives(labels)


def format_phrase(condition: Condition) -> str:
    """Return "at home", "on 3rd or 4th down" or "at 40°F or less"."""
    if isinstance(condition, LevelCondition):
        phrases = [level.phrase for level in condition.levels]
        if len(phrases) > MAX_LISTED_LEVEL_COUNT:
            return f"{phrases[0]} or {len(phrases) - 1} others"
        return _join_alternatives(phrases)
    default_template = f"with {{}} {lowercase_label(condition.field.label)}"
    template = RANGE_PHRASE_TEMPLATES.get(condition.field.id, default_template)
    return template.format(_format_range(condition))


def format_filter(condition: Condition) -> str:
    """Describe a filter in full, so that it stands alone: "In wind of 15 mph or more"."""
    if isinstance(condition, LevelCondition):
        phrase = _join_alternatives([level.phrase for level in condition.levels])
    else:
        phrase = format_phrase(condition)
    return phrase[0].upper() + phrase[1:]


def format_complement_label(condition: RangeCondition) -> str:
    """Name the values outside the range: "Over 40°F" or "Before Week 10"."""
    is_calendar = condition.field.id in CALENDAR_FIELD_IDS
    minimum, maximum = _format_bounds(condition)
    if minimum is None:
        return f"After {maximum}" if is_calendar else f"Over {maximum}"
    if maximum is None:
        return f"Before {minimum}" if is_calendar else f"Under {minimum}"
    return f"Other {condition.field.id}s" if is_calendar else "The rest"


def _format_range(condition: RangeCondition) -> str:
    is_calendar = condition.field.id in CALENDAR_FIELD_IDS
    minimum, maximum = _format_bounds(condition)
    if minimum is None:
        return f"{maximum} or earlier" if is_calendar else f"{maximum} or less"
    if maximum is None:
        return f"{minimum} or later" if is_calendar else f"{minimum} or more"
    return minimum if minimum == maximum else f"{minimum} to {maximum}"


def _format_bounds(condition: RangeCondition) -> list[str | None]:
    prefix = "Week " if condition.field.id == "week" else ""
    return [
        None if bound is None else f"{prefix}{format_number(bound)}{condition.field.suffix}"
        for bound in (condition.minimum, condition.maximum)
    ]


def _join_alternatives(texts: Sequence[str]) -> str:
    """Join with "or", writing shared leading words once: "against the Bills or Jets"."""
    if len(texts) == 1:
        return texts[0]
    word_lists = [text.split() for text in texts]
    word_columns = zip(*word_lists, strict=False)
    shared_word_count = len(list(takewhile(_is_shared_lowercase_word, word_columns)))
    *leading, last = [texts[0], *(" ".join(words[shared_word_count:]) for words in word_lists[1:])]
    return f"{', '.join(leading)} or {last}"


def _is_shared_lowercase_word(words: tuple[str, ...]) -> bool:
    # A capitalized word is part of a name, which two players can share.
    return len(set(words)) == 1 and words[0].islower()
