from datetime import timedelta
from uuid import uuid4

import httpx
import jwt
import pytest

from signal_caller.billing.errors import InvalidReceiptError, StoreUnavailableError
from signal_caller.billing.verifier import StoreSubscription
from test.billing.mock_app_store import (
    API_KEY,
    BUNDLE_ID,
    PRODUCTION_HOST,
    SANDBOX_HOST,
    TRANSACTION_ID,
    build_apple_error,
    build_last_transaction,
    get_unix_milliseconds,
)
from test.billing.support import START_TIME

UNAUTHENTICATED = httpx.Response(401, text="Unauthenticated\n\nRequest ID: 1")


@pytest.fixture
def verifier(verifiers):
    return verifiers["apple"]


def test_active_subscription_is_read_from_the_signed_payloads(verifier, app_store):
    user_id = uuid4()
    app_store.set_transaction("2000000555", appAccountToken=str(user_id))

    assert verifier.fetch_subscription("2000000555") == StoreSubscription(
        receipt=TRANSACTION_ID,
        status="active",
        expires_at=START_TIME + timedelta(days=30),
        will_renew=True,
        purchaser_id=user_id,
    )


def test_request_goes_to_production_with_a_signed_token(verifier, app_store):
    app_store.set_active()

    verifier.fetch_subscription(TRANSACTION_ID)

    [request] = app_store.requests
    token = request.headers["Authorization"].removeprefix("Bearer ")
    public_key = jwt.Key.load(API_KEY.public_key(), "ES256")
    claims = jwt.decode(token, public_key, audience="appstoreconnect-v1")
    assert request.url == f"https://{PRODUCTION_HOST}/inApps/v1/subscriptions/{TRANSACTION_ID}"
    assert jwt.get_unverified_header(token) == {"alg": "ES256", "kid": "2X9R4HXF34", "typ": "JWT"}
    assert (claims["iss"], claims["bid"]) == ("test-issuer", BUNDLE_ID)
    assert 0 < claims["exp"] - claims["iat"] <= 3600


@pytest.mark.parametrize(
    ("status", "expected_status"),
    [(1, "active"), (2, "ended"), (3, "on_hold"), (4, "grace_period"), (5, "ended")],
)
def test_status_is_mapped(verifier, app_store, status, expected_status):
    app_store.set_transaction(status=status)

    assert verifier.fetch_subscription(TRANSACTION_ID).status == expected_status


def test_grace_period_lasts_until_its_own_expiry_date(verifier, app_store):
    app_store.set_transaction(
        status=4,
        expires_in=-timedelta(days=2),
        renewal_fields={"gracePeriodExpiresDate": get_unix_milliseconds(timedelta(days=14))},
    )

    assert verifier.fetch_subscription(TRANSACTION_ID).expires_at == START_TIME + timedelta(days=14)


def test_active_elite_subscription_is_chosen_among_several(verifier, app_store):
    app_store.transactions[PRODUCTION_HOST, TRANSACTION_ID] = [
        build_last_transaction(1, timedelta(days=90), "1", productId="another_product"),
        build_last_transaction(5, timedelta(days=60), "2"),
        build_last_transaction(1, timedelta(days=30), "3"),
    ]

    assert verifier.fetch_subscription(TRANSACTION_ID).receipt == "3"


@pytest.mark.parametrize("fields", [{"bundleId": "com.example.other"}, {"productId": "coins"}])
def test_purchase_for_another_app_or_product_is_invalid(verifier, app_store, fields):
    app_store.set_transaction(**fields)

    with pytest.raises(InvalidReceiptError):
        verifier.fetch_subscription(TRANSACTION_ID)


@pytest.mark.parametrize("receipt", ["12a", "12/34", "١٢٣", "123\n", "1" * 33])
def test_malformed_transaction_id_is_invalid_without_a_request(verifier, app_store, receipt):
    with pytest.raises(InvalidReceiptError):
        verifier.fetch_subscription(receipt)

    assert app_store.requests == []


@pytest.mark.parametrize("response", [build_apple_error(4040010), UNAUTHENTICATED])
def test_sandbox_is_asked_after_production(verifier, app_store, response):
    app_store.responses_by_host[PRODUCTION_HOST] = response
    app_store.set_transaction(host=SANDBOX_HOST)

    assert verifier.fetch_subscription(TRANSACTION_ID).status == "active"
    assert [request.url.host for request in app_store.requests] == [PRODUCTION_HOST, SANDBOX_HOST]


@pytest.mark.parametrize("error_code", [4000006, 4040010])
def test_rejected_transaction_id_is_invalid(verifier, app_store, error_code):
    app_store.responses_by_host[PRODUCTION_HOST] = build_apple_error(error_code)

    with pytest.raises(InvalidReceiptError):
        verifier.fetch_subscription(TRANSACTION_ID)


@pytest.mark.parametrize("host", [PRODUCTION_HOST, SANDBOX_HOST])
@pytest.mark.parametrize("error_code", [4040002, 4040004, 4040006, 4290000, 5000000, 5000001])
def test_retryable_error_is_an_outage(verifier, app_store, host, error_code):
    app_store.responses_by_host[host] = build_apple_error(error_code)

    with pytest.raises(StoreUnavailableError):
        verifier.fetch_subscription(TRANSACTION_ID)


@pytest.mark.parametrize("sandbox_response", [UNAUTHENTICATED, build_apple_error(4040010)])
def test_production_401_does_not_invalidate_the_receipt(verifier, app_store, sandbox_response):
    app_store.responses_by_host = {PRODUCTION_HOST: UNAUTHENTICATED, SANDBOX_HOST: sandbox_response}

    with pytest.raises(StoreUnavailableError, match="HTTP 401"):
        verifier.fetch_subscription(TRANSACTION_ID)


@pytest.mark.parametrize("status_code", [200, 404, 502])
def test_reply_that_is_not_json_is_an_outage(verifier, app_store, status_code):
    app_store.responses_by_host[PRODUCTION_HOST] = httpx.Response(status_code, text="<html>")

    with pytest.raises(StoreUnavailableError):
        verifier.fetch_subscription(TRANSACTION_ID)


@pytest.mark.parametrize(
    "fields", [{"status": 6}, {"signedTransactionInfo": "not-a-jws"}, {"signedRenewalInfo": None}]
)
def test_malformed_transaction_is_an_outage(verifier, app_store, fields):
    app_store.transactions[PRODUCTION_HOST, TRANSACTION_ID] = [build_last_transaction() | fields]

    with pytest.raises(StoreUnavailableError):
        verifier.fetch_subscription(TRANSACTION_ID)
