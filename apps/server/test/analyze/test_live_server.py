"""Disconnects and concurrency against uvicorn, because `TestClient` buffers a stream."""

import asyncio
import socket
import threading
from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack, contextmanager

import httpx
import pytest
import uvicorn
from threadpoolctl import threadpool_info, threadpool_limits

from dev.analysis_faults import enable_analysis_faults
from dev.api_process import wait_until
from signal_caller.analyze import concurrency
from signal_caller.analyze.router import get_fit_function
from signal_caller.analyze.service import fit_analysis
from test.analyze.support import (
    IDEMPOTENCY_HEADER,
    RECEIVER_ID,
    build_spec,
    get_stream_error,
    get_used_run_count,
    run_analysis,
)
from test.scenario.specs import build_split_spec
from test.support.users import build_auth_headers

pytestmark = pytest.mark.dataset("sample")

TIMEOUT_SECONDS = 60
JAMARR_CHASE_ID = "00-0036900"


@pytest.fixture
def server(app):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        server = uvicorn.Server(
            uvicorn.Config(app, port=listener.getsockname()[1], log_config=None)
        )
        thread = threading.Thread(target=server.run, args=([listener],))
        thread.start()
        wait_until(lambda: server.started, TIMEOUT_SECONDS)
        yield server
        server.should_exit = True
        thread.join()


@pytest.fixture
def client(server, free_user):
    url, headers = f"http://127.0.0.1:{server.config.port}", build_auth_headers(free_user)
    with httpx.Client(base_url=url, headers=headers, timeout=TIMEOUT_SECONDS) as client:
        yield client


@pytest.fixture
def release_event(app, server):
    """Blocks every fit in its worker thread until the event is set."""
    event = threading.Event()

    def fit_after_release(question, design):
        event.wait(TIMEOUT_SECONDS)
        return fit_analysis(question, design)

    app.dependency_overrides[get_fit_function] = lambda: fit_after_release
    yield event
    event.set()


@contextmanager
def open_stream(client, spec, headers=None):
    """Yield an iterator over the event names. Leaving the block closes the connection."""
    with client.stream("POST", "/analyze/run", json=spec, headers=headers) as response:
        lines = response.raise_for_status().iter_lines()
        yield (line.removeprefix("event: ") for line in lines if line.startswith("event"))


def disconnect_during_fit(server, client, release_event, spec):
    with open_stream(client, spec, IDEMPOTENCY_HEADER) as event_names:
        assert next(event_names) == "step"
    wait_until(lambda: not server.server_state.connections, TIMEOUT_SECONDS)
    release_event.set()
    wait_until(lambda: not server.server_state.tasks, TIMEOUT_SECONDS)


def post_scenario(client, player_id=RECEIVER_ID, path="/scenario/run"):
    spec = build_split_spec("location", "home", playerId=player_id, seasons=[2024, 2026])
    return client.post(path, json=spec)


def test_disconnect_during_the_fit_counts_no_run(server, client, release_event):
    disconnect_during_fit(server, client, release_event, build_spec())

    assert get_used_run_count(client) == 0


def test_disconnect_frees_the_slot_and_the_retry_is_counted_once(server, client, release_event):
    disconnect_during_fit(server, client, release_event, build_spec("WR"))

    run_analysis(client, build_spec("WR"), IDEMPOTENCY_HEADER)

    assert get_used_run_count(client) == 1


def test_retry_after_a_disconnect_at_the_first_coefficient_is_not_counted_again(client):
    with open_stream(client, build_spec(), IDEMPOTENCY_HEADER) as event_names:
        assert "coef" in event_names
    assert get_used_run_count(client) == 1

    run_analysis(client, build_spec(), IDEMPOTENCY_HEADER)

    assert get_used_run_count(client) == 1


