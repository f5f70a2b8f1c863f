"""`TestClient` returns a response only after its background tasks have ended."""

import asyncio
import logging
import socket

from dev.api_process import find_free_port
from dev.mail_server import extract_code
from signal_caller.auth import mail
from test.auth.requests import EMAIL, build_wrong_code, request_code, verify_code
from test.support.api import get_error


def test_slow_server_gets_the_same_code_again_in_the_background(client, settings, sink):
    settings.smtp_timeout_seconds = 2
    sink.stall_count = 1

    response = request_code(client)

    assert response.json()["status"] == "sent"
    assert sink.get_latest_code() == extract_code(sink.stalled_messages[0])
    assert verify_code(client, sink.get_latest_code()).status_code == 200


def test_server_that_sends_no_greeting_counts_as_slow(client, settings, monkeypatch):
    monkeypatch.setattr(mail, "RETRY_DELAYS_SECONDS", ())
    settings.smtp_timeout_seconds = 1

    with socket.create_server(("127.0.0.1", 0)) as listener:
        settings.smtp_port = listener.getsockname()[1]
        response = request_code(client)

    assert response.json()["status"] == "sent"


def test_temporary_errors_are_retried_until_delivery(client, sink):
    sink.recipient_replies = ["451 Try again later"] * 2

    response = request_code(client)

    assert response.json()["status"] == "sent"
    assert (sink.recipient_count, len(sink.messages)) == (3, 1)


def test_delivery_stops_after_three_retries(client, sink, caplog):
    sink.recipient_replies = ["451 Try again later"] * 10

    request_code(client)

    assert sink.recipient_count == 4
    assert "SMTP delivery failed after 3 retries." in caplog.messages


def test_refused_recipient_gets_422_each_time_and_no_retry(client, sink):
    sink.recipient_replies = ["550 No such user"] * 2

    responses = [request_code(client), request_code(client)]

    assert [response.status_code for response in responses] == [422, 422]
    assert sink.recipient_count == 2


def test_unreachable_server_gets_503(client, settings):
    settings.smtp_port = find_free_port()

    response = request_code(client)

    assert get_error(response) == (503, "mail_unavailable")


def test_503_starts_no_rate_limit(client, settings):
    settings.max_codes_per_email_per_hour = 1
    sink_port, settings.smtp_port = settings.smtp_port, find_free_port()
    request_code(client)
    settings.smtp_port = sink_port

    assert request_code(client).status_code == 200


def test_logs_hold_no_address_code_or_token(client, sink, caplog):
    caplog.set_level(logging.DEBUG)
    sink.recipient_replies = ["550 No such user", "451 Try again later"]

    request_code(client)
    request_code(client)
    token = verify_code(client, sink.get_latest_code()).json()["token"]

    # "mail.log" is the sink's own logger.
    log_text = "\n".join(text for name, _, text in caplog.record_tuples if name != "mail.log")
    assert "SMTPRecipientRefused: 550" in log_text
    assert [value for value in (EMAIL, sink.get_latest_code(), token) if value in log_text] == []


def test_undelivered_code_with_a_failed_attempt_counts_against_the_hourly_cap(
    client, settings, monkeypatch
):
    async def verify_wrong_code_and_fail(message, *_):
        await asyncio.to_thread(verify_code, client, build_wrong_code(extract_code(message)))
        return mail.DeliveryStatus.UNAVAILABLE

    monkeypatch.setattr("signal_caller.auth.service.send_message", verify_wrong_code_and_fail)
    settings.max_codes_per_email_per_hour = 2

    status_codes = [request_code(client).status_code for _ in range(3)]

    assert status_codes == [503, 503, 429]
