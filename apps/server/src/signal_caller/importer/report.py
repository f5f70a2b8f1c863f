"""What an import did, and its text for the operator."""

from collections import Counter
from collections.abc import Collection
from dataclasses import dataclass, field

MAX_LISTED_GAME_COUNT = 16


@dataclass(frozen=True)
class SeasonReport:
    season: int
    is_unchanged: bool
    waiting_games: list[str]
    row_counts_by_table: dict[str, int] = field(default_factory=dict)
    skipped_row_counts_by_cause: dict[str, int] = field(default_factory=dict)
    removals: list[str] = field(default_factory=list)


@dataclass(frozen=True)
class ImportReport:
    seasons: list[SeasonReport]
    player_count: int
    last_season: int
    last_week: int
    is_last_week_complete: bool
    is_dry_run: bool

    @property
    def imported_seasons(self) -> list[int]:
        return [item.season for item in self.seasons if not item.is_unchanged]

    @property
    def unchanged_seasons(self) -> list[int]:
        return [item.season for item in self.seasons if item.is_unchanged]


def format_report(report: ImportReport) -> str:
    seasons = report.seasons
    lines = [
        f"Seasons imported: {_format_seasons(report.imported_seasons)}",
        f"Seasons skipped as unchanged: {_format_seasons(report.unchanged_seasons)}",
    ]
    for heading, entries in {
        "Rows imported": _format_totals([item.row_counts_by_table for item in seasons]),
        "Rows left out": _format_totals([item.skipped_row_counts_by_cause for item in seasons]),
        "Games that wait for a file": [line for item in seasons for line in item.waiting_games],
        "Removed": [line for item in seasons for line in item.removals],
    }.items():
        if entries:
            lines += [f"{heading}:", *(f"  {entry}" for entry in entries)]

    completeness = "complete" if report.is_last_week_complete else "partial"
    lines.append(
        f"Dataset: {report.player_count:,} players, "
        f"through {report.last_season} week {report.last_week} ({completeness})"
    )
    if report.is_dry_run:
        lines.append("Dry run: the import was rolled back, and the dataset is unchanged.")
    return "\n".join(lines)


def format_game_ids(game_ids: Collection[str]) -> str:
    """List up to a week of games, and give the range of a longer list."""
    ids = sorted(game_ids)
    listing = ", ".join(ids) if len(ids) <= MAX_LISTED_GAME_COUNT else f"{ids[0]} to {ids[-1]}"
    return f"{len(ids)} {'game' if len(ids) == 1 else 'games'} ({listing})"


def _format_seasons(seasons: list[int]) -> str:
    return ", ".join(map(str, seasons)) or "none"


def _format_totals(season_counts: list[dict[str, int]]) -> list[str]:
    totals = sum(map(Counter, season_counts), Counter[str]())
    return [f"{name}: {count:,}" for name, count in totals.items()]
