from fastapi import APIRouter, BackgroundTasks

from signal_caller.account.deletion import delete_user
from signal_caller.account.schemas import Account
from signal_caller.account.service import load_account
from signal_caller.auth.dependencies import CurrentUser
from signal_caller.billing.cancellations import send_cancellations
from signal_caller.dependencies import CurrentSettings, SessionFactory, Verifiers

router = APIRouter(prefix="/account", tags=["account"])


@router.get("")
def get_account(user: CurrentUser, session_factory: SessionFactory) -> Account:
    with session_factory() as session:
        return load_account(session, user)


@router.delete("", status_code=204)
def delete_account(
    user: CurrentUser,
    settings: CurrentSettings,
    session_factory: SessionFactory,
    verifiers: Verifiers,
    background_tasks: BackgroundTasks,
) -> None:
    """Delete the user's data and cancel a Google subscription. An Apple one keeps renewing."""
    with session_factory() as session:
        purchase_tokens = delete_user(session, user, settings.jwt_secret)
    background_tasks.add_task(send_cancellations, session_factory, verifiers, purchase_tokens)
