"""Resolves season phrases, and chooses the seasons of a question that names none."""

from collections.abc import Collection, Sequence

from signal_caller.ask import declines
from signal_caller.ask.declines import DeclinedError
from signal_caller.ask.lookup import Lookup
from signal_caller.ask.meanings import Criterion, Cue, SeasonAnchor, SeasonReference
from signal_caller.ask.parser.comparison import Comparison
from signal_caller.ask.parser.terms import Term, get_term, merge_terms, quote_terms
from signal_caller.ask.rosters import Rosters
from signal_caller.dataset.schemas import PlayerSummary

Seasons = tuple[int, int]


def format_seasons(seasons: Seasons) -> str:
    return "–".join(map(str, dict.fromkeys(seasons)))


def resolve_season_range(
    reference: SeasonReference, player: PlayerSummary, lookup: Lookup
) -> Seasons:
    anchors: dict[SeasonAnchor, int] = {
        "zero": 0,
        "latest": lookup.snapshot.seasons[1],
        # A rookie season spent on injured reserve precedes `first_season`.
        "rookie": min(lookup.rosters.find_seasons(player.id), default=player.first_season),
        "career_start": player.first_season,
        "career_end": player.last_season,
    }
    first, last = (anchors[anchor] + offset for anchor, offset in (reference.first, reference.last))
    return first, last


def extract_seasons(
    terms: list[Term], player: PlayerSummary, lookup: Lookup
) -> tuple[Seasons | None, list[Term]]:
    """Return the named seasons, and `terms` without them. "2024 vs 2025" leaves a criterion."""
    ranges = {
        term: _resolve_covered_range(term.meaning, player, lookup)
        for term in terms
        if isinstance(term.meaning, SeasonReference)
    }
    if not ranges:
        return None, terms
    season_sets = [set(range(first, last + 1)) for first, last in ranges.values()]
    # Overlapping phrases narrow each other: "his career since 2022".
    overlap = set.intersection(*season_sets)
    named_seasons = overlap or set.union(*season_sets)
    seasons = _get_span(named_seasons)
    if len(named_seasons) <= seasons[1] - seasons[0]:
        raise DeclinedError(declines.SEASONS_NOT_CONSECUTIVE, words=quote_terms(ranges))

    indexes = [terms.index(term) for term in ranges]
    for index in indexes:
        if get_term(terms, index - 1).meaning in (Cue.NOT, Cue.WITHOUT):
            raise DeclinedError(declines.UNKNOWN_WORDS, words=quote_terms([terms[index - 1]]))
    between = terms[indexes[0] : indexes[-1] + 1]
    if len(between) == 3 and between[1].meaning is Cue.VERSUS:
        if overlap:
            raise DeclinedError(declines.SEVERAL_COMPARISONS, words=quote_terms(ranges))
        contrast = merge_terms(between, Criterion("season", bounds=ranges[between[0]]))
        return seasons, [contrast, *(term for term in terms if term not in between)]
    if len(set(ranges.values())) > 1 and len(between) > len(ranges):
        # Each range belongs to its own condition: "at home in 2024 vs on the road in 2025".
        raise DeclinedError(declines.SEVERAL_COMPARISONS, words=quote_terms(ranges))
    return seasons, [term for term in terms if term not in ranges]


def choose_seasons(
    named_seasons: Seasons | None,
    player: PlayerSummary,
    others: Sequence[PlayerSummary],
    comparison: Comparison,
    lookup: Lookup,
) -> Seasons:
    """Return the named seasons, or else those shared with `others`, or else his last three."""
    rosters = lookup.rosters
    shared = [rosters.find_shared_seasons(player.id, other.id) for other in others]
    if named_seasons:
        for other, seasons in zip(others, shared, strict=True):
            if seasons.isdisjoint(range(named_seasons[0], named_seasons[1] + 1)):
                raise DeclinedError(
                    declines.NEVER_TEAMMATES,
                    player=player.name,
                    teammate=other.name,
                    seasons=format_seasons(named_seasons),
                )
        return named_seasons
    if shared:
        return _get_span(set.union(*shared))
    return _choose_team_seasons(player, comparison, rosters)


def _choose_team_seasons(
    player: PlayerSummary, comparison: Comparison, rosters: Rosters
) -> Seasons:
    """Return his last three seasons, unless a named team needs others to fill both sides."""
    recent_teams = rosters.find_teams(player.id, player.default_seasons)
    split = comparison.split
    if split and split.field_id == "team" and not recent_teams > set(split.levels):
        return player.first_season, player.last_season
    for criterion in comparison.filters:
        if criterion.field_id == "team" and recent_teams != set(criterion.levels):
            return _get_span(rosters.find_seasons(player.id, criterion.levels))
    return player.default_seasons


def _get_span(seasons: Collection[int]) -> Seasons:
    return min(seasons), max(seasons)


def _resolve_covered_range(
    reference: SeasonReference, player: PlayerSummary, lookup: Lookup
) -> Seasons:
    first, last = resolve_season_range(reference, player, lookup)
    dataset_first, dataset_last = lookup.snapshot.seasons
    if reference.first[0] == "rookie" and first - reference.first[1] == dataset_first:
        raise DeclinedError(
            declines.UNKNOWN_ROOKIE_SEASON, player=player.name, season=dataset_first
        )
    if not (dataset_first <= first <= dataset_last and dataset_first <= last):
        raise DeclinedError(
            declines.SEASONS_NOT_COVERED, seasons=format_seasons(lookup.snapshot.seasons)
        )
    if first > player.last_season or last < player.first_season:
        career = format_seasons((player.first_season, player.last_season))
        raise DeclinedError(declines.SEASONS_NOT_PLAYED, player=player.name, seasons=career)
    return first, min(last, dataset_last)
