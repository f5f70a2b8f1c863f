from pydantic import SecretStr
from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from signal_caller.account.models import User
from signal_caller.auth.codes import delete_codes_by_email
from signal_caller.billing.cancellations import queue_cancellations
from signal_caller.billing.plans import lock_billing
from signal_caller.config import ApiSettings
from signal_caller.database import create_database_engine


def delete_user(session: Session, user: User, secret: SecretStr) -> list[str]:
    """Delete every row about `user`, and commit. Returns the purchase tokens queued to cancel."""
    lock_billing(session)
    purchase_tokens = queue_cancellations(session, user.id)
    delete_codes_by_email(session, user.auth_subject, secret)
    # Every other table refers to the user with ON DELETE CASCADE.
    session.execute(delete(User).filter_by(id=user.id))
    session.commit()
    return purchase_tokens


def delete_user_by_email(settings: ApiSettings, email: str) -> bool:
    """Serve a request sent to support. Returns whether the normalized `email` had an account.

    The scheduler sends the queued cancellations.
    """
    engine = create_database_engine(settings.database_url)
    with Session(engine) as session:
        user = session.scalar(select(User).filter_by(auth_subject=email))
        if user:
            delete_user(session, user, settings.jwt_secret)
    engine.dispose()
    return user is not None
