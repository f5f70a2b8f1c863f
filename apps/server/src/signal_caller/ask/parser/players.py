"""Chooses the player that each name means, or asks the user to choose."""

from collections.abc import Sequence

from signal_caller.ask import declines
from signal_caller.ask.declines import DeclinedError
from signal_caller.ask.lookup import Lookup
from signal_caller.ask.meanings import Criterion, SeasonReference, StatReference
from signal_caller.ask.parser.roles import Mention
from signal_caller.ask.parser.seasons import format_seasons, resolve_season_range
from signal_caller.ask.parser.terms import Term, quote_terms
from signal_caller.dataset.schemas import PlayerSummary

# A reading is taken without asking if it is this many times as likely as the next.
MIN_WEIGHT_RATIO = 3
# A reading this much less likely than the name's usual one needs the user's confirmation.
MAX_UNCONFIRMED_RATIO = 30
# "Henry rushing yards" is more likely a running back than a tight end.
RUSHING_STAT_IDS = ("rushAtt", "rushYds", "rushTd")
RUSHING_RECEIVER_WEIGHT = 0.25
# The weight of a pair shrinks by this factor for each season since they were teammates.
PAIR_WEIGHT_PER_SEASON = 0.85
MAX_CANDIDATE_COUNT = 12

Weights = dict[str, float]


def choose_players(
    mentions: list[Mention], terms: list[Term], chosen_ids: Sequence[str], lookup: Lookup
) -> list[PlayerSummary]:
    """Return a player for each mention. The first mention is the subject."""
    unused_ids = list(chosen_ids)
    subject, *others = mentions
    other_weights = [_compute_other_weights(other, lookup) for other in others]
    subject_weights = _compute_subject_weights(subject, terms, lookup)
    for weights in other_weights:
        subject_weights = _compute_pair_weights(subject_weights, weights, lookup)

    player = _choose_player(subject, subject_weights, unused_ids, lookup)
    players = [player]
    for other, weights in zip(others, other_weights, strict=True):
        teammates = _find_teammates(player.id, weights, lookup)
        for seasons in _list_named_seasons(terms, player, lookup):
            teammates = _find_teammates(player.id, teammates, lookup, seasons) or teammates
        players.append(_choose_player(other, teammates, unused_ids, lookup))
    return players


def _compute_subject_weights(mention: Mention, terms: list[Term], lookup: Lookup) -> Weights:
    """Apply the question's stats, seasons and teams, skipping any that no reading fits."""
    weights = dict(mention.reference.weights)
    for term in terms:
        fits = {key: _compute_fit(lookup.snapshot.players[key], term, lookup) for key in weights}
        weights = {key: weights[key] * fit for key, fit in fits.items() if fit} or weights
    return weights


def _compute_fit(player: PlayerSummary, term: Term, lookup: Lookup) -> float:
    match term.meaning:
        case StatReference(stat_ids) if stat_ids.get(player.position) in RUSHING_STAT_IDS:
            return RUSHING_RECEIVER_WEIGHT if player.position in ("WR", "TE") else 1
        case StatReference(stat_ids):
            return player.position in stat_ids
        case SeasonReference() as reference:
            first_season, last_season = resolve_season_range(reference, player, lookup)
            return first_season <= player.last_season and player.first_season <= last_season
        case Criterion("team", levels):
            return not lookup.rosters.find_teams(player.id).isdisjoint(levels)
    return 1


def _compute_other_weights(mention: Mention, lookup: Lookup) -> Weights:
    weights = dict(mention.reference.weights)
    if mention.role != "quarterback":
        return weights
    quarterback_ids = {level.value for level in lookup.snapshot.quarterback_levels}
    return {key: weights[key] for key in weights if key in quarterback_ids} or weights


def _compute_pair_weights(weights: Weights, teammate_weights: Weights, lookup: Lookup) -> Weights:
    pair_weights = {
        player_id: weight
        * max(teammates[key] * _compute_recency(player_id, key, lookup) for key in teammates)
        for player_id, weight in weights.items()
        if (teammates := _find_teammates(player_id, teammate_weights, lookup))
    }
    if not pair_weights:
        raise DeclinedError(
            declines.NEVER_TEAMMATES,
            player=_rank_players(weights, lookup)[0].name,
            teammate=_rank_players(teammate_weights, lookup)[0].name,
            seasons=format_seasons(lookup.snapshot.seasons),
        )
    return pair_weights


def _compute_recency(player_id: str, teammate_id: str, lookup: Lookup) -> float:
    last_shared_season = max(lookup.rosters.find_shared_seasons(player_id, teammate_id))
    return PAIR_WEIGHT_PER_SEASON ** (lookup.snapshot.seasons[1] - last_shared_season)


def _find_teammates(
    player_id: str, weights: Weights, lookup: Lookup, seasons: tuple[int, int] | None = None
) -> Weights:
    first_season, last_season = seasons or lookup.snapshot.seasons
    team_seasons = set(lookup.rosters.get_memberships(player_id))
    return {
        teammate_id: weight
        for teammate_id, weight in weights.items()
        # A fast test first, because two common surnames make thousands of pairs.
        if not team_seasons.isdisjoint(lookup.rosters.get_memberships(teammate_id))
        for season in lookup.rosters.find_shared_seasons(player_id, teammate_id)
        if first_season <= season <= last_season
    }


def _list_named_seasons(
    terms: list[Term], player: PlayerSummary, lookup: Lookup
) -> list[tuple[int, int]]:
    return [
        resolve_season_range(term.meaning, player, lookup)
        for term in terms
        if isinstance(term.meaning, SeasonReference)
    ]


def _rank_players(weights: Weights, lookup: Lookup) -> list[PlayerSummary]:
    player_ids = sorted(weights, key=weights.__getitem__, reverse=True)
    return [lookup.snapshot.players[player_id] for player_id in player_ids]


def _choose_player(
    mention: Mention, weights: Weights, unused_ids: list[str], lookup: Lookup
) -> PlayerSummary:
    """Take the user's choice out of `unused_ids`, or else the clearly most likely player."""
    for player_id in unused_ids:
        if player_id in weights:
            unused_ids.remove(player_id)
            return lookup.snapshot.players[player_id]

    candidates = _rank_players(weights, lookup)
    best, *alternatives = candidates
    is_dominant = all(
        weights[best.id] >= MIN_WEIGHT_RATIO * weights[item.id] for item in alternatives
    )
    name_weights = mention.reference.weights
    is_plausible = name_weights[best.id] * MAX_UNCONFIRMED_RATIO >= max(name_weights.values())
    if is_dominant and is_plausible:
        return best
    raise DeclinedError(
        declines.AMBIGUOUS_PLAYER,
        candidates=candidates[:MAX_CANDIDATE_COUNT],
        words=quote_terms([mention.term]),
    )
