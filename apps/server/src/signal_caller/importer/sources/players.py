"""`players`, from nflverse's `players` release: each player's ids, name and latest position."""

from pathlib import Path

import pandas as pd

from signal_caller.importer.columns import TEXT, allow_null
from signal_caller.importer.positions import normalize_positions
from signal_caller.importer.reader import check_unique, read_table

COLUMNS = {
    "gsis_id": TEXT,
    "pfr_id": allow_null(TEXT),
    "display_name": TEXT,
    "position": allow_null(TEXT),
}


def read_players(path: Path) -> pd.DataFrame:
    """Return `pfr_id`, `name` and `position`, indexed by player id."""
    players = read_table(path, COLUMNS, key=["gsis_id"])
    check_unique(path, players, key=["pfr_id"])
    players["position"] = normalize_positions(players["position"])
    players = players.rename(columns={"gsis_id": "player_id", "display_name": "name"})
    return players.set_index("player_id").sort_index()
