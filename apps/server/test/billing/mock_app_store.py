"""Replies in the App Store Server API's documented shapes."""

from datetime import UTC, datetime, timedelta

import httpx
import jwt
from cryptography.hazmat.primitives.asymmetric import ec

BUNDLE_ID = "com.example.signalcaller"
TRANSACTION_ID = "2000000123456789"
PRODUCTION_HOST = "api.storekit.apple.com"
SANDBOX_HOST = "api.storekit-sandbox.apple.com"

API_KEY = ec.generate_private_key(ec.SECP256R1())
APPLE_SIGNING_KEY = jwt.Key.load(ec.generate_private_key(ec.SECP256R1()), "ES256")


def build_apple_error(error_code):
    body = {"errorCode": error_code, "errorMessage": "An error occurred."}
    return httpx.Response(error_code // 10_000, json=body)


def build_last_transaction(
    status=1,
    expires_in=timedelta(days=30),
    original_transaction_id=TRANSACTION_ID,
    renewal_fields=None,
    **transaction_fields,
):
    common_fields = {
        "originalTransactionId": original_transaction_id,
        "productId": "signal_caller_elite",
        "signedDate": get_unix_milliseconds(timedelta(0)),
        "environment": "Production",
    }
    transaction = common_fields | {
        "transactionId": "2000000999999999",
        "bundleId": BUNDLE_ID,
        "type": "Auto-Renewable Subscription",
        "inAppOwnershipType": "PURCHASED",
        "expiresDate": get_unix_milliseconds(expires_in),
    }
    renewal = common_fields | {"autoRenewProductId": "signal_caller_elite", "autoRenewStatus": 1}
    return {
        "status": status,
        "originalTransactionId": original_transaction_id,
        "signedTransactionInfo": _sign_payload(transaction | transaction_fields),
        "signedRenewalInfo": _sign_payload(renewal | (renewal_fields or {})),
    }


def get_unix_milliseconds(offset):
    return int((datetime.now(UTC) + offset).timestamp() * 1000)


def _sign_payload(payload):
    return jwt.encode(payload, APPLE_SIGNING_KEY)


class MockAppStore:
    name = "apple"
    receipt = TRANSACTION_ID

    def __init__(self):
        self.requests = []
        self.transactions = {}
        self.responses_by_host = {}
        self.transport_error = None

    def set_transaction(self, transaction_id=TRANSACTION_ID, host=PRODUCTION_HOST, **options):
        self.transactions[host, transaction_id] = [build_last_transaction(**options)]

    def set_active(self, expires_in=timedelta(days=30), purchaser_id=None, will_renew=True):
        fields = {"appAccountToken": str(purchaser_id)} if purchaser_id else {}
        renewal_fields = {"autoRenewStatus": int(will_renew)}
        self.set_transaction(expires_in=expires_in, renewal_fields=renewal_fields, **fields)

    def set_expired(self):
        renewal_fields = {"autoRenewStatus": 0}
        self.set_transaction(status=2, expires_in=-timedelta(days=1), renewal_fields=renewal_fields)

    def set_on_hold(self):
        self.set_transaction(status=3, expires_in=-timedelta(days=1))

    def set_refunded(self):
        self.set_transaction(status=5, revocationDate=get_unix_milliseconds(timedelta(0)))

    def clear_purchases(self):
        self.transactions.clear()

    def handle_request(self, request):
        if request.url.host in self.responses_by_host:
            return self.responses_by_host[request.url.host]
        transaction_id = request.url.path.removeprefix("/inApps/v1/subscriptions/")
        transactions = self.transactions.get((request.url.host, transaction_id))
        if transactions is None:
            return build_apple_error(4040010)
        group = {"subscriptionGroupIdentifier": "21000001", "lastTransactions": transactions}
        body = {"environment": "Production", "bundleId": BUNDLE_ID, "data": [group]}
        return httpx.Response(200, json=body)
