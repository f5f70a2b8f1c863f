from fastapi import APIRouter, BackgroundTasks, Request

from signal_caller.auth.codes import RESEND_INTERVAL
from signal_caller.auth.schemas import CodeRequest, CodeResponse, TokenResponse, VerifyRequest
from signal_caller.auth.service import send_code, sign_in
from signal_caller.dependencies import CurrentSettings, SessionFactory

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/code")
async def request_code(
    body: CodeRequest,
    request: Request,
    settings: CurrentSettings,
    session_factory: SessionFactory,
    background_tasks: BackgroundTasks,
) -> CodeResponse:
    """Mail a sign-in code. A 429 has a `Retry-After` header, in seconds."""
    client_address = request.client.host if request.client else ""
    await send_code(session_factory, body.email, client_address, settings, background_tasks)
    return CodeResponse(status="sent", resend_after_seconds=RESEND_INTERVAL.seconds)


@router.post("/verify")
def verify_code(
    body: VerifyRequest, settings: CurrentSettings, session_factory: SessionFactory
) -> TokenResponse:
    with session_factory() as session:
        return TokenResponse(token=sign_in(session, body.email, body.code, settings.jwt_secret))
