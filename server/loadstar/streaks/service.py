"""Computes the streak from the logs on every read, so that a late log repairs it."""

import datetime as dt
import uuid
from dataclasses import dataclass

from sqlalchemy import CompoundSelect, distinct, exists, func, select, union_all
from sqlalchemy.orm import Session

from loadstar.accounts.models import User
from loadstar.nutrition.meals.models import IS_COUNTED_MEAL, Meal
from loadstar.training.cardio.models import CardioSession
from loadstar.training.engine.dates import ONE_DAY
from loadstar.training.logs.models import LoggedSet
from loadstar.training.plans.missed_sessions import MissedSession, is_expected
from loadstar.training.plans.models import PlannedSession, SessionStatus
from loadstar.training.plans.service import require_current_program
from loadstar.weigh_ins.models import WeighIn, WeighInSource


@dataclass(frozen=True)
class Streak:
    # The dates with a log since the last lapse.
    day_count: int
    last_active_date: dt.date | None
    # The dates from today on that end the streak unless they get a log.
    due_dates: tuple[dt.date, ...]


def get_streak(db: Session, user: User, now: dt.datetime) -> Streak:
    require_current_program(db, user, now)
    active = _select_active_dates(user.id).subquery()
    lapse_date = _find_last_lapse(db, user.id) or dt.date.min
    day_count, last_active_date = db.execute(
        select(
            func.count(distinct(active.c.date)).filter(active.c.date > lapse_date),
            func.max(active.c.date),
        )
    ).one()
    due_dates = _list_due_dates(db, user.id, last_active_date) if day_count else ()
    return Streak(day_count, last_active_date, due_dates)


def _select_active_dates(user_id: uuid.UUID) -> CompoundSelect[dt.date]:
    """The dates that have a log. This is the only definition of activity."""
    has_set = exists().where(LoggedSet.session_id == PlannedSession.id, ~LoggedSet.is_deleted)
    return union_all(
        select(PlannedSession.date)
        .filter_by(user_id=user_id, import_id=None)
        .where(has_set)
        .correlate(None),
        select(CardioSession.date).filter_by(user_id=user_id, is_deleted=False),
        select(Meal.date).filter_by(user_id=user_id).where(IS_COUNTED_MEAL),
        # A health sample arrives without any action by the user.
        select(WeighIn.date).filter_by(
            user_id=user_id, source=WeighInSource.MANUAL, is_deleted=False
        ),
    )


def _find_last_lapse(db: Session, user_id: uuid.UUID) -> dt.date | None:
    # Had it synced in time, a session performed a day early would have freed its date.
    was_performed_early = (PlannedSession.status == SessionStatus.DONE) & (
        PlannedSession.date == MissedSession.date - ONE_DAY
    )
    return db.scalar(
        select(MissedSession.date)
        .filter_by(user_id=user_id)
        .join(PlannedSession, PlannedSession.id == MissedSession.session_id)
        .where(
            ~was_performed_early,
            MissedSession.date.not_in(_select_active_dates(user_id)),
        )
        .order_by(MissedSession.date.desc())
        .limit(1)
    )


def _list_due_dates(
    db: Session, user_id: uuid.UUID, last_active_date: dt.date
) -> tuple[dt.date, ...]:
    sessions = db.scalars(
        select(PlannedSession)
        .filter_by(user_id=user_id, status=SessionStatus.PLANNED, is_deleted=False)
        .where(PlannedSession.date > last_active_date)
        .order_by(PlannedSession.date)
    )
    return tuple(session.date for session in sessions if is_expected(session))
