import pytest

from test.saved.items import ITEM_TYPES, build_body, build_result, list_items, save_item
from test.support.dataset import publish_dataset


@pytest.mark.parametrize("item_type", ITEM_TYPES)
@pytest.mark.parametrize(
    ("season", "week", "expected"),
    [(2026, 11, False), (2026, 12, False), (2026, 13, True), (2027, 1, True)],
)
def test_only_a_later_week_is_new_data(session, elite_client, item_type, season, week, expected):
    save_item(elite_client, item_type)

    publish_dataset(session, last_season=season, last_week=week)

    assert list_items(elite_client)[0]["hasNewData"] is expected


def test_rest_of_a_partial_week_is_new_data(session, elite_client):
    result = build_result()
    result["freshness"]["isWeekComplete"] = False
    save_item(elite_client, result=result)

    publish_dataset(session, last_season=2026, last_week=12)

    assert list_items(elite_client)[0]["hasNewData"] is True


def test_item_about_earlier_seasons_gets_no_new_data(session, elite_client):
    save_item(elite_client, spec=build_body()["spec"] | {"seasons": [2024, 2025]})

    publish_dataset(session, last_season=2026, last_week=13)

    assert list_items(elite_client)[0]["hasNewData"] is False


def test_current_result_clears_new_data(session, elite_client):
    url = save_item(elite_client)
    publish_dataset(session, last_season=2026, last_week=13)
    result = build_result()
    result["freshness"]["week"] = 13

    response = elite_client.patch(url, json={"result": result})

    assert response.json()["hasNewData"] is False
