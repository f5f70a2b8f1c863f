import pytest

from signal_caller.ask.rosters import Membership, Rosters
from test.ask.league import ask_question, get_filters, parse_spec


@pytest.mark.parametrize(
    ("question", "expected_id"),
    [
        ("JAMARR CHASE at home", "JaMarrChase"),
        ("Ja’Marr Chase’s stats at home", "JaMarrChase"),
        ("Chase at home", "JaMarrChase"),
        ("Chase Brown at home", "ChaseBrown"),
        ("Saquon at home", "SaquonBarkley"),
        ("amon ra st brown at home", "AmonRaStBrown"),
        ("A. J. Brown at home", "AJBrown"),
        ("aj browns numbers at home", "AJBrown"),
        ("J. Goff at home", "JaredGoff"),
        ("Joseph Burrow at home", "JoeBurrow"),
        ("CMC at home", "ChristianMcCaffrey"),
        ("sun god at home 🔥", "AmonRaStBrown"),
        ("Christain McCaffery at home", "ChristianMcCaffrey"),
        ("Barkly at home", "SaquonBarkley"),
        ("Nix on turf", "BoNix"),
        ("Lions WR Williams at home", "JamesonWilliams"),
        ("Williams carries at home", "KyrenWilliams"),
        ("Williams without St. Brown", "JamesonWilliams"),
    ],
)
def test_name_identifies_the_player(question, expected_id):
    assert parse_spec(question).player_id == expected_id


@pytest.mark.parametrize(
    ("question", "expected_id"),
    [
        ("Love in the cold", "JordanLove"),
        ("Does Josh Allen love the cold?", "JoshAllen"),
        ("Is Likely better at home?", "IsaiahLikely"),
        ("Is Goff more likely to struggle outdoors?", "JaredGoff"),
        ("How AJ Brown's injury hurts Jalen Hurts", "JalenHurts"),
        ("I think wind hurts Goff", "JaredGoff"),
    ],
)
def test_word_that_is_also_a_name_is_read_by_context(question, expected_id):
    assert parse_spec(question).player_id == expected_id


@pytest.mark.parametrize(
    "question",
    [
        "Chase w/o Higgins",
        "Chase with and without Tee",
        "Chase with Higgins",
        "Chase with Higgins out of the lineup",
        "Chase when Higgins doesn't play",
        "Chase when Higgins plays vs when he doesn't",
        "Chase with Higgins vs without Higgins",
        "Chase in the absence of Higgins",
        "Chase when he's missing Higgins",
        "With Higgins sidelined, does Chase score more?",
        "Higgins out - Chase bump?",
        "What does Higgins' injury mean for Chase?",
        "What happens with Chase when Higgins goes down?",
        "Does Higgins take points away from Chase?",
        "Does a healthy Higgins take targets away from Chase?",
        "Is Chase affected by Higgins?",
        "Impact of Higgins on Chase",
        "Chase on/off Higgins",
        "Chase filling in for Higgins",
        "Higgins-less Chase",
        "Tee Higgins is out this week. How has Chase done without him?",
    ],
)
def test_teammate_is_found_in_either_word_order(question):
    spec = parse_spec(question)

    assert (spec.player_id, spec.mode, spec.teammate_id) == (
        "JaMarrChase",
        "withWithout",
        "TeeHiggins",
    )


def test_surname_that_is_the_subjects_first_name_is_another_player():
    spec = parse_spec("Chase Brown without Chase")

    assert (spec.player_id, spec.teammate_id) == ("ChaseBrown", "JaMarrChase")


@pytest.mark.parametrize(
    "condition",
    [
        "with Burrow",
        "with Burrow under center",
        "when Burrow starts",
        "under Burrow",
        "with Burrow at QB vs other QBs",
    ],
)
def test_with_a_quarterback_is_a_quarterback_split(condition):
    spec = parse_spec(f"Chase {condition}")

    assert (spec.split_field, spec.split_value) == ("quarterback", "JoeBurrow")


@pytest.mark.parametrize(
    "condition", ["without Burrow", "with Burrow vs without", "with Burrow injured"]
)
def test_absence_of_a_quarterback_is_a_with_without_question(condition):
    assert parse_spec(f"Chase {condition}").teammate_id == "JoeBurrow"


def test_two_quarterbacks_are_compared_with_each_other_only():
    spec = parse_spec("Chase with Browning vs Burrow")

    assert spec.split_value == "JakeBrowning"
    assert get_filters(spec) == {"quarterback": ["JakeBrowning", "JoeBurrow"]}


def test_quarterback_beside_a_teammate_becomes_a_filter():
    spec = parse_spec("Chase without Higgins with Burrow at QB")

    assert (spec.teammate_id, get_filters(spec)) == ("TeeHiggins", {"quarterback": ["JoeBurrow"]})


def test_shared_surname_lists_candidates_and_no_spec():
    reply = ask_question("Williams in domes")

    assert reply.spec is None
    assert [player.name for player in reply.candidates] == ["Kyren Williams", "Jameson Williams"]


def test_chosen_candidate_resolves_the_name():
    assert (
        ask_question("Williams in domes", ["JamesonWilliams"]).spec.player_id == "JamesonWilliams"
    )


def test_chosen_id_that_fits_no_name_is_ignored():
    assert ask_question("Goff in domes", ["JoshAllen", "unknown"]).spec.player_id == "JaredGoff"


def test_players_whose_weeks_with_a_team_do_not_overlap_share_no_season():
    rosters = Rosters(
        {
            "early": {("ARI", 2024): Membership(1, 8, 0)},
            "late": {("ARI", 2024): Membership(9, 18, 0)},
        }
    )

    assert rosters.find_shared_seasons("early", "late") == set()
