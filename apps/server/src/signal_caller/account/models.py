from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import Text, func
from sqlalchemy.orm import Mapped, mapped_column

from signal_caller.database import Base

Plan = Literal["free", "elite"]


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # The normalized e-mail address.
    auth_subject: Mapped[str] = mapped_column(unique=True)
    plan: Mapped[Plan] = mapped_column(Text, default="free")
    plan_renews_at: Mapped[datetime | None]
    # When Elite ended; null while it lasts. The retention period of saved items starts here.
    downgraded_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
