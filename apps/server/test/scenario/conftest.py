import pytest

from test.support.dataset import create_player, publish_dataset


@pytest.fixture
def players(session):
    create_player(session, "player", "Alex Rivers")
    create_player(session, "teammate", "Sam Harper Jr.")
    create_player(session, "kicker", "Kim Doyle", position="K")
    publish_dataset(session)
