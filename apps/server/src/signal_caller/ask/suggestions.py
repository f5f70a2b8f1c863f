"""Supported questions about the player of a declined question."""

from collections.abc import Sequence

from signal_caller.ask.declines import DeclinedError
from signal_caller.ask.lookup import Lookup
from signal_caller.ask.parser.names import is_name
from signal_caller.ask.parser.players import choose_players
from signal_caller.ask.parser.roles import assign_roles
from signal_caller.ask.parser.terms import Term
from signal_caller.dataset.catalog.stats import MAIN_STAT_IDS, STATS
from signal_caller.dataset.schemas import PlayerSummary
from signal_caller.dataset.wording import lowercase_label

# Splits that give nearly every player games on both sides.
SUGGESTION_TEMPLATES = (
    "Does {name} score more at home?",
    "{name} {stat} in wins vs losses",
    "How does {name} do in division games?",
)


def suggest_questions(terms: list[Term], chosen_ids: Sequence[str], lookup: Lookup) -> list[str]:
    first_name_term = [term for term in terms if is_name(term)][:1]
    player = _find_subject(terms, chosen_ids, lookup) or _find_subject(
        first_name_term, chosen_ids, lookup
    )
    if player is None:
        return []
    stat = lowercase_label(STATS[MAIN_STAT_IDS[player.position][0]].label)
    return [template.format(name=player.name, stat=stat) for template in SUGGESTION_TEMPLATES]


def _find_subject(
    terms: list[Term], chosen_ids: Sequence[str], lookup: Lookup
) -> PlayerSummary | None:
    try:
        return choose_players(assign_roles(terms), terms, chosen_ids, lookup)[0]
    except DeclinedError:
        return None
