"""Reasons that a valid spec gives no result.

The app shows the messages of `TooFewGamesError` and `InvalidModelError`. Their first sentence names
the problem, and the rest says what to change.
"""

from signal_caller.errors import ApiError, ErrorCode


class TooFewGamesError(ApiError):
    status_code = 422
    code = ErrorCode.TOO_FEW_GAMES

    def __init__(self, game_count: int, required_count: int) -> None:
        super().__init__(
            f"Too few games for this model. It needs at least {required_count} and has"
            f" {game_count or 'none'}. Try more seasons, fewer predictors or fewer filters."
        )


class InvalidModelError(ApiError):
    status_code = 422
    code = ErrorCode.INVALID_MODEL


class ServerBusyError(ApiError):
    status_code = 503
    code = ErrorCode.SERVER_BUSY
