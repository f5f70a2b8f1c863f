"""Data frame helpers."""

import pandas as pd


def has_match(rows: pd.DataFrame, other_rows: pd.DataFrame, key: list[str]) -> pd.Series:
    """Return, for each of `rows`, whether one of `other_rows` has the same values in `key`."""
    matches = rows[key].merge(other_rows[key].drop_duplicates(), how="left", indicator=True)
    return (matches["_merge"] == "both").set_axis(rows.index)
