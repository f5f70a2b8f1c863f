"""Example questions about the loaded dataset's most relevant players."""

from collections.abc import Iterator
from functools import lru_cache
from itertools import islice

from sqlalchemy.orm import Session, sessionmaker

from signal_caller.ask.lookup import Lookup
from signal_caller.ask.schemas import AskRequest, ExampleQuestion
from signal_caller.ask.service import answer_question
from signal_caller.dataset.models import Position
from signal_caller.dataset.observation_query import ObservationQuery
from signal_caller.dataset.schemas import PlayerSummary
from signal_caller.dataset.teammates import load_teammates
from signal_caller.scenario.service import count_side_games

EXAMPLE_TEMPLATES: list[tuple[Position, str]] = [
    ("QB", "Does {player} score more in domes?"),
    ("WR", "{surname} targets without {teammate}"),
    ("RB", "{player} carries when trailing"),
    ("QB", "{player} passing yards in the cold"),
    ("TE", "Is {player} better in prime time?"),
]
MAX_PLAYERS_PER_TEMPLATE = 20
MIN_TEAMMATE_RELEVANCE_RATIO = 0.5


@lru_cache(maxsize=1)
def load_examples(lookup: Lookup, session_factory: sessionmaker[Session]) -> list[ExampleQuestion]:
    """Fill each template with a different player. A template that fits nobody is left out."""
    examples: list[ExampleQuestion] = []
    with session_factory() as session:
        for position, template in EXAMPLE_TEMPLATES:
            used_ids = {example.player.id for example in examples}
            players = [
                player
                for player in lookup.snapshot.players.values()
                if player.position == position and player.id not in used_ids
            ]
            usable = _generate_examples(
                session, lookup, template, players[:MAX_PLAYERS_PER_TEMPLATE]
            )
            examples += islice(usable, 1)
    return examples


def _generate_examples(
    session: Session, lookup: Lookup, template: str, players: list[PlayerSummary]
) -> Iterator[ExampleQuestion]:
    for player in players:
        teammate_name = (
            _find_teammate_name(session, lookup, player) if "{teammate}" in template else ""
        )
        question = template.format(
            player=player.name, surname=player.short_name, teammate=teammate_name
        )
        if _has_enough_games(session, lookup, question, player):
            yield ExampleQuestion(question=question, player=player)


def _find_teammate_name(session: Session, lookup: Lookup, player: PlayerSummary) -> str:
    query = ObservationQuery(
        player_id=player.id, seasons=player.default_seasons, include_playoffs=False
    )
    relevance = lookup.snapshot.relevance_by_player_id
    for teammate in load_teammates(session, lookup.snapshot, query):
        is_notable = relevance[teammate.id] >= MIN_TEAMMATE_RELEVANCE_RATIO * relevance[player.id]
        if is_notable and teammate.position == player.position:
            return teammate.short_name
    return ""


def _has_enough_games(
    session: Session, lookup: Lookup, question: str, player: PlayerSummary
) -> bool:
    spec = answer_question(AskRequest(question=question), lookup).spec
    if spec is None or spec.player_id != player.id:
        return False
    preview = count_side_games(session, spec, "free")
    return min(preview.side_a.n, preview.side_b.n) >= preview.min_game_count
