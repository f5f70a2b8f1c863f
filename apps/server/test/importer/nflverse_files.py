"""Builds small directories of nflverse files. By default, Buffalo hosts Miami in week 1 of 2025."""

from collections import defaultdict
from datetime import date, timedelta

import pandas as pd

from signal_caller.importer.sources import play_by_play, player_stats

GAME_ID = "2025_01_MIA_BUF"


class NflverseFiles:
    def __init__(self, directory):
        self.directory = directory
        # Rows by file stem.
        self.tables = defaultdict(list)

    def add_player(self, player_id, position="WR", **columns):
        row = {"gsis_id": player_id, "pfr_id": f"pfr-{player_id}", "position": position}
        self.tables["players"].append(row | {"display_name": f"Player {player_id}"} | columns)

    def add_scheduled_game(self, game_id=GAME_ID, **columns):
        season, week, away_team, home_team = game_id.split("_")
        sunday = date.fromisocalendar(int(season), 35, 7) + timedelta(weeks=int(week))
        defaults = {
            "game_id": game_id,
            "season": int(season),
            "week": int(week),
            "game_type": "REG",
            "gameday": sunday.isoformat(),
            "weekday": "Sunday",
            "gametime": "13:00",
            "away_team": away_team,
            "home_team": home_team,
            "location": "Home",
            "div_game": 0,
            "stadium_id": f"{home_team}00",
            "roof": "outdoors",
            "surface": "grass",
        } | dict.fromkeys(["away_score", "home_score", "overtime", "temp", "wind"])
        self.tables["games"].append(defaults | columns)

    def add_game(self, game_id=GAME_ID, **columns):
        """Add a played game, with a tight end on each team to give it stats and snap counts."""
        self.add_scheduled_game(game_id, **{"away_score": 17, "home_score": 20} | columns)
        for team in game_id.split("_")[2:]:
            player_id = f"{team}-te"
            self.add_player(player_id, "TE")
            self.add_roster_entry(player_id, game_id, team, position="TE")
            self.add_snaps(player_id, game_id, team, offense_snaps=30, offense_pct=0.5)
            self.add_stats(player_id, game_id, team, targets=3)

    def add_roster_entry(self, player_id, game_id=GAME_ID, team="BUF", **columns):
        season, week = map(int, game_id.split("_")[:2])
        row = {"gsis_id": player_id, "season": season, "week": week, "team": team}
        defaults = {"status": "ACT", "position": "WR", "full_name": f"Rostered {player_id}"}
        self.tables[f"roster_weekly_{season}"].append(row | defaults | columns)

    def add_snaps(self, player_id, game_id=GAME_ID, team="BUF", **columns):
        row = {"pfr_player_id": f"pfr-{player_id}", "game_id": game_id, "team": team}
        defaults = {"position": None, "offense_snaps": 0, "offense_pct": 0, "st_snaps": 0}
        self.tables[f"snap_counts_{game_id[:4]}"].append(row | defaults | columns)

    def add_stats(self, player_id, game_id=GAME_ID, team="BUF", **columns):
        row = {"player_id": player_id, "game_id": game_id, "team": team}
        defaults = dict.fromkeys(player_stats.COLUMNS, 0)
        self.tables[f"stats_player_week_{game_id[:4]}"].append(defaults | row | columns)

    def add_play(self, play_type, game_id=GAME_ID, **columns):
        plays = self.tables[f"play_by_play_{game_id[:4]}"]
        row = {"game_id": game_id, "play_id": len(plays) + 1, "play_type": play_type}
        defaults = {"posteam": "BUF", "qtr": 4, "down": 1, "ydstogo": 10, "score_differential": 0}
        plays.append(dict.fromkeys(play_by_play.COLUMNS) | row | defaults | columns)

    def remove_game_rows(self, stem, game_id):
        self.tables[stem] = [row for row in self.tables[stem] if row["game_id"] != game_id]

    def get_path(self, stem):
        return self.directory / f"{stem}.csv"

    def build_frame(self, stem):
        return pd.DataFrame(self.tables[stem], dtype=object)

    def write_files(self):
        for stem in self.tables:
            self.build_frame(stem).to_csv(self.get_path(stem), index=False)
        return self.directory
