"""Weekly working sets per muscle."""

from collections import defaultdict
from collections.abc import Iterable

from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.own import is_own_exercise_id
from loadstar.exercises.types import Muscle

SECONDARY_MUSCLE_WEIGHT = 0.5
MIN_WEEKLY_SETS = 10
MAX_WEEKLY_SETS = 20


def count_sets_by_muscle(set_counts: Iterable[tuple[str, int]]) -> defaultdict[Muscle, float]:
    """`set_counts` holds (exercise id, working set count) pairs. An own exercise has no muscle."""
    catalogue = load_catalogue()
    totals: defaultdict[Muscle, float] = defaultdict(float)
    for exercise_id, set_count in set_counts:
        if is_own_exercise_id(exercise_id):
            continue
        exercise = catalogue[exercise_id]
        totals[exercise.primary_muscle] += set_count
        for muscle in exercise.secondary_muscles:
            totals[muscle] += set_count * SECONDARY_MUSCLE_WEIGHT
    return totals
