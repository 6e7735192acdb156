"""Finds the catalogue exercise that a name certainly means, and those that it may mean."""

from collections import defaultdict
from collections.abc import Callable
from functools import cache

from rapidfuzz import fuzz

from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.types import Exercise, LoadType
from loadstar.imports.text import split_words

MAX_SUGGESTION_COUNT = 3
MIN_SUGGESTION_SCORE = 70
SAME_IMPLEMENT_BONUS = 10

# The coach reads these aliases as the nearest exercise, but in a log they can be another lift.
AMBIGUOUS_NAMES = (
    "Bicep curl",
    "Chest press",
    "Curl",
    "French press",
    "Hamstring curl",
    "Iso-Lateral High Row (Machine)",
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
    "1": "single",
    "sitting": "seated",
    "hex": "trap",
    "smith": "smith machine",
    "rdl": "romanian deadlift",
    "ohp": "overhead press",
    "abductor": "abduction",
    "adductor": "adduction",
    "pressdown": "push down",
    "flye": "fly",
    "flie": "fly",
    "presse": "press",
    "crunche": "crunch",
    "calve": "calf",
    "chinup": "chin up",
    "facepull": "face pull",
    "pullup": "pull up",
    "pushup": "push up",
    "situp": "sit up",
    "pulldown": "pull down",
    "pushdown": "push down",
    "skullcrusher": "skull crusher",
}
FILLER_WORDS = frozenset({"the", "with"})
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
    # A curl with no other body part is a biceps curl.
    omitted_words = FILLER_WORDS | {"bicep"} if "curl" in words else FILLER_WORDS
    words = [word for word in words if word not in omitted_words]
    # The order matters in "low to high".
    return " ".join(words if "to" in words else sorted(set(words)))


def _list_keys(exercise: Exercise) -> set[str]:
    return {_create_key(name) for name in (exercise.name, *exercise.aliases)}


@cache
def _list_movements() -> list[tuple[Exercise, set[str]]]:
    exercises = load_catalogue().values()
    return [(item, set(map(_remove_implements, _list_keys(item)))) for item in exercises]


def _list_qualified_keys(exercise: Exercise) -> set[str]:
    """Each name with its implement, as in "Goblet Squat (Dumbbell)" and "Push Up (Weighted)"."""
    if exercise.load_type in (LoadType.BODYWEIGHT, LoadType.HOLD):
        return {_create_key(f"{exercise.name} {word}") for word in ("bodyweight", "weighted")}
    names = {exercise.name, *exercise.aliases}.difference(AMBIGUOUS_NAMES)
    return {_create_key(f"{name} {exercise.load_type}") for name in names}


def _index_unique_keys(list_keys: Callable[[Exercise], set[str]]) -> dict[str, str]:
    ids_by_key = defaultdict(set)
    for exercise in load_catalogue().values():
        for key in list_keys(exercise):
            ids_by_key[key].add(exercise.id)
    return {key: ids.pop() for key, ids in ids_by_key.items() if len(ids) == 1}


@cache
def _build_index() -> dict[str, str]:
    index = _index_unique_keys(_list_qualified_keys) | _index_unique_keys(_list_keys)
    ambiguous_keys = set(map(_create_key, AMBIGUOUS_NAMES))
    return {key: id_ for key, id_ in index.items() if key not in ambiguous_keys}
