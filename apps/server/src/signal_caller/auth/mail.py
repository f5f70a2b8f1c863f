"""Mails sign-in codes over SMTP."""

import asyncio
import logging
from datetime import UTC, datetime, timedelta
from email.message import EmailMessage
from email.utils import make_msgid, parseaddr
from enum import Enum, auto

import aiosmtplib

from signal_caller.auth.codes import CODE_LIFETIME
from signal_caller.config import ApiSettings

logger = logging.getLogger(__name__)

# With these values the last retry ends before the code expires.
RETRY_DELAYS_SECONDS = (1, 10, 60)
RETRY_TIMEOUT_SECONDS = 60


class DeliveryStatus(Enum):
    SENT = auto()
    # The server is slow, or answered with a temporary (4xx) error.
    DEFERRED = auto()
    RECIPIENT_REFUSED = auto()
    UNAVAILABLE = auto()


def build_code_message(sender: str, recipient: str, code: str) -> EmailMessage:
    message = EmailMessage()
    message["From"] = sender
    message["To"] = recipient
    message["Subject"] = f"{code} is your Signal Caller code"
    message["Date"] = datetime.now(UTC)
    message["Message-ID"] = make_msgid(domain=parseaddr(sender)[1].rpartition("@")[2])
    message.set_content(
        f"Your Signal Caller sign-in code is {code}.\n\n"
        f"It works once and expires in {CODE_LIFETIME // timedelta(minutes=1)} minutes.\n"
        "If you did not ask for it, you can ignore this e-mail.\n"
    )
    return message


async def send_message(
    message: EmailMessage, settings: ApiSettings, timeout_seconds: float
) -> DeliveryStatus:
    """Make one attempt. Each SMTP operation gets `timeout_seconds`, and all of them twice that."""
    password = settings.smtp_password
    try:
        async with asyncio.timeout(2 * timeout_seconds):
            await aiosmtplib.send(
                message,
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=password.get_secret_value() if password else None,
                use_tls=settings.smtp_tls == "tls",
                start_tls=settings.smtp_tls == "starttls",
                timeout=timeout_seconds,
            )
    except aiosmtplib.SMTPRecipientsRefused as error:
        return _handle_failure(error.recipients[0])
    except (aiosmtplib.SMTPException, OSError) as error:
        return _handle_failure(error)
    return DeliveryStatus.SENT


async def retry_message(message: EmailMessage, settings: ApiSettings) -> None:
    for delay_seconds in RETRY_DELAYS_SECONDS:
        await asyncio.sleep(delay_seconds)
        status = await send_message(message, settings, RETRY_TIMEOUT_SECONDS)
        if status in (DeliveryStatus.SENT, DeliveryStatus.RECIPIENT_REFUSED):
            return
    logger.error("SMTP delivery failed after %d retries.", len(RETRY_DELAYS_SECONDS))


def _handle_failure(error: Exception) -> DeliveryStatus:
    reply_code = error.code if isinstance(error, aiosmtplib.SMTPResponseException) else None
    # The text of a server's reply can quote the recipient, so only its code is logged.
    logger.warning("SMTP delivery failed: %s: %s", type(error).__name__, reply_code or error)
    if isinstance(error, aiosmtplib.SMTPConnectResponseError):
        return DeliveryStatus.UNAVAILABLE
    if _is_slow_server_error(error) or reply_code in range(400, 500):
        return DeliveryStatus.DEFERRED
    if isinstance(error, aiosmtplib.SMTPRecipientRefused):
        return DeliveryStatus.RECIPIENT_REFUSED
    return DeliveryStatus.UNAVAILABLE


def _is_slow_server_error(error: Exception) -> bool:
    """Return whether `error` is a timeout on a connection that the server accepted."""
    if isinstance(error, aiosmtplib.SMTPConnectTimeoutError):
        return isinstance(error.__cause__, aiosmtplib.SMTPReadTimeoutError)
    return isinstance(error, TimeoutError)
