"""Splits a question into tokens with normalized spelling."""

import re
import unicodedata
from bisect import bisect
from dataclasses import dataclass

from rapidfuzz import process
from rapidfuzz.distance import OSA

from signal_caller.ask.declines import TOO_MANY_WORDS, DeclinedError
from signal_caller.ask.vocabulary.spellings import (
    CLAUSE_BREAK,
    SPELLINGS,
    TYPO_KEYWORDS,
    WORD_REWRITES,
)
from signal_caller.dataset.names import ASCII_PUNCTUATION, fold_text

# Bounds the work for one question. 300 characters of English have about 65 tokens.
MAX_TOKEN_COUNT = 90
MEANINGFUL_SYMBOLS = {CLAUSE_BREAK, "+", "%", "<", ">", "<=", ">="}

TEXT_REWRITES = [
    # A range: "2022-24", "Q1-Q3".
    (r"(?<=\d) ?- ?(?=['q]?\d)", " to "),
    (r"\b(\w+)-less\b", r"without \1,"),
    (r"(?<=\w)-|_", " "),
    # The period of an abbreviation ends no clause.
    (r"(?<!')\b([a-z]|[a-z]j|st|jr|sr|vs|wk|rec|pass|rush|avg|att|deg|temp|incl)\.(?!\d)", r"\1 "),
    # Initials: "A J Brown", "D K Metcalf".
    (r"(?<!['/])\b([a-uxz]) +([jkycb])\b(?!')", r"\1\2"),
]

TOKEN_PATTERN = re.compile(
    r"""
    \bw/(?:out\b|o\b)?
    | \b1[/\N{FRACTION SLASH}]2(?=\ ?p)    # "1/2 PPR"
    | °[fc]\b | [<>]=
    | (?<![\w.])(?:'\d\d\b|\.5|-\d\w*)     # "'23", ".5 PPR", "-7"
    | \w+(?:'\w+|(?<=\d)\.\d\w*)*
    | \S
    """,
    re.IGNORECASE | re.VERBOSE,
)
SENTENCE_BREAK_PATTERN = re.compile(r"[?!;]|\.(?!\d)|\bbut\b(?! only| not| just)", re.IGNORECASE)


@dataclass(frozen=True)
class Token:
    word: str
    # As typed, for quoting. Empty for the later tokens of one typed word.
    source: str
    sentence_index: int


def tokenize_question(question: str) -> list[Token]:
    """Return the words and meaningful symbols. Quotes, most emoji and the like are dropped."""
    text = unicodedata.normalize("NFKC", question.translate(ASCII_PUNCTUATION))
    for pattern, replacement in TEXT_REWRITES:
        text = re.sub(pattern, replacement, text, flags=re.IGNORECASE)
    matches = list(TOKEN_PATTERN.finditer(text))
    if len(matches) > MAX_TOKEN_COUNT:
        raise DeclinedError(TOO_MANY_WORDS)
    sentence_ends = [match.start() for match in SENTENCE_BREAK_PATTERN.finditer(text)]
    return [
        Token(word, "" if index else match.group(), bisect(sentence_ends, match.start()))
        for match in matches
        for index, word in enumerate(_normalize_word(fold_text(match.group())).split())
        if word in MEANINGFUL_SYMBOLS or word[-1].isalnum()
    ]


def _normalize_word(word: str) -> str:
    if word not in SPELLINGS and not word.isalpha():
        for pattern, replacement in WORD_REWRITES:
            word = re.sub(pattern, replacement, word)
    return " ".join(SPELLINGS.get(part, part) for part in map(_correct_typo, word.split()))


def _correct_typo(word: str) -> str:
    match = process.extractOne(word, TYPO_KEYWORDS, scorer=OSA.distance, score_cutoff=1)
    if match is None:
        return word
    keyword: str = match[0]
    is_inflection = word.startswith(keyword) or keyword == f"{word}s"
    return keyword if keyword[0] == word[0] and not is_inflection else word
