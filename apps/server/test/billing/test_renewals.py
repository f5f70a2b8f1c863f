from datetime import timedelta

import pytest
from sqlalchemy import select

from signal_caller.billing.models import Subscription
from signal_caller.billing.subscriptions import save_subscription
from signal_caller.billing.verifier import StoreSubscription
from test.billing.support import OUTAGE, START_TIME, buy_subscription, get_account, post_receipt
from test.support.api import create_client
from test.support.users import create_user

BILLING_PERIOD = timedelta(days=30)


@pytest.fixture(params=["scheduled job", "request"])
def check_plan(request, run_billing_jobs, free_client, free_user, session):
    """Runs a test once for each trigger of a check. Returns the user as stored afterwards."""

    def run_check():
        if request.param == "request":
            free_client.get("/usage").raise_for_status()
        else:
            run_billing_jobs()
        session.refresh(free_user)
        return free_user

    return run_check


def test_renewal_extends_elite(free_client, store, clock, check_plan):
    buy_subscription(free_client, store)
    clock.shift(BILLING_PERIOD)
    store.set_active()

    user = check_plan()

    assert (user.plan, user.downgraded_at) == ("elite", None)
    assert user.plan_renews_at == START_TIME + 2 * BILLING_PERIOD


def test_lapse_ends_elite(free_client, store, clock, check_plan):
    buy_subscription(free_client, store)
    clock.shift(BILLING_PERIOD)
    store.set_expired()

    user = check_plan()

    assert (user.plan, user.plan_renews_at) == ("free", None)
    assert user.downgraded_at == START_TIME + BILLING_PERIOD


def test_outage_at_expiry_keeps_elite(free_client, store, clock, check_plan):
    buy_subscription(free_client, store)
    clock.shift(BILLING_PERIOD + timedelta(days=3))
    store.transport_error = OUTAGE

    assert check_plan().plan == "elite"


def test_unsettled_renewal_keeps_elite(free_client, store, clock, check_plan):
    buy_subscription(free_client, store)
    clock.shift(BILLING_PERIOD + timedelta(minutes=10))

    assert check_plan().plan == "elite"


def test_cancelled_subscription_ends_at_its_expiry_time(free_client, store, clock, check_plan):
    buy_subscription(free_client, store, will_renew=False)
    clock.shift(BILLING_PERIOD)

    assert check_plan().plan == "free"


def test_store_is_not_asked_before_a_check_is_due(free_client, store, clock, check_plan):
    buy_subscription(free_client, store)
    clock.shift(timedelta(hours=5))

    check_plan()

    assert store.requests == []


def test_request_that_finds_a_lapse_gets_the_free_limits(free_client, store, clock):
    buy_subscription(free_client, store)
    clock.shift(BILLING_PERIOD)
    store.set_expired()

    assert free_client.get("/usage").json()["scenario"]["limit"] == 5


def test_outage_delays_one_request_per_retry_interval(free_client, store, clock):
    buy_subscription(free_client, store)
    clock.shift(BILLING_PERIOD)
    store.transport_error = OUTAGE

    for _ in range(10):
        get_account(free_client)
        clock.shift(timedelta(minutes=1))

    assert len(store.requests) == 2


def test_elite_without_a_subscription_ends_at_its_renewal_time(elite_client, clock):
    plan_before_expiry = get_account(elite_client)["plan"]
    clock.shift(BILLING_PERIOD)

    assert (plan_before_expiry, get_account(elite_client)["plan"]) == ("elite", "free")


def test_job_finds_a_refund_within_six_hours(free_client, store, clock, run_billing_jobs):
    buy_subscription(free_client, store)
    store.set_refunded()
    clock.shift(timedelta(hours=6))

    run_billing_jobs()

    assert get_account(free_client)["plan"] == "free"


def test_failed_renewal_is_free_with_a_payment_issue(free_client, store, clock):
    buy_subscription(free_client, store)
    clock.shift(BILLING_PERIOD)
    store.set_on_hold()

    account = get_account(free_client)

    assert (account["plan"], account["hasPaymentIssue"]) == ("free", True)
    assert account["renewingStores"] == [store.name]


