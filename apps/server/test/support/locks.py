"""Observes PostgreSQL's locks, so that a test can order concurrent transactions."""

from sqlalchemy import text

from dev.api_process import wait_until

TIMEOUT_SECONDS = 120


def wait_for_blocked_transaction(engine):
    wait_until(lambda: _count_locks(engine, "NOT granted") > 0, TIMEOUT_SECONDS)


def wait_for_advisory_lock_release(engine):
    wait_until(lambda: _count_locks(engine, "locktype = 'advisory'") == 0, TIMEOUT_SECONDS)


def _count_locks(engine, condition):
    statement = f"""
        SELECT count(*) FROM pg_locks JOIN pg_stat_activity USING (pid)
        WHERE datname = current_database() AND {condition}
    """
    with engine.connect() as connection:
        return connection.scalar(text(statement))
