"""Ranks replacements for an exercise, and substitutes those that a restriction rules out."""

from collections.abc import Iterable
from dataclasses import replace

from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.types import LEG_MUSCLES, Exercise, LoadType, MovementPattern, Muscle
from loadstar.training.engine.overrides import Restriction
from loadstar.training.engine.profile import (
    TrainingProfile,
    is_eligible,
    is_paused,
    is_too_hard,
    suits_ability,
)
from loadstar.training.engine.selection import is_below_bar, list_candidates, select_exercise
from loadstar.training.engine.splits import FALLBACK_ROLES, ROW
from loadstar.training.engine.template import (
    Slot,
    TemplateDay,
    create_slot,
    replace_slot_exercise,
    sort_compounds_first,
)

HIP_PATTERNS = (MovementPattern.HIP_THRUST, MovementPattern.HINGE, MovementPattern.HIP_ISOLATION)


def rank_replacements(
    exercise: Exercise, profile: TrainingProfile, preferred_id: str | None = None
) -> list[Exercise]:
    """Eligible, unpaused exercises with the same movement or primary muscle, the closest first."""

    def get_rank(other: Exercise) -> tuple[int, ...]:
        return (
            other.id != preferred_id,
            not is_suitable(other, profile),
            other.is_compound != exercise.is_compound,
            other.id not in profile.liked_exercise_ids,
            exercise.has_external_load and not other.has_external_load,
            other.movement_pattern != exercise.movement_pattern,
            other.priority,
        )

    replacements = [
        other
        for other in load_catalogue().values()
        if (
            other.movement_pattern == exercise.movement_pattern
            or other.primary_muscle == exercise.primary_muscle
        )
        and other.id != exercise.id
        and other.movement_pattern != MovementPattern.OLYMPIC_LIFT
        and is_eligible(other, profile)
        and not is_paused(other, profile)
    ]
    return sorted(replacements, key=get_rank)


def find_substitute(
    exercise: Exercise, profile: TrainingProfile, taken_ids: set[str]
) -> Exercise | None:
    """The best replacement that suits the user. An accessory never becomes a compound."""
    # Otherwise a day's row and pulldown could both become a back extension.
    taken_patterns = {load_catalogue()[taken_id].movement_pattern for taken_id in taken_ids}
    taken_patterns.discard(exercise.movement_pattern)
    substitutes = (
        other
        for other in rank_replacements(exercise, profile)
        if other.id not in taken_ids
        and (other.is_compound or other.movement_pattern not in taken_patterns)
        and is_suitable(other, profile)
        and (exercise.is_compound or not other.is_compound)
    )
    return next(substitutes, None)


def find_distant_substitute(
    exercise: Exercise, profile: TrainingProfile, taken_ids: set[str], planned_ids: set[str]
) -> Exercise | None:
    """For when `find_substitute` has none: an easier exercise, or a compound for an accessory.

    An accessory never becomes a barbell lift, which would add a main lift to the day.
    """
    substitutes = (
        other
        for other in rank_replacements(exercise, profile)
        if other.id not in taken_ids
        and other.primary_muscle == exercise.primary_muscle
        and not is_too_hard(other, profile)
        and not is_below_bar(other, profile)
        and (exercise.is_compound or other.load_type != LoadType.BARBELL)
    )
    return min(
        substitutes,
        key=lambda other: (not suits_ability(other, profile), other.id in planned_ids),
        default=None,
    )


def restrict_profile(
    profile: TrainingProfile, restrictions: Iterable[Restriction]
) -> TrainingProfile:
    """`profile` with `restrictions` in place of its memory. The last equipment list applies."""
    restrictions = list(restrictions)
    equipment_lists = [item.equipment for item in restrictions if item.equipment is not None]
    return replace(
        profile,
        equipment=equipment_lists[-1] if equipment_lists else profile.equipment,
        injured_regions=frozenset().union(*(item.body_regions for item in restrictions)),
        disliked_exercise_ids=frozenset().union(
            *(item.excluded_exercise_ids for item in restrictions)
        ),
        liked_exercise_ids=frozenset(),
    )


