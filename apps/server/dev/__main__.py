"""The dev entry point: `python -m dev`."""

import signal
import sys
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from typing import Annotated

import psycopg
import typer
import uvicorn
from sqlalchemy import make_url

from dev.application import create_dev_app
from dev.databases import create_temporary_database, get_database_url, prepare_database
from dev.dataset import import_dev_dataset
from dev.mail_server import LOOPBACK_ADDRESS, ConsoleMailbox, run_mail_server
from dev.users import PLAN_BY_TEST_EMAIL, seed_test_users

cli = typer.Typer(add_completion=False, pretty_exceptions_enable=False)


@cli.command()
def run_dev_server(
    host: str = LOOPBACK_ADDRESS,
    port: int = 8000,
    temporary_database: Annotated[
        bool, typer.Option(help="Use a new database, and drop it on exit.")
    ] = False,
) -> None:
    """Run the API with a dataset, test logins, a console mail server and fake stores."""
    # By default SIGTERM ends the process without running the clean-up of context managers.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())
    mailbox = ConsoleMailbox()
    with open_database(temporary_database) as database_url, run_mail_server(mailbox) as smtp_port:
        app = create_dev_app(database_url, smtp_port, mailbox)
        import_dev_dataset(app.state.engine)
        with app.state.session_factory() as session:
            seed_test_users(session)
        logins = ", ".join(f"{email} ({plan})" for email, plan in PLAN_BY_TEST_EMAIL.items())
        typer.echo(f"API: http://{host}:{port}")
        typer.echo(f"Test logins: {logins}. Sign-in codes are printed here.")
        uvicorn.run(app, host=host, port=port, log_level="warning")


@contextmanager
def open_database(is_temporary: bool) -> Iterator[str]:
    """Yield the URL of a migrated database, or exit with instructions if there is none."""
    database_url = get_database_url()
    with ExitStack() as stack:
        try:
            if is_temporary:
                database_url = stack.enter_context(create_temporary_database())
            else:
                prepare_database(database_url)
        except (psycopg.OperationalError, psycopg.errors.InsufficientPrivilege) as error:
            sys.exit(
                f"Cannot use PostgreSQL at {make_url(database_url)}: {str(error).splitlines()[0]}\n"
                "Start PostgreSQL, or set DATABASE_URL in .env for a role that can create "
                "databases:\nDATABASE_URL=postgresql://user:password@host:5432/signal_caller_dev"
            )
        yield database_url


if __name__ == "__main__":
    cli()
