"""The NFL dataset. Only the importer writes these tables.

Each stat of the catalog is the column named by its id in snake_case.
"""

from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from sqlalchemy import ARRAY, Index, SmallInteger, Text
from sqlalchemy.orm import Mapped, mapped_column

from signal_caller.database import Base

Position = Literal["QB", "RB", "WR", "TE", "K"]
SmallInt = Annotated[int, mapped_column(SmallInteger)]
StatCount = Annotated[int, mapped_column(SmallInteger, default=0)]
StatPoints = Annotated[float, mapped_column(default=0)]


class DatasetVersion(Base):
    """The single row that describes the current dataset. Each import replaces it."""

    __tablename__ = "dataset_version"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    imported_at: Mapped[datetime]
    first_season: Mapped[SmallInt]
    last_season: Mapped[SmallInt]
    last_week: Mapped[SmallInt]
    is_last_week_complete: Mapped[bool]
    last_play_season: Mapped[SmallInt | None]
    last_play_week: Mapped[SmallInt | None]


class ImportedSeason(Base):
    """What the importer needs to know about a season without reading its files again."""

    __tablename__ = "imported_seasons"

    season: Mapped[SmallInt] = mapped_column(primary_key=True, autoincrement=False)
    fingerprint: Mapped[str]
    # The ids whose rows in the players file are part of `fingerprint`.
    source_player_ids: Mapped[list[str]] = mapped_column(ARRAY(Text))
    is_last_week_complete: Mapped[bool]
    # Lines of the import report.
    waiting_games: Mapped[list[str]] = mapped_column(ARRAY(Text))


class SeasonPlayer(Base):
    """A player's name and position in one season, for when the players file gives none."""

    __tablename__ = "season_players"

    season: Mapped[SmallInt] = mapped_column(primary_key=True)
    player_id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    position: Mapped[Position] = mapped_column(Text)


class Player(Base):
    __tablename__ = "players"

    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    position: Mapped[Position] = mapped_column(Text)
    # The team of the latest game log.
    team: Mapped[str]
    # The first and last season with an active game, or with any game log if he never played.
    first_season: Mapped[SmallInt]
    last_season: Mapped[SmallInt]
    # PPR points, halved for each season before the dataset's last. Orders search results.
    relevance: Mapped[float]


class Game(Base):
    __tablename__ = "games"

    id: Mapped[str] = mapped_column(primary_key=True)
    season: Mapped[SmallInt] = mapped_column(index=True)
    week: Mapped[SmallInt]
    game_date: Mapped[date]
    day_of_week: Mapped[str]
    home_team: Mapped[str]
    away_team: Mapped[str]
    venue_type: Mapped[str | None]
    roof: Mapped[str | None]
    surface: Mapped[str | None]
    temp_f: Mapped[SmallInt | None]
    wind_mph: Mapped[SmallInt | None]
    precip: Mapped[bool | None]
    prime_time: Mapped[bool | None]
    division_game: Mapped[bool | None]
    is_playoff: Mapped[bool]
    has_overtime: Mapped[bool]
    has_plays: Mapped[bool]


class TeamGame(Base):
    """A game from the point of view of one of its two teams."""

    __tablename__ = "team_games"

    game_id: Mapped[str] = mapped_column(primary_key=True)
    team: Mapped[str] = mapped_column(primary_key=True)
    opponent: Mapped[str]
    location: Mapped[str]
    outcome: Mapped[str]
    after_bye: Mapped[bool]
    quarterback_id: Mapped[str | None]


class PlayStatColumns:
    """The stats that exist for a single play as well as for a game."""

    fp_ppr: Mapped[StatPoints]
    fp_half_ppr: Mapped[StatPoints]
    fp_standard: Mapped[StatPoints]
    pass_att: Mapped[StatCount]
    pass_cmp: Mapped[StatCount]
    pass_yds: Mapped[StatCount]
    pass_td: Mapped[StatCount]
    pass_int: Mapped[StatCount]
    rush_att: Mapped[StatCount]
    rush_yds: Mapped[StatCount]
    rush_td: Mapped[StatCount]
    targets: Mapped[StatCount]
    rec: Mapped[StatCount]
    rec_yds: Mapped[StatCount]
    rec_td: Mapped[StatCount]
    air_yds: Mapped[StatCount]
    touches: Mapped[StatCount]
    scrimmage_yds: Mapped[StatCount]
    total_td: Mapped[StatCount]
    fumbles_lost: Mapped[StatCount]
    fg_att: Mapped[StatCount]
    fg_made: Mapped[StatCount]
    xp_made: Mapped[StatCount]


class PlayerGameLog(PlayStatColumns, Base):
    """One row for each game of a team that the player belonged to, whether he played or not."""

    __tablename__ = "player_game_logs"
    __table_args__ = (Index(None, "game_id", "team"),)

    player_id: Mapped[str] = mapped_column(primary_key=True)
    game_id: Mapped[str] = mapped_column(primary_key=True)
    team: Mapped[str]
    active: Mapped[bool]
    snaps: Mapped[SmallInt | None]
    snap_share: Mapped[float | None]
    # The median `snap_share` of the player's active games in this season.
    usual_snap_share: Mapped[float | None]
    target_share: Mapped[float | None]


class PlaySituationColumns:
    """The situation before the snap, from the point of view of the row's team."""

    quarter: Mapped[SmallInt]
    down: Mapped[SmallInt | None]
    yards_to_go: Mapped[SmallInt | None]
    # Negative when the team trails.
    score_margin: Mapped[SmallInt]


class TeamPlay(PlaySituationColumns, Base):
    """A team's offensive play, or another play on which one of its players recorded a stat."""

    __tablename__ = "team_plays"

    game_id: Mapped[str] = mapped_column(primary_key=True)
    team: Mapped[str] = mapped_column(primary_key=True)
    play_id: Mapped[int] = mapped_column(primary_key=True)
    # A pass, run, kneel or spike that has a down.
    is_offensive: Mapped[bool]


class PlayLog(PlaySituationColumns, PlayStatColumns, Base):
    """A player's stats on one team play. Repeating its situation saves a join for each play."""

    __tablename__ = "play_logs"

    player_id: Mapped[str] = mapped_column(primary_key=True)
    game_id: Mapped[str] = mapped_column(primary_key=True, index=True)
    play_id: Mapped[int] = mapped_column(primary_key=True)
    team: Mapped[str]
