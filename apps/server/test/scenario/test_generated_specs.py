import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from sqlalchemy import delete

from signal_caller.dataset.catalog.stats import STATS
from signal_caller.dataset.snapshot import get_snapshot
from signal_caller.usage.models import DailyUsage
from test.scenario.specs import build_split_spec, build_teammate_spec
from test.support.api import build_filters
from test.support.strategies import generate_condition


@st.composite
def generate_spec(draw, snapshot):
    player_ids = st.sampled_from(list(snapshot.players))
    shared = {
        "playerId": draw(player_ids),
        "stat": draw(st.sampled_from(list(STATS))),
        "seasons": [draw(st.integers(2020, 2027)), 2027],
        "includePlayoffs": draw(st.booleans()),
        "filters": build_filters(*draw(st.lists(generate_condition(snapshot), max_size=2))),
    }
    if draw(st.booleans()):
        return build_teammate_spec(teammateId=draw(player_ids), **shared)
    field_id, _, values = draw(generate_condition(snapshot))
    return build_split_spec(field_id, values, **shared)


@pytest.mark.dataset("sample")
@settings(
    derandomize=True,
    deadline=None,
    max_examples=400,
    # The examples share one user, whose run count each of them resets.
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
@given(data=st.data())
def test_any_spec_gets_a_result_or_a_validation_error(session, elite_client, data):
    session.execute(delete(DailyUsage))
    session.commit()

    response = elite_client.post(
        "/scenario/run", json=data.draw(generate_spec(get_snapshot(session)))
    )

    # A NaN in a result would fail its schema, and the client would raise that error.
    assert response.status_code in (200, 422)
