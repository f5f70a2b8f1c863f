"""Exchanges a service account's key for access tokens to the Google Play Developer API."""

from datetime import UTC, datetime, timedelta

import httpx
import jwt
from pydantic import BaseModel

TOKEN_URL = "https://oauth2.googleapis.com/token"
SCOPE = "https://www.googleapis.com/auth/androidpublisher"
GRANT_TYPE = "urn:ietf:params:oauth:grant-type:jwt-bearer"
ASSERTION_LIFETIME = timedelta(hours=1)
EXPIRY_MARGIN = timedelta(minutes=1)


class TokenReply(BaseModel):
    access_token: str
    expires_in: int


class GoogleTokenSource:
    """Caches one access token. Threads that race to replace it each get a valid one."""

    def __init__(self, client: httpx.Client, client_email: str, private_key: jwt.Key) -> None:
        self._client = client
        self._client_email = client_email
        self._private_key = private_key
        self._access_token = ""
        self._expires_at = datetime.min.replace(tzinfo=UTC)

    def get_access_token(self) -> str:
        now = datetime.now(UTC)
        if now >= self._expires_at:
            reply = self._request_token(now)
            self._access_token = reply.access_token
            self._expires_at = now + timedelta(seconds=reply.expires_in) - EXPIRY_MARGIN
        return self._access_token

    def expire_access_token(self) -> None:
        self._expires_at = datetime.now(UTC)

    def _request_token(self, now: datetime) -> TokenReply:
        claims = {
            "iss": self._client_email,
            "aud": TOKEN_URL,
            "scope": SCOPE,
            "iat": now,
            "exp": now + ASSERTION_LIFETIME,
        }
        assertion = jwt.encode(claims, self._private_key)
        response = self._client.post(
            TOKEN_URL, data={"grant_type": GRANT_TYPE, "assertion": assertion}
        )
        return TokenReply.model_validate_json(response.raise_for_status().content)
