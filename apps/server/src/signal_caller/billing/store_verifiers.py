"""Builds the production verifiers. An unusable key stops the process at start-up."""

import logging

import httpx
import jwt
from pydantic import BaseModel, ValidationError

from signal_caller.billing.apple import AppleVerifier
from signal_caller.billing.errors import StoreKeyError
from signal_caller.billing.google import GoogleVerifier
from signal_caller.billing.google_auth import GoogleTokenSource
from signal_caller.billing.verifier import ReceiptVerifier, ReceiptVerifiers, Store
from signal_caller.config import AppStoreSettings, PlayStoreSettings, StoreSettings

# Per network operation. A receipt takes up to three requests, and the app waits 30 seconds.
STORE_TIMEOUT_SECONDS = 5


class ServiceAccountKey(BaseModel, hide_input_in_errors=True):
    client_email: str
    private_key: bytes


def create_store_verifiers(
    settings: StoreSettings, transport: httpx.BaseTransport | None = None
) -> ReceiptVerifiers:
    """Create a verifier for each store that has credentials."""
    # httpx logs each URL at INFO, and both stores take the receipt in the URL.
    logging.getLogger("httpx").setLevel(logging.WARNING)
    client = httpx.Client(timeout=STORE_TIMEOUT_SECONDS, transport=transport)
    verifiers: dict[Store, ReceiptVerifier] = {}
    if settings.app_store:
        verifiers["apple"] = _create_apple_verifier(client, settings.app_store)
    if settings.play_store:
        verifiers["google"] = _create_google_verifier(client, settings.play_store)
    return verifiers


def _create_apple_verifier(client: httpx.Client, settings: AppStoreSettings) -> AppleVerifier:
    try:
        private_key = jwt.Key.load(settings.private_key_file.read_bytes(), "ES256")
    except jwt.InvalidKeyError as error:
        raise StoreKeyError("APP_STORE_PRIVATE_KEY_FILE must hold a P-256 key in PEM") from error
    return AppleVerifier(
        client, settings.bundle_id, settings.issuer_id, settings.key_id, private_key
    )


def _create_google_verifier(client: httpx.Client, settings: PlayStoreSettings) -> GoogleVerifier:
    try:
        key_file = ServiceAccountKey.model_validate_json(settings.service_account_file.read_bytes())
        private_key = jwt.Key.load(key_file.private_key, "RS256")
    except (ValidationError, jwt.InvalidKeyError) as error:
        raise StoreKeyError("PLAY_STORE_SERVICE_ACCOUNT_FILE must hold a JSON key") from error
    token_source = GoogleTokenSource(client, key_file.client_email, private_key)
    return GoogleVerifier(client, settings.package_name, token_source)
