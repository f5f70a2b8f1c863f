"""The one SQL statement that selects the rows of a Scenario or an analysis."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from typing import Any

from sqlalchemy import (
    CTE,
    ColumnElement,
    FromClause,
    Label,
    Select,
    SQLColumnExpression,
    Subquery,
    and_,
    case,
    func,
    null,
    or_,
    select,
    true,
)
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.orm import aliased

from signal_caller.dataset.catalog.field_types import Field, LevelValue
from signal_caller.dataset.catalog.fields import FIELDS
from signal_caller.dataset.catalog.stats import Stat
from signal_caller.dataset.conditions import Condition
from signal_caller.dataset.models import (
    Game,
    Player,
    PlayerGameLog,
    PlayLog,
    Position,
    TeamGame,
    TeamPlay,
)
from signal_caller.dataset.wording import lowercase_label

# The game log of `ObservationQuery.teammate_id`, for use in `extra_columns`.
TeammateGameLog = aliased(PlayerGameLog, name="teammate_game_logs")


@dataclass(frozen=True)
class PlayGrouping:
    """Divides each game into one row for each of `levels`, by the value of `expression`."""

    name: str
    expression: SQLColumnExpression[Any]
    levels: Sequence[LevelValue]


@dataclass(frozen=True, kw_only=True)
class ObservationQuery:
    """Selects the active games of `player_id`, or of every player of `position`.

    Each row has `player_id`, `game_id`, `exclusion_reason` and a column for each stat id, field id
    and extra column. A play-level query adds `play_count` (the team's offensive plays in the row),
    `has_matching_play` and a column for each grouping. Its stats are sums over the row's plays,
    and its numeric play fields are means over the offensive ones.
    """

    player_id: str | None = None
    position: Position | None = None
    # Keeps only the games in which this player belonged to the same team.
    teammate_id: str | None = None
    seasons: tuple[int, int]
    include_playoffs: bool
    filters: Sequence[Condition] = ()
    # A game with a null in `stats`, `fields` or a filtered field gets an exclusion reason.
    stats: Sequence[Stat] = ()
    fields: Sequence[Field] = ()
    # A null in `extra_stats` or `extra_columns` excludes nothing. Extra columns are game-level.
    extra_stats: Sequence[Stat] = ()
    extra_columns: Mapping[str, SQLColumnExpression[Any]] = field(default_factory=dict)
    play_groupings: Sequence[PlayGrouping] = ()

    @property
    def all_stats(self) -> list[Stat]:
        return list(dict.fromkeys([*self.extra_stats, *self.stats]))

    @property
    def play_filters(self) -> list[Condition]:
        return [item for item in self.filters if item.field.granularity == "play"]

    @property
    def play_fields(self) -> list[Field]:
        return [item for item in self.fields if item.granularity == "play"]

    @property
    def is_play_level(self) -> bool:
        return bool(self.play_groupings or self.play_filters or self.play_fields)


def build_statement(query: ObservationQuery) -> Select[Any]:
    games = _select_games(query)
    if query.is_play_level:
        return _select_play_rows(query, games.cte("player_games"))
    stat_columns: list[Label[Any]] = [
        FIELDS[stat.id].column.label(stat.id) for stat in query.all_stats
    ]
    return games.add_columns(*stat_columns).order_by("player_id", "game_date")


def build_count_statement(query: ObservationQuery) -> Select[Any]:
    """Select `game_count` and the distinct values of each game-level field, reading no play."""
    games = _select_games(query).subquery()
    field_ids = [item.id for item in query.fields if item.granularity == "game"]
    return (
        select(func.count().label("game_count"))
        .select_from(games)
        .add_columns(
            *(func.count(games.c[field_id].distinct()).label(field_id) for field_id in field_ids)
        )
    )


def _select_games(query: ObservationQuery) -> Select[Any]:
    game_filters = [item for item in query.filters if item.field.granularity == "game"]
    game_fields = [item for item in query.fields if item.granularity == "game"]
    required_fields = [
        # A stat that exists for each play is never null.
        *(FIELDS[stat.id] for stat in query.stats if stat.granularity == "game"),
        *game_fields,
        *(item.field for item in game_filters),
    ]
    statement = (
        select(
            PlayerGameLog.player_id.label("player_id"),
            PlayerGameLog.game_id,
            PlayerGameLog.team.label("team_code"),
            Game.game_date,
            _build_exclusion_reason(required_fields, query.is_play_level).label("exclusion_reason"),
            *(item.column.label(item.id) for item in game_fields),
            *(column.label(name) for name, column in query.extra_columns.items()),
        )
        .join_from(PlayerGameLog, Game, Game.id == PlayerGameLog.game_id)
        .join(TeamGame, and_(TeamGame.game_id == Game.id, TeamGame.team == PlayerGameLog.team))
        .where(PlayerGameLog.active, Game.season.between(*query.seasons))
        # A filter on a null is null. Those games stay, so that they are reported as excluded.
        .where(*(item.to_sql().is_not(False) for item in game_filters))
    )
    if not query.include_playoffs:
        statement = statement.where(~Game.is_playoff)
    if query.teammate_id is not None:
        statement = statement.join(TeammateGameLog, TeammateGameLog.game_id == Game.id).where(
            TeammateGameLog.player_id == query.teammate_id,
            # With `=`, PostgreSQL reads each game's whole roster instead of the teammate's rows.
            TeammateGameLog.team.is_not_distinct_from(PlayerGameLog.team),
        )
    if query.player_id is not None:
        return statement.where(PlayerGameLog.player_id == query.player_id)
    return statement.join(Player, Player.id == PlayerGameLog.player_id).where(
        Player.position == query.position
    )


def _build_exclusion_reason(fields: Sequence[Field], needs_plays: bool) -> ColumnElement[Any]:
    reasons: list[tuple[ColumnElement[bool], str]] = []
    for item in fields:
        is_null = item.column.is_(None)
        if item.group == "weather":
            reasons.append((and_(is_null, Game.roof == "dome"), "played indoors"))
        reasons.append((is_null, f"{lowercase_label(item.label)} not recorded"))
    if needs_plays:
        reasons.append((~Game.has_plays, "no play-by-play yet"))
    return case(*reasons) if reasons else null()


def _select_play_rows(query: ObservationQuery, games: CTE) -> Select[Any]:
    """Join every combination of game and levels to its totals, so that no plays counts as zero."""
    grid: FromClause = games
    level_columns = {}
    for grouping in query.play_groupings:
        levels = func.unnest(array(grouping.levels)).table_valued("level").render_derived()
        grid = grid.join(levels, true())
        level_columns[grouping.name] = levels.c.level

    def match_row(totals: Subquery, owner_key: str) -> ColumnElement[bool]:
        return and_(
            totals.c.game_id == games.c.game_id,
            totals.c[owner_key] == games.c[owner_key],
            *(totals.c[name] == column for name, column in level_columns.items()),
        )

    team_totals = _aggregate_team_plays(query, games)
    player_totals = _aggregate_player_plays(query, games)
    # A kicker's plays are not offensive plays, so either table can hold the matching play.
    has_matching_play = or_(
        team_totals.c.game_id.is_not(None), player_totals.c.game_id.is_not(None)
    )
    return (
        select(
            games,
            *(column.label(name) for name, column in level_columns.items()),
            func.coalesce(team_totals.c.play_count, 0).label("play_count"),
            has_matching_play.label("has_matching_play"),
            *(team_totals.c[item.id] for item in query.play_fields),
            *(
                func.coalesce(player_totals.c[stat.id], 0).label(stat.id)
                for stat in query.all_stats
            ),
        )
        .select_from(grid)
        .outerjoin(team_totals, match_row(team_totals, "team_code"))
        .outerjoin(player_totals, match_row(player_totals, "player_id"))
        .order_by(games.c.player_id, games.c.game_date, *level_columns.values())
    )


def _aggregate_team_plays(query: ObservationQuery, games: CTE) -> Subquery:
    team_games = select(games.c.game_id, games.c.team_code).distinct().subquery()
    statement = (
        select(
            team_games,
            func.count().label("play_count"),
            *(func.avg(func.float8(item.column)).label(item.id) for item in query.play_fields),
        )
        .join(TeamPlay, TeamPlay.game_id == team_games.c.game_id)
        .where(TeamPlay.team == team_games.c.team_code, TeamPlay.is_offensive)
        .group_by(*team_games.c)
    )
    return _filter_and_group_plays(query, statement).subquery("team_totals")


def _aggregate_player_plays(query: ObservationQuery, games: CTE) -> Subquery:
    sums = [func.sum(getattr(PlayLog, stat.column_name)).label(stat.id) for stat in query.all_stats]
    statement = (
        select(games.c.player_id, games.c.game_id, *sums)
        .join_from(
            games,
            PlayLog,
            and_(PlayLog.player_id == games.c.player_id, PlayLog.game_id == games.c.game_id),
        )
        .group_by(games.c.player_id, games.c.game_id)
    )
    return _filter_and_group_plays(query, statement).subquery("player_totals")


def _filter_and_group_plays(query: ObservationQuery, statement: Select[Any]) -> Select[Any]:
    group_columns: list[Label[Any]] = [
        item.expression.label(item.name) for item in query.play_groupings
    ]
    return (
        statement.add_columns(*group_columns)
        .where(*(item.to_sql() for item in query.play_filters))
        .group_by(*group_columns)
    )
