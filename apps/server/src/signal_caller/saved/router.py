from uuid import UUID

from fastapi import APIRouter

from signal_caller.auth.dependencies import CurrentUser
from signal_caller.dependencies import SessionFactory
from signal_caller.saved import service
from signal_caller.saved.schemas import (
    SavedAnalysis,
    SavedItemUpdate,
    SavedList,
    SavedScenario,
    SavedSummary,
    SaveRequest,
)

router = APIRouter(prefix="/saved", tags=["saved"])


@router.get("")
def list_saved_items(user: CurrentUser, session_factory: SessionFactory) -> SavedList:
    with session_factory() as session:
        return service.list_items(session, user)


@router.post("", status_code=201)
def create_saved_item(
    body: SaveRequest, user: CurrentUser, session_factory: SessionFactory
) -> SavedSummary:
    with session_factory() as session:
        return service.create_item(session, user, body)


@router.get("/{item_id}")
def get_saved_item(
    item_id: UUID, user: CurrentUser, session_factory: SessionFactory
) -> SavedScenario | SavedAnalysis:
    """Return the whole item. Consumes no run and leaves `lastOpenedAt` unchanged."""
    with session_factory() as session:
        return service.get_item(session, user, item_id)


@router.patch("/{item_id}")
def update_saved_item(
    item_id: UUID, body: SavedItemUpdate, user: CurrentUser, session_factory: SessionFactory
) -> SavedSummary:
    with session_factory() as session:
        return service.update_item(session, user, item_id, body)


@router.delete("/{item_id}", status_code=204)
def delete_saved_item(item_id: UUID, user: CurrentUser, session_factory: SessionFactory) -> None:
    with session_factory() as session:
        service.delete_item(session, user, item_id)
