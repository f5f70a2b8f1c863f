from typing import Annotated

from fastapi import APIRouter, Depends, Path, Query

from signal_caller.auth.dependencies import get_current_user
from signal_caller.dataset.catalog.schemas import Catalog
from signal_caller.dataset.catalog.service import build_catalog
from signal_caller.dataset.observation_query import ObservationQuery
from signal_caller.dataset.player_levels import load_player_levels
from signal_caller.dataset.player_search import search_players
from signal_caller.dataset.schemas import PlayerLevel, PlayerSummary, SeasonParameters, Teammate
from signal_caller.dataset.snapshot import DatasetSnapshot, get_snapshot
from signal_caller.dataset.teammates import load_teammates
from signal_caller.dependencies import SessionFactory
from signal_caller.errors import InvalidParameterError
from signal_caller.schemas import Identifier

router = APIRouter(tags=["dataset"], dependencies=[Depends(get_current_user)])

PlayerId = Annotated[Identifier, Path(alias="playerId")]
Seasons = Annotated[SeasonParameters, Query()]


@router.get("/catalog")
def get_catalog(session_factory: SessionFactory) -> Catalog:
    with session_factory() as session:
        return build_catalog(get_snapshot(session))


@router.get("/players")
def list_players(
    search_text: Annotated[str, Query(alias="q", min_length=2, max_length=60)],
    session_factory: SessionFactory,
) -> list[PlayerSummary]:
    with session_factory() as session:
        snapshot = get_snapshot(session)
    return search_players(snapshot, search_text)


@router.get("/players/{playerId}/teammates")
def list_teammates(
    player_id: PlayerId, seasons: Seasons, session_factory: SessionFactory
) -> list[Teammate]:
    with session_factory() as session:
        snapshot = get_snapshot(session)
        return load_teammates(session, snapshot, _build_query(snapshot, player_id, seasons))


@router.get("/players/{playerId}/levels/{field}")
def list_player_levels(
    player_id: PlayerId, field: Identifier, seasons: Seasons, session_factory: SessionFactory
) -> list[PlayerLevel]:
    with session_factory() as session:
        snapshot = get_snapshot(session)
        query = _build_query(snapshot, player_id, seasons)
        return load_player_levels(session, snapshot, query, field)


def _build_query(
    snapshot: DatasetSnapshot, player_id: str, parameters: SeasonParameters
) -> ObservationQuery:
    player = snapshot.get_player(player_id, "playerId")
    first_season = parameters.first_season or player.default_seasons[0]
    last_season = parameters.last_season or player.default_seasons[1]
    if first_season > last_season:
        raise InvalidParameterError(
            "firstSeason", f"{first_season} is after lastSeason {last_season}"
        )
    return ObservationQuery(
        player_id=player.id,
        seasons=(first_season, last_season),
        include_playoffs=parameters.include_playoffs,
    )
