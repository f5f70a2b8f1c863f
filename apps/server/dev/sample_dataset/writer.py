"""Writes the sample in the layout of nflverse's release files."""

from collections.abc import Iterator
from pathlib import Path
from random import Random

import pandas as pd

from dev.sample_dataset.league import PLAYERS, TEAMS
from dev.sample_dataset.offense import Row
from dev.sample_dataset.planted_effects import is_absent, list_roster
from dev.sample_dataset.schedule import (
    FIRST_SUNDAY_BY_SEASON,
    LAST_SEASON,
    LAST_WEEK,
    Game,
    generate_weather,
    list_games,
)
from dev.sample_dataset.simulation import GameSimulation, simulate_game
from signal_caller.importer.sources import play_by_play, player_stats

SNAP_SHARES = {"RB1": 0.66, "RB2": 0.34, "WR1": 0.88, "WR2": 0.78, "WR3": 0.55, "TE1": 0.76}


def write_sample_dataset(
    directory: Path, *, last_season: int = LAST_SEASON, last_week: int = LAST_WEEK
) -> None:
    """Write the files as nflverse would publish them after `last_week` of `last_season`."""
    directory.mkdir(parents=True, exist_ok=True)
    game_rows = []
    for season in range(min(FIRST_SUNDAY_BY_SEASON), last_season + 1):
        games = list_games(season)
        played_games = [game for game in games if (season, game.week) <= (last_season, last_week)]
        simulations = {game: simulate_game(game) for game in played_games}
        game_rows += [_build_game_row(game, simulations.get(game)) for game in games]
        _write_season(directory, season, list(simulations.values()))

    pd.DataFrame(game_rows).convert_dtypes().to_csv(directory / "games.csv", index=False)
    pd.DataFrame(
        [(player.id, player.name, player.position, player.pfr_id) for player in PLAYERS],
        columns=["gsis_id", "display_name", "position", "pfr_id"],
    ).to_csv(directory / "players.csv", index=False)


def _write_season(directory: Path, season: int, simulations: list[GameSimulation]) -> None:
    for table_name, generate_rows in {
        "stats_player_week": _generate_stats_rows,
        "snap_counts": _generate_snap_rows,
        "roster_weekly": _generate_roster_rows,
        "play_by_play": _generate_play_rows,
    }.items():
        rows = [row for simulation in simulations for row in generate_rows(simulation)]
        pd.DataFrame(rows).to_parquet(directory / f"{table_name}_{season}.parquet")


def _build_game_row(game: Game, simulation: GameSimulation | None) -> Row:
    row = {
        "game_id": game.id,
        "season": game.season,
        "game_type": game.game_type,
        "week": game.week,
        "gameday": game.game_date.isoformat(),
        "weekday": game.game_date.strftime("%A"),
        "gametime": game.slot[1],
        "away_team": game.away_team,
        "home_team": game.home_team,
        "location": "Neutral" if game.is_neutral else "Home",
        "div_game": int(TEAMS[game.away_team].division == TEAMS[game.home_team].division),
        "roof": game.roof,
        "surface": "grass" if game.is_neutral else TEAMS[game.home_team].surface,
        "stadium_id": "LON00" if game.is_neutral else f"{game.home_team}99",
    }
    if simulation is None:
        return row
    weather = generate_weather(game)
    return row | {
        "away_score": simulation.away.score,
        "home_score": simulation.home.score,
        "overtime": int(simulation.has_overtime),
        "temp": weather.temp_f if game.roof == "outdoors" else None,
        "wind": weather.wind_mph if game.roof == "outdoors" else None,
    }


def _generate_stats_rows(simulation: GameSimulation) -> Iterator[Row]:
    for offense in (simulation.away, simulation.home):
        for player, stats in offense.box_score.items():
            identity = {"player_id": player.id, "game_id": simulation.game.id, "team": offense.team}
            yield {name: int(stats[name]) for name in player_stats.COLUMNS} | identity


def _generate_snap_rows(simulation: GameSimulation) -> Iterator[Row]:
    random = Random(f"snaps {simulation.game.id}")
    for offense in (simulation.away, simulation.home):
        team_snap_count = sum(
            play["posteam"] == offense.team and play["play_type"] in ("pass", "run")
            for play in simulation.plays
        )
        roles = {player.role for player in offense.lineup}
        for player in offense.lineup:
            # Backups take over the snaps of an absent starter.
            role = player.role if f"{player.position}1" in roles else f"{player.position}1"
            if role in SNAP_SHARES:
                share = SNAP_SHARES[role] + random.uniform(-0.1, 0.1)
            else:
                share = 1 if player.position == "QB" else 0
            snap_count = round(share * team_snap_count)
            yield {
                "game_id": simulation.game.id,
                "pfr_player_id": player.pfr_id,
                "position": player.position,
                "team": offense.team,
                "offense_snaps": snap_count,
                "offense_pct": round(snap_count / team_snap_count, 2),
                "st_snaps": 9 if player.position == "K" else 0,
            }


def _generate_roster_rows(simulation: GameSimulation) -> Iterator[Row]:
    game = simulation.game
    for team in game.teams:
        for player in list_roster(team, game):
            yield {
                "season": game.season,
                "week": game.week,
                "team": team,
                "gsis_id": player.id,
                "full_name": player.name,
                "position": player.position,
                "status": "RES" if is_absent(player, game) else "ACT",
            }


def _generate_play_rows(simulation: GameSimulation) -> Iterator[Row]:
    weather = generate_weather(simulation.game)
    game_columns = dict.fromkeys(play_by_play.COLUMNS) | {
        "game_id": simulation.game.id,
        "weather": f"{weather.conditions} Temp: {weather.temp_f}° F, Humidity: 60%, "
        f"Wind: NW {weather.wind_mph} mph",
    }
    for play in simulation.plays:
        yield game_columns | play
