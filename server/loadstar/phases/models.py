"""Tables for phases and their weekly reports."""

import datetime as dt
import uuid

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from loadstar.core.columns import UserId, UuidPrimaryKey, create_enum_type
from loadstar.core.database import Base
from loadstar.phases.rules.body_fat import BodyFatBand
from loadstar.phases.rules.endings import EndReason
from loadstar.phases.rules.goals import PhaseGoal
from loadstar.phases.rules.pace import Pace


class PhaseReport(Base):
    """The result of one weekly check."""

    __tablename__ = "phase_reports"

    phase_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("phases.id", ondelete="CASCADE"), primary_key=True
    )
    # The Sunday on which the week ends.
    date: Mapped[dt.date] = mapped_column(primary_key=True)
    pace: Mapped[Pace] = mapped_column(create_enum_type(Pace))
    average_kg: Mapped[float | None]
    # Null if `pace` is no verdict.
    rate_percent: Mapped[float | None]
    is_early_estimate: Mapped[bool]
    is_strength_falling: Mapped[bool]
    # Only in GLP-1 mode.
    is_losing_too_fast: Mapped[bool]
    # The target from this check on, and its difference from the one before.
    kcal: Mapped[int]
    kcal_change: Mapped[int]


class Phase(Base):
    __tablename__ = "phases"
    __table_args__ = (
        Index(
            "ix_phases_active", "user_id", unique=True, postgresql_where=text("end_date IS NULL")
        ),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserId] = mapped_column(index=True)
    goal: Mapped[PhaseGoal] = mapped_column(create_enum_type(PhaseGoal))
    created_at: Mapped[dt.datetime]
    start_date: Mapped[dt.date]
    start_kg: Mapped[float]
    # Percent of bodyweight a week.
    target_rate_percent: Mapped[float]
    # Added to the TDEE to give the calorie target.
    offset_kcal: Mapped[int]
    body_fat_band: Mapped[BodyFatBand] = mapped_column(create_enum_type(BodyFatBand))
    waist_cm: Mapped[float | None]
    # All three are null while the phase runs.
    end_date: Mapped[dt.date | None]
    end_kg: Mapped[float | None]
    end_reason: Mapped[EndReason | None] = mapped_column(create_enum_type(EndReason))

    reports: Mapped[list[PhaseReport]] = relationship(
        order_by=PhaseReport.date.desc(), cascade="all, delete-orphan", passive_deletes=True
    )
