from datetime import datetime
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import JSON, ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from signal_caller.database import Base

SavedType = Literal["scenario", "analysis"]


class SavedItem(Base):
    __tablename__ = "saved_items"

    # The app chooses `id`, so it is unique only together with `user_id`.
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    type: Mapped[SavedType] = mapped_column(Text)
    title: Mapped[str]
    # The format of `spec`, `result` and `preview`.
    format_version: Mapped[int]
    revision: Mapped[int]
    # Deferred, so that listing items reads only their previews.
    spec: Mapped[dict[str, Any]] = mapped_column(JSON, deferred_group="content")
    result: Mapped[dict[str, Any]] = mapped_column(JSON, deferred_group="content")
    preview: Mapped[dict[str, Any]] = mapped_column(JSON)
    view_state: Mapped[dict[str, Any]] = mapped_column(JSON)
    created_at: Mapped[datetime]
    last_opened_at: Mapped[datetime]
