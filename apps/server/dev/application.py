"""The real API, assembled with stand-ins for the mail server and the stores."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic import SecretStr

from dev.analysis_faults import enable_analysis_faults
from dev.fake_verifier import create_fake_verifiers
from dev.mail_server import LOOPBACK_ADDRESS, ConsoleMailbox
from dev.router import router
from signal_caller.application import create_app
from signal_caller.config import ApiSettings

# Constant, so that a session outlasts a restart of the dev server.
JWT_SECRET = SecretStr("dev-server-secret-that-protects-nothing")
# The browser preview, on this machine or on a private network.
PREVIEW_ORIGIN_PATTERN = r"http://(localhost|(127|10|192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+)+):\d+"


def create_dev_app(database_url: str, smtp_port: int, mailbox: ConsoleMailbox) -> FastAPI:
    settings = ApiSettings(
        database_url=database_url,
        jwt_secret=JWT_SECRET,
        smtp_host=LOOPBACK_ADDRESS,
        smtp_port=smtp_port,
        smtp_tls="none",
        smtp_username=None,
        mail_from="Signal Caller <codes@example.com>",
        # Every end-to-end test signs in from the same client address.
        max_codes_per_client_per_hour=10_000,
    )
    app = create_app(settings, create_fake_verifiers())
    app.state.mailbox = mailbox
    app.state.analysis_faults = enable_analysis_faults(app)
    app.include_router(router)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    return app
