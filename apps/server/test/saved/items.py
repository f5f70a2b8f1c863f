"""Request bodies built from the format fixtures, which hold data through 2026 Week 12."""

import json
from pathlib import Path

from signal_caller.saved.schemas import FORMAT_VERSION
from test.support.api import post_json

FIXTURE_DIRECTORY = Path(__file__).parent / "fixtures"
ITEM_TYPES = ["scenario", "analysis"]


def load_fixture(item_type, format_version=FORMAT_VERSION):
    return json.loads((FIXTURE_DIRECTORY / f"v{format_version}/{item_type}.json").read_bytes())


def build_body(item_type="scenario", **overrides):
    fixture = load_fixture(item_type)
    return {key: fixture[key] for key in ("type", "spec", "result")} | overrides


def build_result(item_type="scenario", **overrides):
    return load_fixture(item_type)["result"] | overrides


def post_item(client, body):
    return post_json(client, "/saved", body)


def save_item(client, item_type="scenario", **overrides):
    """Save an item and return its URL."""
    response = post_item(client, build_body(item_type, **overrides))
    assert response.status_code == 201, response.text
    return f"/saved/{response.json()['id']}"


def list_items(client):
    return client.get("/saved").json()["items"]
