"""Credits the base stats of each play to the players who took part in it."""

import pandas as pd

from signal_caller.importer.sources.play_by_play import KICK_PLAY_TYPES
from signal_caller.importer.sources.player_stats import BASE_STATS

BALL_CARRIER_COLUMNS = ["passer_player_id", "rusher_player_id", "receiver_player_id"]


def credit_plays(plays: pd.DataFrame) -> pd.DataFrame:
    """Return `BASE_STATS` for each player and play on which he recorded any of them."""
    # A two-point attempt counts as a conversion, never as a pass, carry or target.
    regular_plays = plays[plays["two_point_conv_result"].isna()]
    credits = [
        *_credit_passes(regular_plays),
        *_credit_runs(regular_plays),
        *_credit_lost_fumbles(regular_plays),
        *_credit_conversions(plays),
        _credit_touchdowns(regular_plays),
        _credit_kicks(regular_plays),
    ]
    totals = pd.concat(credits).groupby(["player_id", "game_id", "play_id"])[BASE_STATS].sum()
    return totals[totals.any(axis="columns")].reset_index()


def _credit_player(plays: pd.DataFrame, player_column: str, **stats: pd.Series) -> pd.DataFrame:
    credits = plays[["game_id", "play_id"]].assign(player_id=plays[player_column], **stats)
    return credits.dropna(subset="player_id").astype(dict.fromkeys(stats, float))


def _credit_passes(plays: pd.DataFrame) -> list[pd.DataFrame]:
    # The source's `pass_attempt` includes sacks.
    is_attempt = (plays["pass_attempt"] == 1) & (plays["sack"] != 1)
    passers = _credit_player(
        plays,
        "passer_player_id",
        pass_att=is_attempt,
        pass_cmp=plays["complete_pass"],
        pass_yds=plays["passing_yards"],
        pass_td=plays["pass_touchdown"],
        pass_int=plays["interception"],
    )
    receivers = _credit_player(
        plays,
        "receiver_player_id",
        targets=is_attempt,
        rec=plays["complete_pass"],
        rec_yds=plays["receiving_yards"],
        air_yds=plays["air_yards"],
    )
    lateral_receivers = _credit_player(
        plays, "lateral_receiver_player_id", rec_yds=plays["lateral_receiving_yards"]
    )
    return [passers, receivers, lateral_receivers]


def _credit_runs(plays: pd.DataFrame) -> list[pd.DataFrame]:
    is_carry = plays["rusher_player_id"].notna()
    return [
        _credit_player(
            plays, "rusher_player_id", rush_att=is_carry, rush_yds=plays["rushing_yards"]
        ),
        _credit_player(plays, "lateral_rusher_player_id", rush_yds=plays["lateral_rushing_yards"]),
    ]


def _credit_touchdowns(plays: pd.DataFrame) -> pd.DataFrame:
    # Returning a kick or a blocked kick counts; recovering the returner's fumble does not.
    is_return = plays["play_type"].isin(KICK_PLAY_TYPES) & plays["fumbled_1_player_id"].isna()
    # After a lateral, the scorer is not the play's receiver or rusher.
    return _credit_player(
        plays,
        "td_player_id",
        rush_td=plays["rush_touchdown"],
        rec_td=plays["pass_touchdown"],
        return_td=is_return,
    )


def _credit_conversions(plays: pd.DataFrame) -> list[pd.DataFrame]:
    attempts = plays.dropna(subset="two_point_conv_result")
    is_success = attempts["two_point_conv_result"] == "success"
    return [_credit_player(attempts, name, conversions=is_success) for name in BALL_CARRIER_COLUMNS]


def _credit_lost_fumbles(plays: pd.DataFrame) -> list[pd.DataFrame]:
    """Only sack, rushing and receiving fumbles count. A play can have two fumbles."""
    fumbles = plays[plays["fumble_lost"] == 1]
    # The source names a player once if he recovers his own fumble and then fumbles again.
    repeat_ids = fumbles["fumbled_1_player_id"].where(fumbles["fumble_recovery_2_team"].notna())
    fumbles["fumbled_2_player_id"] = fumbles["fumbled_2_player_id"].fillna(repeat_ids)
    credits = []
    for number in (1, 2):
        player_column = f"fumbled_{number}_player_id"
        is_carrier = fumbles[BALL_CARRIER_COLUMNS].eq(fumbles[player_column], axis="index")
        # A fumble through the end zone is lost, and has no recovering team.
        is_lost = fumbles[f"fumble_recovery_{number}_team"] != fumbles["posteam"]
        is_counted = is_lost & is_carrier.any(axis="columns")
        credits.append(_credit_player(fumbles, player_column, fumbles_lost=is_counted))
    return credits


def _credit_kicks(plays: pd.DataFrame) -> pd.DataFrame:
    made_distances = plays["kick_distance"].where(plays["field_goal_result"] == "made")
    return _credit_player(
        plays,
        "kicker_player_id",
        fg_att=plays["field_goal_result"].notna(),
        fg_made_to_39=made_distances <= 39,
        fg_made_40_to_49=made_distances.between(40, 49),
        fg_made_from_50=made_distances >= 50,
        xp_att=plays["extra_point_result"].notna(),
        xp_made=plays["extra_point_result"] == "good",
    )
