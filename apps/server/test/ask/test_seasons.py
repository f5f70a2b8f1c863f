import pytest

from test.ask.league import parse_spec


@pytest.mark.parametrize(
    ("phrase", "expected_seasons"),
    [
        ("in 2019", (2019, 2019)),
        ("in '21", (2021, 2021)),
        ("2021-2023", (2021, 2023)),
        ("2021–23", (2021, 2023)),
        ("in the 2021-22 season", (2021, 2021)),
        ("in 2023 and 2024", (2023, 2024)),
        ("since 2022", (2022, 2026)),
        ("after 2022", (2023, 2026)),
        ("before 2022", (2018, 2021)),
        ("this season", (2026, 2026)),
        ("last year", (2025, 2025)),
        ("over the last two seasons", (2025, 2026)),
        ("in his career", (2018, 2026)),
        ("in his rookie year", (2018, 2018)),
    ],
)
def test_season_phrase_sets_the_range(phrase, expected_seasons):
    assert parse_spec(f"Barkley at home {phrase}").seasons == expected_seasons


@pytest.mark.parametrize(
    ("question", "expected_seasons"),
    [
        ("Chase at home", (2024, 2026)),
        ("Higgins at home", (2023, 2025)),
        ("Chase without Higgins", (2021, 2025)),
        ("Chase with Browning at QB", (2023, 2024)),
        ("Barkley with the Eagles", (2018, 2026)),
        ("Barkley at home with the Giants", (2018, 2023)),
    ],
)
def test_default_seasons_follow_the_kind_of_question(question, expected_seasons):
    assert parse_spec(question).seasons == expected_seasons


def test_one_season_against_another_is_a_season_split():
    spec = parse_spec("Barkley this year vs last year")

    assert (spec.split_field, spec.split_value, spec.seasons) == (
        "season",
        [2026, 2026],
        (2025, 2026),
    )


@pytest.mark.parametrize(
    ("phrase", "expected"),
    [
        ("", False),
        ("excluding playoffs", False),
        ("regular season only", False),
        ("including playoffs", True),
    ],
)
def test_playoffs_are_included_only_on_request(phrase, expected):
    assert parse_spec(f"Barkley at home {phrase}").include_playoffs is expected


@pytest.mark.parametrize(("seasons", "first_playoff_week"), [("since 2021", 19), ("2016-2020", 18)])
def test_playoff_split_starts_at_the_first_playoff_week_of_its_seasons(seasons, first_playoff_week):
    spec = parse_spec(f"Goff in the playoffs {seasons}")

    assert (spec.split_field, spec.split_value) == ("week", [first_playoff_week, None])
    assert spec.include_playoffs
