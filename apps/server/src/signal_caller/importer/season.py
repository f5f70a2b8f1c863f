"""Turns one season's files into table rows, without touching the database."""

from dataclasses import dataclass

import pandas as pd

from signal_caller.database import Base
from signal_caller.dataset.models import (
    Game,
    PlayerGameLog,
    PlayLog,
    SeasonPlayer,
    TeamGame,
    TeamPlay,
)
from signal_caller.importer import coverage
from signal_caller.importer.files import SeasonFiles
from signal_caller.importer.game_logs import (
    build_game_logs,
    find_quarterbacks,
    select_covered_players,
)
from signal_caller.importer.games import TEAM_GAME_KEY, build_games, build_team_games
from signal_caller.importer.plays import TEAM_PLAY_KEY, build_play_logs, build_team_plays
from signal_caller.importer.season_sources import read_season_sources


@dataclass(frozen=True)
class SeasonInput:
    files: SeasonFiles
    # Taken before the files are read, so that the next import notices one replaced in between.
    files_digest: bytes
    # This season's games, played or not.
    schedule: pd.DataFrame
    # The whole players file.
    players: pd.DataFrame


@dataclass(frozen=True)
class SeasonRows:
    # Each frame has its table's columns, and may have others.
    tables: dict[type[Base], pd.DataFrame]
    source_player_ids: list[str]
    is_last_week_complete: bool
    waiting_games: list[str]
    skipped_row_counts_by_cause: dict[str, int]


def build_season_rows(season_input: SeasonInput) -> SeasonRows:
    schedule = season_input.schedule
    scheduled_team_games = build_team_games(schedule)
    sources = read_season_sources(season_input.files, scheduled_team_games, season_input.players)
    available_inputs = coverage.find_available_inputs(scheduled_team_games, sources)
    complete_game_ids = available_inputs.index[available_inputs.all(axis="columns")]

    def select_complete_games(rows: pd.DataFrame) -> pd.DataFrame:
        return rows[rows["game_id"].isin(complete_game_ids)]

    plays = select_complete_games(sources.plays)
    games = build_games(select_complete_games(schedule), plays)
    team_games = select_complete_games(scheduled_team_games)
    covered_players = select_covered_players(season_input.players, sources.rosters)
    game_logs = build_game_logs(sources, team_games, covered_players)
    play_logs = build_play_logs(plays, game_logs)
    team_plays = build_team_plays(plays, play_logs)
    season_players = game_logs.drop_duplicates("player_id").assign(season=season_input.files.season)
    last_week_game_ids = schedule["game_id"][schedule["week"] == games["week"].max()]
    return SeasonRows(
        tables={
            Game: games,
            TeamGame: team_games.join(find_quarterbacks(game_logs), on=TEAM_GAME_KEY),
            SeasonPlayer: season_players,
            PlayerGameLog: game_logs,
            TeamPlay: team_plays,
            PlayLog: play_logs.merge(team_plays, on=TEAM_PLAY_KEY),
        },
        source_player_ids=sources.list_player_ids(),
        is_last_week_complete=bool(last_week_game_ids.isin(complete_game_ids).all()),
        waiting_games=coverage.describe_waiting_games(available_inputs, team_games, sources),
        skipped_row_counts_by_cause=coverage.count_skipped_rows(sources, covered_players),
    )
