"""What the user has told the coach."""

from datetime import datetime
from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from loadstar.core.columns import UserId, UuidPrimaryKey, create_enum_type
from loadstar.core.database import Base


class MemoryKind(StrEnum):
    PREFERENCE = "preference"


class MemoryItem(Base):
    __tablename__ = "memory_items"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserId] = mapped_column(index=True)
    kind: Mapped[MemoryKind] = mapped_column(create_enum_type(MemoryKind))
    text: Mapped[str]
    disliked_exercise_id: Mapped[str | None]
    created_at: Mapped[datetime]
