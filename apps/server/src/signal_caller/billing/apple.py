"""Verifies transaction ids with Get All Subscription Statuses of the App Store Server API."""

import re
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Annotated

import httpx
import jwt
from pydantic import AwareDatetime, BeforeValidator, Field

from signal_caller.billing.errors import InvalidReceiptError
from signal_caller.billing.store_http import convert_store_errors, parse_purchaser_id
from signal_caller.billing.verifier import (
    ELITE_PRODUCT_ID,
    StoreSubscription,
    SubscriptionStatus,
)
from signal_caller.schemas import Schema

PRODUCTION_URL = "https://api.storekit.apple.com"
SANDBOX_URL = "https://api.storekit-sandbox.apple.com"
TOKEN_LIFETIME = timedelta(minutes=5)

TRANSACTION_ID_PATTERN = re.compile(r"[0-9]{1,32}")
INVALID_TRANSACTION_ID = 4000006
TRANSACTION_ID_NOT_FOUND = 4040010

STATUSES: dict[int, SubscriptionStatus] = {
    1: "active",
    2: "ended",  # Expired
    3: "on_hold",  # Billing retry
    4: "grace_period",
    5: "ended",  # Revoked
}


def _decode_payload(signed_payload: str) -> dict[str, object]:
    # The payload came straight from Apple over TLS, so its signature proves nothing more.
    return jwt.decode(signed_payload, options={"verify_signature": False})


class TransactionInfo(Schema):
    bundle_id: str
    product_id: str
    # Pydantic reads Apple's Unix milliseconds as such.
    expires_date: AwareDatetime
    app_account_token: str | None = None


class RenewalInfo(Schema):
    auto_renew_status: bool
    grace_period_expires_date: AwareDatetime | None = None


class LastTransaction(Schema):
    status: int = Field(ge=min(STATUSES), le=max(STATUSES))
    original_transaction_id: str
    signed_transaction_info: Annotated[TransactionInfo, BeforeValidator(_decode_payload)]
    signed_renewal_info: Annotated[RenewalInfo, BeforeValidator(_decode_payload)]


class SubscriptionGroup(Schema):
    last_transactions: list[LastTransaction]


class StatusReply(Schema):
    data: list[SubscriptionGroup]


class ErrorReply(Schema):
    error_code: int


@dataclass(frozen=True)
class AppleVerifier:
    client: httpx.Client
    bundle_id: str
    issuer_id: str
    key_id: str
    private_key: jwt.Key

    def fetch_subscription(self, receipt: str) -> StoreSubscription:
        if not TRANSACTION_ID_PATTERN.fullmatch(receipt):
            raise InvalidReceiptError("receipt: an Apple transaction id has only digits")
        with convert_store_errors("apple"):
            reply = self._fetch_statuses(receipt)
        subscriptions = [
            _convert_transaction(transaction)
            for group in reply.data
            for transaction in group.last_transactions
            if transaction.signed_transaction_info.bundle_id == self.bundle_id
            and transaction.signed_transaction_info.product_id == ELITE_PRODUCT_ID
        ]
        if not subscriptions:
            raise InvalidReceiptError("receipt: the purchase is for another app or product")
        return max(subscriptions, key=lambda item: (item.grants_elite, item.expires_at))

    def acknowledge_purchase(self, receipt: str) -> None:
        """Apple needs no acknowledgement from the server: the app finishes the transaction."""

    def cancel_subscription(self, receipt: str) -> None:
        """Apple lets only the subscriber cancel."""

    def _fetch_statuses(self, transaction_id: str) -> StatusReply:
        path = f"/inApps/v1/subscriptions/{transaction_id}"
        headers = {"Authorization": f"Bearer {self._sign_token()}"}
        response = self.client.get(PRODUCTION_URL + path, headers=headers)
        # App Review buys in the sandbox, and production answers 401 until the first release.
        if response.status_code == 401 or _get_error_code(response) == TRANSACTION_ID_NOT_FOUND:
            sandbox_response = self.client.get(SANDBOX_URL + path, headers=headers)
            # Absence from the sandbox says nothing about production, so a 401 there stands.
            if _get_error_code(sandbox_response) != TRANSACTION_ID_NOT_FOUND:
                response = sandbox_response
        if _get_error_code(response) in (INVALID_TRANSACTION_ID, TRANSACTION_ID_NOT_FOUND):
            raise InvalidReceiptError("receipt: Apple does not know this transaction id")
        return StatusReply.model_validate_json(response.raise_for_status().content)

    def _sign_token(self) -> str:
        now = datetime.now(UTC)
        claims = {
            "iss": self.issuer_id,
            "iat": now,
            "exp": now + TOKEN_LIFETIME,
            "aud": "appstoreconnect-v1",
            "bid": self.bundle_id,
        }
        return jwt.encode(claims, self.private_key, headers={"kid": self.key_id})


def _get_error_code(response: httpx.Response) -> int | None:
    if response.status_code not in (400, 404):
        return None
    return ErrorReply.model_validate_json(response.content).error_code


def _convert_transaction(transaction: LastTransaction) -> StoreSubscription:
    purchase, renewal = transaction.signed_transaction_info, transaction.signed_renewal_info
    status = STATUSES[transaction.status]
    grace_period_end = renewal.grace_period_expires_date if status == "grace_period" else None
    return StoreSubscription(
        receipt=transaction.original_transaction_id,
        status=status,
        expires_at=grace_period_end or purchase.expires_date,
        will_renew=renewal.auto_renew_status,
        purchaser_id=parse_purchaser_id(purchase.app_account_token),
    )
