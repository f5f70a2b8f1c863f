"""Fantasy points and the other derived stats, for games and plays alike."""

import pandas as pd

STANDARD_POINTS_BY_STAT = {
    "pass_yds": 1 / 25,
    "pass_td": 4,
    "pass_int": -2,
    "rush_yds": 1 / 10,
    "rush_td": 6,
    "rec_yds": 1 / 10,
    "rec_td": 6,
    "return_td": 6,
    "conversions": 2,
    "fumbles_lost": -2,
    "fg_made_to_39": 3,
    "fg_made_40_to_49": 4,
    "fg_made_from_50": 5,
    "xp_made": 1,
}


def add_derived_stats(stats: pd.DataFrame) -> pd.DataFrame:
    """Add the catalog's stats that are computed from the base stats."""
    weights = pd.Series(STANDARD_POINTS_BY_STAT)
    points = stats[weights.index].dot(weights)
    # Every score is a multiple of 0.02, so rounding removes only floating-point error.
    return stats.assign(
        fp_standard=points.round(2),
        fp_half_ppr=(points + stats["rec"] / 2).round(2),
        fp_ppr=(points + stats["rec"]).round(2),
        touches=stats["rush_att"] + stats["rec"],
        scrimmage_yds=stats["rush_yds"] + stats["rec_yds"],
        total_td=stats["rush_td"] + stats["rec_td"] + stats["return_td"],
        fg_made=stats["fg_made_to_39"] + stats["fg_made_40_to_49"] + stats["fg_made_from_50"],
    )
