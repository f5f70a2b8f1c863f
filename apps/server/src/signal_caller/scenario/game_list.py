"""Describes the games behind each side of a Scenario."""

from typing import Any

from sqlalchemy import SQLColumnExpression

from signal_caller.dataset.models import Game, PlayerGameLog, Position, TeamGame
from signal_caller.dataset.observation_query import TeammateGameLog
from signal_caller.dataset.observations import Observation
from signal_caller.dataset.wording import format_week
from signal_caller.scenario.question import ScenarioQuestion
from signal_caller.scenario.schemas import ScenarioGame

RECEIVING_LINE = "{line_rec} of {line_targets} for {line_rec_yds} yds · {line_total_td} TD"
STAT_LINE_TEMPLATES: dict[Position, str] = {
    "QB": "{line_pass_cmp} of {line_pass_att} for {line_pass_yds} yds"
    " · {line_pass_td} TD · {line_pass_int} INT",
    "RB": "{line_rush_att} car, {line_rush_yds} yds · {line_rec} rec · {line_total_td} TD",
    "WR": RECEIVING_LINE,
    "TE": RECEIVING_LINE,
    "K": "{line_fg_made} of {line_fg_att} FG · {line_xp_made} XP",
}
# Each `line_` placeholder names a column of the game log.
STAT_LINE_COLUMNS = {
    position: {
        f"line_{column.name}": column
        for column in PlayerGameLog.__table__.columns
        if f"{{line_{column.name}}}" in template
    }
    for position, template in STAT_LINE_TEMPLATES.items()
}


def get_game_columns(question: ScenarioQuestion) -> dict[str, SQLColumnExpression[Any]]:
    """Return the columns that `describe_game` reads."""
    columns: dict[str, SQLColumnExpression[Any]] = {
        "game_season": Game.season,
        "game_week": Game.week,
        "game_opponent": TeamGame.opponent,
        "game_location": TeamGame.location,
        "player_snap_share": PlayerGameLog.snap_share,
        "player_usual_snap_share": PlayerGameLog.usual_snap_share,
        **STAT_LINE_COLUMNS[question.player.position],
    }
    if question.sides.teammate:
        columns["teammate_snap_share"] = TeammateGameLog.snap_share
        columns["teammate_usual_snap_share"] = TeammateGameLog.usual_snap_share
    return columns


def describe_game(row: Observation, question: ScenarioQuestion) -> ScenarioGame:
    return ScenarioGame(
        game_id=row["game_id"],
        week_label=format_week(row["game_season"], row["game_week"]),
        matchup=f"{'@' if row['game_location'] == 'away' else 'vs'} {row['game_opponent']}",
        value=round(row[question.stat.id], 3),
        stat_line=_format_stat_line(row, question),
        low_snap_note=_format_low_snap_note(row, question),
    )


def _format_stat_line(row: Observation, question: ScenarioQuestion) -> str:
    line = STAT_LINE_TEMPLATES[question.player.position].format_map(row).replace("-", "−")
    if question.is_play_level:
        return f"Full game: {line}"
    if row["player_snap_share"] and question.player.position not in ("QB", "K"):
        return f"{line} · {row['player_snap_share']:.0f}% snaps"
    return line


def _format_low_snap_note(row: Observation, question: ScenarioQuestion) -> str | None:
    players_by_role = {"player": question.player}
    if question.sides.teammate and row["side"] == "A":
        players_by_role["teammate"] = question.sides.teammate

    notes = []
    for role, player in players_by_role.items():
        share, usual_share = row[f"{role}_snap_share"], row[f"{role}_usual_snap_share"]
        if share is not None and usual_share is not None and share < usual_share / 2:
            notes.append(
                f"{player.short_name} played {share:.0f}% of snaps, usually {usual_share:.0f}%"
            )
    return "; ".join(notes) or None