def test_retry_that_overlaps_its_first_attempt_is_counted_once(client, release_event):
    with ExitStack() as stack:
        streams = [
            stack.enter_context(open_stream(client, build_spec(), IDEMPOTENCY_HEADER))
            for _ in range(2)
        ]
        release_event.set()

        assert [list(event_names)[-1] for event_names in streams] == ["done", "done"]
    assert get_used_run_count(client) == 1


def test_connection_that_the_server_drops_counts_no_run(app, client, free_user):
    enable_analysis_faults(app)[free_user.id] = ["drop"]

    with pytest.raises(httpx.RemoteProtocolError):
        client.post("/analyze/run", json=build_spec())

    assert get_used_run_count(client) == 0


def test_parallel_streams_cannot_pass_the_daily_limit(client, release_event):
    with ExitStack() as stack:
        streams = [stack.enter_context(open_stream(client, build_spec())) for _ in range(8)]
        release_event.set()
        outcomes = sorted(list(event_names)[2:] for event_names in streams)

    assert outcomes == [["coef", "done"]] * 5 + [["error"]] * 3
    assert get_used_run_count(client) == 5


def test_scenario_answers_while_more_analyses_wait_than_there_are_threads(client, release_event):
    with ExitStack() as stack:
        for _ in range(50):
            stack.enter_context(open_stream(client, build_spec("WR")))

        assert post_scenario(client).status_code == 200


def test_one_player_does_not_wait_behind_a_position_group(client, release_event):
    with open_stream(client, build_spec("WR")) as group_events:
        assert next(group_events) == "step"
        with open_stream(client, build_spec()) as player_events:
            assert next(player_events) == "step"


def test_position_group_that_waits_too_long_gets_server_busy(client, release_event, monkeypatch):
    with open_stream(client, build_spec("WR")) as event_names:
        assert next(event_names) == "step"
        monkeypatch.setattr(concurrency, "QUEUE_TIMEOUT_SECONDS", 0.05)

        assert get_stream_error(client, build_spec("RB"))["code"] == "server_busy"


def test_slot_stays_taken_until_the_fit_of_a_disconnected_client_ends(
    app, server, client, monkeypatch
):
    fit_barrier = threading.Barrier(2, timeout=TIMEOUT_SECONDS)

    def fit_between_barriers(question, design):
        fit_barrier.wait()
        fit_barrier.wait()
        return fit_analysis(question, design)

    app.dependency_overrides[get_fit_function] = lambda: fit_between_barriers
    with open_stream(client, build_spec("WR")):
        fit_barrier.wait()
    wait_until(lambda: not server.server_state.connections, TIMEOUT_SECONDS)
    monkeypatch.setattr(concurrency, "QUEUE_TIMEOUT_SECONDS", 0.05)

    error = get_stream_error(client, build_spec("RB"))
    fit_barrier.wait()

    assert error["code"] == "server_busy"


def test_running_app_limits_blas_to_one_thread(app):
    async def inspect_worker_thread():
        async with app.router.lifespan_context(app):
            return await asyncio.to_thread(threadpool_info)

    with threadpool_limits(limits=2):
        pools = asyncio.run(inspect_worker_thread())

    # The set is empty where NumPy uses Apple's Accelerate, which has no thread setting.
    assert {pool["num_threads"] for pool in pools if pool["user_api"] == "blas"} <= {1}


@pytest.mark.dataset("nflverse")
def test_scenarios_answer_while_the_largest_analysis_runs(client):
    spec = build_spec(
        "WR", ["quarter", "opponent", "targets"], seasons=[2016, 2026], reg="lasso", strength=0.01
    )
    status_codes = []
    with ThreadPoolExecutor() as executor:
        analysis = executor.submit(run_analysis, client, spec)
        while not analysis.done():
            response = post_scenario(client, JAMARR_CHASE_ID, "/scenario/preview")
            status_codes.append(response.status_code)

    assert analysis.result()["n"] > 100_000
    assert len(status_codes) > 10
    assert set(status_codes) == {200}
