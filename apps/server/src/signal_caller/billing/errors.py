from signal_caller.errors import ApiError, ErrorCode


class StoreKeyError(Exception):
    """A store's key file is unusable. Raised at start-up, never during a request."""


class InvalidReceiptError(ApiError):
    """The store does not know the receipt, or it is for another app or product."""

    status_code = 422
    code = ErrorCode.INVALID_RECEIPT


class SubscriptionInactiveError(ApiError):
    status_code = 422
    code = ErrorCode.SUBSCRIPTION_INACTIVE


class ReceiptInUseError(ApiError):
    status_code = 409
    code = ErrorCode.RECEIPT_IN_USE


class PurchasePendingError(ApiError):
    status_code = 409
    code = ErrorCode.PURCHASE_PENDING


class StoreUnavailableError(ApiError):
    """The store gave no usable answer, so nothing is known about the receipt."""

    status_code = 503
    code = ErrorCode.STORE_UNAVAILABLE
