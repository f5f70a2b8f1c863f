import pandas as pd
import pytest

from signal_caller.dataset.models import Game, TeamGame
from signal_caller.importer.games import build_team_games
from signal_caller.importer.sources.schedule import read_schedule
from signal_caller.importer.venues import repair_venues
from signal_caller.importer.weather import parse_precipitation
from test.importer.nflverse_files import GAME_ID

WEATHER_TEXT = "Light Rain Temp: 53° F, Humidity: 81%, Wind: SW 14 mph"


def load_schedule(files):
    return repair_venues(read_schedule(files.write_files() / "games.csv"))


def load_game(files, game_id):
    return load_schedule(files).set_index("game_id").loc[game_id]


def load_team_games(files, team):
    team_games = build_team_games(load_schedule(files))
    return team_games[team_games["team"] == team]


def test_each_team_sees_the_game_from_its_own_side(run_import, session):
    run_import()

    home, away = (session.get(TeamGame, (GAME_ID, team)) for team in ("BUF", "MIA"))
    assert (home.opponent, home.location, home.outcome) == ("MIA", "home", "win")
    assert (away.opponent, away.location, away.outcome) == ("BUF", "away", "loss")


def test_neutral_tie_has_no_home_team_and_no_winner(files):
    files.add_game("2025_02_DAL_PHI", location="Neutral", home_score=20, away_score=20)

    team_game = load_team_games(files, "PHI").iloc[0]

    assert (team_game["location"], team_game["outcome"]) == ("neutral", "tie")


def test_game_after_a_week_without_one_follows_a_bye(files):
    files.add_game("2025_03_MIA_BUF")
    files.add_game("2025_04_MIA_BUF")

    assert load_team_games(files, "BUF")["after_bye"].tolist() == [False, True, False]


def test_cancelled_game_is_not_a_bye(files):
    files.add_game("2022_16_CIN_NE")
    files.add_game("2022_18_BAL_CIN")

    assert load_team_games(files, "CIN")["after_bye"].tolist() == [False, False]


def test_prime_time_starts_at_19_eastern_and_is_unknown_without_a_time(files, run_import, session):
    kickoffs = {"2025_02_MIA_BUF": "18:59", "2025_03_MIA_BUF": "7:00 PM", "2025_04_MIA_BUF": None}
    for game_id, kickoff in kickoffs.items():
        files.add_game(game_id, gametime=kickoff)

    run_import()

    assert [session.get(Game, game_id).prime_time for game_id in kickoffs] == [False, True, None]


@pytest.mark.parametrize(
    ("code", "franchise"), [("OAK", "LV"), ("SD", "LAC"), ("STL", "LA"), ("ARZ", "ARI")]
)
def test_old_team_code_becomes_the_franchise_code(files, code, franchise):
    files.add_game(f"2025_02_MIA_{code}")

    assert load_game(files, f"2025_02_MIA_{code}")["home_team"] == franchise


@pytest.mark.parametrize(
    ("game_id", "source_roof", "expected"),
    [
        ("2025_02_MIA_DAL", "dome", ("dome", "dome")),
        ("2025_02_MIA_DAL", "closed", ("dome", "retractable")),
        ("2025_02_MIA_DAL", "open", ("outdoor", "retractable")),
        ("2025_01_KC_LAC", "dome", ("outdoor", "outdoor")),
    ],
)
def test_source_roof_is_mapped_to_a_roof_and_a_venue_type(files, game_id, source_roof, expected):
    files.add_game(game_id, roof=source_roof)

    game = load_game(files, game_id)

    assert (game["roof"], game["venue_type"]) == expected


def test_missing_surface_is_the_stadiums_last_known_one(files):
    files.add_game("2023_01_MIA_DAL", surface="grass ")
    files.add_game("2024_01_MIA_DAL", surface="matrixturf")
    files.add_game("2024_02_MIA_DAL", surface="grass", location="Neutral")
    files.add_game("2025_02_MIA_DAL", surface=None)

    assert load_game(files, "2025_02_MIA_DAL")["surface"] == "turf"


@pytest.mark.parametrize("columns", [{"location": "Neutral"}, {"stadium_id": "NEW00"}])
def test_missing_surface_stays_unknown_at_a_neutral_site_or_new_stadium(files, columns):
    files.add_game("2025_02_MIA_BUF", surface=None, **columns)

    assert pd.isna(load_game(files, "2025_02_MIA_BUF")["surface"])


@pytest.mark.parametrize(
    ("game_id", "expected"),
    [("2020_01_MIA_CIN", "turf"), ("2021_01_MIA_CIN", "grass"), ("2026_01_MIA_CAR", "turf")],
)
def test_surface_corrections_apply_to_their_seasons_only(files, game_id, expected):
    files.add_game(game_id, surface="grass")

    assert load_game(files, game_id)["surface"] == expected


@pytest.mark.parametrize(
    ("columns", "weather_text", "expected"),
    [
        ({"temp": 50, "wind": 3}, WEATHER_TEXT, (50, 3, True)),
        ({}, WEATHER_TEXT, (53, 14, True)),
        ({}, "Clear Temp: -4° F, Humidity: 40%, Wind: Calm mph", (-4, 0, False)),
        ({}, "Temp: ° F, Wind:  mph", (None, None, None)),
        ({"temp": 43, "wind": 71}, None, (43, None, None)),
        ({"roof": "closed", "temp": 68}, WEATHER_TEXT, (None, None, False)),
    ],
    ids=["schedule first", "from text", "calm", "blank text", "implausible wind", "indoors"],
)
def test_outdoor_weather_comes_from_the_schedule_and_else_from_the_plays(
    files, run_import, session, columns, weather_text, expected
):
    files.tables["games"][0].update(columns)
    files.add_play("run", weather=weather_text)

    run_import()

    game = session.get(Game, GAME_ID)
    assert (game.temp_f, game.wind_mph, game.precip) == expected


@pytest.mark.parametrize(
    ("conditions", "expected"),
    [
        ("Cloudy with snow flurries", True),
        ("Raining, mild with gusty winds expected", True),
        ("Partly Cloudy", False),
        ("Temperatures to remain in 70s", False),
        ("30% Chance of Rain", None),
        ("Rain likely, temps in low 40's.", None),
        ("", None),
    ],
)
def test_precipitation_is_true_when_observed_and_unknown_when_forecast(conditions, expected):
    assert parse_precipitation(f"{conditions} Temp: 40° F, Humidity: 90%") is expected
