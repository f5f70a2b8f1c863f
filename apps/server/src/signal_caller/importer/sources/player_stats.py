"""`stats_player_week_YYYY`, from nflverse's `stats_player` release: box scores by game."""

from pathlib import Path

import pandas as pd

from signal_caller.importer.columns import COUNT, SIGNED_INTEGER, TEAM, TEXT, allow_null
from signal_caller.importer.errors import InputFileError
from signal_caller.importer.files import OLD_STATS_LAYOUT_CAUSE
from signal_caller.importer.reader import read_column_names, read_table

# Each base stat is the sum of its source columns.
SOURCE_COLUMNS_BY_STAT = {
    "pass_att": ["attempts"],
    "pass_cmp": ["completions"],
    "pass_yds": ["passing_yards"],
    "pass_td": ["passing_tds"],
    "pass_int": ["passing_interceptions"],
    "rush_att": ["carries"],
    "rush_yds": ["rushing_yards"],
    "rush_td": ["rushing_tds"],
    "targets": ["targets"],
    "rec": ["receptions"],
    "rec_yds": ["receiving_yards"],
    "rec_td": ["receiving_tds"],
    "air_yds": ["receiving_air_yards"],
    "return_td": ["special_teams_tds"],
    "fumbles_lost": ["sack_fumbles_lost", "rushing_fumbles_lost", "receiving_fumbles_lost"],
    "conversions": [
        "passing_2pt_conversions",
        "rushing_2pt_conversions",
        "receiving_2pt_conversions",
    ],
    "fg_att": ["fg_att"],
    "fg_made_to_39": ["fg_made_0_19", "fg_made_20_29", "fg_made_30_39"],
    "fg_made_40_to_49": ["fg_made_40_49"],
    "fg_made_from_50": ["fg_made_50_59", "fg_made_60_"],
    "xp_att": ["pat_att"],
    "xp_made": ["pat_made"],
}
BASE_STATS = list(SOURCE_COLUMNS_BY_STAT)

COLUMNS = {"player_id": allow_null(TEXT), "game_id": TEXT, "team": TEAM} | {
    name: SIGNED_INTEGER if name.endswith("_yards") else COUNT
    for names in SOURCE_COLUMNS_BY_STAT.values()
    for name in names
}

# A team's completions equal its receptions, apart from a stat correction in progress.
MAX_UNMATCHED_COMPLETION_COUNT = 5


def read_player_stats(path: Path) -> pd.DataFrame:
    """Return `player_id`, `game_id`, `team` and `BASE_STATS`."""
    if "recent_team" in read_column_names(path):
        raise InputFileError(path, OLD_STATS_LAYOUT_CAUSE)
    table = read_table(path, COLUMNS, key=["player_id", "game_id"])
    stats = table[["player_id", "game_id", "team"]].assign(
        **{stat: table[names].sum(axis="columns") for stat, names in SOURCE_COLUMNS_BY_STAT.items()}
    )
    _check_completeness(path, stats)
    return stats


def _check_completeness(path: Path, stats: pd.DataFrame) -> None:
    """Detect a file that was cut between two rows, which leaves a well-formed CSV."""
    totals = stats.groupby(["game_id", "team"], as_index=False)[["pass_cmp", "rec"]].sum()
    incomplete = totals[(totals["pass_cmp"] - totals["rec"]).abs() > MAX_UNMATCHED_COMPLETION_COUNT]
    if not incomplete.empty:
        game_id, team, completion_count, reception_count = incomplete.iloc[0]
        raise InputFileError(
            path,
            f"the file is truncated or inconsistent: {team} has {completion_count:.0f} completions "
            f"and {reception_count:.0f} receptions in {game_id}",
        )
