"""`play_by_play_YYYY`, from nflverse's `pbp` release: every play, and each game's weather text."""

from pathlib import Path

import pandas as pd

from signal_caller.importer.columns import (
    COUNT,
    FLAG,
    SIGNED_INTEGER,
    TEAM,
    TEXT,
    allow_null,
    define_enum,
    define_integer,
)
from signal_caller.importer.reader import check_values, read_table

OFFENSIVE_PLAY_TYPES = ["pass", "run", "qb_kneel", "qb_spike"]
KICK_PLAY_TYPES = ["kickoff", "punt", "field_goal", "extra_point"]

# Rows such as a timeout or the end of a quarter leave these columns empty.
_NULLABLE_COLUMNS = {
    "weather": TEXT,
    "posteam": TEAM,
    "play_type": define_enum(*OFFENSIVE_PLAY_TYPES, *KICK_PLAY_TYPES, "no_play"),
    "qtr": define_integer(1, 10),
    "down": define_integer(1, 4),
    "ydstogo": COUNT,
    "score_differential": SIGNED_INTEGER,
    "passer_player_id": TEXT,
    "pass_attempt": FLAG,
    "complete_pass": FLAG,
    "sack": FLAG,
    "interception": FLAG,
    "passing_yards": SIGNED_INTEGER,
    "receiver_player_id": TEXT,
    "receiving_yards": SIGNED_INTEGER,
    "air_yards": SIGNED_INTEGER,
    "rusher_player_id": TEXT,
    "rushing_yards": SIGNED_INTEGER,
    "lateral_receiver_player_id": TEXT,
    "lateral_receiving_yards": SIGNED_INTEGER,
    "lateral_rusher_player_id": TEXT,
    "lateral_rushing_yards": SIGNED_INTEGER,
    "td_player_id": TEXT,
    "pass_touchdown": FLAG,
    "rush_touchdown": FLAG,
    "two_point_conv_result": define_enum("success", "failure", "safety", "return"),
    "fumble_lost": FLAG,
    "fumbled_1_player_id": TEXT,
    "fumbled_2_player_id": TEXT,
    "fumble_recovery_1_team": TEAM,
    "fumble_recovery_2_team": TEAM,
    "kicker_player_id": TEXT,
    "kick_distance": SIGNED_INTEGER,
    "field_goal_result": define_enum("made", "missed", "blocked"),
    "extra_point_result": define_enum("good", "failed", "blocked", "aborted", "safety"),
}
COLUMNS = {"game_id": TEXT, "play_id": define_integer(0, 999_999)} | {
    name: allow_null(column_type) for name, column_type in _NULLABLE_COLUMNS.items()
}


def read_play_by_play(path: Path | None) -> pd.DataFrame:
    """Return the plays that counted. A season without a file has none."""
    if path is None:
        no_values = pd.Series(dtype="str")
        return pd.DataFrame({name: COLUMNS[name].parse(no_values) for name in COLUMNS})

    rows = read_table(path, COLUMNS, key=["game_id", "play_id"])
    # A "no_play" that names a passer or rusher stood, with its penalty enforced afterwards.
    is_no_play = rows["play_type"] == "no_play"
    rows.loc[is_no_play & rows["passer_player_id"].notna(), "play_type"] = "pass"
    rows.loc[is_no_play & rows["rusher_player_id"].notna(), "play_type"] = "run"
    plays = rows[rows["play_type"].isin(OFFENSIVE_PLAY_TYPES + KICK_PLAY_TYPES)]
    for name in ["posteam", "qtr", "ydstogo", "score_differential"]:
        check_values(path, plays[name], plays[name].notna(), COLUMNS[name].description)
    # A game that stops before the fourth quarter was in progress when the file was made.
    return plays[plays.groupby("game_id")["qtr"].transform("max") >= 4]
