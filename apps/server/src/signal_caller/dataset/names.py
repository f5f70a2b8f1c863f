"""Name normalization that player search and Ask share."""

import re
import unicodedata

from signal_caller.dataset.wording import NAME_SUFFIXES

SUFFIX_WORDS = {suffix.casefold() for suffix in NAME_SUFFIXES}
ASCII_PUNCTUATION = str.maketrans(
    dict.fromkeys("’‘`\N{MODIFIER LETTER APOSTROPHE}\N{ACUTE ACCENT}", "'")
    | dict.fromkeys("–−\N{HYPHEN}\N{NON-BREAKING HYPHEN}", "-")
)


def fold_text(text: str) -> str:
    """Return `text` in lower case, without accents, and with ASCII apostrophes and hyphens."""
    decomposed = unicodedata.normalize("NFKD", text.translate(ASCII_PUNCTUATION)).casefold()
    return "".join(character for character in decomposed if not unicodedata.combining(character))


def split_name(name: str) -> list[str]:
    """Return ["amon", "ra", "st", "brown"] for "Amon-Ra St. Brown". A final suffix is dropped."""
    words = re.findall(r"[^\s,-]+", re.sub(r"['.]", "", fold_text(name)))
    return words[:-1] if len(words) > 2 and words[-1] in SUFFIX_WORDS else words


def build_name_key(name: str) -> str:
    """Return a key that is equal for "D.J. Moore", "DJ Moore" and "d j moore"."""
    return "".join(split_name(name))
