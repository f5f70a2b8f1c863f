"""Builds a dataset snapshot in memory, for tests that need players but no database."""

import re

from signal_caller.dataset.catalog.field_types import Level
from signal_caller.dataset.schemas import DataFreshness, PlayerSummary
from signal_caller.dataset.snapshot import DatasetSnapshot
from signal_caller.dataset.wording import get_surname


def build_player(name, position="WR", team="ARI", seasons=(2024, 2026)):
    """The id is the name's ASCII letters: "JaMarrChase"."""
    first_season, last_season = seasons
    return PlayerSummary(
        id=re.sub("[^A-Za-z]", "", name),
        name=name,
        short_name=get_surname(name),
        position=position,
        team=team,
        team_color="#97233f",
        first_season=first_season,
        last_season=last_season,
        default_seasons=(max(first_season, last_season - 2), last_season),
    )


def build_snapshot(players, relevances=None):
    """`players` are ordered most relevant first."""
    freshness = DataFreshness(season=2026, week=18, is_week_complete=True, label="2026 Week 18")
    player_ids = [player.id for player in players]
    return DatasetSnapshot(
        seasons=(2016, 2026),
        freshness=freshness,
        play_freshness=freshness,
        players=dict(zip(player_ids, players, strict=True)),
        relevance_by_player_id=dict(
            zip(player_ids, relevances or range(len(players), 0, -1), strict=True)
        ),
        quarterback_levels=tuple(
            Level(player.id, player.name, f"with {player.name} at quarterback")
            for player in players
            if player.position == "QB"
        ),
    )
