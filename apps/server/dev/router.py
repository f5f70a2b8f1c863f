"""Routes with which end-to-end tests arrange their state. They answer loopback clients only."""

from ipaddress import ip_address
from uuid import uuid4

from fastapi import APIRouter, Depends, Request
from pydantic import AwareDatetime, NonNegativeInt

from dev.analysis_faults import Fault
from dev.mail_server import ConsoleMailbox
from dev.users import create_user, set_plan
from signal_caller.account.models import Plan
from signal_caller.auth.dependencies import CurrentUser
from signal_caller.auth.schemas import EmailAddress
from signal_caller.auth.tokens import issue_token
from signal_caller.dependencies import CurrentSettings, SessionFactory
from signal_caller.errors import NotFoundError
from signal_caller.schemas import RequestSchema, Schema
from signal_caller.usage.limits import get_usage_day
from signal_caller.usage.models import DailyUsage


class PlanRequest(RequestSchema):
    plan: Plan = "free"
    downgraded_at: AwareDatetime | None = None


class UserRequest(PlanRequest):
    analyze_runs: NonNegativeInt = 0
    scenario_runs: NonNegativeInt = 0


class UserCredentials(Schema):
    email: str
    token: str


class MailedCode(Schema):
    code: str


def require_loopback_client(request: Request) -> None:
    """The dev server listens on the local network, so that a phone can reach it."""
    if request.client is None or not ip_address(request.client.host).is_loopback:
        raise NotFoundError("Not Found")


router = APIRouter(prefix="/dev", dependencies=[Depends(require_loopback_client)])


@router.get("/sign-in-code")
def get_sign_in_code(email: EmailAddress, request: Request) -> MailedCode:
    mailbox: ConsoleMailbox = request.app.state.mailbox
    if email not in mailbox.latest_code_by_email:
        raise NotFoundError("email: no code has been mailed to this address")
    return MailedCode(code=mailbox.latest_code_by_email[email])


@router.post("/users")
def create_test_user(
    body: UserRequest, settings: CurrentSettings, session_factory: SessionFactory
) -> UserCredentials:
    email = f"fan.{uuid4().hex[:8]}@example.com"
    with session_factory.begin() as session:
        user = create_user(session, email, body.plan)
        user.downgraded_at = body.downgraded_at
        session.add(
            DailyUsage(
                user_id=user.id,
                day=get_usage_day(),
                analyze_runs=body.analyze_runs,
                scenario_runs=body.scenario_runs,
            )
        )
    return UserCredentials(email=email, token=issue_token(user.id, settings.jwt_secret))


@router.put("/plan", status_code=204)
def replace_plan(body: PlanRequest, user: CurrentUser, session_factory: SessionFactory) -> None:
    with session_factory.begin() as session:
        set_plan(session.merge(user), body.plan, body.downgraded_at)


@router.put("/analysis-faults", status_code=204)
def replace_analysis_faults(faults: list[Fault], user: CurrentUser, request: Request) -> None:
    request.app.state.analysis_faults[user.id] = faults
