from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import select

from dev.fake_verifier import create_fake_verifiers
from dev.users import set_plan
from signal_caller.saved.models import SavedItem
from signal_caller.saved.retention import delete_expired_items
from test.saved.items import build_result, save_item
from test.support.api import get_error

DOWNGRADE_TIME = datetime(2026, 1, 1, 12, tzinfo=UTC)
DELETION_TIME = datetime(2026, 4, 1, 12, tzinfo=UTC)


@pytest.fixture
def verifiers():
    return create_fake_verifiers()


@pytest.fixture
def url(session, elite_user, elite_client):
    """The URL of an item whose owner, the user of `elite_client`, has since been downgraded."""
    url = save_item(elite_client)
    set_plan(elite_user, "free", DOWNGRADE_TIME)
    session.commit()
    return url


def test_list_has_no_deletion_time_for_an_elite_user(elite_client):
    assert elite_client.get("/saved").json() == {"items": [], "deletesAt": None}


def test_list_has_the_deletion_time_after_a_downgrade(elite_client, url):
    assert elite_client.get("/saved").json()["deletesAt"] == "2026-04-01T12:00:00Z"


@pytest.mark.parametrize("update", [{"title": "Changed"}, {"result": build_result()}])
def test_content_is_read_only_after_a_downgrade(elite_client, url, update):
    response = elite_client.patch(url, json=update)

    assert get_error(response) == (403, "elite_required")


def test_item_still_reopens_as_it_was_left_after_a_downgrade(elite_client, url):
    view_state = {"section": "games", "scrollY": 300}

    elite_client.patch(url, json={"viewState": view_state})

    assert elite_client.get(url).json()["viewState"] == view_state


def test_owner_can_still_delete_after_a_downgrade(elite_client, url):
    assert elite_client.delete(url).status_code == 204


@pytest.mark.parametrize(("offset_seconds", "expected_status"), [(-1, 200), (0, 404)])
def test_job_deletes_items_90_days_after_the_downgrade(
    session, elite_client, url, time_machine, offset_seconds, expected_status
):
    time_machine.move_to(DELETION_TIME + timedelta(seconds=offset_seconds), tick=False)

    delete_expired_items(session)

    assert elite_client.get(url).status_code == expected_status


def test_subscribing_again_keeps_the_items(session, elite_user, elite_client, url, time_machine):
    time_machine.move_to(DELETION_TIME)
    receipt = {"store": "apple", "receipt": f"fake:{elite_user.id}:1"}
    elite_client.post("/billing/receipt", json=receipt)

    delete_expired_items(session)

    assert elite_client.patch(url, json={"title": "Writable"}).status_code == 200


def test_account_deletion_deletes_the_items(session, elite_client):
    save_item(elite_client)

    elite_client.delete("/account")

    assert session.scalars(select(SavedItem)).all() == []
