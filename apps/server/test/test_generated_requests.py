"""Sends seeded requests, valid and invalid, that Schemathesis generates from the OpenAPI file."""

from pathlib import Path

import pytest
import schemathesis
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings

from dev.mail_server import run_mail_server
from test.support.settings import build_settings
from test.support.smtp_sink import SmtpSink
from test.support.users import build_auth_headers, create_user

schema = schemathesis.openapi.from_path(Path(__file__).parents[1] / "openapi.json")


@pytest.fixture
def settings(database_url):
    with run_mail_server(SmtpSink()) as port:
        yield build_settings(database_url, smtp_port=port)


@pytest.mark.dataset("sample")
@schema.parametrize()
@hypothesis_settings(
    derandomize=True, deadline=None, max_examples=25, suppress_health_check=list(HealthCheck)
)
def test_generated_request_gets_no_server_error(case, app, session):
    # Each example needs its own user, because an example can delete the account.
    user = create_user(session, plan="elite")

    response = case.call(app=app, headers=build_auth_headers(user))

    # No store is configured in tests, so a well-formed receipt gets 503.
    assert response.status_code < 500 or response.json()["code"] == "store_unavailable"
