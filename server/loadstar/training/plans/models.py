"""Tables for the plan."""

import datetime as dt
import uuid
from enum import StrEnum
from typing import Any

from pydantic import TypeAdapter
from sqlalchemy import BigInteger, DateTime, ForeignKey, Identity, Index, String, UniqueConstraint
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from loadstar.core.columns import SyncedMixin, TypedJson, UserId, UuidPrimaryKey, create_enum_type
from loadstar.core.database import Base
from loadstar.training.engine.adjustments import Adjustment
from loadstar.training.engine.cardio import CardioAllowance
from loadstar.training.engine.history import ExerciseHistory
from loadstar.training.engine.overrides import Override
from loadstar.training.engine.plan import PlannedExercise
from loadstar.training.engine.targets import Target
from loadstar.training.engine.template import Template, TemplateDay


class SessionStatus(StrEnum):
    PLANNED = "planned"
    IN_PROGRESS = "in_progress"
    DONE = "done"
    SKIPPED = "skipped"


class Program(Base):
    __tablename__ = "programs"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserId] = mapped_column(unique=True)
    template: Mapped[Template] = mapped_column(TypedJson(TypeAdapter(Template)))
    # Oldest first.
    overrides: Mapped[tuple[Override, ...]] = mapped_column(
        TypedJson(TypeAdapter(tuple[Override, ...])), default=()
    )
    # What the equipment cannot train.
    notices: Mapped[list[str]] = mapped_column(ARRAY(String), default=list)
    # Derived from the profile and memory, so that reading the plan loads neither.
    cardio_allowance: Mapped[CardioAllowance] = mapped_column(
        TypedJson(TypeAdapter(CardioAllowance)), default=CardioAllowance()
    )
    # The first training date, from whose week blocks are counted.
    start_date: Mapped[dt.date]
    # The user's local date when the sessions were last resolved.
    resolved_date: Mapped[dt.date]


class PlannedSession(SyncedMixin, Base):
    __tablename__ = "planned_sessions"
    __table_args__ = (
        UniqueConstraint("user_id", "sequence"),
        Index(None, "user_id", "status", "date"),
        Index(None, "user_id", "started_at"),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserId]
    # The position in the rotation. Negative for an imported session, which is outside it.
    sequence: Mapped[int]
    date: Mapped[dt.date]
    name: Mapped[str]
    status: Mapped[SessionStatus] = mapped_column(create_enum_type(SessionStatus))
    adjustments: Mapped[list[Adjustment]] = mapped_column(ARRAY(create_enum_type(Adjustment)))
    estimated_minutes: Mapped[int]
    trimmed_set_count: Mapped[int]
    exercises: Mapped[tuple[PlannedExercise, ...]] = mapped_column(
        TypedJson(TypeAdapter(tuple[PlannedExercise, ...]))
    )
    # Set while the session is in progress, so that template changes do not rewrite it.
    template_day: Mapped[TemplateDay | None] = mapped_column(TypedJson(TypeAdapter(TemplateDay)))
    started_at: Mapped[dt.datetime | None]
    finished_at: Mapped[dt.datetime | None]
    # A session that left the schedule is kept, because a phone may have started it offline.
    is_deleted: Mapped[bool] = mapped_column(default=False)
    import_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("workout_imports.id", ondelete="CASCADE"), index=True
    )
    # The wall-clock start, from an imported file or from before a change of time zone.
    local_start_time: Mapped[dt.datetime | None] = mapped_column(DateTime())


class ExerciseState(Base):
    """Derived from the logged sets, so that resolving a plan never reads the whole log."""

    __tablename__ = "exercise_states"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    exercise_id: Mapped[str] = mapped_column(primary_key=True)
    history: Mapped[ExerciseHistory] = mapped_column(TypedJson(TypeAdapter(ExerciseHistory)))
    # The subject of the latest PlanDecision for the exercise.
    target: Mapped[Target | None] = mapped_column(TypedJson(TypeAdapter(Target)))


class PlanDecision(Base):
    """Why a target or the plan changed. Written in the same transaction as the change."""

    __tablename__ = "plan_decisions"
    __table_args__ = (Index(None, "user_id", "exercise_id", "id"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    user_id: Mapped[UserId]
    exercise_id: Mapped[str | None]
    rule: Mapped[str]
    reason: Mapped[str]
    inputs: Mapped[dict[str, Any]] = mapped_column(JSONB)
    before: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    after: Mapped[dict[str, Any]] = mapped_column(JSONB)
    date: Mapped[dt.date]
    created_at: Mapped[dt.datetime]
