from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from signal_caller.account.models import User
from signal_caller.account.users import load_user
from signal_caller.auth.tokens import decode_user_id
from signal_caller.billing.renewals import check_plan_expiry
from signal_caller.dependencies import CurrentSettings, SessionFactory, Verifiers
from signal_caller.errors import UnauthorizedError

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


def get_current_user(
    credentials: BearerCredentials,
    settings: CurrentSettings,
    session_factory: SessionFactory,
    verifiers: Verifiers,
) -> User:
    """Return the token's user with a current plan, detached from any session."""
    if credentials is None:
        raise UnauthorizedError("The Authorization header has no bearer token.")
    user_id = decode_user_id(credentials.credentials, settings.jwt_secret)
    with session_factory() as session:
        user = load_user(session, user_id)
    return check_plan_expiry(session_factory, verifiers, user)


CurrentUser = Annotated[User, Depends(get_current_user)]
