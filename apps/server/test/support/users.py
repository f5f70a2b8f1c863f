from datetime import UTC, datetime, timedelta
from uuid import uuid4

from signal_caller.account.models import User
from signal_caller.auth.tokens import issue_token
from test.support.settings import JWT_SECRET


def create_user(session, plan="free", **overrides):
    defaults = {
        "auth_subject": f"{uuid4().hex}@example.com",
        "plan_renews_at": datetime.now(UTC) + timedelta(days=30) if plan == "elite" else None,
    }
    user = User(plan=plan, **(defaults | overrides))
    session.add(user)
    session.commit()
    return user


def build_auth_headers(user):
    return {"Authorization": f"Bearer {issue_token(user.id, JWT_SECRET)}"}
