"""HTTP handling that both verifiers share. No error message includes a URL or a reply body."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

import httpx
import jwt
from pydantic import ValidationError

from signal_caller.billing.errors import StoreUnavailableError
from signal_caller.billing.verifier import Store

logger = logging.getLogger(__name__)


@contextmanager
def convert_store_errors(store: Store) -> Iterator[None]:
    """Raise `StoreUnavailableError` for a failed request, an error status or a malformed reply."""
    try:
        yield
    except (httpx.HTTPError, ValidationError, jwt.DecodeError) as error:
        reason = (
            f"HTTP {error.response.status_code}"
            if isinstance(error, httpx.HTTPStatusError)
            else type(error).__name__
        )
        logger.warning("A request to the %s store failed: %s", store, reason)
        raise StoreUnavailableError(f"A request to the {store} store failed: {reason}") from None


def parse_purchaser_id(account_token: str | None) -> UUID | None:
    """Return None for a purchase made outside the app, whose token is absent or not a UUID."""
    try:
        return UUID(account_token or "")
    except ValueError:
        return None
