from fastapi import APIRouter

from signal_caller.account.schemas import Account
from signal_caller.account.service import load_account
from signal_caller.account.users import load_user
from signal_caller.auth.dependencies import CurrentUser
from signal_caller.billing.receipts import redeem_receipt
from signal_caller.billing.renewals import check_user_subscriptions
from signal_caller.billing.schemas import ReceiptRequest
from signal_caller.dependencies import SessionFactory, Verifiers

router = APIRouter(prefix="/billing", tags=["billing"])


@router.post("/receipt")
def submit_receipt(
    request: ReceiptRequest,
    user: CurrentUser,
    session_factory: SessionFactory,
    verifiers: Verifiers,
) -> Account:
    """Verify a purchase with its store and grant Elite. Repeating the request is safe."""
    redeem_receipt(session_factory, verifiers, user.id, request.store, request.receipt)
    with session_factory() as session:
        return load_account(session, load_user(session, user.id))


@router.post("/refresh")
def refresh_subscription(
    user: CurrentUser, session_factory: SessionFactory, verifiers: Verifiers
) -> Account:
    """Pick up a change made in the store's settings. An outage returns the last known state."""
    check_user_subscriptions(session_factory, verifiers, user.id)
    with session_factory() as session:
        return load_account(session, load_user(session, user.id))
