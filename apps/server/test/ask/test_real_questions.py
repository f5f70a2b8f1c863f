"""One model-written, model-labelled question of each kind, on the real players."""

import pytest

from signal_caller.dataset.snapshot import get_snapshot

pytestmark = pytest.mark.dataset("nflverse")

SPLITS = [
    ("Does Jared Goff score more in domes?", "Jared Goff", "fpPpr", "roof", "dome"),
    ("goff stats when playing outside", "Jared Goff", "fpPpr", "roof", "outdoor"),
    (
        "Mahomes passing yards home vs away since 2022",
        "Patrick Mahomes",
        "passYds",
        "location",
        "home",
    ),
    ("CMC on the road", "Christian McCaffrey", "fpPpr", "location", "away"),
    ("JSN catches on turf last season", "Jaxon Smith-Njigba", "rec", "surface", "turf"),
    ("How does Tua do in cold weather?", "Tua Tagovailoa", "fpPpr", "tempF", [None, 40]),
    ("Josh Allen pass yds at 32 degrees or below", "Josh Allen", "passYds", "tempF", [None, 32]),
    ("Aubrey field goals when it's windy", "Brandon Aubrey", "fgMade", "windMph", [15, None]),
    ("Is Derrick Henry better in the rain?", "Derrick Henry", "fpPpr", "precip", True),
    ("Bijan carries when trailing", "Bijan Robinson", "rushAtt", "gameState", "trailing"),
    ("Kelce targets on third down", "Travis Kelce", "targets", "down", 3),
    ("Is Kirk Cousins really worse in prime time?", "Kirk Cousins", "fpPpr", "primeTime", True),
    ("Saquon rushing yards against the Cowboys", "Saquon Barkley", "rushYds", "opponent", "DAL"),
    ("amon ra st brown tds on thursdays", "Amon-Ra St. Brown", "totalTd", "dayOfWeek", "Thursday"),
    ("Christain McCaffery yards after the bye", "Christian McCaffrey", "rushYds", "afterBye", True),
    (
        "Addison half ppr with Cousins under center",
        "Jordan Addison",
        "fpHalfPpr",
        "quarterback",
        "00-0029604",
    ),
]

WITH_WITHOUT = [
    ("Gesicki targets when Tee Higgins doesn't play", "Mike Gesicki", "targets", "Tee Higgins"),
    ("Chase w/o Higgins", "Ja'Marr Chase", "fpPpr", "Tee Higgins"),
    (
        "What does Ja’Marr Chase’s absence mean for Tee Higgins?",
        "Tee Higgins",
        "fpPpr",
        "Ja'Marr Chase",
    ),
    ("How AJ Brown's injury hurts Jalen Hurts", "Jalen Hurts", "fpPpr", "A.J. Brown"),
    ("Michael Wilson with MHJ sidelined", "Michael Wilson", "fpPpr", "Marvin Harrison Jr."),
    (
        "Ekeler rush attempts with Gordon out of the lineup in 2019",
        "Austin Ekeler",
        "rushAtt",
        "Melvin Gordon",
    ),
    (
        "Pickens target share with and without CeeDee",
        "George Pickens",
        "targetShare",
        "CeeDee Lamb",
    ),
]

DECLINES = [
    ("Who wins Sunday?", "predict"),
    ("Will Gibbs score 20 at home this week?", "predict"),
    ("Josh Allen passing yards when favored by 7", "Betting odds are not in the dataset"),
    ("LeBron points without AD", "another sport"),
    ("Should I start Jefferson or Lamb?", "more than one player"),
    ("Gibbs carries and targets without Montgomery", "more than one stat"),
    ("Chase against man coverage", "Coverage"),
    ("Chase at home against man coverage", "Coverage"),
    ("Justin Jefferson without Travis Kelce", "never teammates"),
    ("achane ppr 2025", "Nothing to compare"),
]


def fetch_reply(client, question):
    return client.post("/ask", json={"question": question}).json()


@pytest.mark.parametrize(("question", "name", "stat_id", "field_id", "value"), SPLITS)
def test_split_question_gives_its_spec(free_client, question, name, stat_id, field_id, value):
    reply = fetch_reply(free_client, question)

    spec = reply["spec"]
    assert (reply["player"]["name"], spec["stat"]) == (name, stat_id)
    assert (spec["splitField"], spec["splitValue"], spec["filters"]["items"]) == (
        field_id,
        value,
        [],
    )


@pytest.mark.parametrize(("question", "name", "stat_id", "teammate_name"), WITH_WITHOUT)
def test_with_without_question_gives_its_spec(free_client, question, name, stat_id, teammate_name):
    reply = fetch_reply(free_client, question)

    assert (reply["player"]["name"], reply["spec"]["stat"]) == (name, stat_id)
    assert reply["teammate"]["name"] == teammate_name


@pytest.mark.parametrize(("question", "expected_text"), DECLINES)
def test_unsupported_question_gives_its_reason(free_client, question, expected_text):
    reply = fetch_reply(free_client, question)

    assert reply["spec"] is None
    assert expected_text in f"{reply['title']}. {reply['reason']}"


def test_second_condition_filters_the_shared_seasons(free_client):
    spec = fetch_reply(free_client, "Puka without Kupp at home")["spec"]

    assert spec["seasons"] == [2023, 2024]
    assert spec["filters"]["items"] == [{"field": "location", "op": "in", "values": ["home"]}]


def test_common_surname_lists_its_players(free_client):
    names = {
        player["name"] for player in fetch_reply(free_client, "Williams in domes")["candidates"]
    }

    assert names > {"Caleb Williams", "Kyren Williams", "Javonte Williams"}


def test_full_name_of_each_of_the_300_most_relevant_players_is_recognized(free_client, session):
    for player in list(get_snapshot(session).players.values())[:300]:
        reply = fetch_reply(free_client, f"Does {player.name} score more in domes?")

        assert player.id in [item["id"] for item in reply["candidates"] or [reply["player"]]]
