"""Finds the nflverse release files in the operator's directory."""

import re
from collections import defaultdict
from dataclasses import dataclass
from pathlib import Path

from signal_caller.importer.errors import InputFileError

FILE_NAME_PATTERN = re.compile(
    r"(?P<stem>games|players|player_stats(_\d{4})?"
    r"|(stats_player_week|snap_counts|roster_weekly|play_by_play)_(?P<season>\d{4}))"
    r"\.(parquet|csv|csv\.gz)"
)
OLD_STATS_LAYOUT_CAUSE = (
    "nflverse's old player_stats layout is not supported; "
    "download stats_player_week_YYYY from the stats_player release"
)


@dataclass(frozen=True)
class SeasonFiles:
    season: int
    player_stats: Path
    snap_counts: Path
    rosters: Path
    play_by_play: Path | None

    @property
    def paths(self) -> list[Path]:
        paths = [self.player_stats, self.snap_counts, self.rosters, self.play_by_play]
        return [path for path in paths if path is not None]


@dataclass(frozen=True)
class DatasetFiles:
    schedule: Path
    players: Path
    seasons: list[SeasonFiles]


def find_dataset_files(directory: Path) -> DatasetFiles:
    """Return the files of every season that has any file, oldest season first."""
    try:
        paths = sorted(directory.iterdir())
    except OSError as error:
        raise InputFileError(directory, f"cannot list the directory: {error.strerror}") from error

    paths_by_stem: dict[str, list[Path]] = defaultdict(list)
    seasons = set()
    for path in paths:
        if match := FILE_NAME_PATTERN.fullmatch(path.name.lower()):
            paths_by_stem[match["stem"]].append(path)
            if match["season"]:
                seasons.add(int(match["season"]))

    def find_file(stem: str) -> Path | None:
        matches = paths_by_stem[stem]
        if len(matches) > 1:
            raise InputFileError(matches[0], f"{matches[1].name} is the same table; keep only one")
        return matches[0] if matches else None

    def require_file(stem: str) -> Path:
        if path := find_file(stem):
            return path
        raise InputFileError(directory, f"missing file {stem} (.parquet, .csv or .csv.gz)")

    def require_stats_file(season: int) -> Path:
        stem = f"stats_player_week_{season}"
        old_paths = paths_by_stem[f"player_stats_{season}"] + paths_by_stem["player_stats"]
        if old_paths and not find_file(stem):
            raise InputFileError(old_paths[0], OLD_STATS_LAYOUT_CAUSE)
        return require_file(stem)

    files = DatasetFiles(
        schedule=require_file("games"),
        players=require_file("players"),
        seasons=[
            SeasonFiles(
                season=season,
                player_stats=require_stats_file(season),
                snap_counts=require_file(f"snap_counts_{season}"),
                rosters=require_file(f"roster_weekly_{season}"),
                play_by_play=find_file(f"play_by_play_{season}"),
            )
            for season in sorted(seasons)
        ],
    )
    if not files.seasons:
        raise InputFileError(
            directory,
            "no season files; each season needs stats_player_week_YYYY, snap_counts_YYYY "
            "and roster_weekly_YYYY",
        )
    return files