@pytest.mark.parametrize("method_name", ["set_on_hold", "set_expired"])
def test_job_restores_elite_when_payments_resume(
    free_client, store, clock, run_billing_jobs, method_name
):
    getattr(store, method_name)()
    post_receipt(free_client, store)
    clock.shift(timedelta(days=10))
    store.set_active()

    run_billing_jobs()

    assert get_account(free_client)["plan"] == "elite"


def test_checks_stop_60_days_after_expiry(free_client, store, clock, run_billing_jobs):
    store.set_expired()
    post_receipt(free_client, store)
    clock.shift(timedelta(days=60))
    run_billing_jobs()
    store.requests.clear()
    clock.shift(timedelta(days=1))

    run_billing_jobs()

    assert store.requests == []


@pytest.mark.parametrize(("elapsed_days", "expected_plan"), [(29, "elite"), (30, "free")])
def test_receipt_that_the_store_stops_recognizing_lasts_its_paid_period(
    free_client, store, clock, run_billing_jobs, elapsed_days, expected_plan
):
    buy_subscription(free_client, store)
    store.clear_purchases()
    clock.shift(timedelta(days=elapsed_days))

    run_billing_jobs()

    assert get_account(free_client)["plan"] == expected_plan


def test_new_original_transaction_id_replaces_the_checked_one(
    free_client, app_store, clock, run_billing_jobs, session
):
    buy_subscription(free_client, app_store)
    clock.shift(BILLING_PERIOD)
    app_store.set_transaction(original_transaction_id="42")

    run_billing_jobs()

    statuses = session.execute(select(Subscription.receipt, Subscription.status)).all()
    assert dict(statuses) == {app_store.receipt: "replaced", "42": "active"}


def test_earlier_apple_subscription_can_become_the_current_one_again(
    free_client, app_store, clock, check_plan
):
    buy_subscription(free_client, app_store)
    clock.shift(BILLING_PERIOD)
    app_store.set_transaction(original_transaction_id="42")
    check_plan()
    clock.shift(BILLING_PERIOD)
    app_store.set_transaction("42", original_transaction_id=app_store.receipt)

    assert check_plan().plan_renews_at == START_TIME + 3 * BILLING_PERIOD


def test_job_skips_a_failing_store_and_checks_the_other(
    app, session, free_client, app_store, play_store, clock, run_billing_jobs
):
    for transaction_id in map(str, range(100, 112)):
        app_store.set_transaction(transaction_id, original_transaction_id=transaction_id)
        post_receipt(create_client(app, create_user(session)), app_store, transaction_id)
    buy_subscription(free_client, play_store)
    play_store.set_refunded()
    app_store.requests.clear()
    app_store.transport_error = OUTAGE
    clock.shift(timedelta(hours=6))

    run_billing_jobs()

    assert len(app_store.requests) == 10
    assert get_account(free_client)["plan"] == "free"


def test_late_reply_does_not_overwrite_a_newer_state(free_client, free_user, app_store, session):
    buy_subscription(free_client, app_store)
    stale_state = StoreSubscription(app_store.receipt, "ended")
    fetched_at = START_TIME - timedelta(seconds=1)

    subscription = save_subscription(session, "apple", stale_state, free_user.id, fetched_at)

    assert subscription.status == "active"


def test_refresh_shows_a_cancellation_at_once(free_client, store):
    buy_subscription(free_client, store)
    store.set_active(will_renew=False)

    account = free_client.post("/billing/refresh").json()

    assert (account["plan"], account["willRenew"]) == ("elite", False)


def test_refresh_during_an_outage_returns_the_last_known_state(free_client, store):
    buy_subscription(free_client, store)
    expected_account = get_account(free_client)
    store.transport_error = OUTAGE

    assert free_client.post("/billing/refresh").json() == expected_account
