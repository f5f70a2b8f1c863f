"""Who belonged to which team and when, so that parsing needs no query."""

from collections import defaultdict
from collections.abc import Collection, Mapping
from dataclasses import dataclass

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from signal_caller.dataset.models import Game, PlayerGameLog

# A team code and a season.
TeamSeason = tuple[str, int]


@dataclass(frozen=True)
class Membership:
    """A player's time with one team in one season."""

    first_week: int
    last_week: int
    ppr_points: float

    def overlaps(self, other: "Membership") -> bool:
        return self.first_week <= other.last_week and other.first_week <= self.last_week


@dataclass(frozen=True)
class Rosters:
    memberships_by_player_id: Mapping[str, Mapping[TeamSeason, Membership]]

    def get_memberships(self, player_id: str) -> Mapping[TeamSeason, Membership]:
        return self.memberships_by_player_id.get(player_id, {})

    def find_teams(self, player_id: str, seasons: tuple[int, int] | None = None) -> set[str]:
        return {
            team
            for team, season in self.get_memberships(player_id)
            if seasons is None or seasons[0] <= season <= seasons[1]
        }

    def find_seasons(self, player_id: str, teams: Collection[object] | None = None) -> set[int]:
        return {
            season
            for team, season in self.get_memberships(player_id)
            if teams is None or team in teams
        }

    def find_shared_seasons(self, player_id: str, teammate_id: str) -> set[int]:
        player, teammate = self.get_memberships(player_id), self.get_memberships(teammate_id)
        return {
            season
            for team, season in player.keys() & teammate.keys()
            if player_id != teammate_id and player[team, season].overlaps(teammate[team, season])
        }


def load_rosters(session: Session) -> Rosters:
    key_columns = (PlayerGameLog.player_id, PlayerGameLog.team, Game.season)
    statement = (
        select(
            *key_columns, func.min(Game.week), func.max(Game.week), func.sum(PlayerGameLog.fp_ppr)
        )
        .join(Game, Game.id == PlayerGameLog.game_id)
        .group_by(*key_columns)
    )
    memberships: dict[str, dict[TeamSeason, Membership]] = defaultdict(dict)
    for player_id, team, season, first_week, last_week, ppr_points in session.execute(statement):
        memberships[player_id][team, season] = Membership(first_week, last_week, ppr_points)
    return Rosters(dict(memberships))
