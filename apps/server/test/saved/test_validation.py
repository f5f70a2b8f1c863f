import pytest

from test.saved.items import build_body, build_result, list_items, post_item, save_item
from test.support.api import get_error

INVALID_FIELDS = {
    "empty title": {"title": ""},
    "blank title": {"title": " \u00a0 "},
    "zero-width title": {"title": "\u200b"},
    "title with NUL": {"title": "a\0b"},
    "title with a line break": {"title": "a\nb"},
    "title of 81 characters": {"title": "x" * 81},
    "incomplete result": {"result": {"verdict": "Clear effect"}},
    "unknown verdict": {"result": build_result(verdict="Certain")},
    "result of the other type": {"result": build_result("analysis")},
    "negative scrollY": {"viewState": {"section": "", "scrollY": -1}},
    "unknown key": {"userId": "other"},
}
INVALID_POST_FIELDS = INVALID_FIELDS | {
    "unknown type": {"type": "lineup"},
    "spec of the other type": {"spec": build_body("analysis")["spec"]},
    "later format version": {"formatVersion": 99},
    "title with a lone surrogate": {"title": "\ud800"},
    "result with a lone surrogate": {"result": build_result(headline="\ud800")},
    "result with NaN": {"result": build_result(diff=float("nan"))},
    "default title with NUL": {"result": build_result(title="a\0b")},
    "blank default title": {"result": build_result(title="")},
}


@pytest.mark.parametrize("fields", INVALID_POST_FIELDS.values(), ids=INVALID_POST_FIELDS)
def test_invalid_item_gets_422_and_is_not_saved(elite_client, fields):
    response = post_item(elite_client, build_body(**fields))

    assert get_error(response) == (422, "invalid_request")
    assert list_items(elite_client) == []


@pytest.mark.parametrize("fields", INVALID_FIELDS.values(), ids=INVALID_FIELDS)
def test_invalid_update_gets_422_and_changes_nothing(elite_client, fields):
    url = save_item(elite_client)
    expected_item = elite_client.get(url).json()

    response = elite_client.patch(url, json={"title": "Changed"} | fields)

    assert response.status_code == 422
    assert elite_client.get(url).json() == expected_item


def test_error_names_the_invalid_field_of_an_analysis_result(elite_client):
    url = save_item(elite_client, "analysis")

    response = elite_client.patch(url, json={"result": build_result("analysis", r2="high")})

    assert response.json()["message"].startswith("result.analysis.r2: ")


def test_item_over_256_kb_gets_413(elite_client):
    result = build_result(explanation="x" * 256 * 1024)

    response = post_item(elite_client, build_body(result=result))

    assert get_error(response) == (413, "payload_too_large")


def test_nul_inside_a_result_is_stored_unchanged(elite_client):
    url = save_item(elite_client, result=build_result(statLabel="a\0b"))

    assert elite_client.get(url).json()["result"]["statLabel"] == "a\0b"
