from datetime import timedelta
from math import ceil

from signal_caller.errors import ApiError, ErrorCode


class InvalidCodeError(ApiError):
    status_code = 401
    code = ErrorCode.INVALID_CODE

    def __init__(self) -> None:
        super().__init__("The code is wrong or has expired.")


class RateLimitError(ApiError):
    status_code = 429

    def __init__(self, reason: str, retry_after: timedelta) -> None:
        seconds = ceil(retry_after.total_seconds())
        super().__init__(f"{reason} Retry after {seconds} s.", {"Retry-After": str(seconds)})


class ResendTooSoonError(RateLimitError):
    code = ErrorCode.RESEND_TOO_SOON


class TooManyCodesError(RateLimitError):
    code = ErrorCode.TOO_MANY_CODES


class MailUnavailableError(ApiError):
    status_code = 503
    code = ErrorCode.MAIL_UNAVAILABLE
