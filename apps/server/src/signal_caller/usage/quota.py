"""Counts runs against the daily limits.

An endpoint calls `check_quota`, computes the whole result, calls `count_run` and only then sends
the result. Work that fails before `count_run` needs no refund.
"""

from dataclasses import dataclass, field
from datetime import date
from hashlib import sha256

from pydantic import BaseModel
from sqlalchemy import delete
from sqlalchemy.orm import Session

from signal_caller.account.models import User
from signal_caller.errors import ApiError, ErrorCode
from signal_caller.usage.limits import DAILY_LIMITS, RunKind, get_usage_day
from signal_caller.usage.models import CountedRun
from signal_caller.usage.statements import (
    INCREMENT_RUN_COUNT,
    INSERT_COUNTED_RUN,
    SELECT_REQUEST_HASH,
    SELECT_RUN_COUNT,
)


@dataclass(frozen=True)
class RunRequest:
    user: User
    kind: RunKind
    spec: BaseModel
    idempotency_key: str | None
    day: date = field(default_factory=get_usage_day)

    @property
    def limit(self) -> int:
        return DAILY_LIMITS[self.user.plan][self.kind]

    @property
    def request_hash(self) -> str:
        return sha256(self.spec.model_dump_json().encode()).hexdigest()


class LimitReachedError(ApiError):
    status_code = 429
    code = ErrorCode.LIMIT_REACHED

    def __init__(self, run: RunRequest) -> None:
        super().__init__(f"The daily limit of {run.limit} {run.kind} runs has been reached.")


class IdempotencyKeyReusedError(ApiError):
    status_code = 409
    code = ErrorCode.IDEMPOTENCY_KEY_REUSED


def get_run_count(session: Session, user: User, kind: RunKind, day: date) -> int:
    parameters = {"user_id": user.id, "day": day}
    return session.connection().scalar(SELECT_RUN_COUNT[kind], parameters) or 0


def check_quota(session: Session, run: RunRequest) -> None:
    """Refuse a new run at the limit before any work is spent on it."""
    if _is_retry(session, run):
        return
    if get_run_count(session, run.user, run.kind, run.day) >= run.limit:
        raise LimitReachedError(run)


def count_run(session: Session, run: RunRequest) -> None:
    """Count `run` unless it is a retry, and commit. Parallel calls cannot pass the limit."""
    is_known_key = run.idempotency_key is not None and not _insert_idempotency_key(session, run)
    if is_known_key and _is_retry(session, run):
        return
    if not _increment_counter(session, run):
        session.rollback()
        raise LimitReachedError(run)
    session.commit()


def delete_expired_idempotency_keys(session: Session) -> None:
    session.execute(delete(CountedRun).where(CountedRun.day < get_usage_day()))
    session.commit()


def _is_retry(session: Session, run: RunRequest) -> bool:
    if run.idempotency_key is None:
        return False
    request_hash = session.connection().scalar(SELECT_REQUEST_HASH, _build_key_parameters(run))
    if request_hash is not None and request_hash != run.request_hash:
        raise IdempotencyKeyReusedError("Idempotency-Key was already used with another body.")
    return request_hash is not None


def _insert_idempotency_key(session: Session, run: RunRequest) -> bool:
    """Return whether the key is new. A parallel insert of the same key blocks until it ends."""
    parameters = _build_key_parameters(run) | {"request_hash": run.request_hash}
    return session.connection().scalar(INSERT_COUNTED_RUN, parameters) is not None


def _increment_counter(session: Session, run: RunRequest) -> bool:
    """Return whether the counter was below the limit."""
    parameters = {"user_id": run.user.id, "day": run.day, "limit": run.limit}
    return session.connection().scalar(INCREMENT_RUN_COUNT[run.kind], parameters) is not None


def _build_key_parameters(run: RunRequest) -> dict[str, object]:
    return {"user_id": run.user.id, "day": run.day, "idempotency_key": run.idempotency_key}
