import json

from dev.sample_dataset.league import PLAYER_IDS_BY_NAME
from signal_caller.dataset.catalog.fields import FIELDS
from test.support.api import build_filters

# In the sample dataset. Six of his games went to overtime.
RECEIVER_ID = PLAYER_IDS_BY_NAME["Amari Lockridge"]
IDEMPOTENCY_HEADER = {"Idempotency-Key": "run-1"}


def build_spec(subject=RECEIVER_ID, fields=("targets",), filters=(), strength=None, **overrides):
    """`filters` holds (field, op, values) tuples, and `strength` is λ."""
    return {
        "subject": subject,
        "response": "fpPpr",
        "predictors": [build_predictor(field_id) for field_id in fields],
        "model": "linear",
        "reg": "none",
        "lambda": strength,
        "filters": build_filters(*filters),
    } | overrides


def build_predictor(field_id, **overrides):
    return {"field": field_id, "kind": FIELDS[field_id].kind} | overrides


def read_events(client, spec, headers=None):
    """Return the (name, payload) of each event of a run."""
    response = client.post("/analyze/run", json=spec, headers=headers)
    assert response.status_code == 200, response.text
    return parse_events(response.text)


def parse_events(text):
    blocks = [block for block in text.split("\r\n\r\n") if block.startswith("event")]
    events = [dict(line.split(": ", 1) for line in block.split("\r\n")) for block in blocks]
    return [(event["event"], json.loads(event["data"])) for event in events]


def run_analysis(client, spec, headers=None):
    name, payload = read_events(client, spec, headers)[-1]
    assert name == "done", payload
    return payload


def get_stream_error(client, spec):
    name, payload = read_events(client, spec)[-1]
    assert name == "error"
    return payload


def get_used_run_count(client):
    return client.get("/usage").json()["analyze"]["used"]


def get_messages(result, kind):
    return [item["message"] for item in result["diagnostics"] if item["kind"] == kind]


def get_row_labels(result):
    return [f"{item['label']} {item['detail']}" for item in result["coefficients"]]
