from datetime import UTC, datetime

import httpx
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

START_TIME = datetime(2026, 10, 1, 12, tzinfo=UTC)
OUTAGE = httpx.ConnectTimeout("timed out")


def encode_pem(private_key):
    return private_key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()


def post_receipt(client, store, receipt=None):
    body = {"store": store.name, "receipt": receipt or store.receipt}
    return client.post("/billing/receipt", json=body)


def buy_subscription(client, store, **options):
    """Subscribe until 2026-10-31 12:00 UTC, and clear the store's request log."""
    store.set_active(**options)
    post_receipt(client, store).raise_for_status()
    store.requests.clear()


def get_account(client):
    return client.get("/account").json()
