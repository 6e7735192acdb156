"""Ranks the catalogue exercises that an unmatched name may mean."""

from functools import cache

from rapidfuzz import fuzz

from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.types import Exercise, LoadType, MovementPattern
from loadstar.imports.names import create_word_key, list_word_keys

MAX_SUGGESTION_COUNT = 3
MIN_SUGGESTION_SCORE = 70
SAME_IMPLEMENT_BONUS = 10
IMPLEMENT_WORDS = frozenset(LoadType) - {LoadType.HOLD}
# Each occurs in lifts of unrelated muscles, so sharing only these words is no similarity.
GENERIC_WORDS = frozenset(
    {"extension", "press", "pull", "raise"}
    | {"arm", "horizontal", "reverse", "seated", "single", "standing", "unilateral"}
)
# The bodyweight exercises of these patterns are commonly logged with added weight.
WEIGHTED_PATTERNS = frozenset(
    {
        MovementPattern.BACK_EXTENSION,
        MovementPattern.DIP,
        MovementPattern.TRUNK_FLEXION,
        MovementPattern.TRUNK_STABILITY,
        MovementPattern.VERTICAL_PULL,
    }
)
# The nearest exercise ids, keyed by the words of a variant whose spelling suggests other lifts.
VARIANT_EXERCISE_IDS = {
    "bayesian curl": ("cable_curl", "incline_curl"),
    "board press": ("bench_press", "floor_press"),
    "dumbbell kickback": ("overhead_triceps_extension", "single_arm_pushdown"),
    "glute ham raise": ("nordic_curl", "back_extension"),
    "jm press": ("close_grip_bench_press", "skull_crusher"),
    "kroc row": ("dumbbell_row",),
    "larsen press": ("bench_press",),
    "meadows row": ("dumbbell_row", "t_bar_row"),
    "push press": ("overhead_press",),
    "seal row": ("chest_supported_row",),
    "spoto press": ("bench_press",),
    "tate press": ("dumbbell_skull_crusher",),
    "triceps kickback": ("single_arm_pushdown", "overhead_triceps_extension"),
    "wrist": (),
    "z press": ("seated_barbell_press", "overhead_press"),
}


def suggest_exercise_ids(name: str, *, is_timed: bool, has_weight: bool) -> list[str]:
    """The most similar exercises that are measured and loaded in the same way, best first."""
    key = create_word_key(name)
    words = set(key.split())
    for variant, exercise_ids in VARIANT_EXERCISE_IDS.items():
        if not is_timed and words.issuperset(create_word_key(variant).split()):
            return list(exercise_ids)

    needs_load = has_weight and "weighted" not in words
    movement = _remove_implements(key)
    scores = {}
    for exercise, movements in _list_movements():
        has_same_measure = (exercise.load_type == LoadType.HOLD) == is_timed
        if has_same_measure and (_accepts_load(exercise) or not needs_load):
            score = max(_compare_keys(movement, item) for item in movements)
            bonus = SAME_IMPLEMENT_BONUS if exercise.load_type in words else 0
            scores[exercise.id] = score + bonus
    ranked_ids = sorted(scores, key=lambda id_: -scores[id_])[:MAX_SUGGESTION_COUNT]
    return [id_ for id_ in ranked_ids if scores[id_] >= MIN_SUGGESTION_SCORE]


def _accepts_load(exercise: Exercise) -> bool:
    return exercise.has_external_load or exercise.movement_pattern in WEIGHTED_PATTERNS


def _compare_keys(key: str, other_key: str) -> float:
    """From 0 to 100. Shared words count as much as the spelling of the whole."""
    shared_words = set(key.split()) & set(other_key.split())
    if shared_words and shared_words <= GENERIC_WORDS:
        return 0
    return (fuzz.token_set_ratio(key, other_key) + fuzz.ratio(key, other_key)) / 2


def _remove_implements(key: str) -> str:
    return " ".join(word for word in key.split() if word not in IMPLEMENT_WORDS)


@cache
def _list_movements() -> list[tuple[Exercise, set[str]]]:
    exercises = load_catalogue().values()
    return [(item, set(map(_remove_implements, list_word_keys(item)))) for item in exercises]
