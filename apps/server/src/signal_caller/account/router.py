from fastapi import APIRouter

from signal_caller.account.schemas import Account
from signal_caller.account.service import load_account
from signal_caller.auth.dependencies import CurrentUser
from signal_caller.dependencies import SessionFactory

router = APIRouter(prefix="/account", tags=["account"])


@router.get("")
def get_account(user: CurrentUser, session_factory: SessionFactory) -> Account:
    with session_factory() as session:
        return load_account(session, user)
