"""Assigns every token to exactly one term: a phrase, a name, a stop word or an unknown word."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace

from signal_caller.ask.declines import TEAM_QUESTION
from signal_caller.ask.meanings import Cue, Meaning
from signal_caller.ask.name_index import NameIndex
from signal_caller.ask.parser.terms import Term
from signal_caller.ask.parser.tokens import Token
from signal_caller.ask.vocabulary.phrases import ENTRIES, generate_possible_phrases
from signal_caller.ask.vocabulary.spellings import CLAUSE_BREAK
from signal_caller.ask.vocabulary.stop_words import (
    CONDITION_LINKS,
    CONDITION_OPENERS,
    EVALUATIVE_WORDS,
    STOP_WORDS,
)
from signal_caller.dataset.names import SUFFIX_WORDS

MAX_NAME_WORD_COUNT = 4
# A phrase of the vocabulary beats a name that has the same tokens.
NAME_RANK = len(ENTRIES)


@dataclass(frozen=True)
class Match:
    # Token indexes; `end` is exclusive.
    start: int
    end: int
    meaning: Meaning
    rank: int = NAME_RANK


def tag_tokens(tokens: Sequence[Token], names: NameIndex) -> list[Term]:
    """Return the terms in order. Stop words become the `prefix` of the next term."""
    words = [token.word for token in tokens]
    matches = [*_find_phrases(words), *_find_names(words, names)]
    terms = []
    prefix: list[str] = []
    for match in _flag_vague_conditions(words, _select_matches(words, matches)):
        term = _build_term(tokens, match, tuple(prefix))
        if term.meaning is Cue.STOP_WORD:
            prefix.append(term.text)
        else:
            terms.append(term)
            prefix = []
    return terms


def _build_term(tokens: Sequence[Token], match: Match, prefix: tuple[str, ...]) -> Term:
    span = tokens[match.start : match.end]
    return Term(
        meaning=match.meaning,
        text=" ".join(token.word for token in span),
        source=" ".join(token.source for token in span if token.source),
        prefix=prefix,
        next_word=tokens[match.end].word if match.end < len(tokens) else "",
        sentence_index=span[0].sentence_index,
    )


def _find_phrases(words: list[str]) -> Iterator[Match]:
    text = f" {' '.join(words)} "
    for phrase in generate_possible_phrases(words):
        for match in phrase.pattern.finditer(text):
            start, end = text.count(" ", 0, match.start()), text.count(" ", 0, match.end(1))
            meaning = phrase.meaning
            if callable(meaning):
                meaning = meaning(match.group(1))
            yield Match(start, end, meaning, phrase.rank)


def _find_names(words: list[str], names: NameIndex) -> Iterator[Match]:
    for start in range(len(words)):
        for end in range(start + 1, min(start + MAX_NAME_WORD_COUNT, len(words)) + 1):
            key = "".join(words[start:end])
            if key not in names.references and key.removesuffix("s") in names.full_name_keys:
                # A possessive without its apostrophe, even if it spells a team: "AJ Browns".
                key = key.removesuffix("s")
            if key not in names.references:
                continue
            # Keys have no spaces, so "Nix on" must not become Nixon.
            if STOP_WORDS.isdisjoint(words[start:end]) or key in names.full_name_keys:
                has_suffix = not SUFFIX_WORDS.isdisjoint(words[end : end + 1])
                yield Match(start, end + has_suffix, names.references[key], NAME_RANK + has_suffix)


def _select_matches(words: list[str], matches: list[Match]) -> list[Match]:
    """Choose matches that do not overlap, longest first, and add one for each remaining word."""
    free_indexes = set(range(len(words)))
    chosen = []
    for match in sorted(matches, key=lambda item: (item.start - item.end, item.start, item.rank)):
        indexes = range(match.start, match.end)
        if free_indexes.issuperset(indexes):
            free_indexes.difference_update(indexes)
            chosen.append(match)
    for index in free_indexes:
        meaning = Cue.STOP_WORD if words[index] in STOP_WORDS else Cue.UNKNOWN
        chosen.append(Match(index, index + 1, meaning))
    return sorted(chosen, key=lambda match: match.start)


def _flag_vague_conditions(words: list[str], matches: list[Match]) -> Iterator[Match]:
    """Mark stop words as unknown where they state a condition: "when the team is [bad]"."""
    is_in_condition = follows_in = False
    for match in matches:
        text = " ".join(words[match.start : match.end])
        if match.meaning is not Cue.STOP_WORD or text == CLAUSE_BREAK:
            is_in_condition = follows_in = False
        elif text in CONDITION_OPENERS:
            is_in_condition = True
        elif text == "in":
            follows_in = True
        elif is_in_condition or (follows_in and text in EVALUATIVE_WORDS):
            match = match if text in CONDITION_LINKS else replace(match, meaning=Cue.UNKNOWN)
        elif not follows_in and text in ("team", "offense"):
            match = replace(match, meaning=TEAM_QUESTION)
        yield match
