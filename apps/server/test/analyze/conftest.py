import pytest

from signal_caller.dataset.models import PlayerGameLog
from test.analyze.support import RECEIVER_ID
from test.support.dataset import create_game, create_game_log, create_player, publish_dataset


@pytest.fixture
def create_games(session):
    """Return a function that takes one list for each column, with a value for each game."""

    def create_player_games(**columns):
        create_player(session, RECEIVER_ID)
        games = []
        for week, values in enumerate(zip(*columns.values(), strict=True), start=1):
            row = dict(zip(columns, values, strict=True))
            stats = {name: row.pop(name) for name in columns if hasattr(PlayerGameLog, name)}
            games.append(create_game(session, week, **row))
            create_game_log(session, RECEIVER_ID, games[-1], **stats)
        publish_dataset(session)
        return games

    return create_player_games
