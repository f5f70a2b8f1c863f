import pytest

from signal_caller.inference.comparison import Comparison, Interval, SampleSummary
from signal_caller.inference.verdict import decide_direction, decide_verdict


@pytest.mark.parametrize(
    ("sizes", "p_value", "interval", "expected_verdict"),
    [
        ((3, 30), 0.001, (1, 2), "Not enough data"),
        ((30, 3), 0.001, (1, 2), "Not enough data"),
        ((4, 4), 0.001, (1, 2), "Likely effect"),
        ((30, 30), 0.10, (1, 2), "Probably noise"),
        ((30, 30), 0.0999, (1, 2), "Likely effect"),
        ((30, 30), 0.001, (-1, 2), "Probably noise"),
        ((30, 30), 0.001, (0, 2), "Probably noise"),
        ((30, 30), 0.001, (-2, 0), "Probably noise"),
        ((30, 30), 0.01, (1, 2), "Likely effect"),
        ((8, 8), 0.0099, (1, 2), "Clear effect"),
        ((8, 8), 0.0099, (-2, -1), "Clear effect"),
        ((7, 30), 0.001, (1, 2), "Likely effect"),
        ((30, 7), 0.001, (1, 2), "Likely effect"),
    ],
)
def test_verdict_at_each_boundary(sizes, p_value, interval, expected_verdict):
    comparison = Comparison(
        *map(SampleSummary, sizes), interval=Interval(*interval), p_value=p_value
    )

    assert decide_verdict(comparison) == expected_verdict


@pytest.mark.parametrize(
    ("verdict", "difference", "expected_direction"),
    [
        ("Clear effect", 3, "up"),
        ("Likely effect", -3, "down"),
        ("Probably noise", 3, "flat"),
        ("Not enough data", 3, "flat"),
    ],
)
def test_only_an_effect_has_a_direction(verdict, difference, expected_direction):
    assert decide_direction(verdict, difference) == expected_direction
