import pytest

from dev.sample_dataset.league import PLAYER_IDS_BY_NAME

pytestmark = pytest.mark.dataset("sample")


def post_question(client, question, **fields):
    return client.post("/ask", json={"question": question, **fields})


def test_supported_question_returns_the_spec_and_both_players(free_client):
    reply = post_question(free_client, "Okonkwo carries without Fairbanks in 2025").json()

    assert reply["spec"] == {
        "playerId": PLAYER_IDS_BY_NAME["Devin Okonkwo"],
        "stat": "rushAtt",
        "mode": "withWithout",
        "teammateId": PLAYER_IDS_BY_NAME["Marcus Fairbanks"],
        "splitField": None,
        "splitValue": None,
        "seasons": [2025, 2025],
        "includePlayoffs": False,
        "filters": {"items": []},
    }
    assert (reply["player"]["name"], reply["teammate"]["name"]) == (
        "Devin Okonkwo",
        "Marcus Fairbanks",
    )


@pytest.mark.parametrize("question", ["Who wins Sunday?", "Pemberton in domes"])
def test_asking_consumes_no_run(free_client, question):
    usage_before = free_client.get("/usage").json()["scenario"]

    assert post_question(free_client, question).status_code == 200
    assert free_client.get("/usage").json()["scenario"] == usage_before


def test_free_user_gets_the_elite_filter_of_the_question(free_client):
    spec = post_question(free_client, "Pemberton at home in the rain").json()["spec"]

    assert spec["filters"]["items"] == [{"field": "precip", "op": "in", "values": [True]}]


def test_candidate_id_resolves_a_shared_surname(free_client):
    candidates = post_question(free_client, "Whitlock at home").json()["candidates"]

    reply = post_question(free_client, "Whitlock at home", playerIds=[candidates[1]["id"]]).json()

    assert reply["player"] == candidates[1]


@pytest.mark.parametrize(
    ("question", "status_code"), [("", 422), (" \n", 422), ("x" * 300, 200), ("x" * 301, 422)]
)
def test_question_has_1_to_300_characters(free_client, question, status_code):
    assert post_question(free_client, question).status_code == status_code


def test_ask_requires_a_session(anonymous_client):
    assert post_question(anonymous_client, "Pemberton in domes").status_code == 401
    assert anonymous_client.get("/ask/examples").status_code == 401


def test_every_example_parses_and_has_four_games_on_each_side(free_client):
    examples = free_client.get("/ask/examples").json()

    assert len({example["player"]["id"] for example in examples}) == 5
    for example in examples:
        spec = post_question(free_client, example["question"]).json()["spec"]
        preview = free_client.post("/scenario/preview", json=spec).json()
        assert min(preview["sideA"]["n"], preview["sideB"]["n"]) >= 4
