"""The table of daily readings from the phone's health store."""

import datetime as dt

from sqlalchemy.orm import Mapped, mapped_column

from loadstar.core.columns import UserId
from loadstar.core.database import Base


class HealthDay(Base):
    __tablename__ = "health_days"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    date: Mapped[dt.date] = mapped_column(primary_key=True)
    # The sleep that ended on `date`.
    sleep_minutes: Mapped[int | None]
    resting_heart_rate_bpm: Mapped[int | None]
