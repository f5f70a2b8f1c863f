import json
from datetime import timedelta
from urllib.parse import parse_qsl
from uuid import uuid4

import httpx
import jwt
import pytest

from signal_caller.billing.errors import InvalidReceiptError, StoreUnavailableError
from signal_caller.billing.verifier import StoreSubscription
from test.billing.mock_play_store import (
    CLIENT_EMAIL,
    PURCHASE_TOKEN,
    PURCHASES_URL,
    SERVICE_ACCOUNT_KEY,
    TOKEN_URL,
    build_google_error,
)
from test.billing.support import START_TIME


@pytest.fixture
def verifier(verifiers):
    return verifiers["google"]


def test_new_purchase_is_read_from_the_reply(verifier, play_store):
    user_id = uuid4()
    play_store.set_unacknowledged(
        externalAccountIdentifiers={"obfuscatedExternalAccountId": str(user_id)},
        linkedPurchaseToken="previous-token",
    )

    assert verifier.fetch_subscription(PURCHASE_TOKEN) == StoreSubscription(
        receipt=PURCHASE_TOKEN,
        status="active",
        expires_at=START_TIME + timedelta(days=30),
        will_renew=True,
        purchaser_id=user_id,
        needs_acknowledgement=True,
        replaced_receipt="previous-token",
    )


def test_access_token_is_requested_with_a_signed_assertion(verifier, play_store):
    play_store.set_active()

    verifier.fetch_subscription(PURCHASE_TOKEN)

    token_request, purchase_request = play_store.requests
    form = dict(parse_qsl(token_request.content.decode()))
    public_key = jwt.Key.load(SERVICE_ACCOUNT_KEY.public_key(), "RS256")
    claims = jwt.decode(form["assertion"], public_key, audience=TOKEN_URL)
    assert form["grant_type"] == "urn:ietf:params:oauth:grant-type:jwt-bearer"
    assert claims["iss"] == CLIENT_EMAIL
    assert claims["scope"] == "https://www.googleapis.com/auth/androidpublisher"
    assert claims["exp"] - claims["iat"] == 3600
    assert purchase_request.url == f"{PURCHASES_URL}/subscriptionsv2/tokens/{PURCHASE_TOKEN}"
    assert purchase_request.headers["Authorization"] == "Bearer access-token-1"


@pytest.mark.parametrize(("elapsed_minutes", "expected_request_count"), [(58, 1), (60, 2)])
def test_access_token_is_reused_until_it_expires(
    verifier, play_store, clock, elapsed_minutes, expected_request_count
):
    play_store.set_active()
    verifier.fetch_subscription(PURCHASE_TOKEN)
    clock.shift(timedelta(minutes=elapsed_minutes))

    verifier.fetch_subscription(PURCHASE_TOKEN)

    assert len(play_store.get_requests("token")) == expected_request_count


def test_rejected_access_token_is_replaced(verifier, play_store):
    play_store.set_active()
    play_store.responses_by_operation["get"] = build_google_error(401)
    with pytest.raises(StoreUnavailableError):
        verifier.fetch_subscription(PURCHASE_TOKEN)
    play_store.responses_by_operation.clear()

    verifier.fetch_subscription(PURCHASE_TOKEN)

    assert play_store.requests[-1].headers["Authorization"] == "Bearer access-token-2"


@pytest.mark.parametrize(
    ("state", "expected_status"),
    [
        ("ACTIVE", "active"),
        ("CANCELED", "active"),
        ("IN_GRACE_PERIOD", "grace_period"),
        ("ON_HOLD", "on_hold"),
        ("PAUSED", "paused"),
        ("PENDING", "pending"),
        ("EXPIRED", "ended"),
        ("PENDING_PURCHASE_CANCELED", "ended"),
        ("UNSPECIFIED", "ended"),
    ],
)
def test_state_is_mapped(verifier, play_store, state, expected_status):
    play_store.set_purchase(state)

    assert verifier.fetch_subscription(PURCHASE_TOKEN).status == expected_status


