"""The tables of bodyweight measurements."""

import datetime as dt
from enum import StrEnum

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from loadstar.core.columns import SyncedMixin, UserId, UuidPrimaryKey, create_enum_type
from loadstar.core.database import Base


class WeighInSource(StrEnum):
    MANUAL = "manual"
    HEALTH = "health"


class WeighIn(SyncedMixin, Base):
    __tablename__ = "weigh_ins"
    __table_args__ = (
        Index(None, "user_id", "date"),
        UniqueConstraint("health_sample_id", "user_id"),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserId]
    date: Mapped[dt.date]
    logged_at: Mapped[dt.datetime]
    kg: Mapped[float]
    source: Mapped[WeighInSource] = mapped_column(create_enum_type(WeighInSource))
    # Kept after an edit or a deletion, so that reading the sample again adds nothing.
    health_sample_id: Mapped[str | None]


class StartingWeight(Base):
    """The profile's bodyweight before any weigh-in. It returns if they are all deleted."""

    __tablename__ = "starting_weights"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    kg: Mapped[float]
