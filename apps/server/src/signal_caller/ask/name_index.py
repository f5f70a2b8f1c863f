"""Looks up the players that a typed name can mean."""

from collections import defaultdict
from collections.abc import Collection, Iterator
from dataclasses import dataclass

from rapidfuzz import process
from rapidfuzz.distance import OSA

from signal_caller.ask.meanings import NameReference
from signal_caller.ask.rosters import Rosters
from signal_caller.ask.vocabulary.spellings import FIRST_NAME_GROUPS
from signal_caller.dataset.names import build_name_key, split_name
from signal_caller.dataset.nicknames import get_nickname_keys
from signal_caller.dataset.schemas import PlayerSummary
from signal_caller.dataset.snapshot import DatasetSnapshot

# Relevance halves each season. This share of career points keeps retired stars findable.
CAREER_POINTS_WEIGHT = 0.1
# "Chase" is Ja'Marr Chase before Chase Brown, but "Baker" is still Baker Mayfield.
FIRST_NAME_WEIGHT = 0.25
# Only players this prominent are guessed from a one-word typo, or from two typos.
MIN_PROMINENCE = 60
MIN_TYPO_LENGTH = 5
MIN_TWO_TYPO_LENGTH = 8

_FORMS_BY_FIRST_NAME = {
    name: group.split() for group in FIRST_NAME_GROUPS for name in group.split()
}


@dataclass(frozen=True)
class NameIndex:
    # By `build_name_key` of a full name, surname, first name or nickname.
    references: dict[str, NameReference]
    # Of full names and nicknames.
    full_name_keys: set[str]
    prominent_keys: list[str]

    def find_with_typo(self, words: list[str]) -> NameReference | None:
        """Return the players whose names are nearest to `words`, if any is near enough."""
        key = "".join(words)
        if len(key) < MIN_TYPO_LENGTH:
            return None
        max_distance = 2 if len(key) >= MIN_TWO_TYPO_LENGTH else 1
        matches = _find_near_keys(key, self.prominent_keys, max_distance)
        if len(words) > 1:
            matches = {name: matches[name] for name in matches if name in self.full_name_keys}
            matches |= _find_near_keys(key, self.full_name_keys, 1)
        weights = {
            player_id: weight
            for name, distance in matches.items()
            if distance == min(matches.values())
            for player_id, weight in self.references[name].weights.items()
        }
        return NameReference(weights) if weights else None


def build_name_index(snapshot: DatasetSnapshot, rosters: Rosters) -> NameIndex:
    weights_by_key: dict[str, dict[str, float]] = defaultdict(dict)
    full_name_keys = set()
    for player in snapshot.players.values():
        prominence = _compute_prominence(player.id, snapshot, rosters)
        weights_by_key[_get_first_name_key(player)][player.id] = prominence * FIRST_NAME_WEIGHT
        player_full_name_keys = _list_full_name_keys(player)
        full_name_keys.update(player_full_name_keys)
        for key in (*player_full_name_keys, *_generate_short_keys(player)):
            weights_by_key[key][player.id] = prominence

    references = {}
    for key, weights in weights_by_key.items():
        top_player = snapshot.players[max(weights, key=weights.__getitem__)]
        references[key] = NameReference(weights, key == _get_first_name_key(top_player))
    prominent_keys = [
        key for key, weights in weights_by_key.items() if max(weights.values()) >= MIN_PROMINENCE
    ]
    return NameIndex(references, full_name_keys, prominent_keys)


def _find_near_keys(key: str, keys: Collection[str], max_distance: int) -> dict[str, float]:
    matches = process.extract(key, keys, scorer=OSA.distance, score_cutoff=max_distance, limit=None)
    return {name: distance for name, distance, _ in matches if name[0] == key[0]}


def _compute_prominence(player_id: str, snapshot: DatasetSnapshot, rosters: Rosters) -> float:
    career_points = sum(item.ppr_points for item in rosters.get_memberships(player_id).values())
    return max(1, snapshot.relevance_by_player_id[player_id] + CAREER_POINTS_WEIGHT * career_points)


def _get_first_name_key(player: PlayerSummary) -> str:
    return build_name_key(player.name.split()[0])


def _list_full_name_keys(player: PlayerSummary) -> list[str]:
    first_name, surname = _get_first_name_key(player), build_name_key(player.short_name)
    forms = _FORMS_BY_FIRST_NAME.get(first_name, [first_name])
    return [*(form + surname for form in forms), *get_nickname_keys(player.name)]


def _generate_short_keys(player: PlayerSummary) -> Iterator[str]:
    first_name, surname_words = _get_first_name_key(player), split_name(player.short_name)
    yield "".join(surname_words)
    yield first_name[0] + "".join(surname_words)
    # With any suffix, which tells Frank Gore Jr. from Frank Gore.
    yield "".join(map(build_name_key, player.name.split()))
    if "-" in player.short_name:
        yield surname_words[-1]
