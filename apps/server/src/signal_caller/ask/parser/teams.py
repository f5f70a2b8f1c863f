"""Decides whether a named team is an opponent, the player's own team or a venue."""

from dataclasses import replace

from signal_caller.ask import declines
from signal_caller.ask.declines import DeclinedError
from signal_caller.ask.meanings import Criterion, Cue, Meaning, TeamReference
from signal_caller.ask.parser.terms import Term, get_term, quote_terms
from signal_caller.ask.rosters import Rosters
from signal_caller.ask.vocabulary.cues import (
    LOCATION_VERBS,
    OPPONENT_VERBS,
    OWN_TEAM_PREPOSITIONS,
    TEAM_NOUNS,
    VENUE_PREPOSITIONS,
)
from signal_caller.ask.vocabulary.spellings import CLAUSE_BREAK
from signal_caller.dataset.schemas import PlayerSummary

LIST_SEPARATORS = ("and", "or", CLAUSE_BREAK)
HOME, AWAY = Criterion("location", ("home",)), Criterion("location", ("away",))


def classify_teams(terms: list[Term]) -> list[Term]:
    """Turn teams into criteria by their wording. A venue waits for `resolve_teams`."""
    classified: list[Term] = []
    for term in terms:
        if isinstance(term.meaning, TeamReference):
            previous = get_term(classified, len(classified) - 1)
            term = replace(term, meaning=_classify_team(term, term.meaning, previous))
        classified.append(term)
    return classified


def resolve_teams(terms: list[Term], player: PlayerSummary, rosters: Rosters) -> list[Term]:
    """Check the named teams against the player's, and turn each venue into criteria."""
    own_teams = rosters.find_teams(player.id)
    resolved: list[Term] = []
    for index, term in enumerate(terms):
        match term.meaning:
            case TeamReference() as venue:
                term = replace(term, meaning=_resolve_venue(venue, own_teams))
            case Criterion("opponent", levels) if _follows_own_team(resolved, index):
                # "With the Eagles vs the Giants" has two readings if he played for both.
                if own_teams.issuperset(levels):
                    words = quote_terms([terms[index - 2], term])
                    raise DeclinedError(declines.SEVERAL_COMPARISONS, words=words)
            case Criterion("opponent", levels) if own_teams == set(levels):
                raise DeclinedError(declines.OWN_TEAM_AS_OPPONENT, player=player.name)
            case Criterion("team", levels) if (
                own_teams.isdisjoint(levels) and term.next_word == "games"
            ):
                term = replace(term, meaning=Criterion("opponent", levels))
            case Criterion("team", levels) if not own_teams.issuperset(levels):
                words = quote_terms([term])
                raise DeclinedError(declines.NOT_HIS_TEAM, player=player.name, words=words)
        resolved.append(term)
    return resolved


def _classify_team(term: Term, team: TeamReference, previous: Term) -> Meaning:
    preposition = term.preposition
    is_venue = preposition in VENUE_PREPOSITIONS and term.next_word not in TEAM_NOUNS
    if team.is_stadium or is_venue:
        venue = replace(team, is_stadium=team.is_stadium or preposition == "at")
        return venue if len(team.codes) == 1 else Cue.UNKNOWN
    if preposition in OWN_TEAM_PREPOSITIONS:
        return Criterion("team", team.codes)
    if preposition in OPPONENT_VERBS or (previous.text in LOCATION_VERBS and not preposition):
        return Criterion("opponent", team.codes)
    match previous.meaning:
        case Cue.AGAINST | Cue.VERSUS | Cue.ACTIVITY if not preposition:
            return Criterion("opponent", team.codes)
        case Criterion("opponent" | "team") as listed if preposition in LIST_SEPARATORS:
            return replace(listed, levels=team.codes)
    return Criterion("team", team.codes, is_incidental=True)


def _follows_own_team(terms: list[Term], index: int) -> bool:
    is_versus = get_term(terms, index - 1).meaning is Cue.VERSUS
    return is_versus and get_term(terms, index - 2).field_id == "team"


def _resolve_venue(venue: TeamReference, own_teams: set[str]) -> Criterion:
    """Read "in Buffalo" as a road game there, as home, or as his time with that team."""
    if own_teams.isdisjoint(venue.codes):
        return Criterion("opponent", venue.codes, conjunct=AWAY)
    if len(own_teams) == 1:
        return HOME
    team = Criterion("team", venue.codes, is_incidental=venue.is_stadium)
    return replace(HOME, conjunct=team) if venue.is_stadium else team
