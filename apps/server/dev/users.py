"""Test logins. They sign in like any user, with the code that the mail server prints."""

from datetime import UTC, datetime, timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from signal_caller.account.models import Plan, User

PLAN_BY_TEST_EMAIL: dict[str, Plan] = {"free@example.com": "free", "elite@example.com": "elite"}
ELITE_DURATION = timedelta(days=365)


def create_user(session: Session, email: str, plan: Plan) -> User:
    user = User(auth_subject=email)
    set_plan(user, plan)
    session.add(user)
    session.flush()
    return user


def set_plan(user: User, plan: Plan, downgraded_at: datetime | None = None) -> None:
    user.plan = plan
    user.plan_renews_at = datetime.now(UTC) + ELITE_DURATION if plan == "elite" else None
    user.downgraded_at = downgraded_at


def seed_test_users(session: Session) -> None:
    """Create the test logins that do not exist yet, and commit."""
    for email, plan in PLAN_BY_TEST_EMAIL.items():
        if session.scalar(select(User).filter_by(auth_subject=email)) is None:
            create_user(session, email, plan)
    session.commit()
