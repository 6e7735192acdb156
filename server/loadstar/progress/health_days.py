"""Stores daily sleep and resting heart rate, and joins them with the effort of logged sets."""

import datetime as dt
import uuid
from collections import defaultdict
from collections.abc import Iterable

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from loadstar.core.errors import InvalidInputError
from loadstar.progress.exercise_days import ExerciseDay
from loadstar.progress.models import HealthDay
from loadstar.progress.recovery import HEART_RATE_BASELINE_DAY_COUNT, RecoveryInputs
from loadstar.progress.schemas import HealthDayData
from loadstar.training.engine.dates import ONE_DAY

MAX_AGE = dt.timedelta(days=5 * 365)

_HEALTH_DAYS_QUERY = select(
    HealthDay.date, HealthDay.sleep_minutes, HealthDay.resting_heart_rate_bpm
).where(HealthDay.user_id == bindparam("user_id"), HealthDay.date >= bindparam("start_date"))


def save_health_days(
    db: Session, user_id: uuid.UUID, days: Iterable[HealthDayData], today: dt.date
) -> None:
    """Each item replaces the stored row of its date. Of two with one date, the last wins."""
    rows = {day.date: {"user_id": user_id, **day.model_dump()} for day in days}
    # The phone may already be a day ahead of the stored time zone.
    if min(rows) < today - MAX_AGE or max(rows) > today + ONE_DAY:
        raise InvalidInputError("Health readings must be from the last five years.")
    # A fixed order keeps concurrent uploads from deadlocking.
    statement = insert(HealthDay).values([rows[date] for date in sorted(rows)])
    db.execute(
        statement.on_conflict_do_update(
            index_elements=[HealthDay.user_id, HealthDay.date],
            set_={
                "sleep_minutes": statement.excluded.sleep_minutes,
                "resting_heart_rate_bpm": statement.excluded.resting_heart_rate_bpm,
            },
        )
    )


def load_recovery_inputs(
    db: Session, user_id: uuid.UUID, days: Iterable[ExerciseDay], start_date: dt.date
) -> RecoveryInputs:
    """Includes the earlier readings that the score of `start_date` compares against."""
    effort: defaultdict[dt.date, float] = defaultdict(float)
    for day in days:
        effort[day.date] += day.effort
    baseline_start = start_date - (HEART_RATE_BASELINE_DAY_COUNT + 1) * ONE_DAY
    rows = db.execute(_HEALTH_DAYS_QUERY, {"user_id": user_id, "start_date": baseline_start}).all()
    return RecoveryInputs(
        effort,
        sleep_minutes={date: minutes for date, minutes, _ in rows if minutes},
        resting_heart_rate_bpm={date: bpm for date, _, bpm in rows if bpm},
    )
