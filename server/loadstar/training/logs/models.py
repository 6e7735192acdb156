"""The tables of logged sets and of the imports that added some of them."""

import uuid
from datetime import date, datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from loadstar.core.columns import SyncedMixin, UserId, UuidPrimaryKey, create_enum_type
from loadstar.core.database import Base
from loadstar.training.engine.plan import SetKind


class SetSource(StrEnum):
    PHONE = "phone"
    WATCH = "watch"
    IMPORT = "import"


class ImportSource(StrEnum):
    STRONG = "strong"
    HEVY = "hevy"
    LOADSTAR = "loadstar"


class DumbbellWeight(StrEnum):
    """What a file's weight means for a lift with a dumbbell or kettlebell in each hand."""

    PER_HAND = "per_hand"
    COMBINED = "combined"


class WorkoutImport(Base):
    """One imported file. Deleting the row deletes its sessions and their sets."""

    __tablename__ = "workout_imports"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserId] = mapped_column(index=True)
    file_name: Mapped[str]
    source: Mapped[ImportSource] = mapped_column(create_enum_type(ImportSource))
    # Null if the user was not asked. The sets are stored per hand in every case.
    dumbbell_weight: Mapped[DumbbellWeight | None] = mapped_column(create_enum_type(DumbbellWeight))
    workout_count: Mapped[int]
    set_count: Mapped[int]
    first_date: Mapped[date]
    last_date: Mapped[date]
    created_at: Mapped[datetime]


class LoggedSet(SyncedMixin, Base):
    __tablename__ = "logged_sets"
    __table_args__ = (
        Index(
            "ix_logged_sets_working_history",
            "user_id",
            "exercise_id",
            "logged_at",
            postgresql_include=["session_id", "kg", "reps"],
            postgresql_where=text("kind = 'working' AND NOT is_deleted"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserId] = mapped_column(index=True)
    session_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("planned_sessions.id", ondelete="CASCADE"), index=True
    )
    # Not a foreign key: the planned set may have left the plan before this log arrives.
    planned_set_id: Mapped[uuid.UUID | None]
    exercise_id: Mapped[str]
    kind: Mapped[SetKind] = mapped_column(create_enum_type(SetKind))
    order: Mapped[int]
    kg: Mapped[float]
    reps: Mapped[int]
    duration_seconds: Mapped[int | None]
    rir: Mapped[int | None]
    is_failed_attempt: Mapped[bool]
    # A copy of the target that the set was lifted against. For an imported set, its result.
    target_kg: Mapped[float]
    target_reps: Mapped[int]
    target_duration_seconds: Mapped[int | None]
    logged_at: Mapped[datetime]
    source: Mapped[SetSource] = mapped_column(create_enum_type(SetSource))
    heart_rate_bpm: Mapped[int | None]
    is_deleted: Mapped[bool]
