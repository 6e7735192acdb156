"""A user's own exercises, which come from imports. The id holds the name, the only attribute."""

from loadstar.exercises.catalogue import load_catalogue

OWN_ID_PREFIX = "own:"
MAX_OWN_NAME_LENGTH = 100


def create_own_exercise_id(name: str) -> str:
    return OWN_ID_PREFIX + name


def is_own_exercise_id(exercise_id: str) -> bool:
    return exercise_id.startswith(OWN_ID_PREFIX)


def get_exercise_name(exercise_id: str) -> str:
    """The name of a catalogue exercise or of an own exercise."""
    if is_own_exercise_id(exercise_id):
        return exercise_id.removeprefix(OWN_ID_PREFIX)
    return load_catalogue()[exercise_id].name
