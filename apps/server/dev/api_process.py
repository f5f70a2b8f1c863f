"""Runs the API in a process of its own on loopback, for tests and benchmarks."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator
from contextlib import AbstractContextManager, contextmanager
from dataclasses import dataclass

import httpx

STARTUP_TIMEOUT_SECONDS = 90


@dataclass(frozen=True)
class ApiProcess:
    url: str
    pid: int


def run_api_process(
    database_url: str, jwt_secret: str, worker_count: int = 1
) -> AbstractContextManager[ApiProcess]:
    command = [sys.executable, "-m", "uvicorn", "signal_caller.main:app", "--log-level=warning"]
    environment = build_api_environment(database_url, jwt_secret)
    options = [f"--workers={worker_count}", "--timeout-keep-alive=75"]
    return run_server_process(command + options, environment)


@contextmanager
def run_server_process(command: list[str], environment: dict[str, str]) -> Iterator[ApiProcess]:
    """Run `command` with a free `--port`, and yield when the server answers."""
    port = find_free_port()
    process = subprocess.Popen(
        [*command, f"--port={port}"], env=os.environ | environment, stdout=subprocess.DEVNULL
    )
    url = f"http://127.0.0.1:{port}"
    try:
        wait_until(lambda: get_health_status(url) is not None, STARTUP_TIMEOUT_SECONDS)
        yield ApiProcess(url, process.pid)
    finally:
        process.terminate()
        process.wait()


def build_api_environment(database_url: str, jwt_secret: str) -> dict[str, str]:
    """Return the environment variables that `ApiSettings` requires."""
    return {
        "DATABASE_URL": database_url,
        "JWT_SECRET": jwt_secret,
        "SMTP_HOST": "127.0.0.1",
        "MAIL_FROM": "codes@example.com",
    }


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as server:
        return int(server.getsockname()[1])


def get_health_status(api_url: str) -> int | None:
    """Return the status code of `GET /health`, or None if the API does not answer."""
    try:
        return httpx.get(f"{api_url}/health").status_code
    except httpx.TransportError:
        return None


def wait_until(predicate: Callable[[], bool], timeout_seconds: float) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not predicate():
        if time.monotonic() > deadline:
            raise TimeoutError(f"predicate was still false after {timeout_seconds} seconds")
        time.sleep(0.1)
