import pytest

from signal_caller.dataset.wording import format_week, get_surname


@pytest.mark.parametrize(
    ("name", "expected_surname"),
    [
        ("Marvin Harrison Jr.", "Harrison"),
        ("Kenneth Walker III", "Walker"),
        ("Amon-Ra St. Brown", "St. Brown"),
    ],
)
def test_surname_has_no_first_name_or_suffix(name, expected_surname):
    assert get_surname(name) == expected_surname


@pytest.mark.parametrize(
    ("season", "week", "expected_label"),
    [(2020, 18, "2020 Wild Card"), (2021, 18, "2021 Week 18"), (2021, 22, "2021 Super Bowl")],
)
def test_playoff_week_is_named_by_its_round(season, week, expected_label):
    assert format_week(season, week) == expected_label
