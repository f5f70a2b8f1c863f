from datetime import timedelta

import jwt
import pytest
from pydantic import SecretStr

from signal_caller.auth.tokens import issue_token
from test.support.api import get_error
from test.support.settings import JWT_SECRET

UNAUTHORIZED = (401, "unauthorized")


def request_usage(client, token):
    return client.get("/usage", headers={"Authorization": f"Bearer {token}".encode()})


@pytest.mark.parametrize(("age_days", "expected_status"), [(179, 200), (180, 401)])
def test_token_expires_after_180_days(client, free_user, clock, age_days, expected_status):
    token = issue_token(free_user.id, JWT_SECRET)

    clock.shift(timedelta(days=age_days))

    assert request_usage(client, token).status_code == expected_status


def test_token_signed_with_another_secret_gets_401(client, free_user):
    token = issue_token(free_user.id, SecretStr("another-secret-with-at-least-32-characters"))

    assert get_error(request_usage(client, token)) == UNAUTHORIZED


def test_token_without_an_expiry_time_gets_401(client, free_user):
    key = jwt.Key.load(JWT_SECRET.get_secret_value(), "HS256")
    token = jwt.encode({"sub": str(free_user.id)}, key)

    assert get_error(request_usage(client, token)) == UNAUTHORIZED


@pytest.mark.parametrize("token", ["token", "a.b.c", "é.é.é"])
def test_malformed_token_gets_401(client, token):
    assert get_error(request_usage(client, token)) == UNAUTHORIZED
