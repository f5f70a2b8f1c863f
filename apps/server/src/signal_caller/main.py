"""The production entry point: `uvicorn signal_caller.main:app`."""

from signal_caller.application import create_app
from signal_caller.config import ApiSettings

app = create_app(ApiSettings(), verifiers={})
