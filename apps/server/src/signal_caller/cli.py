"""The operator's command: `signal-caller`."""

import json
from pathlib import Path

import typer

from signal_caller.routes import create_routed_app

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@app.callback()
def describe_command() -> None:
    """Operate the Signal Caller server."""


@app.command()
def export_openapi(output_path: Path) -> None:
    """Write the API's OpenAPI document to OUTPUT_PATH."""
    output_path.write_text(json.dumps(create_routed_app().openapi(), indent=2) + "\n")
