"""The table of calorie targets."""

import datetime as dt

from sqlalchemy.orm import Mapped, mapped_column

from loadstar.core.columns import UserId
from loadstar.core.database import Base


class CalorieTarget(Base):
    """Applies from `start_date` until the next row. A user has none before their first phase."""

    __tablename__ = "calorie_targets"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    start_date: Mapped[dt.date] = mapped_column(primary_key=True)
    kcal: Mapped[int]
    tdee_kcal: Mapped[int]
    # What the formula gave at the time, so that a later change of body or schedule carries over.
    formula_kcal: Mapped[int]
    # The protein target is derived from it on read.
    bodyweight_kg: Mapped[float]
