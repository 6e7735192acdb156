"""Loads the exercise catalogue from the TOML files in `data/`."""

import tomllib
from collections.abc import Mapping
from functools import cache
from pathlib import Path
from types import MappingProxyType

from pydantic import ConfigDict, TypeAdapter

from loadstar.exercises.types import Exercise, MovementPattern

DATA_DIRECTORY = Path(__file__).parent / "data"

COMPOUND_PATTERNS = frozenset(
    {
        MovementPattern.SQUAT,
        MovementPattern.LUNGE,
        MovementPattern.DEADLIFT,
        MovementPattern.HINGE,
        MovementPattern.HIP_THRUST,
        MovementPattern.HORIZONTAL_PUSH,
        MovementPattern.INCLINE_PUSH,
        MovementPattern.VERTICAL_PUSH,
        MovementPattern.DIP,
        MovementPattern.HORIZONTAL_PULL,
        MovementPattern.VERTICAL_PULL,
        MovementPattern.OLYMPIC_LIFT,
    }
)

# Without extra="forbid", a misspelled optional key would silently take its default.
_EXERCISES_ADAPTER = TypeAdapter(list[Exercise], config=ConfigDict(extra="forbid"))


@cache
def load_catalogue() -> Mapping[str, Exercise]:
    """Return every exercise by id, ordered by movement pattern and then by priority."""
    catalogue: dict[str, Exercise] = {}
    for path in sorted(DATA_DIRECTORY.glob("*.toml")):
        for exercise in parse_exercises(MovementPattern(path.stem), path.read_text("utf-8")):
            if exercise.id in catalogue:
                raise ValueError(f"Duplicate exercise id {exercise.id!r} in {path.name}")
            catalogue[exercise.id] = exercise
    return MappingProxyType(catalogue)


def parse_exercises(pattern: MovementPattern, document: str) -> list[Exercise]:
    """Validate the TOML `document` of `pattern`. Table order determines `priority`."""
    tables = tomllib.loads(document)
    return _EXERCISES_ADAPTER.validate_python(
        [
            {
                "demo_asset_key": exercise_id,
                **fields,
                "id": exercise_id,
                "movement_pattern": pattern,
                "is_compound": pattern in COMPOUND_PATTERNS,
                "priority": priority,
            }
            for priority, (exercise_id, fields) in enumerate(tables.items(), start=1)
        ]
    )
