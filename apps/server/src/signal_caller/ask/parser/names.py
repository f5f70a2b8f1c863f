"""Corrects the names that tagging found: typos, ordinary words and descriptions."""

from collections.abc import Iterator
from dataclasses import replace

from signal_caller.ask.lookup import Lookup
from signal_caller.ask.meanings import Cue, NameReference, PositionReference, TeamReference
from signal_caller.ask.name_index import NameIndex
from signal_caller.ask.parser.tagging import MAX_NAME_WORD_COUNT
from signal_caller.ask.parser.terms import Term, get_term, merge_terms
from signal_caller.ask.vocabulary.cues import (
    DETERMINERS,
    OBJECT_PRONOUNS,
    SUBJECT_PRONOUNS,
    VERB_MODIFIERS,
    WORD_LIKE_NAMES,
)
from signal_caller.ask.vocabulary.spellings import CLAUSE_BREAK
from signal_caller.dataset.names import SUFFIX_WORDS


def refine_names(terms: list[Term], lookup: Lookup) -> list[Term]:
    terms = _drop_common_words(terms)
    terms = [term for run in _group_name_runs(terms) for term in _correct_run(run, lookup.names)]
    return _merge_descriptions(terms, lookup)


def is_name(term: Term) -> bool:
    return isinstance(term.meaning, NameReference)


def _drop_common_words(terms: list[Term]) -> list[Term]:
    kept: list[Term] = []
    prefix: tuple[str, ...] = ()
    for index, term in enumerate(terms):
        term = replace(term, prefix=prefix + term.prefix) if prefix else term
        prefix = ()
        if _is_common_word(get_term(kept, len(kept) - 1), term, get_term(terms, index + 1)):
            prefix = (*term.prefix, term.text)
        else:
            kept.append(term)
    return kept


def _is_common_word(previous: Term, term: Term, following: Term) -> bool:
    """Whether a name such as Hurts follows a subject ("Goff [loves]") or precedes an object."""
    if term.text not in WORD_LIKE_NAMES:
        return False
    words = [word for word in term.prefix if word not in VERB_MODIFIERS]
    if words:
        return words[-1] in SUBJECT_PRONOUNS
    has_object = following.prefix[0] in OBJECT_PRONOUNS if following.prefix else is_name(following)
    has_subject = is_name(previous) and not term.source.istitle()
    return has_subject or (has_object and bool(previous.text))


def _group_name_runs(terms: list[Term]) -> Iterator[list[Term]]:
    """Group adjacent names and unknown words. Every other term is a group of its own."""
    run: list[Term] = []
    for term in terms:
        if run and (term.prefix or not (_may_be_name(run[-1]) and _may_be_name(term))):
            yield run
            run = []
        run.append(term)
    if run:
        yield run


def _may_be_name(term: Term) -> bool:
    return is_name(term) or term.meaning is Cue.UNKNOWN


def _correct_run(run: list[Term], names: NameIndex) -> list[Term]:
    if (len(run) == 1 and run[0].meaning is not Cue.UNKNOWN) or len(run) > MAX_NAME_WORD_COUNT:
        return run
    words = [word for term in run for word in term.text.split() if word not in SUFFIX_WORDS]
    if reference := names.find_with_typo(words):
        return [merge_terms(run, reference)]
    return [merge_terms(run, Cue.UNKNOWN)] if _is_unknown_full_name(run) else run


def _is_unknown_full_name(run: list[Term]) -> bool:
    """True for "Trent Williams", who is one player that we lack, not a Trent and a Williams."""
    first, last = run[0], run[-1]
    if not isinstance(first.meaning, NameReference):
        return True
    ends_question = " " not in first.text and last.next_word in ("", CLAUSE_BREAK)
    if first.meaning.is_first_name:
        return is_name(last) or last.source.istitle()
    return is_name(last) and ends_question


def _merge_descriptions(terms: list[Term], lookup: Lookup) -> list[Term]:
    """Merge "Bills QB Allen" or "Allen (QB)" into one name with fewer readings."""
    merged: list[Term] = []
    for term in terms:
        while merged and (described := _merge_description(merged[-1], term, lookup)):
            merged.pop()
            term = described
        merged.append(term)
    return merged


def _merge_description(first: Term, second: Term, lookup: Lookup) -> Term | None:
    if not DETERMINERS.union([CLAUSE_BREAK]).issuperset(second.prefix):
        return None
    players = lookup.snapshot.players
    match first.meaning, second.meaning:
        case (PositionReference(positions), NameReference(weights)) | (
            NameReference(weights),
            PositionReference(positions),
        ):
            player_ids = [key for key in weights if players[key].position in positions]
        case TeamReference(codes), NameReference(weights) if not second.prefix:
            player_ids = [key for key in weights if players[key].team in codes]
        case _:
            return None
    reference = NameReference({key: weights[key] for key in player_ids})
    return merge_terms([first, second], reference) if player_ids else None
