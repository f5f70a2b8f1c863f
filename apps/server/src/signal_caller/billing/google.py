"""Verifies, acknowledges and cancels purchase tokens with the Google Play Developer API."""

from collections.abc import Mapping
from dataclasses import dataclass
from urllib.parse import quote

import httpx
from pydantic import AliasPath, AwareDatetime, Field

from signal_caller.billing.errors import InvalidReceiptError
from signal_caller.billing.google_auth import GoogleTokenSource
from signal_caller.billing.store_http import convert_store_errors, parse_purchaser_id
from signal_caller.billing.verifier import ELITE_PRODUCT_ID, StoreSubscription, SubscriptionStatus
from signal_caller.schemas import Schema

APPLICATIONS_URL = "https://androidpublisher.googleapis.com/androidpublisher/v3/applications"
CANCELLATION_BODY = {"cancellationContext": {"cancellationType": "USER_REQUESTED_STOP_RENEWALS"}}

# Every other state has ended.
STATUSES: dict[str, SubscriptionStatus] = {
    "SUBSCRIPTION_STATE_ACTIVE": "active",
    # Renewal is off, but the paid period runs until `expiryTime`.
    "SUBSCRIPTION_STATE_CANCELED": "active",
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD": "grace_period",
    "SUBSCRIPTION_STATE_ON_HOLD": "on_hold",
    "SUBSCRIPTION_STATE_PAUSED": "paused",
    "SUBSCRIPTION_STATE_PENDING": "pending",
}


class LineItem(Schema):
    product_id: str
    expiry_time: AwareDatetime | None = None
    auto_renew_enabled: bool = Field(
        default=False, validation_alias=AliasPath("autoRenewingPlan", "autoRenewEnabled")
    )


class SubscriptionPurchase(Schema):
    subscription_state: str
    line_items: list[LineItem]
    acknowledgement_state: str | None = None
    linked_purchase_token: str | None = None
    account_id: str | None = Field(
        default=None,
        validation_alias=AliasPath("externalAccountIdentifiers", "obfuscatedExternalAccountId"),
    )


@dataclass(frozen=True)
class GoogleVerifier:
    client: httpx.Client
    package_name: str
    token_source: GoogleTokenSource

    def fetch_subscription(self, receipt: str) -> StoreSubscription:
        with convert_store_errors("google"):
            response = self._send_request("GET", f"subscriptionsv2/{_build_token_path(receipt)}")
            if response.status_code in (400, 404):
                raise InvalidReceiptError("receipt: Google does not know this purchase token")
            # Google stops serving a subscription 60 days after it expires.
            if response.status_code == 410:
                return StoreSubscription(receipt=receipt, status="ended")
            purchase = SubscriptionPurchase.model_validate_json(response.raise_for_status().content)
        return _convert_purchase(receipt, purchase)

    def acknowledge_purchase(self, receipt: str) -> None:
        path = f"subscriptions/{ELITE_PRODUCT_ID}/{_build_token_path(receipt)}:acknowledge"
        with convert_store_errors("google"):
            self._send_request("POST", path, body={}).raise_for_status()

    def cancel_subscription(self, receipt: str) -> None:
        path = f"subscriptionsv2/{_build_token_path(receipt)}:cancel"
        with convert_store_errors("google"):
            response = self._send_request("POST", path, CANCELLATION_BODY)
            is_refused = response.status_code in (400, 404, 410)
            # A refusal is final only if there is no renewal left to stop.
            if not is_refused or self.fetch_subscription(receipt).will_renew:
                response.raise_for_status()

    def _send_request(
        self, method: str, path: str, body: Mapping[str, object] | None = None
    ) -> httpx.Response:
        response = self.client.request(
            method,
            f"{APPLICATIONS_URL}/{self.package_name}/purchases/{path}",
            headers={"Authorization": f"Bearer {self.token_source.get_access_token()}"},
            json=body,
        )
        if response.status_code == 401:
            self.token_source.expire_access_token()
        return response


def _build_token_path(receipt: str) -> str:
    return f"tokens/{quote(receipt, safe='')}"


def _convert_purchase(receipt: str, purchase: SubscriptionPurchase) -> StoreSubscription:
    line_items = [item for item in purchase.line_items if item.product_id == ELITE_PRODUCT_ID]
    if not line_items:
        raise InvalidReceiptError("receipt: the purchase is for another product")
    # A purchase that is pending, or was abandoned while pending, has replaced nothing.
    is_paid = not purchase.subscription_state.startswith("SUBSCRIPTION_STATE_PENDING")
    return StoreSubscription(
        receipt=receipt,
        status=STATUSES.get(purchase.subscription_state, "ended"),
        expires_at=line_items[0].expiry_time,
        will_renew=line_items[0].auto_renew_enabled,
        purchaser_id=parse_purchaser_id(purchase.account_id),
        needs_acknowledgement=purchase.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING",
        replaced_receipt=purchase.linked_purchase_token if is_paid else None,
    )
