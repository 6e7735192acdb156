import pytest

from loadstar.coach.interpretation.types import Direction, Intent
from tests.training.helpers import list_sets


@pytest.mark.parametrize(("kg", "expected"), [(4, (2, 12)), (10, (8, 6))])
def test_lighter_dumbbell_adds_reps_only_after_a_large_step(create_chat, kg, expected):
    chat = create_chat(equipment=["dumbbells"], experience="new")
    chat.approve(chat.request(Intent.CHANGE_PRESCRIPTION, "goblet_squat", weight=kg, rep_count=6))

    reply = chat.request(Intent.CHANGE_PRESCRIPTION, "goblet_squat", direction=Direction.DECREASE)

    first_set = list_sets(reply["proposal"]["comparison"]["changes"][0]["after"])[0]
    assert (first_set["target_kg"], first_set["target_reps"]) == expected
