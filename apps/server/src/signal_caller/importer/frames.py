"""Data frame helpers."""

import pandas as pd


def has_match(rows: pd.DataFrame, other_rows: pd.DataFrame, key: list[str]) -> pd.Series:
    """Return, for each of `rows`, whether one of `other_rows` has the same values in `key`."""
    other_keys = pd.MultiIndex.from_frame(other_rows[key].drop_duplicates())
    return pd.Series(pd.MultiIndex.from_frame(rows[key]).isin(other_keys), index=rows.index)
