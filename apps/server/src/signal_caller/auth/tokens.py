"""Session tokens: signed JWTs whose subject is the user id."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

import jwt
from pydantic import SecretStr

from signal_caller.errors import UnauthorizedError

ALGORITHM = "HS256"
# Longer than a season, so that nobody is signed out before the playoffs.
TOKEN_LIFETIME = timedelta(days=180)


def issue_token(user_id: UUID, secret: SecretStr) -> str:
    claims = {"sub": str(user_id), "exp": datetime.now(UTC) + TOKEN_LIFETIME}
    return jwt.encode(claims, _load_key(secret), ALGORITHM)


def decode_user_id(token: str, secret: SecretStr) -> UUID:
    try:
        claims = jwt.decode(
            token, _load_key(secret), [ALGORITHM], options={"require": ["exp", "sub"]}
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("The session token is invalid or has expired.") from error
    return UUID(claims["sub"])


def _load_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret.get_secret_value(), ALGORITHM)
