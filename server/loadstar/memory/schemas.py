"""Request and response bodies for memory."""

import datetime as dt
import uuid

from pydantic import Field

from loadstar.core.schemas import RequestSchema, ResponseSchema
from loadstar.exercises.types import BodyRegion
from loadstar.memory.models import MemoryKind, MemoryStatus


class InjuryRequest(RequestSchema):
    body_region: BodyRegion


class InjuryCheckRequest(RequestSchema):
    is_still_hurting: bool


class MemoryItemResponse(ResponseSchema):
    id: uuid.UUID
    kind: MemoryKind
    status: MemoryStatus
    text: str
    created_at: dt.datetime
    expires_on: dt.date | None = Field(
        description="The first local date on which an injury awaits its check."
    )
    body_region: BodyRegion | None


class MemoryResponse(ResponseSchema):
    items: list[MemoryItemResponse] = Field(description="Newest first, without removed items.")
