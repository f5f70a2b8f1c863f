"""Seeded property tests on the sample dataset."""

import json
from random import Random

import pytest
from hypothesis import HealthCheck, example, given, settings
from hypothesis import strategies as st
from sqlalchemy import delete

from dev.sample_dataset.league import PLAYER_IDS_BY_NAME
from signal_caller.dataset.catalog.stats import STATS
from signal_caller.usage.models import DailyUsage
from test.ask.league import ask_question
from test.ask.test_conditions import CATALOG_LEVELS, NEGATIONS, SYNONYMS, TEAMS, THRESHOLDS

pytestmark = pytest.mark.dataset("sample")

CONDITIONS = [case[0] for case in CATALOG_LEVELS + SYNONYMS + THRESHOLDS + NEGATIONS + TEAMS]
PAIRS = ["Okonkwo without Fairbanks", "Satterfield with Abernathy", "Kingsley out, Thornbury"]
SEASON_PHRASES = ["", "", "last season", "since 2025", "career", "including playoffs", "in 2024"]
WORDS = sorted(
    {word for phrase in CONDITIONS + SEASON_PHRASES for word in phrase.split()}
    | {
        "Chase",
        "Higgins",
        "Burrow",
        "Williams",
        "without",
        "out",
        "QB",
        "0",
        "999",
        "2099",
        "?",
        ",",
    }
)
SEEDED = settings(
    derandomize=True,
    database=None,
    deadline=None,
    max_examples=300,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)


@SEEDED
@given(question=st.text(st.characters(), max_size=320))
@example(question="Pemberton \x00 at home 🏈")
@example(question="Pemberton \ud800 at home")
@example(question="Pemberton {words} %s in week \N{ARABIC-INDIC DIGIT THREE}")
@example(question="\N{ARABIC LIGATURE SALLALLAHOU ALAYHE WASALLAM}" * 300)
def test_any_text_gets_a_reply_or_a_validation_error(free_client, question):
    body = json.dumps({"question": question})

    response = free_client.post("/ask", content=body, headers={"Content-Type": "application/json"})

    assert response.status_code in (200, 422)


@settings(SEEDED, max_examples=1500)
@given(words=st.lists(st.sampled_from(WORDS + CONDITIONS), max_size=7))
def test_any_sequence_of_known_words_gets_either_a_spec_or_a_reason(words):
    reply = ask_question(" ".join(["Chase", *words]))

    assert (reply.spec is not None, reply.reason is None) == (reply.supported, reply.supported)


@SEEDED
@given(condition=st.sampled_from(CONDITIONS), index=st.integers(0, 8))
def test_unknown_word_at_any_index_declines_the_question(condition, index):
    words = f"Barkley {condition}".split()
    words.insert(index, "zeppelin")

    assert not ask_question(" ".join(words)).supported


def test_scenario_run_accepts_every_returned_spec(elite_client, session):
    random = Random(0)
    spec_count = 0
    for _ in range(400):
        subject = random.choice(random.choice([list(PLAYER_IDS_BY_NAME), PAIRS]))
        stat_label = random.choice(["", random.choice(list(STATS.values())).label])
        conditions = random.sample(CONDITIONS, random.randint(1, 3))
        question = " ".join([subject, stat_label, *conditions, random.choice(SEASON_PHRASES)])
        spec = elite_client.post("/ask", json={"question": question}).json()["spec"]
        if spec:
            spec_count += 1
            assert elite_client.post("/scenario/run", json=spec).status_code == 200, question
            session.execute(delete(DailyUsage))
            session.commit()

    assert spec_count >= 150
