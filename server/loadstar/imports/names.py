"""Finds the catalogue exercise that a name certainly means, and those that it may mean."""

from collections import defaultdict
from functools import cache

from rapidfuzz import fuzz

from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.types import Exercise, LoadType
from loadstar.imports.text import split_words

MAX_SUGGESTION_COUNT = 3
MIN_SUGGESTION_SCORE = 70
SAME_IMPLEMENT_BONUS = 10

# The coach reads these aliases as their usual variant, but in a log they can be any of several.
AMBIGUOUS_NAMES = (
    "Bicep curl",
    "Chest press",
    "Curl",
    "French press",
    "Hamstring curl",
    "Leg curl",
    "Shoulder press",
    "Shrug",
    "Triceps extension",
)
SYNONYMS = {
    "bb": "barbell",
    "db": "dumbbell",
    "kb": "kettlebell",
    "dumbell": "dumbbell",
    "banded": "band",
    "one": "single",
    "flye": "fly",
    "flie": "fly",
    "presse": "press",
    "crunche": "crunch",
    "calve": "calf",
    "chinup": "chin up",
    "pullup": "pull up",
    "pushup": "push up",
    "situp": "sit up",
    "pulldown": "pull down",
    "pushdown": "push down",
    "skullcrusher": "skull crusher",
}
IMPLEMENT_WORDS = frozenset(LoadType) - {LoadType.HOLD}


def find_exercise_id(name: str) -> str | None:
    """The exercise with exactly the words of `name`. One word more or fewer is another lift."""
    return _build_index().get(_create_key(name))


def suggest_exercise_ids(name: str, *, is_timed: bool) -> list[str]:
    """The most similar exercises that are measured in the same way, best first."""
    key = _create_key(name)
    movement = _remove_implements(key)
    scores = {}
    for exercise, movements in _list_movements():
        if (exercise.load_type == LoadType.HOLD) == is_timed:
            score = max(_compare_keys(movement, item) for item in movements)
            has_same_implement = exercise.load_type in key.split()
            scores[exercise.id] = score + (SAME_IMPLEMENT_BONUS if has_same_implement else 0)
    ranked_ids = sorted(scores, key=lambda id_: -scores[id_])[:MAX_SUGGESTION_COUNT]
    return [id_ for id_ in ranked_ids if scores[id_] >= MIN_SUGGESTION_SCORE]


def _compare_keys(key: str, other_key: str) -> float:
    """From 0 to 100. Shared words count as much as the spelling of the whole."""
    return (fuzz.token_set_ratio(key, other_key) + fuzz.ratio(key, other_key)) / 2


def _remove_implements(key: str) -> str:
    return " ".join(word for word in key.split() if word not in IMPLEMENT_WORDS)


def _create_key(name: str) -> str:
    """Ignores case, punctuation, plurals, abbreviations and word order."""
    singulars = (
        word if word.endswith("ss") else word.removesuffix("s") for word in split_words(name)
    )
    words = " ".join(SYNONYMS.get(word, word) for word in singulars).split()
    # The order matters in "low to high".
    return " ".join(words if "to" in words else sorted(set(words)))


def _list_keys(exercise: Exercise) -> set[str]:
    return {_create_key(name) for name in (exercise.name, *exercise.aliases)}


@cache
def _list_movements() -> list[tuple[Exercise, set[str]]]:
    exercises = load_catalogue().values()
    return [(item, set(map(_remove_implements, _list_keys(item)))) for item in exercises]


@cache
def _build_index() -> dict[str, str]:
    ids_by_key = defaultdict(set)
    for exercise in load_catalogue().values():
        for key in _list_keys(exercise):
            ids_by_key[key].add(exercise.id)
    # "Goblet squat" is also "Goblet Squat (Dumbbell)", and "Push-up" also "Push Up (Weighted)".
    for exercise in load_catalogue().values():
        is_bodyweight = exercise.load_type in (LoadType.BODYWEIGHT, LoadType.HOLD)
        for qualifier in ("bodyweight", "weighted") if is_bodyweight else (exercise.load_type,):
            ids_by_key.setdefault(_create_key(f"{exercise.name} {qualifier}"), {exercise.id})
    for name in AMBIGUOUS_NAMES:
        del ids_by_key[_create_key(name)]
    return {key: ids.pop() for key, ids in ids_by_key.items() if len(ids) == 1}
