"""`roster_weekly_YYYY`, from nflverse's `weekly_rosters` release: each team's players by week."""

from pathlib import Path

import pandas as pd

from signal_caller.importer.columns import SEASON, TEAM, TEXT, WEEK, allow_null
from signal_caller.importer.positions import normalize_positions
from signal_caller.importer.reader import check_values, read_table

COLUMNS = {
    "gsis_id": allow_null(TEXT),
    "season": SEASON,
    "week": WEEK,
    "team": TEAM,
    "status": allow_null(TEXT),
    "full_name": allow_null(TEXT),
    "position": allow_null(TEXT),
}

# Active, inactive, reserve, physically unable to perform, suspended, non-football reserve, exempt
# and not with team (a holdout). Released, retired and practice squad players are not members.
MEMBER_STATUSES = ["ACT", "INA", "RES", "PUP", "SUS", "RSN", "EXE", "NWT"]


def read_rosters(path: Path, season: int) -> pd.DataFrame:
    rosters = read_table(path, COLUMNS, key=["gsis_id", "week", "team"])
    check_values(path, rosters["season"].astype(int), rosters["season"] == season, str(season))
    rosters["position"] = normalize_positions(rosters["position"])
    rosters["is_member"] = rosters["status"].str.upper().isin(MEMBER_STATUSES)
    return rosters.rename(columns={"gsis_id": "player_id", "full_name": "name"})
