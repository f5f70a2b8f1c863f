"""Runs the production verifiers on httpx's mock transport, so no request leaves the process."""

import json

import httpx
import pytest
import time_machine

from signal_caller.billing.store_verifiers import create_store_verifiers
from signal_caller.config import SchedulerSettings
from signal_caller.scheduler import create_scheduler
from test.billing.mock_app_store import API_KEY, BUNDLE_ID, MockAppStore
from test.billing.mock_play_store import (
    CLIENT_EMAIL,
    PACKAGE_NAME,
    SERVICE_ACCOUNT_KEY,
    MockPlayStore,
)
from test.billing.support import START_TIME, encode_pem
from test.support.settings import build_settings


@pytest.fixture(autouse=True)
def clock():
    with time_machine.travel(START_TIME, tick=False) as traveller:
        yield traveller


@pytest.fixture(scope="session")
def store_credentials(tmp_path_factory):
    directory = tmp_path_factory.mktemp("store-keys")
    (directory / "apple.p8").write_text(encode_pem(API_KEY))
    service_account = {"client_email": CLIENT_EMAIL, "private_key": encode_pem(SERVICE_ACCOUNT_KEY)}
    (directory / "google.json").write_text(json.dumps(service_account))
    return {
        "app_store": {
            "bundle_id": BUNDLE_ID,
            "issuer_id": "test-issuer",
            "key_id": "2X9R4HXF34",
            "private_key_file": directory / "apple.p8",
        },
        "play_store": {
            "package_name": PACKAGE_NAME,
            "service_account_file": directory / "google.json",
        },
    }


@pytest.fixture
def app_store():
    return MockAppStore()


@pytest.fixture
def play_store():
    return MockPlayStore()


@pytest.fixture(params=["app_store", "play_store"])
def store(request):
    """Runs a test once for each store."""
    return request.getfixturevalue(request.param)


@pytest.fixture
def transport(app_store, play_store):
    def route_request(request):
        store = app_store if request.url.host.endswith(".apple.com") else play_store
        store.requests.append(request)
        if store.transport_error:
            raise store.transport_error
        return store.handle_request(request)

    return httpx.MockTransport(route_request)


@pytest.fixture
def verifiers(store_credentials, transport):
    return create_store_verifiers(
        build_settings("postgresql:///unused", **store_credentials), transport
    )


@pytest.fixture
def run_billing_jobs(database_url, engine, verifiers, monkeypatch, tmp_path):
    """Runs both billing jobs once, as the scheduler registers them."""
    monkeypatch.setattr("signal_caller.scheduler.create_store_verifiers", lambda _: verifiers)
    settings = SchedulerSettings(database_url=database_url, dataset_directory=tmp_path)
    scheduler = create_scheduler(settings, engine)

    def run_jobs():
        for job_id in ("check_subscriptions", "retry_cancellations"):
            scheduler.get_job(job_id).func()

    return run_jobs
