"""The whole vocabulary, compiled. Of two phrases with the same tokens, the earlier one wins."""

import re
from collections import defaultdict
from collections.abc import Callable, Iterator, Sequence
from dataclasses import dataclass
from itertools import takewhile

from signal_caller.ask.meanings import Criterion, Cue, Meaning, VocabularyEntry
from signal_caller.ask.parser.tokens import tokenize_question
from signal_caller.ask.vocabulary.cues import CUE_ENTRIES
from signal_caller.ask.vocabulary.levels import LEVEL_ENTRIES
from signal_caller.ask.vocabulary.quantities import build_quantity_patterns
from signal_caller.ask.vocabulary.ranges import RANGE_ENTRIES
from signal_caller.ask.vocabulary.seasons import SEASON_ENTRIES
from signal_caller.ask.vocabulary.stats import STAT_ENTRIES, build_stat_reference
from signal_caller.ask.vocabulary.stop_words import STOP_PHRASE_PATTERNS, STOP_WORDS
from signal_caller.ask.vocabulary.teams import TEAM_ENTRIES
from signal_caller.ask.vocabulary.unsupported import PATTERNS_BY_DECLINE
from signal_caller.dataset.catalog.field_types import CategoricalField
from signal_caller.dataset.catalog.fields import FIELDS
from signal_caller.dataset.catalog.stats import STATS

# A team's field depends on its context, so `parser.teams` decides it.
TEAM_FIELD_IDS = ("opponent", "team")


@dataclass(frozen=True)
class Phrase:
    # Group 1 holds whole tokens. Only the space before them is consumed, so matches can overlap.
    pattern: re.Pattern[str]
    meaning: Meaning | Callable[[str], Meaning]
    # The index of the phrase's entry in `ENTRIES`.
    rank: int


def _build_literal_pattern(text: str) -> str:
    """Match `text`. Leading stop words are required, but stay free for longer phrases."""
    words = [token.word for token in tokenize_question(text)]
    context = list(takewhile(STOP_WORDS.__contains__, words[:-1]))
    lookbehind = f"(?<= {' '.join(context)} )" if context else ""
    return lookbehind + " ".join(map(re.escape, words[len(context) :]))


CATALOG_ENTRIES: list[VocabularyEntry] = [
    *(
        (build_stat_reference(stat.id), [_build_literal_pattern(stat.label)])
        for stat in STATS.values()
    ),
    *(
        (Criterion(field.id, (level.value,)), [_build_literal_pattern(level.phrase)])
        for field in FIELDS.values()
        if isinstance(field, CategoricalField) and field.id not in TEAM_FIELD_IDS
        for level in field.levels
    ),
]

ENTRIES: list[VocabularyEntry] = [
    (Cue.STOP_WORD, STOP_PHRASE_PATTERNS),
    *SEASON_ENTRIES,
    *RANGE_ENTRIES,
    *CUE_ENTRIES,
    *PATTERNS_BY_DECLINE.items(),
    (Cue.QUANTITY, build_quantity_patterns("(?: %)?")),
    *LEVEL_ENTRIES,
    *STAT_ENTRIES,
    *TEAM_ENTRIES,
    *CATALOG_ENTRIES,
]


def _split_alternatives(pattern: str) -> list[str]:
    """Split at top-level "|". `re` takes the first alternative, but the longest must win."""
    alternatives = [""]
    depth = 0
    for character in pattern:
        depth += (character == "(") - (character == ")")
        if character == "|" and depth == 0:
            alternatives.append("")
        else:
            alternatives[-1] += character
    return alternatives


def _index_phrases() -> dict[str, list[Phrase]]:
    """Group phrases by their first word, or under "" if it is not a literal."""
    phrases = defaultdict(list)
    for rank, (meaning, patterns) in enumerate(ENTRIES):
        for pattern in _split_alternatives("|".join(patterns)):
            first_word = re.match(r"\w+(?=$| (?!\?))", pattern)
            phrase = Phrase(re.compile(f" (?=({pattern}) )"), meaning, rank)
            phrases[first_word.group() if first_word else ""].append(phrase)
    return dict(phrases)


_PHRASES_BY_FIRST_WORD = _index_phrases()


def generate_possible_phrases(words: Sequence[str]) -> Iterator[Phrase]:
    for word in {"", *words}:
        yield from _PHRASES_BY_FIRST_WORD.get(word, ())
