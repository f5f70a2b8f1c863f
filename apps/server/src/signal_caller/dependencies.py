"""Request dependencies that `create_app` provides through `app.state`.

Endpoints open their own short sessions from the factory. A session yielded by a dependency would
hold its connection while the request waits for a worker thread, streams or runs background tasks.
"""

from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.orm import Session, sessionmaker

from signal_caller.billing.verifier import ReceiptVerifiers
from signal_caller.config import ApiSettings


async def get_settings(request: Request) -> ApiSettings:
    settings: ApiSettings = request.app.state.settings
    return settings


async def get_session_factory(request: Request) -> sessionmaker[Session]:
    session_factory: sessionmaker[Session] = request.app.state.session_factory
    return session_factory


async def get_verifiers(request: Request) -> ReceiptVerifiers:
    verifiers: ReceiptVerifiers = request.app.state.verifiers
    return verifiers


CurrentSettings = Annotated[ApiSettings, Depends(get_settings)]
SessionFactory = Annotated[sessionmaker[Session], Depends(get_session_factory)]
Verifiers = Annotated[ReceiptVerifiers, Depends(get_verifiers)]
