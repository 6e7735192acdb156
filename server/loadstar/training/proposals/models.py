"""The table of change proposals."""

import uuid
from datetime import datetime
from enum import StrEnum

from pydantic import TypeAdapter
from sqlalchemy import Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from loadstar.core.columns import TypedJson, UserId, UuidPrimaryKey, create_enum_type
from loadstar.core.database import Base
from loadstar.exercises.types import BodyRegion
from loadstar.training.engine.choices import AppliedChange
from loadstar.training.engine.comparison import Comparison
from loadstar.training.engine.operations import CoverInjury, Diff, DiffScope, ExerciseOperation


class ProposalStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    DECLINED = "declined"
    STALE = "stale"
    UNDONE = "undone"


class ChangeProposal(Base):
    __tablename__ = "change_proposals"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserId] = mapped_column(index=True)
    status: Mapped[ProposalStatus] = mapped_column(create_enum_type(ProposalStatus))
    # The coach message that shows the card. Not a foreign key, because training never reads it.
    message_id: Mapped[uuid.UUID | None] = mapped_column(index=True)
    title: Mapped[str]
    diff: Mapped[Diff] = mapped_column(TypedJson(TypeAdapter(Diff)))
    comparison: Mapped[Comparison] = mapped_column(TypedJson(TypeAdapter(Comparison)))
    # Of the plan as the user saw it. A different value at approval makes the proposal stale.
    fingerprint: Mapped[str]
    # Set while an approved proposal may still be undone.
    applied_change: Mapped[AppliedChange | None] = mapped_column(
        TypedJson(TypeAdapter(AppliedChange))
    )
    # The dislikes that the approval stored.
    memory_item_ids: Mapped[list[uuid.UUID]] = mapped_column(ARRAY(Uuid), default=list)
    created_at: Mapped[datetime]
    resolved_at: Mapped[datetime | None]

    @property
    def scope(self) -> DiffScope:
        return self.diff.scope

    @property
    def session_id(self) -> uuid.UUID | None:
        return self.diff.session_id

    @property
    def can_change_scope(self) -> bool:
        return all(isinstance(operation, ExerciseOperation) for operation in self.diff.operations)

    @property
    def can_undo(self) -> bool:
        return self.applied_change is not None

    @property
    def covered_regions(self) -> list[BodyRegion]:
        return [item.body_region for item in self.diff.operations if isinstance(item, CoverInjury)]
