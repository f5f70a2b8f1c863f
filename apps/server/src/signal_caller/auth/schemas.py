from typing import Annotated, Literal

from email_validator import validate_email
from pydantic import AfterValidator, Field, StringConstraints

from signal_caller.schemas import RequestSchema, Schema

MAX_EMAIL_LENGTH = 254


def normalize_email(email: str) -> str:
    """Return the address in lowercase ASCII, so that each mailbox has one account."""
    # A mail header decodes "=?...?=" (RFC 2047) into other text, which can hold a line break.
    if "=?" in email:
        raise ValueError("must not contain '=?'")
    address = validate_email(email, check_deliverability=False, allow_smtputf8=False)
    return f"{address.local_part}@{address.ascii_domain}".lower()


EmailAddress = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=MAX_EMAIL_LENGTH),
    AfterValidator(normalize_email),
    Field(json_schema_extra={"format": "email"}),
]


class CodeRequest(RequestSchema):
    email: EmailAddress


class CodeResponse(Schema):
    status: Literal["sent"]
    resend_after_seconds: int


class VerifyRequest(RequestSchema):
    email: EmailAddress
    code: str = Field(pattern=r"^[0-9]{6}$")


class TokenResponse(Schema):
    token: str
