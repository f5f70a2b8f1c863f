"""Known errors in nflverse's schedule."""

from typing import Literal, NamedTuple


class SurfaceCorrection(NamedTuple):
    stadium_id: str
    surface: Literal["grass", "turf"]
    first_season: int
    last_season: int = 9999


SURFACE_CORRECTIONS = [
    SurfaceCorrection("BOS00", "turf", 2019, 2020),
    SurfaceCorrection("CIN00", "turf", 2019, 2020),
    SurfaceCorrection("HOU00", "turf", 2019, 2020),
    SurfaceCorrection("KAN00", "grass", 2019, 2020),
    SurfaceCorrection("CAR00", "turf", 2021),
    SurfaceCorrection("NAS00", "turf", 2023),
]

# Games abroad that the schedule marks as indoor.
OPEN_AIR_GAME_IDS = [
    "2025_01_KC_LAC",
    "2025_10_ATL_IND",
    "2026_01_SF_LA",
    "2026_07_PIT_NO",
    "2026_10_NE_DET",
]

# The schedule omits the cancelled Bills at Bengals game of the week before, which was not a bye.
GAME_IDS_AFTER_CANCELLATION = ["2022_18_NE_BUF", "2022_18_BAL_CIN"]
