"""Reads weigh-ins. One counts for each day: the latest manual one, or else the latest sample."""

import datetime as dt
import uuid
from dataclasses import dataclass

from sqlalchemy import Select, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import Session

from loadstar.weigh_ins.models import WeighIn, WeighInSource

MAX_LISTED_COUNT = 500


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


def find_latest_weight(db: Session, user_id: uuid.UUID) -> DailyWeight | None:
    row = db.execute(_select_daily_weights(user_id).limit(1)).first()
    return DailyWeight(row.date, row.kg) if row else None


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
