"""Declines a question that has an unsupported topic or a word that no step understands."""

from signal_caller.ask import declines
from signal_caller.ask.declines import Decline, DeclinedError
from signal_caller.ask.meanings import Cue
from signal_caller.ask.parser.names import is_name
from signal_caller.ask.parser.terms import Term, get_term, quote_terms
from signal_caller.ask.vocabulary.cues import FUNCTION_WORDS, HISTORY_WORDS, SCHEDULE_OPENERS
from signal_caller.ask.vocabulary.spellings import CLAUSE_BREAK
from signal_caller.ask.vocabulary.unsupported import PATTERNS_BY_DECLINE

_RANKS_BY_DECLINE = {decline: rank for rank, decline in enumerate(PATTERNS_BY_DECLINE)}


def check_topics(terms: list[Term]) -> None:
    topics = {term.meaning: term for term in terms if isinstance(term.meaning, Decline)}
    if topics:
        decline = min(
            topics, key=lambda topic: _RANKS_BY_DECLINE.get(topic, len(_RANKS_BY_DECLINE))
        )
        is_choice = any(is_name(term) and term.preposition in ("or", "over") for term in terms)
        if decline is declines.ADVICE and is_choice:
            raise DeclinedError(declines.SEVERAL_PLAYERS)
        raise DeclinedError(decline, words=quote_terms([topics[decline]]))
    if _asks_about_schedule(terms):
        raise DeclinedError(declines.SCHEDULE)
    asks_about_history = any(not HISTORY_WORDS.isdisjoint(term.prefix) for term in terms)
    if mentions_upcoming_game(terms) and not asks_about_history:
        raise DeclinedError(declines.PREDICTION)


def check_unknown_words(terms: list[Term]) -> None:
    unknown_terms = [term for term in terms if term.meaning is Cue.UNKNOWN]
    if not unknown_terms:
        return
    follows_without = get_term(terms, terms.index(unknown_terms[0]) - 1).meaning is Cue.WITHOUT
    is_missing_player = follows_without or not any(map(is_name, terms))
    decline = declines.UNKNOWN_PLAYER if is_missing_player else declines.UNKNOWN_WORDS
    raise DeclinedError(decline, words=quote_terms(unknown_terms))


def _asks_about_schedule(terms: list[Term]) -> bool:
    """True for "Is he playing on Monday?", but not for "Is he playing better on Monday?"."""
    name, verb, condition = (get_term(terms, index) for index in range(3))
    is_bare_verb = verb.text in ("play", "playing") and not verb.prefix
    # "Is he at home?" has no main verb.
    omits_verb = len(terms) == 2 and bool(verb.field_id) and verb.next_word in ("", CLAUSE_BREAK)
    if omits_verb:
        condition = verb
    return (
        is_name(name)
        and " ".join(name.prefix) in SCHEDULE_OPENERS
        and (is_bare_verb or omits_verb)
        and FUNCTION_WORDS.issuperset(condition.prefix)
        and sum(map(is_name, terms)) == 1
    )


def mentions_upcoming_game(terms: list[Term]) -> bool:
    return any(term.meaning is Cue.UPCOMING_GAME for term in terms)
