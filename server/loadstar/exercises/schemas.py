"""Response bodies for the exercise catalogue."""

from typing import Annotated

from pydantic import AfterValidator, Field

from loadstar.core.schemas import ResponseSchema
from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.own import MAX_OWN_NAME_LENGTH, OWN_ID_PREFIX, is_own_exercise_id
from loadstar.exercises.types import Equipment, LoadType, MovementPattern, Muscle


def validate_exercise_id(exercise_id: str) -> str:
    if exercise_id not in load_catalogue():
        raise ValueError("That exercise isn’t in the catalogue.")
    return exercise_id


def validate_logged_exercise_id(exercise_id: str) -> str:
    return exercise_id if is_own_exercise_id(exercise_id) else validate_exercise_id(exercise_id)


CatalogueExerciseId = Annotated[str, Field(max_length=80), AfterValidator(validate_exercise_id)]
LoggedExerciseId = Annotated[
    str,
    Field(max_length=len(OWN_ID_PREFIX) + MAX_OWN_NAME_LENGTH),
    AfterValidator(validate_logged_exercise_id),
]


class ExerciseResponse(ResponseSchema):
    id: str
    name: str
    aliases: list[str]
    cues: list[str]
    demo_asset_key: str
    primary_muscle: Muscle
    secondary_muscles: list[Muscle]
    movement_pattern: MovementPattern
    load_type: LoadType
    required_equipment: list[Equipment]
    is_compound: bool
    is_unilateral: bool
    implement_count: int
