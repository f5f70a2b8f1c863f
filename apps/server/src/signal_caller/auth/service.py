"""The two steps of signing in: mail a code, then exchange it for a session token."""

from collections.abc import Callable
from typing import TypeVar

from fastapi import BackgroundTasks
from fastapi.concurrency import run_in_threadpool
from pydantic import SecretStr
from sqlalchemy import select
from sqlalchemy.orm import Session, sessionmaker

from signal_caller.account.models import User
from signal_caller.auth.codes import (
    discard_undelivered_code,
    issue_code,
    mark_code_used,
    redeem_code,
)
from signal_caller.auth.errors import MailUnavailableError
from signal_caller.auth.mail import DeliveryStatus, build_code_message, retry_message, send_message
from signal_caller.auth.tokens import issue_token
from signal_caller.config import ApiSettings
from signal_caller.errors import InvalidParameterError

Result = TypeVar("Result")


async def send_code(
    session_factory: sessionmaker[Session],
    email: str,
    client_address: str,
    settings: ApiSettings,
    background_tasks: BackgroundTasks,
) -> None:
    """Mail a new code. Holds no thread and no database connection while it waits for SMTP."""
    issued = await _run_in_session(
        session_factory, lambda session: issue_code(session, email, client_address, settings)
    )
    message = build_code_message(settings.mail_from, email, issued.code)
    status = await send_message(message, settings, settings.smtp_timeout_seconds)
    if status is DeliveryStatus.DEFERRED:
        background_tasks.add_task(retry_message, message, settings)
    elif status is DeliveryStatus.RECIPIENT_REFUSED:
        await _run_in_session(session_factory, lambda session: mark_code_used(session, issued.id))
        raise InvalidParameterError("email", "the mail server refused this recipient")
    elif status is DeliveryStatus.UNAVAILABLE:
        await _run_in_session(
            session_factory, lambda session: discard_undelivered_code(session, issued.id)
        )
        raise MailUnavailableError("The mail server is unavailable.")


def sign_in(session: Session, email: str, code: str, secret: SecretStr) -> str:
    """Return a session token. An address's first sign-in creates its user."""
    redeem_code(session, email, code, secret)
    user = session.scalar(select(User).filter_by(auth_subject=email)) or User(auth_subject=email)
    session.add(user)
    session.commit()
    return issue_token(user.id, secret)


async def _run_in_session(
    session_factory: sessionmaker[Session], operation: Callable[[Session], Result]
) -> Result:
    """Run a blocking database operation off the event loop."""

    def run_operation() -> Result:
        with session_factory() as session:
            return operation(session)

    return await run_in_threadpool(run_operation)
