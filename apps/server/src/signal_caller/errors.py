"""Domain errors. `error_handlers` turns each one into an `ErrorResponse`."""

from enum import StrEnum, auto
from typing import ClassVar

from signal_caller.schemas import Schema


class ErrorCode(StrEnum):
    INVALID_REQUEST = auto()
    UNAUTHORIZED = auto()
    INVALID_CODE = auto()
    ELITE_REQUIRED = auto()
    NOT_FOUND = auto()
    PAYLOAD_TOO_LARGE = auto()
    LIMIT_REACHED = auto()
    IDEMPOTENCY_KEY_REUSED = auto()
    RESEND_TOO_SOON = auto()
    TOO_MANY_CODES = auto()
    MAIL_UNAVAILABLE = auto()
    TOO_FEW_GAMES = auto()
    INVALID_MODEL = auto()
    SERVER_BUSY = auto()
    SAVED_LIMIT_REACHED = auto()
    INVALID_RECEIPT = auto()
    SUBSCRIPTION_INACTIVE = auto()
    RECEIPT_IN_USE = auto()
    PURCHASE_PENDING = auto()
    STORE_UNAVAILABLE = auto()
    DATASET_UNAVAILABLE = auto()
    DATABASE_UNAVAILABLE = auto()
    INTERNAL_ERROR = auto()


class ErrorResponse(Schema):
    code: ErrorCode
    message: str


class ApiError(Exception):
    status_code: ClassVar[int] = 500
    code: ClassVar[ErrorCode] = ErrorCode.INTERNAL_ERROR

    def __init__(self, message: str, headers: dict[str, str] | None = None) -> None:
        super().__init__(message)
        self.message = message
        self.headers = headers

    def to_response(self) -> ErrorResponse:
        return ErrorResponse(code=self.code, message=self.message)


class InvalidParameterError(ApiError):
    status_code = 422
    code = ErrorCode.INVALID_REQUEST

    def __init__(self, parameter: str, reason: str) -> None:
        super().__init__(f"{parameter}: {reason}")


class UnauthorizedError(ApiError):
    status_code = 401
    code = ErrorCode.UNAUTHORIZED


class EliteRequiredError(ApiError):
    status_code = 403
    code = ErrorCode.ELITE_REQUIRED


class NotFoundError(ApiError):
    status_code = 404
    code = ErrorCode.NOT_FOUND
