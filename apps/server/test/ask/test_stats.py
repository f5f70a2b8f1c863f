import pytest

from signal_caller.dataset.catalog.stats import STATS
from test.ask.league import parse_spec

NAMES_BY_POSITION = {"QB": "Goff", "RB": "Barkley", "K": "Aubrey"}


@pytest.mark.parametrize("stat", STATS.values(), ids=STATS)
def test_every_catalog_stat_is_understood_by_its_label(stat):
    name = NAMES_BY_POSITION[stat.positions[0]]

    assert parse_spec(f"{name} {stat.label} at home").stat == stat.id


@pytest.mark.parametrize(
    ("opening", "expected_stat_id"),
    [
        ("Does Goff score more", "fpPpr"),
        ("Chase 0.5 ppr", "fpHalfPpr"),
        ("Chase fantasy points in 1/2 PPR", "fpHalfPpr"),
        ("Chase non-ppr points", "fpStandard"),
        ("In my half ppr league, how is Chase", "fpHalfPpr"),
        ("In my half ppr league, does Chase get more targets", "targets"),
        ("Does Goff throw more", "passAtt"),
        ("Does Goff throw more picks", "passInt"),
        ("Does Hurts run for more yards", "rushYds"),
        ("How many yards does Hurts rush for", "rushYds"),
        ("How many passes does Chase catch", "rec"),
        ("Barkley rec yds", "recYds"),
        ("Barkley recieving yards", "recYds"),
        ("Barkley rushing + receiving yards", "scrimmageYds"),
        ("Barkley snap %", "snapShare"),
        ("Aubrey FG attempts", "fgAtt"),
    ],
)
def test_synonym_names_the_stat(opening, expected_stat_id):
    assert parse_spec(f"{opening} at home").stat == expected_stat_id


@pytest.mark.parametrize(
    ("opening", "expected_stat_id"),
    [
        ("Goff yards", "passYds"),
        ("Barkley yards", "rushYds"),
        ("Chase yards", "recYds"),
        ("Goff touchdowns", "passTd"),
        ("Chase touchdowns", "totalTd"),
    ],
)
def test_plain_stat_follows_the_position(opening, expected_stat_id):
    assert parse_spec(f"{opening} at home").stat == expected_stat_id
