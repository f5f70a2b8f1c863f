"""Builds the rows of `games` and `team_games` from one season's schedule."""

import numpy as np
import pandas as pd

from signal_caller.importer.corrections import GAME_IDS_AFTER_CANCELLATION
from signal_caller.importer.weather import derive_weather

TEAM_GAME_KEY = ["game_id", "team"]
PRIME_TIME_HOUR = 19


def build_games(schedule: pd.DataFrame, plays: pd.DataFrame) -> pd.DataFrame:
    weather_by_game_id = plays.groupby("game_id")["weather"].first()
    weather = derive_weather(schedule, schedule["game_id"].map(weather_by_game_id))
    return schedule.join(weather).assign(
        id=schedule["game_id"],
        game_date=schedule["gameday"],
        day_of_week=schedule["weekday"],
        prime_time=schedule["kickoff_hour"].astype("Float64") >= PRIME_TIME_HOUR,
        division_game=schedule["div_game"].astype("boolean"),
        is_playoff=schedule["game_type"] != "REG",
        has_overtime=schedule["overtime"] == 1,
        has_plays=schedule["game_id"].isin(weather_by_game_id.index),
    )


def build_team_games(schedule: pd.DataFrame) -> pd.DataFrame:
    """Return two rows for each scheduled game. `outcome` is null until it has a final score."""
    sides = [_build_side(schedule, "home", "away"), _build_side(schedule, "away", "home")]
    team_games = pd.concat(sides).sort_values(["week", *TEAM_GAME_KEY], ignore_index=True)
    has_week_gap = team_games.groupby("team")["week"].diff() > 1
    follows_cancellation = team_games["game_id"].isin(GAME_IDS_AFTER_CANCELLATION)
    return team_games.assign(after_bye=has_week_gap & ~follows_cancellation)


def _build_side(schedule: pd.DataFrame, side: str, other_side: str) -> pd.DataFrame:
    margins = schedule[f"{side}_score"] - schedule[f"{other_side}_score"]
    return schedule[["game_id", "week"]].assign(
        team=schedule[f"{side}_team"],
        opponent=schedule[f"{other_side}_team"],
        location=np.where(schedule["location"] == "Neutral", "neutral", side),
        outcome=margins.clip(-1, 1).map({1: "win", -1: "loss", 0: "tie"}),
    )
