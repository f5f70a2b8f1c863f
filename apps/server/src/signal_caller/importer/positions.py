"""The positions that the dataset covers."""

import pandas as pd

from signal_caller.dataset.models import Position

POSITION_BY_SOURCE_CODE: dict[str, Position] = {
    "QB": "QB",
    "RB": "RB",
    "FB": "RB",
    "HB": "RB",
    "WR": "WR",
    "TE": "TE",
    "K": "K",
}


def normalize_positions(codes: pd.Series) -> pd.Series:
    """Return QB, RB, WR, TE or K, and null for every other position."""
    return codes.str.upper().map(POSITION_BY_SOURCE_CODE).astype("str")
