from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from signal_caller.account.models import User
from signal_caller.auth.tokens import decode_user_id
from signal_caller.dependencies import CurrentSettings, SessionFactory
from signal_caller.errors import UnauthorizedError

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


def get_current_user(
    credentials: BearerCredentials, settings: CurrentSettings, session_factory: SessionFactory
) -> User:
    """Return the token's user, detached from any session."""
    if credentials is None:
        raise UnauthorizedError("The Authorization header has no bearer token.")
    user_id = decode_user_id(credentials.credentials, settings.jwt_secret)
    with session_factory() as session:
        user = session.get(User, user_id)
    if user is None:
        raise UnauthorizedError("The session token's user no longer exists.")
    return user


CurrentUser = Annotated[User, Depends(get_current_user)]
