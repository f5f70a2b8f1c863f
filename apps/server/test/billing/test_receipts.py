import logging
from datetime import timedelta

import httpx
import pytest

from test.billing.mock_play_store import build_google_error
from test.billing.support import OUTAGE, START_TIME, buy_subscription, get_account, post_receipt
from test.support.api import create_client, get_error
from test.support.users import create_user


def test_new_account_is_free(free_client, free_user):
    assert get_account(free_client) == {
        "id": str(free_user.id),
        "email": free_user.auth_subject,
        "plan": "free",
        "planRenewsAt": None,
        "willRenew": False,
        "store": None,
        "hasPaymentIssue": False,
        "renewingStores": [],
    }


def test_valid_receipt_grants_elite(free_client, free_user, store):
    store.set_active(purchaser_id=free_user.id)

    response = post_receipt(free_client, store)

    assert response.json() == {
        "id": str(free_user.id),
        "email": free_user.auth_subject,
        "plan": "elite",
        "planRenewsAt": "2026-10-31T12:00:00Z",
        "willRenew": True,
        "store": store.name,
        "hasPaymentIssue": False,
        "renewingStores": [store.name],
    }
    assert free_client.get("/usage").json()["scenario"]["limit"] == 100


def test_repeated_receipt_returns_the_same_account(free_client, store):
    buy_subscription(free_client, store)
    expected_account = get_account(free_client)

    assert post_receipt(free_client, store).json() == expected_account


def test_cancelled_subscription_is_elite_until_it_expires(free_client, store):
    store.set_active(will_renew=False)

    account = post_receipt(free_client, store).json()

    assert (account["plan"], account["willRenew"], account["renewingStores"]) == (
        "elite",
        False,
        [],
    )


def test_grace_period_is_elite_with_a_payment_issue(free_client, play_store):
    play_store.set_purchase("IN_GRACE_PERIOD")

    account = post_receipt(free_client, play_store).json()

    assert (account["plan"], account["hasPaymentIssue"]) == ("elite", True)


def test_subscribing_clears_the_downgrade_time(app, session, store):
    user = create_user(session, downgraded_at=START_TIME - timedelta(days=10))

    buy_subscription(create_client(app, user), store)

    session.refresh(user)
    assert user.downgraded_at is None


def test_unknown_receipt_is_refused(free_client, store):
    response = post_receipt(free_client, store)

    assert get_error(response) == (422, "invalid_receipt")
    assert get_account(free_client)["plan"] == "free"


@pytest.mark.parametrize("method_name", ["set_expired", "set_refunded", "set_on_hold"])
def test_inactive_subscription_is_refused(free_client, store, method_name):
    getattr(store, method_name)()

    response = post_receipt(free_client, store)

    assert get_error(response) == (422, "subscription_inactive")
    assert get_account(free_client)["plan"] == "free"


@pytest.mark.parametrize("will_renew", [True, False])
def test_active_status_past_its_expiry_date_is_refused(free_client, store, will_renew):
    store.set_active(expires_in=-timedelta(hours=2), will_renew=will_renew)

    assert get_error(post_receipt(free_client, store)) == (422, "subscription_inactive")


def test_expired_receipt_leaves_another_subscription_in_force(free_client, app_store, play_store):
    buy_subscription(free_client, app_store)
    expected_account = get_account(free_client)
    play_store.set_expired()

    post_receipt(free_client, play_store)

    assert get_account(free_client) == expected_account


def test_account_lists_every_store_that_renews(free_client, app_store, play_store):
    buy_subscription(free_client, app_store)
    buy_subscription(free_client, play_store, expires_in=timedelta(days=40))

    account = get_account(free_client)

    assert (account["store"], account["renewingStores"]) == ("google", ["apple", "google"])


@pytest.mark.parametrize("error", [OUTAGE, httpx.ReadTimeout(""), httpx.ConnectError("")])
def test_outage_grants_nothing(free_client, store, error):
    store.set_active()
    store.transport_error = error

    response = post_receipt(free_client, store)

    assert get_error(response) == (503, "store_unavailable")
    assert get_account(free_client)["plan"] == "free"


@pytest.mark.parametrize(
    "fields",
    [
        {"store": "amazon"},
        {"receipt": ""},
        {"receipt": ".."},
        {"receipt": "a\x00b"},
        {"receipt": "a" * 2001},
        {"receipt": 123},
        {"plan": "elite"},
    ],
)
def test_malformed_request_reaches_no_store(free_client, play_store, fields):
    body = {"store": "google", "receipt": "token"} | fields

    response = free_client.post("/billing/receipt", json=body)

    assert get_error(response) == (422, "invalid_request")
    assert play_store.requests == []


def test_receipt_requires_a_session(anonymous_client, store):
    assert get_error(post_receipt(anonymous_client, store)) == (401, "unauthorized")


def test_logs_hold_no_receipt(free_client, play_store, caplog):
    caplog.set_level(logging.INFO)
    play_store.responses_by_operation["get"] = build_google_error(500)

    post_receipt(free_client, play_store)

    assert "HTTP 500" in caplog.text
    assert play_store.receipt not in caplog.text
