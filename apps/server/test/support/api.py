"""Request and response helpers that tests of any endpoint share."""

import json

from fastapi.testclient import TestClient

from test.support.users import build_auth_headers


def create_client(app, user, **options):
    return TestClient(app, headers=build_auth_headers(user), **options)


def post_json(client, path, body):
    """Unlike httpx's encoder, `json.dumps` writes NaN and lone surrogates."""
    return client.post(path, content=json.dumps(body), headers={"Content-Type": "application/json"})


def build_filters(*items):
    return {"items": [{"field": field, "op": op, "values": values} for field, op, values in items]}


def get_error(response):
    return response.status_code, response.json().get("code")
