"""Request and response bodies for walks and runs."""

import datetime as dt
import uuid
from typing import Annotated

from pydantic import AwareDatetime, Field

from loadstar.core.schemas import RequestSchema, ResponseSchema
from loadstar.training.engine.cardio import CardioType

MAX_CARDIO_MINUTES = 600
MAX_CARDIO_KCAL = 10_000


class CardioSessionData(RequestSchema):
    type: CardioType
    date: dt.date = Field(description="The local date on which it started.")
    started_at: AwareDatetime
    minutes: Annotated[int, Field(ge=1, le=MAX_CARDIO_MINUTES)]
    average_heart_rate_bpm: Annotated[int, Field(ge=25, le=250)] | None = None
    measured_kcal: Annotated[int, Field(ge=1, le=MAX_CARDIO_KCAL)] | None = Field(
        default=None, description="A watch's reading, which replaces the estimate."
    )
    is_deleted: bool


class CardioSessionResponse(ResponseSchema):
    id: uuid.UUID
    revision: int
    type: CardioType
    date: dt.date
    started_at: dt.datetime
    minutes: int
    kcal: int = Field(description="Measured, or estimated from the type, minutes and bodyweight.")
    average_heart_rate_bpm: int | None
