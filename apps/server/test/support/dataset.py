"""Inserts a small dataset directly, for tests that need exact values. Each function commits."""

from datetime import UTC, date, datetime, timedelta
from uuid import uuid4

from sqlalchemy import delete

from signal_caller.dataset.models import (
    DatasetVersion,
    Game,
    Player,
    PlayerGameLog,
    PlayLog,
    TeamGame,
    TeamPlay,
)

TEAM = "ARI"
OPPONENT = "SEA"
SEASON = 2024


def insert_rows(session, *rows):
    session.add_all(rows)
    session.commit()
    return rows[0]


def publish_dataset(session, **overrides):
    """Replace the dataset version, which makes the API read the players again."""
    defaults = {
        "id": uuid4(),
        "imported_at": datetime.now(UTC),
        "first_season": SEASON,
        "last_season": SEASON,
        "last_week": 18,
        "is_last_week_complete": True,
        "last_play_season": SEASON,
        "last_play_week": 18,
    }
    session.execute(delete(DatasetVersion))
    return insert_rows(session, DatasetVersion(**(defaults | overrides)))


def create_player(session, player_id, name="Alex Rivers", **overrides):
    defaults = {
        "position": "WR",
        "team": TEAM,
        "first_season": SEASON,
        "last_season": SEASON,
        "relevance": 100,
    }
    return insert_rows(session, Player(id=player_id, name=name, **(defaults | overrides)))


def create_game(session, week, season=SEASON, **overrides):
    """`overrides` holds columns of `Game`, and of the `TeamGame` of `TEAM`."""
    game = Game(
        id=f"{season}_{week:02}",
        season=season,
        week=week,
        game_date=date(season, 9, 1) + timedelta(weeks=week),
        day_of_week="Sunday",
        home_team=TEAM,
        away_team=OPPONENT,
        roof="outdoor",
        surface="grass",
        is_playoff=False,
        has_overtime=False,
        has_plays=True,
    )
    shared = {"game_id": game.id, "after_bye": False}
    team_game = TeamGame(team=TEAM, opponent=OPPONENT, location="home", outcome="win", **shared)
    opponent_game = TeamGame(
        team=OPPONENT, opponent=TEAM, location="away", outcome="loss", **shared
    )
    for name, value in overrides.items():
        setattr(game if hasattr(Game, name) else team_game, name, value)
    return insert_rows(session, game, team_game, opponent_game)


def create_game_log(session, player_id, game, **columns):
    defaults = {"team": TEAM, "active": True, "snaps": 50, "snap_share": 80, "target_share": 20}
    log = PlayerGameLog(player_id=player_id, game_id=game.id, **(defaults | columns))
    return insert_rows(session, log)


def create_team_play(session, game, play_id, **columns):
    defaults = {"is_offensive": True, "quarter": 1, "down": 1, "yards_to_go": 10, "score_margin": 0}
    play = TeamPlay(game_id=game.id, team=TEAM, play_id=play_id, **(defaults | columns))
    return insert_rows(session, play)


def create_play_log(session, player_id, play, **stats):
    names = ["game_id", "team", "play_id", "quarter", "down", "yards_to_go", "score_margin"]
    play_columns = {name: getattr(play, name) for name in names}
    return insert_rows(session, PlayLog(player_id=player_id, **play_columns, **stats))
