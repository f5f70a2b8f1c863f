from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from datetime import datetime

import pytest
import time_machine
from sqlalchemy import select

from signal_caller.usage.models import CountedRun
from signal_caller.usage.quota import delete_expired_idempotency_keys
from test.scenario.specs import build_split_spec, get_used_run_count
from test.support.api import create_client
from test.support.dataset import create_player, publish_dataset


@pytest.fixture(autouse=True)
def player(session):
    create_player(session, "player")
    publish_dataset(session)


def post_run(client, idempotency_key=None, **overrides):
    headers = {"Idempotency-Key": idempotency_key} if idempotency_key else {}
    return client.post("/scenario/run", json=build_split_spec(**overrides), headers=headers)


def post_runs_in_parallel(client, idempotency_keys):
    """Return the number of responses with each status code."""
    with ThreadPoolExecutor(len(idempotency_keys)) as executor:
        responses = executor.map(lambda key: post_run(client, key), idempotency_keys)
        return Counter(response.status_code for response in responses)


def freeze_time(timestamp):
    return time_machine.travel(datetime.fromisoformat(timestamp).timestamp(), tick=False)


def test_free_user_has_five_runs_of_each_kind(free_client):
    usage = free_client.get("/usage").json()

    assert (usage["analyze"]["remaining"], usage["scenario"]["remaining"]) == (5, 5)


def test_elite_user_has_thirty_analyses_and_a_hundred_scenarios(elite_client):
    usage = elite_client.get("/usage").json()

    assert (usage["analyze"]["remaining"], usage["scenario"]["remaining"]) == (30, 100)


def test_run_counts_only_against_its_own_kind(free_client):
    post_run(free_client)

    usage = free_client.get("/usage").json()

    assert (usage["analyze"]["used"], usage["scenario"]["used"]) == (0, 1)


def test_sixth_run_of_a_free_user_is_refused(free_client):
    responses = [post_run(free_client) for _ in range(6)]

    assert [response.status_code for response in responses] == [200] * 5 + [429]
    assert responses[-1].json()["code"] == "limit_reached"


@pytest.mark.parametrize("keys", [[None] * 20, [f"key-{index}" for index in range(20)]])
def test_exactly_five_of_twenty_parallel_runs_succeed(free_client, keys):
    assert post_runs_in_parallel(free_client, keys) == {200: 5, 429: 15}


def test_server_error_consumes_no_run(app, free_user, monkeypatch):
    def raise_error(*_):
        raise RuntimeError("comparison failed")

    monkeypatch.setattr("signal_caller.scenario.service.compare_samples", raise_error)
    client = create_client(app, free_user, raise_server_exceptions=False)

    assert post_run(client).json()["code"] == "internal_error"
    assert get_used_run_count(client) == 0


def test_parallel_retries_of_one_key_count_once(free_client):
    assert post_runs_in_parallel(free_client, ["key"] * 10) == {200: 10}
    assert get_used_run_count(free_client) == 1


def test_retry_is_served_at_the_limit(free_client):
    for index in range(5):
        post_run(free_client, f"key-{index}")

    assert post_run(free_client, "key-4").status_code == 200


def test_key_of_a_refused_run_is_refused_again(free_client):
    keys = [f"key-{index}" for index in range(20)]
    post_runs_in_parallel(free_client, keys)

    assert post_runs_in_parallel(free_client, keys) == {200: 5, 429: 15}


def test_key_with_another_body_is_rejected(free_client):
    post_run(free_client, "key")

    response = post_run(free_client, "key", stat="targets")

    assert (response.status_code, response.json()["code"]) == (409, "idempotency_key_reused")


def test_key_belongs_to_one_user(free_client, elite_client):
    post_run(elite_client, "key")
    post_run(free_client, "key")

    assert get_used_run_count(free_client) == 1


def test_key_belongs_to_one_day(free_client):
    with freeze_time("2025-01-01T12:00Z"):
        post_run(free_client, "key")
    post_run(free_client, "key")

    assert get_used_run_count(free_client) == 1


def test_only_keys_of_past_days_are_deleted(session, free_client):
    with freeze_time("2025-01-01T12:00Z"):
        post_run(free_client, "expired")
    post_run(free_client, "current")

    delete_expired_idempotency_keys(session)

    assert session.scalars(select(CountedRun.idempotency_key)).all() == ["current"]


@pytest.mark.parametrize(
    ("run_time", "later_time", "expected_run_count"),
    [
        # March 9 has 23 hours in US Eastern time, and November 2 has 25.
        ("2025-03-09T05:00:00Z", "2025-03-10T03:59:59Z", 1),
        ("2025-03-09T05:00:00Z", "2025-03-10T04:00:00Z", 0),
        ("2025-11-02T04:00:00Z", "2025-11-03T04:59:59Z", 1),
        ("2025-11-02T04:00:00Z", "2025-11-03T05:00:00Z", 0),
    ],
)
def test_count_resets_at_eastern_midnight(free_client, run_time, later_time, expected_run_count):
    with freeze_time(run_time):
        post_run(free_client).raise_for_status()

    with freeze_time(later_time):
        assert get_used_run_count(free_client) == expected_run_count


def test_reset_time_has_the_offset_of_the_next_day(free_client):
    with freeze_time("2025-03-09T06:00Z"):
        assert free_client.get("/usage").json()["resetsAt"] == "2025-03-10T00:00:00-04:00"


def test_remaining_runs_are_zero_after_a_downgrade_past_the_limit(
    session, elite_user, elite_client
):
    post_runs_in_parallel(elite_client, [None] * 7)
    elite_user.plan = "free"
    session.commit()

    assert elite_client.get("/usage").json()["scenario"] == {"used": 7, "limit": 5, "remaining": 0}
