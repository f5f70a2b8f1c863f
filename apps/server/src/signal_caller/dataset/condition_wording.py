"""Conditions as users read them: as a short label, and as a phrase that ends a sentence."""

from collections.abc import Iterable, Sequence
from itertools import takewhile

from signal_caller.dataset.conditions import Condition, RangeCondition
from signal_caller.dataset.range_wording import describe_range
from signal_caller.dataset.wording import capitalize_first

MAX_LISTED_LEVEL_COUNT = 3


def format_label(condition: Condition) -> str:
    """Return "Home", "3rd or 4th down" or "40°F or less"."""
    if isinstance(condition, RangeCondition):
        return capitalize_first(describe_range(condition).label)
    labels = [level.label for level in condition.levels]
    if len(labels) > MAX_LISTED_LEVEL_COUNT:
        return f"{labels[0]} and {len(labels) - 1} more"
    return _join_alternatives(labels)


def format_phrase(condition: Condition) -> str:
    """Return "at home", "on 3rd or 4th down" or "at 40°F or less"."""
    if isinstance(condition, RangeCondition):
        return describe_range(condition).phrase
    phrases = [level.phrase for level in condition.levels]
    if len(phrases) > MAX_LISTED_LEVEL_COUNT:
        return f"{phrases[0]} or {len(phrases) - 1} others"
    return _join_alternatives(phrases)


def format_filter(condition: Condition) -> str:
    """Describe a filter in full, so that it stands alone: "In wind of 15 mph or more"."""
    if isinstance(condition, RangeCondition):
        return capitalize_first(format_phrase(condition))
    return capitalize_first(_join_alternatives([level.phrase for level in condition.levels]))


def _join_alternatives(texts: Sequence[str]) -> str:
    """Join with "or", and write the words that all texts share once: "on 3rd or 4th down"."""
    if len(texts) == 1:
        return texts[0]
    word_lists = [text.split() for text in texts]
    prefix = _find_shared_words(word_lists)
    suffix = _find_shared_words(words[::-1] for words in word_lists)[::-1]
    *leading, last = (
        " ".join(words[len(prefix) : len(words) - len(suffix)]) for words in word_lists
    )
    return " ".join([*prefix, ", ".join(leading), "or", last, *suffix])


def _find_shared_words(word_lists: Iterable[list[str]]) -> list[str]:
    """Return the words that start every list. A capitalized word is part of a name, and stays."""
    columns = takewhile(
        lambda words: len(set(words)) == 1 and words[0].islower(), zip(*word_lists, strict=False)
    )
    return [words[0] for words in columns]
