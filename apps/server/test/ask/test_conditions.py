import pytest

from signal_caller.dataset.catalog.field_types import CategoricalField
from signal_caller.dataset.catalog.fields import FIELDS
from test.ask.league import get_filters, parse_spec

CATALOG_LEVELS = [
    (level.phrase, field.id, level.value)
    for field in FIELDS.values()
    if isinstance(field, CategoricalField) and field.id != "team"
    for level in field.levels
    if level.is_split_value
]

SYNONYMS = [
    ("away from home", "location", "away"),
    ("home/road splits", "location", "home"),
    ("indoors vs. outdoors", "roof", "dome"),
    ("on grass or turf", "surface", "grass"),
    ("in the snow", "precip", True),
    ("under the lights", "primeTime", True),
    ("on Monday night", "dayOfWeek", "Monday"),
    ("on MNF or TNF", "dayOfWeek", ["Monday", "Thursday"]),
    ("coming off a bye", "afterBye", True),
    ("vs division rivals", "divisionGame", True),
    ("when the Eagles win", "outcome", "win"),
    ("when they're down", "gameState", "trailing"),
    ("in the second half", "quarter", [3, 4]),
    ("in the first half of games", "quarter", [1, 2]),
    ("in the first half of the season", "week", [None, 9]),
    ("on 3rd or 4th down", "down", [3, 4]),
    ("in cold vs warm weather", "tempF", [None, 40]),
    ("when the weather turns cold", "tempF", [None, 40]),
    ("when it's windy", "windMph", [15, None]),
    ("in losing games", "outcome", "loss"),
    ("as the away team", "location", "away"),
    ("by surface", "surface", "turf"),
    ("in short yardage", "yardsToGo", [None, 3]),
]

THRESHOLDS = [
    ("under 40 degrees", "tempF", [None, 39]),
    ("at 40°F or below", "tempF", [None, 40]),
    ("in cold games under 35 degrees", "tempF", [None, 34]),
    ("below -5 degrees", "tempF", [None, -6]),
    ("between 40 and 60 degrees", "tempF", [40, 60]),
    ("with wind over 10 mph", "windMph", [11, None]),
    ("in 20+ mph winds", "windMph", [20, None]),
    ("after week 10", "week", [11, None]),
    ("from week 10 on", "week", [10, None]),
    ("in weeks 1-8", "week", [1, 8]),
    ("trailing by more than 7", "scoreMargin", [None, -8]),
    ("trailing by less than 7", "scoreMargin", [-6, -1]),
    ("up by double digits", "scoreMargin", [10, None]),
    ("with 2 or fewer yards to go", "yardsToGo", [None, 2]),
    ("with at least 20 carries", "rushAtt", [20, None]),
    ("when he gets more than 20 carries", "rushAtt", [21, None]),
    ("when he rushes for 100 yards", "rushYds", [100, None]),
    ("when it's warmer than freezing", "tempF", [33, None]),
    ("with 20+ carries vs under 20 carries", "rushAtt", [20, None]),
    ("when he logs 20+ carries", "rushAtt", [20, None]),
    ("when snap share is over 60%", "snapShare", [60.01, None]),
]

NEGATIONS = [
    ("when not at home", "location", "away"),
    ("when he doesn't play in a dome", "roof", "outdoor"),
    ("in non-division games", "divisionGame", False),
    ("outside of prime time", "primeTime", False),
    ("when it isn't raining", "precip", False),
    ("in all games but division games", "divisionGame", False),
    ("with no wind", "windMph", [None, 14]),
    ("doesn't play well outdoors", "roof", "outdoor"),
    ("can't play in the cold", "tempF", [None, 40]),
]

TEAMS = [
    ("vs Dallas", "opponent", "DAL"),
    ("puts up against Dallas", "opponent", "DAL"),
    ("vs NO", "opponent", "NO"),
    ("vs the Giants", "opponent", "NYG"),
    ("when he plays the Niners", "opponent", "SF"),
    ("in Cowboys games", "opponent", "DAL"),
    ("against the Cowboys and Commanders", "opponent", ["DAL", "WAS"]),
    ("against the AFC East", "opponent", ["BUF", "MIA", "NE", "NYJ"]),
    ("with the Giants", "team", "NYG"),
    ("as an Eagle vs as a Giant", "team", "PHI"),
]


@pytest.mark.parametrize(
    ("condition", "field_id", "value"), CATALOG_LEVELS + SYNONYMS + THRESHOLDS + NEGATIONS + TEAMS
)
def test_single_condition_is_the_split(condition, field_id, value):
    spec = parse_spec(f"Barkley {condition}")

    assert (spec.split_field, spec.split_value, get_filters(spec)) == (field_id, value, {})


@pytest.mark.parametrize(
    ("conditions", "split_field_id", "expected_filters"),
    [
        ("on the road in the cold", "location", {"tempF": [None, 40]}),
        ("at home vs Dallas", "location", {"opponent": ["DAL"]}),
        ("on turf, home vs away", "location", {"surface": ["turf"]}),
        ("outdoors in the cold", "tempF", {"roof": ["outdoor"]}),
        ("on Sunday night", "primeTime", {"dayOfWeek": ["Sunday"]}),
        ("Thursday vs Sunday", "dayOfWeek", {"dayOfWeek": ["Thursday", "Sunday"]}),
        ("on 3rd and long", "down", {"yardsToGo": [7, None]}),
        ("when hosting Dallas", "location", {"opponent": ["DAL"]}),
        ("in home games when trailing", "location", {"gameState": ["trailing"]}),
        ("at Lambeau", "opponent", {"location": ["away"]}),
        ("with the Giants at home since 2022", "location", {"team": ["NYG"]}),
        ("at home without AJ Brown", None, {"location": ["home"]}),
        ("without AJ Brown when not playing indoors", None, {"roof": ["outdoor"]}),
    ],
)
def test_further_condition_becomes_a_filter(conditions, split_field_id, expected_filters):
    spec = parse_spec(f"Barkley {conditions}")

    assert (spec.split_field, get_filters(spec)) == (split_field_id, expected_filters)


def test_city_of_his_only_team_means_at_home():
    spec = parse_spec("Josh Allen in Buffalo")

    assert (spec.split_field, spec.split_value) == ("location", "home")


def test_own_team_before_a_noun_is_not_a_venue():
    spec = parse_spec("Josh Allen in Buffalo wins")

    assert (spec.split_field, get_filters(spec)) == ("outcome", {})


@pytest.mark.parametrize(("word", "field_id"), [("cold", "tempF"), ("windy", "windMph")])
def test_vague_weather_matches_the_builders_default_split(word, field_id):
    assert parse_spec(f"Goff when it's {word}").split_value == list(FIELDS[field_id].default_split)
