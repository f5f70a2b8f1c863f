from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from test.billing.support import buy_subscription, get_account, post_receipt
from test.support.api import create_client, get_error
from test.support.users import create_user


@pytest.fixture
def other_user(session):
    return create_user(session)


@pytest.fixture
def other_client(app, other_user):
    return create_client(app, other_user)


def test_subscription_belongs_to_its_purchaser_before_delivery(other_client, free_user, store):
    store.set_active(purchaser_id=free_user.id)

    response = post_receipt(other_client, store)

    assert get_error(response) == (409, "receipt_in_use")
    assert get_account(other_client)["plan"] == "free"


def test_subscription_without_a_purchaser_stays_with_its_holder(free_client, other_client, store):
    buy_subscription(free_client, store)

    response = post_receipt(other_client, store)

    assert get_error(response) == (409, "receipt_in_use")
    assert get_account(free_client)["plan"] == "elite"


def test_renewal_transaction_belongs_to_the_same_holder(free_client, other_client, app_store):
    buy_subscription(free_client, app_store)
    app_store.set_transaction("2000000777")

    response = post_receipt(other_client, app_store, "2000000777")

    assert get_error(response) == (409, "receipt_in_use")


def test_deleted_purchasers_subscription_can_be_restored(
    free_client, free_user, other_client, store
):
    buy_subscription(free_client, store, purchaser_id=free_user.id)
    free_client.delete("/account")

    assert post_receipt(other_client, store).json()["plan"] == "elite"


def test_subscription_moves_when_the_store_names_a_new_purchaser(
    free_client, free_user, other_client, other_user, app_store
):
    buy_subscription(free_client, app_store, purchaser_id=free_user.id)

    buy_subscription(other_client, app_store, purchaser_id=other_user.id)

    assert get_account(other_client)["plan"] == "elite"
    assert get_account(free_client)["plan"] == "free"


def test_parallel_requests_grant_one_account(app, session, store):
    store.set_active()
    clients = [create_client(app, create_user(session)) for _ in range(8)]

    with ThreadPoolExecutor(len(clients)) as executor:
        responses = list(executor.map(lambda client: post_receipt(client, store), clients))

    assert sorted(response.status_code for response in responses) == [200] + [409] * 7
    assert [get_account(client)["plan"] for client in clients].count("elite") == 1


def test_replacement_token_belongs_to_the_holder_of_the_linked_token(
    free_client, other_client, play_store
):
    buy_subscription(free_client, play_store)
    play_store.set_purchase(purchase_token="new-token", linkedPurchaseToken=play_store.receipt)

    response = post_receipt(other_client, play_store, "new-token")

    assert get_error(response) == (409, "receipt_in_use")


def test_replaced_token_never_grants_elite_again(free_client, play_store):
    buy_subscription(free_client, play_store, expires_in=timedelta(days=365))
    play_store.set_purchase(purchase_token="new-token", linkedPurchaseToken=play_store.receipt)
    post_receipt(free_client, play_store, "new-token")

    response = post_receipt(free_client, play_store)

    assert get_error(response) == (422, "subscription_inactive")
    assert get_account(free_client)["planRenewsAt"] == "2026-10-31T12:00:00Z"
