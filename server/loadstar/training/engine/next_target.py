"""Selects the rule that sets an exercise's next target from its history."""

import datetime as dt
import itertools
import math
from dataclasses import replace

from loadstar.exercises.types import Exercise, LoadType
from loadstar.training.engine.back_off import remove_back_off_sets
from loadstar.training.engine.calibration import (
    calibrate_target,
    estimate_first_target,
    is_load_confirmed,
)
from loadstar.training.engine.history import (
    MAX_RECORD_REPS,
    ExerciseHistory,
    Performance,
    PerformedSet,
    estimate_one_rep_max,
)
from loadstar.training.engine.loads import LoadScale, get_load_scale, is_heavier
from loadstar.training.engine.profile import TrainingProfile
from loadstar.training.engine.progression import (
    EXTENDED_REP_LIMIT,
    progress_target,
    progresses_reps_first,
)
from loadstar.training.engine.reduction import REDUCTION_FRACTION, reduce_target
from loadstar.training.engine.targets import Target, TargetRule

REPEAT_AFTER_DAYS = 14
REDUCE_AFTER_DAYS = 28
STALL_MISS_COUNT = 2
MIN_EARLY_INCREASE_REPS = 6
# An accessory takes turns with up to three others, so it can sit out three blocks.
MAX_ROTATION_BREAK_DAYS = 98


def calculate_next_target(
    exercise: Exercise,
    starting_reps: int,
    history: ExerciseHistory,
    profile: TrainingProfile,
    session_date: dt.date,
) -> Target:
    scale = get_load_scale(exercise, profile.load_settings)
    recent = _select_full_effort(exercise, history, scale)
    if not recent:
        return estimate_first_target(exercise, starting_reps, profile)

    last_set = _get_last_set(exercise, recent, scale)
    break_days = _count_break_days(history, session_date)
    needs_calibration = _needs_calibration(exercise, recent)
    is_early_increase = not needs_calibration and _is_early_increase(exercise, last_set, profile)
    if is_early_increase:
        last_set = replace(last_set, target_kg=last_set.kg, target_reps=last_set.reps)

    if break_days >= REDUCE_AFTER_DAYS:
        kg = _get_repeat_kg(exercise, last_set)
        if needs_calibration:
            kg = min(kg, calibrate_target(last_set, starting_reps, scale).kg)
        elif break_days < MAX_ROTATION_BREAK_DAYS and _is_still_reduced(
            exercise, last_set, history
        ):
            kg = min(history.calculate_bests().kg, kg / (1 - REDUCTION_FRACTION))
        return _build_reduction(exercise, kg, last_set, scale, TargetRule.REDUCTION_AFTER_BREAK)
    if needs_calibration:
        return calibrate_target(last_set, starting_reps, scale)
    if not is_early_increase and _is_stalled(exercise, recent):
        kg = _get_repeat_kg(exercise, last_set)
        return _build_reduction(exercise, kg, last_set, scale, TargetRule.STALL)

    rule = (
        TargetRule.REPEAT_AFTER_MISS
        if is_early_increase
        else _select_repeat_rule(last_set, break_days)
    )
    if rule is None:
        return progress_target(exercise, last_set, starting_reps, profile.load_settings)
    kg = scale.round_to_nearest(_get_repeat_kg(exercise, last_set))
    return Target(kg, last_set.target_reps, rule, last_set)


def _select_repeat_rule(last_set: PerformedSet, break_days: int) -> TargetRule | None:
    """None if the target progresses."""
    if last_set.is_miss:
        return TargetRule.REPEAT_AFTER_MISS
    if last_set.rir == 0:
        return TargetRule.REPEAT_AT_ZERO_RIR
    return TargetRule.REPEAT_AFTER_BREAK if break_days >= REPEAT_AFTER_DAYS else None


def _select_full_effort(
    exercise: Exercise, history: ExerciseHistory, scale: LoadScale
) -> tuple[Performance, ...]:
    """`history.recent` without the sessions and sets that were lighter on purpose."""
    recent = tuple(performance for performance in history.recent if not performance.is_lightened)
    if not exercise.has_external_load:
        return recent
    # The oldest session is either the calibration, which has no back-off, or too old to matter.
    return (*(remove_back_off_sets(exercise, item, scale) for item in recent[:-1]), *recent[-1:])


def _get_last_set(
    exercise: Exercise, recent: tuple[Performance, ...], scale: LoadScale
) -> PerformedSet:
    """A first session's later sets count against the calibrated target, also when offline."""
    if recent[0].is_imported:
        return _get_top_set(exercise, recent[0])
    first_set, *later_sets = recent[0].sets
    if not later_sets:
        return first_set
    if len(recent) > 1 or not exercise.has_external_load:
        return later_sets[-1]
    calibrated = calibrate_target(first_set, first_set.target_reps, scale)
    return replace(later_sets[-1], target_kg=calibrated.kg, target_reps=calibrated.reps)


