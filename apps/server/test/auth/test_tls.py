import ssl

import pytest
import trustme
from aiosmtpd.smtp import AuthResult
from pydantic import SecretStr

from dev.mail_server import run_mail_server
from test.auth.requests import request_code


@pytest.fixture
def trusted_authority(monkeypatch):
    authority = trustme.CA()
    with authority.cert_pem.tempfile() as path:
        monkeypatch.setenv("SSL_CERT_FILE", path)
        yield authority


def create_server_context(authority):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert("127.0.0.1").configure_cert(context)
    return context


def test_starttls_logs_in_and_delivers(client, settings, sink, trusted_authority):
    settings.smtp_tls = "starttls"
    settings.smtp_username, settings.smtp_password = "mailer", SecretStr("password")
    options = {
        "tls_context": create_server_context(trusted_authority),
        "require_starttls": True,
        "auth_required": True,
        "authenticator": lambda *arguments: AuthResult(
            success=arguments[-1] == (b"mailer", b"password"), handled=False
        ),
    }

    with run_mail_server(sink, options) as settings.smtp_port:
        request_code(client)

    assert len(sink.messages) == 1


def test_implicit_tls_delivers(client, settings, sink, trusted_authority):
    settings.smtp_tls = "tls"
    options = {"ssl_context": create_server_context(trusted_authority)}

    with run_mail_server(sink, options) as settings.smtp_port:
        request_code(client)

    assert len(sink.messages) == 1


def test_nothing_is_sent_to_a_server_without_starttls(client, settings, sink):
    settings.smtp_tls = "starttls"

    assert request_code(client).status_code == 503
    assert sink.recipient_count == 0


def test_nothing_is_sent_to_a_server_with_an_untrusted_certificate(client, settings, sink):
    settings.smtp_tls = "starttls"
    options = {"tls_context": create_server_context(trustme.CA())}

    with run_mail_server(sink, options) as settings.smtp_port:
        response = request_code(client)

    assert response.status_code == 503
    assert sink.recipient_count == 0
