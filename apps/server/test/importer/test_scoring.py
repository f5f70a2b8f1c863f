import pytest

from signal_caller.importer.scoring import add_derived_stats
from signal_caller.importer.sources.player_stats import read_player_stats


def score_stats(files, **columns):
    files.add_stats("player", **columns)
    files.write_files()
    return add_derived_stats(read_player_stats(files.get_path("stats_player_week_2025"))).iloc[-1]


@pytest.mark.parametrize(
    ("columns", "expected_points"),
    [
        ({"passing_yards": 251, "passing_tds": 2, "passing_interceptions": 1}, 16.04),
        ({"rushing_yards": -3, "rushing_tds": 1}, 5.7),
        ({"sack_fumbles_lost": 1, "rushing_fumbles_lost": 1, "receiving_fumbles_lost": 1}, -6),
        ({"passing_2pt_conversions": 1, "rushing_2pt_conversions": 1}, 4),
        ({"receiving_2pt_conversions": 1, "special_teams_tds": 1}, 8),
        ({"fg_made_0_19": 1, "fg_made_20_29": 1, "fg_made_30_39": 1, "pat_made": 2}, 11),
        ({"fg_made_40_49": 1, "fg_made_50_59": 1, "fg_made_60_": 1, "fg_att": 5}, 14),
    ],
)
def test_each_stat_scores_its_standard_points(files, columns, expected_points):
    assert score_stats(files, **columns)["fp_standard"] == expected_points


def test_formats_differ_only_in_the_value_of_a_reception(files):
    stats = score_stats(files, receptions=5, receiving_yards=83, receiving_tds=1)

    assert stats[["fp_standard", "fp_half_ppr", "fp_ppr"]].tolist() == [14.3, 16.8, 19.3]


def test_totals_add_rushing_and_receiving(files):
    stats = score_stats(files, carries=12, rushing_yards=50, receptions=3, receiving_yards=21)

    assert (stats["touches"], stats["scrimmage_yds"]) == (15, 71)


def test_total_touchdowns_count_returns_but_not_passes(files):
    stats = score_stats(files, rushing_tds=1, receiving_tds=2, special_teams_tds=1, passing_tds=5)

    assert stats["total_td"] == 4
