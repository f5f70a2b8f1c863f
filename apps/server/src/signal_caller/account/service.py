from sqlalchemy.orm import Session

from signal_caller.account.models import User
from signal_caller.account.schemas import Account
from signal_caller.billing.plans import load_open_subscriptions


def load_account(session: Session, user: User) -> Account:
    subscriptions = load_open_subscriptions(session, user.id)
    current = subscriptions[0] if subscriptions else None
    return Account(
        id=user.id,
        email=user.auth_subject,
        plan=user.plan,
        plan_renews_at=user.plan_renews_at,
        will_renew=current is not None and current.will_renew,
        store=current.store if current else None,
        has_payment_issue=current is not None and current.status in ("grace_period", "on_hold"),
        renewing_stores=sorted({item.store for item in subscriptions if item.will_renew}),
    )
