"""`games`, from nflverse's `schedules` release: every scheduled game of every season."""

from pathlib import Path

import pandas as pd

from signal_caller.importer.columns import (
    COUNT,
    FLAG,
    HOUR_OF_TIME,
    SEASON,
    SIGNED_INTEGER,
    TEAM,
    TEXT,
    WEEK,
    allow_null,
    define_enum,
)
from signal_caller.importer.reader import check_values, read_table

COLUMNS = {
    "game_id": TEXT,
    "season": SEASON,
    "week": WEEK,
    "game_type": define_enum("REG", "WC", "DIV", "CON", "SB"),
    "gameday": TEXT,
    "weekday": define_enum(
        "Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday", "Sunday"
    ),
    # US Eastern time.
    "gametime": allow_null(HOUR_OF_TIME),
    "home_team": TEAM,
    "away_team": TEAM,
    "home_score": allow_null(COUNT),
    "away_score": allow_null(COUNT),
    "location": define_enum("Home", "Neutral"),
    "overtime": allow_null(FLAG),
    "div_game": allow_null(FLAG),
    "stadium_id": allow_null(TEXT),
    "roof": allow_null(define_enum("outdoors", "open", "closed", "dome")),
    "surface": allow_null(TEXT),
    "temp": allow_null(SIGNED_INTEGER),
    "wind": allow_null(COUNT),
}


def read_schedule(path: Path) -> pd.DataFrame:
    """Return the games in chronological order."""
    schedule = read_table(path, COLUMNS, key=["game_id"])
    schedule["gameday"] = _parse_dates(path, schedule["gameday"], schedule["weekday"])
    return schedule.rename(columns={"gametime": "kickoff_hour"}).sort_values(["gameday", "game_id"])


def _parse_dates(path: Path, text: pd.Series, weekdays: pd.Series) -> pd.Series:
    """Read 01/02/2024 as month first or as day first, whichever agrees with `weekdays`."""
    iso_dates = pd.to_datetime(text, format="ISO8601", errors="coerce", utc=True)

    def parse_in_order(is_day_first: bool) -> pd.Series:
        other_dates = pd.to_datetime(
            text[iso_dates.isna()], format="mixed", dayfirst=is_day_first, errors="coerce", utc=True
        )
        dates = iso_dates.fillna(other_dates)
        return dates.where(dates.dt.day_name() == weekdays)

    alternative, dates = sorted(map(parse_in_order, [True, False]), key=pd.Series.count)
    check_values(path, text, dates.notna(), "a date (YYYY-MM-DD) on the row's weekday")
    if alternative.notna().all():
        check_values(path, text, dates == alternative, "an unambiguous date (YYYY-MM-DD)")
    return pd.Series(dates.dt.date)
