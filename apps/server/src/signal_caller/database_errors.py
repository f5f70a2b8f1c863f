"""Converts the database failures that a correct request can meet into domain errors."""

import logging

from psycopg.errors import ForeignKeyViolation
from sqlalchemy import exc

from signal_caller.account.users import UserDeletedError
from signal_caller.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)


class DatabaseUnavailableError(ApiError):
    status_code = 503
    code = ErrorCode.DATABASE_UNAVAILABLE


def convert_database_error(error: Exception) -> ApiError | None:
    """Return None if `error` is not such a failure, and is therefore a defect."""
    # `exc.TimeoutError` means that the connection pool is exhausted.
    if isinstance(error, exc.OperationalError | exc.TimeoutError):
        logger.error("Database operation failed: %s", error.__cause__ or error)
        return DatabaseUnavailableError("The database is unavailable.")
    # Every foreign key refers to `users`, so the account was deleted during the request.
    if isinstance(error, exc.IntegrityError) and isinstance(error.orig, ForeignKeyViolation):
        return UserDeletedError()
    return None
