"""A week's working sets per muscle, with the exercises behind each total."""

import datetime as dt
from collections import Counter
from collections.abc import Iterable

from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.types import Muscle
from loadstar.progress.exercise_days import ExerciseDay
from loadstar.progress.schemas import MuscleExercise, MuscleVolume, VolumeWeek
from loadstar.training.engine.dates import ONE_WEEK
from loadstar.training.engine.volume import count_sets_by_muscle


def build_volume_week(days: Iterable[ExerciseDay], week_start: dt.date) -> VolumeWeek:
    """The user's own exercises have no muscles, so their sets do not count."""
    week_days = [day for day in days if week_start <= day.date < week_start + ONE_WEEK]
    set_counts: Counter[str] = Counter()
    for day in week_days:
        if day.set_count and day.exercise_id in load_catalogue():
            set_counts[day.exercise_id] += day.set_count

    exercises: dict[Muscle, list[MuscleExercise]] = {muscle: [] for muscle in Muscle}
    for exercise_id, set_count in sorted(set_counts.items()):
        for muscle, counted in count_sets_by_muscle([(exercise_id, set_count)]).items():
            exercises[muscle].append(
                MuscleExercise(
                    exercise_id=exercise_id, set_count=set_count, counted_set_count=counted
                )
            )
    muscles = [
        MuscleVolume(
            muscle=muscle,
            set_count=sum(item.counted_set_count for item in items),
            exercises=sorted(items, key=lambda item: -item.counted_set_count),
        )
        for muscle, items in exercises.items()
    ]
    is_scaled_down = any(day.is_scaled_down for day in week_days)
    return VolumeWeek(week_start=week_start, muscles=muscles, is_scaled_down=is_scaled_down)
