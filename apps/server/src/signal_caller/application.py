"""Assembles the API from its settings and adapters."""

from fastapi import FastAPI
from sqlalchemy.orm import sessionmaker

from signal_caller.billing.verifier import ReceiptVerifiers
from signal_caller.body_limit import BodyLimitMiddleware
from signal_caller.config import ApiSettings
from signal_caller.database import create_database_engine
from signal_caller.error_handlers import add_error_handlers
from signal_caller.routes import create_routed_app


def create_app(settings: ApiSettings, verifiers: ReceiptVerifiers) -> FastAPI:
    app = create_routed_app()
    app.state.settings = settings
    app.state.verifiers = verifiers
    app.state.engine = create_database_engine(settings.database_url)
    app.state.session_factory = sessionmaker(app.state.engine, expire_on_commit=False)
    app.add_middleware(BodyLimitMiddleware)
    add_error_handlers(app)
    return app
