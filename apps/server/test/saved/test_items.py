from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from signal_caller.saved.schemas import SaveScenarioRequest
from signal_caller.saved.service import create_item
from test.saved.items import ITEM_TYPES, build_body, build_result, list_items, post_item, save_item
from test.support.api import create_client, get_error
from test.support.users import create_user


@pytest.fixture
def other_client(app, session):
    return create_client(app, create_user(session, "elite"))


@pytest.mark.parametrize("item_type", ITEM_TYPES)
def test_item_opens_with_the_saved_spec_and_result(elite_client, item_type):
    item = elite_client.get(save_item(elite_client, item_type)).json()

    assert {key: item[key] for key in ("type", "spec", "result")} == build_body(item_type)


def test_saving_and_opening_consume_no_run(elite_client):
    elite_client.get(save_item(elite_client))

    assert elite_client.get("/usage").json()["scenario"]["used"] == 0


def test_list_has_the_verdict_or_fit_but_no_result(elite_client):
    save_item(elite_client, result=build_result(verdict="Clear effect", diff=6.1))
    save_item(elite_client, "analysis", result=build_result("analysis", r2=0.06))

    analysis, scenario = list_items(elite_client)

    assert (scenario["preview"]["verdict"], scenario["preview"]["diff"]) == ("Clear effect", 6.1)
    assert analysis["preview"]["r2"] == 0.06
    assert "result" not in scenario


def test_free_user_cannot_save(free_client):
    response = post_item(free_client, build_body())

    assert get_error(response) == (403, "elite_required")


@pytest.mark.parametrize(
    ("result_title", "expected_title"),
    [("Rivers at home", "Rivers at home"), ("x" * 80, "x" * 80), ("x" * 81, "x" * 79 + "…")],
    ids=["short", "80 characters", "81 characters"],
)
def test_default_title_is_the_title_of_the_result(elite_client, result_title, expected_title):
    save_item(elite_client, result=build_result(title=result_title))

    assert list_items(elite_client)[0]["title"] == expected_title


@pytest.mark.parametrize("title", ["x", "🏈" * 80, "<b>100%</b> '; --"], ids=len)
def test_rename_stores_the_trimmed_text(elite_client, title):
    url = save_item(elite_client)

    elite_client.patch(url, json={"title": f" {title} "})

    assert elite_client.get(url).json()["title"] == title


def test_new_result_updates_the_preview_and_revision_but_not_the_title(elite_client):
    url = save_item(elite_client, title="My flex")

    elite_client.patch(url, json={"result": build_result(verdict="Not enough data")})

    item = elite_client.get(url).json()
    assert item["result"]["verdict"] == item["preview"]["verdict"] == "Not enough data"
    assert (item["title"], item["revision"]) == ("My flex", 2)


def test_delete_removes_only_that_item(elite_client):
    save_item(elite_client, title="Kept")

    response = elite_client.delete(save_item(elite_client))

    assert response.status_code == 204
    assert [item["title"] for item in list_items(elite_client)] == ["Kept"]


def test_repeated_id_creates_one_item(elite_client):
    item_id = str(uuid4())

    save_item(elite_client, id=item_id)
    save_item(elite_client, id=item_id)

    assert [item["id"] for item in list_items(elite_client)] == [item_id]


def test_id_of_another_users_item_creates_a_separate_item(elite_client, other_client):
    item_id = str(uuid4())
    url = save_item(elite_client, id=item_id, title="First")

    save_item(other_client, id=item_id, title="Second")

    assert elite_client.get(url).json()["title"] == "First"
    assert other_client.get(url).json()["title"] == "Second"


@pytest.mark.parametrize("method", ["GET", "PATCH", "DELETE"])
def test_another_users_item_is_404(elite_client, other_client, method):
    url = save_item(elite_client, title="Private")

    response = other_client.request(method, url, json={"title": "Changed"})

    assert response.status_code == 404
    assert list_items(other_client) == []
    assert elite_client.get(url).json()["title"] == "Private"


def test_parallel_saves_stop_at_200_items(session, elite_user, elite_client):
    for _ in range(198):
        create_item(session, elite_user, SaveScenarioRequest.model_validate(build_body()))
    session.commit()

    with ThreadPoolExecutor(8) as executor:
        responses = list(executor.map(post_item, [elite_client] * 8, [build_body()] * 8))

    error_codes = [response.json()["code"] for response in responses if response.is_client_error]
    assert error_codes == ["saved_limit_reached"] * 6
    assert len(list_items(elite_client)) == 200
