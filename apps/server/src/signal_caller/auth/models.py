from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from signal_caller.database import Base


class SignInCode(Base):
    """One mailed code. The row outlives the code, because the hourly caps count rows."""

    __tablename__ = "sign_in_codes"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email_hash: Mapped[str] = mapped_column(index=True)
    client_hash: Mapped[str] = mapped_column(index=True)
    code_hash: Mapped[str]
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    is_used: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]
