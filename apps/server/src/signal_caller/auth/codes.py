"""Issues and redeems one-time sign-in codes. Only an address's newest code is valid."""

import hmac
import secrets
from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from uuid import UUID

from pydantic import SecretStr
from sqlalchemy import ColumnElement, delete, func, select, update
from sqlalchemy.orm import Session

from signal_caller.auth.errors import InvalidCodeError, ResendTooSoonError, TooManyCodesError
from signal_caller.auth.models import SignInCode
from signal_caller.config import ApiSettings

CODE_LIFETIME = timedelta(minutes=10)
RESEND_INTERVAL = timedelta(seconds=30)
RATE_LIMIT_WINDOW = timedelta(hours=1)
MAX_FAILED_ATTEMPT_COUNT = 5


@dataclass(frozen=True)
class IssuedCode:
    id: UUID
    code: str = field(repr=False)


def issue_code(
    session: Session, email: str, client_address: str, settings: ApiSettings
) -> IssuedCode:
    """Store a new code for `email` if the rate limits allow it, and commit."""
    email_hash = _compute_hmac(settings.jwt_secret, "email", email)
    client_hash = _compute_hmac(settings.jwt_secret, "client", client_address)
    _acquire_lock(session, client_hash)
    _acquire_lock(session, email_hash)
    _check_hourly_cap(
        session, SignInCode.email_hash == email_hash, settings.max_codes_per_email_per_hour
    )
    _check_hourly_cap(
        session, SignInCode.client_hash == client_hash, settings.max_codes_per_client_per_hour
    )
    _check_resend_interval(session, email_hash)

    code = f"{secrets.randbelow(1_000_000):06d}"
    row = SignInCode(
        email_hash=email_hash,
        client_hash=client_hash,
        code_hash=_compute_hmac(settings.jwt_secret, "code", email, code),
        created_at=datetime.now(UTC),
    )
    session.add(row)
    session.commit()
    return IssuedCode(row.id, code)


def redeem_code(session: Session, email: str, code: str, secret: SecretStr) -> None:
    """Mark the code as used in the open transaction, or commit a failed attempt and raise."""
    email_hash = _compute_hmac(secret, "email", email)
    _acquire_lock(session, email_hash)
    row = _get_newest_code(session, email_hash)
    if row is None or not _is_redeemable(row):
        raise InvalidCodeError
    if not hmac.compare_digest(row.code_hash, _compute_hmac(secret, "code", email, code)):
        row.failed_attempt_count += 1
        session.commit()
        raise InvalidCodeError
    row.is_used = True


def mark_code_used(session: Session, code_id: UUID) -> None:
    """Void a code, and commit. It still counts against the hourly caps."""
    session.execute(update(SignInCode).filter_by(id=code_id).values(is_used=True))
    session.commit()


def discard_undelivered_code(session: Session, code_id: UUID) -> None:
    """Delete a code, so that it counts against no limit, and commit.

    A code with a failed attempt is only voided. Otherwise a mail outage would allow unlimited
    guesses, because a code is valid while its delivery is attempted.
    """
    session.execute(delete(SignInCode).filter_by(id=code_id, failed_attempt_count=0))
    mark_code_used(session, code_id)


def delete_codes_by_email(session: Session, email: str, secret: SecretStr) -> None:
    """Delete an address's codes in the open transaction."""
    session.execute(delete(SignInCode).filter_by(email_hash=_compute_hmac(secret, "email", email)))


def delete_expired_codes(session: Session) -> None:
    """Delete the codes that no hourly cap counts any more, and commit."""
    window_start = datetime.now(UTC) - RATE_LIMIT_WINDOW
    session.execute(delete(SignInCode).where(SignInCode.created_at <= window_start))
    session.commit()


def _compute_hmac(secret: SecretStr, *parts: str) -> str:
    """A keyed hash, because a plain hash of six digits is reversed by trying them all."""
    message = "\n".join(parts).encode()
    return hmac.new(secret.get_secret_value().encode(), message, "sha256").hexdigest()


def _acquire_lock(session: Session, key: str) -> None:
    """Serialize transactions by `key`, across processes. The lock ends with the transaction."""
    session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))


def _get_newest_code(session: Session, email_hash: str) -> SignInCode | None:
    """Lock the row, because deletions do not take the address's advisory lock."""
    statement = select(SignInCode).filter_by(email_hash=email_hash).with_for_update()
    return session.scalar(statement.order_by(SignInCode.created_at.desc()).limit(1))


def _is_redeemable(row: SignInCode) -> bool:
    return (
        not row.is_used
        and row.failed_attempt_count < MAX_FAILED_ATTEMPT_COUNT
        and datetime.now(UTC) < row.created_at + CODE_LIFETIME
    )


def _check_resend_interval(session: Session, email_hash: str) -> None:
    row = _get_newest_code(session, email_hash)
    # After a completed sign-in, the next request starts a new one and is not a resend.
    if row is None or row.is_used:
        return
    remaining_time = row.created_at + RESEND_INTERVAL - datetime.now(UTC)
    if remaining_time > timedelta(0):
        raise ResendTooSoonError("A code was just sent to this address.", remaining_time)


def _check_hourly_cap(session: Session, condition: ColumnElement[bool], max_count: int) -> None:
    window_start = datetime.now(UTC) - RATE_LIMIT_WINDOW
    statement = select(func.count(), func.min(SignInCode.created_at)).where(
        condition, SignInCode.created_at > window_start
    )
    code_count, oldest_created_at = session.execute(statement).one()
    if code_count >= max_count:
        reason = f"The limit of {max_count} codes an hour has been reached."
        raise TooManyCodesError(reason, oldest_created_at - window_start)
