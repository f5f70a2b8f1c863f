from datetime import datetime
from uuid import UUID

from pydantic import Field

from signal_caller.account.models import Plan
from signal_caller.billing.verifier import Store
from signal_caller.schemas import Schema


class Account(Schema):
    id: UUID
    email: str
    plan: Plan
    plan_renews_at: datetime | None = Field(description="When Elite renews or ends.")
    will_renew: bool
    store: Store | None = Field(description="Where the current subscription is managed.")
    has_payment_issue: bool = Field(description="The store is retrying a failed renewal.")
    renewing_stores: list[Store] = Field(description="Every store that may charge the user again.")
