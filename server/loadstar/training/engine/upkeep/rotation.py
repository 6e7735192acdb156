"""Rotates accessories to equivalents at the end of a block."""

import datetime as dt
from collections.abc import Mapping

from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.types import Exercise, LoadType
from loadstar.training.engine.calibration import estimate_unrounded_kg
from loadstar.training.engine.dates import WEEKS_PER_BLOCK
from loadstar.training.engine.loads import get_load_scale
from loadstar.training.engine.profile import is_paused
from loadstar.training.engine.selection import is_below_bar, list_candidates
from loadstar.training.engine.template import TemplateDay, rotate_day
from loadstar.training.engine.upkeep.week import UsualWeek
from loadstar.training.engine.volume import is_within_max_volume

# A slot cycles through few exercises, so that each returns and can be progressed.
ALTERNATIVE_COUNT = 2
# An exercise whose expected weight is fewer steps than this is too light or too heavy.
MIN_STEP_COUNT = 2
# A never-performed replacement must typically take this fraction of the present weight.
MIN_WEIGHT_FRACTION = 0.5


def select_rotations(week: UsualWeek, week_start: dt.date) -> dict[str, str]:
    """The replacement of each accessory that rotates for the block from `week_start`, by id."""
    catalogue, days = load_catalogue(), week.state.template.days
    block_start = week_start - dt.timedelta(weeks=WEEKS_PER_BLOCK)
    exercise_ids = list(dict.fromkeys(slot.exercise_id for day in days for slot in day.slots))
    untrimmed_ids = {exercise_id for day in days for exercise_id in week.count_trimmed_day(day)}
    rotations: dict[str, str] = {}
    for exercise in (catalogue[exercise_id] for exercise_id in exercise_ids):
        if (
            exercise.is_compound
            or exercise.id in week.kept_ids
            or exercise.id not in untrimmed_ids
            or is_paused(exercise, week.profile)
            or _get_last_date(week, exercise) < block_start
        ):
            continue
        taken_ids = {*exercise_ids, *rotations.values(), *week.edited_ids}
        equivalents = [
            other
            for other in _list_equivalents(week, exercise)
            if other.id not in taken_ids
            and all(_is_within_time(week, day, rotations | {exercise.id: other.id}) for day in days)
            and _is_within_max_volume(week, rotations | {exercise.id: other.id})
        ]
        # An imported history gives a known weight, where any other exercise needs an estimate.
        imported = [other for other in equivalents if _is_last_imported(week, other)]
        if pool := (imported or equivalents)[:ALTERNATIVE_COUNT]:
            rotations[exercise.id] = min(pool, key=lambda item: _get_last_date(week, item)).id
    return rotations


def merge_rotations(earlier: Mapping[str, str], latest: Mapping[str, str]) -> dict[str, str]:
    """One step from each generated accessory to the one that now stands for it."""
    merged = {generated: latest.get(current, current) for generated, current in earlier.items()}
    return merged | {old: new for old, new in latest.items() if old not in earlier.values()}


def _list_equivalents(week: UsualWeek, exercise: Exercise) -> list[Exercise]:
    """The same muscle and movement, best first.

    A weighted exercise stays weighted. A machine stays on a weight stack, because the free-weight
    versions take a fraction of its load.
    """
    is_machine = exercise.load_type == LoadType.MACHINE
    return [
        other
        for other in list_candidates(exercise.movement_pattern, week.profile)
        if other.primary_muscle == exercise.primary_muscle
        and (other.has_external_load or not exercise.has_external_load)
        and (other.load_type in (LoadType.MACHINE, LoadType.CABLE) or not is_machine)
        and not is_paused(other, week.profile)
        and not is_below_bar(other, week.profile)
        and _has_suitable_weight(week, other)
        and (week.state.get_history(other.id).recent or not _is_much_lighter(week, other, exercise))
    ]


def _is_much_lighter(week: UsualWeek, exercise: Exercise, reference: Exercise) -> bool:
    """Compares the weight of one set: both dumbbells, but one side of a unilateral exercise."""
    kg, reference_kg = (
        estimate_unrounded_kg(item, week.profile) * item.implement_count
        for item in (exercise, reference)
    )
    return kg < MIN_WEIGHT_FRACTION * reference_kg


def _has_suitable_weight(week: UsualWeek, exercise: Exercise) -> bool:
    step_kg = get_load_scale(exercise, week.profile.load_settings).step_kg
    expected_kg = estimate_unrounded_kg(exercise, week.profile)
    return not exercise.has_external_load or expected_kg >= MIN_STEP_COUNT * step_kg


def _is_within_time(week: UsualWeek, day: TemplateDay, rotations: Mapping[str, str]) -> bool:
    """Whether `day` fits its time limit after `rotations`, or at least gets no longer."""
    spare_seconds = week.get_spare_seconds(rotate_day(day, rotations, week.profile))
    return spare_seconds >= min(0, week.get_spare_seconds(day))


def _is_within_max_volume(week: UsualWeek, rotations: Mapping[str, str]) -> bool:
    """An equivalent can have other secondary muscles."""
    days = week.state.template.days
    return is_within_max_volume(days, [rotate_day(day, rotations, week.profile) for day in days])


def _is_last_imported(week: UsualWeek, exercise: Exercise) -> bool:
    recent = week.state.get_history(exercise.id).recent
    return bool(recent) and recent[0].is_imported


def _get_last_date(week: UsualWeek, exercise: Exercise) -> dt.date:
    recent = week.state.get_history(exercise.id).recent
    return recent[0].date if recent else dt.date.min
