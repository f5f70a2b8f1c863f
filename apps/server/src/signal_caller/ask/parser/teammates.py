"""Replaces the names of a question with its teammate and its quarterback criteria."""

from dataclasses import replace
from itertools import pairwise

from signal_caller.ask import declines
from signal_caller.ask.declines import DeclinedError
from signal_caller.ask.lookup import Lookup
from signal_caller.ask.meanings import Criterion, Cue, SeasonReference
from signal_caller.ask.parser.names import is_name
from signal_caller.ask.parser.roles import PLAYER_CUES, Mention
from signal_caller.ask.parser.terms import Term, get_term
from signal_caller.dataset.schemas import PlayerSummary

RESTATEMENT_LINKS = {"he", "him", "his", "or", "and"}


def extract_teammate(
    terms: list[Term], others: dict[Mention, PlayerSummary], lookup: Lookup
) -> tuple[PlayerSummary | None, list[Term]]:
    """Return the with/without teammate, and `terms` without names or the cues of `others`."""
    cues = [cue for mention in others for cue in mention.cues]
    cues += [term for mention in others for term in mention.repetitions]
    # The "vs" of "with Dak vs without Dak" goes with the cues.
    cues += [
        term
        for term, following in pairwise(terms)
        if term.meaning is Cue.VERSUS and following in cues
    ]
    terms = [term for term in terms if term not in cues]
    restatements = _find_restatements(terms) if others else []
    is_absence_restated = any(term.meaning is not Cue.VERSUS for term in restatements)

    teammates = []
    for mention, player in others.items():
        is_implied = mention.role == "either" and player.position == "QB"
        if mention.role == "quarterback" or (is_implied and not is_absence_restated):
            terms[terms.index(mention.term)] = _build_quarterback_term(mention, player, lookup)
        else:
            teammates.append(player)
    has_alternatives = any(mention.term.prefix == ("or",) for mention in others)
    if len(teammates) > 1 or (teammates and has_alternatives):
        raise DeclinedError(declines.SEVERAL_TEAMMATES)
    remaining = [term for term in terms if not is_name(term) and term not in restatements]
    return (teammates[0] if teammates else None), remaining


def _build_quarterback_term(mention: Mention, player: PlayerSummary, lookup: Lookup) -> Term:
    if all(level.value != player.id for level in lookup.snapshot.quarterback_levels):
        raise DeclinedError(declines.NOT_A_QUARTERBACK, player=player.name)
    return replace(mention.term, meaning=Criterion("quarterback", (player.id,)))


def _find_restatements(terms: list[Term]) -> list[Term]:
    """Find the terms that name the other side again: "[vs] [without him]", "when he is [out]"."""
    found: list[Term] = []
    for index, term in enumerate(terms):
        previous = get_term(terms, index - 1)
        is_linked = (
            term.meaning is Cue.WITHOUT
            or previous.meaning is Cue.VERSUS
            or previous in found
            or (term.meaning is not Cue.ACTIVITY and not RESTATEMENT_LINKS.isdisjoint(term.prefix))
        )
        if is_linked and _describes_availability(terms, index):
            found += [previous, term] if previous.meaning is Cue.VERSUS else [term]
    return found


def _describes_availability(terms: list[Term], index: int) -> bool:
    """False where the cue belongs to a condition: "without rain", "does not play at home"."""
    term, following = get_term(terms, index), get_term(terms, index + 1)
    match term.meaning:
        case Cue.WITHOUT:
            has_object = not isinstance(following.meaning, Cue | SeasonReference)
            return term.text.endswith("him") or bool(following.preposition) or not has_object
        case Cue.NOT:
            return following.meaning in PLAYER_CUES and _describes_availability(terms, index + 1)
        case Cue.ACTIVITY:
            return following.field_id is None
    return term.meaning in PLAYER_CUES
