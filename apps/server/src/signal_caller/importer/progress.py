"""Shows an import's progress on standard error, leaving standard output to the report."""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager

from rich.console import Console
from rich.progress import BarColumn, MofNCompleteColumn, Progress, TimeElapsedColumn

from signal_caller.importer.season import SeasonInput
from signal_caller.importer.service import ProgressTracker


@contextmanager
def show_progress() -> Iterator[ProgressTracker]:
    """Yield a tracker that draws a bar on a terminal, and prints a line per step elsewhere."""
    console = Console(stderr=True)
    columns = ("{task.description}", BarColumn(), MofNCompleteColumn(), TimeElapsedColumn())
    progress = Progress(*columns, console=console, transient=True, disable=not console.is_terminal)
    with progress:
        task_id = progress.add_task("Reading games and players", total=None)

        def start_step(description: str, index: int, step_count: int) -> None:
            progress.update(task_id, description=description, completed=index, total=step_count)
            if not console.is_terminal:
                console.out(f"[{index + 1}/{step_count}] {description}")

        def track_seasons(seasons: Sequence[SeasonInput]) -> Iterator[SeasonInput]:
            step_count = len(seasons) + 1
            for index, season_input in enumerate(seasons):
                start_step(f"Season {season_input.files.season}", index, step_count)
                yield season_input
            start_step("Updating players", len(seasons), step_count)

        yield track_seasons
