"""The table of logged walks and runs."""

import datetime as dt

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from loadstar.core.columns import SyncedMixin, UserId, UuidPrimaryKey, create_enum_type
from loadstar.core.database import Base
from loadstar.training.engine.cardio import CardioType


class CardioSession(SyncedMixin, Base):
    __tablename__ = "cardio_sessions"
    __table_args__ = (Index(None, "user_id", "date"), Index(None, "user_id", "started_at"))

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserId]
    type: Mapped[CardioType] = mapped_column(create_enum_type(CardioType))
    date: Mapped[dt.date]
    started_at: Mapped[dt.datetime]
    minutes: Mapped[int]
    kcal: Mapped[int]
    average_heart_rate_bpm: Mapped[int | None]
