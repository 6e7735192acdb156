"""Exercise names in running text."""

from loadstar.exercises.types import Exercise

_PROPER_NOUNS = (
    "Arnold",
    "Bulgarian",
    "Nordic",
    "Pallof",
    "Pendlay",
    "Romanian",
    "Russian",
    "Smith",
    "T-bar",
    "Zercher",
)


def format_name(exercise: Exercise) -> str:
    """The exercise's name for the middle of a sentence."""
    name = exercise.name
    return name if name.startswith(_PROPER_NOUNS) else name[0].lower() + name[1:]
