"""Builds the rows of `play_logs` and `team_plays`."""

import pandas as pd

from signal_caller.dataset.catalog.fields import OVERTIME_QUARTER
from signal_caller.importer.play_credits import credit_plays
from signal_caller.importer.scoring import add_derived_stats
from signal_caller.importer.season_sources import PLAYER_GAME_KEY
from signal_caller.importer.sources.play_by_play import OFFENSIVE_PLAY_TYPES

PLAY_KEY = ["game_id", "play_id"]
TEAM_PLAY_KEY = [*PLAY_KEY, "team"]


def build_play_logs(plays: pd.DataFrame, game_logs: pd.DataFrame) -> pd.DataFrame:
    """Return the plays of the players who have a game log, each under his team in that game."""
    teams = game_logs[[*PLAYER_GAME_KEY, "team"]]
    return add_derived_stats(credit_plays(plays).merge(teams, on=PLAYER_GAME_KEY))


def build_team_plays(plays: pd.DataFrame, play_logs: pd.DataFrame) -> pd.DataFrame:
    """Return every offensive play, and each other play that one of `play_logs` refers to."""
    situations = plays[[*PLAY_KEY, "posteam", "qtr", "down", "ydstogo", "score_differential"]]
    is_offensive = plays["play_type"].isin(OFFENSIVE_PLAY_TYPES) & plays["down"].notna()
    offensive_keys = situations[PLAY_KEY].assign(team=plays["posteam"])[is_offensive]
    keys = pd.concat([offensive_keys, play_logs[TEAM_PLAY_KEY]]).drop_duplicates()
    rows = keys.merge(situations.assign(is_offensive=is_offensive), on=PLAY_KEY)

    # The source describes a punt from the punting team's side, and a returner is on the other.
    has_possession = rows["team"] == rows["posteam"]
    downs = rows["down"].where(has_possession)
    margins = rows["score_differential"]
    return rows.assign(
        is_offensive=rows["is_offensive"] & has_possession,
        quarter=rows["qtr"].clip(upper=OVERTIME_QUARTER),
        down=downs,
        yards_to_go=rows["ydstogo"].where(downs.notna()),
        score_margin=margins.where(has_possession, -margins),
    )
