"""The table of change proposals."""

from datetime import datetime
from enum import StrEnum

from pydantic import TypeAdapter
from sqlalchemy.orm import Mapped, mapped_column

from loadstar.core.columns import TypedJson, UserId, UuidPrimaryKey, create_enum_type
from loadstar.core.database import Base
from loadstar.training.engine.comparison import Comparison
from loadstar.training.engine.operations import Diff, DiffScope


class ProposalStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    DECLINED = "declined"
    STALE = "stale"


class ChangeProposal(Base):
    __tablename__ = "change_proposals"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserId] = mapped_column(index=True)
    status: Mapped[ProposalStatus] = mapped_column(create_enum_type(ProposalStatus))
    diff: Mapped[Diff] = mapped_column(TypedJson(TypeAdapter(Diff)))
    comparison: Mapped[Comparison] = mapped_column(TypedJson(TypeAdapter(Comparison)))
    # Of the plan as the user saw it. A different value at approval makes the proposal stale.
    fingerprint: Mapped[str]
    created_at: Mapped[datetime]
    resolved_at: Mapped[datetime | None]

    @property
    def scope(self) -> DiffScope:
        return self.diff.scope
