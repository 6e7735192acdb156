import pytest

from loadstar.exercises.catalogue import load_catalogue
from loadstar.training.engine.slot_targets import convert_reps
from loadstar.training.engine.targets import Target, TargetRule
from tests.training.factories import create_profile


@pytest.mark.parametrize(("reps", "expected_kg"), [(3, 28), (12, 4), (20, 2)])
def test_rep_conversion_of_added_weight_counts_bodyweight(reps, expected_kg):
    target = Target(kg=20, reps=6, rule=TargetRule.USER_REQUEST)
    profile = create_profile(bodyweight_kg=80)

    converted = convert_reps(load_catalogue()["weighted_pull_up"], target, reps, profile)

    assert converted.kg == expected_kg


@pytest.mark.parametrize(
    ("kg", "reps", "expected_kg"),
    [
        pytest.param(4, 15, 4, id="lower weight is far too light"),
        pytest.param(20, 15, 18, id="lower weight is close"),
        pytest.param(6, 20, 4, id="higher weight is too heavy"),
        pytest.param(10, 6, 10, id="fewer reps"),
    ],
)
def test_rep_conversion_rounds_up_only_across_a_coarse_step(kg, reps, expected_kg):
    target = Target(kg=kg, reps=12, rule=TargetRule.STALL)

    converted = convert_reps(load_catalogue()["dumbbell_lunge"], target, reps, create_profile())

    assert converted.kg == expected_kg
