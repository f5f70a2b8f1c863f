"""Replies in the Google Play Developer API's documented shapes."""

from datetime import UTC, datetime, timedelta

import httpx
from cryptography.hazmat.primitives.asymmetric import rsa

PACKAGE_NAME = "com.example.signalcaller"
PURCHASE_TOKEN = "abcdefghijklmnopabcdefgh.AO-J1Oy_example"
CLIENT_EMAIL = "billing@example.iam.gserviceaccount.com"
TOKEN_URL = "https://oauth2.googleapis.com/token"
PURCHASES_URL = (
    "https://androidpublisher.googleapis.com/androidpublisher/v3"
    f"/applications/{PACKAGE_NAME}/purchases"
)

SERVICE_ACCOUNT_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)


def build_google_error(status_code):
    error = {"code": status_code, "message": "An error occurred.", "errors": []}
    return httpx.Response(status_code, json={"error": error})


def get_operation(request):
    if request.url == TOKEN_URL:
        return "token"
    return "get" if request.method == "GET" else request.url.path.rpartition(":")[2]


class MockPlayStore:
    name = "google"
    receipt = PURCHASE_TOKEN

    def __init__(self):
        self.requests = []
        self.purchases = {}
        self.responses_by_operation = {}
        self.transport_error = None

    def set_purchase(
        self,
        state="ACTIVE",
        purchase_token=PURCHASE_TOKEN,
        expires_in=timedelta(days=30),
        will_renew=True,
        product_id="signal_caller_elite",
        **fields,
    ):
        # Google omits a field whose value is false.
        renewal_plan = {"autoRenewEnabled": True} if will_renew else {}
        line_item = {"productId": product_id, "autoRenewingPlan": renewal_plan}
        if expires_in is not None:
            line_item["expiryTime"] = f"{datetime.now(UTC) + expires_in:%Y-%m-%dT%H:%M:%S.%f}000Z"
        self.purchases[purchase_token] = {
            "kind": "androidpublisher#subscriptionPurchaseV2",
            "regionCode": "US",
            "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
            "acknowledgementState": "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED",
            "lineItems": [line_item],
        } | fields

    def set_unacknowledged(self, state="ACTIVE", **options):
        self.set_purchase(state, acknowledgementState="ACKNOWLEDGEMENT_STATE_PENDING", **options)

    def set_active(self, expires_in=timedelta(days=30), purchaser_id=None, will_renew=True):
        identifiers = {"obfuscatedExternalAccountId": str(purchaser_id)}
        fields = {"externalAccountIdentifiers": identifiers} if purchaser_id else {}
        state = "ACTIVE" if will_renew else "CANCELED"
        self.set_purchase(state, expires_in=expires_in, will_renew=will_renew, **fields)

    def set_expired(self):
        self.set_purchase("EXPIRED", expires_in=-timedelta(days=1), will_renew=False)

    def set_on_hold(self):
        self.set_purchase("ON_HOLD", expires_in=-timedelta(days=1))

    def set_refunded(self):
        self.set_purchase("EXPIRED", expires_in=timedelta(0), will_renew=False)

    def clear_purchases(self):
        self.purchases.clear()

    def get_requests(self, operation):
        return [request for request in self.requests if get_operation(request) == operation]

    def handle_request(self, request):
        operation = get_operation(request)
        if operation in self.responses_by_operation:
            return self.responses_by_operation[operation]
        if operation == "token":
            access_token = f"access-token-{len(self.get_requests('token'))}"
            body = {"access_token": access_token, "expires_in": 3599, "token_type": "Bearer"}
            return httpx.Response(200, json=body)

        purchase_token = request.url.path.partition("/tokens/")[2].removesuffix(f":{operation}")
        purchase = self.purchases.get(purchase_token)
        if purchase is None:
            return build_google_error(400)
        if operation == "acknowledge":
            purchase["acknowledgementState"] = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
            return httpx.Response(204)
        return httpx.Response(200, json=purchase if operation == "get" else {})
