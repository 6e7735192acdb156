"""Base classes for request and response bodies, and the error body."""

from pydantic import BaseModel, ConfigDict, Field


class RequestSchema(BaseModel):
    model_config = ConfigDict(extra="forbid", allow_inf_nan=False)


class ResponseSchema(BaseModel):
    model_config = ConfigDict(
        from_attributes=True, json_schema_serialization_defaults_required=True
    )


class ErrorResponse(ResponseSchema):
    code: str = Field(description="A stable identifier for the kind of error.")
    message: str = Field(description="Text to show to the user.")
    field_errors: dict[str, str] = Field(
        description="Text to show beside each invalid field, keyed by its dotted path."
    )
