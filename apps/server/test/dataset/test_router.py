import pytest

from test.support.dataset import (
    OPPONENT,
    TEAM,
    create_game,
    create_game_log,
    create_player,
    publish_dataset,
)


@pytest.fixture
def games(session):
    """Eight games that "player" played."""
    create_player(session, "player")
    games = [create_game(session, week) for week in range(1, 9)]
    for game in games:
        create_game_log(session, "player", game)
    publish_dataset(session)
    return games


def create_teammate(session, player_id, games, missed_game_count, **columns):
    create_player(session, player_id)
    for index, game in enumerate(games):
        create_game_log(session, player_id, game, active=index >= missed_game_count, **columns)
    publish_dataset(session)


def test_teammate_counts_cover_only_shared_games(session, free_client, games):
    create_teammate(session, "teammate", games[:5], missed_game_count=2)

    [teammate] = free_client.get("/players/player/teammates").json()

    assert (teammate["gamesWith"], teammate["gamesWithout"]) == (3, 2)


def test_teammate_who_left_is_shown_on_the_shared_team(session, free_client, games):
    create_player(session, "traded", team="HOU")
    create_game_log(session, "traded", games[0])
    publish_dataset(session)

    assert free_client.get("/players/player/teammates").json()[0]["team"] == TEAM


def test_opponent_is_not_a_teammate(session, free_client, games):
    create_teammate(session, "opponent", games, missed_game_count=4, team=OPPONENT)

    assert free_client.get("/players/player/teammates").json() == []


def test_teammates_are_ordered_by_comparability_then_by_points(session, free_client, games):
    create_teammate(session, "always-active", games, missed_game_count=0, fp_ppr=30)
    create_teammate(session, "backup", games, missed_game_count=4, fp_ppr=2)
    create_teammate(session, "starter", games, missed_game_count=4, fp_ppr=15)

    teammates = free_client.get("/players/player/teammates").json()

    assert [teammate["id"] for teammate in teammates] == ["starter", "backup", "always-active"]


def test_teammates_follow_the_season_range(session, free_client, games):
    create_teammate(session, "teammate", games, missed_game_count=2)

    response = free_client.get("/players/player/teammates?firstSeason=2020&lastSeason=2023")

    assert response.json() == []


@pytest.mark.parametrize(
    ("path", "expected_status"),
    [
        ("/players/nobody/teammates", 404),
        ("/players/player/teammates?firstSeason=2024&lastSeason=2020", 422),
        ("/players/player/levels/tempF", 422),
        ("/players?q=a", 422),
    ],
)
def test_invalid_request_is_refused(free_client, games, path, expected_status):
    assert free_client.get(path).status_code == expected_status


def test_player_levels_name_his_quarterbacks(session, free_client, games):
    create_player(session, "quarterback", "Quinn Baker", position="QB")
    create_game_log(session, "player", create_game(session, 9, quarterback_id="quarterback"))
    publish_dataset(session)

    assert free_client.get("/players/player/levels/quarterback").json() == [
        {"value": "quarterback", "label": "Quinn Baker", "gameCount": 1}
    ]


def test_player_levels_omit_a_quarterback_who_is_newer_than_the_snapshot(
    session, free_client, games
):
    create_game_log(session, "player", create_game(session, 9, quarterback_id="rookie"))

    assert free_client.get("/players/player/levels/quarterback").json() == []


def test_default_seasons_are_the_players_last_three(session, free_client):
    create_player(session, "player", "Alex Rivers", first_season=2016, last_season=2022)
    publish_dataset(session)

    [player] = free_client.get("/players?q=rivers").json()

    assert player["defaultSeasons"] == [2020, 2022]


def test_catalog_follows_a_new_import_without_a_restart(session, free_client):
    publish_dataset(session, last_week=7)
    free_client.get("/catalog").raise_for_status()

    publish_dataset(session, last_week=8)

    assert free_client.get("/catalog").json()["freshness"]["week"] == 8


def test_season_field_spans_the_dataset(session, free_client):
    publish_dataset(session, first_season=2019)

    fields = {field["id"]: field for field in free_client.get("/catalog").json()["fields"]}

    assert fields["season"]["sliderRange"] == [2019, 2024]
