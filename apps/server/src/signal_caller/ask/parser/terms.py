"""A term is a phrase of the question with its meaning. The parser's steps pass on lists of them."""

from collections.abc import Collection, Iterable, Sequence
from dataclasses import dataclass, replace

from signal_caller.ask.declines import quote_phrases
from signal_caller.ask.meanings import Criterion, Cue, Meaning, NameReference, TeamReference
from signal_caller.ask.vocabulary.cues import DETERMINERS
from signal_caller.ask.vocabulary.spellings import CLAUSE_BREAK


# Compared by identity, because a question can repeat a phrase.
@dataclass(frozen=True, eq=False)
class Term:
    meaning: Meaning
    text: str
    # As typed, for quoting.
    source: str
    # The stop words and phrases between the previous term and this one.
    prefix: tuple[str, ...] = ()
    next_word: str = ""
    sentence_index: int = 0

    @property
    def field_id(self) -> str | None:
        return self.meaning.field_id if isinstance(self.meaning, Criterion) else None

    @property
    def starts_clause(self) -> bool:
        return CLAUSE_BREAK in self.prefix

    @property
    def preposition(self) -> str:
        """The nearest word of `prefix` that is not a determiner: "with" in "with the Eagles"."""
        return next((word for word in reversed(self.prefix) if word not in DETERMINERS), "")


# Stands before the first term and after the last, so that neighbors always exist.
BOUNDARY = Term(Cue.STOP_WORD, "", "", (CLAUSE_BREAK,))


def get_term(terms: Sequence[Term], index: int) -> Term:
    return terms[index] if 0 <= index < len(terms) else BOUNDARY


def merge_terms(terms: Sequence[Term], meaning: Meaning) -> Term:
    return replace(
        terms[0],
        meaning=meaning,
        next_word=terms[-1].next_word,
        text=" ".join(term.text for term in terms),
        source=" ".join(term.source for term in terms if term.source),
    )


def quote_terms(terms: Iterable[Term]) -> str:
    return quote_phrases(term.source or term.text for term in terms)


def is_introduced(terms: Sequence[Term], index: int, introducers: Collection[str]) -> bool:
    """Whether one of `introducers` precedes the term in its clause: "[when] the Lions win"."""
    for word in reversed(terms[index].prefix):
        if word == CLAUSE_BREAK or word in introducers:
            return word != CLAUSE_BREAK
    has_subject = isinstance(get_term(terms, index - 1).meaning, NameReference | TeamReference)
    return has_subject and is_introduced(terms, index - 1, introducers)
