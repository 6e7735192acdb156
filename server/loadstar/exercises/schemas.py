"""Response bodies for the exercise catalogue."""

from loadstar.core.schemas import ResponseSchema
from loadstar.exercises.types import Equipment, LoadType, MovementPattern, Muscle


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
