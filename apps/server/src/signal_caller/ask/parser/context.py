"""Decides the terms whose meaning depends on their neighbors."""

from dataclasses import replace

from signal_caller.ask.meanings import Criterion, Cue, Meaning, PositionReference
from signal_caller.ask.parser.names import is_name
from signal_caller.ask.parser.terms import Term, get_term, is_introduced
from signal_caller.ask.vocabulary.cues import (
    ABSENCE_PHRASES,
    CONJUNCTIONS,
    INTRODUCERS,
    TRANSFER_VERBS,
)
from signal_caller.ask.vocabulary.levels import GAME_STATES_BY_DIRECTION


def apply_context(terms: list[Term]) -> list[Term]:
    meanings = (_resolve_meaning(terms, index) for index in range(len(terms)))
    return [
        term if meaning is term.meaning else replace(term, meaning=meaning)
        for term, meaning in zip(terms, meanings, strict=True)
    ]


def _resolve_meaning(terms: list[Term], index: int) -> Meaning:
    term, following = terms[index], get_term(terms, index + 1)
    if term.text in ABSENCE_PHRASES and is_name(following) and not following.prefix:
        # "With Chase missing Higgins gets..." has two readings.
        return Cue.UNKNOWN if _follows_introduced_name(terms, index) else Cue.WITHOUT
    if term.text == "away" and is_name(following) and following.preposition == "from":
        # "Does Higgins take targets away from Chase?"
        return Cue.ACTIVITY if any(item.text in TRANSFER_VERBS for item in terms) else Cue.UNKNOWN
    if isinstance(term.meaning, PositionReference) and not term.prefix:
        # "Is Goff a dome QB?"
        is_described = isinstance(get_term(terms, index - 1).meaning, Criterion)
        return Cue.ACTIVITY if is_described else term.meaning
    if term.meaning is Cue.DIRECTION:
        return _resolve_direction(terms, index)
    if isinstance(term.meaning, Criterion) and term.meaning.needs_introducer:
        is_condition = is_introduced(terms, index, INTRODUCERS) or _is_paired(terms, term.meaning)
        return term.meaning if is_condition else Cue.UNKNOWN
    return term.meaning


def _resolve_direction(terms: list[Term], index: int) -> Meaning:
    """Tell "with Higgins down", "when they are down" and "his targets are down" apart."""
    has_two_names = sum(map(is_name, terms)) > 1
    if has_two_names and _follows_introduced_name(terms, index):
        return Cue.ACTIVITY
    if is_introduced(terms, index, CONJUNCTIONS):
        return Criterion("gameState", (GAME_STATES_BY_DIRECTION[terms[index].text],))
    return Cue.ACTIVITY


def _follows_introduced_name(terms: list[Term], index: int) -> bool:
    previous = get_term(terms, index - 1)
    has_own_conjunction = not CONJUNCTIONS.isdisjoint(terms[index].prefix)
    return is_name(previous) and previous.preposition in INTRODUCERS and not has_own_conjunction


def _is_paired(terms: list[Term], criterion: Criterion) -> bool:
    """Whether the question names another level of the field: "wins vs losses"."""
    return any(
        isinstance(term.meaning, Criterion)
        and term.meaning.field_id == criterion.field_id
        and term.meaning.levels != criterion.levels
        for term in terms
    )
