from dataclasses import replace

import pytest

from loadstar.exercises.catalogue import load_catalogue
from loadstar.training.engine.easy_sets import find_heavier_target
from tests.training.factories import (
    KG_SETTINGS,
    calculate_target,
    create_calibrated_history,
    create_history,
    create_working_set,
)

EASY_SET = create_working_set(6, 10, rir=3)


def find_offer(*last_sets, **options):
    return find_offer_after(create_calibrated_history(*last_sets), **options)


def find_offer_after(history, exercise_id="goblet_squat", settings=KG_SETTINGS):
    target = calculate_target(exercise_id, history, settings)
    offer = find_heavier_target(load_catalogue()[exercise_id], history, target, settings)
    return offer and (offer.kg, offer.reps)


def test_two_easy_sessions_offer_the_next_dumbbell():
    assert find_offer(EASY_SET, EASY_SET) == (8, 8)


def test_easy_set_well_above_its_target_offers_the_next_dumbbell():
    assert find_offer(create_working_set(6, 14, rir=3, target_reps=10)) == (8, 8)


def test_earlier_set_well_above_its_target_counts():
    history = create_history(
        [create_working_set(6, 14, rir=3, target_reps=10), create_working_set(6, 14, rir=3)]
    )

    assert find_offer_after(history) == (8, 8)


def test_offer_skips_dumbbells_that_the_estimate_shows_are_too_light():
    assert find_offer(create_working_set(20, 20, rir=3, target_reps=8)) == (26, 8)


@pytest.mark.parametrize(
    "last_sets",
    [
        pytest.param([EASY_SET], id="one easy session"),
        pytest.param([EASY_SET, create_working_set(6, 15, rir=2, target_reps=11)], id="RIR 2"),
        pytest.param([create_working_set(4, 20, rir=3), EASY_SET], id="new weight"),
        pytest.param([create_working_set(6, 20, rir=3)] * 2, id="weight already rises"),
    ],
)
def test_other_sessions_have_no_offer(last_sets):
    assert find_offer(*last_sets) is None


def test_heaviest_dumbbell_has_no_offer():
    assert find_offer(EASY_SET, EASY_SET, settings=replace(KG_SETTINGS, max_dumbbell_kg=6)) is None


def test_lift_that_adds_weight_every_session_has_no_offer():
    easy_set = create_working_set(60, 12, rir=3, target_reps=5)

    assert find_offer(easy_set, exercise_id="back_squat") is None


def test_easy_lighter_sets_after_a_success_offer_progress_from_the_heavier_weight():
    top_set = create_working_set(100, 5, rir=1)
    history = create_history(
        [top_set] * 3, [top_set, create_working_set(90, 5, rir=3, target_kg=100)]
    )

    assert find_offer_after(history, "back_squat") == (102.5, 5)
