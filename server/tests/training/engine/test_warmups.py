from dataclasses import replace

import pytest

from loadstar.exercises.catalogue import load_catalogue
from loadstar.training.engine.loads import get_load_scale
from loadstar.training.engine.targets import Target, TargetRule
from loadstar.training.engine.warmups import build_warmups
from tests.training.factories import KG_SETTINGS, LB, LB_SETTINGS


def list_warmups(exercise_id, kg, settings=KG_SETTINGS):
    exercise = load_catalogue()[exercise_id]
    target = Target(kg, 10, TargetRule.FIRST_ESTIMATE)
    warmups = build_warmups(exercise, target, get_load_scale(exercise, settings))
    return [(warmup.kg, warmup.reps) for warmup in warmups]


@pytest.mark.parametrize(
    ("exercise_id", "kg", "expected"),
    [
        ("back_squat", 100, [(40, 8), (60, 5), (80, 3)]),
        ("back_squat", 102.5, [(40, 8), (62.5, 5), (82.5, 3)]),
        ("back_squat", 30, [(20, 8), (25, 3)]),
        ("back_squat", 22.5, [(20, 8)]),
        ("back_squat", 20, []),
        ("dumbbell_bench_press", 22, [(8, 8), (14, 5), (18, 3)]),
        ("kettlebell_goblet_squat", 8, [(4, 8)]),
        pytest.param("triceps_pushdown", 30, [], id="isolation"),
        pytest.param("glute_bridge", 0, [(0, 5)], id="bodyweight compound"),
    ],
)
def test_warmups_ramp_to_the_working_weight(exercise_id, kg, expected):
    assert list_warmups(exercise_id, kg) == expected


def test_warmups_round_in_lb():
    warmups = list_warmups("back_squat", 410 * LB, LB_SETTINGS)

    assert [kg / LB for kg, _ in warmups] == pytest.approx([165, 245, 330])


def test_warmups_start_from_a_custom_bar():
    warmups = list_warmups("back_squat", 30, replace(KG_SETTINGS, bar_kg=15))

    assert [kg for kg, _ in warmups] == [15, 17.5, 25]
