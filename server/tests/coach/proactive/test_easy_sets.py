import pytest

from tests.coach.proactive.helpers import list_prompts
from tests.training.helpers import list_weights


@pytest.fixture
def perform_goblet_squats(new_phone):
    new_phone.onboard(equipment=["dumbbells"])

    def perform(*results):
        session = new_phone.get_next_session_with("goblet_squat")
        start = new_phone.create_start(session)
        sets = [
            new_phone.create_set(session, "goblet_squat", index, **result)
            for index, result in enumerate(results)
        ]
        new_phone.sync(start, *sets, new_phone.create_finish(start))

    return perform


def test_easy_sets_propose_a_heavier_dumbbell(new_phone, perform_goblet_squats):
    perform_goblet_squats(*[{"kg": 6, "reps": 15, "rir": 4}] * 2)

    new_phone.approve(list_prompts(new_phone)[0]["proposal"])

    assert list_weights(new_phone.get_next_exercise("goblet_squat"))[0] > 6


def test_hard_sets_raise_no_prompt(new_phone, perform_goblet_squats):
    perform_goblet_squats(*[{"kg": 10, "rir": 1}] * 2)

    assert list_prompts(new_phone) == []
