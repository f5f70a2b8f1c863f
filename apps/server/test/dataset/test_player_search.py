import pytest

from signal_caller.dataset.player_search import search_players
from test.support.snapshots import build_player, build_snapshot

NAMES = [
    "Ja'Marr Chase",
    "Amon-Ra St. Brown",
    "Patrick Mahomes",
    "Chase Brown",
    "D.J. Moore",
    "Marvin Harrison Jr.",
    "Eddy Piñeiro",
    "Case Keenum",
]
SNAPSHOT = build_snapshot([build_player(name) for name in NAMES])


def search_names(search_text):
    return [player.name for player in search_players(SNAPSHOT, search_text)]


@pytest.mark.parametrize(
    ("search_text", "expected_name"),
    [
        ("JAMARR", "Ja'Marr Chase"),
        ("Ja’Marr", "Ja'Marr Chase"),
        ("amon ra", "Amon-Ra St. Brown"),
        ("amonra", "Amon-Ra St. Brown"),
        ("st brown", "Amon-Ra St. Brown"),
        ("dj moore", "D.J. Moore"),
        ("d j moore", "D.J. Moore"),
        ("pineiro", "Eddy Piñeiro"),
        ("Mahomes, Patrick", "Patrick Mahomes"),
        ("maho", "Patrick Mahomes"),
        ("pat mah", "Patrick Mahomes"),
        ("marvin harrison jr.", "Marvin Harrison Jr."),
        ("harrison jr", "Marvin Harrison Jr."),
        ("mhj", "Marvin Harrison Jr."),
    ],
)
def test_search_finds_a_name_as_people_type_it(search_text, expected_name):
    assert search_names(search_text) == [expected_name]


@pytest.mark.parametrize(
    "search_text", ["nahomes", "maohmes", "mahmoes", "mahones", "mahmes", "patrick mahommes"]
)
def test_search_accepts_one_typo(search_text):
    assert search_names(search_text) == ["Patrick Mahomes"]


def test_search_rejects_two_typos():
    assert search_names("nahones") == []


def test_exact_matches_are_ranked_by_relevance_and_exclude_typo_matches():
    assert search_names("chase") == ["Ja'Marr Chase", "Chase Brown"]


@pytest.mark.parametrize("search_text", ["%%", "__", "ch%", "ch_se", "..", "  ", "\x00\x00"])
def test_wildcards_and_control_characters_match_nothing(search_text):
    assert search_names(search_text) == []


def test_search_returns_at_most_25_players():
    players = [build_player(f"Alex Smith{'a' * index}") for index in range(30)]

    assert search_players(build_snapshot(players), "smith") == players[:25]
