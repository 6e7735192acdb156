"""The weekly bests of the main lifts."""

import uuid
from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.types import LoadType
from loadstar.profiles.service import NotOnboardedError
from loadstar.progress.exercise_days import ExerciseDay
from loadstar.progress.schemas import TrendMetric
from loadstar.progress.series import WeeklyPoint, build_weekly_series
from loadstar.training.engine.template import Template
from loadstar.training.plans.models import Program

MAX_MAIN_LIFT_COUNT = 5

_TEMPLATE_QUERY = select(Program.template).filter_by(user_id=bindparam("user_id"))


@dataclass(frozen=True)
class LiftTrend:
    exercise_id: str
    metric: TrendMetric
    # The best `metric` of each week, without lightened sessions. Never empty.
    points: list[WeeklyPoint]


def load_template(db: Session, user_id: uuid.UUID) -> Template:
    template = db.scalar(_TEMPLATE_QUERY, {"user_id": user_id})
    if template is None:
        raise NotOnboardedError
    return template


def build_strength_trends(days: Iterable[ExerciseDay], template: Template) -> list[LiftTrend]:
    """Lifts with an e1RM are selected first. High-rep and bodyweight compounds fill the rest.

    The e1RM trends also lead the result, unless `template` has no weighted compound.
    """
    lift_days = defaultdict(list)
    for day in days:
        if day.max_reps > 0 and not day.is_lightened and _is_charted(day.exercise_id):
            lift_days[day.exercise_id].append(day)
    most_trained_ids = sorted(lift_days, key=lambda id_: (-len(lift_days[id_]), id_))
    e1rm_ids = select_main_lifts(
        (id_ for id_ in most_trained_ids if _has_e1rm_trend(lift_days[id_])), template
    )
    other_ids = sort_by_slot_index(
        (id_ for id_ in most_trained_ids if id_ not in e1rm_ids), template
    )[: MAX_MAIN_LIFT_COUNT - len(e1rm_ids)]
    e1rm_trends = [_build_e1rm_trend(id_, lift_days[id_]) for id_ in e1rm_ids]
    other_trends = [_build_best_set_trend(id_, lift_days[id_]) for id_ in other_ids]
    if any(is_main_lift(slot.exercise_id) for day in template.days for slot in day.slots):
        return e1rm_trends + other_trends
    return other_trends + e1rm_trends


def _is_charted(exercise_id: str) -> bool:
    """Whether the exercise is a compound that progresses by more weight or more reps."""
    exercise = load_catalogue().get(exercise_id)
    return (
        exercise is not None
        and exercise.is_compound
        and exercise.load_type not in (LoadType.ASSISTED, LoadType.HOLD)
    )


def _has_e1rm_trend(days: Sequence[ExerciseDay]) -> bool:
    """Whether at least half of `days` have an e1RM. Fewer would hide high-rep progress."""
    return 2 * sum(bool(day.e1rm_kg) for day in days) >= len(days)


def _build_e1rm_trend(exercise_id: str, days: Sequence[ExerciseDay]) -> LiftTrend:
    results = ((day.date, day.e1rm_kg) for day in days if day.e1rm_kg)
    return LiftTrend(exercise_id, TrendMetric.E1RM, build_weekly_series(results, max))


def _build_best_set_trend(exercise_id: str, days: Sequence[ExerciseDay]) -> LiftTrend:
    """Reps are comparable only at one weight, so a lift whose weight changed shows the weight."""
    if is_main_lift(exercise_id) and len({day.max_kg for day in days}) > 1:
        weights = ((day.date, day.max_kg) for day in days)
        return LiftTrend(exercise_id, TrendMetric.WEIGHT, build_weekly_series(weights, max))
    rep_counts = ((day.date, day.max_reps) for day in days)
    return LiftTrend(exercise_id, TrendMetric.REPS, build_weekly_series(rep_counts, max))


def is_main_lift(exercise_id: str) -> bool:
    exercise = load_catalogue().get(exercise_id)
    return exercise is not None and exercise.is_compound and exercise.has_external_load


def select_main_lifts(exercise_ids: Iterable[str], template: Template) -> list[str]:
    """Barbell lifts come first, then by slot index, then in the order of `exercise_ids`."""
    main_ids = sort_by_slot_index(filter(is_main_lift, exercise_ids), template)
    main_ids.sort(key=lambda id_: load_catalogue()[id_].load_type != LoadType.BARBELL)
    return main_ids[:MAX_MAIN_LIFT_COUNT]


def sort_by_slot_index(exercise_ids: Iterable[str], template: Template) -> list[str]:
    """A stable sort by the lowest index in a day. Exercises outside `template` come last."""
    indexes: dict[str, int] = {}
    for day in template.days:
        for index, slot in enumerate(day.slots):
            indexes[slot.exercise_id] = min(index, indexes.get(slot.exercise_id, index))
    return sorted(exercise_ids, key=lambda exercise_id: indexes.get(exercise_id, len(indexes)))
