from datetime import UTC, datetime, timedelta

import pytest

from test.saved.items import list_items, save_item

DIAGNOSTICS = {"section": "diagnostics", "scrollY": 940}
TOP = {"section": "", "scrollY": 0}


@pytest.fixture
def url(elite_client, time_machine):
    """The URL of an item that was saved an hour ago."""
    time_machine.move_to(datetime.now(UTC))
    url = save_item(elite_client, title="Older")
    time_machine.shift(timedelta(hours=1))
    return url


def record_view(client, url, view_state, age_minutes):
    opened_at = datetime.now(UTC) - timedelta(minutes=age_minutes)
    client.patch(url, json={"viewState": view_state, "lastOpenedAt": opened_at.isoformat()})


def test_item_is_saved_with_its_view_state(elite_client):
    url = save_item(elite_client, viewState=DIAGNOSTICS)

    assert elite_client.get(url).json()["viewState"] == DIAGNOSTICS


def test_view_moves_the_item_to_the_top_of_the_list(elite_client, url):
    save_item(elite_client, title="Newer")

    elite_client.patch(url, json={"viewState": DIAGNOSTICS})

    assert [item["title"] for item in list_items(elite_client)] == ["Older", "Newer"]


def test_download_and_rename_keep_the_order(elite_client, url):
    save_item(elite_client, title="Newer")

    elite_client.get(url)
    elite_client.patch(url, json={"title": "Renamed"})

    assert [item["title"] for item in list_items(elite_client)] == ["Newer", "Renamed"]


def test_opening_without_a_view_state_keeps_the_stored_one(elite_client, url):
    record_view(elite_client, url, DIAGNOSTICS, age_minutes=10)

    record_view(elite_client, url, None, age_minutes=0)

    assert elite_client.get(url).json()["viewState"] == DIAGNOSTICS


def test_delayed_older_view_does_not_overwrite_a_newer_one(elite_client, url):
    record_view(elite_client, url, DIAGNOSTICS, age_minutes=10)

    record_view(elite_client, url, TOP, age_minutes=20)

    assert elite_client.get(url).json()["viewState"] == DIAGNOSTICS


def test_view_from_the_future_does_not_block_later_ones(elite_client, url):
    record_view(elite_client, url, TOP, age_minutes=-600)

    record_view(elite_client, url, DIAGNOSTICS, age_minutes=0)

    assert elite_client.get(url).json()["viewState"] == DIAGNOSTICS
