from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import func, select

from signal_caller.auth.codes import delete_codes_by_email, delete_expired_codes
from signal_caller.auth.models import SignInCode
from test.auth.requests import EMAIL, request_code, verify_code
from test.support.api import get_error
from test.support.settings import JWT_SECRET

pytestmark = pytest.mark.usefixtures("clock")


def count_codes(session):
    return session.scalar(select(func.count(SignInCode.id)))


def test_resend_within_30_seconds_gets_429_with_retry_after(client, sink, clock):
    request_code(client)
    clock.shift(timedelta(seconds=12))

    response = request_code(client)

    assert get_error(response) == (429, "resend_too_soon")
    assert response.headers["Retry-After"] == "18"
    assert len(sink.messages) == 1


def test_completed_sign_in_ends_the_resend_limit(client, sink):
    request_code(client)
    verify_code(client, sink.get_latest_code())

    assert request_code(client).status_code == 200


def test_parallel_requests_mail_one_code(client, sink):
    with ThreadPoolExecutor(10) as executor:
        responses = list(executor.map(request_code, [client] * 10))

    assert sorted(response.status_code for response in responses) == [200] + [429] * 9
    assert len(sink.messages) == 1


def test_address_cap_lasts_until_the_oldest_code_is_an_hour_old(client, settings, clock):
    settings.max_codes_per_email_per_hour = 2
    for _ in range(2):
        request_code(client)
        clock.shift(timedelta(minutes=10))

    response = request_code(client)
    clock.shift(timedelta(minutes=40))

    assert get_error(response) == (429, "too_many_codes")
    assert response.headers["Retry-After"] == "2400"
    assert request_code(client).status_code == 200


def test_client_cap_holds_across_addresses_in_parallel(client, settings, sink):
    settings.max_codes_per_client_per_hour = 3
    emails = [f"fan{index}@example.com" for index in range(10)]

    with ThreadPoolExecutor(10) as executor:
        list(executor.map(request_code, [client] * 10, emails))

    assert len(sink.messages) == 3


def test_client_cap_does_not_affect_another_client(app, client, settings):
    settings.max_codes_per_client_per_hour = 1
    request_code(client)

    response = request_code(TestClient(app, client=("192.0.2.1", 1)), "other@example.com")

    assert response.status_code == 200


def test_purge_keeps_the_codes_that_the_caps_still_count(client, session, clock):
    request_code(client)
    clock.shift(timedelta(minutes=1))
    request_code(client)
    clock.shift(timedelta(minutes=59))

    delete_expired_codes(session)

    assert count_codes(session) == 1


def test_deleting_by_email_keeps_the_codes_of_other_addresses(client, session, sink):
    request_code(client)
    request_code(client, "other@example.com")

    delete_codes_by_email(session, EMAIL, JWT_SECRET)
    session.commit()

    assert count_codes(session) == 1
    assert verify_code(client, sink.get_latest_code(), "other@example.com").status_code == 200
