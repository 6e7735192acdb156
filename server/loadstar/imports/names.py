"""Finds the catalogue exercise that a name certainly means."""

from collections import defaultdict
from collections.abc import Callable
from functools import cache

from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.types import Exercise, LoadType
from loadstar.language.words import split_words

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


def find_exercise_id(name: str) -> str | None:
    """The exercise with exactly the words of `name`. One word more or fewer is another lift."""
    return _build_index().get(create_word_key(name))


def create_word_key(name: str) -> str:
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


def list_word_keys(exercise: Exercise) -> set[str]:
    return {create_word_key(name) for name in (exercise.name, *exercise.aliases)}


def _list_qualified_keys(exercise: Exercise) -> set[str]:
    """Each name with its implement, as in "Goblet Squat (Dumbbell)" and "Push Up (Weighted)"."""
    if exercise.load_type in (LoadType.BODYWEIGHT, LoadType.HOLD):
        return {create_word_key(f"{exercise.name} {word}") for word in ("bodyweight", "weighted")}
    names = {exercise.name, *exercise.aliases}.difference(AMBIGUOUS_NAMES)
    return {create_word_key(f"{name} {exercise.load_type}") for name in names}


def _index_unique_keys(list_keys: Callable[[Exercise], set[str]]) -> dict[str, str]:
    ids_by_key = defaultdict(set)
    for exercise in load_catalogue().values():
        for key in list_keys(exercise):
            ids_by_key[key].add(exercise.id)
    return {key: ids.pop() for key, ids in ids_by_key.items() if len(ids) == 1}


@cache
def _build_index() -> dict[str, str]:
    index = _index_unique_keys(_list_qualified_keys) | _index_unique_keys(list_word_keys)
    ambiguous_keys = set(map(create_word_key, AMBIGUOUS_NAMES))
    return {key: id_ for key, id_ in index.items() if key not in ambiguous_keys}
