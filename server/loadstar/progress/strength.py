"""The weekly best e1RM of the main lifts."""

import uuid
from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.types import LoadType
from loadstar.profiles.service import NotOnboardedError
from loadstar.progress.exercise_days import ExerciseDay
from loadstar.progress.series import WeeklyPoint, build_weekly_series
from loadstar.training.engine.template import Template
from loadstar.training.plans.models import Program

MAX_MAIN_LIFT_COUNT = 5

_TEMPLATE_QUERY = select(Program.template).filter_by(user_id=bindparam("user_id"))


@dataclass(frozen=True)
class LiftTrend:
    exercise_id: str
    # The best e1RM of each week in kg, without lightened sessions. Never empty.
    points: list[WeeklyPoint]


def load_template(db: Session, user_id: uuid.UUID) -> Template:
    template = db.scalar(_TEMPLATE_QUERY, {"user_id": user_id})
    if template is None:
        raise NotOnboardedError
    return template


def build_strength_trends(days: Iterable[ExerciseDay], template: Template) -> list[LiftTrend]:
    results = defaultdict(list)
    for day in days:
        if day.e1rm_kg:
            results[day.exercise_id].append((day.date, day.e1rm_kg))
    most_trained_ids = sorted(results, key=lambda id_: (-len(results[id_]), id_))
    return [
        LiftTrend(exercise_id, build_weekly_series(results[exercise_id], max))
        for exercise_id in select_main_lifts(most_trained_ids, template)
    ]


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
