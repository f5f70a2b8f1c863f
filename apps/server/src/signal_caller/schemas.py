"""Base classes and field types of every request and response schema."""

from typing import Annotated

from pydantic import BaseModel, ConfigDict, StringConstraints
from pydantic.alias_generators import to_camel

# A player, stat or field id. The pattern keeps NUL and other control characters out of SQL.
Identifier = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_-]{1,40}$")]


class Schema(BaseModel):
    """Attributes are snake_case in Python and camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        allow_inf_nan=False,
    )


class RequestSchema(Schema):
    """Rejects unknown keys, because an ignored key would answer a different question."""

    model_config = ConfigDict(extra="forbid")
