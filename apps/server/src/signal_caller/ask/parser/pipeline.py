"""Turns a question into a `ScenarioSpec`, or raises `DeclinedError`.

Every token becomes part of a term, and each step consumes the terms that it understands. A term
that is left at the end declines the question, so no condition is ever dropped.
"""

from collections.abc import Sequence

from signal_caller.ask import declines
from signal_caller.ask.declines import DeclinedError
from signal_caller.ask.lookup import Lookup
from signal_caller.ask.meanings import Cue
from signal_caller.ask.parser.ambiguity import check_ambiguities
from signal_caller.ask.parser.comparison import build_comparison
from signal_caller.ask.parser.context import apply_context
from signal_caller.ask.parser.names import refine_names
from signal_caller.ask.parser.negation import apply_negations
from signal_caller.ask.parser.players import choose_players
from signal_caller.ask.parser.roles import assign_roles
from signal_caller.ask.parser.seasons import choose_seasons, extract_seasons
from signal_caller.ask.parser.spec import ParsedQuestion, build_spec
from signal_caller.ask.parser.stats import extract_stat, merge_thresholds
from signal_caller.ask.parser.tagging import tag_tokens
from signal_caller.ask.parser.teammates import extract_teammate
from signal_caller.ask.parser.teams import classify_teams, resolve_teams
from signal_caller.ask.parser.terms import Term
from signal_caller.ask.parser.tokens import tokenize_question
from signal_caller.ask.parser.topics import (
    check_topics,
    check_unknown_words,
    mentions_upcoming_game,
)
from signal_caller.scenario.schemas import ScenarioSpec


def extract_terms(question: str, lookup: Lookup) -> list[Term]:
    terms = tag_tokens(tokenize_question(question), lookup.names)
    return classify_teams(apply_context(refine_names(terms, lookup)))


def parse_terms(all_terms: list[Term], chosen_ids: Sequence[str], lookup: Lookup) -> ScenarioSpec:
    check_topics(all_terms)
    check_unknown_words(all_terms)
    subject, *other_mentions = mentions = assign_roles(all_terms)
    player, *others = choose_players(mentions, all_terms, chosen_ids, lookup)

    terms = resolve_teams(all_terms, player, lookup.rosters)
    terms = merge_thresholds(terms, subject.term, player.position)
    check_ambiguities(terms)
    teammate, terms = extract_teammate(
        terms, dict(zip(other_mentions, others, strict=True)), lookup
    )
    terms = apply_negations(terms)
    stat, terms = extract_stat(terms, player.position)
    named_seasons, terms = extract_seasons(terms, player, lookup)
    comparison = build_comparison(terms, has_teammate=teammate is not None)
    if comparison.filters and mentions_upcoming_game(terms):
        # One of the conditions describes the upcoming game, and not the past ones.
        raise DeclinedError(declines.PREDICTION)

    seasons = choose_seasons(named_seasons, player, others, comparison, lookup)
    include_playoffs = any(term.meaning is Cue.INCLUDE_PLAYOFFS for term in terms)
    question = ParsedQuestion(player, teammate, stat, comparison, seasons, include_playoffs)
    return build_spec(question, lookup.rosters)
