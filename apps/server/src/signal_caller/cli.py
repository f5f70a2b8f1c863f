"""The operator's command: `signal-caller`.

Each command imports its own dependencies, so that `--help` does not wait for pandas or FastAPI.
"""

import json
import logging
import signal
from pathlib import Path
from typing import Annotated

import typer

app = typer.Typer(
    help="Operate the Signal Caller server. Settings come from the environment.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)


@app.command()
def import_dataset(
    directory: Annotated[Path, typer.Argument(help="Directory of nflverse release files.")],
    is_dry_run: Annotated[
        bool, typer.Option("--dry-run", help="Check the files and report, but change nothing.")
    ] = False,
    allow_removal: Annotated[
        bool,
        typer.Option("--allow-removal", help="Accept files that lack stored games or their plays."),
    ] = False,
) -> None:
    """Import the changed seasons of DIRECTORY into DATABASE_URL, in one transaction."""
    from signal_caller.cli_errors import exit_on_operator_error
    from signal_caller.config import DatabaseSettings
    from signal_caller.database import create_database_engine
    from signal_caller.importer import service
    from signal_caller.importer.progress import show_progress
    from signal_caller.importer.report import format_report

    with exit_on_operator_error():
        engine = create_database_engine(DatabaseSettings().database_url)
        with show_progress() as track_progress:
            report = service.import_dataset(
                engine,
                directory,
                is_dry_run=is_dry_run,
                allow_removal=allow_removal,
                track_progress=track_progress,
            )
    typer.echo(format_report(report))


@app.command()
def run_scheduler() -> None:
    """Import DATASET_DIRECTORY on IMPORT_SCHEDULE and run the maintenance jobs, until stopped."""
    from signal_caller.cli_errors import exit_on_operator_error
    from signal_caller.config import SchedulerSettings
    from signal_caller.scheduler import run_until_interrupted

    with exit_on_operator_error():
        settings = SchedulerSettings()
        logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s: %(message)s")
        # Libraries stay at WARNING: httpx logs URLs at INFO, and Google's hold purchase tokens.
        logging.getLogger("signal_caller").setLevel(logging.INFO)
        signal.signal(signal.SIGTERM, signal.default_int_handler)
        run_until_interrupted(settings)


@app.command()
def delete_account(email: str) -> None:
    """Delete the account of EMAIL and all its data, after a confirmation."""
    from signal_caller.account.deletion import delete_user_by_email
    from signal_caller.auth.schemas import normalize_email
    from signal_caller.cli_errors import exit_on_operator_error
    from signal_caller.config import ApiSettings

    try:
        email = normalize_email(email.strip())
    except ValueError as error:
        raise typer.BadParameter(str(error), param_hint="EMAIL") from error
    typer.confirm(f"Delete the account of {email}?", abort=True)
    with exit_on_operator_error():
        if not delete_user_by_email(ApiSettings(), email):
            raise typer.BadParameter("no account has this address", param_hint="EMAIL")
    typer.echo("The account was deleted.")


@app.command()
def export_openapi(output_path: Path) -> None:
    """Write the API's OpenAPI document to OUTPUT_PATH."""
    from signal_caller.routes import create_routed_app

    output_path.write_text(json.dumps(create_routed_app().openapi(), indent=2) + "\n")
