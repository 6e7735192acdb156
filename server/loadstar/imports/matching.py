"""Assigns each parsed set to a catalogue exercise or to one of the user's own."""

from collections.abc import Iterable, Mapping

from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.own import create_own_exercise_id
from loadstar.exercises.types import LoadType
from loadstar.imports.names import find_exercise_id
from loadstar.imports.types import MatchedSet, ParsedSet


def create_name_key(name: str) -> str:
    return name.casefold()


def match_names(sets: Iterable[ParsedSet], remembered_ids: Mapping[str, str]) -> dict[str, str]:
    """Exercise ids by name key, for the names that are remembered or certain."""
    names = {item.exercise_name for item in sets if item.exercise_id is None}
    return {
        key: exercise_id
        for key in map(create_name_key, names)
        if (exercise_id := remembered_ids.get(key) or find_exercise_id(key))
    }


def match_sets(sets: Iterable[ParsedSet], ids_by_name_key: Mapping[str, str]) -> list[MatchedSet]:
    """A set that matches no catalogue exercise goes to an own exercise, so that none is lost."""
    catalogue = load_catalogue()
    # Keeps one spelling of each own exercise.
    own_ids = {key: id_ for key, id_ in ids_by_name_key.items() if id_ not in catalogue}
    matched_sets = []
    for item in sets:
        key = create_name_key(item.exercise_name)
        exercise = catalogue.get(item.exercise_id or ids_by_name_key.get(key, ""))
        if exercise and _has_result(item, is_hold=exercise.load_type == LoadType.HOLD):
            exercise_id = exercise.id
        else:
            exercise_id = own_ids.setdefault(key, create_own_exercise_id(item.exercise_name))
        matched_sets.append(MatchedSet(exercise_id, item))
    return matched_sets


def _has_result(item: ParsedSet, *, is_hold: bool) -> bool:
    """False for a plank counted in reps, or push-ups in seconds, which no target can follow."""
    return item.is_failed_attempt or bool(item.seconds if is_hold else item.reps)
