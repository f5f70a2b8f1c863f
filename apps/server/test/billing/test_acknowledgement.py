from datetime import timedelta

from test.billing.mock_play_store import build_google_error
from test.billing.support import get_account, post_receipt
from test.support.api import get_error


def test_new_purchase_is_acknowledged_once(free_client, play_store):
    play_store.set_unacknowledged()

    post_receipt(free_client, play_store)
    post_receipt(free_client, play_store)

    assert len(play_store.get_requests("acknowledge")) == 1


def test_failed_acknowledgement_grants_elite_and_is_retried(
    free_client, play_store, clock, run_billing_jobs
):
    play_store.set_unacknowledged()
    play_store.responses_by_operation["acknowledge"] = build_google_error(503)
    account = post_receipt(free_client, play_store).json()
    play_store.responses_by_operation.clear()
    clock.shift(timedelta(minutes=5))

    run_billing_jobs()

    purchase = play_store.purchases[play_store.receipt]
    assert account["plan"] == "elite"
    assert purchase["acknowledgementState"] == "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"


def test_pending_purchase_is_neither_granted_nor_acknowledged(free_client, play_store):
    play_store.set_unacknowledged("PENDING", expires_in=None)

    response = post_receipt(free_client, play_store)

    assert get_error(response) == (409, "purchase_pending")
    assert get_account(free_client)["plan"] == "free"
    assert play_store.get_requests("acknowledge") == []


def test_job_does_not_acknowledge_a_purchase_that_is_still_pending(
    free_client, play_store, clock, run_billing_jobs
):
    play_store.set_unacknowledged("PENDING", expires_in=None)
    post_receipt(free_client, play_store)
    clock.shift(timedelta(hours=6))

    run_billing_jobs()

    assert len(play_store.get_requests("get")) == 2
    assert play_store.get_requests("acknowledge") == []


def test_job_delivers_a_pending_purchase_once_it_is_paid(
    free_client, play_store, clock, run_billing_jobs
):
    play_store.set_unacknowledged("PENDING", expires_in=None)
    post_receipt(free_client, play_store)
    play_store.set_unacknowledged("ACTIVE")
    clock.shift(timedelta(hours=6))

    run_billing_jobs()

    assert get_account(free_client)["plan"] == "elite"
    assert len(play_store.get_requests("acknowledge")) == 1


def test_purchase_of_another_account_is_not_acknowledged(free_client, elite_user, play_store):
    identifiers = {"obfuscatedExternalAccountId": str(elite_user.id)}
    play_store.set_unacknowledged(externalAccountIdentifiers=identifiers)

    post_receipt(free_client, play_store)

    assert play_store.get_requests("acknowledge") == []
