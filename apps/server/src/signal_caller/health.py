from typing import Literal

from fastapi import APIRouter

from signal_caller.dataset.schemas import DataFreshness
from signal_caller.dataset.snapshot import get_snapshot
from signal_caller.dependencies import SessionFactory
from signal_caller.schemas import Schema

router = APIRouter(tags=["health"])


class Health(Schema):
    status: Literal["ok"]
    freshness: DataFreshness


@router.get("/health")
def get_health(session_factory: SessionFactory) -> Health:
    """Readiness: 503 until the database answers and holds a dataset."""
    with session_factory() as session:
        return Health(status="ok", freshness=get_snapshot(session).freshness)
