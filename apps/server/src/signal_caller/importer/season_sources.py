"""Reads one season's files and checks them against the schedule."""

from dataclasses import dataclass
from pathlib import Path

import pandas as pd

from signal_caller.importer.files import SeasonFiles
from signal_caller.importer.frames import has_match
from signal_caller.importer.games import TEAM_GAME_KEY
from signal_caller.importer.reader import check_values
from signal_caller.importer.sources.play_by_play import read_play_by_play
from signal_caller.importer.sources.player_stats import read_player_stats
from signal_caller.importer.sources.rosters import read_rosters
from signal_caller.importer.sources.snap_counts import read_snap_counts

PLAYER_GAME_KEY = ["player_id", "game_id"]


@dataclass(frozen=True)
class SeasonSources:
    stats: pd.DataFrame
    snap_counts: pd.DataFrame
    rosters: pd.DataFrame
    plays: pd.DataFrame

    def list_player_ids(self) -> list[str]:
        """Return the NFL and Pro-Football-Reference ids that refer to the players file."""
        ids = [
            self.stats["player_id"],
            self.rosters["player_id"],
            self.snap_counts["pfr_player_id"],
        ]
        return sorted(pd.concat(ids).dropna().unique())


def read_season_sources(
    files: SeasonFiles, team_games: pd.DataFrame, players: pd.DataFrame
) -> SeasonSources:
    def check_scheduled(path: Path, rows: pd.DataFrame, team_column: str = "team") -> None:
        is_scheduled = rows["game_id"].isin(team_games["game_id"])
        expectation = f"a {files.season} game that the games file lists"
        check_values(path, rows["game_id"], is_scheduled, expectation)
        is_participant = has_match(rows.assign(team=rows[team_column]), team_games, TEAM_GAME_KEY)
        check_values(path, rows[team_column], is_participant, "one of the game's two teams")

    stats = read_player_stats(files.player_stats)
    check_scheduled(files.player_stats, stats)
    snap_counts = read_snap_counts(files.snap_counts, players)
    check_scheduled(files.snap_counts, snap_counts)
    plays = read_play_by_play(files.play_by_play)
    if files.play_by_play:
        check_scheduled(files.play_by_play, plays, "posteam")
    return SeasonSources(
        stats=stats,
        snap_counts=_repair_swapped_teams(snap_counts, stats, team_games),
        rosters=read_rosters(files.rosters, files.season),
        plays=plays,
    )


def _repair_swapped_teams(
    snap_counts: pd.DataFrame, stats: pd.DataFrame, team_games: pd.DataFrame
) -> pd.DataFrame:
    """Snap counts list every player under his opponent in the Super Bowls of 2018 and 2020."""
    pairs = snap_counts.merge(stats[[*PLAYER_GAME_KEY, "team"]].dropna(), on=PLAYER_GAME_KEY)
    mismatch_rates = (pairs["team_x"] != pairs["team_y"]).groupby(pairs["game_id"]).mean()
    rows = snap_counts.merge(team_games[[*TEAM_GAME_KEY, "opponent"]], on=TEAM_GAME_KEY)
    is_swapped = rows["game_id"].map(mismatch_rates) > 0.5
    return rows.assign(team=rows["team"].mask(is_swapped, rows["opponent"]))
