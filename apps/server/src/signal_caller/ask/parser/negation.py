"""Applies "not", "non" and "without" to the condition that follows."""

from dataclasses import replace

from signal_caller.ask.meanings import Criterion, Cue
from signal_caller.ask.parser.terms import Term, get_term, merge_terms
from signal_caller.ask.vocabulary.cues import FUNCTION_WORDS
from signal_caller.dataset.catalog.field_types import CategoricalField
from signal_caller.dataset.catalog.fields import FIELDS
from signal_caller.dataset.catalog.stats import STATS

NEGATIONS = (Cue.NOT, Cue.WITHOUT)
# May stand between a negation and its condition: "not [playing] [against] the Jets".
LINKING_CUES = (Cue.ACTIVITY, Cue.AGAINST, Cue.VERSUS)


def apply_negations(terms: list[Term]) -> list[Term]:
    """A negation without a condition stays in the list, where it declines the question."""
    terms = list(terms)
    for start in reversed(range(len(terms))):
        if terms[start].meaning not in NEGATIONS:
            continue
        end = start + 1
        while get_term(terms, end).meaning in LINKING_CUES:
            end += 1
        criterion = get_term(terms, end).meaning
        is_linked = all(
            FUNCTION_WORDS.issuperset(term.prefix) for term in terms[start + 1 : end + 1]
        )
        if (
            isinstance(criterion, Criterion)
            and is_linked
            and not _has_ambiguous_scope(terms, end)
            and (negated := negate_criterion(criterion))
        ):
            terms[start : end + 1] = [merge_terms(terms[start : end + 1], negated)]
    return terms


def _has_ambiguous_scope(terms: list[Term], index: int) -> bool:
    """Whether the negation may also cover the next condition: "without [wind] and rain"."""
    following = get_term(terms, index + 1)
    is_other_field = following.field_id not in (None, terms[index].field_id)
    return is_other_field and following.prefix in ((), ("and",))


def negate_criterion(criterion: Criterion) -> Criterion | None:
    """Return the complement, or None if it is not a single criterion."""
    field = FIELDS[criterion.field_id]
    if criterion.conjunct or field.id in STATS:
        return None
    if isinstance(field, CategoricalField):
        levels = tuple(level.value for level in field.levels if level.value not in criterion.levels)
        return replace(criterion, levels=levels, is_negated=True) if levels else None
    match criterion.bounds:
        case None, maximum if maximum is not None:
            return replace(criterion, bounds=(maximum + 1, None), is_negated=True)
        case minimum, None if minimum is not None:
            return replace(criterion, bounds=(None, minimum - 1), is_negated=True)
    return None
