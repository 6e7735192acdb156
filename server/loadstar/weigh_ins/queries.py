"""Reads weigh-ins. One counts for each day: the latest manual one, or else the latest sample."""

import datetime as dt
import uuid
from dataclasses import dataclass

from sqlalchemy import Select, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import Session

from loadstar.weigh_ins.models import WeighIn, WeighInSource
from loadstar.weigh_ins.outliers import remove_outliers

MAX_LISTED_COUNT = 500
RECENT_DAY_COUNT = 15


@dataclass(frozen=True)
class DailyWeight:
    date: dt.date
    kg: float


def list_weigh_ins(db: Session, user_id: uuid.UUID) -> list[WeighIn]:
    """Return the latest weigh-ins, newest first, whether or not they count for their day."""
    return list(
        db.scalars(
            select(WeighIn)
            .filter_by(user_id=user_id, is_deleted=False)
            .order_by(WeighIn.date.desc(), WeighIn.logged_at.desc())
            .limit(MAX_LISTED_COUNT)
        )
    )


def list_daily_weights(
    db: Session,
    user_id: uuid.UUID,
    start_date: dt.date = dt.date.min,
    end_date: dt.date = dt.date.max,
) -> list[DailyWeight]:
    """Return the weighed days from `start_date` to `end_date` inclusive, oldest first."""
    query = _select_daily_weights(user_id).where(WeighIn.date.between(start_date, end_date))
    return [DailyWeight(date, kg) for date, kg in reversed(db.execute(query).all())]


def load_plausible_weights(
    db: Session, user_id: uuid.UUID, start_date: dt.date, end_date: dt.date
) -> dict[dt.date, float]:
    """Return `list_daily_weights` by date, without outliers."""
    weights = list_daily_weights(db, user_id, start_date, end_date)
    return remove_outliers({weight.date: weight.kg for weight in weights})


def list_latest_weights(db: Session, user_id: uuid.UUID) -> list[DailyWeight]:
    """Return the last RECENT_DAY_COUNT weighed days, newest first, without outliers."""
    rows = db.execute(_select_daily_weights(user_id).limit(RECENT_DAY_COUNT))
    weights = remove_outliers({row.date: row.kg for row in rows})
    return [DailyWeight(date, kg) for date, kg in weights.items()]


def _select_daily_weights(user_id: uuid.UUID) -> Select[dt.date, float]:
    """Newest first."""
    return (
        select(WeighIn.date, WeighIn.kg)
        .filter_by(user_id=user_id, is_deleted=False)
        .ext(distinct_on(WeighIn.date))
        .order_by(
            WeighIn.date.desc(),
            (WeighIn.source == WeighInSource.MANUAL).desc(),
            WeighIn.logged_at.desc(),
        )
    )
