"""Decides which name is the question's subject, which a teammate and which a quarterback."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from enum import IntEnum, auto
from typing import Literal

from signal_caller.ask import declines
from signal_caller.ask.declines import DeclinedError
from signal_caller.ask.meanings import Cue, Meaning, NameReference
from signal_caller.ask.parser.names import is_name
from signal_caller.ask.parser.terms import Term, get_term, quote_terms
from signal_caller.ask.vocabulary.cues import (
    COMPARISON_WORDS,
    CONJUNCTIONS,
    EFFECT_PHRASES,
    PERFORMANCE_WORDS,
    QUARTERBACK_PREPOSITIONS,
)

# The subject, a teammate and a quarterback.
MAX_PLAYER_COUNT = 3
PLAYER_CUES = (Cue.AVAILABILITY, Cue.ACTIVITY, Cue.QUARTERBACK)

# "Either" is a bare "with X": a quarterback if X is one, and otherwise a teammate.
Role = Literal["teammate", "quarterback", "either"]


class Evidence(IntEnum):
    """How clearly the wording marks a name as not being the subject, weakest first."""

    NONE = auto()
    VERB = auto()  # "Higgins helps"
    CONJUNCTION = auto()  # "when Higgins"
    PREPOSITION = auto()  # "with Higgins"
    CLAUSE = auto()  # "when Higgins plays"
    EXPLICIT = auto()  # "without Higgins", "Higgins out"


@dataclass(eq=False)
class Mention:
    """One player of the question, who may be named more than once."""

    term: Term
    reference: NameReference
    role: Role | None
    evidence: Evidence
    # The terms that state the role.
    cues: list[Term]
    repetitions: list[Term] = field(default_factory=list)


def assign_roles(terms: list[Term]) -> list[Mention]:
    """Return the subject, followed by the other players, each of whom has a role."""
    mentions: list[Mention] = []
    for index, term in enumerate(terms):
        if isinstance(term.meaning, NameReference):
            mention = _parse_mention(terms, index, term.meaning)
            if mentions and _is_coordinated(terms, index):
                _share_role(mentions[-1], mention)
            mentions.append(mention)
    mentions = _merge_repetitions(mentions)
    if not mentions:
        raise DeclinedError(declines.NO_PLAYER)

    subject = min(mentions, key=lambda mention: mention.evidence)
    others = [mention for mention in mentions if mention is not subject]
    _check_subject(terms, subject)
    if any(other.role is None or other.evidence == subject.evidence for other in others):
        raise DeclinedError(declines.SEVERAL_PLAYERS)
    if others and _is_compared(terms, subject, others[0]):
        raise DeclinedError(declines.SEVERAL_PLAYERS)
    if len(mentions) > MAX_PLAYER_COUNT:
        raise DeclinedError(declines.SEVERAL_TEAMMATES)
    return [subject, *others]


def _check_subject(terms: list[Term], subject: Mention) -> None:
    """Decline "the Eagles without Hurts" and "Lions rushing yards with Goff"."""
    follows_team = terms[0].field_id == "team" and not subject.term.starts_clause
    if follows_team and subject.evidence >= Evidence.CONJUNCTION:
        raise DeclinedError(declines.TEAM_QUESTION)
    if any(cue.meaning is Cue.WITHOUT for cue in subject.cues):
        raise DeclinedError(declines.ONLY_ABSENT_PLAYER, words=quote_terms([subject.term]))


def _parse_mention(terms: list[Term], index: int, reference: NameReference) -> Mention:
    term, previous = terms[index], get_term(terms, index - 1)
    cues = _collect_following_cues(terms, index)
    meanings = [cue.meaning for cue in cues]
    has_adjective = previous.meaning is Cue.AVAILABILITY and (
        previous.preposition == "with" or previous.prefix[-1:] in (("a",), ("an",))
    )
    if (previous.meaning is Cue.WITHOUT or has_adjective) and not term.preposition:
        cues = [previous] if Cue.NOT in meanings else [previous, *cues]
        return Mention(term, reference, "teammate", Evidence.EXPLICIT, cues)
    role, evidence = _infer_role(term.preposition, meanings)
    next_word = [term, *cues][-1].next_word
    is_performance = next_word in PERFORMANCE_WORDS or (cues and next_word in ("better", "worse"))
    if evidence < Evidence.EXPLICIT and is_performance:
        role = None
    return Mention(term, reference, role, evidence, cues)


def _infer_role(preposition: str, meanings: Sequence[Meaning]) -> tuple[Role | None, Evidence]:
    if Cue.QUARTERBACK in meanings:
        return "teammate" if Cue.NOT in meanings else "quarterback", Evidence.EXPLICIT
    if Cue.AVAILABILITY in meanings or Cue.NOT in meanings:
        return "teammate", Evidence.EXPLICIT
    if meanings:
        is_clause = preposition == "with" or preposition in CONJUNCTIONS
        return "teammate", Evidence.CLAUSE if is_clause else Evidence.VERB
    if preposition == "with":
        return "either", Evidence.PREPOSITION
    if preposition in EFFECT_PHRASES:
        return "teammate", Evidence.VERB
    if preposition in QUARTERBACK_PREPOSITIONS:
        return "quarterback", Evidence.PREPOSITION
    return None, Evidence.CONJUNCTION if preposition in CONJUNCTIONS else Evidence.NONE


def _collect_following_cues(terms: list[Term], index: int) -> list[Term]:
    """Return the cues that continue the name's clause: "Higgins [does not] [play]"."""
    cues: list[Term] = []
    for term in terms[index + 1 :]:
        is_cue = term.meaning in PLAYER_CUES or (term.meaning is Cue.NOT and not cues)
        if not is_cue or term.starts_clause or not CONJUNCTIONS.isdisjoint(term.prefix):
            break
        cues.append(term)
    following = get_term(terms, index + 1 + len(cues))
    if is_name(following) and following.prefix == ("with",):
        # "Chase on the field with Higgins" does not make Chase the teammate.
        return []
    return cues if any(cue.meaning in PLAYER_CUES for cue in cues) else []


