from datetime import timedelta

import pytest
from sqlalchemy import select

from signal_caller.auth.codes import issue_code
from signal_caller.billing.models import PendingCancellation
from signal_caller.database import Base
from signal_caller.usage.models import DailyUsage
from test.billing.mock_play_store import build_google_error
from test.billing.support import OUTAGE, START_TIME, buy_subscription, get_account
from test.support.api import get_error


def get_populated_table_names(session):
    return {
        name
        for name, table in Base.metadata.tables.items()
        if session.execute(select(table).limit(1)).first()
    }


def get_queued_tokens(session):
    return session.scalars(select(PendingCancellation.purchase_token)).all()


def test_deletion_removes_every_row_about_the_user(
    free_client, free_user, session, settings, store
):
    buy_subscription(free_client, store)
    session.add(DailyUsage(user_id=free_user.id, day=START_TIME.date(), scenario_runs=3))
    issue_code(session, free_user.auth_subject, "192.0.2.1", settings)

    response = free_client.delete("/account")

    assert response.status_code == 204
    assert get_populated_table_names(session) == set()


def test_every_table_with_a_user_id_cascades_from_the_user():
    actions_by_table = {
        name: [(key.target_fullname, key.ondelete) for key in table.c.user_id.foreign_keys]
        for name, table in Base.metadata.tables.items()
        if "user_id" in table.c
    }

    assert "saved_items" in actions_by_table
    assert actions_by_table == {name: [("users.id", "CASCADE")] for name in actions_by_table}


def test_deletion_ends_the_session_token(free_client):
    free_client.delete("/account")

    assert get_error(free_client.get("/account")) == (401, "unauthorized")


def test_deletion_leaves_other_users(free_client, elite_client, play_store):
    buy_subscription(elite_client, play_store)

    free_client.delete("/account")

    assert get_account(elite_client)["store"] == "google"
    assert play_store.requests == []


def test_deletion_requires_a_session(anonymous_client):
    assert get_error(anonymous_client.delete("/account")) == (401, "unauthorized")


def test_deletion_cancels_a_google_subscription_once(free_client, play_store, run_billing_jobs):
    buy_subscription(free_client, play_store)

    free_client.delete("/account")
    request_count = len(play_store.get_requests("cancel"))
    run_billing_jobs()

    assert request_count == len(play_store.get_requests("cancel")) == 1


def test_deletion_cancels_a_subscription_that_is_on_hold(free_client, play_store, clock):
    buy_subscription(free_client, play_store)
    clock.shift(timedelta(days=30))
    play_store.set_on_hold()

    free_client.delete("/account")

    assert len(play_store.get_requests("cancel")) == 1


def test_deletion_sends_nothing_to_apple(free_client, app_store):
    buy_subscription(free_client, app_store)

    free_client.delete("/account")

    assert app_store.requests == []


def test_deletion_during_an_outage_keeps_only_the_purchase_token(free_client, play_store, session):
    buy_subscription(free_client, play_store)
    play_store.transport_error = OUTAGE

    response = free_client.delete("/account")

    assert response.status_code == 204
    assert get_populated_table_names(session) == {"pending_cancellations"}
    assert session.execute(select(PendingCancellation.__table__)).all() == [(play_store.receipt,)]


def test_job_sends_the_cancellation_after_an_outage(
    free_client, play_store, session, run_billing_jobs
):
    buy_subscription(free_client, play_store)
    play_store.transport_error = OUTAGE
    free_client.delete("/account")
    play_store.transport_error = None
    play_store.requests.clear()

    run_billing_jobs()

    assert len(play_store.get_requests("cancel")) == 1
    assert get_queued_tokens(session) == []


@pytest.mark.parametrize("status_code", [400, 401, 403, 404, 409, 429, 500])
def test_cancellation_stays_queued_while_the_subscription_renews(
    free_client, play_store, session, status_code
):
    buy_subscription(free_client, play_store)
    play_store.responses_by_operation["cancel"] = build_google_error(status_code)

    free_client.delete("/account")

    assert get_queued_tokens(session) == [play_store.receipt]


@pytest.mark.parametrize("status_code", [400, 410])
def test_refused_cancellation_of_an_expired_subscription_leaves_the_queue(
    free_client, play_store, session, status_code
):
    buy_subscription(free_client, play_store)
    play_store.set_expired()
    play_store.responses_by_operation["cancel"] = build_google_error(status_code)

    free_client.delete("/account")

    assert get_queued_tokens(session) == []


def test_check_that_overlaps_a_deletion_saves_nothing(
    free_client, app_store, session, clock, run_billing_jobs, monkeypatch
):
    buy_subscription(free_client, app_store)
    clock.shift(timedelta(hours=6))
    handle_request = app_store.handle_request

    def delete_account_and_reply(request):
        free_client.delete("/account")
        return handle_request(request)

    monkeypatch.setattr(app_store, "handle_request", delete_account_and_reply)

    run_billing_jobs()

    assert get_populated_table_names(session) == set()