def _get_top_set(exercise: Exercise, performance: Performance) -> PerformedSet:
    """An imported session had no targets, and its last set is often a lighter back-off set."""

    def rank_set(item: PerformedSet) -> tuple[float, ...]:
        if exercise.has_external_load:
            return item.reps > 0, estimate_one_rep_max(item.kg, min(item.reps, MAX_RECORD_REPS))
        assistance_kg = item.kg if exercise.load_type == LoadType.ASSISTED else 0
        return item.reps > 0, -assistance_kg, item.reps

    # Of equal sets, the last shows the effort.
    top_set = max(reversed(performance.sets), key=rank_set)
    reps = top_set.reps or top_set.target_reps
    if exercise.load_type != LoadType.HOLD:
        reps = min(reps, MAX_RECORD_REPS if exercise.has_external_load else EXTENDED_REP_LIMIT)
    return replace(top_set, target_kg=top_set.kg, target_reps=reps)


def _needs_calibration(exercise: Exercise, recent: tuple[Performance, ...]) -> bool:
    is_only_set = len(recent) == 1 and len(recent[0].sets) == 1 and not recent[0].is_imported
    return exercise.has_external_load and is_only_set and not is_load_confirmed(recent[0].sets[0])


def _is_early_increase(
    exercise: Exercise, last_set: PerformedSet, profile: TrainingProfile
) -> bool:
    """Whether the user traded the target's reps for a heavier dumbbell, and did as much work.

    The next session repeats that set, and does not return to the lighter weight.
    """
    return (
        exercise.has_external_load
        and progresses_reps_first(exercise, profile.load_settings)
        and last_set.is_miss
        and last_set.reps >= MIN_EARLY_INCREASE_REPS
        and is_heavier(last_set.kg, last_set.target_kg)
        and estimate_one_rep_max(last_set.kg, last_set.reps)
        >= estimate_one_rep_max(last_set.target_kg, last_set.target_reps)
    )


def _is_still_reduced(exercise: Exercise, last_set: PerformedSet, history: ExerciseHistory) -> bool:
    """Whether an accessory was climbing back to an earlier weight when the break began.

    Rotation gives accessories a break of a block or more, and the reductions must not compound.
    """
    return (
        not exercise.is_compound
        and exercise.has_external_load
        and not last_set.is_miss
        and last_set.rir != 0
        and is_heavier(history.calculate_bests().kg, last_set.kg)
    )


def _get_repeat_kg(exercise: Exercise, last_set: PerformedSet) -> float:
    """The weight lifted, unless the user missed with a harder weight than the target."""
    if not last_set.is_miss:
        return last_set.kg
    select_easier = max if exercise.load_type == LoadType.ASSISTED else min
    return select_easier(last_set.kg, last_set.target_kg)


def _is_stalled(exercise: Exercise, recent: tuple[Performance, ...]) -> bool:
    """Whether the last two sessions missed the same weight."""
    # The oldest session is either the calibration, which is never a miss, or too old to matter.
    counted = recent[:-1] if exercise.has_external_load else recent
    if len(counted) < STALL_MISS_COUNT:
        return False
    if counted[0].is_life_mode or counted[1].is_life_mode:
        return False
    last_set, previous_set = counted[0].sets[-1], counted[1].sets[-1]
    is_same_weight = math.isclose(
        _get_repeat_kg(exercise, last_set), _get_repeat_kg(exercise, previous_set), abs_tol=0.01
    )
    # A reduction in reps resets the miss count, as a reduction in weight does.
    was_reduced = last_set.target_reps < previous_set.target_reps
    return last_set.is_miss and previous_set.is_miss and is_same_weight and not was_reduced


def _build_reduction(
    exercise: Exercise, kg: float, last_set: PerformedSet, scale: LoadScale, rule: TargetRule
) -> Target:
    """A reduction in reps goes no higher than the reps that were performed."""
    target = reduce_target(exercise, Target(kg, last_set.target_reps, rule, last_set), scale)
    if target.reps < last_set.target_reps:
        return replace(target, reps=max(1, min(target.reps, last_set.reps)))
    return target


def _count_break_days(history: ExerciseHistory, session_date: dt.date) -> int:
    """The longest gap since the last full session. A lightened session interrupts a break."""
    dates = [session_date]
    for performance in history.recent:
        dates.append(performance.date)
        if not performance.is_lightened:
            break
    return max((later - earlier).days for later, earlier in itertools.pairwise(dates))
