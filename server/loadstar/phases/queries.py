"""Reads phases, and the training data that their rules need."""

import datetime as dt
import uuid
from collections import defaultdict

from sqlalchemy import exists, func, literal, select
from sqlalchemy.orm import Session, aliased

from loadstar.exercises.catalogue import load_catalogue
from loadstar.phases.models import Phase
from loadstar.phases.rules import strength
from loadstar.phases.rules.strength import LiftResult, StrengthTrend
from loadstar.progress.conditions import IS_SCALED_DOWN
from loadstar.progress.strength import is_main_lift
from loadstar.training.engine.adjustments import LifeModeKind
from loadstar.training.engine.history import estimate_one_rep_max
from loadstar.training.engine.overrides import LifeMode, select_overrides
from loadstar.training.engine.plan import SetKind
from loadstar.training.logs.models import LoggedSet
from loadstar.training.plans.loading import require_program
from loadstar.training.plans.models import PlannedSession


def get_active_phase(db: Session, user_id: uuid.UUID) -> Phase | None:
    return db.scalar(select(Phase).filter_by(user_id=user_id, end_date=None))


def list_phases(db: Session, user_id: uuid.UUID) -> list[Phase]:
    """Newest first."""
    return list(
        db.scalars(select(Phase).filter_by(user_id=user_id).order_by(Phase.created_at.desc()))
    )


def was_ill(db: Session, user_id: uuid.UUID, first_date: dt.date, last_date: dt.date) -> bool:
    """Whether illness mode covers any day from `first_date` to `last_date`, inclusive."""
    return find_illness_end_date(db, user_id, last_date) > first_date


def find_illness_end_date(db: Session, user_id: uuid.UUID, last_date: dt.date) -> dt.date:
    """The first day after the latest illness that began by `last_date`, or else `date.min`."""
    end_dates = (
        item.end_date
        for item in select_overrides(require_program(db, user_id).overrides, LifeMode)
        if item.mode == LifeModeKind.ILLNESS and item.start_date <= last_date
    )
    return max(end_dates, default=dt.date.min)


def load_strength_trend(db: Session, user_id: uuid.UUID, today: dt.date) -> StrengthTrend:
    main_lift_ids = list(filter(is_main_lift, load_catalogue()))
    earlier_set = aliased(LoggedSet)
    # A lift's first session calibrates it, with a set that is harder than the next sessions' are.
    is_calibrated = exists().where(
        earlier_set.user_id == user_id,
        earlier_set.exercise_id == LoggedSet.exercise_id,
        earlier_set.logged_at < LoggedSet.logged_at,
        earlier_set.session_id != LoggedSet.session_id,
        earlier_set.kind == literal(SetKind.WORKING.value, literal_execute=True),
        ~earlier_set.is_deleted,
    )
    rows = db.execute(
        select(
            LoggedSet.exercise_id,
            PlannedSession.date,
            func.array_agg(LoggedSet.kg),
            func.array_agg(LoggedSet.reps),
            func.bool_or(
                (LoggedSet.kg < LoggedSet.target_kg) | (LoggedSet.reps < LoggedSet.target_reps)
            ),
        )
        .join(PlannedSession)
        .where(
            PlannedSession.user_id == user_id,
            PlannedSession.date.between(today - strength.WINDOW, today),
            ~IS_SCALED_DOWN,
            LoggedSet.exercise_id.in_(main_lift_ids),
            LoggedSet.kind == SetKind.WORKING,
            LoggedSet.kg > 0,
            LoggedSet.reps.between(1, strength.MAX_REPS),
            ~LoggedSet.is_deleted,
            is_calibrated,
        )
        .group_by(LoggedSet.exercise_id, PlannedSession.date)
    )
    results_by_exercise = defaultdict(list)
    for exercise_id, date, weights_kg, rep_counts, is_below_target in rows:
        e1rm_kg = max(map(estimate_one_rep_max, weights_kg, rep_counts))
        results_by_exercise[exercise_id].append(LiftResult(date, e1rm_kg, is_below_target))
    return strength.assess_strength(results_by_exercise.values(), today)
