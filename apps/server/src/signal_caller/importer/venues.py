"""Repairs and classifies each game's roof and surface."""

import pandas as pd

from signal_caller.importer.corrections import OPEN_AIR_GAME_IDS, SURFACE_CORRECTIONS

VENUE_TYPE_BY_SOURCE_ROOF = {
    "outdoors": "outdoor",
    "open": "retractable",
    "closed": "retractable",
    "dome": "dome",
}
ROOF_BY_SOURCE_ROOF = {"outdoors": "outdoor", "open": "outdoor", "closed": "dome", "dome": "dome"}
# The source names brands: "dessograss", "fieldturf", "a_turf", "astroplay".
SURFACE_BY_KEYWORD = {"grass": "grass", "turf": "turf", "astroplay": "turf"}


def repair_venues(schedule: pd.DataFrame) -> pd.DataFrame:
    """Set `venue_type`, `roof` and `surface`. `schedule` holds all seasons, oldest game first."""
    source_roofs = schedule["roof"].mask(schedule["game_id"].isin(OPEN_AIR_GAME_IDS), "outdoors")
    return schedule.assign(
        venue_type=source_roofs.map(VENUE_TYPE_BY_SOURCE_ROOF),
        roof=source_roofs.map(ROOF_BY_SOURCE_ROOF),
        surface=_repair_surfaces(schedule),
    )


def _repair_surfaces(schedule: pd.DataFrame) -> pd.Series:
    keywords = schedule["surface"].str.lower().str.extract(f"({'|'.join(SURFACE_BY_KEYWORD)})")[0]
    surfaces = keywords.map(SURFACE_BY_KEYWORD).astype("str")

    # A neutral game can carry the home team's `stadium_id`, so it neither gives nor takes a value.
    home_games = schedule.assign(surface=surfaces)[schedule["location"] == "Home"]
    for stadium_id, surface, first_season, last_season in SURFACE_CORRECTIONS:
        is_in_range = home_games["season"].between(first_season, last_season)
        home_games.loc[is_in_range & (home_games["stadium_id"] == stadium_id), "surface"] = surface
    last_known_surfaces = home_games.groupby("stadium_id")["surface"].ffill()
    return last_known_surfaces.reindex(schedule.index).fillna(surfaces)
