import pytest
from hypothesis import HealthCheck, event, given, settings
from hypothesis import strategies as st
from sqlalchemy import delete

from signal_caller.dataset.catalog.fields import FIELDS
from signal_caller.dataset.catalog.stats import POSITION_LABELS, STATS
from signal_caller.dataset.snapshot import get_snapshot
from signal_caller.usage.models import DailyUsage
from test.analyze.support import build_spec, parse_events
from test.support.strategies import generate_condition

EXPECTED_OUTCOMES = {"done", "invalid_request", "invalid_model", "too_few_games"}


def generate_spec(snapshot):
    return st.builds(
        build_spec,
        subject=st.sampled_from([*snapshot.players, *POSITION_LABELS]),
        response=st.just("fpPpr") | st.sampled_from(list(STATS)),
        fields=st.lists(st.sampled_from(list(FIELDS)), min_size=1, max_size=6, unique=True),
        filters=st.just([]) | st.lists(generate_condition(snapshot), max_size=2),
        model=st.sampled_from(["linear", "polynomial", "exponential"]),
        degree=st.integers(2, 4),
        reg=st.just("none") | st.sampled_from(["lasso", "ridge", "elasticnet"]),
        strength=st.sampled_from([0.1, 1, 1e6]),
        alpha=st.floats(0, 1),
        seasons=st.sampled_from([None, [2026, 2026], [2020, 2030]]),
        includePlayoffs=st.booleans(),
    )


@pytest.mark.dataset("sample")
@pytest.mark.filterwarnings("error::RuntimeWarning")
@pytest.mark.filterwarnings("ignore::sklearn.exceptions.ConvergenceWarning")
@settings(derandomize=True, deadline=None, max_examples=200, suppress_health_check=HealthCheck)
@given(data=st.data())
def test_any_spec_gets_a_result_or_a_clear_refusal(session, elite_client, data):
    session.execute(delete(DailyUsage))
    session.commit()
    spec = data.draw(generate_spec(get_snapshot(session)))

    response = elite_client.post("/analyze/run", json=spec)

    # A NaN or an infinity fails the result's schema, which ends the stream with `internal_error`.
    payload = parse_events(response.text)[-1][1] if response.is_success else response.json()
    outcome = payload.get("code", "done")
    event(outcome)
    assert outcome in EXPECTED_OUTCOMES
