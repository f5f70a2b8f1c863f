"""The small, often read part of the dataset, cached in the process by dataset version."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from signal_caller.dataset.catalog.field_types import CategoricalField, Level, LevelValue
from signal_caller.dataset.models import DatasetVersion, Player, TeamGame
from signal_caller.dataset.schemas import DataFreshness, PlayerSummary
from signal_caller.dataset.teams import TEAMS
from signal_caller.dataset.wording import format_week, get_surname
from signal_caller.errors import ApiError, ErrorCode, NotFoundError

DEFAULT_SEASON_COUNT = 3


class DatasetUnavailableError(ApiError):
    status_code = 503
    code = ErrorCode.DATASET_UNAVAILABLE


# Compared and hashed by identity, so that `lru_cache` can key derived data by the snapshot.
@dataclass(frozen=True, eq=False)
class DatasetSnapshot:
    seasons: tuple[int, int]
    freshness: DataFreshness
    # For play-level results: the label also names the last week that has plays.
    play_freshness: DataFreshness
    # By id, most relevant first.
    players: dict[str, PlayerSummary]
    relevance_by_player_id: dict[str, float]
    quarterback_levels: tuple[Level, ...]

    def get_player(self, player_id: str, parameter: str) -> PlayerSummary:
        if player_id not in self.players:
            raise NotFoundError(f"{parameter}: unknown player {player_id!r}")
        return self.players[player_id]

    def get_levels(self, field: CategoricalField) -> dict[LevelValue, Level]:
        levels = self.quarterback_levels if field.id == "quarterback" else field.levels
        return {level.value: level for level in levels}


_snapshots_by_version_id: dict[UUID, DatasetSnapshot] = {}


def get_snapshot(session: Session) -> DatasetSnapshot:
    """Return the snapshot of the committed dataset, loading it if an import has replaced it."""
    version = session.scalar(select(DatasetVersion))
    if version is None:
        raise DatasetUnavailableError("No dataset has been imported.")
    snapshot = _snapshots_by_version_id.get(version.id)
    if snapshot is None:
        snapshot = _load_snapshot(session, version)
        _snapshots_by_version_id.clear()
        _snapshots_by_version_id[version.id] = snapshot
    return snapshot


def select_default_seasons(first_season: int, last_season: int) -> tuple[int, int]:
    return max(first_season, last_season - DEFAULT_SEASON_COUNT + 1), last_season


def _load_snapshot(session: Session, version: DatasetVersion) -> DatasetSnapshot:
    players = session.scalars(select(Player).order_by(Player.relevance.desc(), Player.id)).all()
    quarterback_ids = set(session.scalars(select(TeamGame.quarterback_id).distinct()))
    freshness = _describe_freshness(version)
    return DatasetSnapshot(
        seasons=(version.first_season, version.last_season),
        freshness=freshness,
        play_freshness=_describe_play_freshness(version, freshness),
        players={player.id: _summarize_player(player) for player in players},
        relevance_by_player_id={player.id: player.relevance for player in players},
        quarterback_levels=tuple(
            Level(player.id, player.name, f"with {player.name} at quarterback")
            for player in players
            if player.id in quarterback_ids or player.position == "QB"
        ),
    )


def _summarize_player(player: Player) -> PlayerSummary:
    return PlayerSummary(
        id=player.id,
        name=player.name,
        short_name=get_surname(player.name),
        position=player.position,
        team=player.team,
        team_color=TEAMS[player.team].color,
        first_season=player.first_season,
        last_season=player.last_season,
        default_seasons=select_default_seasons(player.first_season, player.last_season),
    )


def _describe_freshness(version: DatasetVersion) -> DataFreshness:
    label = f"Data through {format_week(version.last_season, version.last_week)}"
    return DataFreshness(
        season=version.last_season,
        week=version.last_week,
        is_week_complete=version.is_last_week_complete,
        label=label if version.is_last_week_complete else f"{label} (partial)",
    )


def _describe_play_freshness(version: DatasetVersion, freshness: DataFreshness) -> DataFreshness:
    season, week = version.last_play_season, version.last_play_week
    if season is None or week is None or (season, week) == (freshness.season, freshness.week):
        return freshness
    label = f"{freshness.label} · Plays through {format_week(season, week)}"
    return freshness.model_copy(update={"label": label})