def test_license_tester_purchase_is_accepted(verifier, play_store):
    play_store.set_purchase(testPurchase={})

    assert verifier.fetch_subscription(PURCHASE_TOKEN).grants_elite


@pytest.mark.parametrize("state", ["PENDING", "PENDING_PURCHASE_CANCELED"])
def test_unpaid_purchase_does_not_replace_its_linked_token(verifier, play_store, state):
    play_store.set_purchase(state, expires_in=None, linkedPurchaseToken="previous-token")

    assert verifier.fetch_subscription(PURCHASE_TOKEN).replaced_receipt is None


def test_account_id_that_is_not_a_uuid_names_no_purchaser(verifier, play_store):
    play_store.set_active(purchaser_id="not-a-uuid")

    assert verifier.fetch_subscription(PURCHASE_TOKEN).purchaser_id is None


def test_purchase_of_another_product_is_invalid(verifier, play_store):
    play_store.set_purchase(product_id="coins")

    with pytest.raises(InvalidReceiptError):
        verifier.fetch_subscription(PURCHASE_TOKEN)


def test_purchase_token_stays_one_path_segment(verifier, play_store):
    with pytest.raises(InvalidReceiptError):
        verifier.fetch_subscription("a/b?c#d:e")

    assert play_store.requests[-1].url.raw_path.endswith(b"/tokens/a%2Fb%3Fc%23d%3Ae")


@pytest.mark.parametrize("status_code", [400, 404])
def test_rejected_purchase_token_is_invalid(verifier, play_store, status_code):
    play_store.responses_by_operation["get"] = build_google_error(status_code)

    with pytest.raises(InvalidReceiptError):
        verifier.fetch_subscription(PURCHASE_TOKEN)


def test_410_means_that_the_subscription_ended(verifier, play_store):
    play_store.responses_by_operation["get"] = build_google_error(410)

    assert verifier.fetch_subscription(PURCHASE_TOKEN).status == "ended"


@pytest.mark.parametrize("status_code", [401, 403, 409, 429, 500, 503])
def test_retryable_error_is_an_outage(verifier, play_store, status_code):
    play_store.responses_by_operation["get"] = build_google_error(status_code)

    with pytest.raises(StoreUnavailableError, match=f"HTTP {status_code}"):
        verifier.fetch_subscription(PURCHASE_TOKEN)


@pytest.mark.parametrize(
    ("operation", "response"),
    [
        ("token", httpx.Response(400, json={"error": "invalid_grant"})),
        ("token", httpx.Response(200, text="<html>")),
        ("get", httpx.Response(200, text="<html>")),
        ("get", httpx.Response(200, json={})),
    ],
)
def test_unusable_reply_is_an_outage(verifier, play_store, operation, response):
    play_store.responses_by_operation[operation] = response

    with pytest.raises(StoreUnavailableError):
        verifier.fetch_subscription(PURCHASE_TOKEN)


def test_acknowledgement_names_the_product_and_the_token(verifier, play_store):
    play_store.set_unacknowledged()

    verifier.acknowledge_purchase(PURCHASE_TOKEN)

    [request] = play_store.get_requests("acknowledge")
    assert request.url == (
        f"{PURCHASES_URL}/subscriptions/signal_caller_elite/tokens/{PURCHASE_TOKEN}:acknowledge"
    )


def test_cancellation_stops_renewals_on_behalf_of_the_user(verifier, play_store):
    play_store.set_active()

    verifier.cancel_subscription(PURCHASE_TOKEN)

    [request] = play_store.get_requests("cancel")
    assert request.url == f"{PURCHASES_URL}/subscriptionsv2/tokens/{PURCHASE_TOKEN}:cancel"
    assert json.loads(request.content) == {
        "cancellationContext": {"cancellationType": "USER_REQUESTED_STOP_RENEWALS"}
    }
