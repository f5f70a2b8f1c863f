"""Questions whose words are all in the vocabulary, but mean something else in their context."""

import pytest

from test.ask.league import ask_question, parse_spec

QUESTIONS_BY_KIND = {
    "stat as a condition": [
        "Barkley at home when he fumbles",
        "Barkley with 100 yards and a td",
        "Barkley when Hurts vultures tds",
        "Josh Allen at home on runs",
    ],
    "adjective as a condition": ["Chase at home in brutal conditions", "Goff in less wind"],
    "teammate's performance": [
        "Chase when Higgins plays hurt",
        "Chase with Higgins going off",
        "Chase when Burrow is throwing well",
    ],
    "teammate's description": ["Barkley with Hurts rushing", "Chase with Burrow as a rookie"],
    "another meaning in sports": ["Goff takeaways at home", "Goff with the Heat"],
    "team as the subject": [
        "Lions rushing yards with Goff at home",
        "Do the Bengals score more when Chase is at home?",
        "Goff's team points in domes",
    ],
    "absent player as the only name": ["without Higgins at home"],
    "teammate's cue after the subject": [
        "Chase away from Burrow",
        "Chase on the field with Higgins",
    ],
    "predicate adjective": ["Is Chase cold right now?", "Goff is down 5 points at home"],
    "preposition": ["Goff outside prime time", "Barkley playing behind Hurts"],
    "remainder of another field": [
        "Goff at home vs other QBs",
        "Chase when the other team is ahead",
    ],
    "alternatives": [
        "Is Goff better at home than in division games?",
        "Chase at home vs without Higgins",
        "Chase without Higgins or at home",
        "Chase with Burrow or Higgins",
        "Goff in cold or freezing games",
        "Was Goff better at home in 2023 or 2024?",
    ],
    "scope of a negation": ["Goff without wind and rain", "Goff excluding cold road games"],
    "play condition on games": [
        "Goff in overtime games",
        "Goff in games he trailed",
        "Barkley with 10 carries in the first half",
        "Chase when Higgins is off the field on 3rd down",
    ],
    "pronoun": ["Chase vs the Ravens when they lead", "Chase with Higgins when he gets 10 targets"],
    "range endpoint": ["Goff Q1-Q3", "Goff by week 10", "Goff at home since week 5 of 2024"],
    "number": [
        "Goff at minus 5 degrees or less",
        "Goff up 21-14",
        "Goff down 2 scores or less",
        "Barkley with only 10 carries",
        "Chase with 0.25 target share",
    ],
    "single game or count": [
        "Chase best game at home",
        "How did Goff do Monday night?",
        "How many home games has Goff played?",
        "When is Goff at home?",
    ],
}


@pytest.mark.parametrize(
    "question",
    [
        pytest.param(question, id=f"{kind}: {question}")
        for kind, questions in QUESTIONS_BY_KIND.items()
        for question in questions
    ],
)
def test_known_words_with_another_meaning_are_declined(question):
    assert ask_question(question).spec is None


@pytest.mark.parametrize(
    "question",
    [
        "Lions fan here, what's up with Goff at home?",
        "Goff at home in my 12-team league",
        "Goff is on my team, how is he at home?",
        "Goff at home with half ppr",
        "Is Goff at home better?",
    ],
)
def test_similar_wording_with_one_meaning_is_supported(question):
    spec = parse_spec(question)

    assert (spec.player_id, spec.split_value, spec.filters.items) == ("JaredGoff", "home", [])


@pytest.mark.parametrize(
    ("question", "expected_stat_id"),
    [
        ("How many yards does CMC receive at home?", "recYds"),
        ("Does Chase play more at home?", "snaps"),
        ("Does Aubrey make more kicks at home?", "fgMade"),
        ("Is Barkley more likely to score at home?", "totalTd"),
    ],
)
def test_verb_selects_the_stat(question, expected_stat_id):
    assert parse_spec(question).stat == expected_stat_id


@pytest.mark.parametrize(
    ("question", "expected_seasons"),
    [("Goff from 2022 on at home", (2022, 2026)), ("Goff from 2022 on the road", (2022, 2022))],
)
def test_on_after_a_year_opens_the_range_only_if_it_has_no_object(question, expected_seasons):
    assert parse_spec(question).seasons == expected_seasons
