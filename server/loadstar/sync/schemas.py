"""Request and response bodies for sync."""

import uuid
from dataclasses import dataclass
from enum import StrEnum
from typing import Annotated, Literal

from pydantic import Field, ValidationError, ValidatorFunctionWrapHandler, WrapValidator

from loadstar.core.errors import InvalidInputError
from loadstar.core.schemas import RequestSchema, ResponseSchema
from loadstar.core.validation import create_invalid_input_error
from loadstar.nutrition.meals.schemas import MealData
from loadstar.training.cardio.schemas import CardioSessionData
from loadstar.training.logs.schemas import LoggedSetData, SessionLogData
from loadstar.weigh_ins.schemas import WeighInData

MAX_BATCH_SIZE = 500
MAX_COUNTER = 2**31 - 1


class SyncItemHeader(RequestSchema):
    id: uuid.UUID
    sequence: int = Field(
        ge=1, le=MAX_COUNTER, description="Increases with every write on the sending device."
    )
    base_revision: int = Field(
        ge=0, le=MAX_COUNTER, description="The revision that was edited; 0 for a new record."
    )


class LoggedSetItem(SyncItemHeader):
    entity: Literal["logged_set"]
    data: LoggedSetData


class SessionItem(SyncItemHeader):
    entity: Literal["session"]
    data: SessionLogData


class CardioSessionItem(SyncItemHeader):
    entity: Literal["cardio_session"]
    data: CardioSessionData


class MealItem(SyncItemHeader):
    entity: Literal["meal"]
    data: MealData


class WeighInItem(SyncItemHeader):
    entity: Literal["weigh_in"]
    data: WeighInData


SyncItem = LoggedSetItem | SessionItem | CardioSessionItem | MealItem | WeighInItem


@dataclass(frozen=True)
class InvalidItem:
    error: InvalidInputError


def _capture_item_error(value: object, handler: ValidatorFunctionWrapHandler) -> object:
    """Replace an invalid item with InvalidItem, so that it does not fail the whole batch."""
    try:
        return handler(value)
    except ValidationError as error:
        # A location is (entity, "data", field); the response names only the field.
        details = ({**detail, "loc": detail["loc"][2:]} for detail in error.errors())
        return InvalidItem(create_invalid_input_error(details))


class SyncRequest(RequestSchema):
    device_id: uuid.UUID
    items: list[
        Annotated[SyncItem, Field(discriminator="entity"), WrapValidator(_capture_item_error)]
    ] = Field(max_length=MAX_BATCH_SIZE)


class SyncStatus(StrEnum):
    APPLIED = "applied"
    CONFLICT = "conflict"
    REJECTED = "rejected"


class SyncResult(ResponseSchema):
    status: SyncStatus
    revision: int | None = Field(
        default=None,
        description="The record's revision. To overwrite a conflict, send it as `base_revision`.",
    )
    message: str | None = None
    field_errors: dict[str, str] = Field(default_factory=dict)


class SyncResponse(ResponseSchema):
    results: list[SyncResult] = Field(description="One for each item, in the same order.")
