import pytest

from loadstar.coach.proactive.remedies import find_easier_variant, find_rep_range, find_variant
from loadstar.coach.service import create_context
from loadstar.exercises.catalogue import load_catalogue
from loadstar.training.engine.schedule import schedule_sessions
from loadstar.training.engine.targets import Target, TargetRule


@pytest.fixture
def session(phone, db, user, clock):
    return next(iter(schedule_sessions(create_context(db, user, clock.now()).state)))


@pytest.mark.parametrize(
    ("exercise_id", "kg", "reps", "expected_reps"),
    [
        ("back_squat", 100, 5, 8),
        ("bench_press", 80, 6, 8),
        ("leg_press", 150, 10, 8),
        ("cable_fly", 20, 10, 12),
        ("dumbbell_curl", 18, 12, 15),
    ],
)
def test_rep_range_is_a_usual_one(session, exercise_id, kg, reps, expected_reps):
    target = Target(kg, reps, TargetRule.STALL)

    assert find_rep_range(session, load_catalogue()[exercise_id], target).reps == expected_reps


def test_rep_range_that_keeps_the_weight_is_not_offered(session):
    target = Target(10, 15, TargetRule.STALL)

    assert find_rep_range(session, load_catalogue()["dumbbell_curl"], target) is None


def test_bodyweight_exercise_has_an_easier_variant(session):
    operation = find_easier_variant(session, load_catalogue()["incline_push_up"])

    assert operation.replacement_id == "wall_push_up"


def test_variant_that_stalled_is_not_offered(session):
    bench_press = load_catalogue()["bench_press"]
    closest_id = find_variant(session, bench_press, ()).replacement_id

    assert find_variant(session, bench_press, {closest_id}).replacement_id != closest_id
