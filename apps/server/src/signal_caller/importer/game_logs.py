"""The participation rules: who has a game log, who was active, and who was the quarterback."""

import pandas as pd

from signal_caller.importer.frames import has_match
from signal_caller.importer.games import TEAM_GAME_KEY
from signal_caller.importer.scoring import add_derived_stats
from signal_caller.importer.season_sources import PLAYER_GAME_KEY, SeasonSources
from signal_caller.importer.sources.player_stats import BASE_STATS

PARTICIPATION_COLUMNS = ["offense_snaps", "pass_att", "rush_att", "targets", "fg_att", "xp_att"]


def select_covered_players(players: pd.DataFrame, rosters: pd.DataFrame) -> pd.DataFrame:
    """Return `name` and `position` by id, for those with a covered position in either source."""
    columns = ["name", "position"]
    roster_entries = rosters.dropna(subset=["player_id", "position"]).sort_values(["week", "team"])
    latest_entries = roster_entries.groupby("player_id")[columns].last()
    return latest_entries.combine_first(players[columns]).dropna()


def build_game_logs(
    sources: SeasonSources, team_games: pd.DataFrame, covered_players: pd.DataFrame
) -> pd.DataFrame:
    snap_counts = sources.snap_counts.rename(columns={"position": "game_position"})
    team_targets = sources.stats.groupby(TEAM_GAME_KEY)["targets"].sum().rename("team_targets")
    logs = (
        _list_memberships(sources, team_games)
        .merge(covered_players.reset_index(), on="player_id")
        .merge(sources.stats.drop(columns="team"), on=PLAYER_GAME_KEY, how="left")
        .merge(snap_counts.drop(columns="team"), on=PLAYER_GAME_KEY, how="left")
        .join(team_targets, on=TEAM_GAME_KEY)
    )
    # nflverse has no stats row for a player who recorded nothing.
    logs[BASE_STATS] = logs[BASE_STATS].fillna(0)

    is_active_kicker = (logs["position"] == "K") & (logs["st_snaps"] > 0)
    is_active = (logs[PARTICIPATION_COLUMNS] > 0).any(axis="columns") | is_active_kicker
    # The snaps of an active player without a snap count row stay unknown.
    snap_shares = (100 * logs["offense_pct"]).round(2).where(is_active, 0)
    active_snap_shares = snap_shares.where(is_active).groupby(logs["player_id"])
    return add_derived_stats(logs).assign(
        active=is_active,
        snaps=logs["offense_snaps"].where(is_active, 0),
        snap_share=snap_shares,
        usual_snap_share=active_snap_shares.transform("median"),
        target_share=100 * logs["targets"] / logs["team_targets"],
    )


def find_quarterbacks(game_logs: pd.DataFrame) -> pd.Series:
    """Return the quarterback with the most snaps, then the most passes, by game and team."""
    # The position in that game counts too: Taysom Hill, a tight end, has started at quarterback.
    is_quarterback = (game_logs[["position", "game_position"]] == "QB").any(axis="columns")
    quarterbacks = game_logs[is_quarterback & game_logs["active"]]
    # Each pass is a snap, also where the snap count is missing or too low.
    quarterbacks["snaps"] = quarterbacks[["snaps", "pass_att"]].max(axis="columns")
    ranked = quarterbacks.sort_values(["snaps", "pass_att", "player_id"], ascending=False)
    return ranked.groupby(TEAM_GAME_KEY)["player_id"].first().rename("quarterback_id")


def _list_memberships(sources: SeasonSources, team_games: pd.DataFrame) -> pd.DataFrame:
    """Return a row for each player and each of `team_games` whose team he belonged to."""
    weeks = team_games[[*TEAM_GAME_KEY, "week"]]
    columns = ["player_id", *TEAM_GAME_KEY]
    appearances = pd.concat([sources.stats[columns], sources.snap_counts[columns]]).merge(weeks)
    members = sources.rosters[sources.rosters["is_member"]][["player_id", "team", "week"]]
    # In the week of a move, the roster can list a player under the team that he did not play for.
    absences = members[~has_match(members, appearances, ["player_id", "week"])].merge(weeks)
    return pd.concat([appearances, absences.sort_values("team")]).drop_duplicates(PLAYER_GAME_KEY)
