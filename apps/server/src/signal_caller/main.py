"""The production entry point: `uvicorn signal_caller.main:app`."""

from signal_caller.application import create_app
from signal_caller.billing.store_verifiers import create_store_verifiers
from signal_caller.config import ApiSettings

settings = ApiSettings()
app = create_app(settings, create_store_verifiers(settings))
