"""Combines a question's criteria into one split and its filters."""

import re
from dataclasses import dataclass, replace

from signal_caller.ask import declines
from signal_caller.ask.declines import DeclinedError
from signal_caller.ask.meanings import Criterion, Cue, Meaning
from signal_caller.ask.parser.combination import (
    can_contrast,
    has_same_values,
    is_exhaustive,
    merge_criteria,
)
from signal_caller.ask.parser.terms import Term, get_term, quote_terms
from signal_caller.ask.vocabulary.cues import FIELD_IDS_BY_REMAINDER_PATTERN
from signal_caller.dataset.catalog.fields import FIELDS

IGNORED_CUES = (Cue.ACTIVITY, Cue.UPCOMING_GAME, Cue.INCLUDE_PLAYOFFS)
# After "vs", these fields name an opponent instead of the other side.
OPPONENT_FIELD_IDS = ("opponent", "divisionGame")


@dataclass(frozen=True)
class Comparison:
    # None in a with/without question.
    split: Criterion | None
    filters: list[Criterion]


@dataclass(eq=False)
class FieldCondition:
    """Everything that the question says about one field."""

    term: Term
    criterion: Criterion
    # The other side, if the question names it: "home vs [away]".
    contrast: Criterion | None = None


def build_comparison(terms: list[Term], *, has_teammate: bool) -> Comparison:
    """Consume every remaining term. The split is the contrasted condition, or else the first."""
    terms = [term for term in terms if term.meaning not in IGNORED_CUES]
    _check_all_understood(terms)
    conditions = _group_by_field(_expand_conjuncts(terms))
    contrasted = [condition for condition in conditions if condition.contrast]
    if len(contrasted) + has_teammate > 1:
        raise DeclinedError(declines.TWO_CONTRASTS)
    if has_teammate:
        return Comparison(None, [condition.criterion for condition in conditions])

    eligible = contrasted or [item for item in conditions if not item.criterion.is_incidental]
    if not eligible:
        raise DeclinedError(declines.NOTHING_TO_COMPARE)
    split = min(eligible, key=lambda condition: _is_better_as_filter(condition, conditions))
    filters = [condition.criterion for condition in conditions if condition is not split]
    if split.contrast and not is_exhaustive(split.criterion, split.contrast):
        # "Thursday vs Sunday" leaves the other days out.
        levels = split.criterion.levels + split.contrast.levels
        filters.append(replace(split.criterion, levels=levels))
    return Comparison(split.criterion, filters)


def _is_better_as_filter(condition: FieldCondition, conditions: list[FieldCondition]) -> bool:
    """True for the first condition of "with the Giants at home" and "outdoors in the cold"."""
    has_weather = any(FIELDS[item.criterion.field_id].group == "weather" for item in conditions)
    field_id = condition.criterion.field_id
    return field_id == "team" or (field_id == "roof" and has_weather)


def _check_all_understood(terms: list[Term]) -> None:
    unused = [term for index, term in enumerate(terms) if not _is_understood(terms, index)]
    if unused:
        raise DeclinedError(declines.UNKNOWN_WORDS, words=quote_terms(unused))


def _is_understood(terms: list[Term], index: int) -> bool:
    following = get_term(terms, index + 1).meaning
    match terms[index].meaning:
        case Criterion():
            return True
        case Cue.REMAINDER:
            return _has_matching_criterion(terms[index], terms)
        case Cue.AGAINST:
            is_other_side = get_term(terms, index - 1).meaning is Cue.VERSUS
            return _is_opponent(following) or (is_other_side and following is Cue.REMAINDER)
        case Cue.VERSUS:
            return isinstance(following, Criterion) or following in (Cue.REMAINDER, Cue.AGAINST)
    return False


def _has_matching_criterion(remainder: Term, terms: list[Term]) -> bool:
    """True for "with Burrow vs [other QBs]", but not for "at home vs [other QBs]"."""
    return all(
        any(term.field_id in field_ids for term in terms)
        for pattern, field_ids in FIELD_IDS_BY_REMAINDER_PATTERN.items()
        if re.search(pattern, remainder.text)
    )


def _is_opponent(meaning: Meaning) -> bool:
    return isinstance(meaning, Criterion) and meaning.field_id in OPPONENT_FIELD_IDS


def _expand_conjuncts(terms: list[Term]) -> list[Term]:
    expanded = []
    for term in terms:
        expanded.append(term)
        if isinstance(term.meaning, Criterion) and term.meaning.conjunct:
            expanded.append(replace(term, meaning=term.meaning.conjunct, prefix=()))
    return expanded


def _group_by_field(terms: list[Term]) -> list[FieldCondition]:
    conditions: dict[str, FieldCondition] = {}
    for index, term in enumerate(terms):
        criterion = term.meaning
        if not isinstance(criterion, Criterion):
            continue
        condition = conditions.get(criterion.field_id)
        if condition:
            is_consistent = _extend_condition(condition, criterion, _follows_versus(terms, index))
            if not condition.contrast and not _can_merge(term, criterion):
                is_consistent = False
        else:
            # In "He is great at home. How is he outdoors?", "at home" is not a filter.
            is_consistent = not _is_alternative(terms, index) and all(
                item.term.sentence_index == term.sentence_index for item in conditions.values()
            )
            conditions[criterion.field_id] = FieldCondition(term, criterion)
        if not is_consistent:
            criteria = (item for item in terms[: index + 1] if isinstance(item.meaning, Criterion))
            raise DeclinedError(declines.SEVERAL_COMPARISONS, words=quote_terms(criteria))
    return list(conditions.values())


def _can_merge(term: Term, criterion: Criterion) -> bool:
    """False for "Q1 to [Q3]", which is no union, and "cold or [freezing]", no intersection."""
    return term.preposition != ("to" if criterion.levels else "or")


def _follows_versus(terms: list[Term], index: int) -> bool:
    offset = 2 if get_term(terms, index - 1).meaning is Cue.AGAINST else 1
    return get_term(terms, index - offset).meaning is Cue.VERSUS


def _is_alternative(terms: list[Term], index: int) -> bool:
    """Whether a new field is opposed to an earlier one: "domes vs the cold", "wind or rain"."""
    term, previous = terms[index], get_term(terms, index - 1)
    has_in = "in" in (*term.prefix, *term.text.split())
    names_opponent = _is_opponent(term.meaning) and previous.text == "vs" and not has_in
    if _follows_versus(terms, index) and not names_opponent:
        return get_term(terms, index - 2).meaning is not Cue.REMAINDER
    return "or" in (term.prefix if previous.field_id else term.prefix[:1])


def _extend_condition(condition: FieldCondition, criterion: Criterion, is_versus: bool) -> bool:
    """Add a further criterion on the same field. Return False if they cannot be combined."""
    first = condition.criterion
    if any(has_same_values(criterion, known) for known in (first, condition.contrast) if known):
        return not is_versus or _is_opponent(criterion) or condition.contrast is not None
    if condition.contrast:
        return False
    if is_versus or is_exhaustive(first, criterion):
        condition.contrast = criterion
        return can_contrast(first, criterion)
    merged = merge_criteria(first, criterion)
    condition.criterion = merged or first
    return merged is not None
