import pytest
from sqlalchemy import select

from dev.dataset import import_dev_dataset
from dev.sample_dataset.league import PLAYERS
from signal_caller.dataset.models import Game, Player
from test.importer.nflverse_files import GAME_ID, NflverseFiles
from test.support.dataset import create_player


def test_sample_does_not_replace_real_data(engine, session):
    create_player(session, "real-player")

    import_dev_dataset(engine)

    assert session.scalars(select(Player.id)).all() == ["real-player"]


def test_sample_does_not_replace_real_data_that_was_imported_over_it(engine, session):
    player_ids = {"real-player", PLAYERS[0].id}
    for player_id in player_ids:
        create_player(session, player_id)

    import_dev_dataset(engine)

    assert set(session.scalars(select(Player.id))) == player_ids


def test_one_real_season_replaces_every_season_of_the_sample(
    engine, session, monkeypatch, tmp_path
):
    import_dev_dataset(engine)
    files = NflverseFiles(tmp_path)
    files.add_game()
    monkeypatch.setenv("DATASET_DIRECTORY", str(files.write_files()))

    import_dev_dataset(engine)

    assert session.scalars(select(Game.id)).all() == [GAME_ID]


def test_directory_without_data_exits_and_names_the_setting(engine, monkeypatch, tmp_path):
    monkeypatch.setenv("DATASET_DIRECTORY", str(tmp_path))

    with pytest.raises(SystemExit, match="DATASET_DIRECTORY"):
        import_dev_dataset(engine)
