import pytest

from test.ask.league import ask_question, parse_spec


@pytest.mark.parametrize(
    ("question", "expected_text"),
    [
        ("Who wins Sunday?", "We don’t predict games"),
        ("Will Goff struggle outdoors?", "We don’t predict games"),
        ("Goff at home this week", "We don’t predict games"),
        ("Goff plays in Chicago this week, how has he done outdoors?", "We don’t predict games"),
        ("Is Goff playing on Monday night?", "schedules"),
        ("Barkley as the lead back", "Depth charts"),
        ("Chase on 20+ yard catches", "more than one stat"),
        ("Does Chase go cold on the road?", "the game before"),
        ("Should I bench Goff outdoors?", "lineup calls"),
        ("Barkley before and after the trade", "Name a team"),
        ("Goff when favored by 7", "Betting odds are not in the dataset"),
        ("Chase over 5.5 receptions at home", "Betting odds are not in the dataset"),
        ("LeBron points without AD", "another sport"),
        ("Should I start Chase or Higgins?", "more than one player"),
        ("Does Chase play better than Higgins?", "more than one player"),
        ("Compare Chase with Higgins", "more than one player"),
        ("Chase without Higgins and Burrow", "single teammate"),
        ("Chase without Barkley", "never teammates in 2016–2026"),
        ("Chase without Higgins in 2026", "never teammates in 2026"),
        ("Goff without Trent Williams", "kicker for “Trent Williams”"),
        ("Chase when Higgins starts", "starts for quarterbacks"),
        ("Chase with the Jets", "Not one of his teams"),
        ("Barkley at home with the Giants in 2025", "with that team in 2025"),
        ("Chase vs the Bengals", "his own team"),
        ("Chase vs New York", "Two teams play in “New York”"),
        ("points in domes", "Name a player"),
        ("Barkley carries and targets at home", "more than one stat: “carries” and “targets”"),
        ("Chase passing yards at home", "“passing yards” for wide receivers"),
        ("Barkley yards per carry at home", "We don’t track “yards per carry”"),
        ("Chase snap share on third down", "whole games"),
        ("Barkley carries with 20+ carries", "with itself"),
        ("Aubrey in the 4th quarter", "Kickers"),
        ("Chase at home against man coverage", "Coverage"),
        ("Chase in December", "not by “December”"),
        ("Chase after a loss", "the game before"),
        ("Chase when tied", "Too rare"),
        ("Chase ppr 2025", "Nothing to compare"),
        ("Chase with the Bengals", "Nothing to compare"),
        ("Chase in cold or rainy games", "“cold” and “rainy”"),
        ("Chase in domes vs the cold", "“domes” and “cold”"),
        ("Chase under 30 degrees vs over 70 degrees", "One comparison"),
        ("Chase without Higgins home vs away", "One comparison"),
        ("Goff is great at home, but how is he outdoors?", "One comparison"),
        ("Barkley with the Eagles vs the Giants", "One comparison"),
        ("Chase on 1st, 2nd, 3rd or 4th down", "can’t make two sides"),
        ("Goff at home in 2012", "Our games cover 2016–2026"),
        ("Chase at home in 2018", "Ja'Marr Chase cover 2021–2026"),
        ("Chase at home in 2022 and 2024", "back to back"),
        ("Goff at home as a rookie", "can’t tell when Jared Goff was a rookie"),
        ("Goff in the playoffs since 2018", "Narrow the seasons"),
    ],
)
def test_unsupported_question_is_declined_with_its_reason(question, expected_text):
    reply = ask_question(question)

    assert (reply.supported, reply.spec) == (False, None)
    assert expected_text in f"{reply.title}. {reply.reason}"


@pytest.mark.parametrize(
    ("condition", "expected_words"),
    [
        ("under a full moon", "full moon"),
        ("when the offense struggles", "struggles"),
        ("if his team is bad", "bad"),
        ("when healthy", "healthy"),
        ("excluding 2024", "excluding"),
        ("gets 100 yards", "100"),
        ("when the team scores 30 points", "scores"),
        ("at 50 degrees", "50 degrees"),
        ("в мороз", "в мороз"),
    ],
)
def test_condition_that_is_not_understood_is_quoted_and_never_dropped(condition, expected_words):
    reply = ask_question(f"Barkley at home {condition}")

    assert not reply.supported
    assert f"“{expected_words}”" in reply.reason


@pytest.mark.parametrize(
    "question", ["Barkley when Hurts plays well", "Chase with Higgins getting 10+ targets"]
)
def test_teammates_performance_is_not_read_as_his_presence(question):
    assert not ask_question(question).supported


@pytest.mark.parametrize(
    ("question", "player_id"),
    [
        ("Goff when favored", "JaredGoff"),
        ("barkley ppr 2025", "SaquonBarkley"),
        ("Without Higgins, Chase in the red zone", "JaMarrChase"),
        ("Aubrey", "BrandonAubrey"),
    ],
)
def test_decline_suggests_supported_questions_about_the_subject(question, player_id):
    suggestions = ask_question(question).suggestions

    assert [parse_spec(suggestion).player_id for suggestion in suggestions] == [player_id] * 3


def test_decline_without_a_player_has_no_suggestions():
    assert ask_question("Who wins Sunday?").suggestions == []
