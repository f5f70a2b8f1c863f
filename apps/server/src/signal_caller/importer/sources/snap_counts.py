"""`snap_counts_YYYY`, from nflverse's `snap_counts` release: each player's snaps by game.

The counts originate from Pro-Football-Reference and carry its player ids.
"""

from pathlib import Path

import pandas as pd

from signal_caller.importer.columns import COUNT, FRACTION, TEAM, TEXT, allow_null
from signal_caller.importer.errors import InputFileError
from signal_caller.importer.positions import normalize_positions
from signal_caller.importer.reader import read_table

COLUMNS = {
    "game_id": TEXT,
    "pfr_player_id": TEXT,
    "team": TEAM,
    "position": allow_null(TEXT),
    "offense_snaps": COUNT,
    "offense_pct": FRACTION,
    "st_snaps": COUNT,
}

# A current players file lacks at most a few new signings, of about 2,200 players a season.
MAX_UNMAPPED_PLAYER_COUNT = 50


def read_snap_counts(path: Path, players: pd.DataFrame) -> pd.DataFrame:
    """`player_id` is null where `players` has no such `pfr_id`."""
    snap_counts = read_table(path, COLUMNS, key=["game_id", "pfr_player_id"])
    player_ids = players["pfr_id"].dropna().reset_index().set_index("pfr_id")["player_id"]
    snap_counts["player_id"] = snap_counts["pfr_player_id"].map(player_ids).astype("str")
    snap_counts["position"] = normalize_positions(snap_counts["position"])

    unmapped_count = snap_counts["pfr_player_id"][snap_counts["player_id"].isna()].nunique()
    if unmapped_count > MAX_UNMAPPED_PLAYER_COUNT:
        raise InputFileError(
            path,
            f"{unmapped_count} values of pfr_player_id are not in the players file, "
            "which is truncated or out of date",
        )
    return snap_counts
