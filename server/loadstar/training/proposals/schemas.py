"""Request and response bodies for proposals."""

import datetime as dt
import uuid
from typing import Annotated

from pydantic import Field

from loadstar.core.schemas import RequestSchema, ResponseSchema
from loadstar.exercises.types import BodyRegion
from loadstar.training.engine.comparison import Comparison
from loadstar.training.engine.operations import DiffScope, RequestableOperation
from loadstar.training.proposals.models import ProposalStatus

MAX_OPERATION_COUNT = 10


class ProposalRequest(RequestSchema):
    scope: DiffScope = Field(description="`session` is today only; `template` is from now on.")
    session_id: uuid.UUID | None = Field(description="Required by exercise and session operations.")
    operations: list[Annotated[RequestableOperation, Field(discriminator="kind")]] = Field(
        min_length=1, max_length=MAX_OPERATION_COUNT
    )


class RebuildRequest(RequestSchema):
    scope: DiffScope | None = Field(default=None, description="Null keeps the scope.")


class ProposalResponse(ResponseSchema):
    id: uuid.UUID
    status: ProposalStatus
    title: str
    scope: DiffScope
    session_id: uuid.UUID | None
    can_change_scope: bool
    can_undo: bool
    covered_regions: list[BodyRegion] = Field(description="The injuries that it works around.")
    comparison: Comparison
    created_at: dt.datetime
