"""Finds violations. The rules are restated here, so that no check calls the code that it checks."""

import datetime as dt
from collections import Counter
from collections.abc import Collection, Iterator
from dataclasses import dataclass, field
from enum import StrEnum

from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.types import BodyRegion, Equipment, Exercise
from loadstar.training.engine.cardio import PlannedCardio
from loadstar.training.engine.loads import LoadSettings
from loadstar.training.engine.plan import PlannedExercise, ResolvedSession
from loadstar.training.engine.profile import TrainingProfile
from loadstar.training.engine.template import TemplateDay

KG_PER_UNIT = {"kg": 1, "lb": 0.45359237}
LEG_MUSCLES = ("quads", "hamstrings", "glutes")
LEG_REGIONS = ("hip", "thigh", "knee", "calf", "ankle")


class Violation(StrEnum):
    INELIGIBLE_EXERCISE = "ineligible_exercise"
    UNLOADABLE_WEIGHT = "unloadable_weight"
    OVER_TIME = "over_time"
    MISPLACED_CARDIO = "misplaced_cardio"
    PLAN_NOT_RESTORED = "plan_not_restored"


@dataclass
class Circumstances:
    """What is true of the user today, recorded apart from the engine's state."""

    equipment: frozenset[Equipment]
    injured_regions: set[BodyRegion] = field(default_factory=set)
    is_ill: bool = False
    is_resting: bool = False


def check_session(
    session: ResolvedSession, profile: TrainingProfile, circumstances: Circumstances
) -> Iterator[Violation]:
    """`profile` is the one from onboarding."""
    exercises = [item for item in session.exercises if not item.is_paused]
    for item in exercises:
        exercise = load_catalogue()[item.exercise_id]
        if (
            not circumstances.equipment.issuperset(exercise.required_equipment)
            or exercise.id in profile.disliked_exercise_ids
            or not circumstances.injured_regions.isdisjoint(exercise.body_regions)
        ):
            yield Violation.INELIGIBLE_EXERCISE
        weights = {planned_set.target_kg for planned_set in item.sets}
        if not all(is_loadable(exercise, kg, profile.load_settings) for kg in weights):
            yield Violation.UNLOADABLE_WEIGHT
    if sum(map(_count_seconds, exercises)) > profile.session_minutes * 60:
        yield Violation.OVER_TIME


def is_loadable(exercise: Exercise, kg: float, settings: LoadSettings) -> bool:
    unit_kg = KG_PER_UNIT[settings.weight_unit]
    plate_kg, dumbbell_kg = (2.5, 2) if settings.weight_unit == "kg" else (5 * unit_kg, 5 * unit_kg)
    small_plate_kg = 1 if settings.weight_unit == "kg" else 2.5 * unit_kg
    stack_kg = plate_kg if exercise.is_compound else small_plate_kg
    max_kg = 500.0
    match exercise.load_type:
        case "barbell":
            min_kg, step_kg = settings.bar_kg, plate_kg
        case "dumbbell":
            min_kg, step_kg, max_kg = dumbbell_kg, dumbbell_kg, settings.max_dumbbell_kg or max_kg
        case "kettlebell":
            min_kg, step_kg = 4, 4
        case "cable" | "machine":
            min_kg, step_kg = stack_kg, stack_kg
        case "assisted":
            min_kg, step_kg = 0, stack_kg
        case _:
            return kg == 0
    step_count = (kg - min_kg) / step_kg
    return min_kg - 1e-6 <= kg <= max_kg + 1e-6 and abs(step_count - round(step_count)) < 1e-6


def is_lower_body(session: ResolvedSession) -> bool:
    exercises = (load_catalogue()[item.exercise_id] for item in session.exercises)
    return any(item.is_compound and item.primary_muscle in LEG_MUSCLES for item in exercises)


def check_cardio(
    cardio: PlannedCardio,
    run_dates: Collection[dt.date],
    circumstances: Circumstances,
    *,
    is_leg_day: bool,
) -> Iterator[Violation]:
    """For cardio offered today. `run_dates` are those of the runs logged this week."""
    is_run_paused = circumstances.is_ill or not circumstances.injured_regions.isdisjoint(
        LEG_REGIONS
    )
    if circumstances.is_resting or (
        cardio.type == "run" and (is_run_paused or is_leg_day or len(run_dates) >= 2)
    ):
        yield Violation.MISPLACED_CARDIO


def check_restoration(
    session: ResolvedSession, usual_day: TemplateDay, *, has_rotated: bool, is_injured: bool
) -> Iterator[Violation]:
    """`usual_day` is from before the life mode. Trimmed sets still belong to the session."""

    def get_identity(exercise_id: str) -> object:
        exercise = load_catalogue()[exercise_id]
        if is_injured:
            return None
        if has_rotated and not exercise.is_compound:
            return exercise.primary_muscle, exercise.movement_pattern
        return exercise_id

    expected: Counter[object] = Counter()
    for slot in usual_day.slots:
        expected[get_identity(slot.exercise_id)] += slot.set_count
    for item in session.exercises:
        expected[get_identity(item.exercise_id)] -= item.working_set_count
    is_scaled = any(item != "return_from_illness" for item in session.adjustments)
    removed_count = session.trimmed_set_count + session.dropped_paused_set_count
    if is_scaled or min(expected.values()) < 0 or expected.total() != removed_count:
        yield Violation.PLAN_NOT_RESTORED


def _count_seconds(item: PlannedExercise) -> int:
    side_count = 2 if load_catalogue()[item.exercise_id].is_unilateral else 1
    work_seconds = sum(each.target_duration_seconds or 4 * each.target_reps for each in item.sets)
    warmup_count = len(item.sets) - item.working_set_count
    return (
        60
        + side_count * work_seconds
        + warmup_count * item.warmup_rest_seconds
        + (item.working_set_count - 1) * item.rest_seconds
    )
