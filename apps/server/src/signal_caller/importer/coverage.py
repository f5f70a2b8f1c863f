"""Finds the games and rows of a season that cannot be imported."""

import pandas as pd

from signal_caller.importer.frames import has_match
from signal_caller.importer.games import TEAM_GAME_KEY
from signal_caller.importer.report import format_game_ids
from signal_caller.importer.season_sources import SeasonSources


def find_available_inputs(team_games: pd.DataFrame, sources: SeasonSources) -> pd.DataFrame:
    """Return, by game id, whether both teams have each input that a game needs."""
    inputs = {
        "a final score": team_games["outcome"].notna(),
        "stats": has_match(team_games, sources.stats, TEAM_GAME_KEY),
        "snap counts": has_match(team_games, sources.snap_counts, TEAM_GAME_KEY),
    }
    return pd.DataFrame(inputs).groupby(team_games["game_id"]).all()


def describe_waiting_games(
    available_inputs: pd.DataFrame, team_games: pd.DataFrame, sources: SeasonSources
) -> list[str]:
    """Describe the played games that lack an input. `team_games` holds the imported games."""
    played_games = available_inputs[available_inputs.any(axis="columns")]
    game_ids_by_status = {
        f"Left out, waiting for {name}": set(played_games.index[~is_available])
        for name, is_available in played_games.items()
    }
    for status, is_available in {
        "Imported without play-by-play": has_match(team_games, sources.plays, ["game_id"]),
        "Imported without a weekly roster, so absent players are unknown": has_match(
            team_games, sources.rosters, ["team", "week"]
        ),
    }.items():
        game_ids_by_status[status] = set(team_games["game_id"][~is_available])
    return [
        f"{status}: {format_game_ids(game_ids)}"
        for status, game_ids in game_ids_by_status.items()
        if game_ids
    ]


def count_skipped_rows(sources: SeasonSources, covered_players: pd.DataFrame) -> dict[str, int]:
    """Return the number of skipped source rows by cause."""
    player_ids = sources.stats["player_id"]
    is_covered = has_match(sources.stats, covered_players.reset_index(), ["player_id"])
    is_unmapped = sources.snap_counts["player_id"].isna()
    is_skipped_by_cause = {
        "Stats rows without a player_id": player_ids.isna(),
        "Stats rows of positions other than QB, RB, WR, TE and K": player_ids.notna() & ~is_covered,
        "Snap count rows whose id is not in the players file": is_unmapped,
        "Roster rows without a gsis_id": sources.rosters["player_id"].isna(),
    }
    return {cause: int(rows.sum()) for cause, rows in is_skipped_by_cause.items() if rows.any()}
