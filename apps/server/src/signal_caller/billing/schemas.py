from pydantic import Field

from signal_caller.billing.verifier import Store
from signal_caller.schemas import RequestSchema


class ReceiptRequest(RequestSchema):
    store: Store
    # The receipt becomes a URL path segment, so it cannot be "." or "..".
    receipt: str = Field(
        max_length=2000,
        pattern=r"^[A-Za-z0-9_-][!-~]*$",
        description="Apple's transaction id or Google's purchase token.",
        repr=False,
    )
