"""Every route of the API, and the OpenAPI document that describes them."""

from fastapi import FastAPI

from signal_caller.account.router import router as account_router
from signal_caller.analyze.router import router as analyze_router
from signal_caller.ask.router import router as ask_router
from signal_caller.auth.router import router as auth_router
from signal_caller.billing.router import router as billing_router
from signal_caller.dataset.router import router as dataset_router
from signal_caller.errors import ErrorResponse
from signal_caller.health import router as health_router
from signal_caller.legal.router import router as legal_router
from signal_caller.saved.router import router as saved_router
from signal_caller.scenario.router import router as scenario_router
from signal_caller.usage.router import router as usage_router

ROUTERS = [
    analyze_router,
    account_router,
    ask_router,
    auth_router,
    billing_router,
    dataset_router,
    health_router,
    legal_router,
    saved_router,
    scenario_router,
    usage_router,
]


def create_routed_app() -> FastAPI:
    """Create an app that has routes but no settings, which is enough to export OpenAPI."""
    app = FastAPI(
        title="Signal Caller",
        version="1.0.0",
        openapi_url=None,
        separate_input_output_schemas=False,
        generate_unique_id_function=lambda route: route.name,
        responses={
            "4XX": {"model": ErrorResponse, "description": "The request was refused."},
            "5XX": {"model": ErrorResponse, "description": "The server or a service failed."},
        },
    )
    for router in ROUTERS:
        app.include_router(router)
    return app
