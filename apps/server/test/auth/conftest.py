from datetime import UTC, datetime

import pytest

from dev.mail_server import run_mail_server
from signal_caller.auth import mail
from test.support.settings import build_settings
from test.support.smtp_sink import SmtpSink


@pytest.fixture(autouse=True)
def skip_retry_delays(monkeypatch):
    monkeypatch.setattr(mail, "RETRY_DELAYS_SECONDS", (0, 0, 0))


@pytest.fixture
def sink():
    return SmtpSink()


@pytest.fixture
def settings(database_url, sink):
    """The app holds this object, so a test can change a setting by assigning to it."""
    with run_mail_server(sink) as port:
        yield build_settings(database_url, smtp_port=port, smtp_timeout_seconds=30)


@pytest.fixture
def client(anonymous_client):
    return anonymous_client


@pytest.fixture
def clock(time_machine):
    time_machine.move_to(datetime.now(UTC), tick=False)
    return time_machine
