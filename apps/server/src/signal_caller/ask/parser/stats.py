"""Finds the measured stat, and the stats that are conditions: "with 20+ carries"."""

from signal_caller.ask import declines
from signal_caller.ask.declines import DeclinedError
from signal_caller.ask.meanings import Criterion, Cue, StatReference
from signal_caller.ask.parser.terms import Term, get_term, is_introduced, merge_terms, quote_terms
from signal_caller.ask.vocabulary.cues import INTRODUCERS, QUANTITY_MODIFIERS, TEAM_SUBJECTS
from signal_caller.ask.vocabulary.quantities import get_stat_step, parse_threshold
from signal_caller.ask.vocabulary.stats import POINTS
from signal_caller.dataset.catalog.stats import POSITION_LABELS, SCORING_STAT_IDS, STATS, Stat
from signal_caller.dataset.models import Position

DEFAULT_STAT_ID = "fpPpr"


def merge_thresholds(terms: list[Term], subject: Term, position: Position) -> list[Term]:
    """Merge each quantity that is a condition on the subject's own stat into a criterion."""
    terms = list(terms)
    for index in reversed(range(len(terms))):
        if get_term(terms, index).meaning is not Cue.QUANTITY:
            continue
        if terms[index].text.isdecimal() and QUANTITY_MODIFIERS & {*terms[index].prefix[-2:]}:
            continue
        start, end = _find_threshold_span(terms, index)
        following = get_term(terms, end)
        if not following.prefix and following.meaning is not Cue.VERSUS:
            # The quantity may describe the next word: "on 20+ yard catches".
            continue
        if _is_condition_on(subject, terms, start) and (
            criterion := _parse_threshold(terms[start:end], position)
        ):
            terms[start:end] = [merge_terms(terms[start:end], criterion)]
    return terms


def extract_stat(terms: list[Term], position: Position) -> tuple[Stat, list[Term]]:
    """Return the one measured stat, and `terms` without stats."""
    references = {term: term.meaning for term in terms if isinstance(term.meaning, StatReference)}
    named = {term: item for term, item in references.items() if not item.is_fallback}
    if all(item is POINTS for item in named.values()):
        named = references
    stats = {term: _get_stat(term, item, position) for term, item in named.items()}
    # "Points" only repeats a scoring format.
    if any(
        stat.id in SCORING_STAT_IDS and named[term] is not POINTS for term, stat in stats.items()
    ):
        stats = {term: stat for term, stat in stats.items() if named[term] is not POINTS}
    if len(set(stats.values())) > 1:
        raise DeclinedError(declines.SEVERAL_STATS, words=quote_terms(stats))
    stat = next(iter(stats.values()), STATS[DEFAULT_STAT_ID])
    return stat, [term for term in terms if term not in references]


def _get_stat(term: Term, reference: StatReference, position: Position) -> Stat:
    if position not in reference.stat_ids:
        raise DeclinedError(
            declines.STAT_NOT_FOR_POSITION,
            words=quote_terms([term]),
            positions=POSITION_LABELS[position].lower(),
        )
    return STATS[reference.stat_ids[position]]


def _find_threshold_span(terms: list[Term], index: int) -> tuple[int, int]:
    """Return the slice of "20 carries or more" or "snap share over 70%" around its quantity."""
    following = get_term(terms, index + 1)
    if isinstance(following.meaning, StatReference) and following.preposition in (
        "",
        "of",
        "fantasy",
    ):
        has_comparator = get_term(terms, index + 2).meaning is Cue.TRAILING_COMPARATOR
        return index, index + 2 + has_comparator
    return max(index - 1, 0), index + 1


def _is_condition_on(subject: Term, terms: list[Term], index: int) -> bool:
    """False for "does he get 100 yards", and for another's stat: "when the team scores 30"."""
    if not TEAM_SUBJECTS.isdisjoint(terms[index].prefix):
        return False
    if get_term(terms, index - 1).meaning is Cue.VERSUS:
        # "With 20+ carries vs [under 20 carries]".
        return any(term.meaning is Cue.QUANTITY for term in terms[:index])
    clause = terms[index : index + 1]
    if get_term(terms, index - 1) is subject:
        clause.insert(0, subject)
    return is_introduced(clause, len(clause) - 1, INTRODUCERS)


def _parse_threshold(terms: list[Term], position: Position) -> Criterion | None:
    text = " ".join(term.text for term in terms if isinstance(term.meaning, Cue))
    for term in terms:
        if isinstance(term.meaning, StatReference):
            stat = _get_stat(term, term.meaning, position)
            bounds = parse_threshold(text, get_stat_step(stat.id))
            # Shares are in percent, so "0.25 target share" has the wrong unit.
            has_wrong_unit = " 0." in f" {text}" if stat.is_percentage else "%" in text
            if bounds and not has_wrong_unit:
                return Criterion(stat.id, bounds=bounds)
    return None
