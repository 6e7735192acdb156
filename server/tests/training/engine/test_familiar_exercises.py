from dataclasses import replace

import pytest

from loadstar.training.engine.generation import generate_first_template
from loadstar.training.engine.operations import ChangeSchedule
from tests.training.engine.changes import change_template, list_exercise_ids
from tests.training.factories import MONDAY, create_history, create_state, create_working_set


def create_state_with_pendlay_rows(days_ago):
    histories = {"pendlay_row": create_history([create_working_set(90, 6)], days_ago=days_ago)}
    state = create_state(histories=histories)
    return replace(state, template=generate_first_template(state.profile, histories, MONDAY))


@pytest.mark.parametrize(("days_ago", "expected_id"), [(56, "pendlay_row"), (57, "barbell_row")])
def test_first_plan_prefers_an_exercise_of_the_last_eight_weeks(days_ago, expected_id):
    assert expected_id in list_exercise_ids(create_state_with_pendlay_rows(days_ago))


def test_familiar_exercise_survives_a_schedule_change():
    state = create_state_with_pendlay_rows(days_ago=2)

    changed = change_template(state, ChangeSchedule("change_schedule", {0, 1, 3, 4}, 60))

    assert "pendlay_row" in list_exercise_ids(changed)
