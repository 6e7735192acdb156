import pytest

from loadstar.exercises.catalogue import load_catalogue
from loadstar.training.engine.reasons import explain_target
from loadstar.training.engine.targets import Target, TargetRule
from tests.training.factories import (
    KG_SETTINGS,
    LB,
    LB_SETTINGS,
    calculate_target,
    create_calibrated_history,
    create_history,
    create_working_set,
)

MISS = create_working_set(100, 3, target_reps=5)


def explain_next_target(exercise_id, history, settings=KG_SETTINGS):
    target = calculate_target(exercise_id, history, settings)
    return explain_target(load_catalogue()[exercise_id], target, settings.weight_unit)


@pytest.mark.parametrize(
    ("exercise_id", "performed", "expected"),
    [
        ("back_squat", (100, 5, 2), "Up 2.5 kg: you had 2 reps to spare"),
        ("back_squat", (100, 5, 1), "Up 2.5 kg: you had 1 rep to spare"),
        ("back_squat", (100, 5, 3), "Up 2.5 kg: you had 3+ reps to spare"),
        ("back_squat", (100, 5, None), "Up 2.5 kg: you got 5 reps"),
        ("back_squat", (100, 5, 0), "Same weight: last time took everything you had"),
        ("dumbbell_row", (20, 9, None), "Up 1 rep: you got 9 reps"),
        (
            "dumbbell_row",
            (20, 9, 3),
            "Up 1 rep: you had 3+ reps to spare. Extra reps move you up sooner",
        ),
        ("dumbbell_row", (20, 12, None), "Up 2 kg: you got 12 reps"),
        ("assisted_pull_up", (30, 8, None), "2.5 kg less assistance: you got 8 reps"),
        ("plank", (0, 30, None), "Up 5 s: you held it for 30 s"),
        ("band_row", (0, 20, None), "Same again: you've outgrown this one, so try a harder swap"),
    ],
)
def test_reason_states_the_change_and_the_last_set(exercise_id, performed, expected):
    history = create_calibrated_history(create_working_set(*performed))

    assert explain_next_target(exercise_id, history).text == expected


@pytest.mark.parametrize(
    ("history", "expected"),
    [
        (create_history(), "First time: a cautious estimate from your size and experience"),
        (
            create_history([create_working_set(60, 20, target_reps=5)]),
            "Up 15 kg: based on your first set, 60 kg × 20",
        ),
        (create_calibrated_history(MISS), "Same weight: another go at 5 reps"),
        (
            create_calibrated_history(MISS, MISS),
            "Down 10 kg: a reset to build back up after two tough sessions",
        ),
        (
            create_calibrated_history(create_working_set(100, 5), days_ago=14),
            "Same weight: easing back in after a break from this one",
        ),
        (
            create_calibrated_history(create_working_set(100, 5), days_ago=28),
            "Down 10 kg: easing back in after a break from this one",
        ),
    ],
)
def test_reason_names_the_rule(history, expected):
    assert explain_next_target("back_squat", history).text == expected


def test_reason_uses_the_users_unit():
    history = create_calibrated_history(create_working_set(405 * LB, 5))

    assert explain_next_target("back_squat", history, LB_SETTINGS).text == "Up 5 lb: you got 5 reps"


@pytest.mark.parametrize(
    ("exercise_id", "history", "expected"),
    [
        ("back_squat", create_history(), ("new", None)),
        ("back_squat", create_calibrated_history(create_working_set(100, 5)), ("up", "2.5 kg")),
        ("back_squat", create_calibrated_history(MISS), ("same", None)),
        ("back_squat", create_calibrated_history(MISS, MISS), ("down", "10 kg")),
        ("assisted_pull_up", create_calibrated_history(MISS, MISS), ("down", "10 kg")),
    ],
)
def test_trend_tells_whether_the_target_is_harder(exercise_id, history, expected):
    reason = explain_next_target(exercise_id, history)

    assert (reason.trend, reason.change_label) == expected


def test_weight_adjusted_for_other_reps_has_no_trend():
    target = Target(95, 5, TargetRule.REP_RANGE_CHANGE, create_working_set(100, 3))

    reason = explain_target(load_catalogue()["deadlift"], target, KG_SETTINGS.weight_unit)

    assert (reason.trend, reason.change_label) == ("same", None)