def restrict_day(day: TemplateDay, profile: TrainingProfile) -> TemplateDay:
    """With no substitute, an exercise is dropped for missing equipment but kept for an injury."""
    taken_ids = {slot.exercise_id for slot in day.slots}
    slots: list[Slot] = []
    for slot in day.slots:
        exercise = load_catalogue()[slot.exercise_id]
        has_equipment = profile.equipment.issuperset(exercise.required_equipment)
        if has_equipment and not is_paused(exercise, profile):
            slots.append(slot)
        elif substitute := _select_substitute(exercise, profile, taken_ids):
            taken_ids.add(substitute.id)
            slots.append(replace_slot_exercise(slot, substitute, profile))
        elif has_equipment:
            slots.append(slot)
    return TemplateDay(day.name, sort_compounds_first(slots or [_select_fallback(day, profile)]))


def replace_back_accessory_with_pull(day: TemplateDay, profile: TrainingProfile) -> TemplateDay:
    """For a user with nothing to pull at home, whose plan has a back accessory in its place."""
    catalogue = load_catalogue()
    pull = select_exercise(ROW, profile, (), ())
    accessory = next(
        (slot for slot in day.slots if catalogue[slot.exercise_id].primary_muscle == Muscle.BACK),
        None,
    )
    if accessory is None or pull is None or is_paused(pull, profile):
        return day
    slots = [
        replace_slot_exercise(slot, pull, profile) if slot is accessory else slot
        for slot in day.slots
    ]
    return TemplateDay(day.name, sort_compounds_first(slots))


def _select_substitute(
    exercise: Exercise, profile: TrainingProfile, taken_ids: set[str]
) -> Exercise | None:
    pattern = exercise.movement_pattern
    # The deadlifts that spare an injury are the same lift with a fraction of the load.
    if pattern == MovementPattern.DEADLIFT and is_paused(exercise, profile):
        return _find_hip_substitute(exercise, profile, taken_ids)
    substitute = find_substitute(exercise, profile, taken_ids)
    if substitute is None:
        is_knee_dominant = pattern in (MovementPattern.SQUAT, MovementPattern.LUNGE)
        return _find_hip_substitute(exercise, profile, taken_ids) if is_knee_dominant else None
    # The rows already become back extensions, which would otherwise fill every session.
    is_repeated_accessory = (
        pattern == MovementPattern.VERTICAL_PULL
        and is_paused(exercise, profile)
        and not substitute.is_compound
    )
    return None if is_repeated_accessory else substitute


def _find_hip_substitute(
    exercise: Exercise, profile: TrainingProfile, taken_ids: set[str]
) -> Exercise | None:
    """An exercise of a hip movement that the day lacks, since the hip can train around a knee."""
    taken = (load_catalogue()[taken_id] for taken_id in taken_ids)
    taken_patterns = {item.movement_pattern for item in taken if not is_paused(item, profile)}
    for pattern in HIP_PATTERNS:
        candidates = [
            other for other in list_candidates(pattern, profile) if not is_paused(other, profile)
        ]
        if candidates and pattern not in taken_patterns:
            # Squats take the best exercise and the others the second best, so the days differ.
            best, *others = candidates
            is_squat = exercise.movement_pattern == MovementPattern.SQUAT
            return best if is_squat or not others else others[0]
    return None


def _select_fallback(day: TemplateDay, profile: TrainingProfile) -> Slot:
    unrestricted = replace(profile, disliked_exercise_ids=frozenset())
    exercises = (
        select_exercise(role, candidate_profile, (), ())
        for candidate_profile in (profile, unrestricted)
        for role in FALLBACK_ROLES
    )
    # Cardio is placed around leg days, so an upper-body day must not become one.
    is_leg_day = load_catalogue()[day.slots[0].exercise_id].primary_muscle in LEG_MUSCLES
    exercise = min(
        filter(None, exercises),
        key=lambda item: (
            item.id in profile.disliked_exercise_ids,
            item.is_compound and item.primary_muscle in LEG_MUSCLES and not is_leg_day,
            is_paused(item, profile),
        ),
    )
    return create_slot(exercise, day.slots[0].set_count, profile)


def is_suitable(exercise: Exercise, profile: TrainingProfile) -> bool:
    return suits_ability(exercise, profile) and not is_below_bar(exercise, profile)
