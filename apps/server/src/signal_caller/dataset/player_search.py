"""Finds players by what people type."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import lru_cache
from itertools import permutations

from rapidfuzz.distance import OSA

from signal_caller.dataset.names import SUFFIX_WORDS, split_name
from signal_caller.dataset.nicknames import get_nickname_keys
from signal_caller.dataset.schemas import PlayerSummary
from signal_caller.dataset.snapshot import DatasetSnapshot

MAX_RESULT_COUNT = 25
# One edit turns any shorter text into a prefix of hundreds of names.
MIN_TYPO_LENGTH = 4


@dataclass(frozen=True)
class SearchEntry:
    player: PlayerSummary
    # The name without spaces, rotated to start at each word: "jamarrchase", "chasejamarr".
    rotations: tuple[str, ...]
    words: tuple[str, ...]
    nickname_keys: tuple[str, ...]


def search_players(snapshot: DatasetSnapshot, search_text: str) -> list[PlayerSummary]:
    """Return matches by relevance. A typo is assumed only if nothing matches as typed."""
    words = split_name(search_text)
    key = "".join(words)
    if not key.isalnum():
        return []
    entries = _build_entries(snapshot)
    matches = [entry for entry in entries if _matches_prefix(entry, key, words)]
    if not matches and len(words) > 1 and words[-1] in SUFFIX_WORDS:
        return search_players(snapshot, " ".join(words[:-1]))
    if not matches and len(key) >= MIN_TYPO_LENGTH:
        matches = _find_typo_matches(entries, key)
    return [entry.player for entry in matches[:MAX_RESULT_COUNT]]


@lru_cache(maxsize=1)
def _build_entries(snapshot: DatasetSnapshot) -> list[SearchEntry]:
    entries = []
    for player in snapshot.players.values():
        words = split_name(player.name)
        rotations = tuple("".join(words[index:] + words[:index]) for index in range(len(words)))
        entries.append(SearchEntry(player, rotations, tuple(words), get_nickname_keys(player.name)))
    return entries


def _matches_prefix(entry: SearchEntry, key: str, words: Sequence[str]) -> bool:
    if key in entry.nickname_keys or any(name.startswith(key) for name in entry.rotations):
        return True
    # Abbreviated words, in any order: "pat mah".
    return words[0] in entry.rotations[0] and any(
        all(map(str.startswith, name_words, words))
        for name_words in permutations(entry.words, len(words))
    )


def _find_typo_matches(entries: list[SearchEntry], key: str) -> list[SearchEntry]:
    # One typo leaves the text on one side of the middle character intact, which is cheap to check.
    middle_index = len(key) // 2
    head, tail = key[:middle_index], key[middle_index + 1 :]
    prefix_lengths = (len(key) - 1, len(key), len(key) + 1)
    return [
        entry
        for entry in entries
        if any(
            OSA.distance(key, name[:length], score_cutoff=1) <= 1
            for name in entry.rotations
            if name.startswith(head) or tail in name
            for length in prefix_lengths
        )
    ]
