import pytest

from dev.analysis_faults import enable_analysis_faults
from test.analyze.support import (
    IDEMPOTENCY_HEADER,
    build_spec,
    get_used_run_count,
    read_events,
    run_analysis,
)
from test.support.api import get_error

pytestmark = pytest.mark.dataset("sample")


def test_stream_sends_steps_then_each_coefficient_then_done(free_client):
    events = read_events(free_client, build_spec(fields=["targets", "week"]))

    loaded, fitted, *coefficients, result = [payload for _, payload in events]
    assert [name for name, _ in events] == ["step", "step", "coef", "coef", "done"]
    assert loaded == {"step": "dataLoaded", "n": result["n"], "coefficientCount": 2}
    assert fitted["step"] == "modelFit"
    assert coefficients == result["coefficients"]
    assert get_used_run_count(free_client) == 1


def test_failure_mid_stream_sends_an_error_event_and_counts_no_run(app, free_user, free_client):
    enable_analysis_faults(app)[free_user.id] = ["error"]

    events = read_events(free_client, build_spec())

    assert [name for name, _ in events] == ["step", "error"]
    assert events[-1][1]["code"] == "internal_error"
    assert "Injected" not in events[-1][1]["message"]
    assert get_used_run_count(free_client) == 0


def test_sixth_free_run_gets_429(free_client):
    for _ in range(5):
        run_analysis(free_client, build_spec())

    response = free_client.post("/analyze/run", json=build_spec())

    assert get_error(response) == (429, "limit_reached")


def test_retry_is_served_at_the_limit_and_not_counted_twice(free_client):
    first_result = run_analysis(free_client, build_spec(), IDEMPOTENCY_HEADER)
    for _ in range(4):
        run_analysis(free_client, build_spec())

    assert run_analysis(free_client, build_spec(), IDEMPOTENCY_HEADER) == first_result
    assert get_used_run_count(free_client) == 5


def test_key_reused_with_another_spec_is_refused(free_client):
    run_analysis(free_client, build_spec(), IDEMPOTENCY_HEADER)

    spec = build_spec(fields=["week"])
    response = free_client.post("/analyze/run", json=spec, headers=IDEMPOTENCY_HEADER)

    assert get_error(response) == (409, "idempotency_key_reused")
