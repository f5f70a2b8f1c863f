"""Declines a term whose context suggests a meaning other than the one in the vocabulary."""

from signal_caller.ask import declines
from signal_caller.ask.declines import DeclinedError
from signal_caller.ask.meanings import Criterion, Cue, SeasonReference, StatReference
from signal_caller.ask.parser.names import is_name
from signal_caller.ask.parser.terms import Term, get_term, is_introduced, quote_terms
from signal_caller.ask.vocabulary.cues import (
    COPULAS,
    IN_GAME_ABSENCES,
    PLAY_TYPES,
    PLURAL_PRONOUNS,
    RANGE_PREPOSITIONS,
    TRANSFER_VERBS,
    VERB_MODIFIERS,
)
from signal_caller.ask.vocabulary.stop_words import CONDITION_OPENERS
from signal_caller.dataset.catalog.fields import PLAY_FIELDS
from signal_caller.dataset.catalog.stats import SCORING_STAT_IDS, STATS

PLAY_FIELD_IDS = frozenset(field.id for field in PLAY_FIELDS)
SCORE_FIELD_IDS = ("gameState", "scoreMargin")


def check_ambiguities(terms: list[Term]) -> None:
    predicates = (
        _is_stat_used_as_condition,
        _is_predicate_adjective,
        _is_used_as_preposition,
        _is_alternative_to_condition,
        _is_range_endpoint,
        _has_ambiguous_pronoun,
        _can_describe_teammate,
    )
    for index, term in enumerate(terms):
        if _mixes_games_and_plays(terms, index):
            raise DeclinedError(declines.PLAY_CONDITION_ON_GAMES, words=quote_terms([term]))
        if any(predicate(terms, index) for predicate in predicates):
            raise DeclinedError(declines.UNKNOWN_WORDS, words=quote_terms([term]))


def _mixes_games_and_plays(terms: list[Term], index: int) -> bool:
    """True for "[overtime] games", "in games he [trailed]" and "10 carries in the [1st half]"."""
    term, previous = terms[index], get_term(terms, index - 1)
    # A leading "games" belongs to the previous term: "in home games when trailing".
    describes_games = term.next_word == "games" or "games" in term.prefix[1:]
    narrows_game_condition = previous.field_id in STATS or previous.text in IN_GAME_ABSENCES
    return term.field_id in PLAY_FIELD_IDS and (describes_games or narrows_game_condition)


def _is_stat_used_as_condition(terms: list[Term], index: int) -> bool:
    """True for "when he [fumbles]" and "with a [touchdown]", but not for "with [half PPR]"."""
    term, previous = terms[index], get_term(terms, index - 1)
    if not isinstance(term.meaning, StatReference):
        return False
    if previous.text in TRANSFER_VERBS:
        return is_introduced(terms, index - 1, CONDITION_OPENERS)
    if term.preposition == "on" and term.text in PLAY_TYPES:
        return True
    if previous.field_id in STATS and term.preposition == "and":
        return True
    is_scoring_format = not set(term.meaning.stat_ids.values()).isdisjoint(SCORING_STAT_IDS)
    return not is_scoring_format and not CONDITION_OPENERS.isdisjoint(term.prefix)


def _is_predicate_adjective(terms: list[Term], index: int) -> bool:
    """True for "Is he [hot]?" and "His points are [down by 5]"."""
    term, previous = terms[index], get_term(terms, index - 1)
    return (
        (term.field_id in SCORE_FIELD_IDS or term.text in ("hot", "cold"))
        and (is_name(previous) or isinstance(previous.meaning, StatReference))
        and CONDITION_OPENERS.isdisjoint(previous.prefix)
        and (COPULAS | VERB_MODIFIERS).issuperset(term.prefix)
        and any(not COPULAS.isdisjoint(item.prefix) for item in terms[: index + 1])
        and get_term(terms, index + 1).meaning is not Cue.VERSUS
    )


def _is_used_as_preposition(terms: list[Term], index: int) -> bool:
    """True for "[outside] prime time" and "[behind] Montgomery"."""
    following = get_term(terms, index + 1)
    has_object = not following.preposition and (is_name(following) or bool(following.field_id))
    return terms[index].text in ("outside", "behind") and has_object


def _is_alternative_to_condition(terms: list[Term], index: int) -> bool:
    """True for "at home or [without] Higgins" and "better at home in 2023 or [2024]"."""
    term, previous = terms[index], get_term(terms, index - 1)
    follows_or = term.prefix[:1] == ("or",)
    if term.meaning is Cue.WITHOUT and is_name(get_term(terms, index + 1)):
        if previous.meaning is Cue.VERSUS:
            return bool(get_term(terms, index - 2).field_id)
        return follows_or and bool(previous.field_id)
    return follows_or and isinstance(term.meaning, SeasonReference)


def _is_range_endpoint(terms: list[Term], index: int) -> bool:
    """True for "by [week 10]" and "from the [2nd quarter] on"."""
    term = terms[index]
    match term.meaning:
        case Criterion("week" | "quarter", bounds=(minimum, maximum)):
            return minimum == maximum and term.preposition in RANGE_PREPOSITIONS
    return False


def _has_ambiguous_pronoun(terms: list[Term], index: int) -> bool:
    """True for "vs Dallas when they [lead]" and "with Higgins when he gets [10 targets]"."""
    term, previous = terms[index], get_term(terms, index - 1)
    if previous.field_id == "opponent":
        return bool(term.field_id) and not PLURAL_PRONOUNS.isdisjoint(term.prefix)
    if term.field_id not in STATS or "he" not in (*term.prefix, *term.text.split()):
        return False
    is_present_teammate = is_name(previous) and previous.preposition == "with"
    return is_present_teammate or previous.meaning is Cue.QUARTERBACK


def _can_describe_teammate(terms: list[Term], index: int) -> bool:
    """True for "with Hurts [rushing]" and "with Burrow [as a rookie]"."""
    term, previous = terms[index], get_term(terms, index - 1)
    is_participle = isinstance(term.meaning, StatReference) and term.text.endswith("ing")
    follows_teammate = is_name(previous) and previous.preposition == "with" and not term.prefix
    return follows_teammate and (is_participle or "rookie" in term.text)
