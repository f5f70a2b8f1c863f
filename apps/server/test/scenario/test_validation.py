import pytest

from signal_caller.dataset.catalog.fields import FIELDS
from test.scenario.specs import (
    build_split_spec,
    build_teammate_spec,
    get_used_run_count,
)
from test.support.api import build_filters, post_json

pytestmark = pytest.mark.usefixtures("players")


def build_filtered_spec(*items):
    return build_split_spec(filters=build_filters(*items))


INVALID_SPECS = {
    "unknown player": (build_split_spec(playerId="nobody"), "playerId"),
    "NUL in an id": (build_split_spec(playerId="a\0"), "playerId"),
    "unknown teammate": (build_teammate_spec(teammateId="nobody"), "teammateId"),
    "missing teammate": (build_teammate_spec(teammateId=None), "teammateId"),
    "own teammate": (build_teammate_spec(teammateId="player"), "teammateId"),
    "teammate in a split": (build_split_spec(teammateId="teammate"), "teammateId"),
    "split in with/without": (build_teammate_spec(splitField="roof"), "splitField"),
    "unknown stat": (build_split_spec(stat="tackles"), "stat"),
    "game-only stat by quarter": (build_split_spec("quarter", 4, stat="snaps"), "stat"),
    "kicker by quarter": (build_split_spec("quarter", 4, playerId="kicker"), "splitField"),
    "split on the stat itself": (build_split_spec("fpPpr", [10, None]), "splitField"),
    "unknown split field": (build_split_spec("coverage"), "splitField"),
    "missing split value": (build_split_spec("roof", None), "splitValue"),
    "unknown level": (build_split_spec("roof", "tent"), "splitValue"),
    "boolean as a quarter": (build_split_spec("quarter", True), "splitValue"),
    "neutral as a side": (build_split_spec("location", "neutral"), "splitValue"),
    "every level on one side": (build_split_spec("roof", ["dome", "outdoor"]), "splitValue"),
    "reversed range": (build_split_spec("tempF", [50, 40]), "splitValue"),
    "unbounded range": (build_split_spec("tempF", [None, None]), "splitValue"),
    "single bound": (build_split_spec("tempF", 40), "splitValue"),
    "text bound": (build_split_spec("tempF", ["cold", 40]), "splitValue"),
    "infinite bound": (build_split_spec("tempF", [0, float("inf")]), "splitValue"),
    "huge bound": (build_split_spec("tempF", [0, 10**400]), "splitValue"),
    "reversed seasons": (build_split_spec(seasons=[2024, 2020]), "seasons"),
    "misspelled key": (build_split_spec(includePlayoff=True), "includePlayoff"),
    "unknown filter": (build_filtered_spec(("coverage", "eq", ["man"])), "filters.items.0.field"),
    "between on levels": (build_filtered_spec(("roof", "between", [0, 1])), "filters.items.0.op"),
    "in on a number": (build_filtered_spec(("tempF", "in", [40])), "filters.items.0.op"),
    "eq with two values": (build_filtered_spec(("down", "eq", [1, 2])), "filters.items.0.values"),
    "no values": (build_filtered_spec(("roof", "in", [])), "filters.items.0.values"),
    "NaN bound": (
        build_filtered_spec(("tempF", "between", [float("nan"), 1])),
        "filters.items.0.values",
    ),
    "31 filters": (build_filtered_spec(*[("roof", "eq", ["dome"])] * 31), "filters.items"),
}


def post_spec(client, spec):
    return post_json(client, "/scenario/run", spec)


@pytest.mark.parametrize(("spec", "parameter"), INVALID_SPECS.values(), ids=INVALID_SPECS.keys())
def test_invalid_spec_gets_an_error_that_names_the_parameter(elite_client, spec, parameter):
    response = post_spec(elite_client, spec)

    assert response.status_code in (404, 422)
    assert response.json()["message"].startswith(parameter)


def test_invalid_specs_consume_no_run(elite_client):
    for spec, _ in INVALID_SPECS.values():
        post_spec(elite_client, spec)

    assert get_used_run_count(elite_client) == 0


def test_thirty_filters_are_accepted(elite_client):
    spec = build_filtered_spec(*[("roof", "eq", ["dome"])] * 30)

    assert post_spec(elite_client, spec).status_code == 200


def test_elite_filter_is_refused_for_a_free_user(free_client):
    response = post_spec(free_client, build_filtered_spec(("tempF", "between", [None, 40])))

    assert (response.status_code, response.json()["code"]) == (403, "elite_required")


def test_free_filters_are_venue_surface_and_season():
    free_field_ids = {field.id for field in FIELDS.values() if not field.is_elite}

    assert free_field_ids == {"location", "roof", "surface", "season"}
