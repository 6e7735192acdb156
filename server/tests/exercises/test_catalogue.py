import pytest
from pydantic import ValidationError

from loadstar.exercises.catalogue import parse_exercises
from loadstar.exercises.types import MovementPattern


def create_table(exercise_id, extra_line=""):
    return f"""
        [{exercise_id}]
        name = "Exercise"
        aliases = []
        primary_muscle = "quads"
        secondary_muscles = []
        body_regions = ["knee"]
        load_type = "bodyweight"
        required_equipment = []
        starting_reps = {{ new = 5, intermediate = 10, advanced = 15 }}
        cues = ["One.", "Two.", "Three."]
        {extra_line}
    """


def test_priority_follows_table_order():
    document = create_table("pistol_squat") + create_table("chair_squat")

    exercises = parse_exercises(MovementPattern.SQUAT, document)

    priorities = {exercise.id: exercise.priority for exercise in exercises}
    assert priorities == {"pistol_squat": 1, "chair_squat": 2}


@pytest.mark.parametrize(
    ("pattern", "expected"),
    [(MovementPattern.SQUAT, True), (MovementPattern.KNEE_EXTENSION, False)],
)
def test_pattern_determines_is_compound(pattern, expected):
    [exercise] = parse_exercises(pattern, create_table("chair_squat"))

    assert exercise.is_compound is expected


def test_demo_asset_key_defaults_to_id():
    [exercise] = parse_exercises(MovementPattern.SQUAT, create_table("chair_squat"))

    assert exercise.demo_asset_key == "chair_squat"


def test_explicit_demo_asset_key_overrides_default():
    document = create_table("chair_squat", 'demo_asset_key = "squat"')

    [exercise] = parse_exercises(MovementPattern.SQUAT, document)

    assert exercise.demo_asset_key == "squat"


def test_unknown_key_is_rejected():
    document = create_table("chair_squat", "is_unilatral = true")

    with pytest.raises(ValidationError, match="is_unilatral"):
        parse_exercises(MovementPattern.SQUAT, document)
