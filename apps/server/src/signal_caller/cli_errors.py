"""Turns the failures that an operator can fix into a message and exit status 1."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import NoReturn

import psycopg
import typer
from pydantic import ValidationError
from sqlalchemy.exc import DBAPIError

from signal_caller.billing.errors import StoreKeyError
from signal_caller.importer.errors import DatasetImportError


@contextmanager
def exit_on_operator_error() -> Iterator[None]:
    try:
        yield
    except DatasetImportError as error:
        _exit_with_message(f"{error}\nThe dataset is unchanged.")
    except StoreKeyError as error:
        _exit_with_message(str(error))
    except ValidationError as error:
        _exit_with_message(_describe_invalid_settings(error))
    except DBAPIError as error:
        _exit_with_message(_describe_database_error(error.orig))
    except psycopg.Error as error:
        _exit_with_message(_describe_database_error(error))


def _describe_invalid_settings(error: ValidationError) -> str:
    problems = []
    for detail in error.errors():
        name = "_".join(map(str, detail["loc"])).upper() or "a setting"
        cause = detail["msg"].removeprefix("Value error, ")
        problem = "is not set" if detail["type"] == "missing" else f"is invalid ({cause})"
        problems.append(f"{name} {problem}")
    return f"{'; '.join(problems)}. .env.example lists the environment variables."


def _describe_database_error(error: BaseException | None) -> str:
    if isinstance(error, psycopg.errors.UndefinedTable | psycopg.errors.UndefinedColumn):
        return "the database of DATABASE_URL is not migrated; run `alembic upgrade head`"
    return f"the database of DATABASE_URL failed: {error}"


def _exit_with_message(message: str) -> NoReturn:
    typer.echo(f"Error: {message}", err=True)
    raise typer.Exit(1)
