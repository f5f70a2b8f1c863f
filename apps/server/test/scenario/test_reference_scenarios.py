"""Results on real data that were computed apart from this code. Some match published figures."""

import json
from pathlib import Path

import pytest

from test.scenario.specs import run_scenario

CASES = json.loads(Path(__file__).with_name("reference_scenarios.json").read_text())


@pytest.mark.dataset("nflverse")
@pytest.mark.parametrize("case", CASES, ids=[case["title"] for case in CASES])
def test_result_matches_the_reference(free_client, case):
    expected = case["expected"]

    result = run_scenario(free_client, case["spec"])

    for side in ("sideA", "sideB"):
        summary = {key: result[side][key] for key in expected[side]}
        assert summary == pytest.approx(expected[side], abs=1e-4)
    assert result["pValue"] == pytest.approx(expected["pValue"], abs=1e-5)
    assert result["verdict"] == expected["verdict"]
