"""The rules that turn a comparison of two samples into a verdict."""

from typing import Literal

from signal_caller.inference.comparison import Comparison

Verdict = Literal["Clear effect", "Likely effect", "Probably noise", "Not enough data"]
Direction = Literal["up", "down", "flat"]

MIN_SAMPLE_SIZE = 4
NOISE_P_VALUE = 0.10
CLEAR_EFFECT_P_VALUE = 0.01
CLEAR_EFFECT_SAMPLE_SIZE = 8


def decide_verdict(comparison: Comparison) -> Verdict:
    smaller_size = min(comparison.sample_a.size, comparison.sample_b.size)
    p_value, interval = comparison.p_value, comparison.interval
    if smaller_size < MIN_SAMPLE_SIZE or p_value is None or interval is None:
        return "Not enough data"
    if p_value >= NOISE_P_VALUE or interval.low <= 0 <= interval.high:
        return "Probably noise"
    if p_value < CLEAR_EFFECT_P_VALUE and smaller_size >= CLEAR_EFFECT_SAMPLE_SIZE:
        return "Clear effect"
    return "Likely effect"


def decide_direction(verdict: Verdict, difference: float | None) -> Direction:
    if difference is None or verdict in ("Probably noise", "Not enough data"):
        return "flat"
    return "up" if difference > 0 else "down"
