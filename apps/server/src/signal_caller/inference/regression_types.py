"""The types that the regression modules share."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from signal_caller.inference.comparison import FloatArray

BoolArray = NDArray[np.bool_]
IntArray = NDArray[np.intp]

SIGNIFICANCE_LEVEL = 0.05


@dataclass(frozen=True)
class Penalty:
    """Adds `strength * (l1_ratio * |β|₁ + (1 - l1_ratio) * |β|² / 2)` to `RSS / (2n)`."""

    strength: float
    l1_ratio: float


@dataclass(frozen=True)
class Slopes:
    """One value for each standardized predictor. NaN marks a statistic that does not exist."""

    estimates: FloatArray
    lows: FloatArray
    highs: FloatArray
    p_values: FloatArray
    has_converged: bool = True