def _is_coordinated(terms: list[Term], index: int) -> bool:
    """Whether the name continues a list of names: "Higgins and Burrow", "Darnold vs Cousins"."""
    previous = get_term(terms, index - 1)
    if previous.meaning is Cue.VERSUS:
        earlier = next(
            (term for term in reversed(terms[: index - 1]) if term.meaning not in PLAYER_CUES), None
        )
        return earlier is not None and is_name(earlier) and not terms[index].prefix
    return is_name(previous) and terms[index].prefix in (("and",), ("or",))


def _share_role(first: Mention, second: Mention) -> None:
    clearer = max(first, second, key=lambda mention: mention.evidence)
    first.role = second.role = clearer.role
    first.evidence = second.evidence = clearer.evidence


def _merge_repetitions(mentions: list[Mention]) -> list[Mention]:
    """Merge "Tee Higgins" and a later "Higgins", but not the two in "Chase Brown with Chase"."""
    if len(mentions) == 2 and any(item.evidence >= Evidence.PREPOSITION for item in mentions):
        return mentions
    merged: list[Mention] = []
    for mention in sorted(mentions, key=lambda item: len(item.reference.weights)):
        weights = mention.reference.weights
        matches = [item for item in merged if item.reference.weights.keys() <= weights.keys()]
        if not matches:
            merged.append(mention)
            continue
        match = max(matches, key=lambda item: max(map(weights.__getitem__, item.reference.weights)))
        match.repetitions.append(mention.term)
        match.cues += mention.cues
        if mention.evidence > match.evidence:
            match.role, match.evidence = mention.role, mention.evidence
    return sorted(merged, key=mentions.index)


def _is_compared(terms: list[Term], subject: Mention, other: Mention) -> bool:
    """Whether weak evidence hides a comparison: "compare A with B", "A plays better than B"."""
    if get_term(terms, terms.index(subject.term) - 1).meaning in (Cue.VERSUS, Cue.AGAINST):
        return not subject.term.prefix
    is_weak = other.evidence <= Evidence.PREPOSITION
    has_other_side = any(term.meaning in (Cue.VERSUS, Cue.WITHOUT) for term in terms)
    return is_weak and not has_other_side and subject.term.preposition in COMPARISON_WORDS
