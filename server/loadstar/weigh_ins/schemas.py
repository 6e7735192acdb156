"""Request and response bodies for weigh-ins."""

import datetime as dt
import uuid
from dataclasses import dataclass
from typing import Annotated, Self

from pydantic import AwareDatetime, Field, model_validator

from loadstar.core.schemas import RequestSchema, ResponseSchema
from loadstar.weigh_ins.models import WeighInSource

MIN_WEIGH_IN_KG = 30
MAX_WEIGH_IN_KG = 300


class WeighInData(RequestSchema):
    date: dt.date = Field(description="The local date on which it was measured.")
    logged_at: AwareDatetime
    kg: float = Field(description="From 30 to 300. Ignored if `is_deleted`.")
    source: WeighInSource
    health_sample_id: Annotated[str, Field(max_length=200, pattern=r"^[ -~]+$")] | None = None
    is_deleted: bool

    @model_validator(mode="after")
    def validate_values(self) -> Self:
        if not self.is_deleted and not MIN_WEIGH_IN_KG <= self.kg <= MAX_WEIGH_IN_KG:
            raise ValueError("Enter a weight from 30 to 300 kg (67 to 661 lb).")
        if self.source == WeighInSource.HEALTH and self.health_sample_id is None:
            raise ValueError("This weight couldn’t be read from your health app.")
        return self


class WeighInResponse(ResponseSchema):
    id: uuid.UUID
    revision: int
    date: dt.date
    logged_at: dt.datetime
    kg: float
    source: WeighInSource
    health_sample_id: str | None


@dataclass(frozen=True)
class WeighInDraft:
    """A weight from the chat. It is stored under `id` only when the user answers its card."""

    id: uuid.UUID
    date: dt.date
    kg: float
