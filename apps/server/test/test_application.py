from fastapi.testclient import TestClient

from dev.databases import replace_database_name
from signal_caller.body_limit import MAX_BODY_BYTES
from signal_caller.database import create_database_engine
from test.support.api import get_error
from test.support.dataset import publish_dataset

JSON_HEADERS = {"Content-Type": "application/json"}


def test_health_is_ok_with_a_dataset(session, anonymous_client):
    publish_dataset(session)

    assert anonymous_client.get("/health").json()["status"] == "ok"


def test_health_is_503_before_the_first_import(anonymous_client):
    assert get_error(anonymous_client.get("/health")) == (503, "dataset_unavailable")


def test_health_is_503_when_the_database_refuses_connections(app, database_url):
    missing_database_url = replace_database_name(database_url, "signal_caller_missing")
    app.state.session_factory.configure(bind=create_database_engine(missing_database_url))

    assert get_error(TestClient(app).get("/health")) == (503, "database_unavailable")


def test_unknown_path_has_the_error_shape(anonymous_client):
    assert get_error(anonymous_client.get("/unknown")) == (404, "not_found")


def test_malformed_json_has_the_error_shape(free_client):
    response = free_client.post("/scenario/run", content="{", headers=JSON_HEADERS)

    assert get_error(response) == (422, "invalid_request")


def test_body_over_the_limit_is_refused(free_client):
    body = " " * (MAX_BODY_BYTES + 1)

    response = free_client.post("/scenario/run", content=body, headers=JSON_HEADERS)

    assert get_error(response) == (413, "payload_too_large")
