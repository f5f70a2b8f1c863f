"""Stores each user's saved Scenarios and analyses. Functions that write also commit."""

from datetime import UTC, datetime
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import func, select
from sqlalchemy.orm import Session, undefer_group

from signal_caller.account.models import User
from signal_caller.analyze.schemas import AnalysisResult
from signal_caller.dataset.models import DatasetVersion
from signal_caller.errors import (
    ApiError,
    EliteRequiredError,
    ErrorCode,
    InvalidParameterError,
    NotFoundError,
)
from signal_caller.saved.models import SavedItem
from signal_caller.saved.previews import (
    build_analysis_preview,
    build_scenario_preview,
    has_new_data,
)
from signal_caller.saved.retention import get_deletion_time
from signal_caller.saved.schemas import (
    MAX_TITLE_LENGTH,
    SavedAnalysis,
    SavedItemUpdate,
    SavedList,
    SavedPreview,
    SavedScenario,
    SavedSummary,
    SaveRequest,
    check_title_characters,
)
from signal_caller.scenario.schemas import ScenarioResult, ScenarioSpec

MAX_ITEM_COUNT = 200
PREVIEW_ADAPTER: TypeAdapter[SavedPreview] = TypeAdapter(SavedPreview)


class SavedLimitReachedError(ApiError):
    status_code = 409
    code = ErrorCode.SAVED_LIMIT_REACHED


def list_items(session: Session, user: User) -> SavedList:
    dataset = session.scalar(select(DatasetVersion))
    statement = select(SavedItem).filter_by(user_id=user.id)
    items = session.scalars(statement.order_by(SavedItem.last_opened_at.desc(), SavedItem.id))
    return SavedList(
        items=[_summarize_item(item, dataset) for item in items],
        deletes_at=get_deletion_time(user),
    )


def get_item(session: Session, user: User, item_id: UUID) -> SavedScenario | SavedAnalysis:
    item = _require_item(
        session.get(SavedItem, (user.id, item_id), options=[undefer_group("content")])
    )
    summary = _summarize_item(item, session.scalar(select(DatasetVersion)))
    schema = SavedScenario if item.type == "scenario" else SavedAnalysis
    return schema.model_validate(dict(summary, spec=item.spec, result=item.result))


def create_item(session: Session, user: User, request: SaveRequest) -> SavedSummary:
    _require_elite(user)
    # The lock keeps parallel requests from passing the limit or inserting one id twice.
    session.execute(select(User.id).filter_by(id=user.id).with_for_update(key_share=True))
    item = session.get(SavedItem, (user.id, request.id))
    if item is None:
        _check_item_limit(session, user)
        item = _build_item(user, request)
        session.add(item)
    session.commit()
    return _summarize_item(item, session.scalar(select(DatasetVersion)))


def update_item(
    session: Session, user: User, item_id: UUID, update: SavedItemUpdate
) -> SavedSummary:
    """After a downgrade the content is read-only, but a view is still recorded."""
    item = _require_item(session.get(SavedItem, (user.id, item_id), with_for_update=True))
    if update.title or update.result:
        _require_elite(user)
    if update.title:
        item.title = update.title
    if update.result:
        _set_result(item, update.result)
    if update.view_state or update.last_opened_at:
        _record_view(item, update)
    session.commit()
    return _summarize_item(item, session.scalar(select(DatasetVersion)))


def delete_item(session: Session, user: User, item_id: UUID) -> None:
    session.delete(_require_item(session.get(SavedItem, (user.id, item_id), with_for_update=True)))
    session.commit()


def _require_elite(user: User) -> None:
    if user.plan != "elite":
        raise EliteRequiredError("Saving or changing an item requires the Elite plan.")


def _require_item(item: SavedItem | None) -> SavedItem:
    if item is None:
        raise NotFoundError("item_id: the user has no saved item with this id")
    return item


def _check_item_limit(session: Session, user: User) -> None:
    statement = select(func.count()).where(SavedItem.user_id == user.id)
    if session.execute(statement).scalar_one() >= MAX_ITEM_COUNT:
        raise SavedLimitReachedError(f"The limit of {MAX_ITEM_COUNT} saved items has been reached.")


def _build_item(user: User, request: SaveRequest) -> SavedItem:
    now = datetime.now(UTC)
    item = SavedItem(
        user_id=user.id,
        id=request.id,
        type=request.type,
        title=request.title or _build_default_title(request.result.title),
        format_version=request.format_version,
        revision=0,
        spec=request.spec.model_dump(mode="json"),
        view_state=request.view_state.model_dump(),
        created_at=now,
        last_opened_at=now,
    )
    _set_result(item, request.result)
    return item


def _build_default_title(result_title: str) -> str:
    title = result_title.strip()
    if len(title) > MAX_TITLE_LENGTH:
        title = f"{title[: MAX_TITLE_LENGTH - 1]}…"
    try:
        return check_title_characters(title)
    except ValueError as error:
        raise InvalidParameterError("result.title", str(error)) from error


def _set_result(item: SavedItem, result: ScenarioResult | AnalysisResult) -> None:
    preview: SavedPreview
    if item.type == "scenario" and isinstance(result, ScenarioResult):
        preview = build_scenario_preview(ScenarioSpec.model_validate(item.spec), result)
    elif item.type == "analysis" and isinstance(result, AnalysisResult):
        preview = build_analysis_preview(result)
    else:
        raise InvalidParameterError("result", f"does not match the item's type {item.type!r}")
    item.result = result.model_dump(mode="json")
    item.preview = preview.model_dump(mode="json")
    item.revision += 1


def _record_view(item: SavedItem, update: SavedItemUpdate) -> None:
    """Keep the latest view, in whatever order the devices report theirs."""
    now = datetime.now(UTC)
    # A time in the future, from a wrong device clock, would block every later view.
    opened_at = min(update.last_opened_at or now, now)
    if opened_at < item.last_opened_at:
        return
    item.last_opened_at = opened_at.astimezone(UTC)
    if update.view_state:
        item.view_state = update.view_state.model_dump()


def _summarize_item(item: SavedItem, dataset: DatasetVersion | None) -> SavedSummary:
    preview = PREVIEW_ADAPTER.validate_python(item.preview)
    return SavedSummary(
        id=item.id,
        type=item.type,
        title=item.title,
        format_version=item.format_version,
        revision=item.revision,
        preview=preview,
        has_new_data=has_new_data(preview, dataset),
        view_state=item.view_state,
        created_at=item.created_at,
        last_opened_at=item.last_opened_at,
    )
