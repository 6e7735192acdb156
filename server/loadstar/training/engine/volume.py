"""Weekly working sets per muscle."""

from collections import Counter, defaultdict
from collections.abc import Iterable

from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.own import is_own_exercise_id
from loadstar.exercises.types import Muscle
from loadstar.training.engine.template import TemplateDay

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


def count_template_sets(days: Iterable[TemplateDay]) -> defaultdict[Muscle, float]:
    return count_sets_by_muscle(
        (slot.exercise_id, slot.set_count) for day in days for slot in day.slots
    )


def is_within_max_volume(before: Iterable[TemplateDay], after: Iterable[TemplateDay]) -> bool:
    """Whether no muscle grows past the maximum. Trimmed sets count, since they can return."""
    counts = count_template_sets(before)
    return all(
        count <= max(MAX_WEEKLY_SETS, counts[muscle])
        for muscle, count in count_template_sets(after).items()
    )


def count_direct_sets(days: Iterable[TemplateDay]) -> Counter[Muscle]:
    """Counts each set for its primary muscle only."""
    counts: Counter[Muscle] = Counter()
    for day in days:
        for slot in day.slots:
            counts[load_catalogue()[slot.exercise_id].primary_muscle] += slot.set_count
    return counts
