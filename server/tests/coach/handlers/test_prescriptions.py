import pytest

from loadstar.coach.interpretation.types import Direction, Intent
from loadstar.training.engine.units import KG_PER_LB
from tests.coach.helpers import list_changes
from tests.training.helpers import list_exercise_ids, list_sets, list_weights


def test_weight_difference_is_in_users_unit(create_chat):
    chat = create_chat(weight_unit="lb")
    expected_kg = chat.phone.get_next_weight() + 10 * KG_PER_LB

    reply = chat.request(
        Intent.CHANGE_PRESCRIPTION, "back_squat", weight=10, is_weight_difference=True
    )
    chat.approve(reply)

    assert chat.phone.get_next_weight() == pytest.approx(expected_kg)
    assert f"{round(expected_kg / KG_PER_LB)} lb" in reply["body"]


def test_weight_far_above_best_is_questioned(chat):
    chat.phone.perform_squats({"kg": 100, "reps": 5, "rir": 2})

    reply = chat.request(Intent.CHANGE_PRESCRIPTION, "back_squat", weight=140)

    assert reply["proposal"] is None
    assert "100 kg" in reply["body"]


def test_confirmed_weight_is_proposed(chat):
    chat.request(Intent.CHANGE_PRESCRIPTION, "back_squat", weight=140)

    change = chat.send("yes")["proposal"]["comparison"]["changes"][0]

    assert list_weights(change["after"])[0] == 140


def test_direction_alone_moves_weight_one_step(chat):
    expected_kg = chat.phone.get_next_weight() + 2.5

    chat.approve(
        chat.request(Intent.CHANGE_PRESCRIPTION, "back_squat", direction=Direction.INCREASE)
    )

    assert chat.phone.get_next_weight() == expected_kg


def test_number_for_hold_is_seconds(chat):
    chat.approve(chat.request(Intent.CHANGE_PRESCRIPTION, "plank", weight=20))

    assert list_sets(chat.phone.get_next_exercise("plank"))[0]["target_duration_seconds"] == 20


@pytest.mark.parametrize("slots", [{"set_count": 11}, {"rep_count": 0}, {"weight": 501}])
def test_value_out_of_range_is_refused_with_bounds(chat, slots):
    reply = chat.request(Intent.CHANGE_PRESCRIPTION, "back_squat", **slots)

    assert reply["proposal"] is None
    assert "I can plan" in reply["body"]


def test_current_prescription_gives_no_card(chat):
    assert chat.request(Intent.CHANGE_PRESCRIPTION, "back_squat", rep_count=5)["proposal"] is None


def test_weight_difference_without_an_exercise_can_mean_bodyweight(chat):
    question = chat.request(
        Intent.CHANGE_PRESCRIPTION,
        weight=10,
        is_weight_difference=True,
        direction=Direction.DECREASE,
    )

    reply = chat.tap(question, "I mean my bodyweight")

    assert [link["kind"] for link in reply["links"]] == ["phase_setup"]


def test_whole_session_gets_one_step_on_each_exercise(chat, first_session):
    question = chat.request(Intent.CHANGE_PRESCRIPTION, direction=Direction.INCREASE)

    reply = chat.tap(question, "The whole session")

    assert [before for before, _ in list_changes(reply)] == list_exercise_ids(first_session)


def test_complaint_about_light_work_never_lowers_it(chat):
    reply = chat.request(
        Intent.CHANGE_PRESCRIPTION,
        "back_squat",
        text="too easy",
        direction=Direction.INCREASE,
        rep_count=2,
    )

    assert reply["proposal"] is None


def test_heavier_dumbbell_restarts_high_reps(create_chat):
    chat = create_chat(equipment=["dumbbells"])
    chat.approve(chat.request(Intent.CHANGE_PRESCRIPTION, "goblet_squat", rep_count=19))

    reply = chat.request(Intent.CHANGE_PRESCRIPTION, "goblet_squat", direction=Direction.INCREASE)

    assert list_sets(reply["proposal"]["comparison"]["changes"][0]["after"])[0]["target_reps"] == 8


def test_log_notation_changes_no_target(chat):
    reply = chat.request(Intent.CHANGE_PRESCRIPTION, "back_squat", text="60x5x3 @8", weight=60)

    assert reply["proposal"] is None


def test_exact_name_outranks_a_variant_in_the_running_session(chat):
    session = chat.phone.get_next_session_with("incline_dumbbell_press")
    chat.phone.sync(chat.phone.create_start(session))

    assert ("bench_press", "bench_press") in list_changes(chat.send("make bench heavier"))
