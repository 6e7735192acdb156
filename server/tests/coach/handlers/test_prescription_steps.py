import pytest

from loadstar.coach.interpretation.types import Direction, Intent
from tests.coach.helpers import list_changes
from tests.training.helpers import list_exercise_ids, list_sets


@pytest.mark.parametrize(("kg", "expected"), [(4, (2, 12)), (10, (8, 6))])
def test_lighter_dumbbell_adds_reps_only_after_a_large_step(create_chat, kg, expected):
    chat = create_chat(equipment=["dumbbells"], experience="new")
    chat.approve(chat.request(Intent.CHANGE_PRESCRIPTION, "goblet_squat", weight=kg, rep_count=6))

    reply = chat.request(Intent.CHANGE_PRESCRIPTION, "goblet_squat", direction=Direction.DECREASE)

    first_set = list_sets(reply["proposal"]["comparison"]["changes"][0]["after"])[0]
    assert (first_set["target_kg"], first_set["target_reps"]) == expected


def test_step_for_everything_needs_no_question(chat):
    expected = list_exercise_ids(chat.phone.get_next_session())

    reply = chat.request(
        Intent.CHANGE_PRESCRIPTION, direction=Direction.INCREASE, text="everything is too easy"
    )

    assert [before for before, _ in list_changes(reply)] == expected


def test_lighter_changes_the_weight_when_the_sets_are_the_reason(chat):
    expected_kg = chat.phone.get_next_weight("bench_press") - 2.5

    reply = chat.request(
        Intent.CHANGE_PRESCRIPTION,
        "bench_press",
        text="lighter, I can't finish the sets",
        direction=Direction.DECREASE,
    )

    first_set = list_sets(reply["proposal"]["comparison"]["changes"][0]["after"])[0]
    assert first_set["target_kg"] == expected_kg
