from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from sqlalchemy import select

from signal_caller.account.models import User
from signal_caller.auth.codes import delete_codes_by_email
from signal_caller.auth.models import SignInCode
from signal_caller.auth.tokens import decode_user_id
from test.auth.requests import EMAIL, build_wrong_code, request_code, verify_code
from test.support.api import get_error, post_json
from test.support.locks import wait_for_blocked_transaction
from test.support.settings import JWT_SECRET


@pytest.fixture
def code(client, sink, clock):
    request_code(client)
    return sink.get_latest_code()


def test_code_is_mailed_to_the_address(client, sink):
    response = request_code(client)

    [message] = sink.messages
    assert response.json() == {"status": "sent", "resendAfterSeconds": 30}
    assert (message["From"], message["To"]) == ("Signal Caller <codes@example.com>", EMAIL)
    assert sink.get_latest_code() in message.get_payload()


def test_first_sign_in_returns_the_token_of_a_new_free_user(client, code):
    token = verify_code(client, code).json()["token"]

    response = client.get("/usage", headers={"Authorization": f"Bearer {token}"})
    assert response.json()["plan"] == "free"


def test_case_and_surrounding_spaces_do_not_create_another_user(client, sink, elite_user):
    request_code(client, f" {elite_user.auth_subject.upper()} ")

    response = verify_code(client, sink.get_latest_code(), elite_user.auth_subject.title())

    assert decode_user_id(response.json()["token"], JWT_SECRET) == elite_user.id


def test_international_domain_is_mailed_in_ascii(client, sink):
    request_code(client, "fan@bücher.example.com")

    assert sink.messages[0]["To"] == "fan@xn--bcher-kva.example.com"


def test_requesting_a_code_stores_no_user_address_or_code(session, code):
    stored_values = [str(value) for value in session.execute(select(SignInCode.__table__)).one()]

    assert session.scalars(select(User)).all() == []
    assert not {code, EMAIL, "testclient"} & set(stored_values)


def test_wrong_code_gets_401(client, code):
    response = verify_code(client, build_wrong_code(code))

    assert get_error(response) == (401, "invalid_code")


def test_code_is_valid_only_for_its_address(client, code):
    assert verify_code(client, code, "other@example.com").status_code == 401


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(599, 200), (600, 401)])
def test_code_expires_after_ten_minutes(client, code, clock, age_seconds, expected_status):
    clock.shift(timedelta(seconds=age_seconds))

    assert verify_code(client, code).status_code == expected_status


@pytest.mark.parametrize(("attempt_count", "expected_status"), [(4, 200), (5, 401)])
def test_five_wrong_attempts_void_the_code(client, code, attempt_count, expected_status):
    for _ in range(attempt_count):
        verify_code(client, build_wrong_code(code))

    assert verify_code(client, code).status_code == expected_status


def test_new_code_replaces_the_previous_one(client, clock, monkeypatch):
    random_values = iter([7, 8])
    monkeypatch.setattr("secrets.randbelow", lambda _: next(random_values))
    request_code(client)
    clock.shift(timedelta(seconds=30))
    request_code(client)

    assert verify_code(client, "000007").status_code == 401
    assert verify_code(client, "000008").status_code == 200


def test_code_works_once_among_parallel_requests(client, code):
    with ThreadPoolExecutor(10) as executor:
        responses = list(executor.map(verify_code, [client] * 10, [code] * 10))

    assert sorted(response.status_code for response in responses) == [200] + [401] * 9


def test_parallel_wrong_codes_get_five_comparisons(client, session, code):
    with ThreadPoolExecutor(12) as executor:
        list(executor.map(verify_code, [client] * 12, [build_wrong_code(code)] * 12))

    assert session.scalar(select(SignInCode.failed_attempt_count)) == 5


def test_code_that_is_deleted_during_its_verification_gets_401(client, engine, session, code):
    delete_codes_by_email(session, EMAIL, JWT_SECRET)

    with ThreadPoolExecutor() as executor:
        future = executor.submit(verify_code, client, code)
        wait_for_blocked_transaction(engine)
        session.commit()

    assert future.result().status_code == 401


@pytest.mark.parametrize(
    "email",
    [
        "",
        "fan",
        "fan@example",
        "Fan <fan@example.com>",
        "fan@example.com, other@example.com",
        "fan@example.com\r\nBcc: other@example.com",
        "=?utf-8?q?a=0Ab?=@example.com",
        "fan\0@example.com",
        "\ud800@example.com",
        "fän@example.com",
        f"{'a' * 250}@example.com",
        None,
    ],
    ids=ascii,
)
def test_invalid_address_gets_422_and_no_mail(client, sink, email):
    response = post_json(client, "/auth/code", {"email": email})

    assert response.status_code == 422
    assert sink.messages == []


@pytest.mark.parametrize("malformed_code", ["", "12345", "1234567", "12345a", "١٢٣٤٥٦", 123456])
def test_malformed_code_gets_422(client, malformed_code):
    assert verify_code(client, malformed_code).status_code == 422
