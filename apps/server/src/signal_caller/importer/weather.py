"""Derives a game's weather from the schedule and from play-by-play's weather text.

The text reads "Light Rain Temp: 53° F, Humidity: 81%, Wind: SW 14 mph".
"""

import re

import pandas as pd

TEMPERATURE_PATTERN = r"temp:\s*(-?\d+)"
WIND_PATTERN = r"wind:\D*(\d+)"
PRECIPITATION_PATTERN = re.compile(r"\b(rain|snow|shower|drizzl|sleet|hail|flurr|wintry|thunders)")
# "Change of rain" is a misspelling that occurs in the source.
FORECAST_PATTERN = re.compile(r"chance|change of|likely|possib|threat|forecast|expect|\d\s*%")
# Higher values are typing errors, such as 71 mph. The windiest games have about 35 mph.
MAX_WIND_MPH = 40


def derive_weather(games: pd.DataFrame, weather_text: pd.Series) -> pd.DataFrame:
    """Return `temp_f`, `wind_mph` and `precip`. Both arguments have the same index."""
    text = weather_text.astype("str").fillna("").str.lower()
    temperatures = games["temp"].fillna(_extract_numbers(text, TEMPERATURE_PATTERN))
    text_winds = _extract_numbers(text.str.replace(r"calm\s+mph", "0", regex=True), WIND_PATTERN)
    winds = games["wind"].fillna(text_winds)
    precipitation = text.map(parse_precipitation).astype("boolean")

    # The text of an indoor game often describes the weather outside.
    is_outdoor = games["roof"] == "outdoor"
    return pd.DataFrame(
        {
            "temp_f": temperatures.where(is_outdoor),
            "wind_mph": winds.where(is_outdoor & (winds <= MAX_WIND_MPH)),
            "precip": precipitation.where(is_outdoor).mask(games["roof"] == "dome", False),
        }
    )


def parse_precipitation(weather_text: str) -> bool | None:
    """Return None if `weather_text` describes no conditions, or only forecasts precipitation."""
    conditions = weather_text.lower().partition("temp:")[0].strip()
    if conditions in ("", "n/a"):
        return None
    clauses = re.split(r"[,.;]", conditions)
    mentions = [clause for clause in clauses if PRECIPITATION_PATTERN.search(clause)]
    if mentions and all(FORECAST_PATTERN.search(clause) for clause in mentions):
        return None
    return bool(mentions)


def _extract_numbers(text: pd.Series, pattern: str) -> pd.Series:
    # Over three digits is not a reading, and would overflow the column.
    numbers = pd.to_numeric(text.str.extract(pattern)[0], errors="coerce").astype(float)
    return numbers.where(numbers.abs() < 1000)
