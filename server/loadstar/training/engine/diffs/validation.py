"""Checks that several kinds of operation share."""

import calendar
from collections.abc import Iterable

from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.types import Exercise
from loadstar.training.engine.errors import PlanError
from loadstar.training.engine.profile import TrainingProfile


def require_exercise(exercise_id: str) -> Exercise:
    exercise = load_catalogue().get(exercise_id)
    if exercise is None:
        raise PlanError("That exercise isn’t in the catalogue.")
    return exercise


def validate_weekdays(weekdays: Iterable[int], profile: TrainingProfile) -> None:
    if blocked_weekdays := profile.blocked_weekdays.intersection(weekdays):
        raise PlanError(
            f"You said you can’t train on {calendar.day_name[min(blocked_weekdays)]}s. "
            "Pick another day, or delete that from Memory."
        )
