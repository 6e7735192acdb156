"""What the user has told the coach."""

import datetime as dt
from enum import StrEnum

from sqlalchemy import Integer, String
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from loadstar.core.columns import UserId, UuidPrimaryKey, create_enum_type
from loadstar.core.database import Base
from loadstar.exercises.types import BodyRegion


class MemoryKind(StrEnum):
    INJURY = "injury"
    CONSTRAINT = "constraint"
    PREFERENCE = "preference"
    DECISION = "decision"


class MemoryStatus(StrEnum):
    ACTIVE = "active"
    AWAITING_CHECK = "awaiting_check"
    REMOVED = "removed"


class MemoryItem(Base):
    __tablename__ = "memory_items"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserId] = mapped_column(index=True)
    kind: Mapped[MemoryKind] = mapped_column(create_enum_type(MemoryKind))
    status: Mapped[MemoryStatus] = mapped_column(
        create_enum_type(MemoryStatus), default=MemoryStatus.ACTIVE
    )
    text: Mapped[str]
    created_at: Mapped[dt.datetime]
    # The first date on which an injury awaits its check.
    expires_on: Mapped[dt.date | None]

    # The item's effect on the plan, which lasts until the item is removed.
    body_region: Mapped[BodyRegion | None] = mapped_column(create_enum_type(BodyRegion))
    disliked_exercise_ids: Mapped[list[str]] = mapped_column(ARRAY(String), default=list)
    liked_exercise_ids: Mapped[list[str]] = mapped_column(ARRAY(String), default=list)
    blocked_weekdays: Mapped[list[int]] = mapped_column(ARRAY(Integer), default=list)
