"""Finds players by what people type."""

from signal_caller.dataset.schemas import PlayerSummary
from signal_caller.dataset.snapshot import DatasetSnapshot

MAX_RESULT_COUNT = 25


def search_players(snapshot: DatasetSnapshot, search_text: str) -> list[PlayerSummary]:
    players = snapshot.players.values()
    matches = [player for player in players if search_text.casefold() in player.name.casefold()]
    return matches[:MAX_RESULT_COUNT]
