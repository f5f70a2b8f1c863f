from uuid import UUID

from sqlalchemy.orm import Session

from signal_caller.account.models import User
from signal_caller.errors import UnauthorizedError


class UserDeletedError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("The session token's user no longer exists.")


def load_user(session: Session, user_id: UUID) -> User:
    """Load a session token's user. Deleting the user therefore ends every token."""
    user = session.get(User, user_id)
    if user is None:
        raise UserDeletedError
    return user
